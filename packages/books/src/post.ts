import type { Period } from '@bookkeeping/ledger/dates';
import { checkEntry, coveredPostings } from '@bookkeeping/ledger/entry/check';
import { type Coverage, coverAlso } from '@bookkeeping/ledger/entry/coverage';
import type { Act, Entry } from '@bookkeeping/ledger/entry/entry';
import type { Posting } from '@bookkeeping/ledger/entry/posting';
import { refuse } from '@bookkeeping/ledger/entry/refusals';
import { yearOf } from '@bookkeeping/ledger/fiscal-year';
import { and, eq } from 'drizzle-orm';
import type { Scope, Writing } from './books.ts';
import { append } from './log/append.ts';
import type { OnProgress } from './projection/postings.ts';
import { coverageOf } from './queries/acts.ts';
import { checkFacts } from './queries/check-facts.ts';
import { companyOf } from './queries/settings.ts';
import { listYears, nextNumber } from './queries/years.ts';
import { entries } from './storage/schema.ts';

export interface EntryRequest {
  /** Made by the caller, so that a double tap or a retry books once. */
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

/** Checks an entry and books it under the next numbers, or throws the refusal. A repeated id does nothing. */
export async function post(tx: Writing, request: EntryRequest, onProgress?: OnProgress): Promise<void> {
  const sameId = and(eq(entries.company, tx.companyId), eq(entries.id, request.id));
  if (await tx.db.select({ id: entries.id }).from(entries).where(sameId).get()) return;
  const entry = await freeze(tx, request);
  const refusal = checkEntry(entry, await checkFacts(tx, entry));
  if (refusal) throw refusal;
  await append(tx, { type: 'number', firstNumber: await nextNumber(tx, entry.year), entry }, onProgress);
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
