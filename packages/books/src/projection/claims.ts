import { actSources, type Entry } from '@bookkeeping/ledger/entry/entry';
import { cancelledBy, postingSources, type Source } from '@bookkeeping/ledger/entry/posting';
import { type SQL, sql } from 'drizzle-orm';
import type { Writing } from '../books.ts';
import { cancellerOf } from '../queries/holders.ts';
import { anyOf, inParts, selectRows } from '../storage/bulk.ts';

type Claim = [source: Source, holder: string];

/** Real chains of reversals are a few links long. Only a forged ring would go on. */
const LONGEST_CHAIN = 1000;

function claimsOf(entries: readonly Entry[]): Claim[] {
  return entries.flatMap((entry) => [
    ...actSources(entry).map((source): Claim => [source, entry.id]),
    ...entry.postings.flatMap((posting) => postingSources(posting).map((source): Claim => [source, posting.id])),
  ]);
}

/** A verification stands unless a standing one reverses it, so a change ripples down the chain. */
async function settleStanding({ db, companyId }: Writing, holders: readonly string[]): Promise<Source[]> {
  const changed: Source[][] = [];
  const stands = sql`(${cancellerOf(companyId, sql`claims.holder`)} is null)`;
  let unsure = holders;
  while (unsure.length > 0 && changed.length < LONGEST_CHAIN) {
    const rows = await db.values<[Source]>(sql`
      update claims indexed by claims_by_holder set standing = ${stands}
      where company = ${companyId} and holder in ${anyOf(unsure)} and standing <> ${stands} returning source`);
    changed.push(rows.flat());
    unsure = rows.flatMap(([source]) => cancelledBy(source) ?? []);
  }
  return changed.flat();
}

/** Brings each source's item, and the list of contested sources, in line with its standing claims. */
async function markSources({ db, companyId }: Writing, sources: readonly Source[]): Promise<void> {
  const holders = (source: string): SQL =>
    sql`(select count(*) from claims where claims.company = ${companyId} and claims.source = ${sql.raw(source)} and standing)`;
  for (const part of inParts([...new Set(sources)])) {
    const keys = part.map((source) => [source.slice(0, source.indexOf(':')), source.slice(source.indexOf(':') + 1)]);
    await db.run(sql`
      with wanted (company, collection, key) as (${selectRows(keys, companyId)})
      update items set booked = ${holders("items.collection || ':' || items.key")} > 0
      where rowid in (select items.rowid from wanted cross join items using (company, collection, key))`);
    await db.run(sql`
      insert or ignore into contested (company, source)
      select ${companyId}, value from ${anyOf(part)} where ${holders('value')} > 1`);
  }
  await db.run(sql`delete from contested where company = ${companyId} and ${holders('contested.source')} < 2`);
}

export async function addClaims(tx: Writing, entries: readonly Entry[]): Promise<void> {
  const claims = claimsOf(entries);
  if (claims.length === 0) return;
  for (const part of inParts(claims)) {
    const rows = part.map((claim) => [...claim, 0]);
    await tx.db.run(
      sql`insert or ignore into claims (company, source, holder, standing) ${selectRows(rows, tx.companyId)}`,
    );
  }
  const holders = claims.map(([, holder]) => holder);
  await markSources(tx, await settleStanding(tx, holders));
}

export async function removeClaims(tx: Writing, entries: readonly Entry[]): Promise<void> {
  const claims = claimsOf(entries);
  if (claims.length === 0) return;
  const holders = claims.map(([, holder]) => holder);
  await tx.db.run(
    sql`delete from claims indexed by claims_by_holder where company = ${tx.companyId} and holder in ${anyOf(holders)}`,
  );
  const sources = claims.map(([source]) => source);
  const freed = sources.flatMap((source) => cancelledBy(source) ?? []);
  await markSources(tx, [...sources, ...(await settleStanding(tx, freed))]);
}
