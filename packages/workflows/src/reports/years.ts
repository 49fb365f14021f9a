import type { Scope } from '@bookkeeping/books/books';
import { movements, type Opening, openingOf } from '@bookkeeping/books/queries/balances';
import { companyOf } from '@bookkeeping/books/queries/settings';
import { type BookYear, listYears } from '@bookkeeping/books/queries/years';
import { addToBalances, type Balances } from '@bookkeeping/ledger/balances';
import { addDays, type IsoDate, type Period, periodKey } from '@bookkeeping/ledger/dates';
import { refuse as refuseEntry } from '@bookkeeping/ledger/entry/refusals';
import { yearOf } from '@bookkeeping/ledger/fiscal-year';
import { defineRefusals } from '@bookkeeping/ledger/refusal';
import { positionOf } from '@bookkeeping/ledger/report/position';

const refuse = defineRefusals({
  notWholeYear: ({ start, end }: Period) => ({
    sv: `Blanketten gäller ett helt räkenskapsår, som ${start} – ${end}.`,
    en: `The form covers a whole fiscal year, such as ${start} to ${end}.`,
  }),
});

/** The fiscal year that a period ends in, or else the last one that it touches. */
export async function yearFor(scope: Scope, period: Period): Promise<BookYear> {
  const years = await listYears(scope);
  const year = years.filter(({ start, end }) => start <= period.end && end >= period.start).pop();
  if (!year) throw refuseEntry.noYear(period.end);
  return year;
}

export async function wholeYear(scope: Scope, period: Period): Promise<Period> {
  const { start, end } = await yearFor(scope, period);
  if (periodKey({ start, end }) !== periodKey(period)) throw refuse.notWholeYear({ start, end });
  return { start, end };
}

/** The year before, when the books have anything in it. */
export async function bookedYearBefore(scope: Scope, year: Period): Promise<Period | undefined> {
  const before = yearOf(addDays(year.start, -1), await listYears(scope));
  return before && before.verifications > 0 ? { start: before.start, end: before.end } : undefined;
}

export async function movedIn(scope: Scope, period: Period): Promise<Balances> {
  return addToBalances({}, await movements(scope, period));
}

export async function positionAt(
  scope: Scope,
  year: Period,
  date: IsoDate,
): Promise<{ opening: Opening; position: Balances }> {
  const opening = await openingOf(scope, year);
  const moved = await movedIn(scope, { start: year.start, end: date });
  return { opening, position: positionOf(opening.balances, moved, (await companyOf(scope)).form) };
}
