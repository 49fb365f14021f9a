import { type Ore, sum } from '@bookkeeping/ledger/money';
import { type Figure, type Role, withRole } from './figures.ts';
import type { VatTable } from './vat-tables.ts';

/** The kinds of evidence for a total. Each counts once, so it takes different kinds to settle the matter. */
export type Evidence = 'label' | 'payment' | 'vat' | 'items' | 'netAndTax' | 'repeats' | 'size';

export interface Candidate {
  readonly value: Ore;
  /** Where it is printed, the likeliest place first. Empty for a value that was worked out. */
  readonly figures: readonly Figure[];
  readonly evidence: Readonly<Record<Evidence, number>>;
  readonly score: number;
  /** The VAT that adds up to it. */
  readonly table?: VatTable;
  readonly tip?: Figure;
}

const AS_LABEL: Partial<Record<Role, number>> = {
  due: 5,
  refund: 5,
  gross: 4.5,
  total: 4,
  balance: 2.5,
  vatOrGross: 1.5,
  subtotal: 1.5,
  amount: 1.5,
};
const AS_PAYMENT: Partial<Record<Role, number>> = { card: 3, swish: 3, paid: 3, cash: 1.5 };
const MOST_CANDIDATES = 60;
/** Cash, and many invoices, round to whole kronor. */
export const ROUNDING_LIMIT = 50;

const weightOf = (table: Partial<Record<Role, number>>, { role, sureness }: Figure): number =>
  (role ? (table[role] ?? 0) : 0) * sureness;
const best = (weights: readonly number[]): number => weights.reduce((one, other) => Math.max(one, other), 0);
const standing = (figure: Figure): number => weightOf(AS_LABEL, figure) + weightOf(AS_PAYMENT, figure);

/** The sums that the items reach, where a sum or a payment follows them. */
function itemSums(figures: readonly Figure[]): Set<Ore> {
  const sums = new Set<Ore>();
  let [running, count] = [0, 0];
  for (const [index, figure] of figures.entries()) {
    if (figures[index + 1]?.line === figure.line) continue;
    if (standing(figure) >= 1.5 && count > 0) sums.add(Math.abs(running));
    if (figure.role && !['aside', 'rounding', 'amount'].includes(figure.role)) continue;
    running += figure.negative ? -figure.value : figure.value;
    count++;
  }
  return sums;
}

function pairs(firsts: readonly Figure[], seconds: readonly Figure[], combine: (one: Ore, other: Ore) => Ore): Ore[] {
  return firsts.slice(-6).flatMap((one) => seconds.slice(-6).map((other) => combine(one.value, other.value)));
}

function tableFor(value: Ore, tables: readonly VatTable[], roundings: readonly Ore[]): [VatTable | undefined, number] {
  const exact = tables.find(({ gross, slack }) =>
    [0, ...roundings].some((rounding) => Math.abs(Math.abs(value - gross) - rounding) <= slack + Number(slack > 0)),
  );
  const near = tables.find(
    ({ gross, slack }) => Math.abs(value - gross) <= slack + (value % 100 === 0 ? ROUNDING_LIMIT : 2),
  );
  const weight = ({ strength }: VatTable): number => Math.min(5.5, 1.5 + strength * 1.2);
  if (exact && (!near || exact.strength + 1 > near.strength)) return [exact, weight(exact)];
  return [near, near ? weight(near) - 1.5 : 0];
}

/** Every amount that could be the total, with the evidence for it. */
export function weighTotals(figures: readonly Figure[], tables: readonly VatTable[]): Candidate[] {
  const byValue = new Map<Ore, Figure[]>();
  for (const figure of figures.toSorted((one, other) => standing(other) - standing(one) || other.value - one.value)) {
    for (const value of [figure.value, figure.orElse]) {
      if (value && (byValue.has(value) || byValue.size < MOST_CANDIDATES))
        byValue.set(value, [...(byValue.get(value) ?? []), figure]);
    }
  }
  const proven = tables.filter(({ strength, slack }) => strength > 2.5 && slack === 0);
  for (const { gross } of proven.slice(0, 16)) if (gross > 0) byValue.set(gross, byValue.get(gross) ?? []);

  const items = itemSums(figures);
  const cashPaid = pairs(withRole(figures, 'cash', 'paid'), withRole(figures, 'change'), (cash, change) =>
    change > 0 ? cash - change : -1,
  );
  const taxes = withRole(figures, 'vat', 'tax').filter(({ value }) => value > 0);
  const netAndTax = pairs(withRole(figures, 'net', 'subtotal', 'total'), taxes, (net, tax) =>
    net > 2 * tax ? net + tax : -1,
  );
  const roundings = withRole(figures, 'rounding')
    .map(({ value }) => value)
    .filter((value) => value < 100)
    .slice(0, 3);
  const largest = best(figures.filter(({ role }) => !role || AS_LABEL[role]).map(({ value }) => value));
  const fullest = best(
    proven
      .filter(({ rows }) => new Set(rows.map(({ rate }) => rate)).size === rows.length)
      .map(({ rows }) => rows.length),
  );

  return [...byValue].map(([value, printed]): Candidate => {
    const [table, vatWeight] = tableFor(value, tables, roundings);
    const asPrinted = (figure: Figure): number => (figure.value === value ? 1 : 0.6);
    const change = best(
      cashPaid.map((paid) => (paid === value ? 3 : Math.abs(paid - value) <= ROUNDING_LIMIT ? 2 : 0)),
    );
    // One row of a table with several rates covers only a part of the purchase.
    const isPart =
      table !== undefined && table.rows.length < fullest && printed.every((figure) => standing(figure) < 3);
    const evidence = {
      label: best(printed.map((figure) => weightOf(AS_LABEL, figure) * asPrinted(figure))),
      payment: best([change, ...printed.map((figure) => weightOf(AS_PAYMENT, figure) * asPrinted(figure))]),
      vat: isPart ? vatWeight / 3 : vatWeight,
      items: items.has(value) && !netAndTax.some((gross) => taxes.some((tax) => gross - tax.value === value)) ? 1.5 : 0,
      netAndTax: netAndTax.includes(value) && vatWeight < 3 ? 3 - vatWeight : 0,
      repeats: Math.min(3, new Set(printed.map(({ line }) => line)).size - 1) * 0.5,
      size: value === largest ? 0.5 : 0,
    };
    return { value, figures: printed, evidence, score: sum(Object.values(evidence)), table };
  });
}
