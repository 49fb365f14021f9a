import { button, field, onboard, openTab, text } from './support/app.ts';
import { expectAccessible, photograph } from './support/look.ts';
import { expect, test } from './support/test.ts';

test('an account can be added, given a tax field and hidden', async ({ page }) => {
  await onboard(page, { form: 'sole' });
  await openTab(page, 'Mer');
  await photograph(page, 'more');
  await expectAccessible(page);
  await button(page, /^Kontoplan/).click();
  await expect(page.getByRole('heading', { name: 'Tillgångar' })).toBeVisible();
  await photograph(page, 'accounts');
  await expectAccessible(page);

  await button(page, 'Lägg till konto').click();
  await field(page, 'Kontonummer').fill('1930');
  await field(page, 'Namn').fill('Kurser i täljning');
  await button(page, 'Spara').click();
  await expect(text(page, /Konto 1930 finns redan/)).toBeVisible();
  await field(page, 'Kontonummer').fill('3015');
  await expect(page.getByRole('radio', { name: 'Intäkt' })).toBeChecked();
  await expect(button(page, 'Momsruta: 05 Momspliktig försäljning')).toBeVisible();
  await photograph(page, 'account');
  await expectAccessible(page);
  await button(page, /^Fält på NE-bilagan: R1/).click();
  await page.getByRole('radio', { name: /^R2/ }).click();
  await button(page, 'Spara').click();

  await page.getByRole('searchbox').fill('TÄLJ');
  await button(page, 'Dölj 3015').click();
  await photograph(page, 'account-hidden');
  await button(page, 'Rensa sökningen').click();
  await page.getByRole('radio', { name: 'Dolda' }).click();
  await button(page, /^Kurser i täljning/).click();
  await page.reload();
  await expect(button(page, /^Fält på NE-bilagan: R2/)).toBeVisible();
  await expect(page.getByRole('switch', { name: /Dölj kontot/ })).toBeChecked();
});

test('company details are kept, and leaving them unsaved asks first', async ({ page }) => {
  await onboard(page);
  await openTab(page, 'Mer');
  await button(page, /^Inställningar/).click();
  await expect(text(page, /sparas i sju år, till och med 2034-12-31/)).toBeVisible();
  await photograph(page, 'settings');
  await expectAccessible(page);

  await button(page, 'Företagsuppgifter').click();
  await field(page, 'Postnummer').fill('118 20');
  await button(page, 'Företaget har avregistrerats').click();
  await field(page, 'Avregistrerat från och med').fill('2027-07-01');
  await photograph(page, 'company');
  await expectAccessible(page);
  await button(page, 'Tillbaka').click();
  await photograph(page, 'confirm');
  await button(page, 'Stanna kvar').click();
  await button(page, 'Spara').click();
  await expect(page.getByRole('heading', { name: 'Inställningar' })).toBeVisible();

  await page.getByRole('radio', { name: 'English' }).press('Space');
  await button(page, 'Company details').click();
  await expect(field(page, 'Postal code')).toBeVisible();
  await page.reload();
  await expect(field(page, 'Postal code')).toHaveValue('11820');
  await expect(field(page, 'No longer registered from')).toHaveValue('2027-07-01');
  await expect(page.locator('html')).toHaveAttribute('lang', 'en');
});
