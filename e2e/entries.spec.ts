import type { Page } from '@playwright/test';
import { newBooks } from '../test-support/books.ts';
import { enter, inCurrency, purchase, sale } from '../test-support/proposals.ts';
import { button, field, openTab, text } from './support/app.ts';
import { expectAccessible, photograph } from './support/look.ts';
import { openWithBooks } from './support/seed.ts';
import { expect, test } from './support/test.ts';

const YEAR_2027 = { start: '2027-01-01', end: '2027-12-31' };

async function inspect(page: Page, name: string): Promise<void> {
  await expectAccessible(page);
  await photograph(page, name);
}

async function chooseAccount(page: Page, row: number, number: string): Promise<void> {
  await button(page, new RegExp(`Konto, rad ${row}`)).click();
  const sheet = page.getByRole('dialog');
  await sheet.getByRole('searchbox').fill(number);
  await sheet.getByText(number, { exact: true }).click();
  await expect(sheet).toBeHidden();
}

test('a template is found by everyday words, survives a reload, and books its preview', async ({ page }) => {
  await openWithBooks(page, await newBooks({}, YEAR_2027));
  await button(page, 'Ny händelse').click();
  await expect(text(page, 'Köp och försäljning')).toBeVisible();
  await inspect(page, 'new-entry');
  await page.getByRole('searchbox').fill('lön');
  await button(page, 'Lön till ägaren').click();
  await expect(text(page, 'Fyll i ”Lön före skatt”.')).toBeVisible();
  await field(page, 'Lön före skatt').fill('30 000 kr');
  await field(page, 'Avdragen skatt').fill('9000');
  await expect(text(page, /Lön till ägaren, 30.000,00.kr/)).toBeVisible();
  await inspect(page, 'template');

  await page.reload();
  await expect(field(page, 'Avdragen skatt')).toHaveValue(/9.000,00/);
  await field(page, 'Datum').fill('2026-12-23');
  await button(page, 'Skapa räkenskapsåret 2026').click();
  await button(page, 'Bokför').click();
  await expect(page.getByRole('heading', { name: 'Verifikation 1' })).toBeVisible();
  await expect(page.getByRole('row', { name: /7510/ })).toContainText(/9.426,00/);
});

test('a free entry that is off by an öre cannot be booked', async ({ page }) => {
  await openWithBooks(page, await newBooks({}, YEAR_2027));
  await button(page, 'Ny händelse').click();
  await button(page, /Egna rader/).click();
  await field(page, 'Beskrivning').fill('Deposition för lokalen');
  await chooseAccount(page, 1, '1383');
  await field(page, 'Debet, rad 1').fill('5000');
  await chooseAccount(page, 2, '1930');
  await expect(field(page, 'Kredit, rad 2')).toHaveValue(/5.000,00/);
  await field(page, 'Kredit, rad 2').fill('4999,99');
  await expect(text(page, /Det skiljer 0,01.kr/)).toBeVisible();
  await expect(button(page, 'Bokför')).toBeDisabled();
  await inspect(page, 'free');
  await field(page, 'Kredit, rad 2').fill('5000');
  await button(page, 'Bokför').click();
  await expect(page.getByRole('heading', { name: 'Verifikation 1' })).toBeVisible();
});

test('an overdue invoice shows on Home, and is paid in two parts', async ({ page }) => {
  const books = await newBooks({ method: 'cash' }, YEAR_2027);
  const unpaid = { payer: 'unpaid', date: '2027-01-02' } as const;
  await enter(books, purchase(125000, { 25: 25000 }, { ...unpaid, dueDate: '2027-01-04', invoiceNumber: '2041' }));
  await enter(books, purchase(62500, { 25: 12500 }, { ...unpaid, dueDate: '2027-02-01', counterparty: 'Norrtele AB' }));
  await enter(books, sale(480000, {}, { ...unpaid, ...inCurrency('EUR', '11'), vatNumber: 'DE399817265' }));
  await openWithBooks(page, books);
  await expect(button(page, /1 obetald kundfaktura/)).toBeVisible();
  await photograph(page, 'home-invoices');
  await button(page, /1 faktura har förfallit/).click();
  await expect(text(page, '2 fakturor, 1 har förfallit')).toBeVisible();
  await inspect(page, 'invoices');

  await button(page, /Kontorsbolaget/).click();
  await expect(text(page, /Med kontantmetoden/)).toBeVisible();
  await inspect(page, 'invoice');
  await button(page, 'Registrera betalning').click();
  await field(page, 'Betalt nu').fill('250');
  await expect(page.getByRole('row', { name: /2641/ })).toContainText('50,00');
  await inspect(page, 'payment');
  await button(page, 'Bokför').click();
  await expect(text(page, 'Delbetalning av faktura 2041')).toBeVisible();

  await button(page, 'Tillbaka').click();
  await button(page, /Kontorsbolaget.*delbetald/).click();
  await button(page, 'Registrera betalning').click();
  await expect(field(page, 'Betalt nu')).toHaveValue(/1.000,00/);
  await button(page, 'Bokför').click();
  await expect(text(page, 'Betalning av faktura 2041')).toBeVisible();
  await button(page, 'Tillbaka').click();
  await expect(text(page, /^1 faktura$/)).toBeVisible();
  await button(page, 'Tillbaka').click();
  await openTab(page, 'Mer');
  await expect(button(page, /Obetalda fakturor/)).toBeVisible();
});
