import { checkEntry } from '@bookkeeping/ledger/entry/check';
import type { Entry } from '@bookkeeping/ledger/entry/entry';
import { and, eq, inArray, type SQL } from 'drizzle-orm';
import type { Scope, Writing } from './books.ts';
import { NUMBERING, ONLY } from './collections.ts';
import { devicesOf } from './device.ts';
import { change, setFields } from './items.ts';
import { setLocal } from './local.ts';
import { append } from './log/append.ts';
import { loadEntry } from './projection/contents.ts';
import { countEntries, uncountEntries } from './projection/counting.ts';
import { type PlacedEntry, savePlacements, waitingAt } from './projection/placement.ts';
import type { OnProgress } from './projection/progress.ts';
import { checkFacts } from './queries/check-facts.ts';
import { countUndecided } from './queries/devices.ts';
import { nextNumber } from './queries/series.ts';
import { type EntryState, entries, placements } from './storage/schema.ts';

/** The local key under which this device remembers the number that it first showed for an entry of its own. */
export const PROMISED = 'promised:';

export interface PromisedNumber {
  readonly series: string;
  readonly firstNumber: number;
}

function inState(scope: Scope, ...states: EntryState[]): SQL | undefined {
  return and(eq(placements.company, scope.companyId), inArray(placements.state, states));
}

/** Earliest first. */
async function loadPlaced(scope: Scope, where: SQL | undefined): Promise<PlacedEntry[]> {
  const rows = await scope.db
    .select()
    .from(placements)
    .innerJoin(entries, eq(entries.position, placements.entry))
    .where(where)
    .orderBy(placements.stamp, placements.record);
  const placed: PlacedEntry[] = [];
  for (const row of rows) placed.push({ ...(await loadEntry(scope, row.entries)), placement: row.placements });
  return placed;
}

export async function giveNumber(tx: Writing, entry: Entry, own: string, onProgress?: OnProgress): Promise<void> {
  await append(tx, { type: 'number', firstNumber: await nextNumber(tx, entry.year, own), entry }, onProgress);
}

async function countPreliminarily(tx: Writing, waiting: PlacedEntry): Promise<PromisedNumber> {
  const series = (await devicesOf(tx)).numbering ?? '';
  const firstNumber = await nextNumber(tx, waiting.entry.year, series);
  const placed: PlacedEntry = {
    ...waiting,
    placement: { ...waiting.placement, state: 'preliminary', series, firstNumber },
  };
  await savePlacements(tx, [placed]);
  await countEntries(tx, [placed]);
  return { series, firstNumber };
}

/** Records an entry that has passed the check on a device that does not number. It is last in the queue. */
export async function queueEntry(tx: Writing, entry: Entry, onProgress?: OnProgress): Promise<void> {
  await append(tx, { type: 'waiting', entry }, onProgress);
  for (const waiting of await loadPlaced(tx, and(eq(entries.company, tx.companyId), eq(entries.id, entry.id)))) {
    await setLocal(tx, PROMISED + entry.id, await countPreliminarily(tx, waiting));
  }
}

/** Leaves only the numbered entries counting. It must come before anything that preliminary ones depend on. */
export async function withdrawPreliminary(tx: Writing): Promise<void> {
  const preliminary = await loadPlaced(tx, inState(tx, 'preliminary'));
  if (preliminary.length === 0) return;
  await savePlacements(
    tx,
    preliminary.map((placed) => ({ ...placed, placement: waitingAt(placed.placement) })),
  );
  await uncountEntries(tx, preliminary);
}

/** After `withdrawPreliminary`: lets each waiting entry that passes the check count, earliest first. */
export async function placeWaiting(tx: Writing): Promise<void> {
  for (const waiting of await loadPlaced(tx, inState(tx, 'waiting'))) {
    if (!checkEntry(waiting.entry, await checkFacts(tx, waiting.entry))) await countPreliminarily(tx, waiting);
  }
}

/** The numbering device's job: a number or a return for each waiting entry, earliest first. */
export async function decideWaiting(tx: Writing): Promise<void> {
  if ((await countUndecided(tx)) === 0) return;
  await withdrawPreliminary(tx);
  const { own } = await devicesOf(tx);
  for (const { entry } of await loadPlaced(tx, inState(tx, 'waiting'))) {
    const refusal = checkEntry(entry, await checkFacts(tx, entry));
    if (refusal) await append(tx, { type: 'return', reason: refusal.reason, phrase: refusal.phrase, entry });
    else await giveNumber(tx, entry, own);
  }
}

/** Any device may do this at any time. No promise rests on it: it only keeps the series few. */
export async function moveNumbering(tx: Writing, device: string): Promise<void> {
  await withdrawPreliminary(tx);
  await setFields(tx, [change(NUMBERING, ONLY, { device })]);
  await ((await devicesOf(tx)).own === device ? decideWaiting(tx) : placeWaiting(tx));
}
