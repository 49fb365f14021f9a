import type { IdentityNumber } from '@bookkeeping/ledger/identity';
import type { SruForm } from '@bookkeeping/ledger/tax/form';
import { fieldText, latin1Lines } from './latin1.ts';

export interface SruSender {
  readonly orgNumber: IdentityNumber;
  /** The company's name, or on NE the owner's own. */
  readonly name: string;
  readonly postalCode: string;
  readonly town: string;
}

/** Skatteverket takes the files under exactly these names. */
export const SRU_NAMES = { info: 'INFO.SRU', forms: 'BLANKETTER.SRU' };

const LONGEST_TEXT = 250;

/** `createdAt` is Swedish time, as "2027-03-15 10:15:00". */
export function writeSru(
  sender: SruSender,
  forms: readonly SruForm[],
  createdAt: string,
): { info: Uint8Array; forms: Uint8Array } {
  const created = createdAt.replace(/[-:]/g, '').padEnd(15, '0');
  const name = `#NAMN ${fieldText(sender.name, LONGEST_TEXT)}`;
  const info = [
    '#DATABESKRIVNING_START',
    '#PRODUKT SRU',
    `#SKAPAD ${created}`,
    `#FILNAMN ${SRU_NAMES.forms}`,
    '#DATABESKRIVNING_SLUT',
    '#MEDIELEV_START',
    `#ORGNR ${sender.orgNumber}`,
    name,
    `#POSTNR ${sender.postalCode.replace(/\D/g, '')}`,
    `#POSTORT ${fieldText(sender.town, LONGEST_TEXT)}`,
    '#MEDIELEV_SLUT',
  ];
  const blocks = forms.flatMap(({ id, fields }) => [
    `#BLANKETT ${id}`,
    `#IDENTITET ${sender.orgNumber} ${created}`,
    name,
    ...fields.map(([code, value]) => `#UPPGIFT ${code} ${fieldText(String(value), LONGEST_TEXT)}`),
    '#BLANKETTSLUT',
  ]);
  return { info: latin1Lines(info), forms: latin1Lines([...blocks, '#FIL_SLUT']) };
}
