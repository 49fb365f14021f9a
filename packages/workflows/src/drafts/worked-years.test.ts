import { periodFromKey } from '@bookkeeping/ledger/dates';
import { describe, expect, test } from 'vitest';
import { enterYear } from '../../../../test-support/entered-year.ts';
import { WORKED_YEARS } from '../../../../test-support/worked-years.ts';
import { REPORT_KINDS } from '../reports/kinds.ts';

describe.each(WORKED_YEARS)('%s, entered with no free entry', async (name) => {
  const { books, year, expected } = await enterYear(name);
  const figures = async (kind: keyof typeof REPORT_KINDS, period = year) =>
    (await REPORT_KINDS[kind].build(books, period)).figures;

  test('gives the VAT boxes and the EC sales lists', async () => {
    for (const [key, boxes] of Object.entries(expected.vat)) {
      expect(await figures('vat', periodFromKey(key))).toEqual({ vat: { boxes } });
    }
    for (const [key, buyers] of Object.entries(expected.ecSales)) {
      expect(await figures('ec-sales', periodFromKey(key))).toEqual({ 'ec-sales': { buyers } });
    }
  });
});
