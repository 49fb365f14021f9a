import { periodFromKey } from '@bookkeeping/ledger/dates';
import type { Verification } from '@bookkeeping/ledger/entry/posting';
import { count, desc, eq, type SQL, sql } from 'drizzle-orm';
import type { Scope } from '../books.ts';
import { anyOf } from '../storage/bulk.ts';
import { entries, listing, placements, verifications } from '../storage/schema.ts';
import { isReference, matching, type VerificationFilter } from './filter.ts';
import { cancellerOf } from './holders.ts';
import { listSeries, numberIn } from './series.ts';

export interface Page {
  /** `posted` is the journal's order. The default is `newest`: the last posted first. */
  readonly order?: 'newest' | 'posted' | 'date';
  readonly limit?: number;
  readonly offset?: number;
}

const POSTED = [listing.stamp, listing.tie, listing.position].map((column) => sql`${column}`);

const ORDERS: Record<NonNullable<Page['order']>, SQL[]> = {
  newest: POSTED.map(desc),
  posted: POSTED,
  date: [sql`${listing.date}`, ...POSTED],
};

async function load(scope: Scope, positions: readonly number[]): Promise<Verification[]> {
  if (positions.length === 0) return [];
  const rows = await scope.db
    .select({
      posting: verifications.posting,
      index: sql<number>`${verifications.position} - ${entries.firstPosition}`,
      entryId: entries.id,
      year: entries.year,
      registeredAt: entries.registeredAt,
      registeredBy: entries.registeredBy,
      state: placements.state,
      device: placements.series,
      firstNumber: placements.firstNumber,
      otherNumbers: placements.otherNumbers,
      reversedBy: cancellerOf(scope.companyId, verifications.id),
    })
    .from(sql`json_each(${JSON.stringify(positions)}) as wanted`)
    .innerJoin(verifications, sql`${verifications.position} = wanted.value`)
    .innerJoin(entries, eq(entries.position, verifications.entry))
    .innerJoin(placements, eq(placements.entry, verifications.entry))
    .orderBy(sql`wanted.rowid`);
  const series = await listSeries(scope);
  return rows.map(({ posting, index, year, ...row }) =>
    Object.assign(posting, numberIn(series, year, row.device ?? '', (row.firstNumber ?? 0) + index), {
      entryId: row.entryId,
      year: periodFromKey(year),
      otherNumbers: row.otherNumbers?.map(([device, first]) => numberIn(series, year, device, first + index)),
      preliminary: row.state === 'preliminary',
      reversedBy: row.reversedBy ?? undefined,
      registeredAt: row.registeredAt,
      registeredBy: row.registeredBy,
    }),
  );
}

/** Sorts the slim lines first, so that only the page's own verifications are read. */
async function loadPage(scope: Scope, where: SQL | undefined, order: SQL[], page: Page = {}): Promise<Verification[]> {
  const lines = await scope.db
    .select({ position: listing.position })
    .from(listing)
    .where(where)
    .orderBy(...order)
    .limit(page.limit ?? Number.MAX_SAFE_INTEGER)
    .offset(page.offset ?? 0)
    .values();
  return load(scope, lines.flat() as number[]);
}

export function listVerifications(scope: Scope, filter: VerificationFilter, page: Page = {}): Promise<Verification[]> {
  const reference = filter.search === undefined ? undefined : isReference(filter.search);
  const order = [...(reference ? [desc(reference)] : []), ...ORDERS[page.order ?? 'newest']];
  return loadPage(scope, matching(scope, filter), order, page);
}

export async function countVerifications(scope: Scope, filter: VerificationFilter): Promise<number> {
  const row = await scope.db.select({ count: count() }).from(listing).where(matching(scope, filter)).get();
  return row?.count ?? 0;
}

/** The plus keeps SQLite from walking the company's whole index to find a few lines. */
function ownLines(scope: Scope, positions: SQL): SQL {
  return sql`+${listing.company} = ${scope.companyId} and ${listing.position} in (${positions})`;
}

/** Those that count, in the order they were posted. */
export async function getVerifications(scope: Scope, ids: readonly string[]): Promise<Verification[]> {
  if (ids.length === 0) return [];
  return loadPage(scope, ownLines(scope, sql`select position from verifications where id in ${anyOf(ids)}`), POSTED);
}

export async function getVerification(scope: Scope, id: string): Promise<Verification | undefined> {
  return (await getVerifications(scope, [id]))[0];
}

export function verificationsOfEntry(scope: Scope, entryId: string): Promise<Verification[]> {
  const positions = sql`
    select verifications.position from entries cross join verifications
      on verifications.position between first_position and first_position + size - 1
    where company = ${scope.companyId} and entries.id = ${entryId}`;
  return loadPage(scope, ownLines(scope, positions), POSTED);
}
