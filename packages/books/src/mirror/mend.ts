import { type Period, periodFromKey } from '@bookkeeping/ledger/dates';
import { reversalOf } from '@bookkeeping/ledger/entry/correction';
import { cancelling, type Posting, type Verification } from '@bookkeeping/ledger/entry/posting';
import { and, eq } from 'drizzle-orm';
import type { Scope, Writing } from '../books.ts';
import { post } from '../post.ts';
import type { Clash } from '../queries/clashes.ts';
import { holdersOf } from '../queries/holders.ts';
import { listVerifications, verificationsOfEntry } from '../queries/verifications.ts';
import { entries } from '../storage/schema.ts';

function reversals(scope: Scope, originals: readonly Verification[]): Posting[] {
  return originals.map((original) => reversalOf(original, scope.host.randomId(), original.date));
}

/** What mending a clash over a source reverses. Only ever the latest entry, or two devices might reverse one each. */
export async function verificationsToUndo(
  scope: Scope,
  clash: Extract<Clash, { kind: 'source' }>,
): Promise<Verification[]> {
  const entryId = clash.earliestFirst[clash.earliestFirst.length - 1]?.entryId ?? '';
  const standing = (await verificationsOfEntry(scope, entryId)).filter(({ reversedBy }) => !reversedBy);
  const reversers = await holdersOf(
    scope,
    standing.flatMap(({ reverses }) => (reverses ? cancelling(reverses) : [])),
  );
  // A reversal that has no twin is not part of the fault, and undoing it would revive its original.
  return standing.filter(({ reverses }) => !reverses || (reversers.get(cancelling(reverses))?.length ?? 0) > 1);
}

export async function mendSourceClash(
  tx: Writing,
  clash: Extract<Clash, { kind: 'source' }>,
  id: string,
): Promise<void> {
  const latest = clash.earliestFirst[clash.earliestFirst.length - 1];
  const entry = await tx.db
    .select({ id: entries.id, year: entries.year })
    .from(entries)
    .where(and(eq(entries.company, tx.companyId), eq(entries.id, latest?.entryId ?? '')))
    .get();
  if (!entry) return;
  const postings = reversals(tx, await verificationsToUndo(tx, clash));
  // An entry that was undone before can stand in part again, and then only its verifications are left to reverse.
  const undone = (await holdersOf(tx, [cancelling(entry.id)])).size > 0;
  const act = undone ? undefined : ({ kind: 'undo', undoes: entry.id } as const);
  await post(tx, { id, year: periodFromKey(entry.year), act, postings });
}

/** Mends a clash of years by reversing all that stands in the one that the user gives up. */
export async function emptyYear(tx: Writing, year: Period, id: string): Promise<void> {
  const booked = await listVerifications(tx, { year }, { order: 'posted' });
  const standing = booked.filter(({ reverses, reversedBy }) => !reverses && !reversedBy);
  await post(tx, { id, year, postings: reversals(tx, standing) });
}
