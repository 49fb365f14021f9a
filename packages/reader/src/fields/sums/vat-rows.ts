import type { Ore } from '@bookkeeping/ledger/money';
import { hasTag } from '../text/lexicon.ts';
import type { Line, Sheet } from '../text/sheet.ts';
import { AMOUNT_WORDS } from '../words/amount-words.ts';
import { percentagesIn } from './amounts.ts';
import { type Figure, withRole, wordingOf } from './figures.ts';

/** One way to read a line as VAT. Amounts are without their sign. */
export interface VatRow {
  readonly figure: Figure;
  readonly rate: number | null;
  readonly vat: Ore;
  readonly net?: Ore;
  /** What the row covers with VAT, and how far off that may be when it is worked out from the rate. */
  readonly gross?: Ore;
  readonly slack: Ore;
  /** 4: three amounts agree. 3: two do. 2: a label or a rate vouches for one. 1: a guess. */
  readonly strength: number;
}

/** Lines that a table of rates may run below its heading. */
const TABLE_DEPTH = 5;
const MOST_ROWS = 40;
const MOST_COLUMNS = 6;
const HIGHEST_RATE = 27;

/** Tills round per item, so the printed VAT strays from the formula by more the larger it is. */
function tolerance(vat: Ore): Ore {
  return 1.01 + Math.min(12, Math.sqrt(vat) / 15);
}

const fitsNet = (vat: Ore, net: Ore, rate: number): boolean => Math.abs((net * rate) / 100 - vat) <= tolerance(vat);
const valuesOf = ({ value, orElse }: Figure): Ore[] => (orElse ? [value, orElse] : [value]);

/** Rates as the line prints them: with a percent sign, or as a bare number before the amounts. */
function printedRates(line: Line, figures: readonly Figure[]): number[] {
  const marked = [...percentagesIn(line).map(({ percent }) => percent)];
  for (const { heading } of figures)
    marked.push(...Array.from(heading?.matchAll(/(\d\d?) ?%/g) ?? [], (match) => Number(match[1])));
  const [first, second] = figures;
  const asAmount = first && second && first.value % 10 === 0 ? [first.value / 100] : [];
  const bare = /(?<![\d.,])(\d\d?(?:[.,]\d)?)(?![\d.,])/.exec(line.folded.slice(0, first?.start))?.[1];
  const unmarked = [...asAmount, ...(bare && figures.length > 1 ? [Number(bare.replace(',', '.'))] : [])];
  return (marked.length > 0 ? marked : unmarked).filter((rate) => rate <= HIGHEST_RATE);
}

/** Rows that the line's own amounts prove, in whatever order its columns stand. */
function provenRows(figures: readonly Figure[], rates: readonly number[], printed: readonly number[]): VatRow[] {
  return figures.flatMap((figure) => {
    const others = figures.filter((other) => other !== figure).flatMap(valuesOf);
    const rows: VatRow[] = [];
    for (const vat of valuesOf(figure).filter((value) => value > 0)) {
      for (const other of others.filter((value) => value > 2 * vat)) {
        const isTriple = others.includes(other + vat);
        const rate = rates.find((one) => fitsNet(vat, other, one));
        const inside = rates.find((one) => fitsNet(vat, other - vat, one));
        const pair = (one: number): number => (printed.includes(one) ? 3 : 2);
        const row = { figure, vat, slack: 0 };
        if (rate) rows.push({ ...row, rate, net: other, gross: other + vat, strength: isTriple ? 4 : pair(rate) });
        else if (isTriple) rows.push({ ...row, rate: null, net: other, gross: other + vat, strength: 2 });
        if (inside && !others.includes(other - vat))
          rows.push({ ...row, rate: inside, gross: other, strength: pair(inside) });
      }
    }
    return rows;
  });
}

/** Where the VAT itself is misread or missing, net and gross still give it. */
function mendedRows(figures: readonly Figure[], rates: readonly number[]): VatRow[] {
  return figures.flatMap((figure) =>
    figures.flatMap(({ value: net }): VatRow[] => {
      const vat = figure.value - net;
      const rate = vat > 0 ? rates.find((one) => fitsNet(vat, net, one)) : undefined;
      return rate ? [{ figure, rate, vat, net, gross: figure.value, slack: 0, strength: 1.5 }] : [];
    }),
  );
}

/** Rows for a VAT amount whose base, if it is printed at all, stands on another line. */
function loneRows(figure: Figure, rates: readonly number[], isPrinted: boolean, nets: readonly Figure[]): VatRow[] {
  const isLabelled = figure.role === 'vat' || figure.role === 'tax' || figure.role === 'vatOrGross';
  if (figure.value === 0 || !(isLabelled || isPrinted)) return [];
  const vat = figure.value;
  const strength = isLabelled && isPrinted ? 2 : isLabelled ? 1.8 : 1;
  const rows = rates.map((rate): VatRow => {
    // Some invoices round the VAT to whole kronor.
    const fits = (net: Ore): boolean =>
      fitsNet(vat, net, rate) || (vat % 100 === 0 && Math.abs((net * rate) / 100 - vat) <= 50 && vat > 5000);
    const net = isLabelled ? nets.find(({ value }) => fits(value))?.value : undefined;
    if (net) return { figure, rate, vat, net, gross: net + vat, slack: 0, strength: strength + 0.9 };
    const factor = (100 + rate) / rate;
    return {
      figure,
      rate,
      vat,
      gross: Math.round(vat * factor),
      slack: tolerance(vat) * factor,
      strength: isPrinted ? strength : 1.2,
    };
  });
  return isLabelled && !isPrinted ? [...rows, { figure, rate: null, vat, slack: 0, strength }] : rows;
}

function zeroRatedRow(figures: readonly Figure[], printed: readonly number[]): VatRow[] {
  const figure = figures.find(({ value }) => value > 0);
  const isZeroRated = printed.includes(0) && figures.every(({ value }) => value === 0 || value === figure?.value);
  return figure && isZeroRated ? [{ figure, rate: 0, vat: 0, gross: figure.value, slack: 0, strength: 3 }] : [];
}

/** Every way to read the document's lines as VAT, the strongest first. `usualRates` are those of its country. */
export function vatRowsOf(sheet: Sheet, figures: readonly Figure[], usualRates: readonly number[]): VatRow[] {
  const byRow = new Map<number, Figure[]>();
  for (const figure of figures) byRow.set(figure.line.row, [...(byRow.get(figure.line.row) ?? []), figure]);
  const nets = [...withRole(figures, 'net'), ...withRole(figures, 'subtotal', 'total', 'amount')];
  let headingRow = -Infinity;
  const rows = sheet.flatMap((line): VatRow[] => {
    const words = AMOUNT_WORDS.find(line.folded);
    const own = (byRow.get(line.row) ?? [])
      .filter(({ whole, currency, role }) => !whole || currency || role === 'vat')
      .slice(-MOST_COLUMNS);
    const namesVat = hasTag(words, 'vat', 'tax');
    if (namesVat || (hasTag(words, 'net') && hasTag(words, 'gross'))) headingRow = line.row;
    if (own.length === 0 || (hasTag(words, 'aside') && !namesVat)) return [];
    const printed = printedRates(line, own);
    const rates = [...new Set([...printed, ...usualRates])].filter((rate) => rate > 0);
    const inTable = namesVat || (line.row - headingRow <= TABLE_DEPTH && wordingOf(line.folded) < 14);
    const proven = provenRows(own, rates, printed);
    const certain = proven.filter(({ strength }) => strength === 4);
    if (certain.length > 0) return inTable || wordingOf(line.folded) < 6 || printed.length > 0 ? certain : [];
    if (!inTable && withRole(own, 'vat', 'tax').length === 0) return [];
    const marked =
      line.folded.includes('%') || own.some(({ heading }) => heading?.includes('%'))
        ? printed.filter((rate) => rate > 0)
        : [];
    const lone = proven.some(({ strength }) => strength === 3)
      ? []
      : own.flatMap((figure) => loneRows(figure, marked.length > 0 ? marked : usualRates, marked.length > 0, nets));
    const zeroRated = zeroRatedRow(own, printed);
    return zeroRated.length > 0 ? zeroRated : [...proven, ...mendedRows(own, rates), ...lone];
  });
  const seen = new Set<string>();
  return rows
    .sort((one, other) => other.strength - one.strength)
    .filter(({ rate, vat, gross }) => !seen.has(`${rate} ${vat} ${gross}`) && seen.add(`${rate} ${vat} ${gross}`))
    .slice(0, MOST_ROWS);
}
