import { type SQL, sql } from 'drizzle-orm';
import type { SqlValue } from '../host.ts';

// One JSON parameter is several times quicker than a parameter per value, and has no limit on their number.

/** For `column in ${anyOf(values)}`. */
export function anyOf(values: readonly SqlValue[]): SQL {
  return sql`(select value from json_each(${JSON.stringify(values)}))`;
}

/** For `insert into … ${selectRows(company, rows)}`: the company, then each row's values. */
export function selectRows(company: string, rows: readonly (readonly SqlValue[])[]): SQL {
  const columns = sql.raw((rows[0] ?? []).map((_, index) => `value ->> ${index}`).join(', '));
  // Without a `where`, SQLite would take a following `on conflict` for a join.
  return sql`select ${company}, ${columns} from jsonb_each(${JSON.stringify(rows)}) where true`;
}
