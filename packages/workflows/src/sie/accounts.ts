import type { SieBalances } from '@bookkeeping/formats/sie/file';
import { addToBalances, type Balances } from '@bookkeeping/ledger/balances';
import {
  type Account,
  type AccountSettings,
  type AccountType,
  isBalanceAccount,
} from '@bookkeeping/ledger/chart/account';
import { buildChart, type Chart } from '@bookkeeping/ledger/chart/chart';
import { accountsSoldWithVat, namesAgree, proposeVatBox } from '@bookkeeping/ledger/imported/accounts';
import { textSkeleton } from '@bookkeeping/ledger/imported/texts';
import type { Incoming } from '@bookkeeping/ledger/imported/verification';
import { defineFindings, type Finding, listed } from '../finding.ts';
import type { ImportChoices } from './choices.ts';
import type { SieSource } from './source.ts';

const stop = defineFindings('stop', {
  accountsToMap: (accounts: readonly string[]) => ({
    sv: `Filen bokför på ${listed(accounts, (name) => `”${name}”`)}, som inte är ett fyrsiffrigt konto. Välj vilket konto beloppen ska ligga på.`,
    en: `The file books on ${listed(accounts, (name) => `“${name}”`)}, which is not a four-digit account. Choose the account that those amounts go to.`,
  }),
});

const warning = defineFindings('warning', {
  accountsToConfirm: (accounts: readonly Account[]) => {
    const list = (box: string, none: string): string =>
      listed(accounts, ({ number, vatBox }) => `${number} (${vatBox ? `${box} ${vatBox}` : none})`);
    return {
      sv: `Några konton finns inte i BAS 2026 eller betyder något annat där. Kontrollera var de hamnar i momsdeklarationen: ${list('ruta', 'ingen ruta')}.`,
      en: `Some accounts are not in BAS 2026, or mean something else there. Check where they go in the VAT return: ${list('box', 'no box')}.`,
    };
  },
});

/** The number of each account that the file uses, by its spelling there. */
export type AccountNumbers = ReadonlyMap<string, number>;

export interface AccountProposal {
  readonly account: Account;
  /** It is, or could be, in the VAT return. */
  readonly affectsVat: boolean;
}

export interface AccountPlan {
  /** The chart as it will be. */
  readonly chart: Chart;
  readonly changes: ReadonlyMap<number, AccountSettings>;
  /** The used accounts whose box or fields are our guess, in order of number. */
  readonly proposals: readonly AccountProposal[];
  readonly findings: readonly Finding[];
}

const isFourDigits = (account: string): boolean => /^[1-9]\d{3}$/.test(account);

export function numberAccounts(
  { file, figures }: SieSource,
  { accountMap = {} }: ImportChoices,
): { numbers: AccountNumbers; odd: string[]; findings: Finding[] } {
  const balances = [file.opening, file.closingBefore, file.closing, file.results].flatMap((amounts) => [...amounts]);
  const used = new Set([...figures.movements.keys(), ...balances.flatMap(([name, amount]) => (amount ? name : []))]);
  const mapped = new Map(Object.entries(accountMap));
  const numbers = new Map<string, number>();
  for (const name of used) {
    const number = isFourDigits(name) ? Number(name) : mapped.get(name);
    if (number) numbers.set(name, number);
  }
  const odd = [...used].filter((name) => !isFourDigits(name));
  const unmapped = odd.filter((name) => !numbers.has(name));
  return { numbers, odd, findings: unmapped.length > 0 ? [stop.accountsToMap(unmapped)] : [] };
}

export function toBalances(amounts: SieBalances, numbers: AccountNumbers): Balances {
  const known = [...amounts].flatMap(([name, amount]) => {
    const account = numbers.get(name);
    return account ? { account, amount } : [];
  });
  return addToBalances({}, known);
}

/** #KTYP cannot tell equity from debt, and is heeded only where it fits the account's class. */
function typeOf(account: Account, code: string | undefined): AccountType {
  if (isBalanceAccount(account.number)) return code === 'T' ? 'asset' : account.type;
  return code === 'I' ? 'income' : code === 'K' ? 'expense' : account.type;
}

function mayAffectVat({ number, vatBox }: Account): boolean {
  return vatBox !== undefined || (number >= 3000 && number < 5000) || (number >= 2600 && number < 2650);
}

/** `fresh` books take the file's names for the accounts in use, since those are the names that the user knows. */
export function planAccounts(
  { file }: SieSource,
  verifications: readonly Incoming[],
  numbers: AccountNumbers,
  books: { readonly settings: ReadonlyMap<number, AccountSettings>; readonly fresh: boolean },
  choices: ImportChoices,
): AccountPlan {
  const before = buildChart(books.settings);
  const used = new Set(numbers.values());
  const soldWithVat = accountsSoldWithVat(verifications);
  const changes = new Map<number, AccountSettings>();
  const guessed: number[] = [];
  const declared = [...file.accountNames.keys()].filter(isFourDigits).map(Number);

  for (const number of new Set([...used, ...declared])) {
    const account = before.account(number);
    const name = file.accountNames.get(String(number)) || account.name;
    const own = books.settings.get(number);
    const wakes = account.custom && account.hidden && used.has(number);
    if ((own && !wakes) || (!account.custom && !used.has(number))) continue;
    const vatBox = proposeVatBox(account, name, soldWithVat.has(number));
    const readable = !name.includes('\ufffd');
    const otherMeaning = vatBox !== account.vatBox || (readable && account.vatBox && !namesAgree(name, account.name));
    if (account.custom) {
      const type = typeOf(account, file.accountTypes.get(String(number)));
      changes.set(number, { name, type, vatBox: vatBox ?? null, hidden: !used.has(number) });
    } else if (otherMeaning) changes.set(number, { name, vatBox: vatBox ?? null });
    else if (books.fresh && readable && textSkeleton(name) !== textSkeleton(account.name))
      changes.set(number, { name });
    if (used.has(number) && (account.custom || otherMeaning)) guessed.push(number);
  }
  for (const [key, settings] of Object.entries(choices.accounts ?? {})) {
    if (used.has(Number(key))) changes.set(Number(key), { ...changes.get(Number(key)), ...settings });
  }

  const merged = [...changes].map(
    ([number, change]) => [number, { ...books.settings.get(number), ...change }] as const,
  );
  const chart = buildChart(new Map([...books.settings, ...merged]));
  const proposals = guessed
    .sort((one, other) => one - other)
    .map((number) => ({ account: chart.account(number), affectsVat: mayAffectVat(chart.account(number)) }));
  const toConfirm = proposals.filter(({ affectsVat }) => affectsVat).map(({ account }) => account);
  return { chart, changes, proposals, findings: toConfirm.length > 0 ? [warning.accountsToConfirm(toConfirm)] : [] };
}
