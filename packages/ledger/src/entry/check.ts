import { balanceList } from '../balances.ts';
import { isAccountNumber } from '../chart/account.ts';
import { contains, isIsoDate, type Period } from '../dates.ts';
import { isAmount } from '../money.ts';
import type { Refusal } from '../refusal.ts';
import { type Coverage, coverAlso, sameCoverage } from './coverage.ts';
import { actSources, type Entry, statedOpening } from './entry.ts';
import { affectsVat, cancelledBy, type Posting, postingSources, type Source } from './posting.ts';
import { refuse } from './refusals.ts';
import { difference, type Row } from './row.ts';

/** What the check needs to know of the entries that a new one is checked against. */
export interface CheckFacts {
  readonly yearClosed: boolean;
  /** Those of the verifications that the entry corrects which exist. */
  readonly corrected: ReadonlyMap<string, { readonly isOnlyReversal: boolean }>;
  /** For each of the entry's sources that is booked: the standing verifications or entries that have it. */
  readonly holders: ReadonlyMap<Source, readonly string[]>;
  /** A different year that overlaps the entry's and has standing verifications. */
  readonly overlappingYear?: Period;
  /** For a filing or a closing: what its period holds now. */
  readonly coverage?: Coverage;
  readonly periodClashes?: boolean;
}

function checkAmounts(rows: readonly Row[]): Refusal | undefined {
  for (const row of rows) {
    if (!isAccountNumber(row.account)) return refuse.accountInvalid(row.account);
    if (!isAmount(row.amount) || !isAmount(row.vatBase ?? 0)) return refuse.amountInvalid();
  }
  return undefined;
}

/** Why the rows cannot be a verification, or nothing. */
export function checkRows(rows: readonly Row[]): Refusal | undefined {
  const fault = checkAmounts(rows);
  if (fault) return fault;
  const off = difference(rows);
  if (off !== 0) return refuse.unbalanced(off);
  return rows.some((row) => row.amount !== 0) ? undefined : refuse.noRows();
}

function checkPosting(posting: Posting, entry: Entry): Refusal | undefined {
  if (!isIsoDate(posting.date)) return refuse.dateInvalid();
  if (!contains(entry.year, posting.date)) return refuse.noYear(posting.date);
  const fault = checkRows(posting.rows);
  // Other programs leave voided verifications empty, and their numbers must stay accounted for.
  return fault?.reason === 'noRows' && entry.act.kind === 'import' ? undefined : fault;
}

/** Why an entry is wrong in itself, whatever the books hold. */
export function checkShape(entry: Entry): Refusal | undefined {
  if (entry.act.kind === 'booking' && entry.postings.length === 0) return refuse.noRows();
  for (const posting of entry.postings) {
    const fault = checkPosting(posting, entry);
    if (fault) return fault;
  }
  return checkAmounts(balanceList(statedOpening(entry.act)?.balances ?? {}));
}

export function correctedIds(entry: Entry): string[] {
  return entry.postings.flatMap((posting) => posting.reverses ?? posting.corrects ?? []);
}

export function entrySources(entry: Entry): Source[] {
  return [...actSources(entry), ...entry.postings.flatMap(postingSources)];
}

function checkCorrections(entry: Entry, facts: CheckFacts): Refusal | undefined {
  if (correctedIds(entry).some((id) => !facts.corrected.has(id))) return refuse.correctsUnknown();
  // That would revive the original beside whatever has replaced it.
  const revives = entry.postings.some(({ reverses }) => reverses && facts.corrected.get(reverses)?.isOnlyReversal);
  return revives ? refuse.reversesReversal() : undefined;
}

function checkSources(entry: Entry, facts: CheckFacts): Refusal | undefined {
  const reversedHere = new Set(entry.postings.map((posting) => posting.reverses));
  const seen = new Set<Source>();
  for (const source of entrySources(entry)) {
    if (seen.has(source) || facts.holders.get(source)?.some((holder) => !reversedHere.has(holder))) {
      return cancelledBy(source) ? refuse.alreadyCorrected() : refuse.alreadyBooked();
    }
    seen.add(source);
  }
  return undefined;
}

/** Those of an entry's own verifications that its filing or closing covers too. */
export function coveredPostings(kind: 'filing' | 'closing', postings: readonly Posting[], period: Period): Posting[] {
  return postings.filter((posting) => contains(period, posting.date) && (kind === 'closing' || affectsVat(posting)));
}

function checkHolds({ act, postings, year }: Entry, facts: CheckFacts): Refusal | undefined {
  if (act.kind !== 'filing' && act.kind !== 'closing') return undefined;
  if (facts.periodClashes) return refuse.periodClashes();
  const own = coveredPostings(act.kind, postings, act.kind === 'filing' ? act.period : year);
  const holds = facts.coverage && sameCoverage(coverAlso(facts.coverage, own), act.covers);
  return holds ? undefined : refuse.periodChanged();
}

/** The one check behind Approve, preliminary numbers and decisions. */
export function checkEntry(entry: Entry, facts: CheckFacts): Refusal | undefined {
  const onlyFiles = entry.act.kind === 'filing' && entry.postings.length === 0;
  const onlyReverses = !statedOpening(entry.act) && entry.postings.every((posting) => posting.reverses);
  return (
    checkShape(entry) ??
    (facts.yearClosed && !onlyFiles ? refuse.yearClosed(entry.year) : undefined) ??
    checkCorrections(entry, facts) ??
    checkSources(entry, facts) ??
    (facts.overlappingYear && !onlyReverses ? refuse.yearOverlapsBooked(facts.overlappingYear) : undefined) ??
    checkHolds(entry, facts)
  );
}
