import { type SQL, sql } from 'drizzle-orm';
import type { SqlValue } from '../host.ts';

// One JSON parameter is several times quicker than a parameter per value, and has no limit on their number.

type Rows = readonly (readonly SqlValue[])[];

const ROWS_PER_STATEMENT = 2000;

/** For `column in ${anyOf(values)}`. */
export function anyOf(values: readonly SqlValue[]): SQL {
  return sql`(select value from json_each(${JSON.stringify(values)}))`;
}

/** For `insert into … ${selectRows(rows, company)}`: the company if one is given, then each row's values. */
export function selectRows(rows: Rows, company?: string): SQL {
  const columns = sql.raw((rows[0] ?? []).map((_, index) => `value ->> ${index}`).join(', '));
  const first = company === undefined ? undefined : sql`${company}, `;
  // Without a `where`, SQLite would take a following `on conflict` for a join.
  return sql`select ${first}${columns} from jsonb_each(${JSON.stringify(rows)}) where true`;
}

/** Slices that keep each statement's memory small. None for an empty list. */
export function* inParts<Item>(list: readonly Item[]): Generator<Item[]> {
  for (let first = 0; first < list.length; first += ROWS_PER_STATEMENT) {
    yield list.slice(first, first + ROWS_PER_STATEMENT);
  }
}
