import type { IsoDate } from '../dates.ts';
import type { Ore } from '../money.ts';
import type { SwedishVatRate } from '../vat/rates.ts';

/** Oldest first. The first line also answers for all earlier days. */
type Dated<Value> = readonly [first: Value, ...changes: (readonly [from: IsoDate, value: Value])[]];

function on<Value>([first, ...changes]: Dated<Value>, date: IsoDate): Value {
  return changes.filter(([from]) => from <= date).pop()?.[1] ?? first;
}

const PRICE_BASE_KRONOR: Dated<number> = [
  47_300,
  ['2021-01-01', 47_600],
  ['2022-01-01', 48_300],
  ['2023-01-01', 52_500],
  ['2024-01-01', 57_300],
  ['2025-01-01', 58_800],
  ['2026-01-01', 59_200],
  ['2027-01-01', 59_600],
];

/** SFS 2026:118 and 2026:119. */
const FOOD_RATE: Dated<SwedishVatRate> = [12, ['2026-04-01', 6], ['2028-01-01', 12]];

const MILEAGE_PER_10_KM: Dated<Ore> = [1850, ['2023-01-01', 2500]];

/** Equipment below half a price base amount is a cost at once (IL 18:4). The year's last day decides. */
export function equipmentLimit(yearEnd: IsoDate): Ore {
  return on(PRICE_BASE_KRONOR, yearEnd) * 50;
}

export function foodRate(date: IsoDate): SwedishVatRate {
  return on(FOOD_RATE, date);
}

/** Tax-free for driving one's own car (IL 12:5). */
export function mileagePer10Km(date: IsoDate): Ore {
  return on(MILEAGE_PER_10_KM, date);
}

/** Above this, with VAT, a till receipt gives no deduction (ML 17:26). */
export const SIMPLIFIED_INVOICE_LIMIT: Ore = 400_000;

/** Phones and computers above this on one Swedish invoice are reverse charged (ML 16:16). */
export const ELECTRONICS_LIMIT: Ore = 10_000_000;
