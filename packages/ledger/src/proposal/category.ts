import type { Ore } from '../money.ts';
import type { Phrase } from '../phrase.ts';

/** What a purchase is to VAT when the seller is abroad. `local` is used on the spot, like a hotel night. */
export type Supply = 'goods' | 'service' | 'local' | 'exempt';

/** Limits per person and occasion, before VAT. */
export interface Representation {
  readonly vatBase: Ore;
  /** What may be deducted as a cost. The rest goes to `restAccount`. */
  readonly deductible: Ore;
  readonly restAccount: number;
}

/** A kind of purchase or sale, in the words that people use for it. */
export interface Category {
  readonly id: string;
  readonly name: Phrase;
  /** More words to find it by, in both languages. */
  readonly words: string;
  readonly account: number;
  /** Unknown for a category that could be anything. */
  readonly supply?: Supply;
  /** How much of the VAT may be deducted, where that is not all of it. */
  readonly deduction?: 'half' | 'none';
  readonly representation?: Representation;
  /** Where it goes when it costs too much to be a cost at once. */
  readonly assetAccount?: number;
  readonly accountAbroad?: number;
  /** The Swedish rate, where that is not 25 %. `food` follows the date. */
  readonly rate?: 12 | 6 | 'food';
  /** Bought to be sold on as it is. */
  readonly resale?: boolean;
}
