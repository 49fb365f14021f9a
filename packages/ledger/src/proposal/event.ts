import { isVatRegistered } from '../company.ts';
import { isIsoDate } from '../dates.ts';
import type { Row } from '../entry/row.ts';
import { creditedInvoice, type Invoice, type OpenInvoice } from '../invoice/invoice.ts';
import { isRefusal, type Refusal } from '../refusal.ts';
import { parseBuyerNumber } from '../vat/buyer-number.ts';
import { chooseCategory, chooseTreatment } from './choose.ts';
import type { EventFacts } from './event-facts.ts';
import { eventRows, type Price, priceOf } from './event-rows.ts';
import { eventWarnings } from './event-warnings.ts';
import type { EventForm } from './form.ts';
import { type Payer, payerAccount } from './payer.ts';
import type { Chosen, ExtraField, Proposal, ProposalContext } from './proposal.ts';
import { isAboveEquipmentLimit } from './purchase.ts';
import { refuse } from './refusals.ts';
import { isReverseCharged } from './reverse-charge.ts';
import { BECAUSE, eventLead, eventWhy } from './sentences.ts';
import { isBookedWhenInvoiced, needsBuyerVatNumber, type Treatment } from './treatments.ts';

/** What the books add to the form: a customer's VAT number, and for a credit note its invoice's rate. */
function completed(form: EventForm, { vendor }: ProposalContext, credited?: OpenInvoice): EventForm {
  const foreign = credited?.foreign;
  return {
    ...form,
    date: form.date && isIsoDate(form.date) ? form.date : null,
    vatNumber: form.vatNumber ?? (form.direction === 'sale' ? vendor?.vatNumber : undefined),
    ...(foreign && { rate: { ...foreign, forDate: form.date ?? undefined } }),
  };
}

function defaultPayer({ hints }: EventForm, credited?: OpenInvoice): Payer {
  return hints?.awaitsPayment || (credited && !hints?.paidBy && hints?.kind !== 'receipt') ? 'unpaid' : 'firm';
}

function missingFacts({ form }: EventFacts, chosen: Chosen, treatment: Treatment, payer: Payer): Refusal[] {
  if (needsBuyerVatNumber(treatment) && !parseBuyerNumber(form.vatNumber ?? '')) return [refuse.noBuyerVatNumber()];
  const allPrivate = chosen.category.id === 'private' && !form.splits?.length && !form.rows;
  return allPrivate && payer === 'private' ? [refuse.privatePaidPrivately()] : [];
}

function extraFields(
  facts: EventFacts,
  { category }: Chosen,
  treatment: Treatment,
  payer: Payer,
  price?: Price,
): ExtraField[] {
  const { form, context } = facts;
  const foreign = form.currency !== 'SEK';
  const paid = payer !== 'unpaid';
  const paidLater = paid && form.hints?.awaitsPayment && context.company.method === 'cash';
  const asked: Record<ExtraField, unknown> = {
    rate: foreign,
    paidSek: foreign && paid,
    persons: category.representation,
    shortLived: category.assetAccount && isAboveEquipmentLimit(facts, price?.value ?? 0),
    reverseRate: isReverseCharged(treatment),
    dueDate: !paid,
    credits: (form.total ?? 0) < 0 && context.invoices.some(({ direction }) => direction === form.direction),
    vatNumber: needsBuyerVatNumber(treatment),
    bookOn: form.bookOn || (paidLater && !isBookedWhenInvoiced(treatment)),
  };
  return (Object.keys(asked) as ExtraField[]).filter((field) => asked[field]);
}

function defaultText({ direction, total, invoiceNumber, splits }: EventForm, { category, origin }: Chosen): string {
  const what = direction === 'sale' ? 'Försäljning' : origin === 'default' ? 'Inköp' : category.name.sv;
  const kind = (total ?? 0) < 0 ? 'kreditering' : invoiceNumber && 'faktura';
  return `${what}${splits?.length ? ' m.m.' : ''}${kind ? `, ${kind} ${invoiceNumber ?? ''}` : ''}`.trim();
}

type Unpaid = Pick<Invoice, 'text' | 'kept' | 'credits' | 'foreign'>;

/** Rows edited by hand make an unpaid invoice only while they keep the debt or the claim. */
function invoiceOf({ form, context, date }: EventFacts, all: readonly Row[], unpaid: Unpaid): Invoice | undefined {
  const { direction, currency, dueDate, invoiceNumber } = form;
  const account = payerAccount('unpaid', direction, context.company.form);
  const rows = all.filter((row) => row.account !== account);
  const owed = rows.reduce((total, row) => total + row.amount, 0);
  if (owed === 0) return undefined;
  const sek = direction === 'purchase' ? owed : -owed;
  const total = currency === 'SEK' ? sek : (form.total ?? 0);
  const counterparty = form.counterparty.trim();
  return { direction, counterparty, date, dueDate, invoiceNumber, currency, total, sek, rows, ...unpaid };
}

export function proposeEvent(given: EventForm, context: ProposalContext): Proposal {
  const credited = creditedInvoice(given, context.invoices);
  const form = completed(given, context, credited);
  const date = form.date ?? context.today;
  const facts: EventFacts = { form, context, date, registered: isVatRegistered(context.company, date) };
  const chosen = chooseCategory(form, context);
  const treatment = chooseTreatment(form, chosen, context);
  const payer = form.payer ?? defaultPayer(form, credited);
  const text = form.text?.trim() || defaultText(form, chosen);
  const known = {
    date: form.bookOn ?? form.date,
    text,
    counterparty: form.counterparty.trim(),
    lead: eventLead(form, chosen, treatment),
    treatment,
    chosen,
    payer,
  };
  const stopped = (blocker: Refusal): Proposal => ({
    ...known,
    rows: form.rows ?? [],
    why: eventWhy(facts, chosen, treatment, []),
    blockers: [blocker],
    warnings: [],
    asks: extraFields(facts, chosen, treatment, payer),
  });
  if (treatment === 'not-bookable') return stopped(refuse.notBookable());

  const priced = priceOf(form, treatment, payer);
  // Rows in kronor that were written by hand need no total beside them.
  if (isRefusal(priced) && !(form.rows && priced.reason === 'noTotal')) return stopped(priced);
  const price = isRefusal(priced) ? undefined : priced;
  const rows = form.rows ?? (price ? eventRows(facts, chosen, treatment, payer, price) : []);
  if (isRefusal(rows)) return stopped(rows);

  const foreign = price?.foreign;
  const waits = context.company.method === 'cash' && !isBookedWhenInvoiced(treatment);
  const unpaid = { text, foreign, credits: credited?.id, kept: credited ? !credited.booked : waits };
  const invoice = payer === 'unpaid' ? invoiceOf(facts, rows, unpaid) : undefined;
  const why = form.rows ? BECAUSE.byHand : eventWhy(facts, chosen, treatment, rows);
  return {
    ...known,
    rows,
    why: invoice?.kept ? BECAUSE.kept : why,
    blockers: missingFacts(facts, chosen, treatment, payer),
    warnings: eventWarnings(facts, chosen, treatment, payer),
    asks: extraFields(facts, chosen, treatment, payer, price),
    invoice,
    details: {
      ...(foreign && { foreign }),
      ...(price && !form.rows && { total: price.paid }),
      ...(form.invoiceNumber && { invoiceNumber: form.invoiceNumber }),
    },
  };
}
