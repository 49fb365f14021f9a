import type { Scope } from '@bookkeeping/books/books';
import type { Phrase } from '@bookkeeping/ledger/phrase';
import { isRefusal } from '@bookkeeping/ledger/refusal';
import type { DocumentRenderer } from '@bookkeeping/reader/document-reader';
import { type OpenedDocument, openDocument } from '../documents/documents.ts';

export interface Original {
  readonly hash: string;
  /** Absent while its bytes have not reached this device. */
  readonly opened?: OpenedDocument;
  /** The whole photo behind a crop, which is kept but not shown. */
  readonly uncropped: boolean;
}

export interface Drawn {
  readonly pages: readonly Uint8Array[];
  readonly remark: Phrase;
}

/** About 200 dots an inch on A4. */
const LONG_SIDE_PIXELS = 2000;
const MOST_PAGES = 40;

const REMARKS = {
  shown: {
    sv: 'Visas på följande sidor. Originalet är bifogat i den här PDF-filen.',
    en: 'Shown on the following pages. The original is attached to this PDF.',
  },
  partly: (pages: number) => ({
    sv: `De första ${MOST_PAGES} av ${pages} sidor visas. Hela originalet är bifogat i den här PDF-filen.`,
    en: `The first ${MOST_PAGES} of ${pages} pages are shown. The whole original is attached to this PDF.`,
  }),
  uncropped: {
    sv: 'Fotot som det såg ut före beskärningen. Det är bifogat i den här PDF-filen.',
    en: 'The photo as it was before cropping. It is attached to this PDF.',
  },
  textOnly: {
    sv: 'Består bara av text och har inga sidor att visa. Originalet är bifogat i den här PDF-filen.',
    en: 'It is only text and has no pages to show. The original is attached to this PDF.',
  },
  locked: {
    sv: 'Är låst med lösenord och kan inte visas här. Originalet är bifogat i den här PDF-filen.',
    en: 'It is locked with a password and cannot be shown here. The original is attached to this PDF.',
  },
  unreadable: {
    sv: 'Gick inte att visa här. Originalet är bifogat i den här PDF-filen.',
    en: 'It could not be shown here. The original is attached to this PDF.',
  },
  missing: {
    sv: 'Underlaget fanns inte på den här enheten vid utskriften och är därför inte med.',
    en: 'The document was not on this device at the time of printing, so it is not included.',
  },
};

/** Each of the documents, followed by the photo that it was cropped from (BFL 7:1). */
export async function originalsOf(scope: Scope, hashes: readonly string[]): Promise<Original[]> {
  const originals = new Map<string, Original>();
  for (const hash of hashes) {
    if (originals.has(hash)) continue;
    const opened = await openDocument(scope, hash);
    originals.set(hash, { hash, opened, uncropped: false });
    const whole = opened?.document?.uncropped;
    if (whole) originals.set(whole, { hash: whole, opened: await openDocument(scope, whole), uncropped: true });
  }
  return [...originals.values()];
}

async function drawPages({ file, rotations }: OpenedDocument, renderer: DocumentRenderer): Promise<Drawn> {
  const count = (await renderer.pages(file)).length;
  const pages: Uint8Array[] = [];
  for (let page = 0; page < Math.min(count, MOST_PAGES); page++) {
    const rotation = rotations[page] ?? 0;
    pages.push((await renderer.render(file, { page, rotation, longSidePixels: LONG_SIDE_PIXELS })).jpeg);
  }
  if (count === 0) return { pages, remark: REMARKS.textOnly };
  return { pages, remark: count > MOST_PAGES ? REMARKS.partly(count) : REMARKS.shown };
}

/** Its pages as upright pictures, or the reason that it has none. */
export async function drawOriginal({ opened, uncropped }: Original, renderer: DocumentRenderer): Promise<Drawn> {
  if (!opened) return { pages: [], remark: REMARKS.missing };
  if (uncropped) return { pages: [], remark: REMARKS.uncropped };
  try {
    return await drawPages(opened, renderer);
  } catch (error) {
    if (!isRefusal(error)) throw error;
    return { pages: [], remark: error.reason === 'passwordNeeded' ? REMARKS.locked : REMARKS.unreadable };
  }
}
