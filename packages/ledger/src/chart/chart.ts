import type { CompanyForm } from '../company.ts';
import { foldCase } from '../text.ts';
import type { VatBox } from '../vat/boxes.ts';
import type { Account, AccountSettings } from './account.ts';
import { BAS_ACCOUNTS, basAccount } from './bas.ts';

/** A company's accounts: BAS 2026 with its own additions and changes. */
export interface Chart {
  /** In order of number, hidden ones included. */
  readonly accounts: readonly Account[];
  has(number: number): boolean;
  /** Answers for any number, so that no balance drops out of a report. */
  account(number: number): Account;
}

const BOTH_FORMS: readonly CompanyForm[] = ['sole', 'ab'];

/** Other programs keep ordinary sales here, though the BAS account just below is for exempt ones. */
function isCustomSales(number: number): boolean {
  return number >= 3005 && number <= 3099;
}

/** The nearest lower account in the same two-digit group, else the nearest in the same class. */
function closestBasAccount(number: number): Account | undefined {
  if (isCustomSales(number)) return basAccount(3001);
  for (const groupSize of [100, 1000]) {
    const group = BAS_ACCOUNTS.filter(
      (account) =>
        account.forms.length > 0 && Math.floor(account.number / groupSize) === Math.floor(number / groupSize),
    );
    const closest = group.filter((account) => account.number < number).pop() ?? group[0];
    if (closest) return closest;
  }
  return undefined;
}

/** A VAT box is never taken from a neighbour: 3010 would land among the exempt sales. */
export function proposedVatBox(number: number): VatBox | undefined {
  return isCustomSales(number) ? '05' : undefined;
}

function accountOutsideBas(number: number): Account {
  const closest = closestBasAccount(number);
  return {
    number,
    name: `Konto ${number}`,
    type: closest?.type ?? 'expense',
    vatBox: proposedVatBox(number),
    neField: closest?.neField,
    neFieldIfDebit: closest?.neFieldIfDebit,
    ink2Code: closest?.ink2Code,
    ink2CodeIfDebit: closest?.ink2CodeIfDebit,
    forms: BOTH_FORMS,
    starter: BOTH_FORMS,
    hidden: false,
    custom: true,
  };
}

function withSettings(account: Account, settings: AccountSettings): Account {
  return {
    ...account,
    name: settings.name ?? account.name,
    type: settings.type ?? account.type,
    hidden: settings.hidden ?? false,
    vatBox: settings.vatBox === undefined ? account.vatBox : (settings.vatBox ?? undefined),
    ...(settings.neField && { neField: settings.neField, neFieldIfDebit: undefined }),
    ...(settings.ink2Code && { ink2Code: settings.ink2Code, ink2CodeIfDebit: undefined }),
  };
}

export function buildChart(settings: ReadonlyMap<number, AccountSettings> = new Map()): Chart {
  const byNumber = new Map(BAS_ACCOUNTS.map((account) => [account.number, account]));
  for (const [number, own] of settings) {
    byNumber.set(number, withSettings(basAccount(number) ?? accountOutsideBas(number), own));
  }
  return {
    accounts: [...byNumber.values()].sort((one, other) => one.number - other.number),
    has: (number) => byNumber.has(number),
    account: (number) => byNumber.get(number) ?? accountOutsideBas(number),
  };
}

/** Every word of the query starts the account's number or stands in its name. */
export function matchesAccount(account: Account, query: string): boolean {
  const name = foldCase(account.name);
  return foldCase(query)
    .split(' ')
    .every((word) => String(account.number).startsWith(word) || name.includes(word));
}

/** What a picker offers: the everyday accounts, and the rest after them once the user searches. */
export function pickableAccounts(chart: Chart, form: CompanyForm, query: string): Account[] {
  const matching = chart.accounts.filter(
    (account) =>
      !account.hidden && !account.groupOnly && account.forms.includes(form) && matchesAccount(account, query),
  );
  const everyday = matching.filter((account) => account.starter.includes(form));
  if (query.trim() === '') return everyday;
  return [...everyday, ...matching.filter((account) => !account.starter.includes(form))];
}
