import type { Company } from '../company.ts';
import type { DocumentFields } from '../document-fields.ts';
import { swedishVatNumber } from '../identity.ts';
import { vendorKey } from '../text.ts';
import type { EventForm } from './form.ts';
import type { ProposalContext } from './proposal.ts';

function isCompany(company: Company, name?: string | null, orgNumber?: string, vatNumber?: string): boolean {
  const own = company.orgNumber;
  if (own && (orgNumber === own || vatNumber === swedishVatNumber(own))) return true;
  return !orgNumber && Boolean(name) && vendorKey(name ?? '') === vendorKey(company.name);
}

/** The firm's number alone proves nothing, since a supplier prints it too. */
function isOwnInvoice(fields: DocumentFields, company: Company): boolean {
  if (isCompany(company, fields.buyer, fields.buyerOrgNumber, fields.buyerVatNumber)) return false;
  if (isCompany(company, fields.vendor)) return true;
  const namesBuyer = Boolean(fields.buyer ?? fields.buyerOrgNumber ?? fields.buyerVatNumber);
  return namesBuyer && isCompany(company, null, fields.orgNumber, fields.vatNumber);
}

type Party = Pick<EventForm, 'direction' | 'counterparty' | 'orgNumber' | 'vatNumber' | 'country'>;

function partyOf(fields: DocumentFields, company: Company): Party {
  if (isOwnInvoice(fields, company)) {
    const { buyer = '', buyerOrgNumber, buyerVatNumber } = fields;
    return { direction: 'sale', counterparty: buyer, orgNumber: buyerOrgNumber, vatNumber: buyerVatNumber };
  }
  return {
    direction: 'purchase',
    counterparty: fields.vendor ?? '',
    orgNumber: isCompany(company, null, fields.orgNumber) ? undefined : fields.orgNumber,
    vatNumber: isCompany(company, null, undefined, fields.vatNumber) ? undefined : fields.vatNumber,
    country: fields.country,
  };
}

function awaitsPayment({ date, dueDate, paidBy, amountDue, kind }: DocumentFields, { direction }: Party): boolean {
  if (paidBy || amountDue === 0 || kind === 'receipt' || kind === 'cardSlip') return false;
  return direction === 'sale' || Boolean(dueDate && (!date || dueDate > date));
}

/** The form that a reading fills in. A remembered vendor keeps the name that the user gave it. */
export function formFromDocument(
  fields: DocumentFields,
  { company, vendor }: Pick<ProposalContext, 'company' | 'vendor'>,
): EventForm {
  const party = partyOf(fields, company);
  const { date, total, vatLines, vatInSek, rounding, tip, dueDate, invoiceNumber } = fields;
  const { kind, swedishVat, reverseCharge, paidBy, items } = fields;
  return {
    kind: 'event',
    ...party,
    counterparty: vendor?.name || party.counterparty,
    date,
    total,
    vatLines,
    vatInSek,
    rounding,
    tip,
    dueDate,
    invoiceNumber,
    // A foreign receipt that names no currency is not in kronor, so the user is asked.
    currency: fields.currency ?? (party.country && party.country !== 'SE' ? '' : 'SEK'),
    hints: {
      kind,
      swedishVat,
      reverseCharge,
      paidBy,
      items,
      namesBuyer: Boolean(fields.buyer ?? fields.buyerOrgNumber ?? fields.buyerVatNumber),
      awaitsPayment: awaitsPayment(fields, party),
    },
  };
}
