import { BANK } from '../proposal/payer.ts';
import { refuse } from '../proposal/refusals.ts';
import { against, amount, optional, transfer } from './parts.ts';
import type { Template } from './template.ts';

const NO_COST = {
  sv: 'Pengarna byter bara konto, så det är varken en kostnad eller en intäkt.',
  en: 'The money only changes accounts, so it is neither a cost nor income.',
};
const BOOKED_BEFORE = {
  sv: 'Fakturan och momsen är redan bokförda, så nu bokförs bara betalningen.',
  en: 'The invoice and its VAT are booked already, so only the payment is booked now.',
};

export const BANK_TEMPLATES: readonly Template[] = [
  {
    id: 'bankFee',
    group: 'bank',
    name: { sv: 'Bankavgift', en: 'Bank fee' },
    words: 'bankkostnad årsavgift månadsavgift kortavgift charges',
    why: { sv: 'Bankens avgifter är en kostnad utan moms.', en: 'Bank fees are a cost without VAT.' },
    ...transfer(6570, BANK),
  },
  {
    id: 'interestEarned',
    group: 'bank',
    name: { sv: 'Ränta från banken', en: 'Interest from the bank' },
    words: 'ränteintäkt inlåningsränta sparränta',
    why: { sv: 'Räntan är en intäkt utan moms.', en: 'The interest is income without VAT.' },
    ...transfer(BANK, 8310),
  },
  {
    id: 'interestPaid',
    group: 'bank',
    name: { sv: 'Betald ränta', en: 'Interest paid' },
    words: 'räntekostnad dröjsmålsränta kredit overdraft',
    why: { sv: 'Räntan är en kostnad utan moms.', en: 'The interest is a cost without VAT.' },
    ...transfer(8420, BANK),
  },
  {
    id: 'loan',
    group: 'bank',
    name: { sv: 'Nytt lån', en: 'New loan' },
    words: 'banklån företagslån låna almi',
    why: { sv: 'Ett lån är en skuld och ingen intäkt.', en: 'A loan is a debt and no income.' },
    ...transfer(BANK, 2350),
  },
  {
    id: 'loanPayment',
    group: 'bank',
    name: { sv: 'Betalning på lån', en: 'Loan payment' },
    words: 'amortering ränta avbetalning instalment',
    why: {
      sv: 'Amorteringen minskar skulden, och bara ränta och avgift är kostnader.',
      en: 'The repayment lowers the debt, and only interest and fees are costs.',
    },
    bank: 'out',
    inputs: [
      amount('amount', 'Betalt totalt', 'Paid in all'),
      optional('interest', 'Varav ränta', 'Of which interest'),
      optional('fee', 'Varav avgift', 'Of which fees'),
    ],
    rows(answers) {
      const [paid, interest, fee] = [answers.amount('amount'), answers.amount('interest'), answers.amount('fee')];
      if (interest + fee > paid) return refuse.inputTooLarge({ sv: 'Ränta och avgift', en: 'Interest and fees' }, paid);
      return against(answers, BANK, [2350, paid - interest - fee], [8410, interest], [6570, fee]);
    },
  },
  {
    id: 'toSavings',
    group: 'bank',
    name: { sv: 'Överföring till sparkonto', en: 'Transfer to savings' },
    words: 'flytta pengar placeringskonto',
    why: NO_COST,
    ...transfer(1940, BANK),
  },
  {
    id: 'fromSavings',
    group: 'bank',
    name: { sv: 'Överföring från sparkonto', en: 'Transfer from savings' },
    words: 'flytta pengar placeringskonto',
    why: NO_COST,
    ...transfer(BANK, 1940),
  },
  {
    id: 'cashToBank',
    group: 'bank',
    name: { sv: 'Kontanter till banken', en: 'Cash to the bank' },
    words: 'dagskassa insättning kassa',
    why: NO_COST,
    ...transfer(BANK, 1910),
  },
  {
    id: 'cashFromBank',
    group: 'bank',
    name: { sv: 'Kontanter till kassan', en: 'Cash for the cash box' },
    words: 'växelkassa bankomat uttag',
    why: NO_COST,
    ...transfer(1910, BANK),
  },
  {
    id: 'payOldInvoice',
    group: 'other',
    name: { sv: 'Betala en faktura från tidigare bokföring', en: 'Pay an invoice from earlier books' },
    words: 'leverantörsskuld leverantörsfaktura förra året gammal importerad supplier',
    why: BOOKED_BEFORE,
    ...transfer(2440, BANK),
  },
  {
    id: 'oldInvoicePaid',
    group: 'other',
    name: {
      sv: 'Kund betalar en faktura från tidigare bokföring',
      en: 'A customer pays an invoice from earlier books',
    },
    words: 'kundfordran kundfaktura inbetalning förra året gammal importerad',
    why: BOOKED_BEFORE,
    ...transfer(BANK, 1510),
  },
];
