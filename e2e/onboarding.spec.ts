import { book, newBooks, posting } from '../test-support/books.ts';
import { button, onboard, text } from './support/app.ts';
import { expectAccessible, photograph } from './support/look.ts';
import { openWithBooks } from './support/seed.ts';
import { expect, test } from './support/test.ts';

test('a new company is still there after a reload', async ({ page }) => {
  await page.goto('/');
  await expect(button(page, 'Kom igång')).toBeVisible();
  await photograph(page, 'onboarding');
  await expectAccessible(page);
  await onboard(page);
  await page.reload();
  await expect(text(page, '0 verifikationer')).toBeVisible();
  await expect(text(page, '0 av 30')).toBeVisible();
  await photograph(page, 'home-empty');
  await expectAccessible(page);
});

test('Home counts the verifications and the month’s quota', async ({ page }) => {
  const books = await newBooks();
  for (const day of ['01', '02', '03']) await book(books, posting(`2026-12-${day}`, { 6110: 10000, 1930: -10000 }));
  await openWithBooks(page, books);
  await expect(text(page, '3 verifikationer')).toBeVisible();
  await expect(text(page, '3 av 30')).toBeVisible();
});
