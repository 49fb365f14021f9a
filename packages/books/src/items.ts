import { and, count, eq, type SQL, sql } from 'drizzle-orm';
import type { Scope, Writing } from './books.ts';
import type { Collection } from './collections.ts';
import { append } from './log/append.ts';
import type { FieldChange } from './log/record.ts';
import { anyOf } from './storage/bulk.ts';
import { items } from './storage/schema.ts';

export interface Item<Value> {
  readonly key: string;
  readonly value: Value;
  /** A standing verification has it as a source. */
  readonly booked: boolean;
}

/** Each of these is indexed. */
export interface ItemFilter {
  readonly keys?: readonly string[];
  readonly booked?: boolean;
  /** Values of the item's own `status` field. */
  readonly status?: readonly string[];
}

/** A field that is given as undefined is taken away. */
export function change<Value extends object>(
  collection: Collection<Value>,
  key: string,
  fields: Partial<Value>,
): FieldChange {
  const given = Object.entries(fields);
  const cleared = given.filter(([, value]) => value === undefined).map(([field]) => field);
  return {
    collection: collection.name,
    key,
    fields: Object.fromEntries(given.filter(([, value]) => value !== undefined)),
    ...(cleared.length > 0 && { cleared }),
  };
}

/** Records the changes as one record. */
export async function setFields(tx: Writing, changes: readonly FieldChange[]): Promise<void> {
  if (changes.length > 0) await append(tx, { type: 'fields', changes });
}

function matching(scope: Scope, collection: Collection<object>, { keys, booked, status }: ItemFilter): SQL | undefined {
  return and(
    eq(items.collection, collection.name),
    eq(items.company, scope.companyId),
    keys && sql`${items.key} in ${anyOf(keys)}`,
    booked === undefined ? undefined : eq(items.booked, booked),
    status && sql`${items.status} in ${anyOf(status)}`,
  );
}

/** In no particular order. */
export async function listItems<Value extends object>(
  scope: Scope,
  collection: Collection<Value>,
  filter: ItemFilter = {},
): Promise<Item<Value>[]> {
  const rows = await scope.db
    .select({ key: items.key, value: items.value, booked: items.booked })
    .from(items)
    .where(matching(scope, collection, filter));
  return rows as Item<Value>[];
}

export async function getItem<Value extends object>(
  scope: Scope,
  collection: Collection<Value>,
  key: string,
): Promise<Item<Value> | undefined> {
  return (await listItems(scope, collection, { keys: [key] }))[0];
}

export async function countItems(
  scope: Scope,
  collection: Collection<object>,
  filter: ItemFilter = {},
): Promise<number> {
  const row = await scope.db
    .select({ count: count() })
    .from(items)
    .where(matching(scope, collection, filter))
    .get();
  return row?.count ?? 0;
}
