import { describe, expect, test } from 'vitest';
import { book, newBooks, posting, YEAR_2026 } from '../../../../test-support/books.ts';
import { workedYear } from '../../../../test-support/worked-years.ts';
import { setBuyerNumber } from './buyers.ts';
import { listDeadlines, setHandedIn } from './deadlines.ts';
import { type TaxFile, taxFiles } from './tax-files.ts';

const Q4 = { start: '2026-10-01', end: '2026-12-31' };
const linesOf = (file?: TaxFile) => new TextDecoder('latin1').decode(file?.bytes).split('\r\n').slice(0, -1);

test('the VAT file has the boxes in the order of the DTD, and is only made for a whole period', async () => {
  const books = await newBooks();
  await book(
    books,
    posting('2026-10-05', { 1930: 125_003_75, 3001: -100_003_00, 2611: -25_000_75 }),
    posting('2026-11-05', { 4535: 1001_60, 2645: 250_40, 2614: -250_40, 1930: -1001_60 }),
  );
  expect(linesOf((await taxFiles(books, 'vat', Q4))[0])).toEqual([
    '<?xml version="1.0" encoding="ISO-8859-1"?>',
    '<eSKDUpload Version="6.0">',
    '<OrgNr>556000-0175</OrgNr>',
    '<Moms>',
    '<Period>202612</Period>',
    '<ForsMomsEjAnnan>100003</ForsMomsEjAnnan>',
    '<InkopTjanstAnnatEg>1001</InkopTjanstAnnatEg>',
    '<MomsUtgHog>25000</MomsUtgHog>',
    '<MomsInkopUtgHog>250</MomsInkopUtgHog>',
    '<MomsIngAvdr>250</MomsIngAvdr>',
    '<MomsBetala>25000</MomsBetala>',
    '</Moms>',
    '</eSKDUpload>',
  ]);
  await expect(taxFiles(books, 'vat', { ...Q4, end: '2026-11-15' })).rejects.toThrow('whole reporting period');
});

test("the EC sales file asks for a phone number and for each buyer's number", async () => {
  const books = await newBooks({ contact: 'Åsa; Ċosić\n' });
  const sale = posting('2026-10-05', { 1510: 48_000_90, 3308: -48_000_90 });
  await book(books, sale);
  await expect(taxFiles(books, 'ec-sales', Q4)).rejects.toThrow('phone number');
  const given = { phone: '08 123 456' };
  await expect(taxFiles(books, 'ec-sales', Q4, given)).rejects.toThrow("lacks the buyer's VAT number");
  for (const wrong of ['SE556000017501', 'DE12', 'NO123456785']) {
    await expect(setBuyerNumber(books, [sale.id], wrong)).rejects.toThrow('country code');
  }
  await setBuyerNumber(books, [sale.id], 'de 399.817.265');
  expect(linesOf((await taxFiles(books, 'ec-sales', Q4, given))[0])).toEqual([
    'SKV574008;',
    '556000017501;26-4;Åsa Cosic;08-123456',
    'DE399817265;;;48000;',
  ]);
  expect((await listDeadlines(books)).map(({ kind, due }) => `${kind} ${due}`)).toEqual([
    'ec-sales 2027-01-25',
    'annualReport 2027-07-31',
    'ink2 2027-08-02',
  ]);
  await setHandedIn(books, 'ec-sales', Q4, true);
  expect(await listDeadlines(books)).toHaveLength(2);
  await book(
    books,
    posting('2026-12-05', {}, { rows: sale.rows.map((row) => ({ ...row, euCustomerVat: 'FI39817261' })) }),
  );
  expect(await listDeadlines(books)).toHaveLength(3);
});

describe('the SRU pair', () => {
  test("carries the owner's name on NE, and keeps a user's text on its line", async () => {
    const books = await newBooks({ form: 'sole', orgNumber: '198112189876', business: 'Snickeri\r\n#UPPGIFT 7400 1' });
    await book(books, posting('2026-03-01', { 1930: 100_000_00, 3001: -150_000_00, 6110: 50_000_00 }));
    await expect(taxFiles(books, 'ne', YEAR_2026)).rejects.toThrow('postal code and town');
    const [info, forms] = await taxFiles(books, 'ne', YEAR_2026, { postalCode: '211 19', town: 'Malmö' });
    expect([info?.name, forms?.name]).toEqual(['INFO.SRU', 'BLANKETTER.SRU']);
    expect(linesOf(info).slice(5)).toEqual([
      '#MEDIELEV_START',
      '#ORGNR 198112189876',
      '#NAMN Anna Berg',
      '#POSTNR 21119',
      '#POSTORT Malmö',
      '#MEDIELEV_SLUT',
    ]);
    const values = '7011 20260101,7012 20261231,7020 Snickeri UPPGIFT 7400 1,7280 100000,7300 100000,7400 150000';
    const more = '7501 50000,7440 100000,7600 100000,7714 25000,7630 75000,8047 X';
    expect(linesOf(forms)).toEqual([
      '#BLANKETT NE-2026P4',
      '#IDENTITET 198112189876 20270106 100000',
      '#NAMN Anna Berg',
      ...`${values},${more}`.split(',').map((value) => `#UPPGIFT ${value}`),
      '#BLANKETTSLUT',
      '#FIL_SLUT',
    ]);
  });

  test("holds an AB's three forms, under the round that its year ends in", async () => {
    const { books, year, expected } = await workedYear('ab-2025-26');
    const lines = linesOf((await taxFiles(books, 'ink2', year, { postalCode: '21119', town: 'Malmö' }))[1]);
    expect(lines.filter((line) => line.startsWith('#BLANKETT '))).toEqual(
      ['INK2', 'INK2R', 'INK2S'].map((form) => `#BLANKETT ${form}-2026P2`),
    );
    const fields = Object.entries({ ...expected.ink2r, ...expected.ink2s, 7104: 216_206 });
    expect(lines).toEqual(expect.arrayContaining(fields.map(([code, value]) => `#UPPGIFT ${code} ${value}`)));
  });
});
