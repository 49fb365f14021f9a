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

/** What a verification does to an invoice. Amounts have the invoice's own sign. */
export interface InvoiceStep {
  readonly invoice: string;
  /** Steps are numbered from 0 for each invoice, so two devices cannot both take the next one. */
  readonly step: number;
  /** Paid, in the invoice's currency. */
  readonly paid: Ore;
  /** The change in the invoice's amount on 1510 or 2440. */
  readonly carried: Ore;
  /** The step puts the invoice on 1510 or 2440. */
  readonly books?: boolean;
  /** Nothing is left to pay after it. */
  readonly last?: boolean;
}

/** Facts about the business event that its rows cannot tell. */
export interface PostingDetails {
  readonly foreign?: ForeignAmount;
  /** The event's own total in SEK, where that is not the sum of its debits, as under reverse charge. */
  readonly total?: Ore;
  readonly invoiceNumber?: string;
  readonly invoiceSteps?: readonly InvoiceStep[];
}
