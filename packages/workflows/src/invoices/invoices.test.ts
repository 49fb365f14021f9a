import type { Books } from '@bookkeeping/books/books';
import { listVerifications } from '@bookkeeping/books/queries/verifications';
import type { Period } from '@bookkeeping/ledger/dates';
import { paymentForm } from '@bookkeeping/ledger/invoice/payment';
import type { EventForm } from '@bookkeeping/ledger/proposal/form';
import * as fc from 'fast-check';
import { expect, test } from 'vitest';
import { newBooks, YEAR_2026 } from '../../../../test-support/books.ts';
import { byAccount, byBox, enter, inCurrency, purchase, sale } from '../../../../test-support/proposals.ts';
import { createYear } from '../companies.ts';
import { approveDraft } from '../drafts/approve.ts';
import { reverseVerification, startCorrection } from '../drafts/corrections.ts';
import { countDrafts } from '../drafts/drafts.ts';
import { unpaidInvoices, withdrawInvoice } from './invoices.ts';
import { bookUnpaidAtYearEnd, restateForeignInvoices } from './year-end.ts';

const unpaid = { payer: 'unpaid', dueDate: '2026-04-03' } as const;
const bill = purchase(125000, { 25: 25000 }, unpaid);
const PAID = { 6110: 100000, 2641: 25000, 1930: -125000 };
const YEAR_2027 = { start: '2027-01-01', end: '2027-12-31' };

const rowsOf = async (books: Books, year?: Period) =>
  (await listVerifications(books, { year })).flatMap(({ rows }) => rows);
const totals = async (books: Books, year?: Period) => byAccount(await rowsOf(books, year));
const left = async (books: Books) => (await unpaidInvoices(books)).map(({ remaining }) => remaining);

async function payAll(books: Books, paidSek?: number, date = '2026-04-01'): Promise<string> {
  const all = await unpaidInvoices(books);
  return enter(books, paymentForm(all, all, date, paidSek));
}

async function booksWith(method: 'cash' | 'invoice', ...forms: EventForm[]): Promise<Books> {
  const books = await newBooks({ method });
  for (const form of forms) await enter(books, form);
  return books;
}

test('the cash method books nothing until payment, and then the share that is paid, with the document', async () => {
  const books = await newBooks({ method: 'cash' });
  await enter(books, bill, { document: 'abc' });
  expect([await totals(books), await left(books), await countDrafts(books, ['draft'])]).toEqual([{}, [125000], 0]);
  await payAll(books, 25000);
  expect([await totals(books), await left(books)]).toEqual([{ 6110: 20000, 2641: 5000, 1930: -25000 }, [100000]]);
  expect(await listVerifications(books, {})).toMatchObject([{ date: '2026-04-01', attachments: ['abc'] }]);
});

test('part payments add up to the invoice under both methods', async () => {
  const parts = fc.array(fc.integer({ min: 1, max: 20000 }), { maxLength: 5 });
  await fc.assert(
    fc.asyncProperty(fc.constantFrom('cash' as const, 'invoice' as const), parts, async (method, amounts) => {
      const books = await booksWith(method, bill);
      for (const amount of amounts) await payAll(books, amount);
      await payAll(books);
      expect([await totals(books), await left(books)]).toEqual([PAID, []]);
    }),
    { numRuns: 12 },
  );
});

test.each(['cash', 'invoice'] as const)('%s: one payment settles two invoices less a credit note', async (method) => {
  const books = await booksWith(method, bill, purchase(-25000, { 25: -5000 }), {
    ...bill,
    total: 25000,
    vatLines: [{ rate: 25, amount: 5000 }],
  });
  await expect(payAll(books, 130000)).rejects.toMatchObject({ reason: 'paymentDiffers' });
  await payAll(books, 125000);
  expect([await totals(books), await left(books)]).toEqual([PAID, []]);
});

test.each(['cash', 'invoice'] as const)('%s: a full credit note leaves nothing', async (method) => {
  const books = await booksWith(method, bill, purchase(-125000, { 25: -25000 }));
  expect([await totals(books), await left(books)]).toEqual([{}, []]);
});

test.each(['cash', 'invoice'] as const)('%s: a reversed payment makes the invoice unpaid again', async (method) => {
  const books = await booksWith(method, bill);
  await reverseVerification(books, await payAll(books));
  expect([await left(books), await countDrafts(books, ['draft'])]).toEqual([[125000], 0]);
  await approveDraft(books, await startCorrection(books, await payAll(books)));
  expect([await totals(books), await left(books), await countDrafts(books, ['draft'])]).toEqual([PAID, [], 0]);
});

test('a paid invoice can change its account, but neither its amount nor be reversed', async () => {
  const books = await newBooks();
  const id = await enter(books, bill);
  await payAll(books, 25000);
  const later = { reason: 'invoiceHasLaterSteps' };
  await expect(reverseVerification(books, id)).rejects.toMatchObject(later);
  const draft = await startCorrection(books, id);
  await expect(approveDraft(books, draft, { ...bill, total: 125001 })).rejects.toMatchObject(later);
  await approveDraft(books, draft, { ...bill, category: 'consumables' });
  expect([(await totals(books))[5460], await left(books)]).toEqual([100000, [100000]]);
});

test('a reversed invoice is no longer unpaid, and a kept one can be a draft again', async () => {
  const books = await newBooks();
  await reverseVerification(books, await enter(books, bill));
  const cash = await newBooks({ method: 'cash' });
  await withdrawInvoice(cash, await enter(cash, bill));
  expect([await left(books), await left(cash), await countDrafts(cash, ['draft'])]).toEqual([[], [], 1]);
});

test.each([true, false])(
  'an invoice unpaid at New Year has its VAT in the old year, once (year end first: %s)',
  async (yearEndFirst) => {
    const books = await booksWith('cash', bill);
    await createYear(books, YEAR_2027);
    if (yearEndFirst) await books.write((tx) => bookUnpaidAtYearEnd(tx, YEAR_2026));
    await payAll(books, undefined, '2027-01-05');
    await books.write((tx) => bookUnpaidAtYearEnd(tx, YEAR_2026));
    expect(await totals(books, YEAR_2026)).toEqual({ 6110: 100000, 2641: 25000, 2440: -125000 });
    expect([await totals(books, YEAR_2027), await left(books)]).toEqual([{ 2440: 125000, 1930: -125000 }, []]);
  },
);

test('a foreign invoice is restated once, and its payment books the rest of the difference', async () => {
  const books = await booksWith(
    'invoice',
    sale(10000, {}, { ...unpaid, ...inCurrency('EUR', '11'), vatNumber: 'DE399817265' }),
  );
  await createYear(books, YEAR_2027);
  for (const _ of [1, 2]) await books.write((tx) => restateForeignInvoices(tx, YEAR_2026, { EUR: '11.5' }));
  expect(await totals(books)).toEqual({ 1510: 115000, 3308: -110000, 3960: -5000 });
  await expect(payAll(books, undefined, '2027-01-05')).rejects.toMatchObject({ reason: 'noPaidSek' });
  await payAll(books, 112000, '2027-01-05');
  expect(await totals(books, YEAR_2027)).toEqual({ 1930: 112000, 1510: -115000, 7960: 3000 });
});

test.each(['cash', 'invoice'] as const)(
  '%s: one that is paid before the closing gives each year the same',
  async (method) => {
    const books = await booksWith(method, sale(10000, {}, { ...unpaid, ...inCurrency('USD', '11') }));
    await createYear(books, YEAR_2027);
    await payAll(books, 112000, '2027-01-05');
    for (const _ of [1, 2]) await books.write((tx) => restateForeignInvoices(tx, YEAR_2026, { USD: '11.5' }));
    expect(await totals(books, YEAR_2026)).toEqual({ 1510: 115000, 3305: -110000, 3960: -5000 });
    expect([await totals(books, YEAR_2027), await left(books)]).toEqual([
      { 1930: 112000, 1510: -115000, 3960: 3000 },
      [],
    ]);
  },
);

test('a bad debt lowers box 05 and the VAT by what was left', async () => {
  const books = await booksWith('invoice', sale(125000, { 25: 25000 }, unpaid));
  await payAll(books, 25000);
  const all = await unpaidInvoices(books);
  await enter(books, { ...paymentForm(all, all, '2026-09-01'), lost: true });
  expect(await totals(books)).toEqual({ 1930: 25000, 3001: -100000, 2611: -5000, 6351: 80000 });
  expect([byBox(await rowsOf(books)), await left(books)]).toEqual([{ '05': 20000, 10: 5000 }, []]);
});
