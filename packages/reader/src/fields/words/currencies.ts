const CODES =
  'SEK NOK DKK ISK EUR USD GBP CHF PLN CZK HUF RON BGN CAD AUD NZD JPY CNY HKD SGD THB INR MYR AED ZAR BRL MXN';

/** Folded spellings, and the code or shared sign that each stands for. */
export const CURRENCY_SPELLINGS: ReadonlyMap<string, string> = new Map(
  Object.entries({
    ...Object.fromEntries(CODES.split(' ').map((code) => [code.toLowerCase(), code])),
    kronor: 'SEK',
    kroner: 'kr',
    kr: 'kr',
    dkr: 'DKK',
    nkr: 'NOK',
    euro: 'EUR',
    '€': 'EUR',
    '£': 'GBP',
    us$: 'USD',
    ca$: 'CAD',
    au$: 'AUD',
    a$: 'AUD',
    $: '$',
    '¥': '¥',
    '₹': 'INR',
    zl: 'PLN',
    kc: 'CZK',
    rm: 'MYR',
  }),
);

/** A pattern for any spelling, the longest first. */
export const CURRENCY_PATTERN = [...CURRENCY_SPELLINGS.keys()]
  .sort((one, other) => other.length - one.length)
  .join('|')
  .replaceAll('$', '\\$');
