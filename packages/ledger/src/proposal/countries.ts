const EU = new Set('AT BE BG CY CZ DE DK EE ES FI FR GR HR HU IE IT LT LU LV MT NL PL PT RO SI SK'.split(' '));
const EU_CURRENCIES = new Set(['EUR', 'DKK', 'PLN', 'CZK', 'HUF', 'RON', 'BGN']);

export type Region = 'sweden' | 'eu' | 'outside';

export function cleanVatNumber(text: string): string {
  return text.replace(/[\s.-]/g, '').toUpperCase();
}

/** "EU" is the prefix of a seller outside the EU that is registered for OSS. */
export function countryOfVatNumber(vatNumber: string | undefined): string | undefined {
  const prefix = /^[A-Z]{2}/.exec(cleanVatNumber(vatNumber ?? ''))?.[0];
  return prefix === 'EL' ? 'GR' : prefix;
}

export function regionOfCountry(country: string): Region {
  if (country === 'SE') return 'sweden';
  return EU.has(country) ? 'eu' : 'outside';
}

/** The last resort: it is the invoicing company's country that decides, not the currency. */
export function regionOfCurrency(currency: string): Region {
  if (currency === 'SEK') return 'sweden';
  return EU_CURRENCIES.has(currency) ? 'eu' : 'outside';
}
