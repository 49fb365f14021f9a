import { type Scope, today } from '@bookkeeping/books/books';
import { chartOf, companyOf } from '@bookkeeping/books/queries/settings';
import { getVerification, listVerifications } from '@bookkeeping/books/queries/verifications';
import { listYears } from '@bookkeeping/books/queries/years';
import { addDays, isIsoDate } from '@bookkeeping/ledger/dates';
import type { DocumentFields } from '@bookkeeping/ledger/document-fields';
import type { Verification } from '@bookkeeping/ledger/entry/posting';
import { formatAmount } from '@bookkeeping/ledger/money';
import { DUPLICATE_DAYS } from '@bookkeeping/ledger/proposal/event-warnings';
import type { EventForm, Form } from '@bookkeeping/ledger/proposal/form';
import { formFromDocument } from '@bookkeeping/ledger/proposal/from-document';
import type { ProposalContext } from '@bookkeeping/ledger/proposal/proposal';
import { memoryKeys } from '@bookkeeping/ledger/proposal/vendor-memory';
import { listVatPeriods, wasFiled } from '../filing/vat-periods.ts';
import { unpaidInvoices } from '../invoices/invoices.ts';
import { findVendor } from '../vendors/vendors.ts';

const MOST_NEARBY = 200;

async function nearby(scope: Scope, form: Form): Promise<Verification[]> {
  const { date } = form;
  if (!date || !isIsoDate(date)) return [];
  if (form.kind === 'template')
    return listVerifications(scope, { period: { start: date, end: date } }, { limit: MOST_NEARBY });
  if (form.kind !== 'event' || !form.total) return [];
  const period = { start: addDays(date, -DUPLICATE_DAYS), end: addDays(date, DUPLICATE_DAYS) };
  return listVerifications(scope, { period, search: formatAmount(Math.abs(form.total)) }, { limit: MOST_NEARBY });
}

/** Changes exactly when the form needs its context loaded again, so it serves as a cache key. */
export function contextKey(form: Form): string {
  return JSON.stringify([form.kind, form.date, ...(form.kind === 'event' ? [form.total, ...memoryKeys(form)] : [])]);
}

/** What `propose` needs for a form. For a correction, the books are seen without the verification that it `corrects`. */
export async function loadContext(scope: Scope, form: Form, corrects?: string): Promise<ProposalContext> {
  const original = corrects === undefined ? undefined : await getVerification(scope, corrects);
  return {
    company: await companyOf(scope),
    chart: await chartOf(scope),
    years: await listYears(scope),
    today: today(scope),
    filedPeriods: (await listVatPeriods(scope)).filter(wasFiled).map(({ period }) => period),
    vendor: form.kind === 'event' ? await findVendor(scope, form) : undefined,
    nearby: (await nearby(scope, form)).filter(
      ({ id, reverses, reversedBy }) => id !== corrects && !reverses && !reversedBy,
    ),
    invoices: form.kind === 'event' || form.kind === 'payment' ? await unpaidInvoices(scope, original) : [],
  };
}

/** The form for what a reader found, with the name that the books know the vendor by. */
export async function formForDocument(scope: Scope, fields: DocumentFields): Promise<EventForm> {
  const company = await companyOf(scope);
  return formFromDocument(fields, { company, vendor: await findVendor(scope, formFromDocument(fields, { company })) });
}
