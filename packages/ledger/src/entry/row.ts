import type { Chart } from '../chart/chart.ts';
import { negate, type Ore } from '../money.ts';
import type { VatBox } from '../vat/boxes.ts';

export interface Row {
  readonly account: number;
  /** Debit positive, credit negative. */
  readonly amount: Ore;
  readonly text?: string;
  /** Fixed when posted. The rows of a VAT settlement have none, which keeps them out of the return. */
  readonly vatBox?: VatBox;
  /** What the row gives its box, debit positive, where that is not its amount: imports, sold equipment. */
  readonly vatBase?: Ore;
  /** The EU buyer, for the EC sales list. */
  readonly euCustomerVat?: string;
}

/** A row with its account's own VAT box. */
export function rowOn(chart: Chart, account: number, amount: Ore): Row {
  const { vatBox } = chart.account(account);
  return vatBox ? { account, amount, vatBox } : { account, amount };
}

/** Debits less credits. Zero when the rows balance. */
export function difference(rows: readonly Row[]): Ore {
  return rows.reduce((total, row) => total + row.amount, 0);
}

export function totalDebit(rows: readonly Row[]): Ore {
  return rows.reduce((total, row) => total + Math.max(row.amount, 0), 0);
}

export function oppositeRow(row: Row): Row {
  return {
    ...row,
    amount: negate(row.amount),
    ...(row.vatBase !== undefined && { vatBase: negate(row.vatBase) }),
  };
}
