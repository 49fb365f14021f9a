import { daysBetween } from '../dates.ts';
import { postingAmount } from '../entry/posting.ts';
import { isSameParty } from '../invoice/invoice.ts';
import { formatMoney, sum } from '../money.ts';
import type { Phrase } from '../phrase.ts';
import { isSwedishVatRate, vatInside } from '../vat/rates.ts';
import { type Band, breakDown } from './bands.ts';
import type { EventFacts } from './event-facts.ts';
import { currentRate } from './form.ts';
import { foodRate, SIMPLIFIED_INVOICE_LIMIT } from './limits.ts';
import type { Payer } from './payer.ts';
import type { Chosen, Warning } from './proposal.ts';
import { isReverseCharged } from './reverse-charge.ts';
import type { Treatment } from './treatments.ts';
import { hasVat } from './vendor-memory.ts';

/** A card payment reaches the bank a few days after its receipt. */
export const DUPLICATE_DAYS = 3;

function warning(reason: string, sv: string, en: string): Warning {
  const phrase: Phrase = { sv, en };
  return { reason, phrase };
}

/** The same amount on the same day, or within a few days at the same counterparty. */
function duplicate({ form, context, date }: EventFacts): Warning | undefined {
  const twin = context.nearby.find((other) => {
    const { currency = 'SEK', amount = postingAmount(other) } = other.details?.foreign ?? {};
    const number = other.details?.invoiceNumber;
    if (currency !== form.currency || amount !== form.total) return false;
    if (number && form.invoiceNumber && number !== form.invoiceNumber) return false;
    const days = Math.abs(daysBetween(other.date, date));
    return days === 0 || (days <= DUPLICATE_DAYS && isSameParty(other.counterparty, form.counterparty));
  });
  if (!twin) return undefined;
  const name = twin.counterparty || twin.text;
  return {
    ...warning(
      'duplicate',
      `Det här kan redan vara bokfört: verifikation ${twin.label} (${name}, ${twin.date}) har samma belopp.`,
      `This may be booked already: verification ${twin.label} (${name}, ${twin.date}) has the same amount.`,
    ),
    verificationId: twin.id,
  };
}

function knownInvoice({ form, context }: EventFacts, payer: Payer): Warning | undefined {
  const twin = context.invoices.find((invoice) => {
    const same =
      invoice.direction === form.direction && invoice.currency === form.currency && invoice.total === form.total;
    if (!same || !isSameParty(invoice.counterparty, form.counterparty)) return false;
    if (invoice.invoiceNumber && form.invoiceNumber) return invoice.invoiceNumber === form.invoiceNumber;
    return payer !== 'unpaid' || invoice.date === form.date;
  });
  if (!twin) return undefined;
  return {
    ...warning(
      'knownInvoice',
      `En obetald faktura på samma belopp finns redan (${twin.date}). Är den betald nu, registrera betalningen i stället.`,
      `An unpaid invoice for the same amount is there already (${twin.date}). If it is now paid, register the payment instead.`,
    ),
    invoiceId: twin.id,
  };
}

/** Tills round per item, so a krona or half a percent is no fault. */
function misfit({ rate, gross, vat }: Band, currency: string): Warning | undefined {
  if (vat === 0) return undefined;
  const printed = formatMoney(Math.abs(vat), currency);
  if (!isSwedishVatRate(rate)) {
    if (rate === null && Math.abs(vat) <= Math.abs(vatInside(gross, 25))) return undefined;
    return warning(
      'vatRate',
      `Momsen ${printed} stämmer inte med någon svensk momssats (25, 12 eller 6 %).`,
      `The VAT of ${printed} fits no Swedish rate (25, 12 or 6 %).`,
    );
  }
  const expected = vatInside(gross, rate);
  if (Math.abs(expected - vat) <= Math.max(100, Math.abs(vat) / 200)) return undefined;
  const should = formatMoney(Math.abs(expected), currency);
  return warning(
    'vatAmount',
    `Momsen är ${printed}, men ${rate} % av beloppet blir ${should}.`,
    `The VAT is ${printed}, but ${rate} % of the amount comes to ${should}.`,
  );
}

function vatWarnings({ form, date }: EventFacts, { category, origin }: Chosen): (Warning | undefined)[] {
  const breakdown = breakDown(form, form.total ?? 0);
  if (!('bands' in breakdown)) return [];
  const taxed = breakdown.bands.filter(({ vat }) => vat !== 0);
  const [only] = taxed;
  // One rate is checked against the whole total, so that too little VAT shows as well as too much.
  const whole = sum(breakdown.bands.map(({ gross }) => gross)) - (form.tip ?? 0);
  const alone = only && taxed.length === 1 && form.vatLines.every(({ net }) => net === undefined);
  const checked = alone ? [{ ...only, gross: whole }] : taxed;
  const food = foodRate(date);
  const wrongFood = category.rate === 'food' && origin !== 'guessed' && only?.rate === (food === 6 ? 12 : 6);
  return [
    ...checked.map((band) => misfit(band, form.currency)),
    wrongFood
      ? warning(
          'vatDate',
          `Momsen på livsmedel är ${food} % den ${date}. Servering på plats har alltid 12 %.`,
          `VAT on food is ${food} % on ${date}. Food served on the premises always has 12 %.`,
        )
      : undefined,
  ];
}

function paidFarFromRate({ form }: EventFacts, payer: Payer): boolean {
  const rate = currentRate(form);
  if (!rate || !form.paidSek || !form.total || payer === 'unpaid') return false;
  return Math.abs(Math.abs(form.paidSek / form.total) / Number(rate.rate) - 1) > 0.1;
}

// biome-ignore format: one warning per line
const PLAIN = {
  largeReceipt: warning('largeReceipt', 'Över 4 000 kr räcker inte ett kassakvitto för momsavdrag. Be säljaren om en faktura med företagets namn.', 'Above 4,000 kr a till receipt is not enough to deduct VAT. Ask the seller for an invoice in the business’s name.'),
  foreignVatCharged: warning('foreignVatCharged', 'Säljaren borde inte ha tagit ut sitt lands skatt. Be om en ny faktura med ditt momsnummer.', 'The seller should not have charged its own country’s tax. Ask for a new invoice with your VAT number.'),
  saleWithoutVat: warning('saleWithoutVat', 'Försäljningen saknar moms. Det är rätt bara för momsfria saker, som vård och försäkring.', 'The sale has no VAT. That is right only for exempt things, such as health care and insurance.'),
  vatWithoutRegistration: warning('vatWithoutRegistration', 'Företaget är inte momsregistrerat, men moms som står på en faktura måste ändå betalas in.', 'The business is not registered for VAT, but VAT stated on an invoice must still be paid.'),
  privateInCompany: warning('privateInCompany', 'Betala tillbaka det privata till bolaget direkt. Annars räknas det som lön eller ett förbjudet lån.', 'Repay the private part to the company at once. Otherwise it counts as salary or a forbidden loan.'),
  paidFarFromRate: warning('paidFarFromRate', 'Beloppet i kronor ligger mer än 10 % från växelkursen. Kontrollera båda.', 'The amount in kronor is more than 10 % away from the exchange rate. Check both.'),
  noCounterparty: warning('noCounterparty', 'En verifikation ska visa vem du handlade med. Fyll gärna i namnet.', 'A verification should show who you dealt with. Please enter the name.'),
};

export function eventWarnings(facts: EventFacts, chosen: Chosen, treatment: Treatment, payer: Payer): Warning[] {
  const { form, context, registered } = facts;
  const swedish = treatment === 'swedish-vat' || treatment === 'sale-domestic';
  const tillReceipt = form.hints?.kind === 'receipt' && !form.hints.namesBuyer && form.currency === 'SEK';
  const anyPrivate = [chosen.category.id, ...(form.splits ?? []).map(({ category }) => category)].includes('private');
  const applies: Record<keyof typeof PLAIN, boolean> = {
    largeReceipt:
      treatment === 'swedish-vat' && registered && tillReceipt && (form.total ?? 0) > SIMPLIFIED_INVOICE_LIMIT,
    foreignVatCharged: treatment !== 'oss' && isReverseCharged(treatment) && hasVat(form),
    saleWithoutVat: treatment === 'sale-exempt' && registered && !form.treatment,
    vatWithoutRegistration: treatment === 'sale-domestic' && !registered,
    privateInCompany: anyPrivate && context.company.form === 'ab' && payer !== 'private',
    paidFarFromRate: paidFarFromRate(facts, payer),
    noCounterparty: form.counterparty.trim() === '',
  };
  return [
    knownInvoice(facts, payer) ?? duplicate(facts),
    ...(swedish && !form.rows ? vatWarnings(facts, chosen) : []),
    ...Object.values(PLAIN).filter(({ reason }) => applies[reason as keyof typeof PLAIN]),
  ].filter((found) => found !== undefined);
}
