import { countLetters } from './fold.ts';
import type { Lexicon, Match } from './lexicon.ts';
import { type Cell, cellAt, type Sheet, type Stretch } from './sheet.ts';

/** Letters that may stand between a label and its value, and between the words of one label. */
const [REACH, REACH_WITHIN] = [26, 12];
const LONGEST_LABEL = 110;

/** The terms at the end of a text that belong together. */
function closingTerms<Tag extends string>(text: string, lexicon: Lexicon<Tag>): Match<Tag>[] {
  const terms: Match<Tag>[] = [];
  for (const match of lexicon.find(text).reverse()) {
    const between = text.slice(match.end, terms[0]?.start);
    const [letters, isFirst] = [countLetters(between), terms.length === 0];
    if (letters > (isFirst ? REACH : REACH_WITHIN)) break;
    if (!isFirst && between.includes('  ') && letters > 3) break;
    terms.unshift(match);
  }
  return terms;
}

/** The label to the left of a value, no further back than `from`. */
export function labelBefore<Tag extends string>(value: Stretch, from: number, lexicon: Lexicon<Tag>): Match<Tag>[] {
  const text = value.line.folded.slice(from, value.start).replace(/\.{3,}/g, ' ');
  return closingTerms(text.slice(-LONGEST_LABEL), lexicon);
}

function overlap(one: Cell, other: Cell): number {
  return Math.min(one.right, other.right) - Math.max(one.left, other.left);
}

/** The nearest cell in the same column, a line or so above (-1) or below (1). */
export function neighbour(sheet: Sheet, cell: Cell, direction: -1 | 1): Cell | undefined {
  for (let step = 1; step <= 3; step++) {
    const line = sheet[cell.row + step * direction];
    if (!line || line.page !== sheet[cell.row]?.page) return undefined;
    const [nearest] = line.cells.toSorted((one, other) => overlap(other, cell) - overlap(one, cell));
    if (!nearest) return undefined;
    if (Math.abs(nearest.top - cell.top) > 3.2 * Math.max(cell.height, nearest.height)) return undefined;
    if (overlap(nearest, cell) > -cell.height / 2) return nearest;
  }
  return undefined;
}

/** The heading over a value, as on forms that print a row of labels and then a row of values. */
export function headingAbove(sheet: Sheet, value: Stretch): Cell | undefined {
  const cell = cellAt(value);
  if (!cell || countLetters(cell.text.slice(0, value.start - cell.start)) > 3) return undefined;
  const heading = neighbour(sheet, cell, -1);
  return heading && heading.text.length < 40 && !/\d[.,]\d\d(?! ?%)|\d{3}/.test(heading.text) ? heading : undefined;
}
