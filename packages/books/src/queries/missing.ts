import { type Period, periodFromKey } from '@bookkeeping/ledger/dates';
import { cancelling } from '@bookkeeping/ledger/entry/posting';
import { sql } from 'drizzle-orm';
import type { Scope } from '../books.ts';
import { listSeries } from './series.ts';

/** A sign that records have not arrived, or are lost. It blocks nothing. */
export type Missing =
  | { readonly kind: 'records'; readonly device: string; readonly count: number }
  | { readonly kind: 'numbers'; readonly device: string; readonly year: Period; readonly count: number }
  | { readonly kind: 'corrected'; readonly count: number };

export async function listMissing(scope: Scope): Promise<Missing[]> {
  const { db, companyId } = scope;
  const chains = await db.values<[string, number]>(sql`
    select device, max(sequence) - count(distinct sequence) from records where company = ${companyId} group by device`);
  const prefix = cancelling('');
  const cancelled = sql`substr(source, ${prefix.length + 1})`;
  const [unknown] = await db.get<[number]>(sql`
    select count(distinct source) from claims
    where company = ${companyId} and source between ${prefix} and ${`${prefix}\uffff`}
      and not exists (select 1 from verifications where id = ${cancelled})
      and not exists (select 1 from entries where company = ${companyId} and id = ${cancelled})`);
  const all: Missing[] = [
    ...chains.map(([device, count]): Missing => ({ kind: 'records', device, count })),
    ...(await listSeries(scope)).map(
      ({ device, year, highest, given }): Missing => ({
        kind: 'numbers',
        device,
        year: periodFromKey(year),
        count: highest - given,
      }),
    ),
    { kind: 'corrected', count: unknown },
  ];
  return all.filter(({ count }) => count > 0);
}
