import { type Ore, sum } from '@bookkeeping/ledger/money';
import type { VatRow } from './vat-rows.ts';

/** Rows that could together be all the VAT of the document. */
export interface VatTable {
  readonly rows: readonly VatRow[];
  readonly vat: Ore;
  readonly gross: Ore;
  readonly slack: Ore;
  /** That of its weakest row, less a little for each further row. */
  readonly strength: number;
}

const MOST_ROWS = 4;
/** Guesses are many, and enough of them add up to anything. */
const ROWS_BY_DEPTH = [40, 24, 14, 8];

/** A negative row among positive ones, such as a deposit refund, lessens the sum. */
export function signIn(rows: readonly VatRow[], row: VatRow): number {
  return row.figure.negative && rows.some(({ figure }) => !figure.negative) ? -1 : 1;
}

function tableOf(rows: readonly VatRow[]): VatTable {
  const rateless = rows.some(({ rate }) => rate === null) ? 0.7 : 0;
  return {
    rows,
    vat: sum(rows.map((row) => signIn(rows, row) * row.vat)),
    gross: sum(rows.map((row) => signIn(rows, row) * (row.gross ?? 0))),
    slack: sum(rows.map(({ slack }) => slack)),
    strength: Math.min(...rows.map(({ strength }) => strength)) - rateless - rows.length / 50,
  };
}

/** One amount is never counted twice, and only proven rows may share a rate. */
function goesWith(rows: readonly VatRow[], row: VatRow): boolean {
  return rows.every(
    (other) =>
      other.figure !== row.figure &&
      other.vat !== row.vat &&
      other.rate !== null &&
      row.rate !== null &&
      (other.rate !== row.rate || Math.min(other.strength, row.strength) >= 3),
  );
}

export function vatTablesOf(candidates: readonly VatRow[]): VatTable[] {
  const rows = candidates.filter(({ gross }) => gross !== undefined);
  const tables: VatTable[] = [];
  const extend = (chosen: readonly VatRow[], from: number): void => {
    for (const [offset, row] of rows.slice(from, ROWS_BY_DEPTH[chosen.length]).entries()) {
      if (!goesWith(chosen, row)) continue;
      tables.push(tableOf([...chosen, row]));
      if (chosen.length + 1 < MOST_ROWS) extend([...chosen, row], from + offset + 1);
    }
  };
  extend([], 0);
  return tables.sort((one, other) => other.strength - one.strength);
}
