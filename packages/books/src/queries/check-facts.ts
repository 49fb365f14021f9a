import { overlaps, type Period, periodFromKey, periodKey } from '@bookkeeping/ledger/dates';
import { type CheckFacts, correctedIds, entrySources } from '@bookkeeping/ledger/entry/check';
import type { Entry } from '@bookkeeping/ledger/entry/entry';
import { cancelling } from '@bookkeeping/ledger/entry/posting';
import type { Scope } from '../books.ts';
import { closedYears, coverageOf } from './acts.ts';
import { hasClash, hasStanding } from './clashes.ts';
import { holdersOf } from './holders.ts';
import { usedYears } from './series.ts';
import { getVerifications } from './verifications.ts';

async function overlappingYear(scope: Scope, year: Period): Promise<Period | undefined> {
  for (const other of (await usedYears(scope)).keys()) {
    const period = periodFromKey(other);
    if (other !== periodKey(year) && overlaps(period, year) && (await hasStanding(scope, period))) return period;
  }
  return undefined;
}

async function corrected(scope: Scope, entry: Entry): Promise<CheckFacts['corrected']> {
  const targets = await getVerifications(scope, correctedIds(entry));
  const reversals = await holdersOf(
    scope,
    targets.flatMap(({ reverses }) => (reverses ? cancelling(reverses) : [])),
  );
  return new Map(
    targets.map(({ id, reverses }) => {
      const others = reversals.get(cancelling(reverses ?? ''))?.filter((holder) => holder !== id) ?? [];
      return [id, { isOnlyReversal: reverses !== undefined && others.length === 0 }];
    }),
  );
}

export async function checkFacts(scope: Scope, entry: Entry): Promise<CheckFacts> {
  const { act, year } = entry;
  const period = act.kind === 'filing' ? act.period : year;
  return {
    yearClosed: (await closedYears(scope, year)).has(periodKey(year)),
    corrected: await corrected(scope, entry),
    holders: await holdersOf(scope, entrySources(entry)),
    overlappingYear: await overlappingYear(scope, year),
    ...((act.kind === 'filing' || act.kind === 'closing') && {
      coverage: await coverageOf(scope, act.kind, period),
      periodClashes: await hasClash(scope, period),
    }),
  };
}
