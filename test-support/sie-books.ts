import type { Books } from '@bookkeeping/books/books';
import { type Library, openLibrary } from '@bookkeeping/books/library';
import { openMemoryHost } from '@bookkeeping/books/node/memory-host';
import { balancesAt, openingOf } from '@bookkeeping/books/queries/balances';
import { listVerifications } from '@bookkeeping/books/queries/verifications';
import { listYears } from '@bookkeeping/books/queries/years';
import type { ImportChoices } from '@bookkeeping/workflows/sie/choices';
import { type Imported, importAsNewCompany, importSie } from '@bookkeeping/workflows/sie/import';
import { openSie, type SieSource } from '@bookkeeping/workflows/sie/source';

export function sourceOf(content: string | Uint8Array): Promise<SieSource> {
  return openSie('prov.se', typeof content === 'string' ? new TextEncoder().encode(content) : content);
}

export function emptyLibrary(): Promise<Library> {
  return openLibrary(openMemoryHost({ now: () => new Date('2027-01-06T09:00:00Z') }));
}

export async function importNew(content: string | Uint8Array, choices?: ImportChoices): Promise<Imported> {
  return importAsNewCompany(await emptyLibrary(), await sourceOf(content), choices);
}

export async function importInto(
  books: Books,
  content: string | Uint8Array,
  choices?: ImportChoices,
): Promise<Imported> {
  return importSie(books, await sourceOf(content), choices);
}

export function codesOf({ plan }: Imported): string[] {
  return plan.findings.map(({ code }) => code);
}

/** All that must survive a move, year by year. */
export async function contentsOf(books: Books): Promise<unknown[]> {
  const contents = [];
  for (const { start, end } of await listYears(books)) {
    const year = { start, end };
    const verifications = await listVerifications(books, { year }, { order: 'posted' });
    contents.push({
      year,
      opening: (await openingOf(books, year)).balances,
      closing: await balancesAt(books, year, end),
      verifications: verifications.map(({ date, text, counterparty, kind, rows }) => ({
        date,
        text,
        counterparty,
        kind,
        rows,
      })),
    });
  }
  return contents;
}
