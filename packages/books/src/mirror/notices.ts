import { checkEntry } from '@bookkeeping/ledger/entry/check';
import type { Entry } from '@bookkeeping/ledger/entry/entry';
import type { Phrase } from '@bookkeeping/ledger/phrase';
import { and, eq, sql } from 'drizzle-orm';
import type { Scope } from '../books.ts';
import { listLocal, removeLocal } from '../local.ts';
import { PROMISED, type PromisedNumber } from '../numbering.ts';
import { loadEntry } from '../projection/contents.ts';
import { checkFacts } from '../queries/check-facts.ts';
import { anyOf } from '../storage/bulk.ts';
import { decisions, entries, placements } from '../storage/schema.ts';

/** What became of an entry that this device showed with a preliminary number. */
export type EntryNotice =
  /** `verificationsOfEntry` gives its final numbers. */
  | { readonly kind: 'renumbered'; readonly entry: Entry; readonly shownNumber: number }
  /** A `held` entry has stopped counting and will most likely be returned. */
  | { readonly kind: 'returned' | 'held'; readonly entry: Entry; readonly why?: Phrase };

interface Promised {
  readonly entries: typeof entries.$inferSelect;
  readonly placements: typeof placements.$inferSelect;
  readonly promise: PromisedNumber | undefined;
}

async function promisedEntries(scope: Scope): Promise<Promised[]> {
  const promises = await listLocal<PromisedNumber>(scope, PROMISED);
  if (promises.size === 0) return [];
  const rows = await scope.db
    .select()
    .from(entries)
    .innerJoin(placements, eq(placements.entry, entries.position))
    .where(and(eq(entries.company, scope.companyId), sql`${entries.id} in ${anyOf([...promises.keys()])}`))
    .orderBy(entries.position);
  return rows.map((row) => ({ ...row, promise: promises.get(row.entries.id) }));
}

function wasKept({ entries: entry, placements: placed, promise }: Promised): boolean {
  const sameNumber = placed.series === promise?.series && placed.firstNumber === promise?.firstNumber;
  return placed.state === 'numbered' && (sameNumber || entry.size === 0);
}

async function noticeOf(scope: Scope, promised: Promised): Promise<EntryNotice | undefined> {
  const { state, record, entry: position } = promised.placements;
  if (state === 'preliminary' || wasKept(promised)) return undefined;
  const { entry } = await loadEntry(scope, promised.entries);
  if (state === 'numbered') return { kind: 'renumbered', entry, shownNumber: promised.promise?.firstNumber ?? 0 };
  if (state === 'waiting')
    return { kind: 'held', entry, why: checkEntry(entry, await checkFacts(scope, entry))?.phrase };
  const decision = await scope.db
    .select({ refusal: decisions.refusal })
    .from(decisions)
    .where(and(eq(decisions.entry, position), eq(decisions.record, record)))
    .get();
  return { kind: 'returned', entry, why: decision?.refusal?.phrase };
}

export async function entryNotices(scope: Scope): Promise<EntryNotice[]> {
  const notices: EntryNotice[] = [];
  for (const promised of await promisedEntries(scope)) {
    const notice = await noticeOf(scope, promised);
    if (notice) notices.push(notice);
  }
  return notices;
}

export function dismissNotice(scope: Scope, entryId: string): Promise<void> {
  return removeLocal(scope, PROMISED + entryId);
}

export async function forgetKeptPromises(scope: Scope): Promise<void> {
  for (const promised of (await promisedEntries(scope)).filter(wasKept))
    await dismissNotice(scope, promised.entries.id);
}
