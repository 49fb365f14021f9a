import { reversalOf } from '@bookkeeping/ledger/entry/correction';
import { createYear } from '@bookkeeping/workflows/companies';
import { describe, expect, it } from 'vitest';
import { book, newBooks, posting, YEAR_2026 } from '../../../test-support/books.ts';
import type { Books } from './books.ts';
import { defineCollection, sourceOf } from './collections.ts';
import { change, getItem, setFields } from './items.ts';
import { coverageWith, post } from './post.ts';
import { holds, listActs, quotaUsed } from './queries/acts.ts';
import { balancesAt, movements, openingOf } from './queries/balances.ts';
import { getVerification, listVerifications } from './queries/verifications.ts';
import { listYears } from './queries/years.ts';

const YEAR_2027 = { start: '2027-01-01', end: '2027-12-31' };
const PENS = { 6110: 10000, 2641: 2500, 1930: -12500 };
const PAPERS = defineCollection<{ name: string }>('papers');

const labels = async (books: Books, year = YEAR_2026) =>
  (await listVerifications(books, { year }, { order: 'posted' })).map(({ label }) => label);

async function reverse(books: Books, id: string, reversalId = `undo-${id}`) {
  const original = await getVerification(books, id);
  if (!original) throw new Error('not booked');
  return reversalOf(original, reversalId, original.date);
}

describe('numbering', () => {
  it('gives 50 entries at once the numbers 1 to 50', async () => {
    const books = await newBooks();
    await Promise.all(Array.from({ length: 50 }, () => book(books, posting('2026-03-04', PENS))));
    expect(await labels(books)).toEqual(Array.from({ length: 50 }, (_, index) => String(index + 1)));
  });

  it('takes the number from the year of the date', async () => {
    const books = await newBooks();
    await book(books, posting('2026-12-31', PENS));
    await expect(book(books, posting('2027-01-01', PENS))).rejects.toMatchObject({ reason: 'noYear' });
    await createYear(books, YEAR_2027);
    await book(books, posting('2027-01-01', PENS));
    await book(books, posting('2026-01-01', PENS));
    expect([await labels(books), await labels(books, YEAR_2027)]).toEqual([['1', '2'], ['1']]);
  });

  it('books a repeated id once', async () => {
    const books = await newBooks();
    const once = posting('2026-03-04', PENS);
    await Promise.all([book(books, once), book(books, once)]);
    expect(await labels(books)).toEqual(['1']);
  });

  it('leaves no gap after a refusal or a failure half way', async () => {
    const books = await newBooks();
    await expect(book(books, posting('2026-03-04', { ...PENS, 6110: 10001 }))).rejects.toThrow('differ by 0,01');
    const failing = books.write(async (tx) => {
      await post(tx, { id: 'half', postings: [posting('2026-03-04', PENS)] });
      throw new Error('power cut');
    });
    await expect(failing).rejects.toThrow('power cut');
    await book(books, posting('2026-03-04', PENS));
    expect(await labels(books)).toEqual(['1']);
    expect(await balancesAt(books, YEAR_2026, YEAR_2026.end)).toEqual(PENS);
  });
});

describe('sources', () => {
  const sources = [sourceOf(PAPERS, 'one')];

  it('are booked once, and are free again after a reversal', async () => {
    const books = await newBooks();
    await books.write((tx) => setFields(tx, [change(PAPERS, 'one', { name: 'kvitto' })]));
    await book(books, posting('2026-03-04', PENS, { id: 'first', sources }));
    expect((await getItem(books, PAPERS, 'one'))?.booked).toBe(true);
    await expect(book(books, posting('2026-03-04', PENS, { sources }))).rejects.toMatchObject({
      reason: 'alreadyBooked',
    });
    await book(books, await reverse(books, 'first'));
    expect((await getItem(books, PAPERS, 'one'))?.booked).toBe(false);
    expect((await getVerification(books, 'first'))?.reversedBy).toBe('undo-first');
  });

  it('pass to the right version in a correction, which the quota does not count', async () => {
    const books = await newBooks();
    await book(books, posting('2026-03-04', PENS, { id: 'first', sources }));
    const right = posting('2026-03-04', { 5410: 12500, 1930: -12500 }, { corrects: 'first', sources });
    await book(books, await reverse(books, 'first'), right);
    await books.write((tx) => setFields(tx, [change(PAPERS, 'one', { name: 'kvitto' })]));
    expect((await getItem(books, PAPERS, 'one'))?.booked).toBe(true);
    expect(await balancesAt(books, YEAR_2026, YEAR_2026.end)).toEqual({ 5410: 12500, 1930: -12500 });
    expect(await listVerifications(books, { correctionsOf: 'first' })).toHaveLength(2);
    expect(await quotaUsed(books, '2027-01')).toBe(1);
  });

  it('refuse a second reversal, a reversal of a reversal, and a correction of nothing', async () => {
    const books = await newBooks();
    await book(books, posting('2026-03-04', PENS, { id: 'first' }));
    await book(books, await reverse(books, 'first'));
    await expect(book(books, await reverse(books, 'first', 'again'))).rejects.toMatchObject({
      reason: 'alreadyCorrected',
    });
    await expect(book(books, await reverse(books, 'undo-first'))).rejects.toMatchObject({ reason: 'reversesReversal' });
    await expect(book(books, posting('2026-03-04', PENS, { corrects: 'ghost' }))).rejects.toMatchObject({
      reason: 'correctsUnknown',
    });
  });
});

describe('filings and closings', () => {
  const quarter = { start: '2026-01-01', end: '2026-03-31' };

  it('refuse a closing made from stale figures, and any entry once the year is closed', async () => {
    const books = await newBooks();
    const close = (covers) =>
      books.write((tx) => post(tx, { id: 'close', year: YEAR_2026, act: { kind: 'closing', covers }, postings: [] }));
    const stale = await coverageWith(books, 'closing', YEAR_2026, []);
    await book(books, posting('2026-03-04', PENS));
    await expect(close(stale)).rejects.toMatchObject({ reason: 'periodChanged' });
    await close(await coverageWith(books, 'closing', YEAR_2026, []));
    expect(await listYears(books)).toEqual([{ ...YEAR_2026, closed: true, verifications: 1 }]);
    await expect(book(books, posting('2026-03-04', PENS))).rejects.toMatchObject({ reason: 'yearClosed' });
  });

  it('let a filing hold until an entry with VAT comes into its period', async () => {
    const books = await newBooks();
    const covers = await coverageWith(books, 'filing', quarter, []);
    const act = { kind: 'filing', period: quarter, boxes: { 49: 0 }, covers } as const;
    await books.write((tx) => post(tx, { id: 'file', year: YEAR_2026, act, postings: [] }));
    const [filing] = await listActs(books, ['filing']);
    await book(books, posting('2026-03-04', { 6570: 100, 1930: -100 }));
    await book(books, posting('2026-04-01', PENS));
    expect(await holds(books, filing)).toBe(true);
    await book(books, posting('2026-03-31', PENS));
    expect(await holds(books, filing)).toBe(false);
  });
});

describe('balances', () => {
  it('follow the year before, with its unclosed result in equity', async () => {
    const books = await newBooks();
    await createYear(books, YEAR_2027);
    await book(books, posting('2026-03-04', PENS));
    expect((await openingOf(books, YEAR_2026)).origin).toBe('none');
    expect(await openingOf(books, YEAR_2027)).toMatchObject({
      origin: 'computed',
      balances: { 1930: -12500, 2641: 2500, 2099: 10000 },
    });
  });

  it('give a VAT box its own base', async () => {
    const books = await newBooks();
    const rows = [
      { account: 4085, amount: 100, vatBox: '50', vatBase: 7000 },
      { account: 1930, amount: -100 },
    ] as const;
    await book(books, posting('2026-03-04', {}, { rows }));
    expect((await movements(books, YEAR_2026))[1]).toMatchObject({ vatBox: '50', amount: 100, vatBase: 7000 });
  });
});

describe('search', () => {
  it.each([
    ['ÅKERI', ['1']],
    ['material', ['2']],
    ['1 249,50', ['2']],
    ['1249.5', ['2']],
    ['A 3', ['1']],
    ['a3', ['1']],
    ['2', ['2', '1']],
    ['2026-05', ['2']],
    ['5410', ['2']],
    ["%' or 1=1 --", []],
  ])('finds %s', async (search, expected) => {
    const books = await newBooks();
    await book(books, posting('2026-03-04', PENS, { counterparty: 'Åkeri Öst', origin: { series: 'A', number: '3' } }));
    await book(books, posting('2026-05-30', { 5410: 124950, 1930: -124950 }, { text: 'Kontorsmaterial' }));
    expect((await listVerifications(books, { year: YEAR_2026, search })).map(({ label }) => label)).toEqual(expected);
  });

  it('filters by more accounts than an expression can hold', async () => {
    const books = await newBooks();
    await book(books, posting('2026-03-04', PENS));
    await book(books, posting('2026-03-04', { 7010: 1, 1930: -1 }));
    const accounts = Array.from({ length: 2000 }, (_, index) => 5000 + index);
    expect(await listVerifications(books, { accounts })).toMatchObject([{ label: '1' }]);
  });
});
