import type { CompanyForm } from '../company.ts';
import type { Phrase } from '../phrase.ts';
import type { Direction } from './form.ts';

/** Who paid, or where the money for a sale went. */
export type Payer = 'firm' | 'private' | 'cash' | 'service' | 'unpaid';

export const BANK = 1930;
export const PAYMENT_SERVICE = 1686;
export const CUSTOMERS = 1510;
export const SUPPLIERS = 2440;
export const ROUNDING = 3740;

export interface PayerOption {
  readonly payer: Payer;
  readonly name: Phrase;
}

export const PAYER_OPTIONS: Readonly<Record<Direction, readonly PayerOption[]>> = {
  purchase: [
    { payer: 'firm', name: { sv: 'Företaget', en: 'The business' } },
    { payer: 'private', name: { sv: 'Jag privat', en: 'Me, privately' } },
    { payer: 'cash', name: { sv: 'Kontantkassan', en: 'The cash box' } },
    { payer: 'unpaid', name: { sv: 'Ingen ännu', en: 'Nobody yet' } },
  ],
  sale: [
    { payer: 'firm', name: { sv: 'Företagets konto', en: 'The business account' } },
    { payer: 'cash', name: { sv: 'Kontantkassan', en: 'The cash box' } },
    { payer: 'service', name: { sv: 'En betaltjänst', en: 'A payment service' } },
    { payer: 'private', name: { sv: 'Mitt privata konto', en: 'My private account' } },
    { payer: 'unpaid', name: { sv: 'Inte betald ännu', en: 'Not paid yet' } },
  ],
};

/** Where the owner's own money goes in, or the firm's money goes out to the owner. */
export function ownerAccount(form: CompanyForm, flow: 'in' | 'out'): number {
  if (form === 'ab') return 2893;
  return flow === 'in' ? 2018 : 2013;
}

export function payerAccount(payer: Payer, direction: Direction, form: CompanyForm): number {
  const purchase = direction === 'purchase';
  const accounts: Record<Payer, number> = {
    firm: BANK,
    private: ownerAccount(form, purchase ? 'in' : 'out'),
    cash: 1910,
    service: PAYMENT_SERVICE,
    unpaid: purchase ? SUPPLIERS : CUSTOMERS,
  };
  return accounts[payer];
}

/** A loss is a debit. */
export function exchangeAccount(difference: number): number {
  return difference > 0 ? 7960 : 3960;
}
