import type { Scope, Writing } from '@bookkeeping/books/books';
import { post } from '@bookkeeping/books/post';
import type { Period } from '@bookkeeping/ledger/dates';
import type { Posting } from '@bookkeeping/ledger/entry/posting';
import { restatingPosting, unpaidPosting } from '@bookkeeping/ledger/invoice/year-end';
import type { Decimal } from '@bookkeeping/ledger/money';
import { equipmentTags } from '@bookkeeping/ledger/proposal/propose';
import { stepSources, type UnpaidInvoice, unpaidInvoices } from './invoices.ts';

/** SEK per unit on the year's last day, by currency. */
export type YearEndRates = Readonly<Record<string, Decimal | undefined>>;

/** The first verification of a kept invoice also books its draft and its document. */
export function firstSources({ steps, booked, sources }: UnpaidInvoice): readonly string[] {
  return steps.length === 0 && !booked ? sources : [];
}

export function yearEndPosting(scope: Scope, invoice: UnpaidInvoice, year: Period): Posting {
  const posting = unpaidPosting(invoice, scope.host.randomId(), year.end);
  const sources = [...firstSources(invoice), ...stepSources(posting.details?.invoiceSteps)];
  return { ...posting, sources, attachments: invoice.attachments, tags: equipmentTags(posting.rows) };
}

/** The cash method's invoices that are unpaid and not yet in the books at a year's end. */
export async function unbookedAtYearEnd(scope: Scope, year: Period): Promise<UnpaidInvoice[]> {
  return (await unpaidInvoices(scope)).filter(({ booked, date }) => !booked && date <= year.end);
}

/** Books each of them on the year's last day, with its VAT. Doing it again books only new ones. */
export async function bookUnpaidAtYearEnd(tx: Writing, year: Period): Promise<Posting[]> {
  const postings = (await unbookedAtYearEnd(tx, year)).map((invoice) => yearEndPosting(tx, invoice, year));
  if (postings.length > 0) await post(tx, { id: tx.host.randomId(), postings });
  return postings;
}

/** The unpaid foreign invoices to restate. One with a step after the year has had its difference booked there. */
export async function foreignAtYearEnd(scope: Scope, year: Period): Promise<UnpaidInvoice[]> {
  return (await unpaidInvoices(scope)).filter(
    ({ foreign, date, steps }) => foreign && date <= year.end && steps.every((step) => step.date <= year.end),
  );
}

/** What `restateForeignInvoices` would book. */
export async function previewRestating(scope: Scope, year: Period, rates: YearEndRates): Promise<Posting | undefined> {
  const posting = restatingPosting(await foreignAtYearEnd(scope, year), rates, scope.host.randomId(), year.end);
  return posting && { ...posting, sources: stepSources(posting.details?.invoiceSteps) };
}

/** Run it after `bookUnpaidAtYearEnd`. Doing it again books only the difference. */
export async function restateForeignInvoices(
  tx: Writing,
  year: Period,
  rates: YearEndRates,
): Promise<Posting | undefined> {
  const posting = await previewRestating(tx, year, rates);
  if (posting) await post(tx, { id: tx.host.randomId(), postings: [posting] });
  return posting;
}
