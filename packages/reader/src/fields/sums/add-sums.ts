import type { VatLine } from '@bookkeeping/ledger/document-fields';
import { negate, type Ore, sum } from '@bookkeeping/ledger/money';
import type { Phrase } from '@bookkeeping/ledger/phrase';
import { vatInside } from '@bookkeeping/ledger/vat/rates';
import type { Place } from '../../document-reader.ts';
import type { Findings } from '../findings.ts';
import { spanOf } from '../text/sheet.ts';
import { type Figure, withRole } from './figures.ts';
import type { Sums } from './sums.ts';
import { signIn } from './vat-tables.ts';
import { type Candidate, type Evidence, ROUNDING_LIMIT } from './weigh-totals.ts';

export interface Direction {
  /** The money goes back to the buyer. */
  readonly isCredit: boolean;
  readonly isSure: boolean;
}

const WITNESSES: readonly [Evidence, Phrase][] = [
  ['payment', { sv: 'betalningen', en: 'the payment' }],
  ['items', { sv: 'varorna', en: 'the items' }],
  ['vat', { sv: 'momsen', en: 'the VAT' }],
];

const VAT_DISAGREES: Phrase = {
  sv: 'Den går inte jämnt upp mot totalbeloppet.',
  en: 'It does not add up to the total.',
};

const placeOf = (figure: Figure | undefined): Place | undefined => figure && spanOf(figure)?.place;

function agreement({ evidence }: Candidate): Phrase | undefined {
  const names = WITNESSES.filter(([kind]) => evidence[kind] >= 1.5).map(([, name]) => name);
  const last = names.pop();
  if (!last) return undefined;
  const list = (language: 'sv' | 'en', and: string): string =>
    [names.map((name) => name[language]).join(', '), last[language]].filter(Boolean).join(` ${and} `);
  return { sv: `Det stämmer med ${list('sv', 'och')}.`, en: `It agrees with ${list('en', 'and')}.` };
}

function vatLinesOf({ vatRows }: Sums, sign: number): VatLine[] {
  return [...new Set(vatRows.map(({ rate }) => rate))].map((rate) => {
    const rows = vatRows.filter((row) => row.rate === rate);
    const amount = sum(rows.map((row) => sign * signIn(vatRows, row) * row.vat));
    const net = sum(rows.map((row) => sign * signIn(vatRows, row) * (row.net ?? 0)));
    return { rate, amount, ...(rows.every((row) => row.net !== undefined) && { net }) };
  });
}

function roundingOf({ figures }: Sums, total: Candidate): Ore {
  const covered = total.table?.slack === 0 ? total.value - (total.tip?.value ?? 0) - total.table.gross : undefined;
  if (covered !== undefined && Math.abs(covered) < 2 * ROUNDING_LIMIT) return covered;
  const printed = withRole(figures, 'rounding').find(({ value }) => value < 100);
  return printed?.negative ? negate(printed.value) : (printed?.value ?? 0);
}

/** What is left to pay, where the document says so and it is not the total. */
export function amountDueOf({ figures }: Sums, total: Candidate): Figure | undefined {
  const currency = total.figures[0]?.currency;
  const dues = withRole(figures, 'due', 'balance').filter(
    (figure) => figure.sureness > 0.6 && (!currency || !figure.currency || figure.currency === currency),
  );
  const due = dues.findLast(({ value }) => value === 0) ?? withRole(dues, 'due').at(-1) ?? dues.at(-1);
  if (!due || Math.abs(due.value + (total.tip?.value ?? 0) - total.value) < 100 || due.value === total.value)
    return undefined;
  return due.value === 0 || withRole(figures, 'settlement', 'paid').length > 0 ? due : undefined;
}

/** Adds the total and all that belongs to it. */
export function addSums(
  findings: Findings,
  sums: Sums,
  direction: Direction,
  currency: string,
  usualRates: readonly number[],
): void {
  const { total, figures, vatRows } = sums;
  if (!total) return;
  const sign = direction.isCredit ? -1 : 1;
  const value = sign * total.value;
  findings.add('total', {
    value,
    place: placeOf(total.figures[0]),
    doubtful: !sums.totalIsSure || !direction.isSure,
    others: [...(direction.isSure ? [] : [negate(value)]), ...sums.otherTotals.map((other) => sign * other)],
    reason: agreement(total),
  });

  const lines = vatLinesOf(sums, sign);
  const taxed = value - sign * (total.tip?.value ?? 0);
  findings.add('vatLines', {
    value: lines,
    place: placeOf(vatRows[0]?.figure),
    doubtful: !sums.vatIsSure || (!direction.isSure && lines.length > 0),
    others: usualRates
      .map((rate) => [{ rate, amount: vatInside(taxed, rate) }])
      .filter(([line]) => line?.amount !== lines[0]?.amount),
    reason: lines.length > 0 && !sums.vatAgrees ? VAT_DISAGREES : undefined,
  });

  const inSek = withRole(figures, 'vat', 'tax').filter((figure) => figure.currency === 'SEK' && figure.value > 0);
  const vatInSek = currency !== 'SEK' && lines.length > 0 ? inSek.at(-1) : undefined;
  if (vatInSek) findings.add('vatInSek', { value: sign * vatInSek.value, place: placeOf(vatInSek) });
  const rounding = roundingOf(sums, total);
  if (rounding !== 0)
    findings.add('rounding', { value: sign * rounding, place: placeOf(withRole(figures, 'rounding')[0]) });
  if (total.tip) findings.add('tip', { value: sign * total.tip.value, place: placeOf(total.tip) });
  const due = amountDueOf(sums, total);
  if (due) findings.add('amountDue', { value: sign * due.value + 0, place: placeOf(due) });
}
