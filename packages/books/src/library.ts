import type { Company } from '@bookkeeping/ledger/company';
import { eq } from 'drizzle-orm';
import type { Books, Scope } from './books.ts';
import { COMPANY } from './collections.ts';
import type { Host } from './host.ts';
import { type Database, openDatabase } from './storage/database.ts';
import { items } from './storage/schema.ts';

export interface CompanyListing {
  readonly id: string;
  readonly company: Company;
}

/** Every company's books on this device. */
export interface Library {
  /** For local values that belong to no company, such as the language. */
  readonly device: Scope;
  companies(): Promise<CompanyListing[]>;
  /** The same object for the same id. The books of an unknown id are empty until they are written to. */
  books(companyId: string): Books;
  close(): Promise<void>;
}

function booksOf(companyId: string, database: Database, host: Host): Books {
  const listeners = new Set<() => void>();
  return {
    db: database.queries,
    companyId,
    host,
    async write(work) {
      const result = await database.transaction((db) => work({ db, companyId, host, writing: true }));
      for (const listener of listeners) listener();
      return result;
    },
    subscribe(listener) {
      listeners.add(listener);
      return () => void listeners.delete(listener);
    },
  };
}

export async function openLibrary(host: Host): Promise<Library> {
  const database = await openDatabase(host.sql);
  const opened = new Map<string, Books>();
  return {
    device: { db: database.queries, companyId: '', host },
    async companies() {
      const rows = await database.queries
        .select({ id: items.company, company: items.value })
        .from(items)
        .where(eq(items.collection, COMPANY.name));
      return (rows as unknown as CompanyListing[]).sort((one, other) =>
        one.company.name.localeCompare(other.company.name, 'sv'),
      );
    },
    books(companyId) {
      const books = opened.get(companyId) ?? booksOf(companyId, database, host);
      opened.set(companyId, books);
      return books;
    },
    close: () => database.close(),
  };
}
