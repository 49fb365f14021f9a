import { post } from '@bookkeeping/books/post';
import { describe, expect, test } from 'vitest';
import { book, newBooks, posting, YEAR_2026 } from '../../../../test-support/books.ts';
import { createYear } from '../companies.ts';
import { taxFiles } from '../filing/tax-files.ts';
import { balanceSheetOf, incomeStatementOf } from './statements.ts';
import { ink2FormOf, neFormOf } from './tax-forms.ts';
import { setTaxInputs } from './tax-inputs.ts';
import { yearSoFar } from './year-so-far.ts';

const YEAR_2027 = { start: '2027-01-01', end: '2027-12-31' };
const ADDRESS = { postalCode: '111 22', town: 'Stockholm' };
const SOLE = { form: 'sole', orgNumber: '198112189876', ...ADDRESS } as const;
const sale = (date: string, kronor: number) => posting(date, { 1930: kronor * 100, 3001: -kronor * 100 });
const cost = (date: string, account: number, kronor: number) =>
  posting(date, { [account]: kronor * 100, 1930: -kronor * 100 });

describe('NE', () => {
  test('page 2 follows from the result and what the owner types', async () => {
    const books = await newBooks(SOLE);
    await book(books, sale('2026-03-01', 402_000), cost('2026-03-02', 6072, 2000));
    await setTaxInputs(books, YEAR_2026, { amounts: { R40: 90_000, R41: 85_000 } });
    const { pageTwo } = await neFormOf(books, YEAR_2026);
    expect(pageTwo).toMatchObject({ R12: 400_000, R13: 2000, R42: 407_000, R43: 101_750, R47: 305_250 });
    expect((await yearSoFar(books, YEAR_2026)).setAside).toBe(171_200_00);
  });

  test('a typed zero wins over a proposal, until it is taken away', async () => {
    const books = await newBooks(SOLE);
    await book(books, sale('2026-03-01', 100_000));
    await setTaxInputs(books, YEAR_2026, { amounts: { R43: 0 } });
    expect((await neFormOf(books, YEAR_2026)).pageTwo.R47).toBe(100_000);
    await setTaxInputs(books, YEAR_2026, { amounts: { R43: undefined }, answers: { passive: true } });
    expect((await neFormOf(books, YEAR_2026)).pageTwo.R47).toBe(80_000);
    await expect(setTaxInputs(books, YEAR_2026, { amounts: { R16: -1 } })).rejects.toThrow('R16');
  });

  test.each([
    [sale('2026-03-01', 100_000), { R40: 25_000 }],
    [cost('2026-03-01', 6110, 7000), { R24: 7000, R48: 7000 }],
  ])("last year's deduction or deficit is carried, into a year that says it is unchecked", async (entry, carried) => {
    const books = await newBooks(SOLE);
    await book(books, entry);
    await createYear(books, YEAR_2027);
    const { pageTwo, report } = await neFormOf(books, YEAR_2027);
    expect(pageTwo).toMatchObject(carried);
    expect(report.notes.map(({ text }) => text.en).join()).toContain('2027 have not been checked');
  });

  test('sales before the VAT registration are exempt', async () => {
    const vatChanges = [{ from: '2026-06-15', registered: true }];
    const books = await newBooks({ ...SOLE, vatRegistered: false, vatChanges });
    await book(books, sale('2026-06-14', 1000), sale('2026-06-15', 500));
    expect((await neFormOf(books, YEAR_2026)).pageOne).toMatchObject({ R1: 500, R2: 1000, R11: 1500 });
  });

  test.each([
    [
      cost('2026-03-01', 6110, -500),
      {},
      'R6 Övriga externa kostnader is negative, which Skatteverket does not accept. The cause is on account 6110.',
    ],
    [cost('2026-03-01', 9100, 500), {}, 'account 9100'],
    [sale('2026-03-01', 1000), { R34: 301 }, 'at most 300 kr'],
  ])('a form that cannot be filed says why', async (entry, amounts, reason) => {
    const books = await newBooks(SOLE);
    await book(books, entry);
    await setTaxInputs(books, YEAR_2026, { amounts });
    await expect(taxFiles(books, 'ne', YEAR_2026)).rejects.toThrow(reason);
  });
});

describe('INK2', () => {
  test('booking the tax does not change it', async () => {
    const books = await newBooks();
    await book(books, sale('2026-03-01', 332_007), cost('2026-03-02', 6072, 2000));
    expect(await ink2FormOf(books, YEAR_2026)).toMatchObject({ corporateTax: 68_392_00, bookedTax: 0 });
    await book(books, posting('2026-12-31', { 8910: 68_392_00, 2512: -68_392_00 }));
    const form = await ink2FormOf(books, YEAR_2026);
    expect(form).toMatchObject({ corporateTax: 68_392_00, ink2r: { 7450: 261_615 }, main: { 7104: 332_007 } });
    expect(form.report.notes).toEqual([]);
  });

  test('a deficit lowers the next year, and a fund from 2020 comes back at 104 %', async () => {
    const books = await newBooks();
    const act = { kind: 'opening', opening: { balances: { 1930: 100_000_00, 2120: -100_000_00 } } } as const;
    await books.write((tx) => post(tx, { id: 'opening', postings: [], act, year: YEAR_2026 }));
    await book(
      books,
      posting('2026-12-31', { 2120: 100_000_00, 8819: -100_000_00 }),
      cost('2026-03-02', 6110, 116_550),
    );
    expect((await ink2FormOf(books, YEAR_2026)).ink2s).toEqual({ 7750: 16_550, 7654: 2550, 7665: 4000, 7770: 10_000 });
    await createYear(books, YEAR_2027);
    await book(books, sale('2027-01-02', 30_000));
    expect((await ink2FormOf(books, YEAR_2027)).ink2s).toEqual({ 7650: 30_000, 7763: 10_000, 7670: 20_000 });
  });

  test("a sole trader's equity account stops the form, and each form refuses the other company form", async () => {
    const books = await newBooks(ADDRESS);
    await book(books, cost('2026-03-01', 2013, 500));
    await expect(taxFiles(books, 'ink2', YEAR_2026)).rejects.toThrow('account 2013');
    await expect(neFormOf(books, YEAR_2026)).rejects.toThrow('for sole traders');
    await expect(taxFiles(books, 'ne', YEAR_2026)).rejects.toThrow('for sole traders');
    await expect(ink2FormOf(books, { ...YEAR_2026, end: '2026-06-30' })).rejects.toThrow('whole fiscal year');
  });
});

test('last year stands beside both statements, and its result is no part of this year', async () => {
  const books = await newBooks();
  await createYear(books, YEAR_2027);
  await book(books, sale('2026-01-05', 700), sale('2026-08-05', 300));
  await book(books, sale('2027-01-05', 200));
  const rows = ({ report }: { report: { sections: readonly { lines: readonly { cells: readonly unknown[] }[] }[] } }) =>
    report.sections.flatMap(({ lines }) =>
      lines.map(({ cells: [label, ...amounts] }) => [Object(label).sv, ...amounts]),
    );
  expect(rows(await incomeStatementOf(books, YEAR_2027))).toContainEqual(['Nettoomsättning', 200_00, 1000_00]);
  const january = await incomeStatementOf(books, { ...YEAR_2027, end: '2027-01-31' });
  expect(rows(january)).toContainEqual(['Nettoomsättning', 200_00, 700_00]);
  expect(rows(await balanceSheetOf(books, YEAR_2027))).toEqual(
    expect.arrayContaining([
      ['Balanserat resultat', 1000_00, 0],
      ['Årets resultat', 200_00, 1000_00],
    ]),
  );
});
