import { readFileSync } from 'node:fs';
import { openingOf } from '@bookkeeping/books/queries/balances';
import { paymentForm } from '@bookkeeping/ledger/invoice/payment';
import { fromDecimal } from '@bookkeeping/ledger/money';
import { blankEvent, type Form } from '@bookkeeping/ledger/proposal/form';
import type { Payer } from '@bookkeeping/ledger/proposal/payer';
import { templateForm } from '@bookkeeping/ledger/template/templates';
import { approveDraft } from '@bookkeeping/workflows/drafts/approve';
import { startCorrection } from '@bookkeeping/workflows/drafts/corrections';
import { fileVat } from '@bookkeeping/workflows/filing/file-vat';
import { listVatPeriods } from '@bookkeeping/workflows/filing/vat-periods';
import { unpaidInvoices } from '@bookkeeping/workflows/invoices/invoices';
import { bookUnpaidAtYearEnd } from '@bookkeeping/workflows/invoices/year-end';
import { saveOpening } from '@bookkeeping/workflows/years/opening';
import Papa from 'papaparse';
import { newBooks } from './books.ts';
import { enter, inCurrency } from './proposals.ts';
import { ANSWERS, type Answer } from './worked-year-answers.ts';
import { type WorkedYear, type WorkedYearName, workedYear, workedYearPath } from './worked-years.ts';

type Column =
  'ver' | 'date' | 'kind' | 'text' | 'counterparty' | 'amount' | 'currency' | 'rate' | 'vat' | 'paid' | 'bank';
type Event = Record<Column | 'customer_vat' | 'refers_to', string>;

const PAYERS: Record<string, Payer> = { obetald: 'unpaid', 'privat kort': 'private', 'privata kontanter': 'private' };

function formOf(event: Event, answer: Answer = { event: {} }): Form {
  const { date, counterparty, currency } = event;
  const total = fromDecimal(event.amount) ?? null;
  const printed = event.vat
    .split(' ')
    .filter(Boolean)
    .map((line) => line.split(':'));
  const vatLines = printed.map(([rate, amount = '']) => ({ rate: Number(rate), amount: fromDecimal(amount) ?? null }));
  if ('template' in answer) {
    const vat = Object.fromEntries(vatLines.map(({ rate, amount }) => [`vat${rate}`, amount]));
    const amount = event.bank ? total : undefined;
    return { ...templateForm(answer.template, date, { amount, ...vat, ...answer.values }), counterparty };
  }
  return {
    ...blankEvent(event.kind === 'sale' || event.kind === 'none' ? 'sale' : 'purchase', date),
    counterparty,
    total,
    vatLines,
    currency,
    payer: PAYERS[event.paid] ?? 'firm',
    ...(event.rate && inCurrency(currency, event.rate)),
    ...(currency !== 'SEK' && { paidSek: fromDecimal(event.bank) }),
    vatNumber: event.customer_vat || undefined,
    ...answer.event,
  };
}

/**
 * Enters a year as its owner would, from its opening balances and its list of events, up to its last VAT return.
 * The first day's transfer and the closing entries are left to the guided year end.
 */
export async function enterYear(name: WorkedYearName): Promise<WorkedYear> {
  const { books: imported, year, expected } = await workedYear(name);
  const { form, method } = expected.company;
  const books = await newBooks({ form, method }, year);
  await saveOpening(books, year, (await openingOf(imported, year)).balances);
  const ids = new Map<string, string>();

  async function fileUpTo(date: string): Promise<void> {
    for (const { period } of await listVatPeriods(books)) {
      if (period.end <= date) await fileVat(books, { id: books.host.randomId(), period });
    }
  }

  async function enterEvent(event: Event): Promise<unknown> {
    const answer = ANSWERS[name][event.ver];
    const all = await unpaidInvoices(books);
    const theirs = all.filter(({ counterparty }) => counterparty === event.counterparty);
    const known = theirs.some(({ total }) => total === fromDecimal(event.amount));
    if (event.kind === 'opening') return;
    if (event.kind === 'vat-settlement') return event.date === year.end ? undefined : fileUpTo(event.date);
    // The year end books these, and a correction's own reversal comes with its right version.
    if (event.kind === 'closing' || (known && event.paid === 'obetald') || (event.kind === 'correction' && !answer))
      return;
    if (event.kind === 'correction') {
      return approveDraft(books, await startCorrection(books, ids.get(event.refers_to) ?? ''), formOf(event, answer));
    }
    const pays = !answer && (event.kind === 'payment' || known);
    const filled = pays ? paymentForm(theirs, all, event.date, fromDecimal(event.bank)) : formOf(event, answer);
    return ids.set(event.ver, await enter(books, filled));
  }

  const csv = readFileSync(workedYearPath(name, 'events.csv'), 'utf8');
  for (const event of Papa.parse<Event>(csv, { header: true, skipEmptyLines: true }).data) await enterEvent(event);

  await books.write((tx) => bookUnpaidAtYearEnd(tx, year));
  await fileUpTo(year.end);
  return { books, year, expected };
}
