import type { Books, Scope } from '@bookkeeping/books/books';
import { defineCollection, sourceOf } from '@bookkeeping/books/collections';
import { change, type Item, listItems, setFields } from '@bookkeeping/books/items';
import { holdersOf } from '@bookkeeping/books/queries/holders';
import { getVerifications } from '@bookkeeping/books/queries/verifications';
import type { InvoiceStep } from '@bookkeeping/ledger/entry/details';
import type { Posting, Source } from '@bookkeeping/ledger/entry/posting';
import {
  afterSteps,
  type BookedStep,
  type Invoice,
  type OpenInvoice,
  withoutCancelled,
} from '@bookkeeping/ledger/invoice/invoice';
import { defineRefusals } from '@bookkeeping/ledger/refusal';
import { DRAFTS } from '../drafts/drafts.ts';

export interface InvoiceFields {
  /** `withdrawn` has been made a draft again. */
  readonly status: 'approved' | 'withdrawn';
  readonly invoice: Invoice;
  /** What the first verification of a kept invoice books: its draft and its document. */
  readonly sources: readonly Source[];
  readonly attachments: readonly string[];
}

/** Keyed by the id of the draft that first made it. It counts as booked once its last part is paid. */
export const INVOICES = defineCollection<InvoiceFields>('invoices');

export interface UnpaidInvoice extends OpenInvoice, Pick<InvoiceFields, 'sources' | 'attachments'> {}

export const refuse = defineRefusals({
  invoiceHasLaterSteps: () => ({
    sv: 'Fakturan har en senare betalning eller bokslutspost. Rätta den först.',
    en: 'The invoice has a later payment or year-end entry. Correct that first.',
  }),
});

const STEPS_PER_ROUND = 3;

function stepSource(invoice: string, step: number): Source {
  return `invoice-steps:${invoice}:${step}`;
}

export function isInvoiceSource(source: Source): boolean {
  return source.startsWith('invoice-steps:') || source.startsWith(sourceOf(INVOICES, ''));
}

export function stepSources(steps: readonly InvoiceStep[] = []): Source[] {
  return steps.flatMap(({ invoice, step, last }) => [
    stepSource(invoice, step),
    ...(last ? [sourceOf(INVOICES, invoice)] : []),
  ]);
}

/** Steps are numbered without gaps, so a few indexed look-ups find them all, however large the books are. */
async function stepHolders(scope: Scope, ids: readonly string[], from = 0): Promise<string[]> {
  if (ids.length === 0) return [];
  const steps = Array.from({ length: STEPS_PER_ROUND }, (_, index) => from + index);
  const holders = await holdersOf(
    scope,
    ids.flatMap((id) => steps.map((step) => stepSource(id, step))),
  );
  const next = from + STEPS_PER_ROUND;
  const longer = ids.filter((id) => holders.has(stepSource(id, next - 1)));
  return [...holders.values()].flat().concat(await stepHolders(scope, longer, next));
}

/** Each invoice's standing steps, earliest first. */
export async function stepsOf(scope: Scope, ids: readonly string[]): Promise<Map<string, BookedStep[]>> {
  const steps = new Map(ids.map((id): [string, BookedStep[]] => [id, []]));
  for (const { id, date, details } of await getVerifications(scope, await stepHolders(scope, ids))) {
    for (const step of details?.invoiceSteps ?? [])
      steps.get(step.invoice)?.push({ ...step, date, verificationId: id });
  }
  return steps;
}

async function openItems(scope: Scope, without?: Posting): Promise<Item<InvoiceFields>[]> {
  const open = await listItems(scope, INVOICES, { booked: false, status: ['approved'] });
  const keys = (without?.details?.invoiceSteps ?? []).filter(({ last }) => last).map(({ invoice }) => invoice);
  return keys.length === 0 ? open : [...open, ...(await listItems(scope, INVOICES, { keys, booked: true }))];
}

/** In both directions, the first due first. `without` is a verification to see the books without. */
export async function unpaidInvoices(scope: Scope, without?: Posting): Promise<UnpaidInvoice[]> {
  const items = await openItems(scope, without);
  const steps = await stepsOf(
    scope,
    items.map(({ key }) => key),
  );
  const invoices = items.flatMap(({ key, value: { invoice, sources, attachments } }) => {
    const open = afterSteps(
      key,
      invoice,
      steps.get(key)?.filter(({ verificationId }) => verificationId !== without?.id) ?? [],
    );
    return open && open.remaining !== 0 ? [{ ...open, sources, attachments }] : [];
  });
  return withoutCancelled(invoices).sort((one, other) =>
    (one.dueDate ?? one.date).localeCompare(other.dueDate ?? other.date),
  );
}

/** Makes a kept invoice a draft again, to change or discard. Gives the draft's id. */
export function withdrawInvoice(books: Books, id: string): Promise<string> {
  return books.write(async (tx) => {
    if ((await stepsOf(tx, [id])).get(id)?.length) throw refuse.invoiceHasLaterSteps();
    await setFields(tx, [
      change(INVOICES, id, { status: 'withdrawn' }),
      change(DRAFTS, id, { status: 'draft', corrects: undefined }),
    ]);
    return id;
  });
}
