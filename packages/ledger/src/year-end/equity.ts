import { addToBalances, type Balances, balanceList, resultAccount } from '../balances.ts';
import type { CompanyForm } from '../company.ts';
import type { Posting } from '../entry/posting.ts';
import { isResultTransfer } from '../report/result.ts';
import { type AccountRange, combine, inRange, transfer } from './changes.ts';

const OWN_CAPITAL: AccountRange = [2010, 2019];

/** The accounts that hold one year's figures, and where those go when the next year starts. */
const YEARLY: Readonly<Record<CompanyForm, { readonly from: AccountRange; readonly to: number }>> = {
  sole: { from: [2011, 2019], to: 2010 },
  ab: { from: [2099, 2099], to: 2098 },
};

/** A verification that makes the first day's transfer has a row on one of these. */
export function transferAccounts(form: CompanyForm): number[] {
  return form === 'sole' ? [YEARLY.sole.to, resultAccount(form)] : [resultAccount(form)];
}

function isTransfer({ rows }: Posting, form: CompanyForm): boolean {
  return rows.every(({ account }) => (form === 'sole' ? inRange(account, OWN_CAPITAL) : !isResultTransfer(account)));
}

/**
 * What is left of moving last year's result, and a sole trader's withdrawals and deposits, on in equity.
 * `booked` are the year's verifications on the `transferAccounts`, whoever made them.
 */
export function openingTransferChange(opening: Balances, booked: readonly Posting[], form: CompanyForm): Balances {
  const { from, to } = YEARLY[form];
  const moved = booked.filter((posting) => isTransfer(posting, form)).flatMap(({ rows }) => rows);
  const left = balanceList(addToBalances(opening, moved)).filter(({ account }) => inRange(account, from));
  return combine(left.map(({ account, amount }) => transfer(to, account, amount)));
}
