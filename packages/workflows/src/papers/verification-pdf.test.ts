import { execFileSync } from 'node:child_process';
import { mkdtempSync, readdirSync, readFileSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { change, setFields } from '@bookkeeping/books/items';
import { storeOriginal } from '@bookkeeping/books/originals';
import { getVerification } from '@bookkeeping/books/queries/verifications';
import { loadPdfFonts } from '@bookkeeping/formats/pdf/node/fonts';
import { createNodeReader } from '@bookkeeping/reader/node/reader';
import { PDFDocument } from '@cantoo/pdf-lib';
import { afterAll, describe, expect, it } from 'vitest';
import { book, newBooks, posting } from '../../../../test-support/books.ts';
import { pdfPages, popplerMissing } from '../../../../test-support/pdf.ts';
import { DOCUMENTS } from '../documents/documents.ts';
import { verificationFileName } from './file-names.ts';
import { verificationPdf } from './verification-pdf.ts';

const renderer = createNodeReader();
const fonts = await loadPdfFonts();
afterAll(() => renderer.close());

async function invoice(password) {
  const document = await PDFDocument.create();
  for (const text of ['Sida ett', 'Sida två']) document.addPage([200, 100]).drawText(text, { x: 10, y: 40 });
  if (password) document.encrypt({ userPassword: password, ownerPassword: password });
  return document.save();
}

async function pdfWith(files, more = {}) {
  const books = await newBooks();
  const attachments = [];
  for (const { bytes, ...document } of files) {
    const hash = bytes ? await storeOriginal(books, bytes) : 'f'.repeat(64);
    await books.write((tx) => setFields(tx, [change(DOCUMENTS, hash, document)]));
    attachments.push(hash);
  }
  const purchase = posting('2026-03-04', { 6110: 10806, 2641: 2702, 1930: -13508 }, { attachments, ...more });
  await book(books, purchase);
  const verification = await getVerification(books, purchase.id);
  const pdf = await verificationPdf(books, verification, { fonts, renderer });
  return { verification, pdf, text: pdfPages(pdf).join('\n') };
}

/** Runs a Poppler tool on the PDF in an empty folder, and gives what it printed and the files that it left. */
function poppler(pdf, tool, option) {
  const cwd = mkdtempSync(join(tmpdir(), 'poppler-'));
  writeFileSync(join(cwd, 'given'), pdf);
  const printed = execFileSync(tool, [option, 'given'], { cwd, encoding: 'utf8' });
  const names = readdirSync(cwd).filter((name) => name !== 'given');
  const files = Object.fromEntries(names.map((name) => [name, new Uint8Array(readFileSync(join(cwd, name)))]));
  rmSync(cwd, { recursive: true });
  return { printed, files };
}

const attachedTo = (pdf) => poppler(pdf, 'pdfdetach', '-saveall').files;

describe.skipIf(popplerMissing)('a verification’s PDF', () => {
  it('shows what the law asks for', async () => {
    const foreign = { currency: 'EUR', amount: 1250, rate: '10.806', rateDate: '2026-03-03', manual: false };
    const { text, verification } = await pdfWith([], { details: { foreign } });
    for (const line of [
      'Verifikation 1',
      'Motpart Kontorsbolaget',
      'I utländsk valuta 12,50 EUR',
      'Växelkurs 10,806 SEK/EUR, Riksbankens kurs 2026-03-03',
      'Händelsens datum 2026-03-04',
      'Registrerad 2027-01-06 10:00',
      'Registrerad av Anna Berg',
      `Postens id ${verification.entryId}`,
      '2641 Debiterad ingående moms 48 27,02',
      'Inget underlag är bifogat.',
    ]) {
      expect(text).toContain(line);
    }
    expect(verificationFileName(verification)).toBe('0001 2026-03-04 Kontorsbolaget.pdf');
  });

  it('shows the original’s pages upright, and carries it byte for byte', async () => {
    const bytes = await invoice();
    const { pdf } = await pdfWith([{ name: 'faktura.pdf', bytes, reading: { pages: [{ rotation: 90 }] } }]);
    const pictures = poppler(pdf, 'pdfimages', '-list').printed;
    expect(pictures).toMatch(/2 +0 image +1000 +2000.*3 +1 image +2000 +1000/s);
    expect(attachedTo(pdf)).toEqual({ '1 faktura.pdf': bytes });
  });

  it('says so when an original is locked, only text, damaged or missing', async () => {
    const locked = await invoice('hemligt');
    const plain = new TextEncoder().encode('Kvitto på 135,08 kr');
    const damaged = new TextEncoder().encode('%PDF-1.7 och inget mer');
    const { pdf, text } = await pdfWith([
      { name: 'last.pdf', bytes: locked },
      { name: 'kvitto.bat', bytes: plain },
      { name: 'trasig.pdf', bytes: damaged },
      { name: 'borta.jpg' },
    ]);
    expect(text).toMatch(/låst med lösenord.*bara av text.*Gick inte att visa.*fanns inte på den här enheten/s);
    expect(attachedTo(pdf)).toEqual({ '1 last.pdf': locked, '2 kvitto.txt': plain, '3 trasig.pdf': damaged });
  });
});
