import { and, eq, sql } from 'drizzle-orm';
import type { Writing } from '../books.ts';
import { type FieldChange, type FieldsBody, type HashedRecord, orderKey } from '../log/record.ts';
import { anyOf, inParts, selectRows } from '../storage/bulk.ts';
import { items } from '../storage/schema.ts';

interface Merged {
  readonly value: Record<string, unknown>;
  readonly written: Record<string, string>;
}

interface OrderedChange extends FieldChange {
  readonly order: string;
}

function merge(item: Merged, { order, ...change }: OrderedChange): void {
  for (const field of [...Object.keys(change.fields), ...(change.cleared ?? [])]) {
    if ((item.written[field] ?? '') > order) continue;
    item.written[field] = order;
    item.value[field] = change.fields[field];
  }
}

async function applyTo(tx: Writing, collection: string, changes: readonly OrderedChange[]): Promise<void> {
  const { db, companyId } = tx;
  const keys = anyOf(changes.map((change) => change.key));
  const stored = await db
    .select({ key: items.key, value: items.value, written: items.written })
    .from(items)
    .where(and(eq(items.company, companyId), eq(items.collection, collection), sql`${items.key} in ${keys}`));
  const merged = new Map<string, Merged>(stored.map((item) => [item.key, item]));
  for (const change of changes) {
    const item = merged.get(change.key) ?? { value: {}, written: {} };
    merge(item, change);
    merged.set(change.key, item);
  }
  const rows = [...merged].map(([key, { value, written }]) => [
    key,
    typeof value.status === 'string' ? value.status : null,
    JSON.stringify(written),
    JSON.stringify(value),
  ]);
  await db.run(sql`
    with merged (company, key, status, written, value) as (${selectRows(rows, companyId)})
    insert into items (company, collection, key, booked, status, written, value)
    select company, ${collection}, key, exists (
      select 1 from claims where claims.company = merged.company and source = ${collection} || ':' || key and standing
    ), status, written, value from merged where true
    on conflict do update set status = excluded.status, written = excluded.written, value = excluded.value`);
}

/** The later write of each field wins, in whatever order the records come. */
export async function applyFields(tx: Writing, records: readonly HashedRecord<FieldsBody>[]): Promise<void> {
  const changes = records.flatMap((record) => {
    const order = orderKey(record);
    return record.body.changes.map((change) => ({ ...change, order }));
  });
  for (const collection of new Set(changes.map((change) => change.collection))) {
    const own = changes.filter((change) => change.collection === collection);
    for (const part of inParts(own)) await applyTo(tx, collection, part);
  }
}
