import { actSources, type Entry } from '@bookkeeping/ledger/entry/entry';
import { postingSources, type Source } from '@bookkeeping/ledger/entry/posting';
import { and, eq, ne, sql } from 'drizzle-orm';
import type { Writing } from '../books.ts';
import { holdersOf } from '../queries/holders.ts';
import { selectRows } from '../storage/bulk.ts';
import { claims, items } from '../storage/schema.ts';

async function sourceChanged(tx: Writing, source: Source): Promise<void> {
  const colon = source.indexOf(':');
  const [collection, key] = [source.slice(0, colon), source.slice(colon + 1)];
  if (collection === 'verifications') return settleStanding(tx, key);
  await tx.db
    .update(items)
    .set({
      booked: sql`exists (select 1 from claims where company = ${tx.companyId} and source = ${source} and standing)`,
    })
    .where(and(eq(items.company, tx.companyId), eq(items.collection, collection), eq(items.key, key)));
}

/** A verification stands unless a standing one reverses it. A change ripples to all that it has booked. */
async function settleStanding(tx: Writing, holder: string): Promise<void> {
  const standing = (await holdersOf(tx, [`verifications:${holder}`])).size === 0;
  const changed = await tx.db
    .update(claims)
    .set({ standing })
    .where(and(eq(claims.company, tx.companyId), eq(claims.holder, holder), ne(claims.standing, standing)))
    .returning({ source: claims.source });
  for (const { source } of changed) await sourceChanged(tx, source);
}

export async function applyClaims(tx: Writing, entry: Entry): Promise<void> {
  const rows = [
    ...actSources(entry).map((source) => [source, entry.id, 0] as const),
    ...entry.postings.flatMap((posting) => postingSources(posting).map((source) => [source, posting.id, 0] as const)),
  ];
  if (rows.length === 0) return;
  await tx.db.run(sql`insert into claims (company, source, holder, standing) ${selectRows(tx.companyId, rows)}`);
  for (const holder of new Set(rows.map(([, holder]) => holder))) await settleStanding(tx, holder);
}
