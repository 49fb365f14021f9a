import type { Balances } from '../balances.ts';
import type { Ore } from '../money.ts';
import { combine, rangeTotal, transfer } from './changes.ts';

const STOCK_ACCOUNTS = {
  goods: { stock: 1460, change: 4960 },
  materials: { stock: 1410, change: 4910 },
  products: { stock: 1450, change: 4950 },
} as const;

export type StockKind = keyof typeof STOCK_ACCOUNTS;
export const STOCK_KINDS = Object.keys(STOCK_ACCOUNTS) as StockKind[];

/** What the stock is worth on the year's last day. A kind that is not given stays as it is booked. */
export type StockCount = Readonly<Partial<Record<StockKind, Ore>>>;

export function stockValue(balances: Balances, kind: StockKind): Ore {
  const { stock } = STOCK_ACCOUNTS[kind];
  return rangeTotal(balances, [stock, stock + 9]);
}

export function stockChange(closing: Balances, count: StockCount): Balances {
  return combine(
    STOCK_KINDS.map((kind) => {
      const booked = stockValue(closing, kind);
      return transfer(STOCK_ACCOUNTS[kind].stock, STOCK_ACCOUNTS[kind].change, (count[kind] ?? booked) - booked);
    }),
  );
}
