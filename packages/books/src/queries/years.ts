import { type Period, periodFromKey, periodKey } from '@bookkeeping/ledger/dates';
import type { FiscalYear } from '@bookkeeping/ledger/fiscal-year';
import { sum } from '@bookkeeping/ledger/money';
import { eq } from 'drizzle-orm';
import type { Scope } from '../books.ts';
import { YEARS } from '../collections.ts';
import { listItems } from '../items.ts';
import { series } from '../storage/schema.ts';
import { closedYears } from './acts.ts';

export interface BookYear extends FiscalYear {
  readonly verifications: number;
}

export type Series = typeof series.$inferSelect;

/** One line per year and numbering device. */
export function listSeries({ db, companyId }: Scope): Promise<Series[]> {
  return db.select().from(series).where(eq(series.company, companyId));
}

/** Oldest first. */
export async function listYears(scope: Scope): Promise<BookYear[]> {
  const declared = (await listItems(scope, YEARS)).filter((year) => year.value.exists).map((year) => year.key);
  const used = await listSeries(scope);
  const closed = await closedYears(scope);
  return [...new Set([...declared, ...used.map(({ year }) => year)])].sort().map((key) => ({
    ...periodFromKey(key),
    closed: closed.has(key),
    verifications: sum(used.filter(({ year }) => year === key).map(({ count }) => count)),
  }));
}

/** The number that this device would give next. */
export async function nextNumber(scope: Scope, year: Period): Promise<number> {
  const own = (await listSeries(scope)).find(
    (line) => line.year === periodKey(year) && line.device === scope.host.deviceId,
  );
  return (own?.highest ?? 0) + 1;
}
