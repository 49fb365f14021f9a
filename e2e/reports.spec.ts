import { execFileSync } from 'node:child_process';
import { readFile } from 'node:fs/promises';
import { updateCompany } from '@bookkeeping/workflows/companies';
import { fileVat } from '@bookkeeping/workflows/filing/file-vat';
import type { Locator, Page } from '@playwright/test';
import { unzipSync } from 'fflate';
import { book, newBooks, posting } from '../test-support/books.ts';
import { workedYear } from '../test-support/worked-years.ts';
import { button, field, openTab, text } from './support/app.ts';
import { expectAccessible, photograph } from './support/look.ts';
import { openWithBooks } from './support/seed.ts';
import { expect, test } from './support/test.ts';

const Q4 = { start: '2026-10-01', end: '2026-12-31' };

function quarter() {
  return [
    posting('2026-10-05', { 1930: 12_500_75, 3001: -10_000_60, 2611: -2500_15 }, { text: 'Köksluckor' }),
    posting('2026-11-02', { 1930: 2240_00, 3002: -2000_00, 2621: -240_00 }, { text: 'Catering' }),
    posting('2026-11-20', { 4531: 800_00, 2645: 200_00, 2614: -200_00, 1930: -800_00 }, { text: 'Molntjänst' }),
    posting('2026-12-30', { 6110: 1000_80, 2641: 250_20, 1930: -1251_00 }, { text: 'Pärmar' }),
  ];
}

async function download(control: Locator): Promise<{ name: string; path: string; latin1: string }> {
  const [file] = await Promise.all([control.page().waitForEvent('download'), control.click()]);
  const path = await file.path();
  return { name: file.suggestedFilename(), path, latin1: await readFile(path, 'latin1') };
}

async function look(page: Page, name: string): Promise<void> {
  // On a busy machine a long report can still be changing colours when it is first measured.
  await expect(() => expectAccessible(page)).toPass({ timeout: 60_000 });
  await photograph(page, name);
}

function back(page: Page): Promise<void> {
  return button(page, /^Tillbaka$/).click();
}

test('acceptance check 11: the VAT PDF holds the sums of the rows by box', async ({ page }) => {
  const books = await newBooks();
  await book(books, ...quarter(), posting('2026-09-30', { 1930: 125_00, 3001: -100_00, 2611: -25_00 }));
  await openWithBooks(page, books);
  await openTab(page, 'Rapporter');
  await button(page, /^Oktober–december 2026/).click();
  await button(page, /Se deklarationen/).click();
  await expect(button(page, /Utgående moms 12 %/)).toBeVisible();
  await look(page, 'vat-report');

  const pdf = await download(button(page, 'Dela PDF'));
  const printed = execFileSync('pdftotext', ['-layout', pdf.path, '-'], { encoding: 'utf8' });
  const boxes = [...printed.matchAll(/^\s*(\d\d)\s+\p{L}.*?\s{2,}(\d[\d \u00a0]*)$/gmu)].map(([, box, kronor = '']) => [
    box,
    Number(kronor.replace(/\s/g, '')),
  ]);
  expect(Object.fromEntries(boxes)).toEqual({ '05': 12_000, 10: 2500, 11: 240, 22: 800, 30: 200, 48: 450, 49: 2490 });
  expect(printed).toContain('2033-12-31');

  await button(page, /Utgående moms 12 %/).click();
  await button(page, /Catering/).click();
  await expect(button(page, 'Visa PDF')).toBeVisible();
  expect((await download(button(page, 'Dela PDF'))).latin1).toMatch(/^%PDF/);
  await button(page, 'Visa PDF').click();
  await expect(page.getByRole('img', { name: /Sida 1 av 1/ })).toBeVisible();
  await photograph(page, 'verification-pdf');
});

test('a period is filed from Home, after a missing buyer has been given', async ({ page }) => {
  const books = await newBooks();
  await book(books, ...quarter(), posting('2026-12-01', { 1510: 900_00, 3308: -900_00 }, { counterparty: 'Kuusi Oy' }));
  await openWithBooks(page, books);
  await expect(text(page, /^2\s490\skr$/)).toBeVisible();
  await expect(text(page, /Senast 12 februari/)).toBeVisible();
  await button(page, 'Deklarera momsen').click();
  await expect(text(page, 'Momsen stämmer med beloppen')).toBeVisible();
  await expect(button(page, 'Hämta filen')).toBeVisible();
  await look(page, 'vat-filing');

  await button(page, 'Fyll i momsnummer').click();
  await button(page, /Kuusi Oy/).click();
  await field(page, 'Köparens momsnummer').fill('fi 3981 7261');
  await button(page, 'Spara').click();
  await expect(text(page, 'FI39817261')).toBeVisible();
  await look(page, 'eu-sales');
  await back(page);
  await expect(button(page, 'Fyll i momsnummer')).toBeHidden();

  expect((await download(button(page, 'Hämta filen'))).latin1).toContain('<MomsBetala>2490</MomsBetala>');
  await button(page, 'Jag har deklarerat').click();
  await expect(text(page, /2\s490 kr ska finnas på skattekontot senast 12 februari/)).toBeVisible();
  await expect(button(page, 'Hämta filen')).toBeVisible();
  await look(page, 'vat-filed');
  await button(page, 'Klart').click();
  await expect(text(page, /Deklarerad\. Betala senast 12 februari/)).toBeVisible();
});

test('a late receipt leads to a corrected return that books only the difference', async ({ page }) => {
  const books = await newBooks();
  await book(books, ...quarter());
  await fileVat(books, { id: 'first-filing', period: Q4 });
  await book(books, posting('2026-12-12', { 5410: 400_00, 2641: 100_00, 1930: -500_00 }));
  await openWithBooks(page, books);
  await button(page, 'Rätta deklarationen').click();
  await expect(text(page, 'från 450 till 550 kr')).toBeVisible();
  await expect(button(page, 'Hämta filen')).toBeVisible();
  await look(page, 'vat-changed');
  expect((await download(button(page, 'Hämta filen'))).latin1).toContain('<MomsBetala>2390</MomsBetala>');
  await button(page, 'Jag har deklarerat').click();
  await button(page, 'Se bokföringen av momsen').click();
  await expect(button(page, /rättelse.*100,00/)).toBeVisible();
});

test("a sole trader goes from Home's figures to the SRU files", async ({ page }) => {
  const { books } = await workedYear('sole-2026');
  await openWithBooks(page, books);
  await expect(button(page, /Vinst före skatt.*682\s062/)).toBeVisible();
  await expect(button(page, /^mars 2026: intäkter/)).toBeVisible();
  await look(page, 'home-sole');
  await openTab(page, 'Rapporter');
  await expect(text(page, /^Deklarerad$/)).toHaveCount(4);
  await look(page, 'reports');

  await button(page, /^NE-bilaga/).click();
  await button(page, 'Fyll i egna uppgifter').first().click();
  for (const [name, kronor] of Object.entries({ R16: '4 000', R40: '135100', R41: '102 390 kr' })) {
    await page.getByRole('textbox', { name: `(${name})` }).fill(kronor);
  }
  await look(page, 'tax-inputs');
  await button(page, 'Spara').click();
  await expect(text(page, /^535\s314\skr$/)).toBeVisible();
  await look(page, 'ne');

  await button(page, 'Lämna in').click();
  await expect(text(page, 'Senast 3 maj')).toBeVisible();
  await expect(button(page, 'Hämta INFO.SRU')).toBeVisible();
  await look(page, 'hand-in');
  const forms = await download(button(page, 'Hämta BLANKETTER.SRU'));
  expect([forms.name, forms.latin1]).toEqual(['BLANKETTER.SRU', expect.stringContaining('#UPPGIFT 7630 535314')]);
});

test("a company's statements open their accounts, and INK2 asks for the address that it lacks", async ({ page }) => {
  const { books } = await workedYear('ab-2025-26');
  await updateCompany(books, { postalCode: undefined });
  await openWithBooks(page, books);
  await openTab(page, 'Rapporter');
  await button(page, /^Balansräkning/).click();
  await expect(text(page, /^877\s848,31\skr$/)).toBeVisible();
  await page.getByText('Visa konton').click();
  await expect(button(page, /^Företagskonto.*539\s095,41/)).toBeVisible();
  await look(page, 'balance');
  expect((await download(button(page, /kalkylblad/))).latin1).toContain('877848,31');
  await back(page);
  await button(page, /^Huvudbok/).click();
  await expect(page.getByRole('heading', { name: /^1220 / })).toBeVisible();
  await look(page, 'ledger');
  await back(page);

  const archive = await download(button(page, /^Arkivera 2025\/26/));
  expect(Object.keys(unzipSync(await readFile(archive.path)))).toContain(
    'Rapporter/Huvudbok 2025-07-01 - 2026-06-30.pdf',
  );

  await openTab(page, 'Hem');
  await button(page, /Deklarera bolaget för 2025\/26/).click();
  await field(page, 'Postnummer').fill('211 19');
  await button(page, 'Spara').click();
  expect((await download(button(page, 'Hämta INFO.SRU'))).latin1).toContain('#POSTNR 21119\r\n#POSTORT Malmö');
  await button(page, 'Jag har lämnat in').click();
  await expect(text(page, 'Inlämnad 6 januari')).toBeVisible();
});
