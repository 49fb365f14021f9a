import { readFileSync } from 'node:fs';
import { fileURLToPath } from 'node:url';
import type { Books } from '@bookkeeping/books/books';
import type { Host } from '@bookkeeping/books/host';
import { openLibrary } from '@bookkeeping/books/library';
import { openMemoryHost } from '@bookkeeping/books/node/memory-host';
import type { Company } from '@bookkeeping/ledger/company';
import type { Period } from '@bookkeeping/ledger/dates';
import { importAsNewCompany } from '@bookkeeping/workflows/sie/import';
import { openSie } from '@bookkeeping/workflows/sie/source';

export const WORKED_YEARS = ['sole-2026', 'ab-2025-26'] as const;
export type WorkedYearName = (typeof WORKED_YEARS)[number];

export function workedYearPath(name: WorkedYearName, file: 'books.se' | 'expected.json' | 'events.csv'): string {
  return fileURLToPath(new URL(`fixtures/years/${name}/${file}`, import.meta.url));
}

/** The year's answer key. */
export function expectedOf(name: WorkedYearName): ReturnType<typeof JSON.parse> {
  return JSON.parse(readFileSync(workedYearPath(name, 'expected.json'), 'utf8'));
}

export interface WorkedYear {
  readonly books: Books;
  readonly year: Period;
  readonly expected: ReturnType<typeof expectedOf>;
}

export interface WorkedYearOptions {
  /** Leaves out the last verification, which books the year's result on 8999. */
  readonly withoutResult?: boolean;
  readonly host?: Partial<Host>;
}

/** An invented firm's whole year, imported into new books on 6 January 2027. */
export async function workedYear(name: WorkedYearName, options: WorkedYearOptions = {}): Promise<WorkedYear> {
  const expected = expectedOf(name);
  const { form, method, vatPeriod, business, fiscalYearStart, fiscalYearEnd } = expected.company;
  const company: Partial<Company> = { form, method, vatPeriod, business };
  const whole = readFileSync(workedYearPath(name, 'books.se'));
  const bytes = options.withoutResult ? whole.subarray(0, whole.lastIndexOf('#VER')) : whole;
  const library = await openLibrary(openMemoryHost({ now: () => new Date('2027-01-06T09:00:00Z'), ...options.host }));
  const { books } = await importAsNewCompany(library, await openSie('books.se', bytes), { company });
  return { books, year: { start: fiscalYearStart, end: fiscalYearEnd }, expected };
}
