import type { Movement } from '../balances.ts';
import { addMonths, contains, type Period } from '../dates.ts';
import type { Ore } from '../money.ts';
import { boxAmount, type VatBox } from './boxes.ts';
import { monthOf, periodsWithin, quarterOf } from './periods.ts';

/** The list's three columns, in the file's order, and the VAT box that each agrees with. */
export const EC_COLUMNS = { goods: '35', triangulation: '38', services: '39' } as const satisfies Record<
  string,
  VatBox
>;
export type EcColumn = keyof typeof EC_COLUMNS;
export const EC_COLUMN_NAMES = Object.keys(EC_COLUMNS) as EcColumn[];
export const EC_BOXES: readonly VatBox[] = Object.values(EC_COLUMNS);

/** What one verification sold in one box to one buyer. */
export interface EcSale {
  readonly verificationId: string;
  readonly vatBox: VatBox;
  /** Debit positive. */
  readonly vatBase: Ore;
  /** Absent when nobody has given it. Empty when the user has said that the buyer has none. */
  readonly buyer?: string;
}

/** A column is absent when there was no such sale, and 0 when the sales net to nothing. */
export type EcAmounts = Readonly<Partial<Record<EcColumn, number>>>;

/** Öre by buyer, in order of VAT number. The sales with no buyer to list stand under "". */
export function sumByBuyer(sales: readonly EcSale[]): Map<string, EcAmounts> {
  const buyers = new Map<string, Partial<Record<EcColumn, Ore>>>();
  for (const { buyer = '', vatBox, vatBase } of sales) {
    const column = EC_COLUMN_NAMES.find((name) => EC_COLUMNS[name] === vatBox);
    const amounts = buyers.get(buyer) ?? {};
    if (column) buyers.set(buyer, { ...amounts, [column]: (amounts[column] ?? 0) + boxAmount(vatBox, vatBase) });
  }
  return new Map([...buyers].sort(([one], [other]) => one.localeCompare(other)));
}

/**
 * The periods that have a list: quarters while only services are sold, and months from a sale of goods
 * through the four quarters after it (SFL 35:3 and 35:4). Months are as "2026-03".
 */
export function ecSalesPeriods(monthly: readonly (Pick<Movement, 'vatBox'> & { month: string })[]): Period[] {
  const sales = monthly
    .filter(({ vatBox }) => vatBox && EC_BOXES.includes(vatBox))
    .map(({ month, vatBox }) => ({ day: `${month}-01`, goods: vatBox !== EC_COLUMNS.services }));
  const quarters = [...new Set(sales.map(({ day }) => quarterOf(day).start))].sort().map(quarterOf);
  return quarters
    .flatMap((quarter) => {
      const lately = { start: addMonths(quarter.start, -12), end: quarter.end };
      return sales.some(({ day, goods }) => goods && contains(lately, day)) ? periodsWithin(quarter, monthOf) : quarter;
    })
    .filter((period) => sales.some(({ day }) => contains(period, day)));
}
