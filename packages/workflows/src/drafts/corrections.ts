import { type Books, type Scope, today } from '@bookkeeping/books/books';
import { sourceOf } from '@bookkeeping/books/collections';
import { change, getItem, setFields } from '@bookkeeping/books/items';
import type { FieldChange } from '@bookkeeping/books/log/record';
import { post } from '@bookkeeping/books/post';
import { getVerification } from '@bookkeeping/books/queries/verifications';
import { listYears } from '@bookkeeping/books/queries/years';
import { correctionDate, formToCorrect, reversalOf } from '@bookkeeping/ledger/entry/correction';
import type { InvoiceStep } from '@bookkeeping/ledger/entry/details';
import type { Posting, Verification } from '@bookkeeping/ledger/entry/posting';
import { refuse } from '@bookkeeping/ledger/entry/refusals';
import type { Invoice } from '@bookkeeping/ledger/invoice/invoice';
import { INVOICES, refuse as refuseInvoice, stepsOf } from '../invoices/invoices.ts';
import { addDraft, DRAFTS, getDraft } from './drafts.ts';

const correctionDraftId = (verificationId: string): string => `correction-${verificationId}`;

/** The drafts that a verification books, the one that it was approved from first. */
export function draftIdsOf({ sources = [], details, kind }: Posting): string[] {
  const prefix = sourceOf(DRAFTS, '');
  // A kept invoice's draft stays with the invoice, whatever becomes of its payment.
  const kept = (details?.invoiceSteps ?? []).filter(({ books }) => !books || kind === 'yearEnd');
  return sources
    .filter((source) => source.startsWith(prefix))
    .map((source) => source.slice(prefix.length))
    .filter((id) => !kept.some(({ invoice }) => invoice === id));
}

export async function requireStanding(scope: Scope, id: string): Promise<Verification> {
  const original = await getVerification(scope, id);
  if (!original) throw refuse.correctsUnknown();
  if (original.reversedBy) throw refuse.alreadyCorrected();
  if (original.reverses) throw refuse.reversesReversal();
  return original;
}

/** What reversing the verification today would book. */
export async function reversalFor(scope: Scope, original: Verification): Promise<Posting> {
  return reversalOf(original, scope.host.randomId(), correctionDate(original, await listYears(scope), today(scope)));
}

/** An invoice's steps are undone from the last. An earlier one may only be replaced by one that owes the same. */
export async function checkLaterSteps(
  scope: Scope,
  original: Verification,
  replacing: readonly InvoiceStep[] = [],
  invoice?: Invoice,
): Promise<void> {
  const own = original.details?.invoiceSteps ?? [];
  const all = await stepsOf(
    scope,
    own.map((step) => step.invoice),
  );
  for (const step of own) {
    if (!all.get(step.invoice)?.some((other) => other.step > step.step)) continue;
    const before = (await getItem(scope, INVOICES, step.invoice))?.value.invoice;
    const same = replacing.some(
      (other) => other.invoice === step.invoice && other.step === step.step && other.carried === step.carried,
    );
    const owesSame =
      before?.total === invoice?.total &&
      before?.currency === invoice?.currency &&
      before?.direction === invoice?.direction;
    if (!same || !owesSame) throw refuseInvoice.invoiceHasLaterSteps();
  }
}

/** A document is a draft again. An event without one leaves nothing to do, but can be restored. */
async function afterReversal(scope: Scope, original: Verification): Promise<FieldChange[]> {
  const [draftId = ''] = draftIdsOf(original);
  const [draft, correction] = [await getDraft(scope, draftId), await getDraft(scope, correctionDraftId(original.id))];
  const status = draft?.document ? 'draft' : 'discarded';
  return [
    ...(draft ? [change(DRAFTS, draft.id, { status, corrects: undefined })] : []),
    ...(correction ? [change(DRAFTS, correction.id, { status: 'replaced' })] : []),
  ];
}

/** Cancels a verification, and gives the id of the one that does. A second call gives the same id. */
export function reverseVerification(books: Books, id: string): Promise<string> {
  return books.write(async (tx) => {
    const reversedBy = (await getVerification(tx, id))?.reversedBy;
    if (reversedBy) return reversedBy;
    const original = await requireStanding(tx, id);
    await checkLaterSteps(tx, original);
    const reversal = await reversalFor(tx, original);
    await post(tx, { id: tx.host.randomId(), postings: [reversal] });
    await setFields(tx, await afterReversal(tx, original));
    return reversal.id;
  });
}

/** Gives a draft for the right version, filled in like the original. Nothing is booked until it is approved. */
export function startCorrection(books: Books, id: string): Promise<string> {
  return books.write(async (tx) => {
    const original = await requireStanding(tx, id);
    const started = await getDraft(tx, correctionDraftId(id));
    if (started?.status === 'draft') return started.id;
    const draft = original.kind === 'ordinary' ? await getDraft(tx, draftIdsOf(original)[0] ?? '') : undefined;
    const form = formToCorrect(original, draft?.form, (await reversalFor(tx, original)).date);
    return addDraft(tx, { id: correctionDraftId(id), form, corrects: id, document: draft?.document });
  });
}
