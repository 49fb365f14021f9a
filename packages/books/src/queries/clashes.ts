import { contains, type IsoDate, overlaps, type Period, periodFromKey, periodKey } from '@bookkeeping/ledger/dates';
import type { Source } from '@bookkeeping/ledger/entry/posting';
import { sql } from 'drizzle-orm';
import type { Scope } from '../books.ts';
import { cancellerOf } from './holders.ts';
import { usedYears } from './series.ts';

export interface ClashParty {
  readonly entryId: string;
  /** Absent when the entry as a whole has the source, as an import does. */
  readonly verificationId?: string;
  readonly period: Period;
}

/** What two numbering devices each passed, and no one device would have. All of it counts until it is mended. */
export type Clash =
  | { readonly kind: 'source'; readonly source: Source; readonly earliestFirst: readonly ClashParty[] }
  | { readonly kind: 'years'; readonly years: readonly [Period, Period] };

/** Whether the year has a verification that is neither reversed nor a reversal. */
export async function hasStanding({ db, companyId }: Scope, year: Period): Promise<boolean> {
  const [found] = await db.get<[number]>(sql`
    select exists (
      select 1 from listing cross join verifications using (position)
      where company = ${companyId} and year = ${periodKey(year)} and posting ->> 'reverses' is null
        and ${cancellerOf(companyId, sql`id`)} is null)`);
  return found === 1;
}

type PartyRow = [source: Source, entryId: string, verificationId: string | null, date: IsoDate | null, year: string];

async function sourceClashes({ db, companyId }: Scope): Promise<Clash[]> {
  const rows = await db.values<PartyRow>(sql`
    with held as (
      select source, holder from contested cross join claims using (company, source)
      where company = ${companyId} and standing
    ), parties as (
      select source, entry, id as verification, posting ->> 'date' as date from held cross join verifications on id = holder
      union all
      select source, position, null, null from held cross join entries on company = ${companyId} and id = holder
    )
    select source, entries.id, verification, date, year
    from parties cross join placements using (entry) cross join entries on position = entry
    where placements.company = ${companyId} and state in ('numbered', 'preliminary')
    order by source, stamp, record`);
  const parties = new Map<Source, ClashParty[]>();
  for (const [source, entryId, verificationId, date, year] of rows) {
    const period = date ? { start: date, end: date } : periodFromKey(year);
    parties.set(source, [
      ...(parties.get(source) ?? []),
      { entryId, verificationId: verificationId ?? undefined, period },
    ]);
  }
  return [...parties].map(([source, earliestFirst]) => ({ kind: 'source', source, earliestFirst }));
}

async function yearClashes(scope: Scope): Promise<Clash[]> {
  const years = [...(await usedYears(scope)).keys()].sort().map(periodFromKey);
  const clashes: Clash[] = [];
  for (const [index, year] of years.entries()) {
    for (const other of years.slice(index + 1).filter((later) => contains(year, later.start))) {
      if ((await hasStanding(scope, year)) && (await hasStanding(scope, other))) {
        clashes.push({ kind: 'years', years: [year, other] });
      }
    }
  }
  return clashes;
}

export async function listClashes(scope: Scope): Promise<Clash[]> {
  return [...(await sourceClashes(scope)), ...(await yearClashes(scope))];
}

export async function hasClash(scope: Scope, period: Period): Promise<boolean> {
  return (await listClashes(scope))
    .flatMap((clash) => (clash.kind === 'years' ? clash.years : clash.earliestFirst.map((party) => party.period)))
    .some((part) => overlaps(part, period));
}
