import { addToBalances, type Balances, balanceList, type Movement } from '../balances.ts';
import { contains, endOfMonth, type IsoDate, type Period } from '../dates.ts';
import type { Row } from '../entry/row.ts';
import { negate, type Ore, sum } from '../money.ts';
import { pick, totalOf } from '../report/statement.ts';
import { holdsVat } from './return.ts';

export const VAT_TO_PAY = 2650;
const VAT_TO_GET_BACK = 1650;
const ROUNDING = 3740;

/** The rows of the settlements that are dated one day. */
export interface SettlementDay {
  readonly date: IsoDate;
  readonly amounts: Balances;
}

export interface PeriodVat {
  readonly period: Period;
  /** What the period's rows put on the VAT accounts. */
  readonly booked: Balances;
  readonly settlements: readonly SettlementDay[];
}

/** Those ending in 8 hold dormant VAT, which is in no box. */
export function isVatAccount(account: number): boolean {
  return account >= 2610 && account <= 2649 && account % 10 !== 8;
}

export function settlesVat({ account, vatBox }: Row): boolean {
  return isVatAccount(account) && !vatBox;
}

export function bookedVat(movements: readonly Movement[]): Balances {
  const vat = movements.filter(({ vatBox }) => holdsVat(vatBox));
  return addToBalances(
    {},
    vat.map(({ account, vatBase }) => ({ account, amount: vatBase })),
  );
}

/**
 * The days on which VAT was settled, among rows without a box. Other programs may put a settlement in the same
 * verification as a sale, and then only its rows on the VAT accounts tell of it.
 */
export function settlementDays(
  rows: readonly (Pick<Movement, 'account' | 'kind' | 'amount'> & { readonly date: IsoDate })[],
): SettlementDay[] {
  const onOwed = rows.filter(({ account }) => account === VAT_TO_PAY || account === VAT_TO_GET_BACK);
  const owedDates = new Set(onOwed.map(({ date }) => date));
  const days = new Map<IsoDate, Balances>();
  for (const row of rows) {
    const settles = row.kind === 'vatSettlement' || (isVatAccount(row.account) && owedDates.has(row.date));
    if (settles) days.set(row.date, addToBalances(days.get(row.date) ?? {}, [row]));
  }
  return [...days].map(([date, amounts]) => ({ date, amounts }));
}

function settledRows({ booked, settlements }: PeriodVat): Balances {
  const all = addToBalances(
    {},
    settlements.flatMap(({ amounts }) => balanceList(amounts)),
  );
  return pick(all, (account) => isVatAccount(account) || account in booked);
}

/** What the period still has on the VAT accounts. */
export function unsettled(vat: PeriodVat): Balances {
  return addToBalances(vat.booked, balanceList(settledRows(vat)));
}

function size(balances: Balances): Ore {
  return sum(Object.values(balances).map(Math.abs));
}

/** Most of the period's VAT has been moved off the VAT accounts, so its return has been made. */
export function isSettled(vat: PeriodVat): boolean {
  return vat.settlements.length > 0 && size(unsettled(vat)) * 2 <= size(vat.booked);
}

/** Some programs settle whole kronor and leave the öre where they are. */
export function hasKronorLeft(vat: PeriodVat): boolean {
  return Object.values(unsettled(vat)).some((amount) => Math.abs(amount) >= 100);
}

/** The earliest of the periods that the settlement comes closest to emptying, if it nearly does. */
function periodEmptiedBy(day: SettlementDay, periods: readonly PeriodVat[]): PeriodVat | undefined {
  const fits = periods
    .filter(({ period }) => period.start <= day.date)
    .map((vat) => ({ vat, left: size(unsettled({ ...vat, settlements: [...vat.settlements, day] })) }))
    .filter(({ vat, left }) => left * 4 < size(unsettled(vat)));
  return fits.sort((one, other) => one.left - other.left)[0]?.vat;
}

/**
 * Gives each settlement to its period. Ours are dated the period's last day, but other programs often use the day
 * of filing, so those are placed by their amounts. One that fits no period is left over.
 */
export function placeSettlements<Unplaced extends Omit<PeriodVat, 'settlements'>>(
  periods: readonly Unplaced[],
  days: readonly SettlementDay[],
): (Unplaced & PeriodVat)[] {
  const placed = periods.map((vat) => ({ ...vat, settlements: days.filter(({ date }) => date === vat.period.end) }));
  const lastDays = new Set(periods.map(({ period }) => period.end));
  for (const day of days.filter(({ date }) => !lastDays.has(date))) {
    const emptied = periodEmptiedBy(day, placed);
    const monthly = day.date === endOfMonth(day.date);
    const owner = placed.find((vat) => (emptied ? vat === emptied : monthly && contains(vat.period, day.date)));
    owner?.settlements.push(day);
  }
  return placed;
}

/** What the period's settlements have booked as to pay; negative for a refund. */
export function settledToPay(vat: PeriodVat): Ore {
  return totalOf(settledRows(vat)) + sum(vat.settlements.map(({ amounts }) => amounts[ROUNDING] ?? 0));
}

function owed(toPay: Ore): { account: number; amount: Ore } {
  return { account: toPay < 0 ? VAT_TO_GET_BACK : VAT_TO_PAY, amount: negate(toPay) };
}

/** Empties the VAT accounts against box 49, with the öre on 3740. After an earlier settlement, only the difference. */
export function settlementRows(vat: PeriodVat, box49: number): Row[] {
  const before = owed(settledToPay(vat));
  const undone = [...balanceList(unsettled(vat)), before].map((row) => ({ ...row, amount: negate(row.amount) }));
  const rows = addToBalances({}, [...undone, owed(box49 * 100)]);
  return balanceList(addToBalances(rows, [{ account: ROUNDING, amount: negate(totalOf(rows)) }]));
}
