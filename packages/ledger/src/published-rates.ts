import type { IsoDate, Period } from './dates.ts';
import type { Decimal } from './money.ts';

/** What the Riksbank published for one currency on one banking day. */
export interface PublishedRate {
  readonly currency: string;
  readonly date: IsoDate;
  /** SEK per unit. */
  readonly rate: Decimal;
}

export type RatesAnswer =
  | { readonly rates: readonly PublishedRate[] }
  | { readonly error: 'busy'; readonly retryAfterSeconds: number }
  | { readonly error: 'unreachable' };

/** Every currency's rates in a period, so that a question tells nobody what was bought. It never throws. */
export type RateSource = (period: Period) => Promise<RatesAnswer>;
