import type { Scope } from '@bookkeeping/books/books';
import { chartOf } from '@bookkeeping/books/queries/settings';
import { safeFileName } from '@bookkeeping/formats/archive/file-name';
import type { Enclosure } from '@bookkeeping/formats/pdf/enclosures';
import type { PdfFonts } from '@bookkeeping/formats/pdf/fonts';
import type { Verification } from '@bookkeeping/ledger/entry/posting';
import type { Language } from '@bookkeeping/ledger/phrase';
import { type OriginalFacts, verificationReport } from '@bookkeeping/ledger/report/records/verification';
import type { DocumentRenderer } from '@bookkeeping/reader/document-reader';
import { fileType } from './file-names.ts';
import { linkedTo } from './linked.ts';
import { drawOriginal, originalsOf } from './originals.ts';
import { reportPdf } from './report-files.ts';
import { seriesOf } from './series.ts';

export interface VerificationPdfOptions {
  readonly fonts: PdfFonts;
  readonly renderer: DocumentRenderer;
  /** Swedish, unless given. */
  readonly language?: Language;
}

/** The verification, then its documents' pages. Every original is attached byte for byte. */
export async function verificationPdf(
  scope: Scope,
  verification: Verification,
  { fonts, renderer, language = 'sv' }: VerificationPdfOptions,
): Promise<Uint8Array> {
  const originals: OriginalFacts[] = [];
  const enclosures: Enclosure[] = [];
  for (const original of await originalsOf(scope, verification.attachments ?? [])) {
    const { pages, remark } = await drawOriginal(original, renderer);
    let name: string | undefined;
    if (original.opened) {
      const { file, document } = original.opened;
      const { extension, mime } = fileType(file);
      name = safeFileName(
        `${originals.length + 1} ${document?.name.replace(/\.\w{1,5}$/, '') ?? 'original'}`,
        extension,
      );
      enclosures.push({ name, mime, bytes: file.bytes, pages });
    }
    originals.push({ name, hash: original.hash, remark });
  }
  const series = (await seriesOf(scope, verification.year)).find(({ name }) => name === verification.series);
  const report = verificationReport({
    verification,
    originals,
    seriesCode: series?.code ?? verification.series,
    chart: await chartOf(scope),
    linked: await linkedTo(scope, [verification]),
  });
  return reportPdf(scope, report, { fonts, language }, enclosures);
}
