import { type Period, periodFromKey, periodKey } from '@bookkeeping/ledger/dates';
import { type Coverage, sameCoverage } from '@bookkeeping/ledger/entry/coverage';
import type { Act, Entry } from '@bookkeeping/ledger/entry/entry';
import { and, between, count, eq, inArray, sql } from 'drizzle-orm';
import type { Scope } from '../books.ts';
import { days, type EntryState, entries, placements } from '../storage/schema.ts';
import { hasClash } from './clashes.ts';
import { cancellerOf } from './holders.ts';

/** A booked entry without its verifications. */
export type BookedAct<Kind extends Act['kind']> = Kind extends unknown
  ? Omit<Entry, 'postings' | 'act'> & { readonly act: Extract<Act, { kind: Kind }> }
  : never;

export const COUNTED_STATES: EntryState[] = ['numbered', 'preliminary'];

/** Those that count and have not been undone, earliest first. */
export async function listActs<Kind extends Exclude<Act['kind'], 'booking'>>(
  { db, companyId }: Scope,
  kinds: readonly Kind[],
): Promise<BookedAct<Kind>[]> {
  const rows = await db
    .select({
      id: entries.id,
      year: entries.year,
      act: entries.act,
      registeredAt: entries.registeredAt,
      registeredBy: entries.registeredBy,
    })
    .from(placements)
    .innerJoin(entries, eq(entries.position, placements.entry))
    .where(
      and(
        eq(placements.company, companyId),
        inArray(placements.state, COUNTED_STATES),
        inArray(placements.kind, [...kinds]),
        sql`${cancellerOf(companyId, entries.id)} is null`,
      ),
    )
    .orderBy(placements.state, placements.stamp, placements.record);
  return rows.map((row) => ({ ...row, year: periodFromKey(row.year) })) as BookedAct<Kind>[];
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

/** Whether nothing has been added to the period since it was filed or closed, and nothing in it clashes. */
export async function holds(scope: Scope, { act, year }: BookedAct<'filing' | 'closing'>): Promise<boolean> {
  const period = act.kind === 'filing' ? act.period : year;
  return sameCoverage(await coverageOf(scope, act.kind, period), act.covers) && !(await hasClash(scope, period));
}

/** The keys of the years whose closing holds: among all years, or only for the one given. */
export async function closedYears(scope: Scope, only?: Period): Promise<Set<string>> {
  const closed = new Set<string>();
  for (const closing of await listActs(scope, ['closing'])) {
    const year = periodKey(closing.year);
    if ((!only || year === periodKey(only)) && (await holds(scope, closing))) closed.add(year);
  }
  return closed;
}

/** How many entries count toward the limit in a month such as "2026-03". */
export async function quotaUsed({ db, companyId }: Scope, month: string): Promise<number> {
  const row = await db
    .select({ count: count() })
    .from(placements)
    .where(
      and(
        eq(placements.company, companyId),
        inArray(placements.state, COUNTED_STATES),
        eq(placements.kind, 'booking'),
        eq(placements.quotaMonth, month),
      ),
    )
    .get();
  return row?.count ?? 0;
}
