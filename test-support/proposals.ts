import type { Books } from '@bookkeeping/books/books';
import { buildChart } from '@bookkeeping/ledger/chart/chart';
import type { Company } from '@bookkeeping/ledger/company';
import type { Row } from '@bookkeeping/ledger/entry/row';
import { blankEvent, type EventForm, type Form } from '@bookkeeping/ledger/proposal/form';
import type { ProposalContext } from '@bookkeeping/ledger/proposal/proposal';
import { boxAmount } from '@bookkeeping/ledger/vat/boxes';
import { bookForm } from '@bookkeeping/workflows/drafts/approve';
import type { NewDraft } from '@bookkeeping/workflows/drafts/drafts';
import { EXAMPLE_AB, YEAR_2026 } from './books.ts';

const chart = buildChart();

/** Empty books with the year 2026 open, on 6 January 2027. */
export function context(company: Partial<Company> = {}, more: Partial<ProposalContext> = {}): ProposalContext {
  const years = [{ ...YEAR_2026, closed: false }];
  const empty = { filedPeriods: [], nearby: [], invoices: [] };
  return { company: { ...EXAMPLE_AB, ...company }, chart, years, today: '2027-01-06', ...empty, ...more };
}

/** `vat` is the printed VAT by rate: `purchase(12500, { 25: 2500 })`. */
export function purchase(total: number, vat: Record<number, number> = {}, more: Partial<EventForm> = {}): EventForm {
  const vatLines = Object.entries(vat).map(([rate, amount]) => ({ rate: Number(rate), amount }));
  return { ...blankEvent('purchase', '2026-03-04'), counterparty: 'Kontorsbolaget', total, vatLines, ...more };
}

export function sale(total: number, vat: Record<number, number> = {}, more: Partial<EventForm> = {}): EventForm {
  return purchase(total, vat, { direction: 'sale', counterparty: 'Kunden AB', ...more });
}

export function inCurrency(currency: string, rate: string): Partial<EventForm> {
  return { currency, rate: { currency, rate, manual: true } };
}

function sums(amounts: [key: string | number, amount: number][]): Record<string, number> {
  const totals: Record<string, number> = {};
  for (const [key, amount] of amounts) totals[key] = (totals[key] ?? 0) + amount;
  return Object.fromEntries(Object.entries(totals).filter(([, total]) => total !== 0));
}

export function byAccount(rows: readonly Row[]): Record<string, number> {
  return sums(rows.map(({ account, amount }) => [account, amount]));
}

/** In öre. */
export function byBox(rows: readonly Row[]): Record<string, number> {
  return sums(
    rows.flatMap(({ vatBox, vatBase, amount }) => (vatBox ? [[vatBox, boxAmount(vatBox, vatBase ?? amount)]] : [])),
  );
}

/** Approves a form, and gives the id of its verification or of the invoice that was kept. */
export async function enter(books: Books, form: Form, more: Partial<NewDraft> = {}): Promise<string> {
  const approval = await books.write((tx) => bookForm(tx, { form, ...more }));
  return approval.kind === 'booked' ? approval.verificationId : approval.invoiceId;
}
