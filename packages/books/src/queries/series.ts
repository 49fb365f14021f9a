import { type Period, periodKey } from '@bookkeeping/ledger/dates';
import type { VerificationNumber } from '@bookkeeping/ledger/entry/posting';
import { eq, sql } from 'drizzle-orm';
import type { Scope } from '../books.ts';
import { series } from '../storage/schema.ts';

export type Series = typeof series.$inferSelect;

/** One line per year and numbering device. */
export function listSeries({ db, companyId }: Scope): Promise<Series[]> {
  return db.select().from(series).where(eq(series.company, companyId));
}

/** By `periodKey`, each year that has entries, with how many verifications count in it. */
export async function usedYears({ db, companyId }: Scope): Promise<Map<string, number>> {
  const rows = await db.values<[string, number]>(sql`
    select year, sum(count) from (
      select year, count from series where company = ${companyId}
      union all
      select year, size from placements cross join entries on position = entry
      where placements.company = ${companyId} and state = 'preliminary'
    ) group by year`);
  return new Map(rows);
}

/** The next number in a device's series, after the preliminary ones. */
export async function nextNumber({ db, companyId }: Scope, year: Period, device: string): Promise<number> {
  const [next] = await db.get<[number]>(sql`
    select 1 + coalesce(max(highest), 0) from (
      select highest from series where company = ${companyId} and year = ${periodKey(year)} and device = ${device}
      union all
      select first_number + size - 1 from placements cross join entries on position = entry
      where placements.company = ${companyId} and state = 'preliminary' and year = ${periodKey(year)}
    )`);
  return next;
}

/** The short name of a device's series, for years that have several. */
export function seriesCode(deviceId: string): string {
  return deviceId
    .replace(/[^a-z0-9]/gi, '')
    .slice(0, 4)
    .toUpperCase();
}

/** A year's only series is called A, and its numbers are shown bare. */
export function numberIn(all: readonly Series[], year: string, device: string, number: number): VerificationNumber {
  if (all.every((line) => line.year !== year || line.device === device || line.given === 0)) {
    return { series: 'A', number, label: String(number) };
  }
  return { series: seriesCode(device), number, label: `${seriesCode(device)} ${number}` };
}
