import { isBalanceAccount } from './chart/account.ts';
import type { CompanyForm } from './company.ts';
import type { PostingKind } from './entry/posting.ts';
import type { Ore } from './money.ts';
import type { VatBox } from './vat/boxes.ts';

/** Account number to amount, debit positive. A missing account is zero. */
export type Balances = Readonly<Record<number, Ore>>;

/** The sum of a period's rows that share an account, a VAT box and a kind of verification. */
export interface Movement {
  readonly account: number;
  readonly vatBox?: VatBox;
  readonly kind: PostingKind;
  /** Debit positive. */
  readonly amount: Ore;
  /** What the rows give their VAT box, debit positive. */
  readonly vatBase: Ore;
}

type AccountAmount = Pick<Movement, 'account' | 'amount'>;

export function balanceList(balances: Balances): AccountAmount[] {
  return Object.entries(balances).map(([account, amount]) => ({ account: Number(account), amount }));
}

export function addToBalances(balances: Balances, amounts: Iterable<AccountAmount>): Balances {
  const sums: Record<number, Ore> = { ...balances };
  for (const { account, amount } of amounts) sums[account] = (sums[account] ?? 0) + amount;
  return Object.fromEntries(Object.entries(sums).filter(([, amount]) => amount !== 0));
}

/** Årets resultat, in equity. */
export function resultAccount(form: CompanyForm): number {
  return form === 'sole' ? 2019 : 2099;
}

/** Next year's opening balances. A result that is not closed yet is carried in equity. */
export function carryForward(closing: Balances, form: CompanyForm): Balances {
  const carried = balanceList(closing).map(({ account, amount }) => ({
    account: isBalanceAccount(account) ? account : resultAccount(form),
    amount,
  }));
  return addToBalances({}, carried);
}
