import type { ReadStep } from '../document-reader.ts';

const step = (sv: string, en: string): ReadStep => ({ text: { sv, en } });

export const STEPS = {
  photo: () => step('Letar efter text i bilden.', 'Looking for text in the picture.'),
  scannedPage: (page: number) =>
    step(
      `Sida ${page + 1} är en bild, så den läses som ett foto.`,
      `Page ${page + 1} is a picture, so it is read like a photo.`,
    ),
  textPages: (count: number) =>
    count === 1
      ? step('Hämtade texten direkt ur PDF-filen.', 'Took the text straight from the PDF.')
      : step(
          `Hämtade texten direkt från ${count} sidor i PDF-filen.`,
          `Took the text straight from ${count} pages of the PDF.`,
        ),
  turned: () => step('Vände bilden rätt.', 'Turned the picture the right way up.'),
  linesRead: (count: number) => {
    if (count === 0) return step('Hittade ingen text.', 'Found no text.');
    return count === 1
      ? step('Läste 1 textrad.', 'Read 1 line of text.')
      : step(`Läste ${count} textrader.`, `Read ${count} lines of text.`);
  },
  pagesSkipped: (count: number) =>
    count === 1
      ? step('Hoppade över 1 inskannad sida.', 'Skipped 1 scanned page.')
      : step(`Hoppade över ${count} inskannade sidor.`, `Skipped ${count} scanned pages.`),
} as const;
