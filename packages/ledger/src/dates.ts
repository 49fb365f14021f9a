import { addDays as addDaysToDate } from 'date-fns/addDays';
import { addMonths as addMonthsToDate } from 'date-fns/addMonths';
import { differenceInCalendarDays } from 'date-fns/differenceInCalendarDays';
import { formatISO } from 'date-fns/formatISO';
import { isExists } from 'date-fns/isExists';
import { parseISO } from 'date-fns/parseISO';

/** A calendar day as "2026-03-04". Such strings sort and compare as days do. */
export type IsoDate = string;

/** From the first day through the last. */
export interface Period {
  readonly start: IsoDate;
  readonly end: IsoDate;
}

export function isIsoDate(text: string): boolean {
  if (!/^[12]\d{3}-\d\d-\d\d$/.test(text)) return false;
  return isExists(Number(text.slice(0, 4)), Number(text.slice(5, 7)) - 1, Number(text.slice(8)));
}

/** Reads a day as Swedes type it, year first: "2026-03-04", "20260304", "260304", "2026/3/4". */
export function parseDate(text: string): IsoDate | undefined {
  const trimmed = text.trim();
  const match = /^(\d{4})[-./ ](\d\d?)[-./ ](\d\d?)$/.exec(trimmed) ?? /^(\d{4}|\d\d)(\d\d)(\d\d)$/.exec(trimmed);
  if (!match) return undefined;
  const [, year = '', month = '', day = ''] = match;
  const date = `${year.padStart(4, '20')}-${month.padStart(2, '0')}-${day.padStart(2, '0')}`;
  return isIsoDate(date) ? date : undefined;
}

function toIsoDate(date: Date): IsoDate {
  return formatISO(date, { representation: 'date' });
}

export function addDays(date: IsoDate, days: number): IsoDate {
  return toIsoDate(addDaysToDate(parseISO(date), days));
}

export function addMonths(date: IsoDate, months: number): IsoDate {
  return toIsoDate(addMonthsToDate(parseISO(date), months));
}

export function daysBetween(from: IsoDate, to: IsoDate): number {
  return differenceInCalendarDays(parseISO(to), parseISO(from));
}

/** 0 is Sunday. */
export function weekday(date: IsoDate): number {
  return parseISO(date).getDay();
}

export function startOfMonth(date: IsoDate): IsoDate {
  return `${date.slice(0, 7)}-01`;
}

export function endOfMonth(date: IsoDate): IsoDate {
  return addDays(addMonths(startOfMonth(date), 1), -1);
}

export function contains(period: Period, date: IsoDate): boolean {
  return period.start <= date && date <= period.end;
}

export function overlaps(one: Period, other: Period): boolean {
  return one.start <= other.end && other.start <= one.end;
}

/** "2026-01-01..2026-12-31": the natural key of a year or a VAT period. */
export function periodKey(period: Period): string {
  return `${period.start}..${period.end}`;
}

export function periodFromKey(key: string): Period {
  return { start: key.slice(0, 10), end: key.slice(12) };
}

let swedishCalendar: Intl.DateTimeFormat | undefined;

/** The day in Sweden at an instant, wherever the device is. */
export function swedishDate(instant: Date): IsoDate {
  // Made at first use: loading the time zone costs a command more than its report does.
  swedishCalendar ??= new Intl.DateTimeFormat('sv-SE', {
    timeZone: 'Europe/Stockholm',
    year: 'numeric',
    month: '2-digit',
    day: '2-digit',
  });
  return swedishCalendar.format(instant);
}
