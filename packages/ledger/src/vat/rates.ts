import { type Ore, share } from '../money.ts';

export const SWEDISH_VAT_RATES = [25, 12, 6] as const;
export type SwedishVatRate = (typeof SWEDISH_VAT_RATES)[number];

export function isSwedishVatRate(rate: number | null | undefined): rate is SwedishVatRate {
  return SWEDISH_VAT_RATES.some((swedish) => swedish === rate);
}

/** The VAT inside an amount that includes it. Printed VAT wins over this, since tills round per item. */
export function vatInside(gross: Ore, ratePercent: number): Ore {
  return share(gross, ratePercent, 100 + ratePercent);
}

/** The VAT to add to an amount that lacks it. */
export function vatOnTop(net: Ore, ratePercent: number): Ore {
  return share(net, ratePercent, 100);
}
