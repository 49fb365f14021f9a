import type { Books } from '@bookkeeping/books/books';
import type { Host } from '@bookkeeping/books/host';
import { openLibrary } from '@bookkeeping/books/library';
import { openMemoryHost } from '@bookkeeping/books/node/memory-host';
import { post } from '@bookkeeping/books/post';
import { buildChart } from '@bookkeeping/ledger/chart/chart';
import type { Company } from '@bookkeeping/ledger/company';
import type { Period } from '@bookkeeping/ledger/dates';
import type { Posting } from '@bookkeeping/ledger/entry/posting';
import { rowOn } from '@bookkeeping/ledger/entry/row';
import { createCompany } from '@bookkeeping/workflows/companies';

export const YEAR_2026: Period = { start: '2026-01-01', end: '2026-12-31' };

export const EXAMPLE_AB: Company = {
  name: 'Exempelbolaget AB',
  orgNumber: '165560000175',
  form: 'ab',
  vatPeriod: 'quarter',
  method: 'invoice',
  vatRegistered: true,
  contact: 'Anna Berg',
};

/** New books on real SQLite, on 6 January 2027 unless the host says otherwise. */
export async function newBooks(
  company: Partial<Company> = {},
  year = YEAR_2026,
  host: Partial<Host> = {},
): Promise<Books> {
  const library = await openLibrary(openMemoryHost({ now: () => new Date('2027-01-06T09:00:00Z'), ...host }));
  return createCompany(library, { ...EXAMPLE_AB, ...company }, year);
}

const bas = buildChart();
let postings = 0;

/** `posting('2026-03-04', { 6110: 10000, 2641: 2500, 1930: -12500 })`, with each account's own VAT box. */
export function posting(date: string, amounts: Record<number, number>, more: Partial<Posting> = {}): Posting {
  const rows = Object.entries(amounts).map(([account, amount]) => rowOn(bas, Number(account), amount));
  return {
    id: `posting-${++postings}`,
    kind: 'ordinary',
    date,
    text: 'Inköp',
    counterparty: 'Kontorsbolaget',
    rows,
    ...more,
  };
}

export function book(books: Books, ...list: Posting[]): Promise<void> {
  return books.write((tx) => post(tx, { id: `entry-${list[0]?.id}`, postings: list }));
}
