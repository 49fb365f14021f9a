import type { Books } from '@bookkeeping/books/books';
import { ACCOUNTS } from '@bookkeeping/books/collections';
import { change, setFields } from '@bookkeeping/books/items';
import { chartOf } from '@bookkeeping/books/queries/settings';
import {
  type AccountSettings,
  type AccountType,
  isAccountNumber,
  isBalanceAccount,
} from '@bookkeeping/ledger/chart/account';
import { refuse as refuseEntry } from '@bookkeeping/ledger/entry/refusals';
import { defineRefusals } from '@bookkeeping/ledger/refusal';

export interface NewAccount extends AccountSettings {
  readonly name: string;
  readonly type: AccountType;
}

const refuse = defineRefusals({
  accountExists: (number: number, name: string) => ({
    sv: `Konto ${number} finns redan och heter ${name}.`,
    en: `Account ${number} exists already and is called ${name}.`,
  }),
  accountTypeWrong: () => ({
    sv: 'Tillgångar, skulder och eget kapital har nummer 1000–2999. Intäkter och kostnader börjar på 3000.',
    en: 'Assets, liabilities and equity are numbered 1000–2999. Income and costs start at 3000.',
  }),
});

function checkType(number: number, type: AccountType | undefined): void {
  if (type && isBalanceAccount(number) === (type === 'income' || type === 'expense')) throw refuse.accountTypeWrong();
}

export function addAccount(books: Books, number: number, account: NewAccount): Promise<void> {
  return books.write(async (tx) => {
    if (!isAccountNumber(number)) throw refuseEntry.accountInvalid(number);
    const chart = await chartOf(tx);
    if (chart.has(number)) throw refuse.accountExists(number, chart.account(number).name);
    checkType(number, account.type);
    await setFields(tx, [change(ACCOUNTS, String(number), { ...account, vatBox: account.vatBox ?? null })]);
  });
}

/** A new VAT box applies to new rows only: posted ones keep theirs. */
export function updateAccount(books: Books, number: number, settings: AccountSettings): Promise<void> {
  return books.write(async (tx) => {
    checkType(number, settings.type);
    await setFields(tx, [change(ACCOUNTS, String(number), settings)]);
  });
}
