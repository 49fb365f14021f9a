import { defineRefusals } from '@bookkeeping/ledger/refusal';
import { drizzle, type SqliteRemoteDatabase } from 'drizzle-orm/sqlite-proxy';
import pLimit from 'p-limit';
import type { SqlDriver, SqlValue } from '../host.ts';
import { MIGRATIONS } from './migrations.ts';

export type Queries = SqliteRemoteDatabase;

export interface Database {
  /** Each statement waits its turn, so it never sees half of a transaction. */
  readonly queries: Queries;
  /** All or nothing, and durable when it resolves. Inside, use only the queries that it hands you. */
  transaction<Result>(work: (queries: Queries) => Promise<Result>): Promise<Result>;
  close(): Promise<void>;
}

const refuse = defineRefusals({
  booksTooNew: () => ({
    sv: 'Bokföringen är sparad av en nyare version av appen. Uppdatera appen för att öppna den.',
    en: 'The books were saved by a newer version of the app. Update the app to open them.',
  }),
});

function queriesOver(query: SqlDriver['query']): Queries {
  return drizzle(async (sql, params: SqlValue[], method) => {
    const rows = await query(sql, params);
    return { rows: method === 'get' ? (rows[0] as SqlValue[]) : rows };
  });
}

async function inTransaction<Result>(driver: SqlDriver, work: () => Promise<Result>): Promise<Result> {
  await driver.exec('begin immediate');
  try {
    const result = await work();
    await driver.exec('commit');
    return result;
  } catch (error) {
    // After a full disk SQLite has rolled back already, and that first error is the one to tell.
    await driver.exec('rollback').catch(() => undefined);
    throw error;
  }
}

async function storedVersion(driver: SqlDriver): Promise<number> {
  const version = Number((await driver.query('pragma user_version', []))[0]?.[0]);
  if (version > MIGRATIONS.length) throw refuse.booksTooNew();
  return version;
}

async function migrate(driver: SqlDriver): Promise<void> {
  if ((await storedVersion(driver)) === MIGRATIONS.length) return;
  await inTransaction(driver, async () => {
    for (const step of MIGRATIONS.slice(await storedVersion(driver))) await driver.exec(step);
    await driver.exec(`pragma user_version = ${MIGRATIONS.length}`);
  });
}

export async function openDatabase(driver: SqlDriver): Promise<Database> {
  // Large pages make a big write several times quicker in a browser. The size holds only for a new database.
  await driver.exec('pragma page_size = 32768');
  await driver.exec('pragma synchronous = full; pragma recursive_triggers = on; pragma cache_size = -32000');
  await migrate(driver);
  const inTurn = pLimit(1);
  const direct = queriesOver((sql, params) => driver.query(sql, params));
  return {
    queries: queriesOver((sql, params) => inTurn(() => driver.query(sql, params))),
    transaction: (work) => inTurn(() => inTransaction(driver, () => work(direct))),
    close: () => inTurn(() => driver.close()),
  };
}
