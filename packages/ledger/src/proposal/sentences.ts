import type { Row } from '../entry/row.ts';
import { formatMoney, sum } from '../money.ts';
import type { Language, Phrase } from '../phrase.ts';
import { breakDown } from './bands.ts';
import type { EventFacts } from './event-facts.ts';
import type { EventForm } from './form.ts';
import type { Chosen } from './proposal.ts';
import { personsOf } from './purchase.ts';
import type { Treatment } from './treatments.ts';

export function inBoth(sentence: (language: Language) => string): Phrase {
  return { sv: sentence('sv'), en: sentence('en') };
}

/** For the middle of a sentence. "IT-tjänster" keeps its capitals. */
function lowerFirst(name: string): string {
  return /^\p{Lu}\p{Lu}/u.test(name) ? name : name.charAt(0).toLowerCase() + name.slice(1);
}

const WORDS = {
  purchase: { sv: 'Inköp', en: 'A purchase' },
  sale: { sv: 'Försäljning', en: 'A sale' },
  at: { sv: 'hos', en: 'at' },
  from: { sv: 'från', en: 'from' },
  to: { sv: 'till', en: 'to' },
  back: { sv: 'tillbaka', en: 'back' },
  vat: { sv: 'varav moms', en: 'of which VAT' },
  andMore: { sv: ' med mera', en: ' and more' },
} as const;

function printedVat(form: EventForm): number {
  const breakdown = form.total ? breakDown(form, form.total) : undefined;
  return breakdown && 'bands' in breakdown ? sum(breakdown.bands.map(({ vat }) => vat)) : 0;
}

function opening({ total, currency, direction, counterparty }: EventForm, language: Language): string {
  const credit = (total ?? 0) < 0;
  const amount = total ? formatMoney(Math.abs(total), currency).trim() : WORDS[direction][language];
  const towards = direction === 'sale' ? (credit || !total ? 'to' : 'from') : credit ? 'from' : 'at';
  const party = counterparty.trim() && `${WORDS[towards][language]} ${counterparty.trim()}`;
  return [amount, credit && WORDS.back[language], party].filter(Boolean).join(' ');
}

/** "125,00 kr hos Kontorsbolaget, kontorsmaterial, varav moms 25,00 kr" */
export function eventLead(form: EventForm, chosen: Chosen, treatment: Treatment): Phrase {
  const vat = treatment === 'swedish-vat' || treatment === 'sale-domestic' ? Math.abs(printedVat(form)) : 0;
  return inBoth((language) => {
    const what = lowerFirst(chosen.category.name[language]) + (form.splits?.length ? WORDS.andMore[language] : '');
    return [
      opening(form, language),
      chosen.origin !== 'default' && what,
      vat !== 0 && `${WORDS.vat[language]} ${formatMoney(vat, form.currency)}`,
    ]
      .filter(Boolean)
      .join(', ');
  });
}

const REVERSE = {
  sv: 'så du redovisar den svenska momsen själv och drar av den samtidigt.',
  en: 'so you report the Swedish VAT yourself and deduct it at the same time.',
};

// biome-ignore format: one sentence per line
const WHY: Record<Treatment, Phrase> = {
  'swedish-vat': { sv: 'Säljaren har tagit ut svensk moms, och den får du dra av.', en: 'The seller charged Swedish VAT, which you may deduct.' },
  'no-vat': { sv: 'Det finns ingen moms att dra av, så hela beloppet är en kostnad.', en: 'There is no VAT to deduct, so the whole amount is a cost.' },
  'foreign-vat': { sv: 'Utländsk moms får inte dras av i Sverige, så hela beloppet är en kostnad.', en: 'Foreign VAT cannot be deducted in Sweden, so the whole amount is a cost.' },
  'eu-service': { sv: `Tjänsten är köpt från ett annat EU-land, ${REVERSE.sv}`, en: `The service is from another EU country, ${REVERSE.en}` },
  'eu-goods': { sv: `Varorna är köpta från ett annat EU-land, ${REVERSE.sv}`, en: `The goods are from another EU country, ${REVERSE.en}` },
  'non-eu-service': { sv: `Tjänsten är köpt från ett land utanför EU, ${REVERSE.sv}`, en: `The service is from outside the EU, ${REVERSE.en}` },
  import: { sv: 'Varorna kommer från ett land utanför EU, så momsen bokförs först när tullräkningen kommer.', en: 'The goods are from outside the EU, so the VAT is booked when the customs bill comes.' },
  oss: { sv: 'Säljaren har tagit dig för en privatperson, så momsen får inte dras av och du redovisar den själv: ge säljaren ditt momsnummer till nästa gång.', en: 'The seller took you for a consumer, so its VAT cannot be deducted and you report the VAT yourself: give the seller your VAT number for next time.' },
  'domestic-reverse-charge': { sv: `Fakturan har omvänd moms, ${REVERSE.sv}`, en: `The invoice is reverse charged, ${REVERSE.en}` },
  'domestic-reverse-charge-goods': { sv: `Varorna säljs med omvänd moms, ${REVERSE.sv}`, en: `The goods are reverse charged, ${REVERSE.en}` },
  'sale-domestic': { sv: 'Det är din egen försäljning, och momsen ska betalas vidare till Skatteverket.', en: 'This is your own sale, and its VAT is passed on to Skatteverket.' },
  'sale-exempt': { sv: 'Försäljningen är utan moms, så hela beloppet är en intäkt.', en: 'The sale has no VAT, so the whole amount is income.' },
  'sale-eu-service': { sv: 'Kunden är ett företag i EU och redovisar momsen själv, så tjänsten tas med i den periodiska sammanställningen.', en: 'The customer is an EU business and reports the VAT, so the service goes on the EC sales list.' },
  'sale-eu-goods': { sv: 'Kunden är ett företag i EU och redovisar momsen själv, så varorna tas med i den periodiska sammanställningen.', en: 'The customer is an EU business and reports the VAT, so the goods go on the EC sales list.' },
  'sale-non-eu-service': { sv: 'Kunden finns utanför EU, så tjänsten säljs utan svensk moms.', en: 'The customer is outside the EU, so the service has no Swedish VAT.' },
  'sale-export': { sv: 'Varorna skickas ut ur EU, så de säljs utan moms.', en: 'The goods leave the EU, so they are sold without VAT.' },
  'sale-reverse-charge': { sv: 'Kunden säljer själv byggtjänster och redovisar därför momsen.', en: 'The customer sells construction services too, and so reports the VAT.' },
  'sale-oss': { sv: 'Momsen är köparlandets och redovisas i OSS, inte i den svenska momsdeklarationen.', en: 'The VAT is that of the buyer’s country and is reported through OSS, not in the Swedish return.' },
  'not-bookable': { sv: 'En påminnelse eller orderbekräftelse bokförs inte: det är fakturan eller kvittot som gäller.', en: 'A reminder or an order confirmation is not booked: the invoice or the receipt is.' },
};

// biome-ignore format: one sentence per line
export const BECAUSE = {
  kept: { sv: 'Med kontantmetoden sparas fakturan som obetald och bokförs när den betalas, eller vid årets slut.', en: 'Under the cash method the invoice is kept as unpaid, and booked when it is paid or the year ends.' },
  byHand: { sv: 'Raderna bokförs precis som du har skrivit dem.', en: 'The rows are booked exactly as you wrote them.' },
  private: { sv: 'Ett privat köp är ingen kostnad för företaget och ger inget momsavdrag.', en: 'A private purchase is no cost to the business and gives no VAT deduction.' },
  unregistered: { sv: 'Företaget är inte momsregistrerat, så momsen ingår i kostnaden.', en: 'The business is not registered for VAT, so the VAT is part of the cost.' },
  unregisteredReverse: { sv: 'Du ska betala svensk moms på köpet men får inte dra av den, eftersom företaget inte är momsregistrerat.', en: 'You owe Swedish VAT on the purchase but cannot deduct it, as the business is not registered for VAT.' },
  half: { sv: 'För en hyrd eller leasad personbil får halva momsen dras av.', en: 'Half the VAT on a hired or leased car may be deducted.' },
  none: { sv: 'Momsen på det här köpet får inte dras av, så den ingår i priset.', en: 'The VAT on this purchase cannot be deducted, so it is part of the price.' },
  equipment: { sv: 'Det kostar minst ett halvt prisbasbelopp, så det bokförs som en tillgång och skrivs av i bokslutet.', en: 'It costs at least half a price base amount, so it is booked as an asset and depreciated at year end.' },
} as const;

function representationWhy(limit: number, persons: number): Phrase {
  const kronor = limit / 100;
  return {
    sv: `Vid representation får momsen dras av på högst ${kronor} kr per person, här räknat på ${persons}.`,
    en: `For entertaining, VAT may be deducted on at most ${kronor} kr per person, here counted for ${persons}.`,
  };
}

/** The most particular reason that applies. */
export function eventWhy(facts: EventFacts, { category }: Chosen, treatment: Treatment, rows: readonly Row[]): Phrase {
  if (facts.form.direction === 'sale' || treatment === 'not-bookable') return WHY[treatment];
  if (category.id === 'private') return BECAUSE.private;
  if (!facts.registered && rows.some(({ vatBox }) => vatBox)) return BECAUSE.unregisteredReverse;
  if (rows.some(({ account }) => account === category.assetAccount)) {
    return BECAUSE.equipment;
  }
  if (treatment !== 'swedish-vat') return WHY[treatment];
  if (!facts.registered) return BECAUSE.unregistered;
  if (category.representation) return representationWhy(category.representation.vatBase, personsOf(facts));
  return category.deduction ? BECAUSE[category.deduction] : WHY[treatment];
}
