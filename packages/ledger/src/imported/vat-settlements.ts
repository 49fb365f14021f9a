import type { Balances } from '../balances.ts';
import type { IsoDate } from '../dates.ts';
import { difference, type Row } from '../entry/row.ts';
import type { Ore } from '../money.ts';
import { foldAccents } from '../text.ts';
import { isVatAccount } from '../vat/settlement.ts';
import { between, type Incoming } from './verification.ts';

/**
 * How a verification on both VAT accounts and the VAT settlement account is taken.
 * `settlement` stays out of the return. `adjustment` only moves some VAT, and counts in it.
 * `mixed` also holds a sale or a purchase, whose VAT counts.
 */
export type VatReading = 'settlement' | 'adjustment' | 'mixed';

/** Öre are dropped per box, so a settlement may leave or round off a few kronor. */
const ROUNDING_ORE = 1000;
const ONE_KRONA = 100;

const SETTLEMENT_WORDS = /moms ?-?(redovisning|rapport|deklaration|avrakning)|redovisning av moms|vat (return|report)/;

const isInputVat = (account: number): boolean => between(account, 2640, 2649);
const isSettlementAccount = (account: number): boolean => between(account, 2650, 2659) || between(account, 1650, 1659);
const isTaxAccount = (account: number): boolean => account === 1630 || account === 2850 || account === 2012;
const isMoney = (account: number): boolean => between(account, 1900, 1999) || between(account, 2010, 2019);

function isRounding({ account, amount }: Row): boolean {
  return account === 3740 || (account >= 3000 && Math.abs(amount) < ROUNDING_ORE);
}

function settlesOnly(row: Row): boolean {
  const { account } = row;
  return between(account, 2610, 2659) || isSettlementAccount(account) || isTaxAccount(account) || isMoney(account);
}

/** For each VAT account, its net movement on each day. */
type VatDays = Map<number, Map<IsoDate, Ore>>;

function addToDays(days: VatDays, { date, rows }: Pick<Incoming, 'date' | 'rows'>): void {
  for (const { account, amount } of rows) {
    if (!isVatAccount(account)) continue;
    const own = days.get(account) ?? new Map<IsoDate, Ore>();
    days.set(account, own.set(date, (own.get(date) ?? 0) + amount));
  }
}

/** Whether the row takes away all that its account gathered over some run of whole months, or up to its own day. */
function empties(row: Row, date: IsoDate, days: VatDays, opening: Balances): boolean {
  const months = new Map<string, Ore>();
  for (const [day, amount] of days.get(row.account) ?? []) {
    if (day <= date) months.set(day.slice(0, 7), (months.get(day.slice(0, 7)) ?? 0) + amount);
  }
  const runs = [opening[row.account] ?? 0, ...[...months.keys()].sort().map((month) => months.get(month) ?? 0)];
  return runs.some((_, first) => {
    let gathered = 0;
    return runs.slice(first, first + 19).some((amount) => {
      gathered += amount;
      return gathered !== 0 && Math.abs(gathered + row.amount) < ONE_KRONA;
    });
  });
}

function mightSettle({ rows }: Incoming): boolean {
  if (!rows.some((row) => row.amount !== 0 && isVatAccount(row.account))) return false;
  return (
    rows.some((row) => row.amount !== 0 && isSettlementAccount(row.account)) ||
    rows.every((row) => settlesOnly(row) || row.account === 3740)
  );
}

function rowsKey(rows: readonly Row[], sign: number): string {
  return rows
    .map(({ account, amount }) => `${account}:${sign * amount}`)
    .sort()
    .join();
}

function readingOf(verification: Incoming, isEmptied: (row: Row) => boolean): VatReading | undefined {
  const rows = verification.rows.filter((row) => row.amount !== 0);
  const vat = rows.filter((row) => isVatAccount(row.account));
  const bothSides = vat.some((row) => isInputVat(row.account)) && vat.some((row) => !isInputVat(row.account));
  const named = SETTLEMENT_WORDS.test(foldAccents(verification.text));
  if (!rows.some((row) => isSettlementAccount(row.account))) {
    // Some firms settle straight against the bank or the tax account.
    const paid = rows.some((row) => isTaxAccount(row.account) || (bothSides && isMoney(row.account)));
    return named || (paid && vat.every(isEmptied)) ? 'settlement' : undefined;
  }
  if (!rows.every((row) => settlesOnly(row) || isRounding(row))) return 'mixed';
  return named || bothSides || vat.every(isEmptied) ? 'settlement' : 'adjustment';
}

/** By line. `booked` is what the books hold already, which a settlement in the file may empty too. */
export function readVatSettlements(
  verifications: readonly Incoming[],
  booked: readonly Pick<Incoming, 'date' | 'rows'>[],
  opening: Balances,
): Map<number, VatReading> {
  const candidates = new Set(verifications.filter(mightSettle));
  const readings = new Map<number, VatReading>();
  if (candidates.size === 0) return readings;
  const days: VatDays = new Map();
  for (const verification of booked) addToDays(days, verification);
  for (const verification of verifications) if (!candidates.has(verification)) addToDays(days, verification);
  const settled = new Set<string>();
  for (const candidate of candidates) {
    const undoes = settled.has(rowsKey(candidate.rows, -1));
    const reading = undoes ? 'settlement' : readingOf(candidate, (row) => empties(row, candidate.date, days, opening));
    if (reading) readings.set(candidate.line, reading);
    if (reading === 'settlement') settled.add(rowsKey(candidate.rows, 1));
    else addToDays(days, candidate);
  }
  return readings;
}

/** In a mixed verification: the rows that empty VAT accounts, if together they are what the settlement account got. */
export function settlingRows(rows: readonly Row[]): Row[] {
  const emptying = rows.filter(({ account, amount }) => isVatAccount(account) && isInputVat(account) === amount < 0);
  const settled = rows.filter((row) => isSettlementAccount(row.account));
  return Math.abs(difference([...emptying, ...settled])) < ROUNDING_ORE ? emptying : [];
}
