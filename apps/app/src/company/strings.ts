import { defineStrings } from '../language/strings';

export const useCompanyStrings = defineStrings('company', {
  form: { sv: 'Företagsform', en: 'Company form' },
  sole: { sv: 'Enskild firma', en: 'Sole trader' },
  ab: { sv: 'Aktiebolag', en: 'Limited company' },
  name: { sv: 'Företagets namn', en: 'Company name' },
  soleNumber: { sv: 'Personnummer', en: 'Personal number' },
  abNumber: { sv: 'Organisationsnummer', en: 'Organisation number' },
  soleNumberHelp: { sv: 'Det är också firmans organisationsnummer.', en: 'It is also the firm’s organisation number.' },
  soleNumberWrong: {
    sv: 'Det där är inget giltigt personnummer. Skriv ÅÅMMDD-XXXX och kontrollera siffrorna.',
    en: 'That is not a valid personal number. Write YYMMDD-XXXX and check the digits.',
  },
  abNumberWrong: {
    sv: 'Det där är inget giltigt organisationsnummer. Kontrollera de tio siffrorna.',
    en: 'That is not a valid organisation number. Check the ten digits.',
  },
  soleNumberOfAb: {
    sv: 'Det där är ett organisationsnummer. Välj Aktiebolag, eller skriv ditt personnummer.',
    en: 'That is an organisation number. Choose Limited company, or enter your personal number.',
  },
  abNumberOfSole: {
    sv: 'Det där är ett personnummer. Välj Enskild firma, eller skriv bolagets nummer.',
    en: 'That is a personal number. Choose Sole trader, or enter the company’s number.',
  },
  contact: { sv: 'Vem sköter bokföringen?', en: 'Who keeps the books?' },
  contactHelp: {
    sv: 'Namnet står på varje verifikation. Lämnar du tomt står företagets namn där.',
    en: 'The name is put on every entry. If you leave it empty, the company’s name is used.',
  },
  isOpen: { sv: 'Öppet', en: 'Open' },
  add: { sv: 'Lägg till företag', en: 'Add a company' },
  vat: { sv: 'Moms', en: 'VAT' },
  vatRegistered: { sv: 'Registrerat för moms', en: 'Registered for VAT' },
  vatPeriod: { sv: 'Hur ofta redovisar du moms?', en: 'How often do you report VAT?' },
  vatPeriodHelp: {
    sv: 'Det står på registerutdraget från Skatteverket.',
    en: 'It is on your register extract from Skatteverket.',
  },
  month: { sv: 'Månad', en: 'Monthly' },
  quarter: { sv: 'Kvartal', en: 'Quarterly' },
  year: { sv: 'År', en: 'Yearly' },
  method: { sv: 'När bokförs en faktura?', en: 'When is an invoice booked?' },
  cash: { sv: 'När den betalas', en: 'When it is paid' },
  cashHelp: {
    sv: 'Kontantmetoden. Enklast, och tillåten upp till 3 miljoner kr i omsättning.',
    en: 'The cash method. Simplest, and allowed up to SEK 3 million in turnover.',
  },
  invoice: { sv: 'När den skickas eller kommer', en: 'When it is sent or arrives' },
  invoiceHelp: {
    sv: 'Faktureringsmetoden. Betalningen bokförs för sig.',
    en: 'The invoice method. The payment is booked separately.',
  },
});
