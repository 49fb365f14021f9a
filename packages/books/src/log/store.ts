import { sql } from 'drizzle-orm';
import type { Writing } from '../books.ts';
import { applyEntries } from '../projection/entries.ts';
import { applyFields } from '../projection/fields.ts';
import type { OnProgress } from '../projection/progress.ts';
import { inParts, selectRows } from '../storage/bulk.ts';
import { records } from '../storage/schema.ts';
import type { EntryBody, FieldsBody, HashedRecord, StoredRecord } from './record.ts';

/** An import is one record, and wrapping so long a text in JSON again would cost more than a statement. */
const LONG_TEXT = 50_000;

function setsFields(record: HashedRecord): record is HashedRecord<FieldsBody> {
  return record.body.type === 'fields';
}

function carriesEntry(record: HashedRecord): record is HashedRecord<EntryBody> {
  return record.body.type !== 'fields';
}

/** Logs and applies records that are new to these books, in any order. No preliminary entry may depend on them. */
export async function storeRecords(
  tx: Writing,
  fresh: readonly StoredRecord[],
  onProgress?: OnProgress,
): Promise<void> {
  for (const { company, hash, device, sequence, stamp, body, text } of fresh.filter(
    (one) => one.text.length > LONG_TEXT,
  )) {
    await tx.db.insert(records).values({ company, hash, device, sequence, stamp, type: body.type, text });
  }
  for (const part of inParts(fresh.filter((one) => one.text.length <= LONG_TEXT))) {
    const rows = part.map(({ hash, device, sequence, stamp, body, text }) => [
      hash,
      device,
      sequence,
      stamp,
      body.type,
      text,
    ]);
    await tx.db.run(
      sql`insert into records (company, hash, device, sequence, stamp, type, text) ${selectRows(rows, tx.companyId)}`,
    );
  }
  const all: readonly HashedRecord[] = fresh;
  await applyFields(tx, all.filter(setsFields));
  await applyEntries(tx, all.filter(carriesEntry), onProgress);
}
