import { addToBalances, type Balances, balanceList, carryForward } from '../balances.ts';
import type { CompanyForm } from '../company.ts';
import { openingDifference } from '../imported/opening.ts';
import { formatMoney, type Ore } from '../money.ts';
import type { ReportNote } from './report.ts';
import { countsInResult } from './result.ts';
import { pick, totalOf } from './statement.ts';

/**
 * Every balance on a day, as if the year's result had not been moved to equity, so that no figure depends on
 * whether it has. What is left on 2019 or 2099 then comes from earlier years.
 */
export function positionOf(opening: Balances, moved: Balances, form: CompanyForm): Balances {
  const others = pick(moved, (account) => !countsInResult(account));
  const settled = carryForward(addToBalances(opening, balanceList(others)), form);
  return { ...settled, ...pick(moved, countsInResult) };
}

export function openingDifferenceNotes(position: Balances, level: ReportNote['level']): ReportNote[] {
  const difference = openingDifference(position);
  if (difference === 0) return [];
  const amount = formatMoney(Math.abs(difference));
  const text = {
    sv: `De ingående balanserna går inte ihop: det skiljer ${amount}.`,
    en: `The opening balances do not add up: they differ by ${amount}.`,
  };
  return [{ level, text, remedy: 'openingBalances' }];
}

/** The net of a two-digit account group, such as 26 for VAT. */
export function groupNet(balances: Balances, account: number): Ore {
  return totalOf(pick(balances, (other) => Math.floor(other / 100) === Math.floor(account / 100)));
}

/** An overdrawn tax account is a debt. */
export function isOverdrawnTaxAccount(position: Balances, account: number): boolean {
  return account === 1630 && (position[account] ?? 0) < 0;
}
