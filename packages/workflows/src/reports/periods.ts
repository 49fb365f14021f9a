import type { Scope } from '@bookkeeping/books/books';
import { contains, type Period } from '@bookkeeping/ledger/dates';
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
