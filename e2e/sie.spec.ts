import { readFile } from 'node:fs/promises';
import { book, newBooks, posting } from '../test-support/books.ts';
import { sieText, ver } from '../test-support/sie-text.ts';
import { button, chooseFiles, field, openTab, type TestFile, text } from './support/app.ts';
import { expectAccessible, photograph } from './support/look.ts';
import { openWithBooks } from './support/seed.ts';
import { expect, test } from './support/test.ts';

const file = (content: string): TestFile => ({
  name: 'bokforing.se',
  mimeType: 'text/plain',
  buffer: Buffer.from(content),
});

const OLD_BOOKS = sieText(
  '#KONTO 3010 "Försäljning"',
  '#IB 0 1930 61000',
  '#IB 0 2081 -25000',
  ver('A 1 20260304 "Försäljning i mars"', { 1930: 1250, 3010: -1000, 2611: -250 }),
  ver('A 3 20260305 "Okänt köp"', { FEL: 80, 1930: -80 }),
);

test('moving in from onboarding, mending the opening balances and exporting again', async ({ page }) => {
  await page.goto('/');
  await button(page, /Jag har redan bokföring/).click();
  await chooseFiles(button(page, 'Välj SIE-fil'), file(OLD_BOOKS.slice(0, -12)));
  await expect(text(page, /Filen är avklippt/)).toBeVisible();
  await photograph(page, 'import-start');
  await chooseFiles(button(page, 'Välj SIE-fil'), file(OLD_BOOKS));
  await expect(button(page, /^Läs in$/)).toBeDisabled();
  await button(page, /Konto i stället för/).click();
  await page.getByLabel('Sök på namn eller nummer').fill('6110');
  await button(page, /6110/).click();
  await expect(text(page, '2 verifikationer')).toBeVisible();
  await expect(text(page, '05 Momspliktig försäljning')).toBeVisible();
  await photograph(page, 'import-preview');
  await expectAccessible(page);
  await button(page, /^Läs in$/).click();

  await button(page, /Ingående balanser för 2026 går inte jämnt ut/).click();
  await expect(text(page, /Troligen är det en vinst på 36\s000,00/)).toBeVisible();
  await photograph(page, 'year');
  await expectAccessible(page);
  await button(page, /^Flytta skillnaden$/).click();
  await expect(button(page, /^Flytta skillnaden$/)).toBeHidden();
  const [download] = await Promise.all([page.waitForEvent('download'), button(page, /Exportera som SIE-fil/).click()]);
  const exported = await readFile(await download.path());
  expect(exported.toString('latin1')).toContain('#IB 0 2098 -36000.00');

  await page.goto('/import');
  await chooseFiles(button(page, 'Välj SIE-fil'), { name: 'ut.se', mimeType: 'text/plain', buffer: exported });
  await expect(text(page, 'Allt i filen finns redan.')).toBeVisible();
});

test('typed opening balances carry into the next year, and a year closes', async ({ page }) => {
  const books = await newBooks();
  await book(books, posting('2026-03-04', { 6110: 10000, 1930: -10000 }));
  await openWithBooks(page, books);
  await button(page, /Fyll i ingående balanser för 2026/).click();
  await field(page, 'Företagskonto 1930').fill('30 000');
  await field(page, 'Aktiekapital 2081').fill('25000');
  await expect(button(page, 'Spara')).toBeDisabled();
  await photograph(page, 'opening');
  await expectAccessible(page);
  await button(page, /Lägg resten på/).click();
  await button(page, 'Spara').click();
  await expect(button(page, /Fyll i ingående balanser/)).toBeHidden();

  await openTab(page, 'Mer');
  await button(page, /^Räkenskapsår/).click();
  await button(page, 'Skapa 2027').click();
  await button(page, 'Skapa året').click();
  await expect(button(page, 'Skapa 2028')).toBeVisible();
  await photograph(page, 'years');
  await button(page, /2027-01-01/).click();
  await expect(text(page, /Tillgångar vid årets början: 29\s900,00/)).toBeVisible();
  await page.goBack();
  await button(page, /2026-01-01/).click();
  await button(page, 'Stäng 2026').click();
  await button(page, 'Stäng året').click();
  await expect(text(page, /Spara bokföringen till och med den 31 december 2033/)).toBeVisible();
});
