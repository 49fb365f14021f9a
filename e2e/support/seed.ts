import { readFile, rm } from 'node:fs/promises';
import type { Books } from '@bookkeeping/books/books';
import { expect, type Page, test } from '@playwright/test';

/** The browser's SQLite keeps a database in a pooled file, after a header that holds its name. */
const POOL_HEADER_BYTES = 4096;

async function databaseBytes({ host }: Books): Promise<Buffer> {
  const path = test.info().outputPath('books.db');
  await host.sql.query('vacuum into ?', [path]);
  const bytes = await readFile(path);
  await rm(path);
  return bytes;
}

async function install({
  deviceId,
  originals,
  headerBytes,
}: {
  deviceId: string;
  originals: string[];
  headerBytes: number;
}): Promise<boolean> {
  async function write(file: FileSystemFileHandle, name: string, position: number): Promise<void> {
    const stream = await file.createWritable({ keepExistingData: true });
    await stream.truncate(position);
    await stream.write({ type: 'write', position, data: await (await fetch(`/seed/${name}`)).blob() });
    await stream.close();
  }
  localStorage.setItem('device', deviceId);
  const root = await navigator.storage.getDirectory();
  const folder = await root.getDirectoryHandle('originals');
  for (const hash of originals) await write(await folder.getFileHandle(hash, { create: true }), hash, 0);
  for await (const file of (await root.getDirectoryHandle('expo-sqlite')).values()) {
    if (file.kind !== 'file' || !/books\.db\0/.test(await (await file.getFile()).slice(0, 512).text())) continue;
    await write(file, 'books.db', headerBytes);
    return true;
  }
  return false;
}

/** Opens the app on books that were made in Node with `newBooks`, and on the originals with these hashes. */
export async function openWithBooks(page: Page, books: Books, originals: string[] = []): Promise<void> {
  const files = new Map<string, Buffer | string>([
    ['books.db', await databaseBytes(books)],
    ['page', '<link rel="icon" href="data:,">'],
  ]);
  for (const hash of originals) files.set(hash, Buffer.from((await books.host.originals.get(hash)) ?? []));
  await page.goto('/');
  await expect(page.getByRole('button', { name: 'Kom igång' })).toBeVisible();
  await page.route('/seed/*', (route) =>
    route.fulfill({ contentType: 'text/html', body: files.get(route.request().url().split('/').pop() ?? '') }),
  );
  await page.goto('/seed/page');
  // The app's worker lets go of the files a moment after its page has gone.
  await expect(async () => {
    expect(
      await page.evaluate(install, { deviceId: books.host.deviceId, originals, headerBytes: POOL_HEADER_BYTES }),
    ).toBe(true);
  }).toPass({ timeout: 60_000 });
  await page.unroute('/seed/*');
  await page.goto('/');
  await expect(page.getByRole('tab', { name: 'Hem' })).toBeVisible();
}
