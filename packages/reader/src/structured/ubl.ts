import type { EInvoice, Party } from './e-invoice.ts';
import type { XmlElement } from './xml.ts';

function party(element: XmlElement | undefined): Party {
  return {
    name: element?.text('PartyLegalEntity/RegistrationName', 'PartyName/Name'),
    country: element?.text('PostalAddress/Country/IdentificationCode', 'Address/Country/IdentificationCode'),
    identifiers: element?.texts('PartyLegalEntity/CompanyID', 'PartyTaxScheme/CompanyID', 'EndpointID') ?? [],
    vatNumbers: element?.texts('PartyTaxScheme/CompanyID') ?? [],
  };
}

/** UBL 2 (Peppol BIS Billing). The second path of a pair is UBL 1, which Svefaktura 1.0 uses. */
export function readUbl(document: XmlElement): EInvoice | undefined {
  const creditNote = document.first('CreditNote');
  const root = creditNote ?? document.first('Invoice');
  const totals = root?.first('LegalMonetaryTotal', 'LegalTotal');
  if (!root || !totals) return undefined;
  const currency = root.text('DocumentCurrencyCode', 'InvoiceCurrencyCode');
  const taxTotals = root.all('TaxTotal');
  const taxTotalIn = (code: string | undefined): XmlElement | undefined =>
    taxTotals.find((total) => total.text('TaxAmount/@_currencyID') === code);
  const taxTotal = taxTotalIn(currency) ?? taxTotals[0];
  const isUbl1 = root.first('LegalTotal') !== undefined;
  return {
    typeCode: creditNote ? '381' : root.text('InvoiceTypeCode'),
    number: root.text('ID'),
    date: root.text('IssueDate'),
    dueDate: root.text('DueDate', 'PaymentMeans/PaymentDueDate', 'PaymentMeans/DuePaymentDate'),
    currency,
    seller: party(root.first('AccountingSupplierParty/Party', 'SellerParty/Party')),
    buyer: party(root.first('AccountingCustomerParty/Party', 'BuyerParty/Party')),
    taxLines: (taxTotal?.all(isUbl1 ? 'TaxSubTotal' : 'TaxSubtotal') ?? []).map((line) => ({
      category: line.text('TaxCategory/ID'),
      rate: line.text('TaxCategory/Percent'),
      amount: line.text('TaxAmount'),
      net: line.text('TaxableAmount'),
    })),
    vatInSek: taxTotalIn('SEK')?.text('TaxAmount'),
    withVat: totals.text('TaxInclusiveAmount'),
    rounding: totals.text('PayableRoundingAmount', 'RoundOffAmount'),
    payable: totals.text('PayableAmount', 'TaxInclusiveTotalAmount'),
    items: root.texts(isUbl1 ? 'InvoiceLine/Item/Description' : 'InvoiceLine/Item/Name', 'CreditNoteLine/Item/Name'),
  };
}
