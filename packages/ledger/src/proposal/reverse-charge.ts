import type { VatBox } from '../vat/boxes.ts';
import type { SwedishVatRate } from '../vat/rates.ts';
import type { Category } from './category.ts';
import { regionOf, supplyOf } from './choose.ts';
import type { EventFacts } from './event-facts.ts';
import { foodRate } from './limits.ts';
import { RATE_STEP } from './rows.ts';
import type { Treatment } from './treatments.ts';

/** How the buyer accounts for the VAT on a purchase. */
export interface ReverseCharge {
  readonly rate: SwedishVatRate;
  readonly box: VatBox;
  /** The cost account that carries the box, so that the box survives in a SIE file. */
  readonly baseAccount: number;
  readonly inputAccount: number;
  readonly outputAccount: number;
}

type Scheme = readonly [box: VatBox, account: number, resaleAccount: number, inputAccount: number];

const SCHEMES: Partial<Record<Treatment, Scheme>> = {
  'eu-goods': ['20', 4515, 4075, 2645],
  'eu-service': ['21', 4535, 4535, 2645],
  'non-eu-service': ['22', 4531, 4531, 2645],
  'domestic-reverse-charge-goods': ['23', 4415, 4065, 2647],
  'domestic-reverse-charge': ['24', 4425, 4425, 2647],
};

export function isReverseCharged(treatment: Treatment): boolean {
  return treatment === 'oss' || treatment in SCHEMES;
}

export function swedishRateOf({ rate }: Category, date: string): SwedishVatRate {
  return rate === 'food' ? foodRate(date) : (rate ?? 25);
}

/** OSS is for consumers only, so a business owes the VAT just as if none had been charged. */
function underlying({ form }: EventFacts, treatment: Treatment, category: Category): Treatment {
  if (treatment !== 'oss') return treatment;
  if (regionOf(form) === 'outside') return 'non-eu-service';
  return supplyOf(form, category) === 'goods' ? 'eu-goods' : 'eu-service';
}

export function reverseChargeOf(
  facts: EventFacts,
  treatment: Treatment,
  category: Category,
): ReverseCharge | undefined {
  const scheme = SCHEMES[underlying(facts, treatment, category)];
  if (!scheme || category.id === 'private') return undefined;
  const [box, account, resaleAccount, inputAccount] = scheme;
  const rate = facts.form.reverseRate ?? swedishRateOf(category, facts.date);
  const step = RATE_STEP[rate];
  const baseAccount = (category.resale ? resaleAccount : account) + step;
  return { rate, box, baseAccount, inputAccount, outputAccount: 2614 + 10 * step };
}
