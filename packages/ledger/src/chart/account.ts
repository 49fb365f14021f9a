import type { CompanyForm } from '../company.ts';
import type { VatBox } from '../vat/boxes.ts';

export const ACCOUNT_TYPES = ['asset', 'liability', 'equity', 'income', 'expense'] as const;
export type AccountType = (typeof ACCOUNT_TYPES)[number];

export interface Account {
  readonly number: number;
  readonly name: string;
  readonly type: AccountType;
  /** The box that a new row on this account gets. A posted row keeps its own. */
  readonly vatBox?: VatBox;
  readonly vatRate?: number;
  readonly neField?: string;
  /** Used instead when the account's net is a debit. */
  readonly neFieldIfDebit?: string;
  readonly ink2Code?: number;
  /** Used instead when the net of all accounts with this pair of codes is a debit. */
  readonly ink2CodeIfDebit?: number;
  /** The company forms that may use it. */
  readonly forms: readonly CompanyForm[];
  /** The company forms that see it without searching. */
  readonly starter: readonly CompanyForm[];
  /** Not for annual reports under K2. */
  readonly outsideK2?: boolean;
  /** Spans several VAT boxes, so a row belongs on one of its sub-accounts. */
  readonly groupOnly?: boolean;
  readonly hidden: boolean;
  /** Not in BAS 2026. */
  readonly custom: boolean;
}

/** What a company has changed about an account, or all that it has said of its own. Null clears a VAT box. */
export interface AccountSettings {
  readonly name?: string;
  readonly type?: AccountType;
  readonly vatBox?: VatBox | null;
  readonly neField?: string;
  readonly ink2Code?: number;
  readonly hidden?: boolean;
}

export function isAccountNumber(number: number): boolean {
  return Number.isInteger(number) && number >= 1000 && number <= 9999;
}

/** Classes 1 and 2 carry over into the next year. */
export function isBalanceAccount(number: number): boolean {
  return number < 3000;
}
