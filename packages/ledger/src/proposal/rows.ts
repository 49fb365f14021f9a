import type { Row } from '../entry/row.ts';

export const OUTPUT_VAT = { 25: 2611, 12: 2621, 6: 2631 } as const;

/** BAS numbers the accounts for 25, 12 and 6 % one after the other. */
export const RATE_STEP = { 25: 0, 12: 1, 6: 2 } as const;

/** One row per account and box, in the order they first came, and none that is empty. */
export function mergeRows(rows: readonly Row[]): Row[] {
  const merged = new Map<string, Row>();
  for (const row of rows) {
    const key = `${row.account} ${row.vatBox} ${row.text}`;
    const before = merged.get(key) ?? { ...row, amount: 0, vatBase: undefined };
    const amount = before.amount + row.amount;
    const vatBase = (before.vatBase ?? before.amount) + (row.vatBase ?? row.amount);
    const { vatBase: _, ...plain } = row;
    merged.set(key, { ...plain, amount, ...(vatBase !== amount && { vatBase }) });
  }
  return [...merged.values()].filter((row) => row.amount !== 0 || row.vatBase);
}
