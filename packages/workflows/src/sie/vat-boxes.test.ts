import { listVerifications } from '@bookkeeping/books/queries/verifications';
import { describe, expect, it } from 'vitest';
import { codesOf, importNew } from '../../../../test-support/sie-books.ts';
import { sieText, ver } from '../../../../test-support/sie-text.ts';

const SALE = ver('A 1 20260210 "Försäljning"', { 1930: 12500, 3010: -10000, 2611: -2500 });

async function importAfterSale(last: string, choices?) {
  const imported = await importNew(sieText(SALE, last), choices);
  const verifications = await listVerifications(imported.books, {}, { order: 'posted' });
  const rows = verifications.flatMap((verification) => verification.rows);
  const box = (name: string) => -rows.reduce((total, row) => total + (row.vatBox === name ? row.amount : 0), 0) / 100;
  return { box, rows, kind: verifications.at(-1)?.kind, codes: codesOf(imported) };
}

describe('VAT boxes of imported rows', () => {
  it('puts a sale on 3010 in box 05, unless the user says otherwise', async () => {
    expect((await importAfterSale('')).box('05')).toBe(10000);
    expect((await importAfterSale('', { accounts: { 3010: { vatBox: '08' } } })).box('08')).toBe(10000);
  });

  it.each([
    ['against 2650', { 2611: 2500, 2650: -2500 }],
    ['against the tax account', { 2611: 2500, 1630: -2500 }],
  ])('leaves out a settlement %s', async (_name, rows) => {
    const { box, kind } = await importAfterSale(ver('A 2 20260512', rows));
    expect([kind, box('10')]).toEqual(['vatSettlement', 2500]);
  });

  it('counts and reports an entry that only moves some VAT', async () => {
    const move = ver('A 2 20260301 "Justering"', { 2611: 500, 1650: -500 });
    const { box, codes } = await importAfterSale(move);
    expect(box('10')).toBe(2000);
    expect(codes).toContain('vatAdjustments');
    expect((await importAfterSale(move, { settlements: [14] })).box('10')).toBe(2500);
  });

  it('keeps the VAT of a purchase that shares a verification with a settlement', async () => {
    const { box, codes } = await importAfterSale(
      ver('A 2 20260331', { 2611: 2500, 2650: -2500, 6110: 400, 2641: 100, 1930: -500 }),
    );
    expect([box('10'), box('48')]).toEqual([2500, -100]);
    expect(codes).toContain('vatMixed');
  });

  it.each([
    ['result', { 8999: 10000, 2099: -10000 }],
    ['yearEnd', { 1790: 700, 3010: -700 }],
  ])('gives a closing of kind %s no box', async (expected, rows) => {
    const { box, kind } = await importAfterSale(ver('A 2 20261231', rows));
    expect([kind, box('05')]).toEqual([expected, 10000]);
  });

  it('finds an EU buyer in the row’s text', async () => {
    const sale = '#VER A 2 20260301\n{\n#TRANS 3308 {} -5 "" "Kund de 123 456 789"\n#TRANS 1930 {} 5\n}';
    expect((await importAfterSale(sale)).rows).toContainEqual(
      expect.objectContaining({ euCustomerVat: 'DE123456789' }),
    );
  });
});
