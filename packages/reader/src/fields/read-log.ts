import type { DocumentFields, DocumentKind, VatLine } from '@bookkeeping/ledger/document-fields';
import { formatIdentityNumber } from '@bookkeeping/ledger/identity';
import { formatMoney, type Ore } from '@bookkeeping/ledger/money';
import type { Phrase } from '@bookkeeping/ledger/phrase';
import type { FieldName } from '../document-reader.ts';

export const NOTHING_FOUND: Phrase = {
  sv: 'Hittade inget belopp att betala. Fyll i det själv.',
  en: 'Found no amount to pay. Please fill it in.',
};

export const doubtSentence: Phrase = {
  sv: 'Det är osäkert, så titta efter.',
  en: 'This is uncertain, so have a look.',
};

const KINDS: Record<DocumentKind, Phrase> = {
  receipt: { sv: 'Det här är ett kvitto.', en: 'This is a receipt.' },
  invoice: { sv: 'Det här är en faktura.', en: 'This is an invoice.' },
  creditNote: { sv: 'Det här är en retur eller kreditfaktura.', en: 'This is a return or a credit note.' },
  reminder: {
    sv: 'Det här är en påminnelse. Det är fakturan som ska bokföras.',
    en: 'This is a reminder. The invoice is what gets booked.',
  },
  orderConfirmation: {
    sv: 'Det här är en orderbekräftelse eller offert. Det är kvittot eller fakturan som ska bokföras.',
    en: 'This is an order confirmation or a quote. The receipt or invoice is what gets booked.',
  },
  cardSlip: {
    sv: 'Det här är bara kortterminalens lapp. Momsen står på kvittot.',
    en: 'This is only the card terminal’s slip. The VAT is on the receipt.',
  },
};

const PAYMENTS: Record<NonNullable<DocumentFields['paidBy']>, Phrase> = {
  card: { sv: 'Betalt med kort.', en: 'Paid by card.' },
  cash: { sv: 'Betalt kontant.', en: 'Paid in cash.' },
  swish: { sv: 'Betalt med Swish.', en: 'Paid with Swish.' },
  other: { sv: 'Redan betalt.', en: 'Already paid.' },
};

function found(sv: string, en: string, value: string): Phrase {
  const stop = value.endsWith('.') ? '' : '.';
  return { sv: `Hittade ${sv} ${value}${stop}`, en: `Found ${en} ${value}${stop}` };
}

function money(amount: Ore, { currency }: DocumentFields): string {
  return formatMoney(amount, currency ?? undefined);
}

function vatSentence(lines: readonly VatLine[], fields: DocumentFields): Phrase {
  if (lines.length === 0) return { sv: 'Hittade ingen moms.', en: 'Found no VAT.' };
  const parts = lines.map(
    ({ rate, amount }) => `${money(amount, fields)}${rate === null ? '' : ` (${String(rate).replace('.', ',')} %)`}`,
  );
  return { sv: `Hittade momsen ${parts.join(' och ')}.`, en: `Found the VAT ${parts.join(' and ')}.` };
}

type Sentences = {
  readonly [Field in FieldName]?: (value: NonNullable<DocumentFields[Field]>, fields: DocumentFields) => Phrase;
};

const SENTENCES: Sentences = {
  kind: (kind) => KINDS[kind],
  vendor: (name) => found('säljaren', 'the seller', name),
  orgNumber: (number) => found('organisationsnumret', 'the organisation number', formatIdentityNumber(number)),
  vatNumber: (number) => found('säljarens momsnummer', 'the seller’s VAT number', number),
  buyer: (name) => found('köparen', 'the buyer', name),
  buyerVatNumber: (number) => found('köparens momsnummer', 'the buyer’s VAT number', number),
  invoiceNumber: (number) => found('fakturanumret', 'the invoice number', number),
  date: (date) => found('datumet', 'the date', date),
  dueDate: (date) => found('förfallodagen', 'the due date', date),
  currency: (code) => ({ sv: `Beloppen är i ${code}.`, en: `The amounts are in ${code}.` }),
  total: (total, fields) => found('totalbeloppet', 'the total', money(total, fields)),
  vatLines: vatSentence,
  vatInSek: (amount) => found('momsen i kronor,', 'the VAT in kronor,', formatMoney(amount)),
  rounding: (amount, fields) => found('avrundningen', 'the rounding', money(amount, fields)),
  tip: (amount, fields) => found('dricksen', 'the tip', money(amount, fields)),
  amountDue: (amount, fields) => found('kvar att betala:', 'left to pay:', money(amount, fields)),
  reverseCharge: () => ({
    sv: 'Det står att köparen ska redovisa momsen.',
    en: 'It says that the buyer accounts for the VAT.',
  }),
  paidBy: (way) => PAYMENTS[way],
};

/** The read log's sentence for a field, unless the field is too small a matter to mention. */
export function sentenceFor<Field extends FieldName>(
  field: Field,
  value: NonNullable<DocumentFields[Field]>,
  fields: DocumentFields,
): Phrase | undefined {
  const sentence: Sentences[Field] = SENTENCES[field];
  return sentence?.(value, fields);
}
