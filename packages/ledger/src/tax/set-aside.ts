import type { Period } from '../dates.ts';
import type { Ore } from '../money.ts';
import { percentOf } from './form.ts';
import type { NeForm } from './ne.ts';
import { taxRules } from './tax-years.ts';

/** Near the average of Sweden's municipalities. */
const MUNICIPAL_TAX = '32';
const STATE_TAX = '20';
/** Skatteverket lowers the full egenavgifter by this much on a surplus above the threshold. */
const REDUCTION = { ofCharge: '28.97', percent: '7.5', aboveKronor: 40_000, mostKronor: 15_000 };

/**
 * Roughly what a sole trader will owe on the year's result so far: egenavgifter and income tax, rounded up to
 * hundreds. It knows nothing of other income, personal allowances or tax credits, so it tends to be on the high side.
 */
export function taxToSetAside({ pageTwo, charges }: Pick<NeForm, 'pageTwo' | 'charges'>, year: Period): Ore {
  const surplus = pageTwo.R47 ?? 0;
  const reduced = charges.charge === REDUCTION.ofCharge && surplus > REDUCTION.aboveKronor;
  const reduction = reduced ? Math.min(percentOf(surplus, REDUCTION.percent), REDUCTION.mostKronor) : 0;
  const stateTax = percentOf(Math.max(surplus - taxRules(year).stateTaxFrom, 0), STATE_TAX);
  const kronor = percentOf(surplus, charges.charge) - reduction + percentOf(surplus, MUNICIPAL_TAX) + stateTax;
  return Math.ceil(kronor / 100) * 100 * 100;
}
