import { type Balances, balanceList } from '../balances.ts';
import { addMonths, type IsoDate, type Period } from '../dates.ts';
import { yearOf, yearToCreate } from '../fiscal-year.ts';
import { type Ore, share, sum } from '../money.ts';
import { type AccountRange, inRange } from './changes.ts';

/** Machines, equipment, computers and vehicles. In each ten, 8 and 9 hold what has been written off. */
export const EQUIPMENT: AccountRange = [1210, 1269];

/** The shortest life whose straight line the tax rules always allow (IL 18:17), and K2's default. */
export const USUAL_LIFE_YEARS = 5;
export const LONGEST_LIFE_YEARS = 50;

export interface Disposal {
  readonly date: IsoDate;
  /** Without VAT. Zero when it was scrapped. */
  readonly price: Ore;
}

export interface Asset {
  readonly key: string;
  readonly name: string;
  readonly account: number;
  readonly acquired: IsoDate;
  /** Without the VAT that was deducted. */
  readonly cost: Ore;
  readonly lifeYears: number;
  readonly disposal?: Disposal;
  /** The purchase, when it is in these books. */
  readonly verificationId?: string;
}

export function holdsCost(account: number): boolean {
  return inRange(account, EQUIPMENT) && account % 10 < 8;
}

/** The first account of its ten. */
export function groupOf(account: number): number {
  return account - (account % 10);
}

export function writtenOffAccount(account: number): number {
  return groupOf(account) + 9;
}

export function bookedCost(balances: Balances): Ore {
  return sum(balanceList(balances).map(({ account, amount }) => (holdsCost(account) ? amount : 0)));
}

export function ownedOn(assets: readonly Asset[], date: IsoDate): Asset[] {
  return assets.filter(({ acquired, disposal }) => acquired <= date && !(disposal && disposal.date <= date));
}

/** Calendar months, the first and the last counted whole. */
export function monthsIn({ start, end }: Period): number {
  const index = (date: IsoDate): number => Number(date.slice(0, 4)) * 12 + Number(date.slice(5, 7));
  return index(end) - index(start) + 1;
}

/** The cost less an equal part for each fiscal year, the year of purchase counted whole. */
export function straightValue(asset: Asset, date: IsoDate, years: readonly Period[], life = asset.lifeYears): Ore {
  const { start } = yearOf(asset.acquired, years) ?? yearToCreate(asset.acquired, years, 'ab');
  if (date < start) return asset.cost;
  if (date >= addMonths(start, life * 12)) return 0;
  return asset.cost - Math.min(asset.cost, share(asset.cost, monthsIn({ start, end: date }), life * 12));
}
