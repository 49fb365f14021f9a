import { negate, type Ore } from '../money.ts';

/** The side that raises each box of the VAT return. Box 49 is computed from the others. */
const RAISING_SIDE = {
  '05': 'credit',
  '06': 'credit',
  '07': 'credit',
  '08': 'credit',
  '10': 'credit',
  '11': 'credit',
  '12': 'credit',
  '20': 'debit',
  '21': 'debit',
  '22': 'debit',
  '23': 'debit',
  '24': 'debit',
  '30': 'credit',
  '31': 'credit',
  '32': 'credit',
  '35': 'credit',
  '36': 'credit',
  '37': 'debit',
  '38': 'credit',
  '39': 'credit',
  '40': 'credit',
  '41': 'credit',
  '42': 'credit',
  '48': 'debit',
  '50': 'debit',
  '60': 'credit',
  '61': 'credit',
  '62': 'credit',
} as const;

export type VatBox = keyof typeof RAISING_SIDE;

export const VAT_BOXES: readonly VatBox[] = (Object.keys(RAISING_SIDE) as VatBox[]).sort();

export function isVatBox(text: string): text is VatBox {
  return Object.hasOwn(RAISING_SIDE, text);
}

/** What an amount, debit positive, adds to a box. */
export function boxAmount(box: VatBox, amount: Ore): Ore {
  return RAISING_SIDE[box] === 'debit' ? amount : negate(amount);
}
