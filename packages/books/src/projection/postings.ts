import { periodKey, swedishDate } from '@bookkeeping/ledger/dates';
import { countsTowardQuota, type Entry } from '@bookkeeping/ledger/entry/entry';
import { max, sql } from 'drizzle-orm';
import type { Writing } from '../books.ts';
import type { HashedRecord, NumberBody } from '../log/record.ts';
import { selectRows } from '../storage/bulk.ts';
import { entries, verifications } from '../storage/schema.ts';
import { applyClaims } from './claims.ts';
import { tagsOf, wordsOf } from './listing.ts';
import { applySums } from './sums.ts';

/** Told how many of an entry's verifications are stored so far. Throwing from it undoes the write. */
export type OnProgress = (done: number, total: number) => void;

const POSTINGS_PER_STATEMENT = 2000;

async function insertEntry(tx: Writing, record: HashedRecord, entry: Entry): Promise<number> {
  const { position } = await tx.db
    .insert(entries)
    .values({
      company: tx.companyId,
      id: entry.id,
      stamp: record.stamp,
      record: record.hash,
      year: periodKey(entry.year),
      series: record.device,
      kind: entry.act.kind,
      act: entry.act,
      quotaMonth: countsTowardQuota(entry) ? swedishDate(new Date(entry.registeredAt)).slice(0, 7) : null,
      registeredAt: entry.registeredAt,
      registeredBy: entry.registeredBy,
    })
    .returning({ position: entries.position })
    .get();
  return position;
}

export async function applyNumber(
  tx: Writing,
  record: HashedRecord,
  { entry, firstNumber }: NumberBody,
  onProgress?: OnProgress,
): Promise<void> {
  const { db, companyId } = tx;
  const { postings } = entry;
  const year = periodKey(entry.year);
  const entryPosition = await insertEntry(tx, record, entry);
  const last = await db
    .select({ position: max(verifications.position) })
    .from(verifications)
    .get();

  for (let done = 0; done < postings.length; done += POSTINGS_PER_STATEMENT) {
    const part = postings.slice(done, done + POSTINGS_PER_STATEMENT);
    const position = (last?.position ?? 0) + 1 + done;
    const number = firstNumber + done;
    await db.run(sql`
      insert into verifications (position, company, id, entry, number, posting)
      select ${position} + key, ${companyId}, value ->> 'id', ${entryPosition}, ${number} + key, json(value)
      from jsonb_each(${JSON.stringify(part)})`);
    const lines = part.map((posting, index) => [
      position + index,
      year,
      posting.date,
      tagsOf(posting),
      wordsOf(posting, number + index),
    ]);
    await db.run(sql`insert into listing (company, position, year, date, tags, words) ${selectRows(companyId, lines)}`);
    onProgress?.(done + part.length, postings.length);
  }

  await db.run(sql`
    insert into series (company, year, device, highest, count)
    values (${companyId}, ${year}, ${record.device}, ${firstNumber + postings.length - 1}, ${postings.length})
    on conflict do update set highest = max(highest, excluded.highest), count = count + excluded.count`);
  await applySums(tx, entry);
  await applyClaims(tx, entry);
}
