import { Parser } from 'htmlparser2';
import { refuse } from './refusals.ts';

const MAX_NESTING = 500;
/** Taller cells are page layout and no table of figures, so they follow each other. */
const MAX_CELL_LINES = 12;
const MAX_CELL_WIDTH = 48;
const GUTTER = '   ';

const UNSEEN = new Set(['head', 'style', 'script', 'template', 'title', 'svg']);
const BLOCKS = new Set(
  'address article br dd div dt footer h1 h2 h3 h4 h5 h6 header hr li p pre section table tr'.split(' '),
);
const CELLS = new Set(['td', 'th']);
const HIDING_STYLE = /display:\s?none|visibility:\s?hidden|mso-hide:\s?all/i;

/** The body, a table row or a cell, with the lines gathered in it so far. */
interface Box {
  readonly lines: string[];
  readonly cells: string[][];
  line: string;
}

function endLine(box: Box): void {
  const line = box.line.trim();
  if (line !== '') box.lines.push(line);
  box.line = '';
}

function layOutRow(cells: readonly string[][]): string[] {
  const filled = cells.filter((cell) => cell.length > 0);
  if (filled.length < 2 || filled.some((cell) => cell.length > MAX_CELL_LINES)) return filled.flat();
  const widths = filled.map((cell) => Math.min(MAX_CELL_WIDTH, Math.max(...cell.map((line) => line.length))));
  const height = filled.reduce((tallest, cell) => Math.max(tallest, cell.length), 0);
  return Array.from({ length: height }, (_, row) =>
    filled
      .map((cell, column) => (cell[row] ?? '').padEnd(widths[column] ?? 0))
      .join(GUTTER)
      .trimEnd(),
  );
}

/** The text that a mail program would show, with table cells side by side. */
export function htmlToText(html: string): string {
  const body: Box = { lines: [], cells: [], line: '' };
  const boxes = [body];
  const top = (): Box => boxes.at(-1) ?? body;
  const open: { hidden: boolean; preformatted: boolean }[] = [];
  const parser = new Parser({
    onopentag(name, attributes): void {
      if (open.length >= MAX_NESTING) throw refuse.nestedTooDeep();
      const parent = open.at(-1);
      const hides = UNSEEN.has(name) || 'hidden' in attributes || HIDING_STYLE.test(attributes.style ?? '');
      open.push({ hidden: hides || !!parent?.hidden, preformatted: name === 'pre' || !!parent?.preformatted });
      if (BLOCKS.has(name)) endLine(top());
      if (name === 'tr' || CELLS.has(name)) boxes.push({ lines: [], cells: [], line: '' });
    },
    ontext(raw): void {
      if (open.at(-1)?.hidden) return;
      const box = top();
      const text = raw.replace(/[\u00ad\u200b-\u200f\u2060\ufeff]|\u034f/g, '');
      if (open.at(-1)?.preformatted) box.line += text;
      else box.line += text.replace(/\s+/g, ' ').replace(/^ /, box.line.endsWith(' ') ? '' : ' ');
    },
    onclosetag(name): void {
      open.pop();
      if (BLOCKS.has(name) || CELLS.has(name)) endLine(top());
      const box = name === 'tr' || CELLS.has(name) ? boxes.pop() : undefined;
      if (!box) return;
      const lines = box.lines.concat(layOutRow(box.cells));
      if (CELLS.has(name)) top().cells.push(lines);
      else for (const line of lines) top().lines.push(line);
    },
  });
  parser.end(html);
  endLine(body);
  return body.lines.concat(layOutRow(body.cells)).join('\n');
}
