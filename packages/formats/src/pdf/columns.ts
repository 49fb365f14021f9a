import { sum } from '@bookkeeping/ledger/money';
import type { Language } from '@bookkeeping/ledger/phrase';
import { cellText, wordingIn } from '@bookkeeping/ledger/report/records/cell-text';
import type { ReportColumn, ReportSection } from '@bookkeeping/ledger/report/report';
import type { Canvas } from './canvas.ts';
import { PAGE, STYLES, TEXT_WIDTH, type TextStyle } from './look.ts';

export interface PlacedColumn extends ReportColumn {
  readonly x: number;
  readonly width: number;
  readonly align: 'left' | 'right';
}

/** The sections that share a set of columns share their widths, so that figures line up through the report. */
export interface Grid {
  readonly columns: readonly PlacedColumn[];
  readonly plain: TextStyle;
  readonly strong: TextStyle;
  /** Above and below a line. */
  readonly padding: number;
}

const GUTTER = 10;
const INSET = 4;
const DENSE_FROM_COLUMNS = 5;
const LEAST_AMOUNT_WIDTH = 48;
const MOST_CODE_WIDTH = 110;

const isAmount = ({ kind }: ReportColumn): boolean => kind === 'ore' || kind === 'kronor';

/** Narrow columns get what they want, and the others share the rest equally. */
function shareOut(wanted: readonly number[], room: number): number[] {
  const widths = [...wanted];
  let left = room;
  const narrowestFirst = wanted.map((width, index) => ({ width, index })).sort((one, other) => one.width - other.width);
  narrowestFirst.forEach(({ width, index }, placed) => {
    widths[index] = Math.min(width, left / (wanted.length - placed));
    left -= widths[index];
  });
  return widths;
}

export function layOutGrid(
  canvas: Canvas,
  columns: readonly ReportColumn[],
  sections: readonly ReportSection[],
  language: Language,
): Grid {
  const dense = columns.length >= DENSE_FROM_COLUMNS;
  const [plain, strong] = dense ? [STYLES.dense, STYLES.denseStrong] : [STYLES.body, STYLES.strong];
  const widthOf = (text: string, style: TextStyle): number =>
    canvas.lines(text, style).reduce((widest, line) => Math.max(widest, canvas.width(line, style)), 0);

  const wanted = columns.map((column, index) => {
    let widest = Math.max(
      widthOf(wordingIn(column.heading, language), STYLES.label),
      isAmount(column) ? LEAST_AMOUNT_WIDTH : 0,
    );
    for (const { lines } of sections) {
      for (const { cells, emphasis } of lines) {
        const text = cellText(cells[index], column, language);
        if (text !== '') widest = Math.max(widest, widthOf(text, emphasis ? strong : plain));
      }
    }
    return column.kind === 'code' ? Math.min(widest + 1, MOST_CODE_WIDTH) : widest + 1;
  });

  const room = TEXT_WIDTH - 2 * INSET - GUTTER * (columns.length - 1);
  const widths = shareOut(wanted, room);
  const widestText = columns.reduce(
    (best, { kind }, index) => (kind === 'text' && (wanted[index] ?? 0) >= (wanted[best] ?? 0) ? index : best),
    columns.findIndex(({ kind }) => kind === 'text'),
  );
  const stretched = Math.max(widestText, 0);
  widths[stretched] = (widths[stretched] ?? 0) + room - sum(widths);

  return {
    plain,
    strong,
    padding: dense ? 1.5 : 3,
    columns: columns.map((column, index) => ({
      ...column,
      x: PAGE.margin + INSET + sum(widths.slice(0, index)) + GUTTER * index,
      width: widths[index] ?? 0,
      align: isAmount(column) ? 'right' : 'left',
    })),
  };
}
