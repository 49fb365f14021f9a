import { book, newBooks, posting } from '../test-support/books.ts';
import { button, field, fillOnboarding, onboard, openTab, text } from './support/app.ts';
import { expectAccessible, photograph } from './support/look.ts';
import { openWithBooks } from './support/seed.ts';
import { expect, test } from './support/test.ts';

test('acceptance check 1: a fresh install ends on Home with zero verifications', async ({ page }) => {
  await onboard(page);
  await expect(text(page, '0 verifikationer')).toBeVisible();
  await expect(text(page, '0 av 30')).toBeVisible();
  await page.reload();
  await expect(page.getByRole('heading', { name: 'Exempelbolaget AB' })).toBeVisible();
  await photograph(page, 'home-empty');
  await expectAccessible(page);
  await openTab(page, 'Inkorg');
  await expect(text(page, 'Inkorgen är tom')).toBeVisible();
});

test('onboarding says what is wrong beside each field, and takes a long first year', async ({ page }) => {
  await page.goto('/');
  await expect(button(page, 'Kom igång')).toBeVisible();
  await photograph(page, 'onboarding');
  await field(page, 'Personnummer').fill('121212-1213');
  await field(page, 'Första dag').fill('260315');
  await expect(field(page, 'Sista dag')).toHaveValue('2026-12-31');
  await field(page, 'Sista dag').fill('2027-12-31');
  await button(page, 'Kom igång').click();
  await expect(field(page, 'Företagets namn')).toBeFocused();
  await expect(page.getByRole('alert')).toHaveText([/Fyll i/, /inget giltigt personnummer/, /högst 18 månader/]);
  await photograph(page, 'onboarding-errors');
  await expectAccessible(page);

  await button(page, 'Välj i kalendern').first().click();
  for (let month = 3; month < 9; month++) await button(page, 'Nästa månad').click();
  await photograph(page, 'calendar');
  await expectAccessible(page);
  await page.getByRole('button', { name: '15 september 2026', exact: true }).click();
  await fillOnboarding(page, { form: 'sole' });
  await openTab(page, 'Verifikat');
  await button(page, 'Räkenskapsår: 2026/27').click();
  await expect(text(page, '2026-09-15 – 2027-12-31')).toBeVisible();
});

test('two companies live side by side, each with its own books', async ({ page }) => {
  const books = await newBooks();
  for (const day of ['01', '02', '03']) await book(books, posting(`2026-12-${day}`, { 6110: 10000, 1930: -10000 }));
  await openWithBooks(page, books);
  await expect(text(page, '3 verifikationer')).toBeVisible();
  await expect(text(page, '3 av 30')).toBeVisible();

  await button(page, 'Byt företag').click();
  await button(page, 'Lägg till företag').click();
  await fillOnboarding(page, { form: 'sole' });
  await expect(text(page, '0 av 30')).toBeVisible();
  await page.reload();
  await expect(page.getByRole('heading', { name: 'Annas Snickeri' })).toBeVisible();

  await button(page, 'Byt företag').click();
  await photograph(page, 'companies');
  await expectAccessible(page);
  await button(page, /Exempelbolaget AB/).click();
  await expect(text(page, '3 verifikationer')).toBeVisible();
});

test('a second window waits, and can take the books over', async ({ page, context }) => {
  await onboard(page);
  const second = await context.newPage();
  await second.goto('/');
  await expect(text(second, 'Öppen i ett annat fönster')).toBeVisible();
  await photograph(second, 'other-window');
  await button(second, 'Fortsätt här').click();
  await expect(second.getByRole('heading', { name: 'Exempelbolaget AB' })).toBeVisible();
  await expect(text(page, 'Öppen i ett annat fönster')).toBeVisible();
  await second.close();
  await expect(page.getByRole('heading', { name: 'Exempelbolaget AB' })).toBeVisible();
});
