import type { Scope } from '@bookkeeping/books/books';
import { movements } from '@bookkeeping/books/queries/balances';
import { settlingMovements } from '@bookkeeping/books/queries/vat';
import { listVerifications } from '@bookkeeping/books/queries/verifications';
import { contains, type IsoDate, type Period } from '@bookkeeping/ledger/dates';
import type { Report, ReportNote } from '@bookkeeping/ledger/report/report';
import { leftOutNote, vatReport } from '@bookkeeping/ledger/report/vat-report';
import { boxSums, type VatReturn, vatReturn } from '@bookkeeping/ledger/vat/return';
import { baseAgainstVat, vatOutsideBoxes } from '@bookkeeping/ledger/vat/return-checks';
import { type SettlementDay, settlementDays, settlesVat } from '@bookkeeping/ledger/vat/settlement';
import { listVatPeriods, wasFiled } from '../filing/vat-periods.ts';

export interface VatReturnReport {
  readonly report: Report;
  readonly boxes: VatReturn;
}

/** `mixed` are the days on which a settlement shares its verification with something else. */
async function leftOutNotes(scope: Scope, days: readonly SettlementDay[], mixed: Set<IsoDate>): Promise<ReportNote[]> {
  if (days.length === 0) return [];
  const filed = (await listVatPeriods(scope)).filter(wasFiled);
  const placed = new Set(filed.flatMap(({ settlements }) => settlements.map(({ date }) => date)));
  const notes: ReportNote[][] = [];
  for (const { date, amounts } of days) {
    const kinds = mixed.has(date) ? undefined : ['vatSettlement' as const];
    const booked = await listVerifications(scope, { period: { start: date, end: date }, kinds }, { order: 'posted' });
    const harmless = placed.has(date) || Object.keys(amounts).length === 0;
    notes.push(booked.filter(({ rows }) => rows.some(settlesVat)).map((one) => leftOutNote(one, harmless)));
  }
  return notes.flat();
}

async function unboxedNotes(scope: Scope, period: Period): Promise<ReportNote[]> {
  const rows = (await settlingMovements(scope)).filter(({ date }) => contains(period, date));
  const days = settlementDays(rows);
  const settling = new Set(days.map(({ date }) => date));
  const others = rows.filter((row) => row.kind !== 'vatSettlement' && settlesVat(row));
  const outside = others.filter(({ date }) => !settling.has(date));
  const mixed = new Set(others.map(({ date }) => date));
  return [...vatOutsideBoxes(outside, period), ...(await leftOutNotes(scope, days, mixed))];
}

/** The return for any span of days. Its notes name every verification that it leaves out. */
export async function vatReturnOf(scope: Scope, period: Period): Promise<VatReturnReport> {
  const sums = boxSums(await movements(scope, period));
  const boxes = vatReturn(sums);
  const notes = [...baseAgainstVat(sums, period), ...(await unboxedNotes(scope, period))];
  return { boxes, report: vatReport({ start: period.start, end: period.end }, boxes, notes) };
}
