import type { Scope, Writing } from '@bookkeeping/books/books';
import { defineCollection } from '@bookkeeping/books/collections';
import { change, listItems, setFields } from '@bookkeeping/books/items';
import type { FieldChange } from '@bookkeeping/books/log/record';
import type { Posting } from '@bookkeeping/ledger/entry/posting';
import {
  type Counterparty,
  memoryKeys,
  memoryOfPosting,
  type VendorMemory,
} from '@bookkeeping/ledger/proposal/vendor-memory';

/** Keyed by `memoryKeys`. The memory is one field, so that two devices' lessons never mix. */
export const VENDORS = defineCollection<{ readonly memory: VendorMemory }>('vendors');

/** An import teaches at most this many, the most recent first, since its texts may all differ. */
const MOST_LEARNED = 5000;

/** By organisation or VAT number first, and by name second. */
export async function findVendor(scope: Scope, party: Counterparty): Promise<VendorMemory | undefined> {
  const keys = memoryKeys(party);
  const found = keys.length === 0 ? [] : await listItems(scope, VENDORS, { keys });
  return found.sort((one, other) => keys.indexOf(one.key) - keys.indexOf(other.key))[0]?.value.memory;
}

export function rememberVendor(party: Counterparty, memory: VendorMemory): FieldChange[] {
  return memoryKeys(party).map((key) => change(VENDORS, key, { memory }));
}

function latestBy<Key>(memories: Iterable<VendorMemory>, keyOf: (memory: VendorMemory) => Key): Map<Key, VendorMemory> {
  const latest = new Map<Key, VendorMemory>();
  for (const memory of memories) {
    const key = keyOf(memory);
    if (memory.lastUsed >= (latest.get(key)?.lastUsed ?? '')) latest.set(key, memory);
  }
  return latest;
}

/** Learns each vendor's account from verifications that were booked elsewhere. A later booking is never unlearned. */
export async function learnVendors(tx: Writing, postings: readonly Posting[]): Promise<void> {
  const recent = [
    ...latestBy(
      postings.flatMap((posting) => memoryOfPosting(posting) ?? []),
      ({ name }) => name,
    ).values(),
  ]
    .sort((one, other) => Number(one.lastUsed < other.lastUsed) - Number(one.lastUsed > other.lastUsed))
    .slice(0, MOST_LEARNED);
  const learned = latestBy(recent, ({ name }) => memoryKeys({ direction: 'purchase', counterparty: name })[0] ?? '');
  learned.delete('');
  for (const { key, value } of await listItems(tx, VENDORS, { keys: [...learned.keys()] })) {
    if (value.memory.lastUsed >= (learned.get(key)?.lastUsed ?? '')) learned.delete(key);
  }
  await setFields(
    tx,
    [...learned].map(([key, memory]) => change(VENDORS, key, { memory })),
  );
}
