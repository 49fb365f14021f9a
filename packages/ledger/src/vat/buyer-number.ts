import { checkVAT, countries } from 'jsvat';

/** Greece is EL. XI is Northern Ireland, which counts for goods. */
const OTHER_EU_COUNTRIES = /^(AT|BE|BG|CY|CZ|DE|DK|EE|EL|ES|FI|FR|HR|HU|IE|IT|LT|LU|LV|MT|NL|PL|PT|RO|SI|SK)/;
const NORTHERN_IRELAND = /^XI(\d{9}|\d{12})$/;

/**
 * A VAT number from another EU country as the EC sales list wants it, if it has that country's form.
 * Only the EU's VIES service can tell whether it is in use.
 */
export function parseBuyerNumber(text: string): string | undefined {
  const number = text
    .toUpperCase()
    .replace(/[\s.-]/g, '')
    .replace(/^GR/, 'EL');
  if (NORTHERN_IRELAND.test(number)) return number;
  const plain = OTHER_EU_COUNTRIES.test(number) && /^[A-Z0-9]+$/.test(number);
  return plain && checkVAT(number, countries).isValidFormat ? number : undefined;
}
