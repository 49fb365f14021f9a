import type { Host, OriginalStore } from '@bookkeeping/books/host';
import { defineRefusals } from '@bookkeeping/ledger/refusal';
import { toHex } from './hex';
import { openSqlite } from './sqlite';
import { holdBooksLock } from './window-lock.web';

const DEVICE_KEY = 'device';

const refuse = defineRefusals({
  noStorage: () => ({
    sv: 'Webbläsaren låter inte appen spara något här. Öppna den i ett vanligt fönster, inte ett privat, och på en adress med https eller localhost.',
    en: 'The browser lets the app save nothing here. Open it in an ordinary window, not a private one, at an https or localhost address.',
  }),
});

async function privateFolder(): Promise<FileSystemDirectoryHandle> {
  try {
    return await (await navigator.storage.getDirectory()).getDirectoryHandle('originals', { create: true });
  } catch {
    throw refuse.noStorage();
  }
}

function originalsIn(folder: FileSystemDirectoryHandle): OriginalStore {
  /** A write that was cut short leaves an empty file, since the browser swaps the bytes in on close. */
  async function whole(hash: string): Promise<File | undefined> {
    try {
      const file = await (await folder.getFileHandle(hash)).getFile();
      return file.size > 0 ? file : undefined;
    } catch (error) {
      if (error instanceof DOMException && error.name === 'NotFoundError') return undefined;
      throw error;
    }
  }
  return {
    async put(hash, bytes) {
      const stream = await (await folder.getFileHandle(hash, { create: true })).createWritable();
      await stream.write(bytes as Uint8Array<ArrayBuffer>);
      await stream.close();
    },
    async get(hash) {
      const file = await whole(hash);
      return file && new Uint8Array(await file.arrayBuffer());
    },
    has: async (hash) => (await whole(hash)) !== undefined,
  };
}

function deviceId(): string {
  const id = localStorage.getItem(DEVICE_KEY) ?? crypto.randomUUID();
  localStorage.setItem(DEVICE_KEY, id);
  return id;
}

export async function openHost(onWaiting: (takeOver: () => void) => void): Promise<Host> {
  const folder = await privateFolder();
  await holdBooksLock(onWaiting);
  // Asks the browser never to clear the books to make room. It may say no.
  void navigator.storage.persist();
  return {
    deviceId: deviceId(),
    sql: await openSqlite(),
    originals: originalsIn(folder),
    now: () => new Date(),
    randomId: () => crypto.randomUUID(),
    sha256: async (bytes) => toHex(await crypto.subtle.digest('SHA-256', bytes as Uint8Array<ArrayBuffer>)),
  };
}
