import type { SqlDriver, SqlValue } from '@bookkeeping/books/host';
import { openDatabaseAsync, type SQLiteStatement } from 'expo-sqlite';

/** One database holds every company: the browser's file pool has room for only a few. */
const DATABASE_NAME = 'books.db';
const MOST_KEPT_STATEMENTS = 200;

/** Only the asynchronous calls: the others block the screen and fail on large results in a browser. */
export async function openSqlite(): Promise<SqlDriver> {
  const database = await openDatabaseAsync(DATABASE_NAME);
  const kept = new Map<string, SQLiteStatement>();

  async function forget(): Promise<void> {
    const statements = [...kept.values()];
    kept.clear();
    // Finalizing repeats a statement's last error, which its caller has had already.
    await Promise.allSettled(statements.map((statement) => statement.finalizeAsync()));
  }

  return {
    exec: (sql) => database.execAsync(sql),
    async query(sql, params) {
      if (kept.size >= MOST_KEPT_STATEMENTS) await forget();
      const statement = kept.get(sql) ?? (await database.prepareAsync(sql));
      kept.set(sql, statement);
      try {
        const result = await statement.executeForRawResultAsync([...params]);
        return (await result.getAllAsync()) as SqlValue[][];
      } catch (error) {
        await forget();
        throw error;
      }
    },
    async close() {
      await forget();
      await database.closeAsync();
    },
  };
}
