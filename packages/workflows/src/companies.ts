import type { Books, Writing } from '@bookkeeping/books/books';
import { COMPANY, NUMBERING, ONLY, YEARS } from '@bookkeeping/books/collections';
import { change, getItem, setFields } from '@bookkeeping/books/items';
import type { Library } from '@bookkeeping/books/library';
import { companyOf } from '@bookkeeping/books/queries/settings';
import { listYears } from '@bookkeeping/books/queries/years';
import type { Company } from '@bookkeeping/ledger/company';
import { type Period, periodKey } from '@bookkeeping/ledger/dates';
import { checkYear } from '@bookkeeping/ledger/fiscal-year';
import { defineRefusals } from '@bookkeeping/ledger/refusal';

const refuse = defineRefusals({
  companyExists: (name: string) => ({
    sv: `${name} har samma nummer och finns redan på den här enheten.`,
    en: `${name} has the same number and is already on this device.`,
  }),
});

/** The books that a new company will get. They stay empty until `foundCompany` is written to them. */
export function booksFor(library: Library, company: Company): Books {
  return library.books(company.orgNumber ?? library.device.host.randomId());
}

/** Writes a new company into its empty books, with this device giving the numbers. */
export async function foundCompany(tx: Writing, company: Company): Promise<void> {
  const existing = await getItem(tx, COMPANY, ONLY);
  if (existing) throw refuse.companyExists(existing.value.name);
  await setFields(tx, [change(COMPANY, ONLY, company), change(NUMBERING, ONLY, { device: tx.host.deviceId })]);
}

/** Adds a fiscal year, unless exactly that year is there already. */
export async function addYear(tx: Writing, year: Period): Promise<void> {
  const years = (await listYears(tx)).filter(({ superseded }) => !superseded);
  if (years.some((other) => periodKey(other) === periodKey(year))) return;
  const refusal = checkYear(year, (await companyOf(tx)).form, years);
  if (refusal) throw refusal;
  await setFields(tx, [change(YEARS, periodKey(year), { exists: true })]);
}

export async function createCompany(library: Library, company: Company, firstYear: Period): Promise<Books> {
  const books = booksFor(library, company);
  await books.write(async (tx) => {
    await foundCompany(tx, company);
    await addYear(tx, firstYear);
  });
  return books;
}

export function createYear(books: Books, year: Period): Promise<void> {
  return books.write((tx) => addYear(tx, year));
}

/** Records only what differs, so that two devices that edit different fields both keep their change. */
export function updateCompany(books: Books, fields: Partial<Omit<Company, 'form'>>): Promise<void> {
  return books.write(async (tx) => {
    const stored = new Map(Object.entries(await companyOf(tx)));
    const changed = Object.entries(fields).filter(
      ([field, value]) => JSON.stringify(value) !== JSON.stringify(stored.get(field)),
    );
    if (changed.length > 0) await setFields(tx, [change(COMPANY, ONLY, Object.fromEntries(changed))]);
  });
}
