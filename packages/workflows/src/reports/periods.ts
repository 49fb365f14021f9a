import { type Scope, today } from '@bookkeeping/books/books';
import { coverageOf } from '@bookkeeping/books/queries/acts';
import { listYears } from '@bookkeeping/books/queries/years';
import { addDays, contains, daysBetween, type Period } from '@bookkeeping/ledger/dates';
import { refuse } from '@bookkeeping/ledger/entry/refusals';
import { yearOf } from '@bookkeeping/ledger/fiscal-year';
import { listVatPeriods } from '../filing/vat-periods.ts';
import { listEcSalesPeriods } from './ec-sales.ts';
import { REPORT_KINDS, type ReportName } from './kinds.ts';

/** The periods that a report is made for in a fiscal year, oldest first: the year itself, or each filing's own. */
export async function reportPeriods(scope: Scope, name: ReportName, year: Period): Promise<Period[]> {
  const { span } = REPORT_KINDS[name];
  if (span === 'days' || span === 'year') return [{ start: year.start, end: year.end }];
  const all =
    span === 'vatPeriod' ? (await listVatPeriods(scope)).map(({ period }) => period) : await listEcSalesPeriods(scope);
  const inYear = all.filter(({ start, end }) => contains(year, start) || contains(year, end));
  return inYear.map(({ start, end }) => ({ start, end }));
}

/**
 * Fills in what is missing of a period. With one date, the rest comes from the report's period around it. With none,
 * it is the last year with anything booked, and for a filing the last such period that is over.
 */
export async function completePeriod(scope: Scope, name: ReportName, { start, end }: Partial<Period>): Promise<Period> {
  if (start && end) return { start, end };
  const years = await listYears(scope);
  const date = start ?? end;
  const day = today(scope);
  const booked = years.filter(({ verifications }) => verifications > 0);
  const over = <Span extends Period>(periods: Span[]): Span | undefined =>
    periods.filter((period) => REPORT_KINDS[name].group === 'filing' && period.end < day).pop();
  const usual = (REPORT_KINDS[name].span === 'year' ? over(booked) : undefined) ?? booked.pop() ?? years[0];
  const year = date ? yearOf(date, years) : usual;
  if (!year) throw refuse.noYear(date ?? day);
  const periods = await reportPeriods(scope, name, year);
  const around = (date ? periods.find((period) => contains(period, date)) : (over(periods) ?? periods[0])) ?? year;
  return { start: start ?? around.start, end: end ?? around.end };
}

const MOST_ON_SCREEN = 2000;

/** Splits a period in halves until each part has few enough verifications to be listed at once. */
export async function screenfulsOf(scope: Scope, period: Period): Promise<Period[]> {
  const { count } = await coverageOf(scope, 'closing', period);
  if (count <= MOST_ON_SCREEN || period.start >= period.end) return [period];
  const middle = addDays(period.start, Math.floor(daysBetween(period.start, period.end) / 2));
  const first = await screenfulsOf(scope, { start: period.start, end: middle });
  return [...first, ...(await screenfulsOf(scope, { start: addDays(middle, 1), end: period.end }))];
}
