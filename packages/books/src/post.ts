import type { Period } from '@bookkeeping/ledger/dates';
import { checkEntry, coveredPostings } from '@bookkeeping/ledger/entry/check';
import { type Coverage, coverAlso } from '@bookkeeping/ledger/entry/coverage';
import type { Act, Entry } from '@bookkeeping/ledger/entry/entry';
import type { Posting } from '@bookkeeping/ledger/entry/posting';
import { refuse } from '@bookkeeping/ledger/entry/refusals';
import { yearOf } from '@bookkeeping/ledger/fiscal-year';
import { and, eq } from 'drizzle-orm';
import type { Scope, Writing } from './books.ts';
import { devicesOf } from './device.ts';
import { decideWaiting, giveNumber, queueEntry } from './numbering.ts';
import type { OnProgress } from './projection/progress.ts';
import { coverageOf } from './queries/acts.ts';
import { checkFacts } from './queries/check-facts.ts';
import { companyOf } from './queries/settings.ts';
import { listYears } from './queries/years.ts';
import { entries } from './storage/schema.ts';

export interface EntryRequest {
  /** Random, and made by the caller, so that a double tap or a retry books once. Never the same on two devices. */
  readonly id: string;
  readonly postings: readonly Posting[];
  /** A plain booking, unless given. */
  readonly act?: Act;
  /** The year of the first verification's date, unless given. */
  readonly year?: Period;
}

async function freeze(scope: Scope, { id, postings, act = { kind: 'booking' }, year }: EntryRequest): Promise<Entry> {
  const date = postings[0]?.date;
  const own = year ?? (date === undefined ? undefined : yearOf(date, await listYears(scope)));
  if (!own) throw date === undefined ? refuse.noRows() : refuse.noYear(date);
  const company = await companyOf(scope);
  return {
    id,
    year: { start: own.start, end: own.end },
    act,
    postings,
    registeredAt: scope.host.now().toISOString(),
    registeredBy: company.contact || company.name,
  };
}

/**
 * Checks an entry and books it, or throws the refusal. A repeated id does nothing. On the numbering
 * device its numbers are final; elsewhere it counts under preliminary ones until that device has seen it.
 */
export async function post(tx: Writing, request: EntryRequest, onProgress?: OnProgress): Promise<void> {
  const sameId = and(eq(entries.company, tx.companyId), eq(entries.id, request.id));
  if (await tx.db.select({ id: entries.id }).from(entries).where(sameId).get()) return;
  const { own, numbering } = await devicesOf(tx);
  if (own === numbering) await decideWaiting(tx);
  const entry = await freeze(tx, request);
  const refusal = checkEntry(entry, await checkFacts(tx, entry));
  if (refusal) throw refusal;
  if (own === numbering) await giveNumber(tx, entry, own, onProgress);
  else await queueEntry(tx, entry, onProgress);
}

/** The `covers` of a filing or a closing that posts these verifications. Take it together with the figures. */
export async function coverageWith(
  scope: Scope,
  kind: 'filing' | 'closing',
  period: Period,
  postings: readonly Posting[],
): Promise<Coverage> {
  return coverAlso(await coverageOf(scope, kind, period), coveredPostings(kind, postings, period));
}
