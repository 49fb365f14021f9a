import type { Scope } from '@bookkeeping/books/books';
import { monthlyMovements } from '@bookkeeping/books/queries/balances';
import { chartOf, companyOf } from '@bookkeeping/books/queries/settings';
import type { Period } from '@bookkeeping/ledger/dates';
import type { Ore } from '@bookkeeping/ledger/money';
import { type IncomeAndCosts, incomeAndCosts } from '@bookkeeping/ledger/report/result';
import { taxToSetAside } from '@bookkeeping/ledger/tax/set-aside';
import { monthOf, periodsWithin } from '@bookkeeping/ledger/vat/periods';
import { neFormOf } from './tax-forms.ts';

export interface MonthResult extends IncomeAndCosts {
  readonly period: Period;
}

export interface YearSoFar extends IncomeAndCosts {
  readonly months: readonly MonthResult[];
  /** For a sole trader: roughly the owner's tax and contributions on the result. */
  readonly setAside?: Ore;
}

export async function yearSoFar(scope: Scope, year: Period): Promise<YearSoFar> {
  const chart = await chartOf(scope);
  const isIncome = (account: number): boolean => chart.account(account).type === 'income';
  const moved = await monthlyMovements(scope, year);
  const months = periodsWithin(year, monthOf).map((period) => {
    const own = moved.filter(({ month }) => period.start.startsWith(month));
    return { period, ...incomeAndCosts(own, isIncome) };
  });
  const sole = (await companyOf(scope)).form === 'sole';
  const setAside = sole ? taxToSetAside(await neFormOf(scope, year), year) : undefined;
  return { ...incomeAndCosts(moved, isIncome), months, setAside };
}
