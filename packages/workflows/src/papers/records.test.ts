import { defineCollection } from '@bookkeeping/books/collections';
import { change, setFields } from '@bookkeeping/books/items';
import { getVerification } from '@bookkeeping/books/queries/verifications';
import { reversalOf } from '@bookkeeping/ledger/entry/correction';
import { fromDecimal } from '@bookkeeping/ledger/money';
import { cellText, wordingIn } from '@bookkeeping/ledger/report/records/cell-text';
import { describe, expect, it } from 'vitest';
import { book, newBooks, posting, YEAR_2026 } from '../../../../test-support/books.ts';
import { WORKED_YEARS, workedYear } from '../../../../test-support/worked-years.ts';
import { addAccount } from '../accounts.ts';
import { createYear, updateCompany } from '../companies.ts';
import { closeYear } from '../years/close.ts';
import { generalLedger } from './general-ledger.ts';
import { journal } from './journal.ts';
import { processingHistory } from './processing-history.ts';
import { systemDocumentation } from './system-documentation.ts';

const linesOf = (report) =>
  report.sections.flatMap(({ lines, columns = report.columns }) =>
    lines.map(({ cells }) =>
      cells
        .map((cell, index) => cellText(cell, columns[index], 'sv').replaceAll('\u00a0', ' '))
        .filter(Boolean)
        .join(' | '),
    ),
  );

async function correctedBooks() {
  const books = await newBooks();
  const wrong = posting('2026-05-04', { 6110: 10000, 1930: -10000 });
  await book(books, wrong);
  await book(books, posting('2026-02-01', { 1930: 50000, 3004: -50000 }, { text: 'Sålt', counterparty: '' }));
  await book(books, reversalOf(await getVerification(books, wrong.id), 'reversal', '2026-05-04'));
  return books;
}

describe('the journal', () => {
  it('is in posting order and links a correction both ways', async () => {
    const lines = linesOf(await journal(await correctedBooks(), YEAR_2026));
    expect(lines.filter((line) => line.includes('2027-01-06'))).toEqual([
      '1 | 2026-05-04 | 2027-01-06 | Inköp · Kontorsbolaget · Rättad genom ver. 3',
      '2 | 2026-02-01 | 2027-01-06 | Sålt',
      '3 | 2026-05-04 | 2027-01-06 | Rättelse av ver. 1: Inköp · Kontorsbolaget · Upphäver ver. 1',
    ]);
    expect(lines.at(-1)).toBe('Summa | 700,00 | 700,00');
  });
});

describe('the general ledger', () => {
  it('opens a part of the year with the balance before it', async () => {
    const report = await generalLedger(await correctedBooks(), { start: '2026-04-01', end: '2026-06-30' }, [1930]);
    expect(linesOf(report)).toEqual([
      'Ingående saldo | 500,00',
      '2026-05-04 | 1 | Inköp · Kontorsbolaget · Rättad genom ver. 3 | 100,00 | 400,00',
      '2026-05-04 | 3 | Rättelse av ver. 1: Inköp · Kontorsbolaget | 100,00 | 500,00',
      'Utgående saldo | 100,00 | 100,00 | 500,00',
    ]);
  });

  it.each(WORKED_YEARS)('ends %s on the next opening balances', async (name) => {
    const { books, year, expected } = await workedYear(name);
    const closing = (await generalLedger(books, year)).sections
      .map(({ heading, lines }) => [wordingIn(heading, 'sv').slice(0, 4), lines.at(-1).cells[5]])
      .filter(([account, balance]) => account < '3000' && balance !== 0);
    expect(closing).toEqual(
      Object.entries(expected.nextOpening).map(([account, amount]) => [account, fromDecimal(amount)]),
    );
  });
});

describe('the processing history', () => {
  it('tells the year’s entries and changes in words, up to its lock', async () => {
    const books = await correctedBooks();
    await updateCompany(books, { vatPeriod: 'month' });
    await books.write((tx) => setFields(tx, [change(defineCollection('novelties'), 'a', { secret: 'hemligt' })]));
    await createYear(books, { start: '2027-01-01', end: '2027-12-31' });
    await book(books, posting('2027-01-02', { 6110: 100, 1930: -100 }, { text: 'Nästa år' }));
    await closeYear(books, YEAR_2026);
    await updateCompany(books, { town: 'Efteråt' });
    const text = linesOf(await processingHistory(books, YEAR_2026)).join('\n');
    expect(text).toContain('2027-01-06 10:00 | Ver. 2 bokfördes: 2026-02-01, Sålt, 500,00 kr. | Anna Berg');
    expect(text).toContain('Företagets uppgifter: momsperiod = månad.');
    expect(text).toContain('Uppgifter om ”novelties” sparades.');
    expect(text).toContain('Räkenskapsåret 2026 låstes.');
    expect(text).not.toMatch(/hemligt|Nästa år|Efteråt/);
  });
});

describe('the system documentation', () => {
  it('lists the real series and accounts, with where each is summed', async () => {
    const books = await correctedBooks();
    await addAccount(books, 3015, { name: 'Kurser', type: 'income', vatBox: '05' });
    const lines = linesOf(await systemDocumentation(books, YEAR_2026));
    expect(lines).toContainEqual(expect.stringMatching(/^A \| \w+ \| 1–3 \| Obruten$/));
    expect(lines).toContain('1930 | Företagskonto | Kassa och bank | 7281');
    expect(lines).toContain('3015 | Kurser | Nettoomsättning | 05 | 7410');
  });
});
