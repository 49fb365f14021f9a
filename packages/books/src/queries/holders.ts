import type { Source } from '@bookkeeping/ledger/entry/posting';
import { and, eq, sql } from 'drizzle-orm';
import type { Scope } from '../books.ts';
import { anyOf } from '../storage/bulk.ts';
import { claims } from '../storage/schema.ts';

/** For each source that is booked: the ids of the standing verifications, or entries, that have it. */
export async function holdersOf(scope: Scope, sources: readonly Source[]): Promise<Map<Source, string[]>> {
  const holders = new Map<Source, string[]>();
  if (sources.length === 0) return holders;
  const rows = await scope.db
    .select({ source: claims.source, holder: claims.holder })
    .from(claims)
    .where(
      and(eq(claims.company, scope.companyId), sql`${claims.source} in ${anyOf(sources)}`, eq(claims.standing, true)),
    );
  for (const { source, holder } of rows) holders.set(source, [...(holders.get(source) ?? []), holder]);
  return holders;
}
