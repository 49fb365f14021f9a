import { type Company, isVatRegistered } from '../company.ts';
import type { IsoDate } from '../dates.ts';
import type { Phrase } from '../phrase.ts';
import { blankEvent, type EventForm } from '../proposal/form.ts';
import { searchByWords } from '../proposal/search.ts';

/** A purchase or a sale without a document, with the answers that its name already gives. */
export interface EventStart {
  readonly id: string;
  readonly name: Phrase;
  readonly words: string;
  readonly form: Partial<EventForm> & Pick<EventForm, 'direction'>;
  /** Starts with 25 % VAT, in a firm that is registered. */
  readonly taxed?: boolean;
}

const goods = { direction: 'sale', category: 'soldGoods' } as const;
const services = { direction: 'sale', category: 'soldServices' } as const;

// biome-ignore format: one line per start
const EVENT_STARTS: readonly EventStart[] = [
  { id: 'purchase', name: { sv: 'Köp utan kvitto', en: 'Purchase without a receipt' }, words: 'inköp utgift kostnad utlägg borttappat leverantörsfaktura expense', form: { direction: 'purchase' } },
  { id: 'sale', name: { sv: 'Försäljning i Sverige', en: 'Sale in Sweden' }, words: 'sålt intäkt inkomst kund swish income', form: { direction: 'sale' }, taxed: true },
  { id: 'customerInvoice', name: { sv: 'Faktura till kund', en: 'Invoice to a customer' }, words: 'kundfaktura försäljning obetald skickad', form: { direction: 'sale', payer: 'unpaid' }, taxed: true },
  { id: 'euService', name: { sv: 'Tjänst till företag i EU', en: 'Service to an EU business' }, words: 'försäljning faktura utland momsnummer omvänd sale', form: { ...services, treatment: 'sale-eu-service', payer: 'unpaid' } },
  { id: 'euGoods', name: { sv: 'Varor till företag i EU', en: 'Goods to an EU business' }, words: 'försäljning faktura utland momsnummer sale', form: { ...goods, treatment: 'sale-eu-goods', payer: 'unpaid' } },
  { id: 'nonEuService', name: { sv: 'Tjänst utanför EU', en: 'Service outside the EU' }, words: 'försäljning faktura utland export norge usa storbritannien sale', form: { ...services, treatment: 'sale-non-eu-service' } },
  { id: 'export', name: { sv: 'Varor utanför EU', en: 'Goods outside the EU' }, words: 'försäljning faktura utland export norge usa storbritannien sale', form: { ...goods, treatment: 'sale-export' } },
];

export function searchEventStarts(query: string): EventStart[] {
  return searchByWords(EVENT_STARTS, query);
}

export function startEvent({ form, taxed }: EventStart, company: Company, date: IsoDate): EventForm {
  const vatLines = taxed && isVatRegistered(company, date) ? [{ rate: 25, amount: null }] : [];
  return { ...blankEvent(form.direction, date), vatLines, ...form };
}
