import { storeOriginal } from '@bookkeeping/books/originals';
import { getVerification } from '@bookkeeping/books/queries/verifications';
import { reversalOf } from '@bookkeeping/ledger/entry/correction';
import sharp from 'sharp';
import { book, newBooks, posting } from '../test-support/books.ts';
import { workedYear } from '../test-support/worked-years.ts';
import { button, openTab, text } from './support/app.ts';
import { expectAccessible, photograph } from './support/look.ts';
import { openWithBooks } from './support/seed.ts';
import { expect, test } from './support/test.ts';

const PURCHASE = { 6110: 10000, 2641: 2500, 1930: -12500 };

function receipt() {
  const lines = [
    'Kontorsbolaget AB',
    '2026-03-04',
    '',
    'Papper A4   125,00',
    'Moms 25%     25,00',
    '',
    'TOTALT      125,00',
  ];
  const rows = lines.map((line, index) => `<text x="50" y="${110 + index * 70}" xml:space="preserve">${line}</text>`);
  const svg = `<svg width="600" height="900" font-family="monospace" font-size="44">${rows.join('')}</svg>`;
  return sharp(Buffer.from(svg)).flatten({ background: '#fff' }).png().toBuffer();
}

test('a verification shows its rows, document, rate and corrections, and offers no edit or delete', async ({
  page,
}) => {
  const books = await newBooks();
  const hash = await storeOriginal(books, await receipt());
  const foreign = { currency: 'EUR', amount: 1134, rate: '11.02', rateDate: '2026-03-04', manual: false };
  await book(
    books,
    posting('2026-03-04', PURCHASE, {
      id: 'first',
      text: 'Kontorsmaterial',
      attachments: [hash],
      details: { foreign },
    }),
  );
  await book(
    books,
    posting(
      '2026-03-09',
      { 1930: 123456700, 3001: -98765360, 2611: -24691340 },
      {
        text: 'Faktura 1041, ombyggnad av kontorslokaler på Södermalm',
        counterparty: 'Åkerströms Fastighetsförvaltning AB',
      },
    ),
  );
  await book(books, reversalOf(await getVerification(books, 'first'), 'reversal', '2026-03-04'));
  await book(
    books,
    posting('2026-03-04', { 5410: 10000, 2641: 2500, 1930: -12500 }, { text: 'Häftapparat', corrects: 'first' }),
  );
  await openWithBooks(page, books, [hash]);

  await openTab(page, 'Verifikat');
  await expect(text(page, '4 verifikationer')).toBeVisible();
  await photograph(page, 'verifications');
  await expectAccessible(page);
  await button(page, /^1 Kontorsmaterial.*Rättad/).click();
  await expect(page).toHaveURL(/verifications\/first$/);
  await page.reload();
  await expect(page.getByRole('row', { name: /2641.*25,00/ })).toBeVisible();
  await expect(text(page, 'Riksbankens 2026-03-04')).toBeVisible();
  await expect(text(page, 'Anna Berg')).toBeVisible();
  await expect(page.getByRole('img', { name: 'Underlag, Sida 1 av 1' }).first()).toBeVisible();
  await expect(button(page, /ändra|redigera|ta bort|radera/i)).toHaveCount(0);
  await expect(page.getByRole('textbox')).toHaveCount(0);
  await photograph(page, 'verification');
  await expectAccessible(page);
  const picture = page.getByRole('img', { name: 'Underlag, Sida 1 av 1' }).first();
  const whole = await picture.boundingBox();
  await button(page, 'Förstora').click();
  await expect.poll(async () => (await picture.boundingBox()).width).toBeGreaterThan(1.5 * whole.width);
  await photograph(page, 'verification-zoomed');
  await expectAccessible(page);

  await expect(button(page, /Ersatt av verifikation 4/)).toBeVisible();
  await button(page, /Rättad genom verifikation 3/).click();
  await expect(button(page, /Rättar verifikation 1/)).toBeVisible();
  await page.goBack();
  await expect(page.getByRole('heading', { name: 'Verifikation 1' })).toBeVisible();

  await page.goto('/verifications');
  await page.getByRole('searchbox').fill('åkerström');
  await expect(text(page, '1 träff')).toBeVisible();
  await button(page, /Faktura 1041/).click();
  await photograph(page, 'verification-large');

  await page.goto('/verifications/gone');
  await button(page, 'Visa alla verifikationer').click();
  await expect(text(page, '4 verifikationer')).toBeVisible();
});

test('a long list pages to its end, and a figure opens its own part of each verification', async ({ page }) => {
  const books = await newBooks();
  await book(
    books,
    ...Array.from({ length: 160 }, (_, index) => posting('2026-05-04', PURCHASE, { text: `Inköp nr ${index + 1}` })),
  );
  await openWithBooks(page, books);
  await page.goto(`/selection?title=Moms&filter=${encodeURIComponent('{"vatBoxes":["48"]}')}`);
  await expect(button(page, /^160 Inköp nr 160 .* 25,00$/)).toBeVisible();
  await page.mouse.move(200, 500);
  await expect(async () => {
    await page.mouse.wheel(0, 3000);
    await expect(button(page, /^1 Inköp nr 1 /)).toBeVisible({ timeout: 300 });
  }).toPass();
});

test('an imported verification keeps its earlier number', async ({ page }) => {
  await openWithBooks(page, (await workedYear('sole-2026')).books);
  await photograph(page, 'home');
  await openTab(page, 'Verifikat');
  await expect(text(page, /tidigare A\s\d+/).first()).toBeVisible();
  await photograph(page, 'verifications-imported');
});

test('amounts have digits of equal width', async ({ page }) => {
  const books = await newBooks();
  for (const amount of [11111, 80808]) await book(books, posting('2026-05-04', { 6110: amount, 1930: -amount }));
  await openWithBooks(page, books);
  await openTab(page, 'Verifikat');
  const [narrow, wide] = [await text(page, '111,11').boundingBox(), await text(page, '808,08').boundingBox()];
  expect(narrow.width).toBeCloseTo(wide.width, 1);
});
