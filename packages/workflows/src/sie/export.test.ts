import * as fc from 'fast-check';
import { describe, expect, it } from 'vitest';
import { book, newBooks, posting, YEAR_2026 } from '../../../../test-support/books.ts';
import { contentsOf, importInto, importNew } from '../../../../test-support/sie-books.ts';
import { accountsThatDisagree, readPlainly } from '../../../../test-support/sie-second-reader.ts';
import { WORKED_YEARS, workedYear } from '../../../../test-support/worked-years.ts';
import { saveOpening } from '../years/opening.ts';
import { exportYear } from './export.ts';

const letters = (alphabet: string) =>
  fc.string({ unit: fc.constantFrom(...alphabet), minLength: 1, maxLength: 20 }).filter((text) => text === text.trim());
const amounts = fc.integer({ min: -1e11, max: 1e11 }).filter((amount) => amount !== 0);

const postings = fc
  .record({
    day: fc.integer({ min: 10, max: 28 }),
    text: letters('ab ÅÄÖåäöé"\\{}#|:'),
    counterparty: letters('xyzÖ &"'),
    account: fc.constantFrom(3001, 4010, 6110, 1510, 2440, 2641),
    amount: amounts,
  })
  // A counterparty that the text names already is not written a second time.
  .map(({ day, text, counterparty, account, amount }) =>
    posting(`2026-03-${day}`, { [account]: amount, 1930: -amount }, { text, counterparty: `${counterparty}q` }),
  );

describe('exportYear', () => {
  it('writes true code page 437', async () => {
    const { bytes } = await exportYear(await newBooks({ name: 'Åsa Öbergs Trä' }), YEAR_2026);
    expect(Buffer.from(bytes).toString('latin1')).toMatch(/#FORMAT PC8\r\n.*#FNAMN "\x8fsa \x99bergs Tr\x84"\r\n/s);
  });

  it('lets no text become a record', async () => {
    const books = await newBooks();
    await book(
      books,
      posting('2026-03-04', { 6110: 100, 1930: -100 }, { text: '5 € ”x”\n#TRANS 1930 {} 9\\', counterparty: '' }),
    );
    const [only, ...others] = readPlainly((await exportYear(books, YEAR_2026)).bytes).verifications;
    expect([only?.head[3], only?.rows.length, others]).toEqual(['5 EUR "x" #TRANS 1930 {} 9\\ ', 2, []]);
  });

  it('carries an EU buyer, and tells of a box that it cannot carry', async () => {
    const books = await newBooks();
    const bank = { account: 1930, amount: 500 };
    await book(
      books,
      posting(
        '2026-03-04',
        {},
        { rows: [{ account: 3308, amount: -500, vatBox: '39', euCustomerVat: 'NL123456789B01' }, bank] },
      ),
    );
    await book(books, posting('2026-03-05', {}, { rows: [{ account: 5420, amount: -500, vatBox: '21' }, bank] }));
    const { bytes, findings } = await exportYear(books, YEAR_2026);
    expect(findings).toMatchObject([{ message: { en: expect.stringContaining('verification 2 the box') } }]);
    expect(JSON.stringify(await contentsOf((await importNew(bytes)).books))).toContain(
      '"euCustomerVat":"NL123456789B01"',
    );
  });

  it.each(WORKED_YEARS)('gives %s back', async (name) => {
    const { books, year } = await workedYear(name);
    const { bytes, findings } = await exportYear(books, year);
    expect(findings).toEqual([]);
    expect(await contentsOf((await importNew(bytes)).books)).toEqual(await contentsOf(books));
  });

  it('gives any books back, and adds nothing to the books that it came from', async () => {
    await fc.assert(
      fc.asyncProperty(fc.array(postings, { minLength: 1, maxLength: 8 }), amounts, async (list, opening) => {
        const books = await newBooks();
        await saveOpening(books, YEAR_2026, { 1930: opening, 2091: -opening });
        await book(books, ...list);
        const { bytes } = await exportYear(books, YEAR_2026);
        expect(accountsThatDisagree(readPlainly(bytes))).toEqual([]);
        expect(await contentsOf((await importNew(bytes)).books)).toEqual(await contentsOf(books));
        expect((await importInto(books, bytes)).plan.imports).toEqual([]);
      }),
      { numRuns: 30 },
    );
  });
});
