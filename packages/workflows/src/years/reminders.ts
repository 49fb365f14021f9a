import { type Scope, today } from '@bookkeeping/books/books';
import { openingOf } from '@bookkeeping/books/queries/balances';
import { listYears } from '@bookkeeping/books/queries/years';
import type { Period } from '@bookkeeping/ledger/dates';
import { openingDifference } from '@bookkeeping/ledger/imported/opening';
import type { Ore } from '@bookkeeping/ledger/money';
import { nextYear } from './next.ts';

export interface YearReminders {
  /** A year that has begun, and that the books do not have yet. */
  toCreate?: Period;
  /** The first open year that starts from nothing that the books know. */
  withoutOpening?: Period;
  /** The first open year whose opening balances do not sum to zero. */
  unbalanced?: { readonly year: Period; readonly difference: Ore };
}

export async function yearReminders(scope: Scope): Promise<YearReminders> {
  const next = await nextYear(scope);
  const reminders: YearReminders = next && next.start <= today(scope) ? { toCreate: next } : {};
  for (const year of await listYears(scope)) {
    if (year.closed || year.start > today(scope)) continue;
    const { origin, balances } = await openingOf(scope, year);
    const difference = openingDifference(balances);
    if (origin === 'none') reminders.withoutOpening ??= year;
    if (difference !== 0) reminders.unbalanced ??= { year, difference };
  }
  return reminders;
}
