import type { CompanyForm } from './company.ts';
import {
  addDays,
  addMonths,
  contains,
  endOfMonth,
  type IsoDate,
  isIsoDate,
  overlaps,
  type Period,
  startOfMonth,
} from './dates.ts';
import { defineRefusals, type Refusal } from './refusal.ts';

export interface FiscalYear extends Period {
  readonly closed: boolean;
  /** Emptied in favour of an overlapping year that another device made. It keeps its numbers and takes no more. */
  readonly superseded?: boolean;
}

const LONGEST_YEAR_MONTHS = 18;

const refuse = defineRefusals({
  yearDatesInvalid: () => ({
    sv: 'Räkenskapsåret måste ha ett giltigt startdatum som ligger före slutdatumet.',
    en: 'A fiscal year needs a valid start date that comes before its end date.',
  }),
  yearEndsMidMonth: () => ({
    sv: 'Ett räkenskapsår slutar på en månads sista dag.',
    en: 'A fiscal year ends on the last day of a month.',
  }),
  yearNotCalendar: () => ({
    sv: 'En enskild firmas räkenskapsår slutar den 31 december.',
    en: 'A sole trader’s fiscal year ends on 31 December.',
  }),
  yearTooLong: () => ({
    sv: 'Ett räkenskapsår får vara högst 18 månader.',
    en: 'A fiscal year may be at most 18 months long.',
  }),
  yearOverlaps: (other: Period) => ({
    sv: `Perioden krockar med räkenskapsåret ${yearName(other)}.`,
    en: `The period overlaps the fiscal year ${yearName(other)}.`,
  }),
});

/** "2026" or "2025/26". */
export function yearName(year: Period): string {
  const first = year.start.slice(0, 4);
  return year.end.startsWith(first) ? first : `${first}/${year.end.slice(2, 4)}`;
}

/** Why a year is not allowed (BFL 3:1 and 3:3), or nothing. */
export function checkYear(year: Period, form: CompanyForm, others: readonly Period[] = []): Refusal | undefined {
  if (!isIsoDate(year.start) || !isIsoDate(year.end) || year.start > year.end) return refuse.yearDatesInvalid();
  if (year.end !== endOfMonth(year.end)) return refuse.yearEndsMidMonth();
  if (form === 'sole' && !year.end.endsWith('-12-31')) return refuse.yearNotCalendar();
  if (year.end >= addMonths(year.start, LONGEST_YEAR_MONTHS)) return refuse.yearTooLong();
  const clashing = others.find((other) => overlaps(other, year));
  return clashing && refuse.yearOverlaps(clashing);
}

/** The usual year that starts on a day: to New Year for a sole trader, twelve months for an AB. */
export function yearStarting(start: IsoDate, form: CompanyForm): Period {
  return { start, end: form === 'sole' ? `${start.slice(0, 4)}-12-31` : endOfMonth(addMonths(start, 11)) };
}

export function yearAfter(year: Period): Period {
  return yearStarting(addDays(year.end, 1), 'ab');
}

export function yearBefore(year: Period): Period {
  const end = addDays(year.start, -1);
  return { start: addMonths(startOfMonth(end), -11), end };
}

export function yearOf<Year extends Period>(date: IsoDate, years: readonly Year[]): Year | undefined {
  return years.find((year) => contains(year, date) && !('superseded' in year && year.superseded));
}

/** The year to offer for a date that lies outside all years: twelve months, in step with the nearest one. */
export function yearToCreate(date: IsoDate, years: readonly Period[], form: CompanyForm): Period {
  const ordered = [...years].sort((one, other) => one.start.localeCompare(other.start));
  const before = ordered.filter((year) => year.end < date).pop();
  const after = ordered.find((year) => year.start > date);
  let year = before ?? after ?? yearStarting(`${date.slice(0, 4)}-01-01`, form);
  // Counting back from the year's end keeps the rhythm when the first year was short or long.
  if (!before) year = yearBefore(yearAfter(year));
  while (year.end < date) year = yearAfter(year);
  while (year.start > date) year = yearBefore(year);
  return after && year.end >= after.start ? { start: year.start, end: addDays(after.start, -1) } : year;
}

/** The last day that a year's records must be kept (BFL 7:2). */
export function keepUntil(year: Period): IsoDate {
  return `${Number(year.end.slice(0, 4)) + 7}-12-31`;
}
