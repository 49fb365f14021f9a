import { type Figure, withRole } from './figures.ts';
import { type Candidate, ROUNDING_LIMIT } from './weigh-totals.ts';

/** A later sum that takes the place of an earlier one, and with it the earlier one's evidence. */
type Succession = (from: Candidate, to: Candidate, figures: readonly Figure[]) => Partial<Candidate> | undefined;

const isStated = ({ evidence }: Candidate): boolean => evidence.label >= 2.5 || evidence.payment >= 2;

const withTip: Succession = (from, to, figures) => {
  const tip = withRole(figures, 'tip').find(({ value }) => value > 0 && from.value + value === to.value);
  // An item called "Extra" is inside the VAT, and a tip is not.
  const isTaxed = to.table !== undefined && to.table.strength >= (from.table?.strength ?? 0);
  const follows = tip && from.figures.some(({ line, role }) => role && line.row <= tip.line.row);
  return follows && isStated(to) && !isTaxed ? { tip, table: from.table } : undefined;
};

const rounded: Succession = (from, to, figures) => {
  const difference = Math.abs(to.value - from.value);
  if (difference > 2 * ROUNDING_LIMIT || !isStated(to) || to.value % 5 !== 0) return undefined;
  if (from.value % 100 === 0 || (from.value % 5 === 0 && to.value % 100 !== 0)) return undefined;
  const isPrinted = withRole(figures, 'rounding').some(({ value }) => value === difference);
  // Cash is rounded at the till without a word, and the receipt's total keeps its öre.
  const isSilent = to.value % 100 === 0 && to.evidence.label >= 4 && withRole(figures, 'cash').length === 0;
  return isPrinted || isSilent ? { table: to.table ?? from.table } : undefined;
};

/** An old balance, a prepayment or a tax reduction changes what is left to pay, and not the charge. */
const beforeSettlement: Succession = (from, to, figures) => {
  const difference = Math.abs(to.value - from.value);
  const explains = withRole(figures, 'settlement', 'paid', 'balance').some(
    ({ value }) =>
      value !== from.value &&
      value !== to.value &&
      Math.abs(value - difference) <= (to.figures.length > 0 ? 0 : ROUNDING_LIMIT),
  );
  const isDue = withRole(from.figures, 'due', 'balance').length > 0;
  const isCharge = to.table
    ? to.evidence.vat > from.evidence.vat + 1
    : !from.table && withRole(to.figures, 'total', 'gross').length > 0;
  return explains && isDue && isCharge ? {} : undefined;
};

const LEADERS = 8;

/** The candidates, best first, after sums that only lead up to the total have made way for it. */
export function rankTotals(candidates: readonly Candidate[], figures: readonly Figure[]): Candidate[] {
  const byScore = (one: Candidate, other: Candidate): number => other.score - one.score || other.value - one.value;
  let ranked = candidates.toSorted(byScore).slice(0, LEADERS);
  for (const succession of [rounded, withTip, beforeSettlement]) {
    for (const from of ranked.slice(0, 3)) {
      const to = ranked.find((other) => other !== from && succession(from, other, figures));
      if (!to || !ranked.includes(from)) continue;
      const heir = { ...to, ...succession(from, to, figures), score: Math.max(from.score, to.score) + 1 };
      ranked = [heir, ...ranked.filter((other) => other !== from && other !== to)].sort(byScore);
    }
  }
  return ranked;
}
