import { type Balances, balanceList } from '../balances.ts';
import type { Period } from '../dates.ts';
import { negate, type Ore, sum } from '../money.ts';
import { type AccountRange, combine, inRange, opposite, transfer } from './changes.ts';

/** An AB's periodiseringsfond from an earlier year. */
export interface Fund {
  readonly account: number;
  /** Unknown for a fund on the group's own account. */
  readonly year?: number;
  readonly amount: Ore;
  /** It must be reversed this year, its sixth (IL 30:7). */
  readonly due: boolean;
}

/** For the whole year, whatever is booked already. */
export interface FundAnswer {
  readonly setAside: Ore;
  readonly reverse: Ore;
}

const FUNDS: AccountRange = [2110, 2139];
const CHANGES: AccountRange = [8810, 8819];
const YEARS_UNTIL_DUE = 6;

const taxYear = (year: Period): number => Number(year.end.slice(0, 4));

/** Oldest first. An account's last digit is that of its year. */
export function earlierFunds(opening: Balances, year: Period): Fund[] {
  const now = taxYear(year);
  return balanceList(opening)
    .filter(({ account, amount }) => inRange(account, FUNDS) && amount < 0)
    .map(({ account, amount }) => {
      const own = account === 2110 ? undefined : now - ((now - (account % 10)) % 10);
      return { account, year: own, amount: negate(amount), due: own !== undefined && now - own >= YEARS_UNTIL_DUE };
    })
    .sort((one, other) => Number(other.due) - Number(one.due) || (one.year ?? 0) - (other.year ?? 0));
}

/** From what is due up to all that there is. */
export function reversalLimits(funds: readonly Fund[]): { readonly least: Ore; readonly most: Ore } {
  return {
    least: sum(funds.filter(({ due }) => due).map(({ amount }) => amount)),
    most: sum(funds.map(({ amount }) => amount)),
  };
}

/** A quarter of the surplus before the deduction (IL 30:5), in whole kronor. */
export function mostToSetAside(surplusKronor: number): Ore {
  return Math.max(0, Math.floor(surplusKronor / 4)) * 100;
}

/** What the books say so far, as an answer. */
export function bookedFunds(opening: Balances, closing: Balances): FundAnswer {
  const accounts = new Set([...balanceList(opening), ...balanceList(closing)].map(({ account }) => account));
  const moves = [...accounts]
    .filter((account) => inRange(account, FUNDS))
    .map((account) => (closing[account] ?? 0) - (opening[account] ?? 0));
  return {
    setAside: negate(sum(moves.filter((move) => move < 0))),
    reverse: sum(moves.filter((move) => move > 0)),
  };
}

export function fundChange(opening: Balances, closing: Balances, year: Period, answer: FundAnswer): Balances {
  const booked = bookedFunds(opening, closing);
  if (booked.setAside === answer.setAside && booked.reverse === answer.reverse) return {};
  let left = answer.reverse;
  const reversals = earlierFunds(opening, year).map(({ account, amount }) => {
    const part = Math.min(left, amount);
    left -= part;
    return transfer(account, 8819, part);
  });
  // A second year that ends in the same calendar year has accounts of its own.
  const first = 2120 + (taxYear(year) % 10);
  const wanted = [...reversals, transfer(8811, opening[first] ? first + 10 : first, answer.setAside)];
  const soFar = balanceList(combine([closing, opposite(opening)])).filter(
    ({ account }) => inRange(account, FUNDS) || inRange(account, CHANGES),
  );
  return combine([...wanted, ...soFar.map(({ account, amount }) => ({ [account]: negate(amount) }))]);
}
