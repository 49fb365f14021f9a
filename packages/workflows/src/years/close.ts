import { type Books, type Scope, today, type Writing } from '@bookkeeping/books/books';
import { coverageWith, post } from '@bookkeeping/books/post';
import { balancesAt, openingOf } from '@bookkeeping/books/queries/balances';
import { listYears } from '@bookkeeping/books/queries/years';
import { balanceList } from '@bookkeeping/ledger/balances';
import { isBalanceAccount } from '@bookkeeping/ledger/chart/account';
import { addDays, type Period } from '@bookkeeping/ledger/dates';
import type { Posting } from '@bookkeeping/ledger/entry/posting';
import { yearName } from '@bookkeeping/ledger/fiscal-year';
import { openingDifference } from '@bookkeeping/ledger/imported/opening';
import { formatMoney, type Ore, sum } from '@bookkeeping/ledger/money';
import { isVatAccount } from '@bookkeeping/ledger/vat/settlement';
import { addYear } from '../companies.ts';
import { defineFindings, type Finding, refuseIfStopped } from '../finding.ts';
import { nextYear } from './next.ts';
import { stateOpening } from './opening.ts';

const size = (amount: Ore): string => formatMoney(Math.abs(amount));

const stop = defineFindings('stop', {
  yearNotEnded: (year: Period) => ({
    sv: `Året kan stängas tidigast på sin sista dag, ${year.end}.`,
    en: `The year can be closed on its last day at the earliest, ${year.end}.`,
  }),
  yearBeforeOpen: (before: Period) => ({
    sv: `Stäng ${yearName(before)} först. Så länge det är öppet kan det här årets ingående balanser ändras.`,
    en: `Close ${yearName(before)} first. While it is open, this year’s opening balances can change.`,
  }),
});

const warning = defineFindings('warning', {
  openingDifference: (difference: Ore) => ({
    sv: `De ingående balanserna skiljer på ${size(difference)}. Flytta skillnaden först, annars följer den med till nästa år.`,
    en: `The opening balances are off by ${size(difference)}. Move the difference first, or it follows into the next year.`,
  }),
  noOpening: () => ({
    sv: 'Året har inga ingående balanser. Det stämmer bara om företaget startade då.',
    en: 'The year has no opening balances. That is right only if the firm started then.',
  }),
  vatUnsettled: () => ({
    sv: 'Det finns moms som inte är redovisad. Lämna årets sista momsdeklaration först.',
    en: 'There is VAT that has not been settled. File the year’s last VAT return first.',
  }),
  resultNotBooked: (result: Ore) => ({
    sv: `Årets resultat, ${formatMoney(result)}, är inte bokfört mot eget kapital. Det följer ändå med till nästa år, men skatt och avskrivningar går inte att bokföra efteråt.`,
    en: `The year’s result, ${formatMoney(result)}, is not booked to equity. It follows into the next year all the same, but tax and depreciation cannot be booked afterwards.`,
  }),
});

/** What stands in the way of closing a year, and what is better done first. */
export async function closingChecks(scope: Scope, year: Period): Promise<Finding[]> {
  const before = (await listYears(scope)).find(({ end }) => end === addDays(year.start, -1));
  const opening = await openingOf(scope, year);
  const closing = balanceList(await balancesAt(scope, year, year.end));
  const difference = openingDifference(opening.balances);
  const result = sum(closing.map(({ account, amount }) => (isBalanceAccount(account) ? 0 : -amount)));
  return [
    today(scope) < year.end && stop.yearNotEnded(year),
    before !== undefined && !before.closed && opening.origin === 'computed' && stop.yearBeforeOpen(before),
    difference !== 0 && warning.openingDifference(difference),
    opening.origin === 'none' && warning.noOpening(),
    closing.some(({ account, amount }) => isVatAccount(account) && Math.abs(amount) >= 100) && warning.vatUnsettled(),
    result !== 0 && warning.resultNotBooked(result),
  ].filter((finding) => finding !== false);
}

export interface Closing {
  /** Made by the caller, so that a retry closes once. */
  readonly id?: string;
  /** The last verifications, booked together with the lock. */
  readonly postings?: readonly Posting[];
}

/** Locks a year for good, inside a write of the caller's, and sees to it that there is a year after it. */
export async function lockYear(tx: Writing, year: Period, { id, postings = [] }: Closing = {}): Promise<void> {
  refuseIfStopped(await closingChecks(tx, year));
  // Else an earlier year, imported later, would change a closed one's figures.
  if ((await openingOf(tx, year)).origin === 'none') await stateOpening(tx, year, {});
  const covers = await coverageWith(tx, 'closing', year, postings);
  await post(tx, { id: id ?? tx.host.randomId(), year, postings, act: { kind: 'closing', covers } });
  const next = await nextYear(tx);
  if (next?.start === addDays(year.end, 1)) await addYear(tx, next);
}

export function closeYear(books: Books, year: Period, closing?: Closing): Promise<void> {
  return books.write((tx) => lockYear(tx, year, closing));
}
