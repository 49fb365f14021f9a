import { periodFromKey, periodKey } from '@bookkeeping/ledger/dates';
import { describe, expect, test } from 'vitest';
import { WORKED_YEARS, workedYear } from '../../../../test-support/worked-years.ts';
import { listVatPeriods } from '../filing/vat-periods.ts';
import { listEcSalesPeriods } from './ec-sales.ts';
import { REPORT_KINDS, reportsFor } from './kinds.ts';
import { setTaxInputs } from './tax-inputs.ts';

const cases = WORKED_YEARS.flatMap((name) => [false, true].map((withoutResult) => ({ name, withoutResult })));

describe.each(cases)('$name, without the entry on 8999: $withoutResult', async ({ name, withoutResult }) => {
  const { books, year, expected } = await workedYear(name, { withoutResult });
  const figures = async (kind: keyof typeof REPORT_KINDS, period = year) =>
    (await REPORT_KINDS[kind].build(books, period)).figures;

  test('the statements', async () => {
    expect(await figures('income')).toEqual({ income: { lines: expected.incomeStatement, result: expected.result } });
    expect(await figures('balance')).toEqual({
      balance: { lines: expected.balanceSheet, totalAssets: expected.totalAssets },
    });
  });

  test('every VAT period counts as filed, with its boxes', async () => {
    const periods = (await listVatPeriods(books)).filter(({ period }) => period.end <= year.end);
    expect(periods.map(({ period, state }) => [periodKey(period), state])).toEqual(
      Object.keys(expected.vat).map((key) => [key, 'filed']),
    );
    for (const [key, boxes] of Object.entries(expected.vat)) {
      expect(await figures('vat', periodFromKey(key))).toEqual({ vat: { boxes } });
    }
  });

  test('the EC sales lists and their periods', async () => {
    expect((await listEcSalesPeriods(books)).map(periodKey)).toEqual(Object.keys(expected.ecSales));
    for (const [key, buyers] of Object.entries(expected.ecSales)) {
      expect(await figures('ec-sales', periodFromKey(key))).toEqual({ 'ec-sales': { buyers } });
    }
  });

  test('the income-tax form', async () => {
    if (expected.ne) {
      await setTaxInputs(books, year, { amounts: expected.neEntered });
      expect(await figures('ne')).toEqual({ ne: { fields: expected.ne }, 'ne-page2': { fields: expected.nePage2 } });
    } else {
      expect(await figures('ink2')).toEqual({
        ink2: { fields: { 7104: expected.ink2s[7670] }, corporateTax: expected.corporateTax },
        ink2r: { fields: expected.ink2r },
        ink2s: { fields: expected.ink2s },
      });
    }
  });

  test('no report finds anything to doubt', async () => {
    for (const kind of reportsFor(expected.company.form)) {
      const { report } = await REPORT_KINDS[kind].build(books, year);
      expect(report.notes.filter(({ level }) => level !== 'info')).toEqual([]);
      expect(report.title).toEqual(REPORT_KINDS[kind].title);
    }
  });
});
