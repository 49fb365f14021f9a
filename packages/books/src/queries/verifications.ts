import { periodFromKey } from '@bookkeeping/ledger/dates';
import type { Verification } from '@bookkeeping/ledger/entry/posting';
import { and, count, desc, eq, type SQL, sql } from 'drizzle-orm';
import type { Scope } from '../books.ts';
import { anyOf } from '../storage/bulk.ts';
import { entries, listing, verifications } from '../storage/schema.ts';
import { isReference, matching, type VerificationFilter } from './filter.ts';
import { listSeries } from './years.ts';

export interface Page {
  /** `posted` is the journal's order. The default is `newest`: the last posted first. */
  readonly order?: 'newest' | 'posted' | 'date';
  readonly limit?: number;
  readonly offset?: number;
}

/** The short name of a device's series, for years that have several. */
export function seriesCode(deviceId: string): string {
  return deviceId
    .replace(/[^a-z0-9]/gi, '')
    .slice(0, 4)
    .toUpperCase();
}

async function load(scope: Scope, where: SQL | undefined, order: SQL[], page: Page = {}): Promise<Verification[]> {
  const rows = await scope.db
    .select({
      posting: verifications.posting,
      number: verifications.number,
      entryId: entries.id,
      year: entries.year,
      device: entries.series,
      registeredAt: entries.registeredAt,
      registeredBy: entries.registeredBy,
      reversedBy: sql<string | null>`(
        select min(holder) from claims
        where claims.company = ${scope.companyId} and source = 'verifications:' || ${verifications.id} and standing)`,
    })
    .from(listing)
    .innerJoin(verifications, eq(verifications.position, listing.position))
    .innerJoin(entries, eq(entries.position, verifications.entry))
    .where(where)
    .orderBy(...order)
    .limit(page.limit ?? Number.MAX_SAFE_INTEGER)
    .offset(page.offset ?? 0);
  const series = (await listSeries(scope)).filter((line) => line.count > 0);
  return rows.map(({ posting, number, entryId, year, device, registeredAt, registeredBy, reversedBy }) => {
    const alone = series.every((line) => line.year !== year || line.device === device);
    return Object.assign(posting, {
      entryId,
      year: periodFromKey(year),
      series: alone ? 'A' : seriesCode(device),
      number,
      label: alone ? String(number) : `${seriesCode(device)} ${number}`,
      preliminary: false,
      reversedBy: reversedBy ?? undefined,
      registeredAt,
      registeredBy,
    });
  });
}

const ORDERS: Record<NonNullable<Page['order']>, SQL[]> = {
  newest: [desc(listing.position)],
  posted: [sql`${listing.position}`],
  date: [sql`${listing.date}`, sql`${listing.position}`],
};

export function listVerifications(scope: Scope, filter: VerificationFilter, page: Page = {}): Promise<Verification[]> {
  const reference = filter.search === undefined ? undefined : isReference(filter.search);
  const order = [...(reference ? [desc(reference)] : []), ...ORDERS[page.order ?? 'newest']];
  return load(scope, matching(scope, filter), order, page);
}

export async function countVerifications(scope: Scope, filter: VerificationFilter): Promise<number> {
  const row = await scope.db.select({ count: count() }).from(listing).where(matching(scope, filter)).get();
  return row?.count ?? 0;
}

/** Those that exist, in the order they were posted. */
export async function getVerifications(scope: Scope, ids: readonly string[]): Promise<Verification[]> {
  if (ids.length === 0) return [];
  const wanted = and(eq(verifications.company, scope.companyId), sql`${verifications.id} in ${anyOf(ids)}`);
  return load(scope, wanted, [sql`${verifications.position}`]);
}

export async function getVerification(scope: Scope, id: string): Promise<Verification | undefined> {
  return (await getVerifications(scope, [id]))[0];
}
