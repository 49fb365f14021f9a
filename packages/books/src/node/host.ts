import { hash, randomUUID } from 'node:crypto';
import { existsSync } from 'node:fs';
import { mkdir, readFile, rename, rm, writeFile } from 'node:fs/promises';
import { dirname, join } from 'node:path';
import type { Host, OriginalStore } from '../host.ts';
import { openNodeSqlite } from './sqlite.ts';

export const DATABASE_FILE = 'books.sqlite';

export async function sha256(bytes: Uint8Array): Promise<string> {
  return hash('sha256', bytes);
}

/** A crash leaves either the whole file or none. */
export async function writeWhole(path: string, content: Uint8Array | string): Promise<void> {
  const partial = join(dirname(path), `.${randomUUID()}.part`);
  try {
    await writeFile(partial, content, { flush: true, mode: 0o600 });
    await rename(partial, path);
  } finally {
    await rm(partial, { force: true });
  }
}

function originalsIn(folder: string): OriginalStore {
  const has = async (name: string): Promise<boolean> => /^[0-9a-f]{64}$/.test(name) && existsSync(join(folder, name));
  return {
    put: (name, bytes) => writeWhole(join(folder, name), bytes),
    get: async (name) => ((await has(name)) ? readFile(join(folder, name)) : undefined),
    has,
  };
}

/** Books in a folder, which is made if need be and is open to its owner only. */
export async function openNodeHost(folder: string): Promise<Host> {
  await mkdir(join(folder, 'originals'), { recursive: true, mode: 0o700 });
  const deviceFile = join(folder, 'device-id');
  if (!existsSync(deviceFile)) await writeWhole(deviceFile, randomUUID());
  return {
    sql: openNodeSqlite(join(folder, DATABASE_FILE)),
    originals: originalsIn(join(folder, 'originals')),
    deviceId: await readFile(deviceFile, 'utf8'),
    now: () => new Date(),
    randomId: randomUUID,
    sha256,
  };
}
