import type { Books } from '@bookkeeping/books/books';
import { coverageWith, post } from '@bookkeeping/books/post';
import { balancesAt } from '@bookkeeping/books/queries/balances';
import { listVerifications } from '@bookkeeping/books/queries/verifications';
import { type Period, periodKey } from '@bookkeeping/ledger/dates';
import { blankEvent } from '@bookkeeping/ledger/proposal/form';
import { describe, expect, test } from 'vitest';
import { book, newBooks, posting, YEAR_2026 } from '../../../../test-support/books.ts';
import { workedYear } from '../../../../test-support/worked-years.ts';
import { updateCompany } from '../companies.ts';
import { createDraft } from '../drafts/drafts.ts';
import { vatReturnOf } from '../reports/vat-return.ts';
import { fileVat, vatPeriodStatus } from './file-vat.ts';
import { checkVatPeriod } from './vat-checks.ts';
import { vatOutlook } from './vat-outlook.ts';
import { listVatPeriods, setFirstVatPeriodEnd } from './vat-periods.ts';

const Q1 = { start: '2026-01-01', end: '2026-03-31' };
const Q4 = { start: '2026-10-01', end: '2026-12-31' };
const sale = (date: string) => posting(date, { 1930: 12_500_00, 3001: -10_000_00, 2611: -2500_00 });
const file = (books: Books, period: Period) => fileVat(books, { id: books.host.randomId(), period });
const states = async (books: Books) => (await listVatPeriods(books)).map(({ state }) => state);
const keys = async (books: Books) => (await listVatPeriods(books)).map(({ period }) => periodKey(period));

function settlement(date: string, amounts: Record<number, number>) {
  const rows = Object.entries(amounts).map(([account, amount]) => ({ account: Number(account), amount }));
  return posting(date, {}, { kind: 'vatSettlement', text: 'Moms', rows });
}

async function lastRows(books: Books) {
  const [last] = await listVerifications(books, {}, { limit: 1 });
  return Object.fromEntries(last?.rows.map(({ account, amount }) => [account, amount]) ?? []);
}

describe('filing', () => {
  test('empties the VAT accounts, with box 49 on 2650 and the öre on 3740', async () => {
    const books = await newBooks();
    await book(
      books,
      posting('2026-10-05', { 1930: 125_003_75, 3001: -100_003_00, 2611: -25_000_75 }),
      posting('2026-11-05', { 4535: 1001_60, 2645: 250_40, 2614: -250_40, 1930: -1001_60 }),
      posting('2026-12-05', { 6110: 16_403_60, 2641: 4100_90, 1930: -20_504_50 }),
    );
    expect((await vatOutlook(books)).next).toMatchObject({ state: 'open', due: '2027-02-12', toPay: 20_899_00 });
    await file(books, Q4);
    expect(await lastRows(books)).toEqual({
      2611: 25_000_75,
      2614: 250_40,
      2641: -4100_90,
      2645: -250_40,
      2650: -20_899_00,
      3740: -85,
    });
    expect((await vatReturnOf(books, Q4)).boxes).toEqual({
      '05': 100_003,
      21: 1001,
      10: 25_000,
      30: 250,
      48: 4351,
      49: 20_899,
    });
    expect((await vatOutlook(books)).next).toMatchObject({ state: 'filed', period: Q4 });
    await book(books, posting('2026-12-31', { 2650: 20_899_00, 1930: -20_899_00 }));
    expect((await vatOutlook(books)).next).toMatchObject({ state: 'running' });
  });

  test('a late receipt marks the period as changed, and filing again books only the difference', async () => {
    const books = await newBooks();
    await book(books, sale('2026-02-01'));
    await file(books, Q1);
    await file(books, Q1);
    await book(books, posting('2026-03-20', { 5410: 1479_20, 2641: 369_80, 1930: -1849_00 }));
    expect(await vatPeriodStatus(books, Q1)).toMatchObject({ state: 'changed', toPay: -369_00 });
    await file(books, Q1);
    expect(await lastRows(books)).toEqual({ 2641: -369_80, 2650: 369_00, 3740: 80 });
    const { state, filings } = await vatPeriodStatus(books, Q1);
    expect([state, ...filings.map(({ act }) => act.boxes['49'])]).toEqual(['filed', 2500, 2131]);
  });

  test('a correction that turns a payment into a refund moves it to 1650', async () => {
    const books = await newBooks();
    await book(books, sale('2026-02-01'));
    await file(books, Q1);
    await book(books, posting('2026-03-20', { 5410: 12_000_00, 2641: 3000_00, 1930: -15_000_00 }));
    await file(books, Q1);
    expect(await lastRows(books)).toEqual({ 1650: 500_00, 2641: -3000_00, 2650: 2500_00 });
  });

  test('an empty period is filed with no verification; a running or changed one is refused', async () => {
    const books = await newBooks();
    await file(books, Q1);
    expect([await states(books), await listVerifications(books, {})]).toEqual([
      ['filed', 'open', 'open', 'open', 'running'],
      [],
    ]);
    await expect(file(books, { start: '2027-01-01', end: '2027-03-31' })).rejects.toThrow('cannot be filed before');
    await book(books, sale('2026-12-01'));
    await expect(fileVat(books, { id: 'stale', period: Q4, boxes: { 49: 0 } })).rejects.toThrow('has changed');
  });

  test('a period in a closed year is settled on the first open day', async () => {
    const books = await newBooks();
    await book(books, sale('2026-12-01'));
    const act = { kind: 'closing', covers: await coverageWith(books, 'closing', YEAR_2026, []) } as const;
    await books.write((tx) => post(tx, { id: 'closing', postings: [], act, year: YEAR_2026 }));
    await file(books, Q4);
    expect((await listVerifications(books, {}))[0]).toMatchObject({ date: '2027-01-01', kind: 'vatSettlement' });
    expect((await states(books)).slice(3)).toEqual(['filed', 'running']);
  });
});

describe('settlements from another program', () => {
  test('are not made twice, and a late receipt books only its own VAT', async () => {
    const { books, year } = await workedYear('sole-2026', { withoutResult: true });
    const before = await balancesAt(books, year, year.end);
    await file(books, Q4);
    expect(await balancesAt(books, year, year.end)).toEqual(before);
    await book(books, posting('2026-12-20', { 6110: 100_00, 2641: 25_00, 1930: -125_00 }));
    await file(books, Q4);
    expect(await lastRows(books)).toEqual({ 2641: -25_00, 2650: 25_00 });
  });

  test('dated the day of filing, they belong to the earliest period that they empty', async () => {
    const books = await newBooks();
    await book(
      books,
      sale('2026-02-01'),
      sale('2026-04-10'),
      settlement('2026-05-12', { 2611: 2500_00, 2650: -2500_00 }),
    );
    expect((await states(books)).slice(0, 2)).toEqual(['filed', 'open']);
  });

  test('one that shares its verification with a sale still settles the period, and is named', async () => {
    const books = await newBooks();
    const rows = [...sale('2026-03-31').rows, ...settlement('2026-03-31', { 2611: 5000_00, 2650: -5000_00 }).rows];
    await book(books, sale('2026-02-01'), posting('2026-03-31', {}, { rows }));
    const { boxes, report } = await vatReturnOf(books, Q1);
    expect([boxes['10'], (await states(books))[0]]).toEqual([5000, 'filed']);
    expect(report.notes).toMatchObject([{ level: 'info', text: { en: expect.stringContaining('Ver. 2') } }]);
  });

  test('D 2611 C 1650 lowers box 10, or is named as left out', async () => {
    const adjusted = await newBooks();
    await book(adjusted, sale('2026-02-01'), posting('2026-02-10', { 2611: 500_00, 1650: -500_00 }));
    expect((await vatReturnOf(adjusted, Q1)).boxes['10']).toBe(2000);

    const books = await newBooks();
    await book(books, sale('2026-02-01'), settlement('2026-02-10', { 2611: 500_00, 1650: -500_00 }));
    const { found } = await checkVatPeriod(books, Q1);
    expect(found.map(({ text }) => text.en)).toEqual([
      expect.stringMatching(/^Ver\. 2, “Moms”, moves 500,00.* left out/),
    ]);
    expect((await states(books))[0]).toBe('open');
  });
});

describe('periods', () => {
  test('quarters follow the calendar across a broken year, and filing makes the year that one ends in', async () => {
    const books = await newBooks({}, { start: '2025-05-01', end: '2026-04-30' });
    await book(books, sale('2026-04-10'));
    const straddling = { start: '2026-04-01', end: '2026-06-30' };
    expect((await keys(books))[0]).toBe('2025-04-01..2025-06-30');
    await file(books, straddling);
    expect((await listVerifications(books, {}))[0]).toMatchObject({
      date: '2026-06-30',
      year: { start: '2026-05-01' },
    });
  });

  test('the running period shows also before its fiscal year is made', async () => {
    const { books } = await workedYear('ab-2025-26');
    expect(await vatOutlook(books)).toMatchObject({ next: { period: { start: '2027-01-01' } }, waiting: [] });
    expect((await checkVatPeriod(books, Q4)).found[0]?.text.en).toContain('outside the fiscal years');
  });

  test('an extended first year is one yearly period, unless the registration split it', async () => {
    const books = await newBooks({ form: 'sole', vatPeriod: 'year' }, { start: '2025-09-15', end: '2026-12-31' });
    expect(await keys(books)).toEqual(['2025-09-15..2026-12-31', '2027-01-01..2027-12-31']);
    await setFirstVatPeriodEnd(books, '2025-12-31');
    expect((await keys(books)).slice(0, 2)).toEqual(['2025-09-15..2025-12-31', '2026-01-01..2026-12-31']);
  });

  test('a filed period keeps its dates when the length changes', async () => {
    const books = await newBooks();
    await file(books, Q1);
    await updateCompany(books, { vatPeriod: 'month' });
    expect((await keys(books)).slice(0, 2)).toEqual([periodKey(Q1), '2026-04-01..2026-04-30']);
  });

  test('before registration only reverse charge needs a return', async () => {
    const books = await newBooks({ vatRegistered: false, vatChanges: [{ from: '2026-11-15', registered: true }] });
    await book(books, posting('2026-02-05', { 4535: 1000_00, 6999: 250_00, 2614: -250_00, 1930: -1000_00 }));
    expect(await keys(books)).toEqual([periodKey(Q1), periodKey(Q4), '2027-01-01..2027-03-31']);
  });
});

test('the checks find a sale without its VAT and a buyer without a number', async () => {
  const books = await newBooks();
  await book(books, posting('2026-02-01', { 1930: 1500_00, 3001: -1000_00, 3308: -500_00 }));
  const { found } = await checkVatPeriod(books, Q1);
  expect(found).toMatchObject([
    { behind: { vatBoxes: expect.arrayContaining(['05', '10']) } },
    { remedy: 'buyerNumbers' },
  ]);
});

test("the checks find drafts in the period, and unpaid invoices in the year's last one", async () => {
  const books = await newBooks({ method: 'cash' });
  await createDraft(books, { form: blankEvent('purchase', '2026-03-31') });
  await createDraft(books, { form: blankEvent('purchase', '2026-04-01') });
  await createDraft(books, { form: blankEvent('sale', '2026-02-01'), status: 'kept' });
  const found = async (period: Period) => (await checkVatPeriod(books, period)).found.map(({ text }) => text.en);
  expect(await found(Q1)).toEqual([expect.stringMatching(/^One draft/)]);
  expect(await found(Q4)).toEqual([expect.stringMatching(/^One invoice was unpaid/)]);
});
