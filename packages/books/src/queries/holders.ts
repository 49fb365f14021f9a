import { cancelling, type Source } from '@bookkeeping/ledger/entry/posting';
import { and, eq, type SQL, type SQLWrapper, sql } from 'drizzle-orm';
import type { Scope } from '../books.ts';
import { anyOf } from '../storage/bulk.ts';
import { claims } from '../storage/schema.ts';

/** For use in a query: the standing verification or entry that cancels the one with this id, or null. */
export function cancellerOf(companyId: string, id: SQLWrapper): SQL<string | null> {
  return sql`(
    select min(canceller.holder) from claims as canceller
    where canceller.company = ${companyId} and canceller.source = ${cancelling('')} || ${id} and canceller.standing)`;
}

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
