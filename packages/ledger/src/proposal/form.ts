import type { IsoDate } from '../dates.ts';
import type { DocumentFields } from '../document-fields.ts';
import type { Row } from '../entry/row.ts';
import type { IdentityNumber } from '../identity.ts';
import type { Decimal, Ore } from '../money.ts';
import type { SwedishVatRate } from '../vat/rates.ts';
import type { Payer } from './payer.ts';
import type { Treatment } from './treatments.ts';

export type Direction = 'purchase' | 'sale';

/** In the document's currency. With only a rate, the VAT is worked out from the total. */
export interface FormVatLine {
  readonly rate: number | null;
  readonly amount: Ore | null;
  readonly net?: Ore;
}

/** Counts only while the form still has this currency and, unless it was typed, this date. */
export interface FormRate {
  readonly currency: string;
  /** SEK per unit. */
  readonly rate: Decimal;
  readonly manual: boolean;
  /** The date that it was looked up for. */
  readonly forDate?: IsoDate;
  /** The banking day that it was published for. */
  readonly rateDate?: IsoDate;
}

/** The answer to "Vad köpte du?": an everyday category, or an account, which wins. */
export interface Choice {
  readonly category?: string;
  readonly account?: number;
}

/** A part of a purchase that was something else. The form's own choice takes what is left. */
export interface Split extends Choice {
  /** With VAT, in the document's currency. */
  readonly amount: Ore | null;
  /** Which of the document's rates the part has. Without it, it takes its share of each. */
  readonly vatRate?: number;
}

/** What the document says beyond the fields that a user edits. */
export type DocumentHints = Pick<DocumentFields, 'kind' | 'swedishVat' | 'reverseCharge' | 'paidBy' | 'items'> & {
  readonly namesBuyer?: boolean;
  /** An invoice that is still to be paid when it is written. */
  readonly awaitsPayment?: boolean;
};

interface CommonForm {
  readonly date: IsoDate | null;
  readonly counterparty: string;
  /** The verification's text, where the user has written one. */
  readonly text?: string;
}

/** A purchase or a sale, with or without a document. What is left out is proposed. */
export interface EventForm extends CommonForm, Choice {
  readonly kind: 'event';
  readonly direction: Direction;
  /** The counterparty's, as are `vatNumber` and `country`. */
  readonly orgNumber?: IdentityNumber;
  readonly vatNumber?: string;
  readonly country?: string;
  /** With VAT, rounding and tip. Negative for a credit note or a return. */
  readonly total: Ore | null;
  readonly currency: string;
  readonly rate?: FormRate;
  /** What the bank really took or gave for a foreign amount. Its sign is ignored. */
  readonly paidSek?: Ore;
  readonly vatLines: readonly FormVatLine[];
  readonly vatInSek?: Ore;
  readonly rounding?: Ore;
  readonly tip?: Ore;
  readonly payer?: Payer;
  readonly treatment?: Treatment;
  /** The Swedish rate to add under reverse charge. */
  readonly reverseRate?: SwedishVatRate;
  readonly splits?: readonly Split[];
  /** How many took part in representation. Who they were and why belongs in `text`. */
  readonly persons?: number;
  /** Equipment that will last at most three years is a cost whatever its price. */
  readonly shortLived?: boolean;
  readonly dueDate?: IsoDate;
  readonly invoiceNumber?: string;
  /** The unpaid invoice that this credit note lowers. */
  readonly credits?: string;
  /** The day to book on where that is not the document's: a later payment under the cash method, or a closed year. */
  readonly bookOn?: IsoDate;
  /** Rows edited by hand, which replace the proposed ones. */
  readonly rows?: readonly Row[];
  readonly hints?: DocumentHints;
}

export type TemplateValues = Readonly<Record<string, number | string | undefined>>;

export interface TemplateForm extends CommonForm {
  readonly kind: 'template';
  readonly template: string;
  readonly values: TemplateValues;
}

/** One payment of one or several unpaid invoices. */
export interface PaymentForm extends CommonForm {
  readonly kind: 'payment';
  /** With an `amount`, in the invoice's currency, only that part is paid. */
  readonly invoices: readonly { readonly id: string; readonly amount?: Ore }[];
  /** What the bank really took or gave. Its sign is ignored. */
  readonly paidSek?: Ore;
  readonly payer?: Payer;
  /** No money comes: the customer is known to be unable to pay. */
  readonly lost?: boolean;
}

export interface FreeForm extends CommonForm {
  readonly kind: 'free';
  readonly rows: readonly Row[];
}

/** All that a user has said about an event. It is plain JSON. */
export type Form = EventForm | TemplateForm | PaymentForm | FreeForm;

export function blankEvent(direction: Direction, date: IsoDate | null): EventForm {
  return { kind: 'event', direction, date, counterparty: '', total: null, currency: 'SEK', vatLines: [] };
}

export function blankFree(date: IsoDate): FreeForm {
  return { kind: 'free', date, counterparty: '', rows: [] };
}

/** The form's rate, if it is for the form's present currency and date. */
export function currentRate({ rate, currency, date }: EventForm): FormRate | undefined {
  const fits = rate?.currency === currency && (rate.manual || rate.forDate === date);
  return fits && /^\d{1,6}(\.\d{1,12})?$/.test(rate.rate) && Number(rate.rate) > 0 ? rate : undefined;
}

/** The rate to look up for a form, or nothing when it has the one it needs. */
export function rateToFetch(form: Form): { currency: string; date: IsoDate } | undefined {
  if (form.kind !== 'event' || form.currency === 'SEK' || !form.date || currentRate(form)) return undefined;
  return { currency: form.currency, date: form.date };
}
