import type { Posting } from '../entry/posting.ts';
import type { Row } from '../entry/row.ts';
import { foldCase } from '../text.ts';

// SIE has no field for the counterparty or for an EU buyer, so both travel in texts.

const SEPARATOR = ' | ';
const LONGEST_SEARCHED = 200;

const COUNTERPARTY_PATTERNS = [
  /^(?:lev(?:erantörs)?|kund)\.? ?(?:faktura|fakt|betalning|bet)\.? (?:(?:från|till) )?(?:\d+ )?(\p{L}[^,(]*)/iu,
  /^(?!rättelse)(\p{L}[^:\d]{1,59}): /iu,
];

/** The name in texts such as "Telia AB: Mobil" and "Levfakt Telia AB (123)". Empty when the text has no such form. */
export function counterpartyIn(text: string): string {
  for (const pattern of COUNTERPARTY_PATTERNS) {
    const name = pattern.exec(text.slice(0, LONGEST_SEARCHED))?.[1];
    if (name) return name.trim();
  }
  return '';
}

/** The text to export, which names the counterparty (BFL 5:7). */
export function textWithCounterparty({ text, counterparty }: Pick<Posting, 'text' | 'counterparty'>): string {
  const named = counterparty === '' || foldCase(text).includes(foldCase(counterparty));
  if (named && !text.includes(SEPARATOR)) return text;
  return `${text}${SEPARATOR}${counterparty.replaceAll('|', '/') || '-'}`;
}

/** Undoes `textWithCounterparty`. */
export function splitCounterparty(joined: string): Pick<Posting, 'text' | 'counterparty'> {
  const at = ` ${joined}`.lastIndexOf(SEPARATOR);
  if (at === -1) return { text: joined, counterparty: counterpartyIn(joined) };
  const counterparty = joined.slice(at + SEPARATOR.length - 1);
  return { text: joined.slice(0, at).trim(), counterparty: counterparty === '-' ? '' : counterparty };
}

/** What a text has left after any encoding has had its way with it. */
export function textSkeleton(text: string): string {
  return text.replace(/[^a-z0-9]/gi, '').toLowerCase();
}

const EU_VAT_NUMBER =
  /\b(?:ATU|BE|BG|CY|CZ|DE|DK|EE|EL|ES|FI|FR|HR|HU|IE|IT|LT|LU|LV|MT|NL|PL|PT|RO|SI|SK|XI)[ -]?(?:[A-Z0-9]{2} ?\d{9}|[A-Z]?\d(?:[ .-]?\d){6,11}(?:[ .]?B\d\d|[A-Z]{1,2})?)\b/;

/** Another EU country's VAT number anywhere in a text, without spaces. */
export function euVatNumberIn(text: string): string | undefined {
  return EU_VAT_NUMBER.exec(text.slice(0, LONGEST_SEARCHED).toUpperCase())?.[0].replace(/[ .-]/g, '');
}

/** The row's text to export, with its EU buyer first. */
export function textWithBuyer({ text = '', euCustomerVat }: Row): string {
  return euCustomerVat && euVatNumberIn(text) !== euCustomerVat ? `${euCustomerVat}, ${text}`.replace(/, $/, '') : text;
}
