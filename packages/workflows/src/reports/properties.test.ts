import { post } from '@bookkeeping/books/post';
import { movements } from '@bookkeeping/books/queries/balances';
import { BAS_ACCOUNTS } from '@bookkeeping/ledger/chart/bas';
import { buildChart } from '@bookkeeping/ledger/chart/chart';
import type { CompanyForm } from '@bookkeeping/ledger/company';
import { addDays } from '@bookkeeping/ledger/dates';
import { rowOn } from '@bookkeeping/ledger/entry/row';
import { fromDecimal, sum } from '@bookkeeping/ledger/money';
import { totalOf } from '@bookkeeping/ledger/report/statement';
import { nePageOne } from '@bookkeeping/ledger/tax/ne-page-one';
import { EC_COLUMN_NAMES, EC_COLUMNS, sumByBuyer } from '@bookkeeping/ledger/vat/ec-sales';
import { boxSums } from '@bookkeeping/ledger/vat/return';
import * as fc from 'fast-check';
import { expect, test } from 'vitest';
import { book, newBooks, posting, YEAR_2026 } from '../../../../test-support/books.ts';
import { ecSalesIn } from './ec-sales.ts';
import { balanceSheetOf, incomeStatementOf } from './statements.ts';
import { positionAt } from './years.ts';

const chart = buildChart();
const RUNS = { numRuns: 30 };
const day = fc.integer({ min: 0, max: 364 }).map((days) => addDays(YEAR_2026.start, days));
const amount = fc.integer({ min: -50_000_000, max: 50_000_000 }).filter((ore) => ore !== 0);
const anyAccount = fc.oneof(
  fc.constantFrom(...BAS_ACCOUNTS.map(({ number }) => number)),
  fc.integer({ min: 1000, max: 9999 }),
  fc.constantFrom(1630, 2099, 2019, 2510, 2611, 2650, 8999),
);
const transfers = fc.array(fc.record({ day, amount, debit: anyAccount, credit: anyAccount }), {
  minLength: 1,
  maxLength: 40,
});

async function booksWith(form: CompanyForm, list: { day: string; amount: number; debit: number; credit: number }[]) {
  const books = await newBooks({ form });
  const postings = list.map(({ day, amount, debit, credit }) =>
    posting(day, {}, { rows: [rowOn(chart, debit, amount), rowOn(chart, credit, -amount)] }),
  );
  await book(books, ...postings);
  return books;
}

const total = (lines: Record<string, string>) => sum(Object.values(lines).map((text) => fromDecimal(text) ?? NaN));

test('the balance sheet balances on any accounts, and shows an opening difference as it is', () =>
  fc.assert(
    fc.asyncProperty(
      fc.constantFrom<CompanyForm>('sole', 'ab'),
      transfers,
      amount,
      day,
      async (form, list, off, end) => {
        const books = await booksWith(form, list);
        const act = { kind: 'opening', opening: { balances: { 1930: off } } } as const;
        await books.write((tx) => post(tx, { id: 'opening', postings: [], act, year: YEAR_2026 }));
        const { lines, totalAssets, totalEquityAndLiabilities } = await balanceSheetOf(books, { ...YEAR_2026, end });
        expect([total(lines.assets), total(lines.equityAndLiabilities), totalEquityAndLiabilities]).toEqual([
          totalAssets,
          totalAssets,
          totalAssets,
        ]);
        expect(fromDecimal(lines.equityAndLiabilities['Differens i ingående balanser'] ?? '')).toBe(off);
      },
    ),
    RUNS,
  ));

test("NE's income and cost fields, with what has no field, give the income statement's result", () =>
  fc.assert(
    fc.asyncProperty(transfers, async (list) => {
      const books = await booksWith('sole', list);
      const { result, lines } = await incomeStatementOf(books, YEAR_2026);
      const { position } = await positionAt(books, YEAR_2026, YEAR_2026.end);
      const { sources, homeless = {}, values } = nePageOne(chart, position, {}, 0);
      const fields = [...sources].filter(([name]) => name.startsWith('R') && name !== 'R11');
      const inFields = 0 - sum(fields.map(([, { balances }]) => totalOf(balances)));
      expect(inFields - totalOf(homeless)).toBe(result);
      expect(fromDecimal(lines['Årets resultat'] ?? '0')).toBe(result);
      expect(Math.abs((values.R11 ?? 0) * 100 - inFields)).toBeLessThan(fields.length * 100);
    }),
    RUNS,
  ));

test('the EC sales list agrees with boxes 35, 38 and 39', () => {
  const sale = fc.record({
    day,
    amount,
    vatBox: fc.constantFrom('35' as const, '38' as const, '39' as const, '36' as const),
    euCustomerVat: fc.constantFrom('DE123456789', 'FI12345678', 'DK12345678', undefined),
  });
  return fc.assert(
    fc.asyncProperty(fc.array(sale, { minLength: 1, maxLength: 30 }), day, async (sales, end) => {
      const books = await newBooks();
      const postings = sales.map(({ day, ...row }) =>
        posting(
          day,
          {},
          {
            rows: [
              { account: 3108, ...row },
              { account: 1510, amount: -row.amount },
            ],
          },
        ),
      );
      await book(books, ...postings);
      const period = { ...YEAR_2026, end };
      const buyers = [...sumByBuyer(await ecSalesIn(books, period)).values()];
      const boxes = boxSums(await movements(books, period));
      for (const column of EC_COLUMN_NAMES) {
        expect(sum(buyers.map((amounts) => amounts[column] ?? 0))).toBe(boxes[EC_COLUMNS[column]] ?? 0);
      }
    }),
    RUNS,
  );
});
