import { readFileSync } from 'node:fs';
import { formatAmount, fromDecimal } from '@bookkeeping/ledger/money';
import { newBooks } from '../test-support/books.ts';
import { RECEIPTS } from '../test-support/receipts.ts';
import { samplePath, samplesMissing } from '../test-support/samples.ts';
import { button, chooseFiles, field, onboard, text } from './support/app.ts';
import { photograph } from './support/look.ts';
import { openWithBooks } from './support/seed.ts';
import { expect, test } from './support/test.ts';

test('acceptance checks 2-6: receipts become numbered verifications, and one is corrected', async ({ page }) => {
  test.setTimeout(180_000);
  await openWithBooks(page, await newBooks());
  const scan = async (receipt, total) => {
    await page.goto('/');
    await chooseFiles(button(page, 'Skanna'), await receipt());
    await expect(field(page, 'Totalt')).toHaveValue(total, { timeout: 60_000 });
  };
  const shown = () => page.locator('body');
  const approve = async (number) => {
    await button(page, /^Bokför/).click();
    await expect(page.getByRole('heading', { name: `Verifikation ${number}` })).toBeVisible();
  };

  await scan(RECEIPTS.first, '125,00');
  for (const name of [/[4-6]\d{3} 100,00/, /2641.* 25,00/, /1930 125,00/]) {
    await expect(page.getByRole('row', { name })).toBeVisible();
  }
  await photograph(page, 'review');
  await button(page, 'Ändra rader').click();
  await page.getByRole('textbox', { name: /Debet/i }).first().fill('100,01');
  await expect(button(page, /^Bokför/)).toBeDisabled();
  await expect(text(page, /Det skiljer 0,01/)).toBeVisible();
  await button(page, 'Använd förslaget').click();
  await button(page, /Vad köpte du/).click();
  await page.getByRole('radio', { name: /^Kontorsmateri/ }).click();
  await approve(1);
  const first = page.url();

  await scan(RECEIPTS.second, '250,00');
  await expect(shown()).toContainText('6110');
  await button(page, /Vad köpte du/).click();
  await page.getByRole('radio', { name: /^Förbrukningsmaterial/ }).click();
  await approve(2);
  // The name alone suggests 6110, so only memory can give this.
  await scan(RECEIPTS.third, '500,00');
  await expect(shown()).toContainText('5460');

  await page.goto(first);
  await button(page, 'Rätta').click();
  await button(page, 'Vänd verifikationen').click();
  await expect(page.getByRole('heading', { name: 'Verifikation 3' })).toBeVisible();
  await expect(text(page, /Rättelse av ver\. 1/)).toBeVisible();
});

test.describe('with the app kept in the browser', () => {
  test.use({ serviceWorkers: 'allow' });

  test('acceptance check 12: a receipt is scanned and approved offline', async ({ page, context }) => {
    test.setTimeout(180_000);
    // Seeding cannot be used here: the service worker would answer its requests.
    await onboard(page);
    await page.waitForFunction(() => navigator.serviceWorker.controller !== null, undefined, { timeout: 60_000 });
    await context.setOffline(true);
    await chooseFiles(button(page, 'Skanna'), await RECEIPTS.first());
    await expect(field(page, 'Totalt')).toHaveValue('125,00', { timeout: 60_000 });
    await button(page, /^Skapa/).click();
    await button(page, /^Bokför/).click();
    await expect(page.getByRole('heading', { name: 'Verifikation 1' })).toBeVisible();
  });
});

test('a bad file names its cause, and a read goes on after a reload', async ({ page }) => {
  test.setTimeout(180_000);
  await openWithBooks(page, await newBooks());
  await chooseFiles(button(page, 'Skanna'), { name: 'kvitto.jpg', mimeType: 'image/jpeg', buffer: Buffer.alloc(0) });
  await expect(text(page, /tom/)).toBeVisible();
  await chooseFiles(button(page, 'Skanna'), await RECEIPTS.first());
  await page.waitForURL(/review/);
  await page.reload();
  await expect(field(page, 'Totalt')).toHaveValue('125,00', { timeout: 60_000 });
});

for (const file of ['se/ica-focus-2015.png', 'se/max-2024.pdf', 'se/fortnox-invoice-2020.pdf']) {
  test(`${file} is approved with its total and VAT, and nothing typed`, async ({ page }) => {
    test.skip(samplesMissing, 'The sample documents are not beside the project.');
    test.setTimeout(180_000);
    const label = JSON.parse(readFileSync(samplePath('documents/labels.json'), 'utf8')).find(
      (one) => one.file === file,
    );
    const swedish = (amount) => formatAmount(fromDecimal(amount)).replace(/\s/g, '\\s?');
    await openWithBooks(page, await newBooks());
    await chooseFiles(button(page, 'Skanna'), samplePath('documents', file));
    await expect(field(page, 'Totalt')).toHaveValue(new RegExp(`^${swedish(label.total)}$`), { timeout: 60_000 });
    for (const { rate, amount } of label.vatLines) {
      await expect(field(page, `Moms ${rate} %`)).toHaveValue(new RegExp(`^${swedish(amount)}$`));
    }
    await button(page, /^Skapa/).click();
    await button(page, /^Bokför/).click();
    await expect(page.getByRole('heading', { name: 'Verifikation 1' })).toBeVisible();
  });
}
