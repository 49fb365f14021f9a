import type { IsoDate } from './dates.ts';
import type { IdentityNumber } from './identity.ts';
import type { Ore } from './money.ts';

/** VAT or another sales tax as printed, in the document's currency. */
export interface VatLine {
  /** Percent, or null where the document prints none. */
  readonly rate: number | null;
  readonly amount: Ore;
  /** The amount before VAT, where it is printed. */
  readonly net?: Ore;
}

export type DocumentKind = 'receipt' | 'invoice' | 'creditNote' | 'reminder' | 'orderConfirmation' | 'cardSlip';

/** What a document says. A credit note or a return has a negative total and negative VAT. */
export interface DocumentFields {
  readonly vendor: string | null;
  readonly date: IsoDate | null;
  /** The document's own charge, with VAT, rounding and tip. */
  readonly total: Ore | null;
  /** ISO 4217. */
  readonly currency: string | null;
  readonly vatLines: readonly VatLine[];
  readonly kind?: DocumentKind;
  /** The Swedish seller's number. */
  readonly orgNumber?: IdentityNumber;
  /** The seller's, with its country prefix and no spaces. */
  readonly vatNumber?: string;
  /** The seller's, ISO 3166. */
  readonly country?: string;
  readonly buyer?: string;
  readonly buyerOrgNumber?: IdentityNumber;
  readonly buyerVatNumber?: string;
  readonly dueDate?: IsoDate;
  readonly invoiceNumber?: string;
  /** Öre rounding: the total less net, VAT and tip. */
  readonly rounding?: Ore;
  readonly tip?: Ore;
  /** What is left to pay, where that differs from the total. */
  readonly amountDue?: Ore;
  /** Swedish VAT stated in SEK on a document in another currency. */
  readonly vatInSek?: Ore;
  /** The document calls its tax Swedish VAT. */
  readonly swedishVat?: boolean;
  /** The document says that the buyer accounts for the VAT. */
  readonly reverseCharge?: boolean;
  /** How the document says that it was paid. */
  readonly paidBy?: 'card' | 'cash' | 'swish' | 'other';
  /** The wording of the lines that say what was bought. */
  readonly items?: readonly string[];
}

export const NO_FIELDS: DocumentFields = { vendor: null, date: null, total: null, currency: null, vatLines: [] };
