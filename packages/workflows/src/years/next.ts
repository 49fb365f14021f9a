import type { Scope } from '@bookkeeping/books/books';
import { companyOf } from '@bookkeeping/books/queries/settings';
import { listYears } from '@bookkeeping/books/queries/years';
import { addDays, type Period } from '@bookkeeping/ledger/dates';
import { yearStarting } from '@bookkeeping/ledger/fiscal-year';

/** The usual year after the books' last one. */
export async function nextYear(scope: Scope): Promise<Period | undefined> {
  const last = (await listYears(scope)).pop();
  return last && yearStarting(addDays(last.end, 1), (await companyOf(scope)).form);
}
