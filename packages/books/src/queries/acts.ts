import { type Period, periodFromKey, periodKey } from '@bookkeeping/ledger/dates';
import { type Coverage, sameCoverage } from '@bookkeeping/ledger/entry/coverage';
import type { Act, Entry } from '@bookkeeping/ledger/entry/entry';
import { and, between, count, eq, inArray, sql } from 'drizzle-orm';
import type { Scope } from '../books.ts';
import { days, entries } from '../storage/schema.ts';

/** A booked entry without its verifications. */
export type BookedAct<Kind extends Act['kind']> = Kind extends unknown
  ? Omit<Entry, 'postings' | 'act'> & { readonly act: Extract<Act, { kind: Kind }> }
  : never;

/** Earliest first. */
export async function listActs<Kind extends Exclude<Act['kind'], 'booking'>>(
  { db, companyId }: Scope,
  kinds: readonly Kind[],
): Promise<BookedAct<Kind>[]> {
  const rows = await db
    .select()
    .from(entries)
    .where(and(eq(entries.company, companyId), inArray(entries.kind, [...kinds])))
    .orderBy(entries.stamp, entries.record);
  return rows.map(({ id, year, act, registeredAt, registeredBy }) => ({
    id,
    year: periodFromKey(year),
    act,
    registeredAt,
    registeredBy,
  })) as BookedAct<Kind>[];
}

/** What a filing or a closing of the period would cover now. */
export async function coverageOf(scope: Scope, kind: 'filing' | 'closing', period: Period): Promise<Coverage> {
  const [counted, summed] = kind === 'filing' ? [days.vatCount, days.vatChecksum] : [days.count, days.checksum];
  const row = await scope.db
    .select({ count: sql<number>`coalesce(sum(${counted}), 0)`, checksum: sql<number>`coalesce(sum(${summed}), 0)` })
    .from(days)
    .where(and(eq(days.company, scope.companyId), between(days.date, period.start, period.end)))
    .get();
  return { count: row?.count ?? 0, checksum: row?.checksum ?? 0 };
}

/** Whether nothing has been added to the period since it was filed or closed. */
export async function holds(scope: Scope, { act, year }: BookedAct<'filing' | 'closing'>): Promise<boolean> {
  return sameCoverage(await coverageOf(scope, act.kind, act.kind === 'filing' ? act.period : year), act.covers);
}

/** The keys of the years whose closing holds. */
export async function closedYears(scope: Scope): Promise<Set<string>> {
  const closed = new Set<string>();
  for (const closing of await listActs(scope, ['closing'])) {
    if (await holds(scope, closing)) closed.add(periodKey(closing.year));
  }
  return closed;
}

/** How many entries count toward the limit in a month such as "2026-03". */
export async function quotaUsed({ db, companyId }: Scope, month: string): Promise<number> {
  const row = await db
    .select({ count: count() })
    .from(entries)
    .where(and(eq(entries.company, companyId), eq(entries.quotaMonth, month)))
    .get();
  return row?.count ?? 0;
}
