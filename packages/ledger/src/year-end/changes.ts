import { addToBalances, type Balances, balanceList } from '../balances.ts';
import type { Row } from '../entry/row.ts';
import { negate, type Ore } from '../money.ts';
import { pick, totalOf } from '../report/statement.ts';

// A step of the year end states what some balances should be. What it books is the change that gets them there.

export type AccountRange = readonly [first: number, last: number];

export function inRange(account: number, [first, last]: AccountRange): boolean {
  return account >= first && account <= last;
}

export function rangeTotal(balances: Balances, range: AccountRange): Ore {
  return totalOf(pick(balances, (account) => inRange(account, range)));
}

/** A debit and its credit. A negative amount swaps the sides. */
export function transfer(debit: number, credit: number, amount: Ore): Balances {
  return addToBalances({}, [
    { account: debit, amount },
    { account: credit, amount: negate(amount) },
  ]);
}

export function combine(changes: readonly Balances[]): Balances {
  return addToBalances({}, changes.flatMap(balanceList));
}

export function opposite(change: Balances): Balances {
  return Object.fromEntries(balanceList(change).map(({ account, amount }) => [account, negate(amount)]));
}

/** Debits first. No row gets a VAT box: moving an amount between years is neither a sale nor a purchase. */
export function changeRows(change: Balances): Row[] {
  const rows = balanceList(change);
  return [...rows.filter(({ amount }) => amount > 0), ...rows.filter(({ amount }) => amount < 0)];
}
