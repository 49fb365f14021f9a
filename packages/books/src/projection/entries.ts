import { sql } from 'drizzle-orm';
import type { Writing } from '../books.ts';
import type { EntryBody, HashedRecord } from '../log/record.ts';
import { anyOf, inParts, selectRows } from '../storage/bulk.ts';
import { decisions, placements } from '../storage/schema.ts';
import { type StoredEntry, storeContents } from './contents.ts';
import { countEntries, listEntries } from './counting.ts';
import {
  type Decision,
  type PlacedEntry,
  type Placement,
  placementFrom,
  savePlacements,
  waitingAt,
} from './placement.ts';
import { half, type OnProgress } from './progress.ts';
import { SeriesChanges } from './series.ts';

/** All that is known of one entry. */
interface Case {
  readonly stored: StoredEntry;
  readonly decisions: Decision[];
  before?: Placement;
  waiting?: Placement;
}

async function addEarlierFacts({ db }: Writing, known: ReadonlyMap<number, Case>): Promise<void> {
  if (known.size === 0) return;
  const positions = anyOf([...known.keys()]);
  for (const decision of await db.select().from(decisions).where(sql`${decisions.entry} in ${positions}`)) {
    known.get(decision.entry)?.decisions.push(decision);
  }
  for (const placement of await db.select().from(placements).where(sql`${placements.entry} in ${positions}`)) {
    Object.assign(known.get(placement.entry) ?? {}, { before: placement });
  }
}

/** Where an entry stands follows from the set of its records, so they may come in any order. */
export async function applyEntries(
  tx: Writing,
  records: readonly HashedRecord<EntryBody>[],
  onProgress?: OnProgress,
): Promise<void> {
  if (records.length === 0) return;
  const contents = records.map(({ body }) => body.entry);
  const { byId, fresh } = await storeContents(tx, contents, half(onProgress, 'first'));
  const cases = new Map<string, Case>([...byId].map(([id, stored]) => [id, { stored, decisions: [] }]));
  const known = [...cases.values()].filter(({ stored }) => !fresh.has(stored));
  await addEarlierFacts(tx, new Map(known.map((one) => [one.stored.position, one])));

  const series = new SeriesChanges();
  const decisionRows = [];
  for (const { body, hash: record, stamp, device } of records) {
    const one = cases.get(body.entry.id);
    if (!one) continue;
    if (body.type === 'waiting') {
      one.waiting = waitingAt({ stamp, record });
      continue;
    }
    const firstNumber = body.type === 'number' ? body.firstNumber : null;
    const refusal = body.type === 'return' ? JSON.stringify({ reason: body.reason, phrase: body.phrase }) : null;
    if (firstNumber !== null) series.gave(body.entry, device, firstNumber);
    one.decisions.push({ record, stamp, device, firstNumber });
    decisionRows.push([one.stored.position, record, stamp, device, firstNumber, refusal]);
  }
  for (const part of inParts(decisionRows)) {
    await tx.db.run(
      sql`insert into decisions (entry, record, stamp, device, first_number, refusal) ${selectRows(part)}`,
    );
  }

  const placed: PlacedEntry[] = [];
  const numbered: PlacedEntry[] = [];
  const renumbered: PlacedEntry[] = [];
  for (const { stored, decisions, before, waiting } of cases.values()) {
    const placement = placementFrom(decisions) ?? before ?? waiting;
    if (!placement) continue;
    placed.push({ ...stored, placement });
    if (placement.state !== 'numbered') continue;
    (before?.state === 'numbered' ? renumbered : numbered).push({ ...stored, placement });
    series.carries(stored.entry, before?.series, -1);
    series.carries(stored.entry, placement.series, 1);
  }
  await savePlacements(tx, placed);
  await series.save(tx);
  await listEntries(tx, renumbered);
  await countEntries(tx, numbered, half(onProgress, 'second'));
}
