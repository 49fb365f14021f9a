import { type Scope, today } from '@bookkeeping/books/books';
import { balancesAt } from '@bookkeeping/books/queries/balances';
import { listYears } from '@bookkeeping/books/queries/years';
import { contains, overlaps } from '@bookkeeping/ledger/dates';
import { VAT_TO_PAY } from '@bookkeeping/ledger/vat/settlement';
import { listVatPeriods, needsFiling, type VatPeriodStatus } from './vat-periods.ts';

export interface VatOutlook {
  /** The earliest period to file, else one to pay, else the running one. Absent for a firm with no VAT to report. */
  readonly next?: VatPeriodStatus;
  /** Further periods to file or to pay. */
  readonly waiting: readonly VatPeriodStatus[];
}

async function owesVat(scope: Scope): Promise<boolean> {
  const last = (await listYears(scope)).pop();
  return last !== undefined && ((await balancesAt(scope, last, last.end))[VAT_TO_PAY] ?? 0) < 0;
}

/**
 * What to do next about VAT. An overdue period that is empty or lies in a closed year
 * was most likely filed before the books came here, so it is left in peace.
 */
export async function vatOutlook(scope: Scope): Promise<VatOutlook> {
  const day = today(scope);
  const periods = await listVatPeriods(scope);
  const years = await listYears(scope);
  const bygone = ({ period, due, empty, state }: VatPeriodStatus): boolean =>
    due < day && ((empty && state === 'open') || years.some((year) => year.closed && contains(year, period.end)));
  const inBooks = periods.filter(({ period }) => years.some((year) => overlaps(year, period)));
  const payable = periods.filter(({ state, due, boxes }) => state === 'filed' && due >= day && boxes['49'] > 0);
  const [first, ...waiting] = [
    ...inBooks.filter((status) => needsFiling(status) && !bygone(status)),
    ...(payable.length > 0 && (await owesVat(scope)) ? payable : []),
  ];
  return { next: first ?? periods.find(({ state }) => state === 'running'), waiting };
}
