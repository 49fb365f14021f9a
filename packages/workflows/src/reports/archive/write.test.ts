import { change, setFields } from '@bookkeeping/books/items';
import { storeOriginal } from '@bookkeeping/books/originals';
import { loadPdfFonts } from '@bookkeeping/formats/pdf/node/fonts';
import { unzipSync } from 'fflate';
import { expect, test } from 'vitest';
import { book, newBooks, posting, YEAR_2026 } from '../../../../../test-support/books.ts';
import { DOCUMENTS } from '../../documents/documents.ts';
import { fileVat } from '../../filing/file-vat.ts';
import { writeYearArchive } from './write.ts';

const renderer = { pages: async () => [], render: () => Promise.reject(new Error('Text has no pages')) };
const bytesOf = (text: string) => new TextEncoder().encode(text);

test('holds the reports, the filed return, the SIE file and every original byte for byte', async () => {
  const books = await newBooks();
  const [receipt, unbooked] = [bytesOf('Kvitto 125,00 kr'), bytesOf('Faktura som aldrig bokfördes')];
  const attachments = [await storeOriginal(books, receipt), 'f'.repeat(64)];
  const stray = change(DOCUMENTS, await storeOriginal(books, unbooked), {
    name: '../x',
    receivedAt: '2026-05-01T10:00:00Z',
  });
  await books.write((tx) => setFields(tx, [stray]));
  await book(books, posting('2026-03-04', { 6110: 100_00, 2641: 25_00, 1930: -125_00 }, { attachments }));
  await fileVat(books, { id: 'filing', period: { start: '2026-01-01', end: '2026-03-31' } });

  const chunks: Uint8Array[] = [];
  const tools = { fonts: await loadPdfFonts(), renderer };
  const written = await writeYearArchive(books, YEAR_2026, (chunk) => void chunks.push(chunk), tools);
  const files = unzipSync(Buffer.concat(chunks));
  const paths = Object.keys(files);
  expect(paths).toEqual(
    expect.arrayContaining([
      'Rapporter/Huvudbok 2026-01-01 - 2026-12-31.pdf',
      'Rapporter/Momsdeklaration 2026-01-01 - 2026-03-31 inlämnad 2027-01-06 (1).pdf',
      'Kalkylblad/Grundbok 2026-01-01 - 2026-12-31.csv',
      'Verifikationer/0001 2026-03-04 Kontorsbolaget.pdf',
      'Verifikationer/0002 2026-03-31 Skatteverket.pdf',
      expect.stringMatching(/\.se$/),
    ]),
  );
  expect(files['Underlag/0001 2026-03-04 Kontorsbolaget.1.txt']).toEqual(receipt);
  expect(files[paths.find((path) => /^Ej bokförda underlag\/2026-05-01[^/]+$/.test(path)) ?? '']).toEqual(unbooked);
  expect(written).toEqual({
    fileName: 'Arkiv 2026 Exempelbolaget AB.zip',
    missing: ['Underlag/0001 2026-03-04 Kontorsbolaget.2.bin'],
  });
  expect(new TextDecoder().decode(files['Innehåll.txt'])).toMatch(/2033-12-31.*saknas:\r\nUnderlag\/0001/s);
});
