import type { Scope } from '@bookkeeping/books/books';
import { balancesAt, movements, type Opening } from '@bookkeeping/books/queries/balances';
import { chartOf, companyOf } from '@bookkeeping/books/queries/settings';
import { addDays, addMonths, contains, endOfMonth, type IsoDate, type Period } from '@bookkeeping/ledger/dates';
import { yearBefore } from '@bookkeeping/ledger/fiscal-year';
import { type BalanceSheet, balanceSheet, type DatedPosition } from '@bookkeeping/ledger/report/balance-sheet';
import { type IncomeStatement, incomeStatement, type PeriodResult } from '@bookkeeping/ledger/report/income-statement';
import { resultBalances } from '@bookkeeping/ledger/report/result';
import { type TrialBalance, trialBalance } from '@bookkeeping/ledger/report/trial-balance';
import { bookedYearBefore, movedIn, positionAt, yearFor } from './years.ts';

/** The part of a period that lies in a year. */
function within(period: Period, year: Period): Period {
  return {
    start: contains(year, period.start) ? period.start : year.start,
    end: contains(year, period.end) ? period.end : year.end,
  };
}

function twelveMonthsBefore(date: IsoDate): IsoDate {
  return date === endOfMonth(date) ? endOfMonth(addMonths(date, -12)) : addMonths(date, -12);
}

/** Last year for a whole year, and the same days of last year for a part of one. */
async function periodToCompare(scope: Scope, period: Period): Promise<Period | undefined> {
  const year = await yearFor(scope, period);
  const before = await bookedYearBefore(scope, year);
  if (!before || period.start < year.start) return undefined;
  if (period.start === year.start && period.end === year.end) return before;
  const same = { start: addMonths(period.start, -12), end: twelveMonthsBefore(period.end) };
  return same.end >= before.start ? same : undefined;
}

async function resultIn(scope: Scope, period: Period): Promise<PeriodResult> {
  return { period, balances: resultBalances(await movements(scope, period)) };
}

export async function incomeStatementOf(scope: Scope, period: Period): Promise<IncomeStatement> {
  const before = await periodToCompare(scope, period);
  return incomeStatement(
    await chartOf(scope),
    await resultIn(scope, period),
    before && (await resultIn(scope, before)),
  );
}

/** Stated opening balances are last year's figures, also when the books lack that year. */
async function lastClosing(scope: Scope, year: Period, opening: Opening): Promise<DatedPosition | undefined> {
  const before = await bookedYearBefore(scope, year);
  if (before && opening.origin === 'computed') {
    return { period: before, position: (await positionAt(scope, before, before.end)).position };
  }
  if (Object.keys(opening.balances).length === 0) return undefined;
  const period = before ?? yearBefore(year);
  return { period, position: (await positionAt(scope, year, period.end)).position, fromOpening: true };
}

/** On the period's last day. */
export async function balanceSheetOf(scope: Scope, asked: Period): Promise<BalanceSheet> {
  const year = await yearFor(scope, asked);
  const period = { start: year.start, end: within(asked, year).end };
  const { opening, position } = await positionAt(scope, year, period.end);
  const { form } = await companyOf(scope);
  return balanceSheet(await chartOf(scope), form, { period, position }, await lastClosing(scope, year, opening));
}

export async function trialBalanceOf(scope: Scope, asked: Period): Promise<TrialBalance> {
  const year = await yearFor(scope, asked);
  const period = within(asked, year);
  const opening = await balancesAt(scope, year, addDays(period.start, -1));
  return trialBalance(await chartOf(scope), period, opening, await movedIn(scope, period));
}
