import { addToBalances, type Balances, type Movement } from '../balances.ts';
import { isBalanceAccount } from '../chart/account.ts';
import { negate, type Ore, sum } from '../money.ts';
import { pick, totalOf } from './statement.ts';

/** 8990-8999 only move the result into equity, so they are no part of it. */
export function isResultTransfer(account: number): boolean {
  return account >= 8990 && account <= 8999;
}

export function countsInResult(account: number): boolean {
  return !isBalanceAccount(account) && !isResultTransfer(account);
}

/** The income and cost accounts among some movements. */
export function resultBalances(movements: readonly Movement[]): Balances {
  return pick(addToBalances({}, movements), countsInResult);
}

/** A profit is positive. */
export function resultOf(balances: Balances): Ore {
  return negate(totalOf(pick(balances, countsInResult)));
}

export interface IncomeAndCosts {
  readonly income: Ore;
  /** Positive. */
  readonly costs: Ore;
}

/** Before appropriations and tax, which belong to the year and to none of its months. */
export function incomeAndCosts(movements: readonly Movement[], isIncome: (account: number) => boolean): IncomeAndCosts {
  const running = movements.filter(({ account }) => countsInResult(account) && (account < 8800 || account > 8999));
  const total = (income: boolean): Ore =>
    sum(running.filter(({ account }) => isIncome(account) === income).map(({ amount }) => amount));
  return { income: negate(total(true)), costs: total(false) };
}
