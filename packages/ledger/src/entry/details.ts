import type { IsoDate } from '../dates.ts';
import type { Decimal, Ore } from '../money.ts';

/** The books are in SEK; the foreign amount and its rate are kept beside them. */
export interface ForeignAmount {
  readonly currency: string;
  readonly amount: Ore;
  /** SEK per unit. */
  readonly rate: Decimal;
  /** The banking day that the rate was published for. Absent when the rate was typed. */
  readonly rateDate?: IsoDate;
  readonly manual: boolean;
}

/** Facts about the business event that its rows cannot tell. */
export interface PostingDetails {
  readonly foreign?: ForeignAmount;
  /** The event's own total in SEK, where that is not the sum of its debits, as under reverse charge. */
  readonly total?: Ore;
}
