import Organisationsnummer from 'organisationsnummer';
import Personnummer from 'personnummer';
import type { CompanyForm } from './company.ts';

/** Twelve digits: a personal number with its century, or 16 and an organisation number. */
export type IdentityNumber = string;

function compact(text: string): string {
  return text
    .replace(/\s/g, '')
    .replace(/[–−]/g, '-')
    .replace(/^SE(\d{6}-?\d{4})-?01$/i, '$1');
}

function asPersonalNumber(text: string): IdentityNumber | undefined {
  return Personnummer.valid(text) ? Personnummer.parse(text).format(true) : undefined;
}

function asOrganisationNumber(text: string): IdentityNumber | undefined {
  // The library takes personal numbers too, and a company never has one.
  if (!Organisationsnummer.valid(text) || Personnummer.valid(text)) return undefined;
  return `16${text.replace(/\D/g, '').slice(-10)}`;
}

/** Reads any usual spelling, VAT numbers included. With a form, only that form's kind of number passes. */
export function parseIdentityNumber(text: string, form?: CompanyForm): IdentityNumber | undefined {
  const number = compact(text);
  if (form === 'sole') return asPersonalNumber(number);
  if (form === 'ab') return asOrganisationNumber(number);
  return asOrganisationNumber(number) ?? asPersonalNumber(number);
}

/** "556000-0175" */
export function formatIdentityNumber(number: IdentityNumber): string {
  return `${number.slice(2, 8)}-${number.slice(8)}`;
}

/** "SE556000017501" */
export function swedishVatNumber(number: IdentityNumber): string {
  return `SE${number.slice(2)}01`;
}
