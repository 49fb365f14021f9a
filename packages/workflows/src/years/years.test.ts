import { openingOf } from '@bookkeeping/books/queries/balances';
import { listYears } from '@bookkeeping/books/queries/years';
import { describe, expect, it } from 'vitest';
import { book, newBooks, posting, YEAR_2026 } from '../../../../test-support/books.ts';
import { WORKED_YEARS, workedYear } from '../../../../test-support/worked-years.ts';
import { createYear } from '../companies.ts';
import { closeYear, closingChecks } from './close.ts';
import { saveOpening } from './opening.ts';
import { yearReminders } from './reminders.ts';

const YEAR_2027 = { start: '2027-01-01', end: '2027-12-31' };
const sale = (date: string) => posting(date, { 1930: 12500, 3001: -10000, 2611: -2500 });

describe('opening balances', () => {
  it('are asked for until they are typed, and must sum to zero', async () => {
    const books = await newBooks();
    expect(await yearReminders(books)).toMatchObject({ withoutOpening: YEAR_2026, toCreate: YEAR_2027 });
    await expect(saveOpening(books, YEAR_2026, { 1930: 100 })).rejects.toMatchObject({ reason: 'openingUnbalanced' });
    await saveOpening(books, YEAR_2026, {});
    await createYear(books, YEAR_2027);
    expect(await yearReminders(books)).toEqual({});
  });

  it('follow the year before while both are open', async () => {
    const books = await newBooks();
    await createYear(books, YEAR_2027);
    await book(books, sale('2027-01-02'));
    await book(books, sale('2026-12-30'));
    expect((await openingOf(books, YEAR_2027)).balances).toEqual({ 1930: 12500, 2099: -10000, 2611: -2500 });
  });
});

describe('closing', () => {
  it('warns of what is left, locks the year and opens the next', async () => {
    const books = await newBooks();
    await book(books, sale('2026-12-30'));
    const checks = await closingChecks(books, YEAR_2026);
    expect(checks.map(({ code }) => code)).toEqual(['noOpening', 'vatUnsettled', 'resultNotBooked']);
    await closeYear(books, YEAR_2026);
    expect(await listYears(books)).toMatchObject([{ closed: true }, { ...YEAR_2027, closed: false }]);
    await expect(book(books, sale('2026-12-31'))).rejects.toMatchObject({ reason: 'yearClosed' });
    await expect(closeYear(books, YEAR_2027)).rejects.toMatchObject({ reason: 'yearNotEnded' });
  });

  it('waits for the year that the opening balances follow', async () => {
    const books = await newBooks({}, { start: '2025-01-01', end: '2025-12-31' });
    await createYear(books, YEAR_2026);
    await expect(closeYear(books, YEAR_2026)).rejects.toMatchObject({ reason: 'yearBeforeOpen' });
  });

  it.each(WORKED_YEARS)('hands %s on as its answer key says', async (name) => {
    const { books, year, expected } = await workedYear(name);
    expect(await closingChecks(books, year)).toEqual([]);
    await closeYear(books, year);
    const next = (await listYears(books))[1] ?? year;
    const inOre = Object.entries(expected.nextOpening).map(([account, amount]) => [
      account,
      Number(String(amount).replace('.', '')),
    ]);
    expect((await openingOf(books, next)).balances).toEqual(Object.fromEntries(inOre));
  });
});
