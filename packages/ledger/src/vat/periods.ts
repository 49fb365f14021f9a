import { type Company, isVatRegistered, type VatPeriodLength } from '../company.ts';
import { addDays, addMonths, contains, endOfMonth, type IsoDate, type Period, startOfMonth } from '../dates.ts';
import { yearOf, yearToCreate } from '../fiscal-year.ts';

export interface VatPeriod extends Period {
  readonly length: VatPeriodLength;
}

export interface VatCalendar {
  readonly company: Company;
  /** Oldest first. */
  readonly years: readonly Period[];
  /** Periods that are filed keep their dates, also when the firm has changed to another length since. */
  readonly filed: readonly Period[];
  /** Skatteverket may have split an extended first year into two yearly periods, at this day. */
  readonly firstPeriodEnd?: IsoDate;
}

export function monthOf(date: IsoDate): Period {
  return { start: startOfMonth(date), end: endOfMonth(date) };
}

/** Always a calendar quarter, also in a broken fiscal year (SFL 26:11). */
export function quarterOf(date: IsoDate): Period {
  const start = addMonths(startOfMonth(date), -((Number(date.slice(5, 7)) - 1) % 3));
  return { start, end: endOfMonth(addMonths(start, 2)) };
}

/** The months or quarters that a span of time touches. */
export function periodsWithin(span: Period, periodOf: (date: IsoDate) => Period): Period[] {
  const periods: Period[] = [];
  for (let day = span.start; day <= span.end; ) {
    const period = periodOf(day);
    periods.push(period);
    day = addDays(period.end, 1);
  }
  return periods;
}

function usualPeriod(date: IsoDate, { company, years, firstPeriodEnd }: VatCalendar): Period {
  if (company.vatPeriod === 'month') return monthOf(date);
  if (company.vatPeriod === 'quarter') return quarterOf(date);
  const { start, end } = yearOf(date, years) ?? yearToCreate(date, years, company.form);
  return { start, end: firstPeriodEnd && date <= firstPeriodEnd && firstPeriodEnd < end ? firstPeriodEnd : end };
}

function lengthOf(period: Period, company: Company): VatPeriodLength {
  if (period.end > quarterOf(period.start).end) return 'year';
  return company.vatPeriod === 'year' ? 'year' : period.end > endOfMonth(period.start) ? 'quarter' : 'month';
}

/** Every period from the books' first day through a date, with no gap and no overlap. */
export function vatPeriods(calendar: VatCalendar, through: IsoDate): VatPeriod[] {
  const { company, years, filed } = calendar;
  const first = years[0]?.start ?? through;
  const starts = filed.map(({ start }) => start).sort();
  const periodFrom = (day: IsoDate): Period => {
    const usual = usualPeriod(day, calendar);
    const next = starts.find((start) => start > day && start <= usual.end);
    const open = { start: day === first ? usual.start : day, end: next ? addDays(next, -1) : usual.end };
    return filed.find((period) => contains(period, day)) ?? open;
  };
  return periodsWithin({ start: first, end: through }, periodFrom).map(({ start, end }) => ({
    start,
    end,
    length: lengthOf({ start, end }, company),
  }));
}

/** The stretches of a period in which the firm is, or is not, registered for VAT. */
export function registrationSpans(company: Company, period: Period, registered: boolean): Period[] {
  const changes = (company.vatChanges ?? []).map(({ from }) => from);
  const starts = [period.start, ...changes.filter((from) => from > period.start && from <= period.end)];
  return starts
    .map((start, index) => {
      const next = starts[index + 1];
      return { start, end: next ? addDays(next, -1) : period.end };
    })
    .filter(({ start }) => isVatRegistered(company, start) === registered);
}
