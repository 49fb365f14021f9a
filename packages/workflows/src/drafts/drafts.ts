import type { Books, Scope, Writing } from '@bookkeeping/books/books';
import { defineCollection } from '@bookkeeping/books/collections';
import { change, countItems, getItem, type Item, listItems, setFields } from '@bookkeeping/books/items';
import { getLocal, removeLocal, setLocal } from '@bookkeeping/books/local';
import type { Source } from '@bookkeeping/ledger/entry/posting';
import type { Form } from '@bookkeeping/ledger/proposal/form';
import { defineRefusals } from '@bookkeeping/ledger/refusal';

/** `kept` waits among the unpaid invoices, and `replaced` has been taken over by a correction's draft. */
export type DraftStatus = 'reading' | 'inbox' | 'draft' | 'discarded' | 'kept' | 'replaced';

export interface DraftFields {
  readonly status: DraftStatus;
  readonly form: Form;
  /** An ISO instant. */
  readonly createdAt: string;
  /** The hash of the document that it books. */
  readonly document?: string;
  /** Hashes of other originals that support it. */
  readonly attachments?: readonly string[];
  /** What it books besides itself and its document, such as a bank line. */
  readonly sources?: readonly Source[];
  /** The verification that it is the right version of. */
  readonly corrects?: string;
  /** The status that undoing a discard brings back. */
  readonly discardedFrom?: DraftStatus;
}

export interface Draft extends DraftFields {
  readonly id: string;
  /** A standing verification books it. */
  readonly booked: boolean;
}

export type NewDraft = Omit<DraftFields, 'status' | 'createdAt'> & {
  readonly id?: string;
  readonly status?: DraftStatus;
};

export const DRAFTS = defineCollection<DraftFields>('drafts');

export const refuse = defineRefusals({
  draftUnknown: () => ({ sv: 'Utkastet finns inte längre.', en: 'The draft no longer exists.' }),
  draftDiscarded: () => ({
    sv: 'Utkastet är slängt. Återställ det för att bokföra.',
    en: 'The draft is discarded. Restore it to book it.',
  }),
});

const typedKey = (id: string): string => `draft:${id}`;

async function withTyped(scope: Scope, { key, value, booked }: Item<DraftFields>): Promise<Draft> {
  const typed = booked ? undefined : await getLocal<Form>(scope, typedKey(key));
  return { ...value, id: key, booked, form: typed ?? value.form };
}

/** With what has been typed on this device since it was last recorded. */
export async function getDraft(scope: Scope, id: string): Promise<Draft | undefined> {
  const item = await getItem(scope, DRAFTS, id);
  // Another device's later change can arrive before the record that made the draft.
  return item?.value.form && withTyped(scope, item);
}

export async function requireDraft(scope: Scope, id: string): Promise<Draft> {
  const draft = await getDraft(scope, id);
  if (!draft) throw refuse.draftUnknown();
  return draft;
}

/** Those that are not booked, newest first. */
export async function listDrafts(scope: Scope, status: readonly DraftStatus[]): Promise<Draft[]> {
  const items = (await listItems(scope, DRAFTS, { booked: false, status })).filter(({ value }) => value.form);
  const drafts = await Promise.all(items.map((item) => withTyped(scope, item)));
  return drafts.sort((one, other) => (other.createdAt ?? '').localeCompare(one.createdAt ?? ''));
}

export function countDrafts(scope: Scope, status: readonly DraftStatus[]): Promise<number> {
  return countItems(scope, DRAFTS, { booked: false, status });
}

/** Records fields of a draft. A recorded form takes the place of what was typed. */
export async function updateDraft(tx: Writing, id: string, fields: Partial<DraftFields>): Promise<void> {
  await setFields(tx, [change(DRAFTS, id, fields)]);
  if (fields.form) await forgetTyped(tx, id);
}

export function forgetTyped(scope: Scope, id: string): Promise<void> {
  return removeLocal(scope, typedKey(id));
}

/** Gives the new draft's id. */
export async function addDraft(
  tx: Writing,
  { id = tx.host.randomId(), status = 'draft', ...fields }: NewDraft,
): Promise<string> {
  await updateDraft(tx, id, { ...fields, status, createdAt: tx.host.now().toISOString() });
  return id;
}

export function createDraft(books: Books, draft: NewDraft): Promise<string> {
  return books.write((tx) => addDraft(tx, draft));
}

/** Keeps a keystroke on this device, outside the log. */
export function typeInDraft(scope: Scope, id: string, form: Form): Promise<void> {
  return setLocal(scope, typedKey(id), form);
}

/** Records what has been typed, so that the user's other devices get it. */
export function leaveDraft(books: Books, id: string): Promise<void> {
  return books.write(async (tx) => {
    const [form, item] = [await getLocal<Form>(tx, typedKey(id)), await getItem(tx, DRAFTS, id)];
    if (!form) return;
    const open = item && !item.booked && item.value.status !== 'kept';
    if (open && JSON.stringify(form) !== JSON.stringify(item.value.form)) await updateDraft(tx, id, { form });
    else await forgetTyped(tx, id);
  });
}

/** Nothing is deleted: a received document is a record even when it is never booked (BFL 7:1). */
export function discardDraft(books: Books, id: string): Promise<void> {
  return books.write(async (tx) => {
    const { status, form, booked } = await requireDraft(tx, id);
    if (booked || status === 'discarded' || status === 'kept') return;
    await updateDraft(tx, id, { status: 'discarded', discardedFrom: status, form });
  });
}

export function restoreDraft(books: Books, id: string): Promise<void> {
  return books.write(async (tx) => {
    const { status, discardedFrom } = await requireDraft(tx, id);
    if (status === 'discarded')
      await updateDraft(tx, id, { status: discardedFrom ?? 'draft', discardedFrom: undefined });
  });
}
