import { swedishDate } from '@bookkeeping/ledger/dates';
import { countsTowardQuota } from '@bookkeeping/ledger/entry/entry';
import { sql } from 'drizzle-orm';
import type { Writing } from '../books.ts';
import { orderKey } from '../log/record.ts';
import { inParts, selectRows } from '../storage/bulk.ts';
import type { decisions, EntryState } from '../storage/schema.ts';
import type { StoredEntry } from './contents.ts';

export type Decision = Pick<typeof decisions.$inferSelect, 'record' | 'stamp' | 'device' | 'firstNumber'>;

export interface Placement {
  readonly state: EntryState;
  readonly stamp: number;
  readonly record: string;
  readonly series: string | null;
  readonly firstNumber: number | null;
  readonly otherNumbers: readonly (readonly [device: string, firstNumber: number])[] | null;
}

export interface PlacedEntry extends StoredEntry {
  readonly placement: Placement;
}

export function earliestFirst(one: Pick<Placement, 'stamp' | 'record'>, other: typeof one): number {
  return orderKey({ stamp: one.stamp, hash: one.record }) < orderKey({ stamp: other.stamp, hash: other.record })
    ? -1
    : 1;
}

/** A number beats a return, and the earliest number carries the rows. Undefined while nothing is decided. */
export function placementFrom(given: readonly Decision[]): Placement | undefined {
  const ordered = [...given].sort(earliestFirst);
  const numbers = ordered.flatMap(({ device, firstNumber }) =>
    firstNumber === null ? [] : [[device, firstNumber] as const],
  );
  const first = ordered.find(({ firstNumber }) => firstNumber !== null) ?? ordered[0];
  if (!first) return undefined;
  // A device and its copy can give one entry the very same number.
  const others = [...new Map(numbers.map((number) => [number.join(), number])).values()].slice(1);
  return {
    state: first.firstNumber === null ? 'returned' : 'numbered',
    stamp: first.stamp,
    record: first.record,
    series: first.firstNumber === null ? null : first.device,
    firstNumber: first.firstNumber,
    otherNumbers: others.length > 0 ? others : null,
  };
}

export function waitingAt({ stamp, record }: Pick<Placement, 'stamp' | 'record'>): Placement {
  return { state: 'waiting', stamp, record, series: null, firstNumber: null, otherNumbers: null };
}

export async function savePlacements(tx: Writing, placed: readonly PlacedEntry[]): Promise<void> {
  for (const part of inParts(placed)) {
    const rows = part.map(({ entry, position, placement }) => [
      position,
      placement.state,
      entry.act.kind,
      countsTowardQuota(entry) ? swedishDate(new Date(entry.registeredAt)).slice(0, 7) : null,
      placement.stamp,
      placement.record,
      placement.series,
      placement.firstNumber,
      placement.otherNumbers && JSON.stringify(placement.otherNumbers),
    ]);
    await tx.db.run(sql`
      insert into placements (company, entry, state, kind, quota_month, stamp, record, series, first_number, other_numbers)
      ${selectRows(rows, tx.companyId)}
      on conflict do update set state = excluded.state, stamp = excluded.stamp, record = excluded.record,
        series = excluded.series, first_number = excluded.first_number, other_numbers = excluded.other_numbers`);
  }
}
