import type { Books, Scope, Writing } from '@bookkeeping/books/books';
import { post } from '@bookkeeping/books/post';
import { carriedBalances, type Opening, openingOf } from '@bookkeeping/books/queries/balances';
import { companyOf } from '@bookkeeping/books/queries/settings';
import { addToBalances, type Balances, balanceList } from '@bookkeeping/ledger/balances';
import { isBalanceAccount } from '@bookkeeping/ledger/chart/account';
import type { Period } from '@bookkeeping/ledger/dates';
import {
  type BalanceChange,
  balanceChanges,
  type DifferenceProposal,
  explainDifference,
  openingDifference,
  withDifferenceOn,
} from '@bookkeeping/ledger/imported/opening';
import { formatMoney, type Ore } from '@bookkeeping/ledger/money';
import { defineRefusals, type Refusal } from '@bookkeeping/ledger/refusal';

const refuse = defineRefusals({
  openingUnbalanced: (difference: Ore) => ({
    sv: `Det skiljer ${formatMoney(Math.abs(difference))} mellan tillgångarna och summan av skulder och eget kapital.`,
    en: `Assets differ by ${formatMoney(Math.abs(difference))} from the sum of debts and equity.`,
  }),
  openingOnResults: (account: number) => ({
    sv: `Konto ${account} börjar varje år på noll. Bara konto 1000–2999 har ingående balans.`,
    en: `Account ${account} starts each year at zero. Only accounts 1000–2999 have an opening balance.`,
  }),
});

export interface OpeningStatus extends Opening {
  /** Present when the balances do not sum to zero. */
  readonly difference?: DifferenceProposal;
  /** How following the year before would change stated balances. Absent when the books lack that year. */
  readonly drift?: readonly BalanceChange[];
}

export async function openingStatus(scope: Scope, year: Period): Promise<OpeningStatus> {
  const opening = await openingOf(scope, year);
  const carried = opening.origin === 'stated' ? await carriedBalances(scope, year) : undefined;
  return {
    ...opening,
    difference: explainDifference(opening.balances, (await companyOf(scope)).form),
    drift: carried && balanceChanges(opening.balances, carried),
  };
}

/** Why typed balances cannot be saved, or nothing. */
export function checkOpening(balances: Balances): Refusal | undefined {
  const misplaced = balanceList(balances).find(({ account }) => !isBalanceAccount(account));
  if (misplaced) return refuse.openingOnResults(misplaced.account);
  const difference = openingDifference(balances);
  return difference === 0 ? undefined : refuse.openingUnbalanced(difference);
}

/** Without balances, the year follows the one before. */
export async function stateOpening(tx: Writing, year: Period, balances: Balances | undefined): Promise<void> {
  const refusal = balances && checkOpening(balances);
  if (refusal) throw refusal;
  const current = await openingOf(tx, year);
  const stated = current.origin === 'stated';
  if (balances ? stated && balanceChanges(current.balances, balances).length === 0 : !stated) return;
  const opening = { balances: balances && addToBalances(balances, []), replaces: current.entryId };
  await post(tx, { id: tx.host.randomId(), year, postings: [], act: { kind: 'opening', opening } });
}

/** Empty balances say that the firm started from nothing. */
export function saveOpening(books: Books, year: Period, balances: Balances): Promise<void> {
  return books.write((tx) => stateOpening(tx, year, balances));
}

export function followYearBefore(books: Books, year: Period): Promise<void> {
  return books.write((tx) => stateOpening(tx, year, undefined));
}

/** Puts what the opening balances fail to sum to zero by on an account. */
export function moveOpeningDifference(books: Books, year: Period, account: number): Promise<void> {
  return books.write(async (tx) =>
    stateOpening(tx, year, withDifferenceOn((await openingOf(tx, year)).balances, account)),
  );
}
