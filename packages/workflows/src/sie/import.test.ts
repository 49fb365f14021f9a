import { balancesAt, openingOf } from '@bookkeeping/books/queries/balances';
import { history } from '@bookkeeping/books/queries/history';
import { listVerifications } from '@bookkeeping/books/queries/verifications';
import { listYears } from '@bookkeeping/books/queries/years';
import { describe, expect, it } from 'vitest';
import { book, newBooks, posting, YEAR_2026 } from '../../../../test-support/books.ts';
import { codesOf, emptyLibrary, importInto, importNew, sourceOf } from '../../../../test-support/sie-books.ts';
import { sieText, ver } from '../../../../test-support/sie-text.ts';
import { findVendor } from '../vendors/vendors.ts';
import { closeYear } from '../years/close.ts';
import { followYearBefore, moveOpeningDifference, openingStatus } from '../years/opening.ts';
import { foundFromPlan, importAsNewCompany } from './import.ts';
import { planImport } from './plan.ts';

const purchase = (head: string, kronor = 80) => ver(head, { 6110: kronor, 1930: -kronor });
const A1 = purchase('A 1 20260304 "Pärmar"');
const OPENING = ['#IB 0 1930 7000', '#IB 0 2010 -7000'];
const bank = async (books) => (await balancesAt(books, YEAR_2026, YEAR_2026.end))[1930];

describe('a first import', () => {
  it('takes a 17-month year, keeps source numbers and reports an empty verification', async () => {
    const imported = await importNew(
      sieText('#RAR 0 20250801 20261231', A1, ver('A 2 20260305 ""'), purchase('A 3 20260306 "Tredje"')),
    );
    expect(await listYears(imported.books)).toMatchObject([{ start: '2025-08-01', end: '2026-12-31' }]);
    expect(await listVerifications(imported.books, { search: 'A 3' })).toMatchObject([{ text: 'Tredje' }]);
    expect(imported.plan.findings).toMatchObject([{ code: 'empty', message: { en: expect.stringContaining('A 2') } }]);
  });

  it('takes a year that today’s rules forbid, and says so', async () => {
    const imported = await importNew(sieText('#FTYP E', '#RAR 0 20240501 20260430', A1));
    expect(codesOf(imported)).toContain('unusualYear');
    expect(await listYears(imported.books)).toMatchObject([{ verifications: 1 }]);
  });

  it('shows an opening difference with its cause, and books nothing unasked', async () => {
    const file = sieText('#IB 0 1930 61000', '#IB 0 2081 -25000', A1);
    const { books, plan } = await importNew(file);
    expect(plan.findings[0]?.message.en).toMatch(/36\s000,00.*earlier year/);
    expect((await openingOf(books, YEAR_2026)).balances).toEqual({ 1930: 6100000, 2081: -2500000 });
    await moveOpeningDifference(books, YEAR_2026, 2091);
    await importInto(books, file);
    expect((await openingOf(books, YEAR_2026)).balances[2091]).toBe(-3600000);
  });

  it('leaves no company behind when refused or stopped', async () => {
    const library = await emptyLibrary();
    const unbalanced = await sourceOf(sieText(A1, ver('B 7 20260305', { 6110: 80, 1930: -79 })));
    await expect(importAsNewCompany(library, unbalanced)).rejects.toThrow(/B 7 \(line 13/);
    const source = await sourceOf(sieText(A1));
    const stopAtEnd = (_stage, share) => {
      if (share === 1) throw new Error('Stopped');
    };
    await expect(foundFromPlan(library, source, await planImport(undefined, source), stopAtEnd)).rejects.toThrow(
      'Stopped',
    );
    expect(await library.companies()).toEqual([]);
  });

  it('catches another company’s file', async () => {
    const books = await newBooks();
    await expect(importInto(books, sieText('#ORGNR 556265-1892', A1))).rejects.toMatchObject({
      reason: 'otherCompany',
    });
    const renamed = sieText('#ORGNR', '#FNAMN "Annat AB"', A1);
    await expect(importInto(books, renamed)).rejects.toMatchObject({ reason: 'otherName' });
    expect((await importInto(books, renamed, { sameCompany: true })).plan.newVerifications).toBe(1);
  });

  it('can start the next year from a file with balances only', async () => {
    const file = sieText('#SIETYP 1', '#UB 0 1930 500', '#RES 0 3001 -500');
    const { books } = await importNew(file, { startAfter: true });
    expect((await openingOf(books, { start: '2027-01-01', end: '2027-12-31' })).balances).toEqual({
      1930: 50000,
      2099: -50000,
    });
  });
});

describe('importing again', () => {
  it('changes nothing, whatever #GEN and spacing say', async () => {
    const { books } = await importNew(sieText('#GEN 20270101', ...OPENING, A1));
    const before = await history(books);
    await importInto(books, sieText('#GEN 20270105', ...OPENING, A1).replaceAll(' {} ', '\t{ }\t'));
    expect(await history(books)).toEqual(before);
    expect(await bank(books)).toBe(692000);
  });

  it('adds only what is new, also an equal purchase under a new number', async () => {
    const { books } = await importNew(sieText(A1));
    const second = purchase('A 2 20260304 "Pärmar"');
    expect((await importInto(books, sieText(second))).plan.newVerifications).toBe(1);
    expect((await importInto(books, sieText(A1, second, purchase('A 3 20260401')))).plan.newVerifications).toBe(1);
    expect(await bank(books)).toBe(-24000);
  });

  it('reports a changed verification, and corrects it when asked', async () => {
    const { books } = await importNew(sieText(A1));
    const changed = sieText(purchase('A 1 20260304 "Pärmar"', 90));
    expect(codesOf(await importInto(books, changed))).toContain('changed');
    expect(await bank(books)).toBe(-8000);
    for (const _turn of [1, 2]) await importInto(books, changed, { correctChanged: true });
    expect(await bank(books)).toBe(-9000);
    expect(await listVerifications(books, {})).toHaveLength(3);
  });

  it('takes each month’s payroll file, though all are number 1', async () => {
    const { books } = await importNew(sieText(purchase('L 1 20260125 "Lön"')));
    expect((await importInto(books, sieText(purchase('L 1 20260225 "Lön"')))).plan.newVerifications).toBe(1);
  });

  it('refuses news for a closed year', async () => {
    const { books } = await importNew(sieText(A1));
    await closeYear(books, YEAR_2026);
    await importInto(books, sieText(A1));
    await expect(importInto(books, sieText(purchase('A 2 20260401')))).rejects.toMatchObject({ reason: 'yearClosed' });
  });
});

describe('several years', () => {
  it('come in any order, and can be made to follow each other', async () => {
    const { books } = await importNew(sieText(...OPENING, A1));
    await importInto(books, sieText('#RAR 0 20250101 20251231', ...OPENING, purchase('A 1 20250304')));
    expect((await openingStatus(books, YEAR_2026)).drift).toContainEqual({ account: 1930, from: 700000, to: 692000 });
    await followYearBefore(books, YEAR_2026);
    expect(await bank(books)).toBe(684000);
  });

  it('replace an empty year that is in the way, never a used one', async () => {
    const broken = sieText('#RAR 0 20250701 20260630', ...OPENING, A1);
    expect(await listYears((await importInto(await newBooks(), broken)).books)).toMatchObject([
      { start: '2025-07-01' },
    ]);
    const used = await newBooks();
    await book(used, posting('2026-09-01', { 6110: 100, 1930: -100 }));
    await expect(importInto(used, broken)).rejects.toMatchObject({ reason: 'yearOverlaps' });
  });
});

describe('vendor memory', () => {
  it('learns from imported purchases', async () => {
    const { books } = await importNew(sieText(purchase('A 1 20260304 "Kontorsbolaget AB: Pärmar"')));
    expect(await findVendor(books, { direction: 'purchase', counterparty: 'Kontorsbolaget' })).toMatchObject({
      account: 6110,
    });
  });
});
