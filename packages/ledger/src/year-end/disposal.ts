import type { Balances } from '../balances.ts';
import type { CompanyForm } from '../company.ts';
import { addDays, type Period } from '../dates.ts';
import type { Row } from '../entry/row.ts';
import { negate, type Ore } from '../money.ts';
import { vatOnTop } from '../vat/rates.ts';
import { type Asset, groupOf, straightValue, writtenOffAccount } from './assets.ts';
import { rangeTotal } from './changes.ts';

export interface Sale {
  /** Without VAT. Zero when the asset is scrapped. */
  readonly price: Ore;
  /** There is VAT on the sale when VAT was deducted on the purchase. */
  readonly withVat: boolean;
  /** Where the money goes. */
  readonly paidTo: number;
}

export interface DisposalFacts {
  readonly form: CompanyForm;
  /** The year of the sale. */
  readonly year: Period;
  readonly years: readonly Period[];
  /** At that year's end, as booked so far. */
  readonly closing: Balances;
}

const VAT_PERCENT = 25;

/**
 * An AB's asset leaves at its own value by plan. A sole trader's equipment is one pool,
 * which the price reduces (K1), so that a sale never deducts more than the tax rules allow.
 */
function valueLeaving(asset: Asset, price: Ore, { form, year, years, closing }: DisposalFacts): Ore {
  const group = groupOf(asset.account);
  const planned = straightValue(asset, addDays(year.start, -1), years);
  const wanted = form === 'ab' || asset.acquired >= year.start ? planned : price;
  const writtenOff = negate(rangeTotal(closing, [group + 8, group + 9]));
  const atLeast = Math.max(wanted, asset.cost - writtenOff);
  return Math.max(0, Math.min(atLeast, asset.cost, rangeTotal(closing, [group, group + 9])));
}

export function disposalRows(asset: Asset, { price, withVat, paidTo }: Sale, facts: DisposalFacts): Row[] {
  const vat = withVat ? vatOnTop(price, VAT_PERCENT) : 0;
  const value = valueLeaving(asset, price, facts);
  const outcome = price >= value ? 3973 : 7973;
  // Price and value have a row each, since the whole price belongs in box 05.
  const rows: Row[] = [
    { account: paidTo, amount: price + vat },
    { account: writtenOffAccount(asset.account), amount: asset.cost - value },
    { account: outcome, amount: value, text: 'Bokfört värde' },
    { account: outcome, amount: negate(price), text: 'Försäljningspris', ...(withVat && { vatBox: '05' }) },
    { account: 2611, amount: negate(vat), vatBox: '10' },
    { account: asset.account, amount: negate(asset.cost) },
  ];
  return rows.filter(({ amount }) => amount !== 0);
}
