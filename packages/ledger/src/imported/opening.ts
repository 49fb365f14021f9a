import { addToBalances, type Balances, balanceList, resultAccount } from '../balances.ts';
import type { CompanyForm } from '../company.ts';
import { formatMoney, negate, type Ore, sum } from '../money.ts';
import type { Phrase } from '../phrase.ts';

/** What opening balances fail to sum to zero by. Positive when the assets exceed equity and debts. */
export function openingDifference(balances: Balances): Ore {
  return sum(Object.values(balances));
}

export interface BalanceChange {
  readonly account: number;
  readonly from: Ore;
  readonly to: Ore;
}

/** In order of account. */
export function balanceChanges(from: Balances, to: Balances): BalanceChange[] {
  return balanceList({ ...from, ...to })
    .map(({ account }) => ({ account, from: from[account] ?? 0, to: to[account] ?? 0 }))
    .filter((change) => change.from !== change.to);
}

export interface DifferenceProposal {
  readonly difference: Ore;
  /** Where it most likely belongs. */
  readonly account: number;
  readonly cause: Phrase;
}

/** Most programs leave an earlier year's result out of equity until that year is closed. */
export function explainDifference(balances: Balances, form: CompanyForm): DifferenceProposal | undefined {
  const difference = openingDifference(balances);
  if (difference === 0) return undefined;
  const amount = formatMoney(Math.abs(difference));
  const retained = form === 'sole' ? 2010 : 2091;
  const [sv, en] = difference > 0 ? ['vinst', 'profit'] : ['förlust', 'loss'];
  return {
    difference,
    // With last year's result in place, the missing one is older.
    account: form === 'ab' && !balances[resultAccount(form)] && !balances[2098] ? 2098 : retained,
    cause: {
      sv: `Troligen är det en ${sv} på ${amount} från ett tidigare år som aldrig fördes till eget kapital.`,
      en: `Most likely it is a ${en} of ${amount} from an earlier year that was never moved to equity.`,
    },
  };
}

export function withDifferenceOn(balances: Balances, account: number): Balances {
  return addToBalances(balances, [{ account, amount: negate(openingDifference(balances)) }]);
}

export function isAssetAccount(account: number): boolean {
  return account < 2000;
}

/** The accounts that most small firms have a balance on. */
export function usualOpeningAccounts(form: CompanyForm): number[] {
  return [1510, 1930, 2440, 2650, ...(form === 'sole' ? [2010] : [2081, 2091])];
}
