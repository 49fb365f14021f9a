import { type Ore, sum } from '@bookkeeping/ledger/money';
import { type Sheet, spanOf } from '../text/sheet.ts';
import { rankTotals } from './choose-total.ts';
import { type Figure, figuresOf, withRole } from './figures.ts';
import { type VatRow, vatRowsOf } from './vat-rows.ts';
import { vatTablesOf } from './vat-tables.ts';
import { type Candidate, weighTotals } from './weigh-totals.ts';

/** What a document's figures come to. Amounts are without their sign. */
export interface Sums {
  readonly figures: readonly Figure[];
  readonly total?: Candidate;
  readonly otherTotals: readonly Ore[];
  readonly totalIsSure: boolean;
  readonly vatRows: readonly VatRow[];
  /** The VAT adds up to the total. */
  readonly vatAgrees: boolean;
  readonly vatIsSure: boolean;
}

export interface SumsContext {
  readonly usualRates: readonly number[];
  /** The seller's country adds a sales tax, which is no VAT. */
  readonly salesTax: boolean;
}

/** Below this nothing says that an amount is a total: the picture is of something else. */
const LEAST_SCORE = 1.9;
const SURE_SCORE = { textLayer: 4, plainText: 4.4, pixels: 5.9 };
const SURE_LEAD = 2;
const CLEARLY_READ = 0.97;

function isSure(total: Candidate, rivals: readonly Candidate[]): boolean {
  const [figure] = total.figures;
  if (!figure) return false;
  const inOtherCurrency = ({ figures: [other] }: Candidate): boolean =>
    !!other?.currency && !!figure.currency && other.currency !== figure.currency && total.evidence.label > 4.5;
  const rival = rivals.find((other) => !inOtherCurrency(other));
  // The card was charged more than the bill: a tip, or cash taken out.
  const paidMore = rivals.some(
    (other) =>
      other.value > total.value + 100 &&
      other.value < total.value * 1.3 &&
      other.evidence.payment >= 3 &&
      other.evidence.label >= 4,
  );
  return !paidMore && total.score >= SURE_SCORE[figure.line.origin] && total.score - (rival?.score ?? 0) >= SURE_LEAD;
}

/** Where nothing adds up to the total, as when a part is free of VAT: the best row of each rate that fits inside it. */
function likeliestRows(rows: readonly VatRow[], total: Ore): VatRow[] {
  const fitting = rows.filter(
    ({ vat, strength, gross = 0, slack }) =>
      strength > 1.4 && vat > 0 && vat < total * 0.22 && gross - slack < total * 1.02,
  );
  const chosen: VatRow[] = [];
  for (const row of fitting.filter(({ rate }) => rate !== null)) {
    const isNew = chosen.every(
      ({ rate, figure, vat }) => rate !== row.rate && figure !== row.figure && vat !== row.vat,
    );
    if (isNew && sum([...chosen, row].map(({ gross = 0 }) => gross)) < total * 1.02) chosen.push(row);
  }
  return chosen.length > 0 ? chosen : fitting.slice(0, 1);
}

/** The printed sum of all rates, or the net and the total, bear the rows out. */
function isBorneOut(rows: readonly VatRow[], total: Ore, figures: readonly Figure[]): boolean {
  const vat = sum(rows.map((row) => row.vat));
  const own = new Set(rows.map(({ figure }) => figure));
  const others = figures.filter((figure) => !own.has(figure));
  return (
    withRole(others, 'vat', 'tax').some(({ value }) => value === vat) ||
    withRole(others, 'net', 'subtotal', 'total').some(({ value }) => value + vat === total)
  );
}

function vatIsSure(
  rows: readonly VatRow[],
  total: Candidate,
  figures: readonly Figure[],
  found: readonly VatRow[],
): boolean {
  const { table, value } = total;
  if (rows.length === 0) return table !== undefined || !found.some(({ vat }) => vat > 0);
  const isExact = rows.every(({ figure }) => figure.line.origin === 'textLayer');
  if (rows.some(({ rate }) => rate === null)) return false;
  if (!table) return isExact && isBorneOut(rows, value, figures);
  if (table.strength > 2.5 || isBorneOut(rows, value, figures)) return true;
  const followsFormula =
    Math.abs(table.gross - (value - (total.tip?.value ?? 0))) <=
    sum(rows.map(({ rate }) => (100 + (rate ?? 0)) / (rate || 100)));
  const isClear = rows.every(({ figure }) => (spanOf(figure)?.confidence ?? 0) >= CLEARLY_READ);
  return followsFormula ? table.strength > 1.1 : table.strength > 1.8 && isClear;
}

export function sumsOf(sheet: Sheet, context: SumsContext): Sums {
  const figures = figuresOf(sheet);
  const found = vatRowsOf(sheet, figures, context.usualRates);
  const [total, ...rivals] = rankTotals(weighTotals(figures, vatTablesOf(found)), figures);
  const otherTotals = rivals.filter(({ score }) => score >= 1).map(({ value }) => value);
  if (!total || total.score < LEAST_SCORE) {
    return { figures, otherTotals: [], totalIsSure: false, vatRows: [], vatAgrees: false, vatIsSure: false };
  }
  const isVat = ({ figure, rate }: VatRow): boolean => !context.salesTax || figure.role === 'vat' || rate === 25;
  const vatRows = (total.table?.rows ?? likeliestRows(found, total.value)).filter((row) => row.vat > 0 && isVat(row));
  return {
    figures,
    total,
    otherTotals,
    totalIsSure: isSure(total, rivals),
    vatRows,
    vatAgrees: total.table !== undefined && vatRows.length > 0,
    vatIsSure: vatIsSure(vatRows, total, figures, found.filter(isVat)),
  };
}
