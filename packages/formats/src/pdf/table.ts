import type { Language } from '@bookkeeping/ledger/phrase';
import { cellText, wordingIn } from '@bookkeeping/ledger/report/records/cell-text';
import type { ReportLine, ReportSection } from '@bookkeeping/ledger/report/report';
import type { Grid, PlacedColumn } from './columns.ts';
import type { Flow } from './flow.ts';
import { PAGE, STYLES, TEXT_WIDTH, type TextStyle } from './look.ts';

const CONTINUED = { sv: 'forts.', en: 'continued' };
/** A heading is followed on its page by at least this much. */
const KEEP_WITH_HEADING = 34;

interface SetCell {
  readonly column: PlacedColumn;
  readonly lines: readonly string[];
}

/** A bold text runs on over the empty cells to its right. */
function setCells(flow: Flow, { columns }: Grid, texts: readonly string[], style: TextStyle): SetCell[] {
  return columns.map((column, index) => {
    const text = texts[index] ?? '';
    if (text === '') return { column, lines: [] };
    let last = index;
    while (column.kind === 'text' && style.weight === 'bold' && texts[last + 1] === '') last++;
    const { x, width } = columns[last] ?? column;
    return { column, lines: flow.canvas.lines(text, style, x + width - column.x) };
  });
}

const depthOf = (cells: readonly SetCell[]): number => Math.max(1, ...cells.map(({ lines }) => lines.length));

function drawCells(flow: Flow, cells: readonly SetCell[], style: TextStyle): void {
  const depth = depthOf(cells);
  for (let row = 0; row < depth; row++) {
    flow.need(style.leading);
    for (const { column, lines } of cells) {
      const x = column.align === 'right' ? column.x + column.width : column.x;
      flow.canvas.text(lines[row] ?? '', style, x, flow.y, column.align);
    }
    flow.y += style.leading;
  }
}

export function drawLine(flow: Flow, grid: Grid, { cells, emphasis }: ReportLine, language: Language): void {
  const style = emphasis ? grid.strong : grid.plain;
  const texts = grid.columns.map((column, index) => cellText(cells[index], column, language));
  const set = setCells(flow, grid, texts, style);
  const padding = emphasis === 'total' ? grid.padding + 2 : grid.padding;
  const height = depthOf(set) * style.leading + 2 * padding;
  if (emphasis === 'heading' || emphasis === 'total') flow.gap(4);
  flow.need(emphasis === 'heading' ? height + KEEP_WITH_HEADING : height);
  if (emphasis === 'total') flow.canvas.fill({ x: PAGE.margin, y: flow.y, width: TEXT_WIDTH, height }, 'panel');
  if (emphasis === 'sum') flow.rule(0.6, 'ink');
  flow.y += padding;
  drawCells(flow, set, style);
  flow.y += padding;
  if (emphasis === undefined || emphasis === 'heading') flow.rule(0.4, 'hairline');
}

function drawColumnHeads(flow: Flow, grid: Grid, language: Language): void {
  const heads = grid.columns.map(({ heading }) => wordingIn(heading, language));
  if (heads.every((head) => head === '')) return;
  flow.y += 3;
  drawCells(flow, setCells(flow, grid, heads, STYLES.label), STYLES.label);
  flow.y += 2;
  flow.rule(0.4, 'hairline');
}

function drawHeading(flow: Flow, heading: string | undefined): void {
  if (heading !== undefined) {
    flow.paragraph(heading, STYLES.heading);
    flow.y += 3;
  }
  flow.rule(1.2, 'ink');
  flow.y += 1.2;
}

/** Draws all that comes before a section's lines, and has its heads repeated on the pages that it runs on to. */
export function openSection(flow: Flow, grid: Grid, section: ReportSection, language: Language): void {
  const heading = section.heading === undefined ? undefined : wordingIn(section.heading, language);
  flow.repeat = undefined;
  flow.gap(heading === undefined ? 10 : 16);
  flow.need(2 * KEEP_WITH_HEADING);
  drawHeading(flow, heading);
  for (const paragraph of section.paragraphs ?? []) {
    flow.y += 5;
    flow.paragraph(wordingIn(paragraph, language), STYLES.body);
  }
  if (section.lines.length === 0) return;
  if (section.paragraphs?.length) flow.y += 4;
  flow.need(KEEP_WITH_HEADING);
  drawColumnHeads(flow, grid, language);
  const [firstLine] = flow.canvas.lines(heading ?? '', STYLES.heading, TEXT_WIDTH - 80);
  flow.repeat = () => {
    drawHeading(flow, firstLine ? `${firstLine} (${CONTINUED[language]})` : undefined);
    drawColumnHeads(flow, grid, language);
  };
}
