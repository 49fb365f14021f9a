import { randomUUID } from 'node:crypto';
import type { Host } from '../host.ts';
import { sha256 } from './host.ts';
import { openNodeSqlite } from './sqlite.ts';

/** Real SQLite that leaves nothing behind, for dry runs and tests. */
export function openMemoryHost(overrides: Partial<Host> = {}): Host {
  const originals = new Map<string, Uint8Array>();
  return {
    sql: overrides.sql ?? openNodeSqlite(':memory:'),
    originals: {
      put: async (hash, bytes) => void originals.set(hash, bytes),
      get: async (hash) => originals.get(hash),
      has: async (hash) => originals.has(hash),
    },
    deviceId: randomUUID(),
    now: () => new Date(),
    randomId: randomUUID,
    sha256,
    ...overrides,
  };
}
