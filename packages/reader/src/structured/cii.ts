import type { EInvoice, Party } from './e-invoice.ts';
import type { XmlElement } from './xml.ts';

function party(element: XmlElement | undefined): Party {
  const vatNumbers = element?.texts('SpecifiedTaxRegistration/ID') ?? [];
  return {
    name: element?.text('Name'),
    country: element?.text('PostalTradeAddress/CountryID'),
    identifiers: [...(element?.texts('SpecifiedLegalOrganization/ID') ?? []), ...vatNumbers],
    vatNumbers,
  };
}

/** UN/CEFACT Cross Industry Invoice, the XML inside Factur-X and ZUGFeRD 2. */
export function readCii(document: XmlElement): EInvoice | undefined {
  const root = document.first('CrossIndustryInvoice');
  const trade = root?.first('SupplyChainTradeTransaction');
  const settlement = trade?.first('ApplicableHeaderTradeSettlement');
  const totals = settlement?.first('SpecifiedTradeSettlementHeaderMonetarySummation');
  if (!root || !trade || !settlement || !totals) return undefined;
  const taxLines = settlement.all('ApplicableTradeTax').map((line) => ({
    category: line.text('CategoryCode'),
    rate: line.text('RateApplicablePercent'),
    amount: line.text('CalculatedAmount'),
    net: line.text('BasisAmount'),
  }));
  const taxTotalInSek = totals.all('TaxTotalAmount').find((total) => total.text('@_currencyID') === 'SEK');
  return {
    typeCode: root.text('ExchangedDocument/TypeCode'),
    number: root.text('ExchangedDocument/ID'),
    date: root.text('ExchangedDocument/IssueDateTime/DateTimeString'),
    dueDate: settlement.text('SpecifiedTradePaymentTerms/DueDateDateTime/DateTimeString'),
    currency: settlement.text('InvoiceCurrencyCode'),
    seller: party(trade.first('ApplicableHeaderTradeAgreement/SellerTradeParty')),
    buyer: party(trade.first('ApplicableHeaderTradeAgreement/BuyerTradeParty')),
    // The MINIMUM profile has only the VAT's sum.
    taxLines: taxLines.length > 0 ? taxLines : [{ amount: totals.text('TaxTotalAmount') }],
    vatInSek: taxTotalInSek?.text('#text'),
    withVat: totals.text('GrandTotalAmount'),
    rounding: totals.text('RoundingAmount'),
    payable: totals.text('DuePayableAmount'),
    items: trade.texts('IncludedSupplyChainTradeLineItem/SpecifiedTradeProduct/Name'),
  };
}
