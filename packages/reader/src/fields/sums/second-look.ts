import type { PageText, SecondLook, TextSpan } from '../../page-text.ts';
import { hasTag } from '../text/lexicon.ts';
import { type Sheet, toSheet } from '../text/sheet.ts';
import { AMOUNT_WORDS } from '../words/amount-words.ts';
import { type Sums, type SumsContext, sumsOf } from './sums.ts';

/** Each costs about as much as reading two lines. */
const MOST_SPANS = 8;
const LINES_UNDER_VAT_HEADING = 3;

/** The least certain spans with digits on the lines that hold totals, payments and VAT. */
export function doubtfulSpans(sheet: Sheet): TextSpan[] {
  let lastRow = -1;
  const spans = sheet.flatMap((line) => {
    const words = AMOUNT_WORDS.find(line.folded);
    const hasAmount = /\d[.,] ?\d/.test(line.text);
    if (hasTag(words, 'due', 'total', 'gross', 'net', 'card', 'vat', 'tax')) {
      const below = hasTag(words, 'vat', 'net') ? LINES_UNDER_VAT_HEADING : 1;
      lastRow = Math.max(lastRow, line.row + (hasAmount ? 0 : below));
    }
    return line.origin === 'pixels' && line.row <= lastRow ? line.cells.flatMap((cell) => cell.spans) : [];
  });
  return spans
    .filter(({ text }) => /\d.?\d/.test(text) && !/\d{7}/.test(text))
    .sort((one, other) => one.confidence - other.confidence)
    .slice(0, MOST_SPANS);
}

function merit({ total, totalIsSure, vatIsSure, vatAgrees }: Sums): number {
  return (
    (total?.score ?? 0) + (total?.table?.strength ?? 0) + 2 * (Number(totalIsSure) + Number(vatIsSure && vatAgrees))
  );
}

/** Reads the spans again, and keeps each new reading that makes the figures agree better. */
export async function lookAgain(
  first: { readonly pages: readonly PageText[]; readonly sums: Sums },
  spans: readonly TextSpan[],
  look: SecondLook,
  context: SumsContext,
): Promise<Sums> {
  let { pages, sums } = first;
  for (const span of spans) {
    const [readings = []] = await look.reread([span]);
    const before = pages;
    for (const text of readings.filter((reading) => reading !== span.text)) {
      const changed = before.map((page) => ({
        ...page,
        spans: page.spans.map((one) => (one === span ? { ...span, text } : one)),
      }));
      const other = sumsOf(toSheet(changed), context);
      if (merit(other) > merit(sums) + 0.5) [pages, sums] = [changed, other];
    }
    if (sums.totalIsSure && sums.vatIsSure) break;
  }
  return sums;
}
