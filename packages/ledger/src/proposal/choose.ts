import { isVatRegistered } from '../company.ts';
import { categoryOf, defaultCategory, findCategory } from './categories.ts';
import type { Category, Supply } from './category.ts';
import { countryOfVatNumber, type Region, regionOfCountry, regionOfCurrency } from './countries.ts';
import type { EventForm } from './form.ts';
import { guessCategory, mentionsGoods } from './guess.ts';
import { ELECTRONICS_LIMIT } from './limits.ts';
import type { Chosen, ProposalContext } from './proposal.ts';
import { type PurchaseTreatment, type SaleTreatment, TREATMENTS, type Treatment } from './treatments.ts';
import { hasVat } from './vendor-memory.ts';

function guess({ direction, counterparty, hints }: EventForm): string | undefined {
  if (direction === 'sale') return mentionsGoods(hints?.items) ? 'soldGoods' : undefined;
  return guessCategory(counterparty, hints?.items);
}

/** The user's answer, else the vendor's last one, else a guess from its name and the items. */
export function chooseCategory(form: EventForm, { chart, vendor }: ProposalContext): Chosen {
  const { direction } = form;
  const own = categoryOf(direction, form, chart);
  if (own) return { category: own, account: form.account, origin: 'user' };
  const remembered = vendor && categoryOf(direction, vendor, chart);
  if (remembered) return { category: remembered, account: vendor.account, origin: 'remembered' };
  const guessed = findCategory(direction, guess(form));
  return guessed
    ? { category: guessed, origin: 'guessed' }
    : { category: defaultCategory(direction), origin: 'default' };
}

function countryOf({ orgNumber, vatNumber, country }: EventForm): string | undefined {
  return orgNumber ? 'SE' : (countryOfVatNumber(vatNumber) ?? country);
}

export function regionOf(form: EventForm): Region {
  const country = countryOf(form);
  return country ? regionOfCountry(country) : regionOfCurrency(form.currency);
}

export function supplyOf(form: EventForm, category: Category): Supply | undefined {
  return category.supply ?? (mentionsGoods(form.hints?.items) ? 'goods' : undefined);
}

const OWN_RATE_IS_25 = new Set(['DK', 'NO', 'HR', 'DKK', 'NOK']);

function chargesSwedishVat(form: EventForm): boolean {
  if (form.hints?.swedishVat || form.vatInSek !== undefined || form.currency === 'SEK') return true;
  return form.vatLines.some(({ rate }) => rate === 25) && !OWN_RATE_IS_25.has(countryOf(form) ?? form.currency);
}

function swedishPurchase(form: EventForm, category: Category): PurchaseTreatment {
  if (hasVat(form)) return 'swedish-vat';
  if (!form.hints?.reverseCharge) return 'no-vat';
  if (!countryOf(form) && category.id !== 'subcontractor') return 'eu-service';
  const electronics = category.id === 'computer' || category.resale;
  return electronics && Math.abs(form.total ?? 0) > ELECTRONICS_LIMIT
    ? 'domestic-reverse-charge-goods'
    : 'domestic-reverse-charge';
}

function purchaseTreatment(form: EventForm, category: Category, registered: boolean): PurchaseTreatment {
  const region = regionOf(form);
  if (region === 'sweden') return swedishPurchase(form, category);
  const supply = supplyOf(form, category);
  const taxed = hasVat(form);
  const boughtThere = taxed ? 'foreign-vat' : 'no-vat';
  if (!form.hints?.reverseCharge && (supply === 'local' || supply === 'exempt')) return boughtThere;
  // Below 90 000 kr a year, a firm without registration pays the seller's VAT on goods like a consumer.
  if (supply === 'goods' && !registered) return boughtThere;
  if (taxed && chargesSwedishVat(form)) return supply === 'goods' && region === 'outside' ? 'import' : 'oss';
  const overTheCounter = form.hints?.kind === 'cardSlip' || form.hints?.paidBy === 'cash';
  const invoiced = form.hints?.kind === 'invoice' || form.hints?.kind === 'creditNote';
  if (supply !== 'service' && (overTheCounter || (taxed && !(invoiced && supply === 'goods')))) return boughtThere;
  if (supply === 'goods') return region === 'eu' ? 'eu-goods' : 'import';
  return region === 'eu' ? 'eu-service' : 'non-eu-service';
}

function saleTreatment(form: EventForm, category: Category, registered: boolean): SaleTreatment {
  if (hasVat(form)) return 'sale-domestic';
  const region = regionOf(form);
  const goods = category.supply === 'goods';
  if (region === 'sweden' && form.hints?.reverseCharge && registered) return 'sale-reverse-charge';
  if (region === 'sweden' || (!registered && (goods || region === 'outside'))) return 'sale-exempt';
  if (region === 'eu') return goods ? 'sale-eu-goods' : 'sale-eu-service';
  return goods ? 'sale-export' : 'sale-non-eu-service';
}

/** A document that names its seller's country, or a new answer from the user, says more than the memory does. */
function rememberedTreatment(form: EventForm, chosen: Chosen, { vendor }: ProposalContext): Treatment | undefined {
  if (!vendor || vendor.hadVat !== hasVat(form)) return undefined;
  const sameThing = chosen.origin !== 'user' || chosen.category.id === vendor.category;
  const sameSeller = !countryOf(form) || (Boolean(vendor.vatNumber) && vendor.vatNumber === form.vatNumber);
  const fitsCurrency = vendor.treatment !== 'swedish-vat' || form.currency === 'SEK';
  return sameThing && sameSeller && fitsCurrency && !form.orgNumber ? vendor.treatment : undefined;
}

export function chooseTreatment(form: EventForm, chosen: Chosen, context: ProposalContext): Treatment {
  const allowed = TREATMENTS[form.direction];
  if (form.treatment && allowed.includes(form.treatment)) return form.treatment;
  if (form.hints?.kind === 'reminder' || form.hints?.kind === 'orderConfirmation') return 'not-bookable';
  const remembered = rememberedTreatment(form, chosen, context);
  if (remembered && allowed.includes(remembered)) return remembered;
  const registered = isVatRegistered(context.company, form.date ?? context.today);
  return (form.direction === 'purchase' ? purchaseTreatment : saleTreatment)(form, chosen.category, registered);
}
