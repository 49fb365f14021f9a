import type { Scope, Writing } from '@bookkeeping/books/books';
import { listItems } from '@bookkeeping/books/items';
import { post } from '@bookkeeping/books/post';
import type { Period } from '@bookkeeping/ledger/dates';
import type { Posting } from '@bookkeeping/ledger/entry/posting';
import { afterSteps, withoutCancelled } from '@bookkeeping/ledger/invoice/invoice';
import { restatingPosting, undoingPosting, unpaidPosting } from '@bookkeeping/ledger/invoice/year-end';
import type { Decimal } from '@bookkeeping/ledger/money';
import { equipmentTags } from '@bookkeeping/ledger/proposal/propose';
import { INVOICES, stepSources, stepsOf, type UnpaidInvoice, unpaidInvoices } from './invoices.ts';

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

/** The foreign invoices as they stood on a year's last day, also those that have been paid since. */
export async function foreignAtYearEnd(scope: Scope, year: Period): Promise<UnpaidInvoice[]> {
  const items = (await listItems(scope, INVOICES, { status: ['approved'] })).filter(
    ({ value: { invoice } }) => invoice?.foreign && invoice.date <= year.end,
  );
  const allSteps = await stepsOf(
    scope,
    items.map(({ key }) => key),
  );
  const invoices = items.flatMap(({ key, value: { invoice, sources, attachments } }) => {
    const steps = allSteps.get(key) ?? [];
    const then = afterSteps(
      key,
      invoice,
      steps.filter(({ date }) => date <= year.end),
    );
    return then && then.remaining !== 0 ? [{ ...then, steps, sources, attachments }] : [];
  });
  return withoutCancelled(invoices);
}

function withSources(posting: Posting | undefined): Posting | undefined {
  return posting && { ...posting, sources: stepSources(posting.details?.invoiceSteps) };
}

/** What `restateForeignInvoices` would book. */
export async function previewRestating(scope: Scope, year: Period, rates: YearEndRates): Promise<Posting | undefined> {
  return withSources(restatingPosting(await foreignAtYearEnd(scope, year), rates, scope.host.randomId(), year.end));
}

/** Run it after `bookUnpaidAtYearEnd`. Doing it again books only the difference. */
export async function restateForeignInvoices(
  tx: Writing,
  year: Period,
  rates: YearEndRates,
): Promise<Posting | undefined> {
  const invoices = await foreignAtYearEnd(tx, year);
  const restating = withSources(restatingPosting(invoices, rates, tx.host.randomId(), year.end));
  const undoing = withSources(undoingPosting(invoices, rates, tx.host.randomId(), year.end));
  for (const posting of [restating, undoing]) {
    if (posting) await post(tx, { id: tx.host.randomId(), postings: [posting] });
  }
  return restating;
}
