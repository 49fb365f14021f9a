import { type IsoDate, parseDate } from '@bookkeeping/ledger/dates';
import type { VatLine } from '@bookkeeping/ledger/document-fields';
import { type IdentityNumber, parseIdentityNumber } from '@bookkeeping/ledger/identity';
import { negate, type Ore } from '@bookkeeping/ledger/money';
import type { ReadOptions } from '../document-reader.ts';
import { type FieldReading, Findings } from '../fields/findings.ts';
import { readCii } from './cii.ts';
import { amountOf, type EInvoice, type Party } from './e-invoice.ts';
import { readUbl } from './ubl.ts';
import { parseXml } from './xml.ts';

/** UNTDID 1001: credit notes state what is credited as positive amounts. */
const CREDIT_TYPES = new Set(['81', '83', '261', '381', '396', '532']);
const PRO_FORMA = '325';
const BUYER_PAYS_VAT = new Set(['AE', 'K']);
const MAX_ITEMS = 40;

/** Some senders put their reference numbers on lines of their own inside the name. */
function nameOf({ name }: Party): string | undefined {
  const lines = name?.split('\n').map((line) => line.trim());
  return lines?.find((line) => line !== '' && !/\d{5}/.test(line)) ?? lines?.[0];
}

function vatNumberOf({ vatNumbers }: Party): string | undefined {
  return vatNumbers
    .map((number) => number.replace(/[\s.-]/g, '').toUpperCase())
    .find((number) => /^[A-Z]{2}(?=.*\d{5})[A-Z\d]{6,14}$/.test(number));
}

function countryOf(party: Party): string | undefined {
  return party.country?.toUpperCase() ?? vatNumberOf(party)?.slice(0, 2);
}

function orgNumberOf(party: Party): IdentityNumber | undefined {
  if ((countryOf(party) ?? 'SE') !== 'SE') return undefined;
  return party.identifiers.map((number) => parseIdentityNumber(number)).find((number) => number !== undefined);
}

function dateOf(text: string | undefined): IsoDate | undefined {
  return text === undefined ? undefined : parseDate(text.slice(0, 10));
}

function toFields(invoice: EInvoice, findings: Findings): void {
  const signed = (text: string | undefined): Ore | undefined => {
    const amount = amountOf(text);
    return amount !== undefined && CREDIT_TYPES.has(invoice.typeCode ?? '') ? negate(amount) : amount;
  };
  const [withVat, rounding, payable] = [invoice.withVat, invoice.rounding, invoice.payable].map(signed);
  const total = withVat === undefined ? payable : withVat + (rounding ?? 0);
  const vatLines = invoice.taxLines.flatMap((line): VatLine[] => {
    const [amount, net] = [signed(line.amount), signed(line.net)];
    return amount ? [{ rate: Number(line.rate) || null, amount, ...(net !== undefined && { net }) }] : [];
  });
  const { seller, buyer, currency } = invoice;
  const kind = (total ?? 0) < 0 ? 'creditNote' : 'invoice';
  findings.state('kind', invoice.typeCode === PRO_FORMA ? 'orderConfirmation' : kind);
  findings.state('vendor', nameOf(seller));
  findings.state('orgNumber', orgNumberOf(seller));
  findings.state('vatNumber', vatNumberOf(seller));
  findings.state('country', countryOf(seller));
  findings.state('buyer', nameOf(buyer));
  findings.state('buyerOrgNumber', orgNumberOf(buyer));
  findings.state('buyerVatNumber', vatNumberOf(buyer));
  findings.state('invoiceNumber', invoice.number);
  findings.state('date', dateOf(invoice.date));
  findings.state('dueDate', dateOf(invoice.dueDate));
  findings.state('currency', /^[A-Z]{3}$/.test(currency ?? '') ? currency : undefined);
  findings.state('total', total);
  findings.state('vatLines', vatLines);
  if (rounding) findings.state('rounding', rounding);
  if (payable !== total) findings.state('amountDue', payable);
  if (vatLines.length > 0 && currency !== 'SEK') findings.state('vatInSek', signed(invoice.vatInSek));
  if (vatLines.length > 0 && vatNumberOf(seller)?.startsWith('SE')) findings.state('swedishVat', true);
  if (invoice.taxLines.some(({ category = '' }) => BUYER_PAYS_VAT.has(category))) findings.state('reverseCharge', true);
  if (invoice.items.length > 0) findings.state('items', invoice.items.slice(0, MAX_ITEMS));
}

/** The fields of an e-invoice, or undefined for XML of another kind. Damaged XML is refused. */
export function readEInvoice(bytes: Uint8Array, onStep: ReadOptions['onStep']): FieldReading | undefined {
  const document = parseXml(bytes);
  // A file straight from the Peppol network still has its envelope.
  const content = document.first('StandardBusinessDocument') ?? document;
  const invoice = readUbl(content) ?? readCii(content);
  if (!invoice) return undefined;
  const findings = new Findings(onStep);
  findings.tell({
    text: {
      sv: 'Filen är en e-faktura, så uppgifterna kommer direkt från säljarens system.',
      en: 'The file is an e-invoice, so the details come straight from the seller’s system.',
    },
  });
  toFields(invoice, findings);
  return findings.finish();
}
