import { overlaps, periodFromKey } from '@bookkeeping/ledger/dates';
import type { FiscalYear } from '@bookkeeping/ledger/fiscal-year';
import type { Scope } from '../books.ts';
import { YEARS } from '../collections.ts';
import { listItems } from '../items.ts';
import { closedYears } from './acts.ts';
import { hasStanding } from './clashes.ts';
import { usedYears } from './series.ts';

export interface BookYear extends FiscalYear {
  readonly verifications: number;
}

/** Two devices can create overlapping years. One with standing verifications wins, else the one that starts first. */
async function losers(scope: Scope, years: readonly BookYear[]): Promise<Set<BookYear>> {
  const rivals = years.filter((year) => years.some((other) => other !== year && overlaps(other, year)));
  const winners: BookYear[] = [];
  for (const year of rivals) if (await hasStanding(scope, year)) winners.push(year);
  for (const year of rivals) if (!winners.some((winner) => overlaps(winner, year))) winners.push(year);
  return new Set(rivals.filter((year) => !winners.includes(year)));
}

/** Oldest first. */
export async function listYears(scope: Scope): Promise<BookYear[]> {
  const declared = (await listItems(scope, YEARS)).filter((year) => year.value.exists).map((year) => year.key);
  const used = await usedYears(scope);
  const closed = await closedYears(scope);
  const years = [...new Set([...declared, ...used.keys()])]
    .sort()
    .map((key) => ({ ...periodFromKey(key), closed: closed.has(key), verifications: used.get(key) ?? 0 }));
  const lost = await losers(scope, years);
  return years.flatMap((year) => {
    if (!lost.has(year)) return [year];
    return year.verifications > 0 ? [{ ...year, superseded: true }] : [];
  });
}
