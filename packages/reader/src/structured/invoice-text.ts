import type { DocumentFields } from '@bookkeeping/ledger/document-fields';
import { formatIdentityNumber } from '@bookkeeping/ledger/identity';
import { formatMoney, type Ore } from '@bookkeeping/ledger/money';

type Line = readonly [label: string, value: string | null | undefined];

/** An e-invoice has no picture, so its fields are set as a plain Swedish invoice to show in place of one. */
export function invoiceText(fields: DocumentFields): string {
  const money = (amount: Ore | null | undefined): string | undefined =>
    typeof amount === 'number' ? formatMoney(amount, fields.currency ?? undefined) : undefined;
  const block = (lines: readonly Line[]): string =>
    lines.flatMap(([label, value]) => (value ? [`${label}: ${value}`] : [])).join('\n');
  return [
    block([
      [fields.kind === 'creditNote' ? 'Kreditfaktura' : 'Faktura', fields.invoiceNumber],
      ['Fakturadatum', fields.date],
      ['Förfallodatum', fields.dueDate],
    ]),
    block([
      ['Säljare', fields.vendor],
      ['Org.nr', fields.orgNumber && formatIdentityNumber(fields.orgNumber)],
      ['Momsreg.nr', fields.vatNumber],
    ]),
    block([
      ['Köpare', fields.buyer],
      ['Momsreg.nr', fields.buyerVatNumber],
    ]),
    fields.items?.join('\n'),
    block([
      ...fields.vatLines.map(({ rate, amount }): Line => [rate === null ? 'Moms' : `Moms ${rate} %`, money(amount)]),
      ['Avrundning', money(fields.rounding)],
      ['Totalt', money(fields.total)],
      ['Att betala', money(fields.amountDue)],
    ]),
    fields.reverseCharge && 'Omvänd betalningsskyldighet',
  ]
    .filter(Boolean)
    .join('\n\n');
}
