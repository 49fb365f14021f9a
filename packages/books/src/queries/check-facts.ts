import { overlaps, type Period, periodFromKey, periodKey } from '@bookkeeping/ledger/dates';
import { type CheckFacts, correctedIds, entrySources } from '@bookkeeping/ledger/entry/check';
import type { Entry } from '@bookkeeping/ledger/entry/entry';
import type { Scope } from '../books.ts';
import { closedYears, coverageOf } from './acts.ts';
import { holdersOf } from './holders.ts';
import { getVerifications, listVerifications } from './verifications.ts';
import { listSeries } from './years.ts';

async function overlappingYear(scope: Scope, year: Period): Promise<Period | undefined> {
  const others = (await listSeries(scope)).filter((line) => line.year !== periodKey(year));
  for (const other of others.map((line) => periodFromKey(line.year)).filter((other) => overlaps(other, year))) {
    const booked = await listVerifications(scope, { year: other });
    if (booked.some(({ reverses, reversedBy }) => !reverses && !reversedBy)) return other;
  }
  return undefined;
}

async function corrected(scope: Scope, entry: Entry): Promise<CheckFacts['corrected']> {
  const targets = await getVerifications(scope, correctedIds(entry));
  const reversals = await holdersOf(
    scope,
    targets.flatMap(({ reverses }) => (reverses ? `verifications:${reverses}` : [])),
  );
  return new Map(
    targets.map(({ id, reverses }) => {
      const others = reversals.get(`verifications:${reverses}`)?.filter((holder) => holder !== id) ?? [];
      return [id, { isOnlyReversal: reverses !== undefined && others.length === 0 }];
    }),
  );
}

export async function checkFacts(scope: Scope, entry: Entry): Promise<CheckFacts> {
  const { act, year } = entry;
  const covering = act.kind === 'filing' || act.kind === 'closing';
  return {
    yearClosed: (await closedYears(scope)).has(periodKey(year)),
    corrected: await corrected(scope, entry),
    holders: await holdersOf(scope, entrySources(entry)),
    overlappingYear: await overlappingYear(scope, year),
    coverage: covering ? await coverageOf(scope, act.kind, act.kind === 'filing' ? act.period : year) : undefined,
  };
}
