import type { Phrase } from '../phrase.ts';
import type { Direction } from './form.ts';

const PURCHASE_NAMES = {
  'swedish-vat': { sv: 'Svensk moms', en: 'Swedish VAT' },
  'no-vat': { sv: 'Ingen moms', en: 'No VAT' },
  'foreign-vat': { sv: 'Utländsk moms, köpt på plats', en: 'Foreign VAT, bought abroad' },
  'eu-service': { sv: 'Tjänst från ett annat EU-land', en: 'Service from another EU country' },
  'eu-goods': { sv: 'Varor från ett annat EU-land', en: 'Goods from another EU country' },
  'non-eu-service': { sv: 'Tjänst från ett land utanför EU', en: 'Service from outside the EU' },
  import: { sv: 'Varor från ett land utanför EU', en: 'Goods from outside the EU' },
  oss: { sv: 'Svensk moms från en utländsk säljare', en: 'Swedish VAT from a foreign seller' },
  'domestic-reverse-charge': { sv: 'Byggtjänst med omvänd moms', en: 'Construction, reverse charge' },
  'domestic-reverse-charge-goods': { sv: 'Varor i Sverige med omvänd moms', en: 'Goods in Sweden, reverse charge' },
} as const;

const SALE_NAMES = {
  'sale-domestic': { sv: 'Försäljning med svensk moms', en: 'Sale with Swedish VAT' },
  'sale-exempt': { sv: 'Momsfri försäljning', en: 'Sale exempt from VAT' },
  'sale-eu-service': { sv: 'Tjänst till ett företag i EU', en: 'Service to an EU business' },
  'sale-eu-goods': { sv: 'Varor till ett företag i EU', en: 'Goods to an EU business' },
  'sale-non-eu-service': { sv: 'Tjänst till ett land utanför EU', en: 'Service outside the EU' },
  'sale-export': { sv: 'Varor till ett land utanför EU', en: 'Goods exported from the EU' },
  'sale-reverse-charge': { sv: 'Byggtjänst med omvänd moms', en: 'Construction, reverse charge' },
  'sale-oss': { sv: 'Till en privatperson i EU, med landets moms', en: 'To an EU consumer, with their VAT' },
} as const;

export type PurchaseTreatment = keyof typeof PURCHASE_NAMES;
export type SaleTreatment = keyof typeof SALE_NAMES;

/** How an event meets VAT. A reminder or an order confirmation is `not-bookable`. */
export type Treatment = PurchaseTreatment | SaleTreatment | 'not-bookable';

export const TREATMENT_NAMES: Readonly<Record<Treatment, Phrase>> = {
  ...PURCHASE_NAMES,
  ...SALE_NAMES,
  'not-bookable': { sv: 'Ska inte bokföras', en: 'Not to be booked' },
};

/** What a user can choose in place of the proposed treatment. */
export const TREATMENTS: Readonly<Record<Direction, readonly Treatment[]>> = {
  purchase: Object.keys(PURCHASE_NAMES) as PurchaseTreatment[],
  sale: Object.keys(SALE_NAMES) as SaleTreatment[],
};

export function isSaleTreatment(treatment: Treatment | undefined): treatment is SaleTreatment {
  return treatment !== undefined && Object.hasOwn(SALE_NAMES, treatment);
}

/** The cash method does not reach these: they belong to the invoice's period (ML 7:26, 7:29, 7:30). */
export function isBookedWhenInvoiced(treatment: Treatment): boolean {
  return treatment === 'eu-goods' || treatment === 'sale-eu-goods' || treatment === 'sale-eu-service';
}

/** The EC sales list needs the buyer's VAT number for these. */
export function needsBuyerVatNumber(treatment: Treatment | undefined): boolean {
  return treatment === 'sale-eu-goods' || treatment === 'sale-eu-service';
}
