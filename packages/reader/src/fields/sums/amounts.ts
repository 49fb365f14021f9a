import type { Ore } from '@bookkeeping/ledger/money';
import type { Line, Stretch } from '../text/sheet.ts';
import { CURRENCY_PATTERN, CURRENCY_SPELLINGS } from '../words/currencies.ts';

export interface Amount extends Stretch {
  /** Without its sign. */
  readonly value: Ore;
  /** "2 249,00" may be a count and a price: this is the price. */
  readonly orElse?: Ore;
  readonly negative: boolean;
  /** Printed without öre. */
  readonly whole: boolean;
  /** A code, or a sign that several currencies share. */
  readonly currency?: string;
}

export interface Percentage extends Stretch {
  readonly percent: number;
}

const PERCENTAGE = /(?<!\d)(\d{1,2})(?:[.,] ?(\d{1,3}))? ?%/g;
const CLOCK_TIMES = /(?<![\d.,])[012]?\d[.:][0-5]\d ?- ?[012]?\d[.:][0-5]\d(?!\d)|\d\d?:\d\d(?::\d\d)?/g;
const DOTTED_DATES = /(?<![\d.,])(?:\d\d?\.\d\d?\.(?:20)?\d\d|20\d\d\.\d\d\.\d\d)/g;
const GROUPED = "[1-9]\\d{0,2}(?:[ .,']\\d{3}){1,3}";
const NUMBER = new RegExp(
  `(?<!\\d|\\d[.,])(${GROUPED}|\\d{1,8})(?:(?:[.,] ?| [.,])([\\do]{2})|[.,](\\d))?(?!\\d|[.,]\\d)`,
  'g',
);
const CURRENCY_BEFORE = new RegExp(`(-?)(${CURRENCY_PATTERN})[.:)]? {0,2}-?$`);
const CURRENCY_AFTER = new RegExp(`^-? {0,2}(${CURRENCY_PATTERN})(?![a-z])`);
const UNIT_AFTER =
  /^ ?(?:(?:kr|sek|eur|€) ?(?:\/|per )|\/[a-z]|(?:kg|km|kwh|ltr|liter|cl|ml|cm|mm|gb|st|stk|tim|min|uhr|[lm])(?![a-z]))/;
const MINUS_BEFORE = /(?<![-\d])-$/;
const MINUS_AFTER = /^(?:-(?![-\d])| ?cr\b)/;
const NO_ORE = /^ ?[:,.]-/;

const blank = (text: string): string => '#'.repeat(text.length);

export function percentagesIn(line: Line): Percentage[] {
  return Array.from(line.folded.matchAll(PERCENTAGE), ({ 0: text, 1: whole, 2: decimals = '0', index }) => ({
    line,
    start: index,
    end: index + text.length,
    percent: Number(`${whole}.${decimals}`),
  }));
}

function currencyBefore(before: string): { currency?: string; negative: boolean } {
  const match = CURRENCY_BEFORE.exec(before);
  const [, minus, spelling = ''] = match ?? [];
  // "kr" ends many words, while a code is often run into the word before it.
  const inWord = /^[a-z]{2}$|^a\$/.test(spelling) && !minus && /[a-z]/.test(before.charAt((match?.index ?? 0) - 1));
  return { currency: inWord ? undefined : CURRENCY_SPELLINGS.get(spelling), negative: minus === '-' };
}

/** The amounts on a line. A number without öre counts only with a currency, or alone at the end of the line. */
export function amountsIn(line: Line): Amount[] {
  const text = line.folded.replace(PERCENTAGE, blank).replace(DOTTED_DATES, blank).replace(CLOCK_TIMES, blank);
  const amounts: Amount[] = [];
  for (const { 0: all, 1: kronor = '', 2: ore, 3: tenths, index: start } of text.matchAll(NUMBER)) {
    const end = start + all.length;
    const after = text.slice(end, end + 12);
    const before = text.slice(Math.max(start - 12, amounts.at(-1)?.end ?? 0), start);
    if (UNIT_AFTER.test(after)) continue;
    const prefix = currencyBefore(before);
    const suffix = CURRENCY_AFTER.exec(after);
    // In "100,00 kr 25,00 kr" each sign follows its amount, and in "kr 100,00 kr 25,00" each leads.
    const ownSuffix = prefix.currency ? undefined : suffix;
    const currency =
      prefix.currency ?? CURRENCY_SPELLINGS.get(ownSuffix?.[1] ?? '') ?? (NO_ORE.test(after) ? 'kr' : undefined);
    const whole = ore === undefined;
    const standsAlone = after === '' && /(?:^|[ :])-?$/.test(before) && kronor.length < 7;
    if (whole && (/^0\d/.test(kronor) || !(currency || standsAlone))) continue;
    if (whole && !prefix.currency && /[a-z#/]$/.test(before)) continue;
    const fraction = Number((ore ?? `${tenths ?? 0}0`).replaceAll('o', '0'));
    const [, lastGroups] = /^\d+ ([1-9].*)/.exec(kronor) ?? [];
    const toOre = (digits: string): Ore => Number(digits.replace(/\D/g, '')) * 100 + fraction;
    amounts.push({
      line,
      start,
      end: end + (ownSuffix?.[0].length ?? 0),
      value: toOre(kronor),
      orElse: lastGroups ? toOre(lastGroups) : undefined,
      negative:
        prefix.negative ||
        MINUS_BEFORE.test(text.slice(Math.max(0, start - 2), start)) ||
        (!whole && MINUS_AFTER.test(after)),
      whole,
      currency,
    });
  }
  return amounts;
}
