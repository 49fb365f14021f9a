import type { CompanyForm } from '../company.ts';
import { addMonths, endOfMonth, type IsoDate, type Period, startOfMonth } from '../dates.ts';
import { workingDayFrom } from './working-days.ts';

/** The first such day, as "08-17", after a date. */
export function nextAnnual(after: IsoDate, day: string): IsoDate {
  const sameYear = `${after.slice(0, 4)}-${day}`;
  return sameYear > after ? sameYear : addMonths(sameYear, 12);
}

/** Skatteverket sorts companies into four filing rounds by the month in which the year ends. */
export function filingRound(year: Period): 1 | 2 | 3 | 4 {
  const month = Number(year.end.slice(5, 7));
  if (month <= 4) return 1;
  if (month <= 6) return 2;
  return month <= 8 ? 3 : 4;
}

const INK2_DAYS = { 1: '12-01', 2: '01-15', 3: '04-01', 4: '08-01' };

/** For filing online (SFL 32:1 and 32:2). */
export function incomeTaxDue(year: Period, form: CompanyForm): IsoDate {
  return workingDayFrom(nextAnnual(year.end, form === 'sole' ? '05-02' : INK2_DAYS[filingRound(year)]));
}

/** Bolagsverket charges a late fee after seven months (årsredovisningslagen 8:6). */
export function annualReportDue(year: Period): IsoDate {
  return endOfMonth(addMonths(startOfMonth(year.end), 7));
}
