import { and, count, eq, inArray, sql } from 'drizzle-orm';
import type { Scope } from '../books.ts';
import { DEVICES } from '../collections.ts';
import { devicesOf } from '../device.ts';
import { listItems } from '../items.ts';
import { placements } from '../storage/schema.ts';
import { seriesCode } from './series.ts';

export interface DeviceListing {
  readonly id: string;
  readonly code: string;
  readonly name?: string;
  /** An ISO instant by its own clock. Absent for this device until it has written. */
  readonly lastWrote?: string;
  readonly isOwn: boolean;
  readonly numbers: boolean;
}

/** This device first. */
export async function listDevices(scope: Scope): Promise<DeviceListing[]> {
  const { own, numbering } = await devicesOf(scope);
  const names = new Map((await listItems(scope, DEVICES)).map(({ key, value }) => [key, value.name]));
  const rows = await scope.db.values<[string, string]>(sql`
    with last as (select device, position, max(sequence) from records where company = ${scope.companyId} group by device)
    select last.device, text ->> 'time' from last cross join records using (position)`);
  const lastWrote = new Map(rows);
  return [...new Set([own, ...lastWrote.keys()])].map((id) => ({
    id,
    code: seriesCode(id),
    name: names.get(id),
    lastWrote: lastWrote.get(id),
    isOwn: id === own,
    numbers: id === numbering,
  }));
}

/** Entries that the numbering device has yet to see. */
export async function countUndecided({ db, companyId }: Scope): Promise<number> {
  const row = await db
    .select({ count: count() })
    .from(placements)
    .where(and(eq(placements.company, companyId), inArray(placements.state, ['waiting', 'preliminary'])))
    .get();
  return row?.count ?? 0;
}
