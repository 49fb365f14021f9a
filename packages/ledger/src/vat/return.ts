import type { Movement } from '../balances.ts';
import { type Ore, sum, wholeKronor } from '../money.ts';
import { boxAmount, VAT_BOXES, type VatBox } from './boxes.ts';

export type BoxSums = Readonly<Partial<Record<VatBox, Ore>>>;

/** Whole kronor by box, as handed in. Zeros are left out, except box 49. */
export type VatReturn = Readonly<Partial<Record<VatBox, number>> & { '49': number }>;

const OUTPUT_VAT_BOXES: readonly VatBox[] = ['10', '11', '12', '30', '31', '32', '60', '61', '62'];

/** A box that holds VAT itself, and not the amount that it is charged on. */
export function holdsVat(box: VatBox | undefined): boolean {
  return box === '48' || OUTPUT_VAT_BOXES.some((output) => output === box);
}

export function boxSums(movements: readonly Movement[]): BoxSums {
  const sums: Partial<Record<VatBox, Ore>> = {};
  for (const { vatBox, vatBase } of movements) {
    if (vatBox) sums[vatBox] = (sums[vatBox] ?? 0) + boxAmount(vatBox, vatBase);
  }
  return sums;
}

/** Öre are dropped box by box, and box 49 follows from the whole kronor (skatteförfarandeförordningen 22:1). */
export function vatReturn(sums: BoxSums): VatReturn {
  const kronor = (box: VatBox): number => wholeKronor(sums[box] ?? 0);
  const filled = VAT_BOXES.filter((box) => kronor(box) !== 0).map((box) => [box, kronor(box)]);
  return { ...Object.fromEntries(filled), '49': sum(OUTPUT_VAT_BOXES.map(kronor)) - kronor('48') };
}

export function sameReturn(one: Readonly<Record<string, number>>, other: Readonly<Record<string, number>>): boolean {
  return VAT_BOXES.every((box) => (one[box] ?? 0) === (other[box] ?? 0));
}
