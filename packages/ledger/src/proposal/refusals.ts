import { formatMoney, type Ore } from '../money.ts';
import type { Phrase } from '../phrase.ts';
import { defineRefusals } from '../refusal.ts';

export const refuse = defineRefusals({
  noTotal: () => ({ sv: 'Fyll i beloppet.', en: 'Enter the amount.' }),
  noCurrency: () => ({ sv: 'Välj valuta.', en: 'Choose the currency.' }),
  noRate: (currency: string) => ({
    sv: `Växelkursen för ${currency} saknas. Hämta den när du är uppkopplad, eller skriv in den.`,
    en: `The exchange rate for ${currency} is missing. Fetch it when you are online, or type it.`,
  }),
  notBookable: () => ({
    sv: 'Det här är inget kvitto och ingen faktura. Välj en momshantering om det ändå ska bokföras.',
    en: 'This is neither a receipt nor an invoice. Choose a VAT treatment to book it all the same.',
  }),
  vatTooLarge: () => ({
    sv: 'Momsen går inte ihop med beloppet. Kontrollera båda.',
    en: 'The VAT does not go with the amount. Check both.',
  }),
  vatIncomplete: () => ({
    sv: 'Fyll i momsbeloppet för varje momssats.',
    en: 'Enter the VAT amount for each rate.',
  }),
  vatRateUnknown: () => ({
    sv: 'Välj momssats: 25, 12 eller 6 %.',
    en: 'Choose the VAT rate: 25, 12 or 6 %.',
  }),
  splitTooLarge: () => ({
    sv: 'Delarna är tillsammans större än kvittots belopp.',
    en: 'Together the parts are larger than the receipt’s amount.',
  }),
  noBuyerVatNumber: () => ({
    sv: 'Fyll i kundens momsnummer med landskod, till exempel DE123456789. Utan det ska du ta ut svensk moms.',
    en: 'Enter the customer’s VAT number with its country code, such as DE123456789. Without it, charge Swedish VAT.',
  }),
  privatePaidPrivately: () => ({
    sv: 'Ett privat köp som du har betalat privat hör inte till bokföringen.',
    en: 'A private purchase that you paid privately does not belong in the books.',
  }),
  noText: () => ({ sv: 'Skriv vad händelsen gäller.', en: 'Say what the entry is about.' }),
  noAccount: () => ({
    sv: 'Välj konto för varje rad med belopp.',
    en: 'Choose an account for each row with an amount.',
  }),
  templateUnknown: () => ({
    sv: 'Mallen finns inte i den här versionen av appen.',
    en: 'This version of the app does not have the template.',
  }),
  inputMissing: (label: Phrase) => ({ sv: `Fyll i ”${label.sv}”.`, en: `Fill in “${label.en}”.` }),
  inputNegative: (label: Phrase) => ({
    sv: `Skriv ”${label.sv}” utan minus.`,
    en: `Enter “${label.en}” without a minus.`,
  }),
  inputTooLarge: (label: Phrase, most: Ore) => ({
    sv: `”${label.sv}” kan vara högst ${formatMoney(most)}.`,
    en: `“${label.en}” can be at most ${formatMoney(most)}.`,
  }),
});
