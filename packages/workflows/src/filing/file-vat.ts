import { type Books, type Scope, today, type Writing } from '@bookkeeping/books/books';
import { coverageWith, post } from '@bookkeeping/books/post';
import { companyOf } from '@bookkeeping/books/queries/settings';
import { listYears } from '@bookkeeping/books/queries/years';
import { addDays, type IsoDate, type Period, periodKey } from '@bookkeeping/ledger/dates';
import type { Posting } from '@bookkeeping/ledger/entry/posting';
import { refuse as refuseEntry } from '@bookkeeping/ledger/entry/refusals';
import { yearOf, yearToCreate } from '@bookkeeping/ledger/fiscal-year';
import { defineRefusals } from '@bookkeeping/ledger/refusal';
import { periodName } from '@bookkeeping/ledger/report/titles';
import { sameReturn, type VatReturn } from '@bookkeeping/ledger/vat/return';
import { settlementRows } from '@bookkeeping/ledger/vat/settlement';
import { addYear } from '../companies.ts';
import { listVatPeriods, type VatPeriodStatus } from './vat-periods.ts';

export interface VatFiling {
  /** Random, and made by the caller. */
  readonly id: string;
  readonly period: Period;
  /** The figures that the user saw or handed in. The filing is refused if the books now give others. */
  readonly boxes?: VatReturn;
}

const refuse = defineRefusals({
  notVatPeriod: ({ start, end }: Period) => ({
    sv: `${start} – ${end} är inte en av företagets momsperioder.`,
    en: `${start} to ${end} is not one of the firm's VAT periods.`,
  }),
  vatPeriodRunning: ({ end }: Period) => ({
    sv: `Perioden slutar ${end}. Momsen kan deklareras först då.`,
    en: `The period ends on ${end}. Its VAT cannot be filed before then.`,
  }),
});

export async function vatPeriodStatus(scope: Scope, period: Period): Promise<VatPeriodStatus> {
  const status = (await listVatPeriods(scope)).find((one) => periodKey(one.period) === periodKey(period));
  if (!status) throw refuse.notVatPeriod(period);
  return status;
}

/** The date itself, or the first day after it in an open year. A quarter may end in a year that is yet to be made. */
async function firstOpenDay(tx: Writing, date: IsoDate): Promise<IsoDate> {
  const years = await listYears(tx);
  const year = yearOf(date, years);
  if (year?.closed) return firstOpenDay(tx, addDays(year.end, 1));
  if (!year) await addYear(tx, yearToCreate(date, years, (await companyOf(tx)).form));
  return date;
}

async function settlementOf(tx: Writing, status: VatPeriodStatus): Promise<Posting[]> {
  const rows = settlementRows(status, status.boxes['49']);
  if (rows.length === 0) return [];
  const text = `Momsredovisning ${periodName(status.period).sv}${status.state === 'changed' ? ', rättelse' : ''}`;
  const date = await firstOpenDay(tx, status.period.end);
  return [{ id: tx.host.randomId(), kind: 'vatSettlement', date, text, counterparty: 'Skatteverket', rows }];
}

/**
 * Stores the return as handed in, books its settlement and locks the period. After a late entry it books only the
 * difference, and a period that is filed and unchanged is left as it is.
 */
export async function fileVatPeriod(tx: Writing, filing: VatFiling): Promise<void> {
  const status = await vatPeriodStatus(tx, filing.period);
  const period = { start: status.period.start, end: status.period.end };
  if (filing.boxes && !sameReturn(filing.boxes, status.boxes)) throw refuseEntry.periodChanged();
  if (status.state === 'filed') return;
  if (period.end > today(tx)) throw refuse.vatPeriodRunning(period);
  const postings = await settlementOf(tx, status);
  const covers = await coverageWith(tx, 'filing', period, postings);
  const started = (await listYears(tx)).filter(({ start }) => start <= (postings[0]?.date ?? period.end));
  const act = { kind: 'filing' as const, period, boxes: status.boxes, covers };
  await post(tx, { id: filing.id, postings, act, year: started.pop() });
}

export function fileVat(books: Books, filing: VatFiling): Promise<void> {
  return books.write((tx) => fileVatPeriod(tx, filing));
}
