import { existsSync } from 'node:fs';
import { join } from 'node:path';
import type { Books } from '@bookkeeping/books/books';
import { type Library, openLibrary } from '@bookkeeping/books/library';
import { DATABASE_FILE, openNodeHost } from '@bookkeeping/books/node/host';

export function hasBooks(folder: string): boolean {
  return existsSync(join(folder, DATABASE_FILE));
}

/** Opens the folder's library, making it if need be, and closes it after the work. */
export async function withLibrary<Result>(
  folder: string,
  work: (library: Library) => Promise<Result>,
): Promise<Result> {
  const library = await openLibrary(await openNodeHost(folder));
  try {
    return await work(library);
  } finally {
    await library.close();
  }
}

/** Runs the work on the company in a folder of books that exists already. */
export async function withBooks<Result>(folder: string, work: (books: Books) => Promise<Result>): Promise<Result> {
  const none = new Error(`${folder} holds no books. Make them with the import command.`);
  if (!hasBooks(folder)) throw none;
  return withLibrary(folder, async (library) => {
    const [first] = await library.companies();
    if (!first) throw none;
    return work(library.books(first.id));
  });
}
