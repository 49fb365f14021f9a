import type { Books, Writing } from '@bookkeeping/books/books';
import { sourceOf } from '@bookkeeping/books/collections';
import { change, setFields } from '@bookkeeping/books/items';
import type { FieldChange } from '@bookkeeping/books/log/record';
import { post } from '@bookkeeping/books/post';
import { holdersOf } from '@bookkeeping/books/queries/holders';
import { contains } from '@bookkeeping/ledger/dates';
import type { InvoiceStep } from '@bookkeeping/ledger/entry/details';
import type { Posting, Source, Verification } from '@bookkeeping/ledger/entry/posting';
import { refuse as refuseEntry } from '@bookkeeping/ledger/entry/refusals';
import { yearOf } from '@bookkeeping/ledger/fiscal-year';
import { yearLeftUnpaid } from '@bookkeeping/ledger/invoice/payment';
import type { Form } from '@bookkeeping/ledger/proposal/form';
import type { Proposal, ProposalContext } from '@bookkeeping/ledger/proposal/proposal';
import { propose } from '@bookkeeping/ledger/proposal/propose';
import { memoryOfEvent } from '@bookkeeping/ledger/proposal/vendor-memory';
import { DOCUMENTS } from '../documents/documents.ts';
import { INVOICES, isInvoiceSource, stepSources, unpaidInvoices } from '../invoices/invoices.ts';
import { firstSources, yearEndPosting } from '../invoices/year-end.ts';
import { rememberVendor } from '../vendors/vendors.ts';
import { loadContext } from './context.ts';
import { checkLaterSteps, draftIdsOf, requireStanding, reversalFor } from './corrections.ts';
import { addDraft, DRAFTS, type Draft, forgetTyped, type NewDraft, refuse, requireDraft } from './drafts.ts';

export type Approval =
  | { readonly kind: 'booked'; readonly verificationId: string }
  /** Under the cash method, an unpaid invoice gets no verification yet. */
  | { readonly kind: 'kept'; readonly invoiceId: string };

/** What a draft books and what supports it. */
interface Papers {
  readonly sources: readonly Source[];
  readonly attachments: readonly string[];
}

function papersOf({ id, document, sources = [], attachments = [] }: Draft, original?: Verification): Papers {
  const inherited = original?.sources?.filter((source) => !isInvoiceSource(source)) ?? [];
  return joined(
    {
      sources: [sourceOf(DRAFTS, id), ...(document ? [sourceOf(DOCUMENTS, document)] : []), ...sources],
      attachments: document ? [document] : [],
    },
    { sources: inherited, attachments: [...(original?.attachments ?? []), ...attachments] },
  );
}

function joined(...all: readonly Papers[]): Papers {
  return {
    sources: [...new Set(all.flatMap(({ sources }) => sources))],
    attachments: [...new Set(all.flatMap(({ attachments }) => attachments))],
  };
}

/** Books last year's kept invoices at that year's end first, and gives the papers of those that the payment books. */
async function preparePayment(
  tx: Writing,
  steps: readonly InvoiceStep[],
  date: string,
  { years }: ProposalContext,
  original?: Verification,
): Promise<Papers[]> {
  const papers: Papers[] = [];
  for (const invoice of await unpaidInvoices(tx, original)) {
    if (invoice.booked || !steps.some((step) => step.invoice === invoice.id)) continue;
    const year = yearLeftUnpaid(invoice, date, years);
    if (year) await post(tx, { id: tx.host.randomId(), postings: [yearEndPosting(tx, invoice, year)] });
    else papers.push({ sources: firstSources(invoice), attachments: invoice.attachments });
  }
  return papers;
}

/** A booked invoice keeps its id through corrections, so that its payments stay with it. */
function invoiceIdOf(draft: Draft, { invoice }: Proposal, original?: Verification): string {
  const issued = original?.details?.invoiceSteps?.find(({ books, step }) => books && step === 0);
  return issued && !invoice?.kept ? issued.invoice : draft.id;
}

/** A correction starts from this, whatever the vendor has been booked as since. */
function asApproved(form: Form, { chosen, payer }: Proposal): Form {
  if (form.kind !== 'event' || !chosen || chosen.origin === 'default') return form;
  return { ...form, payer, category: chosen.category.id, account: chosen.account };
}

function lessons(draft: Draft, proposal: Proposal, original?: Verification): FieldChange[] {
  const { id, form } = draft;
  const replaced = original ? draftIdsOf(original).map((older) => change(DRAFTS, older, { status: 'replaced' })) : [];
  return [
    ...replaced,
    change(DRAFTS, id, { form: asApproved(form, proposal), status: proposal.invoice?.kept ? 'kept' : 'draft' }),
    ...(form.kind === 'event' ? rememberVendor(form, memoryOfEvent(form, proposal)) : []),
  ];
}

async function book(tx: Writing, posting: Posting, { years }: ProposalContext, reversal?: Posting): Promise<void> {
  const year = yearOf(posting.date, years);
  // An entry has one year, so a correction that moves an event to another year is two.
  const together = reversal && year && contains(year, reversal.date);
  if (reversal && !together) await post(tx, { id: tx.host.randomId(), postings: [reversal] });
  await post(tx, { id: tx.host.randomId(), postings: together ? [reversal, posting] : [posting] });
}

async function approveProposal(
  tx: Writing,
  draft: Draft,
  proposal: Proposal,
  context: ProposalContext,
): Promise<Approval> {
  const { date, text, counterparty, rows, invoice, tags } = proposal;
  const [blocker] = proposal.blockers;
  if (blocker || !date) throw blocker ?? refuseEntry.dateInvalid();
  const original = draft.corrects === undefined ? undefined : await requireStanding(tx, draft.corrects);
  const invoiceId = invoiceIdOf(draft, proposal, original);
  const issuing =
    invoice && !invoice.kept
      ? [{ invoice: invoiceId, step: 0, paid: 0, carried: invoice.sek, books: true }]
      : undefined;
  const invoiceSteps = issuing ?? proposal.details?.invoiceSteps;
  if (original) await checkLaterSteps(tx, original, invoiceSteps, invoice);
  const reversal = original && (await reversalFor(tx, original));
  const own = papersOf(draft, original);

  await setFields(tx, [
    ...lessons(draft, proposal, original),
    ...(invoice ? [change(INVOICES, invoiceId, { status: 'approved', invoice, ...own })] : []),
  ]);
  await forgetTyped(tx, draft.id);
  if (invoice?.kept) {
    if (reversal) await post(tx, { id: tx.host.randomId(), postings: [reversal] });
    if ((await holdersOf(tx, own.sources)).size > 0) throw refuseEntry.alreadyBooked();
    return { kind: 'kept', invoiceId };
  }

  const paid =
    draft.form.kind === 'payment' ? await preparePayment(tx, invoiceSteps ?? [], date, context, original) : [];
  const papers = joined(own, ...paid, { sources: stepSources(invoiceSteps), attachments: [] });
  const posting: Posting = {
    id: tx.host.randomId(),
    kind: original?.kind ?? 'ordinary',
    date,
    text,
    counterparty,
    rows,
    tags,
    ...papers,
    corrects: original?.id,
    details: { ...proposal.details, invoiceSteps },
  };
  await book(tx, posting, context, reversal);
  return { kind: 'booked', verificationId: posting.id };
}

/** `approveDraft` inside a write of the caller's. */
export async function approveIn(tx: Writing, id: string, form?: Form): Promise<Approval> {
  const stored = await requireDraft(tx, id);
  if (stored.status === 'kept') return { kind: 'kept', invoiceId: id };
  const [verificationId] = [...(await holdersOf(tx, [sourceOf(DRAFTS, id)])).values()].flat();
  if (verificationId) return { kind: 'booked', verificationId };
  if (stored.status === 'discarded') throw refuse.draftDiscarded();
  const draft = { ...stored, form: form ?? stored.form };
  const context = await loadContext(tx, draft.form, draft.corrects);
  return approveProposal(tx, draft, propose(draft.form, context), context);
}

/**
 * Books what `propose` shows for the form, or throws its first blocker. A correction's draft reverses
 * its original too. Approving a second time books nothing and gives the same answer.
 */
export function approveDraft(books: Books, id: string, form?: Form): Promise<Approval> {
  return books.write((tx) => approveIn(tx, id, form));
}

/** Makes a draft and approves it, or does neither. */
export async function bookForm(tx: Writing, draft: NewDraft): Promise<Approval> {
  return approveIn(tx, await addDraft(tx, draft));
}
