import type { Period } from '@bookkeeping/ledger/dates';
import { type IdentityNumber, swedishVatNumber } from '@bookkeeping/ledger/identity';
import { EC_COLUMN_NAMES, type EcAmounts } from '@bookkeeping/ledger/vat/ec-sales';
import { fieldText, latin1Lines } from './latin1.ts';

export interface EcSender {
  readonly orgNumber: IdentityNumber;
  readonly contact: string;
  readonly phone: string;
  readonly email?: string;
}

/** "2609" for a month and "26-3" for a quarter. */
function periodCode({ start, end }: Period): string {
  const [year, month] = [end.slice(2, 4), end.slice(5, 7)];
  return start.slice(0, 7) === end.slice(0, 7) ? `${year}${month}` : `${year}-${Number(month) / 3}`;
}

/** Digits, with a leading plus or one hyphen after the area code. */
function phoneField(phone: string): string {
  if (phone.trim().startsWith('+')) return `+${phone.replace(/\(0\)|\D/g, '')}`.slice(0, 17);
  const [area = '', ...rest] = phone.split(/\D+/).filter(Boolean);
  return (rest.length > 0 ? `${area}-${rest.join('')}` : area).slice(0, 17);
}

/** The file for periodisk sammanställning, for one month or one quarter. */
export function writeEcSales(
  sender: EcSender,
  period: Period,
  buyers: Readonly<Record<string, EcAmounts>>,
): Uint8Array {
  const head = [
    swedishVatNumber(sender.orgNumber).slice(2),
    periodCode(period),
    fieldText(sender.contact, 35),
    phoneField(sender.phone),
    ...(sender.email ? [fieldText(sender.email, 254)] : []),
  ];
  const lines = Object.entries(buyers).map(([buyer, amounts]) =>
    [fieldText(buyer, 14), ...EC_COLUMN_NAMES.map((column) => amounts[column] ?? ''), ''].join(';'),
  );
  return latin1Lines(['SKV574008;', head.join(';'), ...lines]);
}
