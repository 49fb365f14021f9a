import Big from 'big.js';

/** A whole number of öre, or of hundredths of another currency. No float ever holds money. */
export type Ore = number;

/** A decimal number as text, such as the exchange rate "10.806". */
export type Decimal = string;

/** Ten billion kronor. Nine thousand such amounts still sum exactly. */
export const MAX_AMOUNT_ORE: Ore = 1_000_000_000_000;

const NO_BREAK_SPACE = '\u00a0';

export function isAmount(value: number): boolean {
  return Number.isInteger(value) && Math.abs(value) <= MAX_AMOUNT_ORE;
}

export function sum(amounts: Iterable<Ore>): Ore {
  let total = 0;
  for (const amount of amounts) total += amount;
  return total;
}

/** Swaps the sign without ever giving -0. */
export function negate(amount: Ore): Ore {
  return 0 - amount;
}

function roundToOre(value: Big): Ore {
  return value.round(0, Big.roundHalfUp).toNumber() + 0;
}

/** amount × numerator / denominator, rounded half away from zero. */
export function share(amount: Ore, numerator: number | Decimal, denominator: number | Decimal): Ore {
  return roundToOre(new Big(amount).times(numerator).div(denominator));
}

/** A foreign amount in SEK, at a rate in SEK per unit. */
export function convert(amount: Ore, rate: Decimal): Ore {
  return roundToOre(new Big(amount).times(rate));
}

/** Whole kronor with the öre dropped, as tax forms want them (skatteförfarandeförordningen 22:1). */
export function wholeKronor(amount: Ore): number {
  return (amount - (amount % 100)) / 100 + 0;
}

function split(amount: Ore): { sign: string; kronor: string; ore: string } {
  const digits = String(Math.abs(amount)).padStart(3, '0');
  return { sign: amount < 0 ? '-' : '', kronor: digits.slice(0, -2), ore: digits.slice(-2) };
}

/** The form for files and JSON: "-1249.00". */
export function toDecimal(amount: Ore): Decimal {
  const { sign, kronor, ore } = split(amount);
  return `${sign}${kronor}.${ore}`;
}

/** Reads the form for files: a point and at most two decimals. */
export function fromDecimal(text: string): Ore | undefined {
  const match = /^(-?)(\d{1,11})(?:\.(\d{0,2}))?$/.exec(text);
  if (!match) return undefined;
  const [, sign, kronor = '', ore = ''] = match;
  const size = Number(kronor + ore.padEnd(2, '0'));
  if (!isAmount(size)) return undefined;
  return sign ? negate(size) : size;
}

function groupThousands(digits: string): string {
  return digits.replace(/\B(?=(\d{3})+$)/g, NO_BREAK_SPACE);
}

/** The Swedish form, with no unit: "−1 249,00". */
export function formatAmount(amount: Ore): string {
  const { sign, kronor, ore } = split(amount);
  return `${sign && '−'}${groupThousands(kronor)},${ore}`;
}

/** "1 249,00 kr" or "50,00 EUR". */
export function formatMoney(amount: Ore, currency = 'SEK'): string {
  return `${formatAmount(amount)}${NO_BREAK_SPACE}${currency === 'SEK' ? 'kr' : currency}`;
}

/** A figure that is already in whole kronor: "−1 249". */
export function formatKronor(kronor: number): string {
  return `${kronor < 0 ? '−' : ''}${groupThousands(String(Math.abs(kronor)))}`;
}

const TYPED_AMOUNT = /^(\d*|\d{1,3}(?:([ .,'])\d{3})(?:\2\d{3})*)(?:([.,:])(\d{0,2}))?$/;

/**
 * Reads an amount as people type it: "1 249,50", "1249.5", "1.249,50 kr", "125:-", "−80".
 * "1.249" and "1,249" could be either kronor or a slip of the finger, so they give no amount.
 */
export function parseAmount(text: string): Ore | undefined {
  const cleaned = text
    .toLowerCase()
    .replace(/\s+/g, ' ')
    .replace(/[−–]/g, '-')
    .replace(/kronor|kr\.?|sek|[:,.]-/g, '')
    .trim();
  const negative = cleaned.startsWith('-') || cleaned.endsWith('-');
  const match = TYPED_AMOUNT.exec(cleaned.replace(/^[-+] ?| ?-$/, ''));
  if (!match) return undefined;
  const [, whole = '', grouping, point, ore = ''] = match;
  if (whole === '' && ore === '') return undefined;
  if (grouping !== undefined && grouping === point) return undefined;
  if (point === undefined && /^\d+[.,]\d{3}$/.test(whole)) return undefined;
  return fromDecimal(`${negative ? '-' : ''}${whole.replace(/\D/g, '') || '0'}.${ore}`);
}
