import type { Scope } from '@bookkeeping/books/books';
import { listActs } from '@bookkeeping/books/queries/acts';
import { type Opening, openingOf } from '@bookkeeping/books/queries/balances';
import { statesClosing } from '@bookkeeping/formats/sie/figures';
import type { SieFile } from '@bookkeeping/formats/sie/file';
import { addToBalances, type Balances, balanceList, carryForward } from '@bookkeeping/ledger/balances';
import { isBalanceAccount } from '@bookkeeping/ledger/chart/account';
import type { CompanyForm } from '@bookkeeping/ledger/company';
import { type Period, periodKey } from '@bookkeeping/ledger/dates';
import type { StatedOpening } from '@bookkeeping/ledger/entry/entry';
import {
  type BalanceChange,
  balanceChanges,
  type DifferenceProposal,
  explainDifference,
} from '@bookkeeping/ledger/imported/opening';
import { formatAmount, formatMoney } from '@bookkeeping/ledger/money';
import { defineFindings, type Finding, listed } from '../finding.ts';
import { type AccountNumbers, toBalances } from './accounts.ts';
import type { ImportChoices } from './choices.ts';

export const listChanges = (changes: readonly BalanceChange[]): string =>
  listed(changes, ({ account, from, to }) => `${account} (${formatAmount(to - from)})`);

const warning = defineFindings('warning', {
  openingDifference: ({ difference, cause }: DifferenceProposal) => ({
    sv: `De ingående balanserna går inte jämnt ut: det skiljer ${formatMoney(Math.abs(difference))}. ${cause.sv} Skillnaden står på en egen rad i balansräkningen tills du flyttar den under Räkenskapsår.`,
    en: `The opening balances do not sum to zero: they are off by ${formatMoney(Math.abs(difference))}. ${cause.en} The difference has a line of its own in the balance sheet until you move it under Fiscal years.`,
  }),
  openingConflict: (changes: readonly BalanceChange[], takesFile: boolean) => ({
    sv: `Filens ingående balanser skiljer sig från bokföringens på konto ${listChanges(changes)}. ${takesFile ? 'Filens används.' : 'Bokföringens behålls.'}`,
    en: `The file’s opening balances differ from those in the books on account ${listChanges(changes)}. ${takesFile ? 'The file’s are used.' : 'Those in the books are kept.'}`,
  }),
  openingOnResults: (accounts: readonly number[]) => ({
    sv: `Filen har ingående balans på intäkts- eller kostnadskonto ${listed(accounts, String)}. Sådana konton börjar varje år på noll, så beloppen tas inte med där.`,
    en: `The file has an opening balance on income or cost account ${listed(accounts, String)}. Such accounts start each year at zero, so those amounts are not put there.`,
  }),
});

const note = defineFindings('note', {
  openingNotLastClosing: (changes: readonly BalanceChange[]) => ({
    sv: `I filen börjar året inte där förra året slutade, på konto ${listChanges(changes)}. Årets ingående balanser gäller.`,
    en: `In the file the year does not start where the last one ended, on account ${listChanges(changes)}. This year’s opening balances count.`,
  }),
});

const NO_OPENING: Opening = { balances: {}, origin: 'none' };

export interface OpeningPlan {
  /** What the year will start with. */
  readonly balances: Balances;
  /** Absent when the books' opening balances stay as they are. */
  readonly stated?: StatedOpening;
  readonly findings: readonly Finding[];
}

function onlyBalanceAccounts(balances: Balances): Balances {
  return addToBalances(
    {},
    balanceList(balances).filter(({ account }) => isBalanceAccount(account)),
  );
}

/** What the file says that a year starts with: its own year, or with `startAfter` the next. */
export function openingInFile(
  file: SieFile,
  numbers: AccountNumbers,
  form: CompanyForm,
  startAfter: boolean,
): Pick<OpeningPlan, 'findings'> & { readonly balances?: Balances } {
  if (startAfter) {
    const closing = toBalances(new Map([...file.results, ...file.closing]), numbers);
    return { balances: carryForward(closing, form), findings: [] };
  }
  if (file.opening.size + file.closingBefore.size === 0 && !statesClosing(file)) return { findings: [] };
  const lastClosing = onlyBalanceAccounts(toBalances(file.closingBefore, numbers));
  const stated = file.opening.size > 0 ? toBalances(file.opening, numbers) : lastClosing;
  const balances = onlyBalanceAccounts(stated);
  const dropped = balanceChanges(stated, balances).map(({ account }) => account);
  const changes = file.closingBefore.size > 0 ? balanceChanges(lastClosing, balances) : [];
  const findings = [
    ...(dropped.length > 0 ? [warning.openingOnResults(dropped)] : []),
    ...(changes.length > 0 ? [note.openingNotLastClosing(changes)] : []),
  ];
  return { balances, findings };
}

interface OpeningFacts {
  readonly year: Period;
  readonly form: CompanyForm;
  readonly inFile: Balances;
  readonly hasVerifications: boolean;
}

/** The file's balances win over nothing, over an older file and over an untouched year, never over the user's own. */
export async function planOpening(
  scope: Scope | undefined,
  { year, form, inFile, hasVerifications }: OpeningFacts,
  choice: ImportChoices['opening'],
): Promise<OpeningPlan> {
  const current = scope ? await openingOf(scope, year) : NO_OPENING;
  const imports = (scope ? await listActs(scope, ['import']) : []).filter(
    (one) => periodKey(one.year) === periodKey(year),
  );
  const changes = balanceChanges(current.balances, inFile);
  const isEmpty = balanceList(inFile).length === 0;
  const seen = imports.some(
    ({ act }) => act.opening?.balances && balanceChanges(act.opening.balances, inFile).length === 0,
  );
  const untouched =
    current.origin === 'computed' ? !hasVerifications : imports.some(({ id }) => id === current.entryId);

  const conflict = current.origin !== 'none' && changes.length > 0 && !isEmpty;
  const takesFile = conflict
    ? choice === 'file' || (choice === undefined && untouched && !seen)
    : current.origin === 'none' && !(isEmpty && hasVerifications);
  const balances = takesFile ? inFile : current.balances;
  const difference = explainDifference(balances, form);
  return {
    balances,
    stated: takesFile ? { balances, replaces: current.entryId } : undefined,
    findings: [
      ...(conflict ? [warning.openingConflict(changes, takesFile)] : []),
      ...(difference ? [warning.openingDifference(difference)] : []),
    ],
  };
}
