import type { Scope } from '@bookkeeping/books/books';
import { movements } from '@bookkeeping/books/queries/balances';
import { settlingMovements } from '@bookkeeping/books/queries/vat';
import { listVerifications } from '@bookkeeping/books/queries/verifications';
import { contains, type Period } from '@bookkeeping/ledger/dates';
import type { Report, ReportNote } from '@bookkeeping/ledger/report/report';
import { leftOutNote, vatReport } from '@bookkeeping/ledger/report/vat-report';
import { boxSums, type VatReturn, vatReturn } from '@bookkeeping/ledger/vat/return';
import { baseAgainstVat, vatOutsideBoxes } from '@bookkeeping/ledger/vat/return-checks';
import { settlementDays } from '@bookkeeping/ledger/vat/settlement';
import { listVatPeriods } from '../filing/vat-periods.ts';

export interface VatReturnReport {
  readonly report: Report;
  readonly boxes: VatReturn;
}

async function leftOutNotes(scope: Scope, period: Period): Promise<ReportNote[]> {
  const days = settlementDays(await settlingMovements(scope)).filter(({ date }) => contains(period, date));
  if (days.length === 0) return [];
  const filed = (await listVatPeriods(scope)).filter(({ state }) => state === 'filed' || state === 'changed');
  const placed = new Set(filed.flatMap(({ settlements }) => settlements.map(({ date }) => date)));
  const notes: ReportNote[][] = [];
  for (const { date, amounts } of days) {
    const filter = { period: { start: date, end: date }, kinds: ['vatSettlement' as const] };
    const harmless = placed.has(date) || Object.keys(amounts).length === 0;
    notes.push((await listVerifications(scope, filter, { order: 'posted' })).map((one) => leftOutNote(one, harmless)));
  }
  return notes.flat();
}

/** The return for any span of days. Its notes name every verification that it leaves out. */
export async function vatReturnOf(scope: Scope, period: Period): Promise<VatReturnReport> {
  const moved = await movements(scope, period);
  const sums = boxSums(moved);
  const boxes = vatReturn(sums);
  const notes = [
    ...baseAgainstVat(sums, period),
    ...vatOutsideBoxes(moved, period),
    ...(await leftOutNotes(scope, period)),
  ];
  return { boxes, report: vatReport({ start: period.start, end: period.end }, boxes, notes) };
}
