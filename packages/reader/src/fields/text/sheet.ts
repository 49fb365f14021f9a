import type { PageText, TextSpan } from '../../page-text.ts';
import { fold } from './fold.ts';

/** Text on one line with no wide gap in it. */
export interface Cell {
  readonly text: string;
  readonly folded: string;
  /** Its line's index in the sheet, and where in that line's text it starts. */
  readonly row: number;
  readonly start: number;
  readonly left: number;
  readonly right: number;
  readonly top: number;
  readonly height: number;
  readonly spans: readonly TextSpan[];
}

export interface Line {
  readonly row: number;
  readonly page: number;
  readonly origin: PageText['origin'];
  /** The cells with two spaces between them. */
  readonly text: string;
  readonly folded: string;
  readonly cells: readonly Cell[];
}

/** A whole document in reading order. */
export type Sheet = readonly Line[];

/** A piece of a line's text. */
export interface Stretch {
  readonly line: Line;
  readonly start: number;
  readonly end: number;
}

/** The middle of a very long document is its specification; what matters stands first or last. */
const [FIRST_LINES, LAST_LINES] = [500, 300];
const LONGEST_SPAN = 300;
const MOST_SPANS_IN_LINE = 24;
/** In heights of the text. */
const WORD_GAP = 0.9;
const LEAST_CONFIDENCE = 0.45;

const middleOf = ({ top, height }: TextSpan): number => top + height / 2;

function sharesRow(row: readonly TextSpan[], span: TextSpan): boolean {
  if (row.length >= MOST_SPANS_IN_LINE) return false;
  const overlaps = (other: TextSpan): boolean =>
    Math.min(span.left + span.width, other.left + other.width) - Math.max(span.left, other.left) >
    Math.max(span.height, Math.min(span.width, other.width) / 2);
  const distance = row.reduce((total, other) => total + Math.abs(middleOf(span) - middleOf(other)), 0) / row.length;
  const lowest = Math.min(span.height, ...row.map(({ height }) => height));
  return distance < 0.6 * lowest && !row.some(overlaps);
}

function rowsOf(page: PageText): TextSpan[][] {
  const rows: TextSpan[][] = [];
  const legible = page.spans.filter(({ text, confidence }) => confidence >= LEAST_CONFIDENCE && text.trim() !== '');
  for (const span of legible.sort((one, other) => middleOf(one) - middleOf(other))) {
    const row = rows.at(-1);
    if (row && sharesRow(row, span)) row.push(span);
    else rows.push([span]);
  }
  return rows.map((row) => row.sort((one, other) => one.left - other.left));
}

export function tidy(text: string): string {
  return text.slice(0, LONGEST_SPAN).normalize('NFKC').replace(/\s+/g, ' ').trim();
}

function cellsOf(spans: readonly TextSpan[], row: number): Cell[] {
  const groups: TextSpan[][] = [];
  for (const span of spans) {
    const before = groups.at(-1)?.at(-1);
    const gap = before ? (span.left - before.left - before.width) / Math.min(span.height, before.height) : Infinity;
    if (gap < WORD_GAP) groups.at(-1)?.push(span);
    else groups.push([span]);
  }
  let next = 0;
  return groups.map((group) => {
    const text = group.map((span) => tidy(span.text)).join(' ');
    const start = next;
    next += text.length + 2;
    return {
      text,
      folded: fold(text),
      row,
      start,
      left: Math.min(...group.map(({ left }) => left)),
      right: Math.max(...group.map(({ left, width }) => left + width)),
      top: Math.min(...group.map(({ top }) => top)),
      height: Math.max(...group.map(({ height }) => height)),
      spans: group,
    };
  });
}

export function toSheet(pages: readonly PageText[]): Sheet {
  const rows = pages.flatMap((text, page) => rowsOf(text).map((spans) => ({ spans, page, origin: text.origin })));
  rows.splice(FIRST_LINES, Math.max(0, rows.length - FIRST_LINES - LAST_LINES));
  return rows.map(({ spans, page, origin }, row) => {
    const cells = cellsOf(spans, row);
    const [text, folded] = [cells.map((cell) => cell.text).join('  '), cells.map((cell) => cell.folded).join('  ')];
    return { row, page, origin, text, folded, cells };
  });
}

export function cellAt({ line, start }: Pick<Stretch, 'line' | 'start'>): Cell | undefined {
  return line.cells.findLast((cell) => cell.start <= start);
}

/** The spans that a part of a cell was read from. */
export function spansIn(cell: Cell, start: number, end: number): TextSpan[] {
  let next = 0;
  return cell.spans.filter((span) => {
    const from = next;
    next += tidy(span.text).length + 1;
    return from < end && next - 1 > start;
  });
}

/** The span in which a stretch ends. */
export function spanOf({ line, end }: Stretch): TextSpan | undefined {
  const cell = cellAt({ line, start: end - 1 });
  return cell && spansIn(cell, 0, end - cell.start).at(-1);
}
