import { and, between, eq, type SQL } from 'drizzle-orm';
import type { Scope } from './books.ts';
import { local } from './storage/schema.ts';

// Values that stay on this device and out of the log. Setting one wakes no subscriber.

function at(scope: Scope, key: string): SQL | undefined {
  return and(eq(local.company, scope.companyId), eq(local.key, key));
}

export async function getLocal<Value>(scope: Scope, key: string): Promise<Value | undefined> {
  const row = await scope.db.select({ value: local.value }).from(local).where(at(scope, key)).get();
  return row?.value as Value | undefined;
}

/** By the rest of each key. */
export async function listLocal<Value>(scope: Scope, prefix: string): Promise<Map<string, Value>> {
  const rows = await scope.db
    .select({ key: local.key, value: local.value })
    .from(local)
    .where(and(eq(local.company, scope.companyId), between(local.key, prefix, `${prefix}\uffff`)));
  return new Map(rows.map(({ key, value }) => [key.slice(prefix.length), value as Value]));
}

export async function setLocal(scope: Scope, key: string, value: NonNullable<unknown>): Promise<void> {
  await scope.db
    .insert(local)
    .values({ company: scope.companyId, key, value })
    .onConflictDoUpdate({ target: [local.company, local.key], set: { value } });
}

export async function removeLocal(scope: Scope, key: string): Promise<void> {
  await scope.db.delete(local).where(at(scope, key));
}
