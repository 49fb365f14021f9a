import { expect, type Locator, type Page } from '@playwright/test';

interface Onboarding {
  readonly name?: string;
  readonly form?: 'sole' | 'ab';
  readonly number?: string;
  readonly yearStart?: string;
  readonly vatPeriod?: 'Månad' | 'Kvartal' | 'År';
  readonly method?: 'cash' | 'invoice';
}

/** The clock runs on from there. */
export function setToday(page: Page, date: string): Promise<void> {
  return page.clock.setSystemTime(`${date}T09:00:00Z`);
}

export function button(page: Page, name: string | RegExp): Locator {
  return page.getByRole('button', { name });
}

export function field(page: Page, name: string): Locator {
  return page.getByRole('textbox', { name, exact: true });
}

/** Screens under the top one stay in the page, so text is looked for only where it shows. */
export function text(page: Page, words: string | RegExp): Locator {
  return page.getByText(words).filter({ visible: true });
}

export function openTab(page: Page, name: 'Hem' | 'Inkorg' | 'Verifikat' | 'Rapporter' | 'Mer'): Promise<void> {
  return page.getByRole('tab', { name }).click();
}

export async function fillOnboarding(page: Page, company: Onboarding = {}): Promise<void> {
  const { form = 'ab', yearStart, vatPeriod, method } = company;
  const name = company.name ?? (form === 'ab' ? 'Exempelbolaget AB' : 'Annas Snickeri');
  await page.getByRole('radio', { name: form === 'ab' ? 'Aktiebolag' : 'Enskild firma' }).click();
  await field(page, 'Företagets namn').fill(name);
  if (form === 'ab') await field(page, 'Organisationsnummer').fill(company.number ?? '556000-0175');
  else await field(page, 'Personnummer').fill(company.number ?? '121212-1212');
  if (yearStart) await field(page, 'Första dag').fill(yearStart);
  if (vatPeriod) await page.getByRole('radio', { name: vatPeriod, exact: true }).click();
  if (method)
    await page.getByRole('radio', { name: method === 'cash' ? 'När den betalas' : 'När den skickas' }).click();
  await button(page, 'Kom igång').click();
  await expect(page.getByRole('heading', { name })).toBeVisible();
}

/** From a fresh install to Home. */
export async function onboard(page: Page, company: Onboarding = {}): Promise<void> {
  await page.goto('/');
  await fillOnboarding(page, company);
}

export type TestFile = string | { readonly name: string; readonly mimeType: string; readonly buffer: Buffer };

/** Presses a control that opens a picker, and chooses the files. */
export async function chooseFiles(control: Locator, ...files: TestFile[]): Promise<void> {
  const [chooser] = await Promise.all([control.page().waitForEvent('filechooser'), control.click()]);
  await chooser.setFiles(files as string[]);
}
