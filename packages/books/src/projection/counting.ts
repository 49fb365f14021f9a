import { periodKey } from '@bookkeeping/ledger/dates';
import { between, sql } from 'drizzle-orm';
import type { Writing } from '../books.ts';
import { inParts, selectRows } from '../storage/bulk.ts';
import { listing } from '../storage/schema.ts';
import { addClaims, removeClaims } from './claims.ts';
import type { StoredEntry } from './contents.ts';
import { tagsOf, wordsOf } from './listing.ts';
import type { PlacedEntry, Placement } from './placement.ts';
import type { OnProgress } from './progress.ts';
import { addSums } from './sums.ts';

/** Larger than any stamp, so that preliminary entries come after the numbered ones. */
const PRELIMINARY_OFFSET = 2 ** 52;

/** The same on every device, unlike a position. */
function listingOrder({ state, stamp, record }: Placement): [stamp: number, tie: number] {
  return [state === 'preliminary' ? PRELIMINARY_OFFSET + stamp : stamp, Number.parseInt(record.slice(0, 7), 16)];
}

export async function listEntries(tx: Writing, placed: readonly PlacedEntry[], onProgress?: OnProgress): Promise<void> {
  const postings = placed.flatMap(({ entry, firstPosition, placement }) => {
    const shared = { year: periodKey(entry.year), order: listingOrder(placement), firstPosition, placement };
    return entry.postings.map((posting, index) => ({ posting, index, shared }));
  });
  let done = 0;
  for (const part of inParts(postings)) {
    const lines = part.map(({ posting, index, shared }) => [
      shared.firstPosition + index,
      shared.year,
      posting.date,
      ...shared.order,
      tagsOf(posting),
      wordsOf(posting, (shared.placement.firstNumber ?? 0) + index),
    ]);
    await tx.db.run(sql`
      insert into listing (company, position, year, date, stamp, tie, tags, words) ${selectRows(lines, tx.companyId)}
      on conflict do update set stamp = excluded.stamp, tie = excluded.tie, words = excluded.words`);
    done += part.length;
    onProgress?.(done, postings.length);
  }
}

/** Makes entries show in lists and reports, and book their sources. */
export async function countEntries(
  tx: Writing,
  placed: readonly PlacedEntry[],
  onProgress?: OnProgress,
): Promise<void> {
  const entries = placed.map(({ entry }) => entry);
  await listEntries(tx, placed, onProgress);
  await addSums(tx, entries, 1);
  await addClaims(tx, entries);
}

/** Undoes `countEntries`. The database refuses it for a numbered entry. */
export async function uncountEntries(tx: Writing, stored: readonly StoredEntry[]): Promise<void> {
  const entries = stored.map(({ entry }) => entry);
  for (const { entry, firstPosition } of stored) {
    await tx.db
      .delete(listing)
      .where(between(listing.position, firstPosition, firstPosition + entry.postings.length - 1));
  }
  await addSums(tx, entries, -1);
  await removeClaims(tx, entries);
}
