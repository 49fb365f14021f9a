import { DatabaseSync, type StatementSync } from 'node:sqlite';
import type { SqlDriver, SqlValue } from '../host.ts';

const BUSY_TIMEOUT_MS = 10_000;

/** node:sqlite would bind every number as a float, and 12345 / 100 would then differ from the app's. */
function bindable(value: SqlValue): SqlValue | bigint {
  return typeof value === 'number' && Number.isSafeInteger(value) ? BigInt(value) : value;
}

export function driverOver(database: DatabaseSync): SqlDriver {
  const prepared = new Map<string, StatementSync>();
  return {
    exec: async (sql) => database.exec(sql),
    async query(sql, params) {
      const statement = prepared.get(sql) ?? database.prepare(sql);
      prepared.set(sql, statement);
      statement.setReturnArrays(true);
      return statement.all(...params.map(bindable)) as unknown as SqlValue[][];
    },
    close: async () => database.close(),
  };
}

export function openNodeSqlite(path: string): SqlDriver {
  const database = new DatabaseSync(path, { timeout: BUSY_TIMEOUT_MS });
  database.exec('pragma page_size = 16384; pragma journal_mode = wal');
  return driverOver(database);
}
