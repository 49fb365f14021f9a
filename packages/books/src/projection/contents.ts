import { periodFromKey, periodKey } from '@bookkeeping/ledger/dates';
import type { Entry } from '@bookkeeping/ledger/entry/entry';
import { and, between, eq, sql } from 'drizzle-orm';
import type { Scope, Writing } from '../books.ts';
import { anyOf, inParts, selectRows } from '../storage/bulk.ts';
import { entries, verifications } from '../storage/schema.ts';
import type { OnProgress } from './progress.ts';

export interface StoredEntry {
  readonly entry: Entry;
  readonly position: number;
  /** Where its first verification lies. */
  readonly firstPosition: number;
}

async function insertVerifications(tx: Writing, fresh: readonly StoredEntry[], onProgress?: OnProgress): Promise<void> {
  const postings = fresh.flatMap(({ entry, position }) => entry.postings.map((posting) => [position, posting]));
  let done = 0;
  for (const part of inParts(postings)) {
    await tx.db.run(sql`
      insert into verifications (position, id, entry, posting)
      select ${(fresh[0]?.firstPosition ?? 0) + done} + key, value ->> '$[1].id', value ->> 0, value -> 1
      from jsonb_each(${JSON.stringify(part)})`);
    done += part.length;
    onProgress?.(done, postings.length);
  }
}

/** Stores what the entries say, once each, whatever becomes of them. */
export async function storeContents(
  tx: Writing,
  list: readonly Entry[],
  onProgress?: OnProgress,
): Promise<{ byId: Map<string, StoredEntry>; fresh: Set<StoredEntry> }> {
  const known = await tx.db
    .select({ id: entries.id, position: entries.position, firstPosition: entries.firstPosition })
    .from(entries)
    .where(and(eq(entries.company, tx.companyId), sql`${entries.id} in ${anyOf(list.map(({ id }) => id))}`));
  const places = new Map(known.map(({ id, ...place }) => [id, place]));
  let [position, firstPosition] = await tx.db.get<[number, number]>(sql`
    select (select coalesce(max(position), 0) + 1 from entries), (select coalesce(max(position), 0) + 1 from verifications)`);
  const byId = new Map<string, StoredEntry>();
  const fresh: StoredEntry[] = [];
  for (const entry of list) {
    if (byId.has(entry.id)) continue;
    const stored = { entry, ...(places.get(entry.id) ?? { position, firstPosition }) };
    byId.set(entry.id, stored);
    if (places.has(entry.id)) continue;
    fresh.push(stored);
    position += 1;
    firstPosition += entry.postings.length;
  }
  for (const part of inParts(fresh)) {
    const rows = part.map(({ entry, position, firstPosition }) => [
      position,
      entry.id,
      periodKey(entry.year),
      JSON.stringify(entry.act),
      firstPosition,
      entry.postings.length,
      entry.registeredAt,
      entry.registeredBy,
    ]);
    await tx.db.run(sql`
      insert into entries (company, position, id, year, act, first_position, size, registered_at, registered_by)
      ${selectRows(rows, tx.companyId)}`);
  }
  await insertVerifications(tx, fresh, onProgress);
  return { byId, fresh: new Set(fresh) };
}

export async function loadEntry({ db }: Scope, row: typeof entries.$inferSelect): Promise<StoredEntry> {
  const { position, firstPosition, size, id, year, act, registeredAt, registeredBy } = row;
  const rows = await db
    .select({ posting: verifications.posting })
    .from(verifications)
    .where(between(verifications.position, firstPosition, firstPosition + size - 1))
    .orderBy(verifications.position);
  const postings = rows.map(({ posting }) => posting);
  return {
    position,
    firstPosition,
    entry: { id, year: periodFromKey(year), act, postings, registeredAt, registeredBy },
  };
}
