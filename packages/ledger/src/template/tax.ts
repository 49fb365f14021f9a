import { isVatRegistered } from '../company.ts';
import type { Row } from '../entry/row.ts';
import { negate } from '../money.ts';
import { BANK, payerAccount } from '../proposal/payer.ts';
import { GOODS_WITHOUT_BOX } from '../proposal/purchase.ts';
import { RATE_STEP } from '../proposal/rows.ts';
import { isSwedishVatRate, vatOnTop } from '../vat/rates.ts';
import { against, amount, choice, optional, skatteverket, transfer, VAT_RATE } from './parts.ts';
import type { Answers, Template } from './template.ts';

const TAX_ACCOUNT = 1630;
const SOLE = { group: 'tax', form: 'sole', counterparty: skatteverket } as const;
const AB = { group: 'tax', form: 'ab', counterparty: skatteverket } as const;

const VAT = optional('vat', 'Moms', 'VAT', {
  hint: { sv: 'Ruta 49 i momsdeklarationen.', en: 'Box 49 of the VAT return.' },
});
const PAYROLL = [
  optional('withheld', 'Avdragen skatt på lön', 'Tax withheld from salaries'),
  optional('employerFees', 'Arbetsgivaravgifter', 'Employer’s contributions'),
];

function debtsPaid(answers: Answers): [number, number][] {
  return [
    [2650, answers.amount('vat')],
    [2710, answers.amount('withheld')],
    [2731, answers.amount('employerFees')],
  ];
}

/** The base is not what is paid, so it passes between two goods accounts, where a SIE file keeps its box. */
function importVatRows(answers: Answers): Row[] {
  const rate = Number(answers.choice('rate'));
  // Without registration, Tullverket collects the VAT, and it is a cost.
  if (!isSwedishVatRate(rate) || !isVatRegistered(answers.company, answers.date)) return [];
  const base = answers.amount('value') + answers.amount('duty') + answers.amount('freight');
  return [
    ...against(answers, GOODS_WITHOUT_BOX, [4085 + RATE_STEP[rate], base]),
    ...against(answers, 2615 + 10 * RATE_STEP[rate], [2645, vatOnTop(base, rate)]),
  ];
}

export const TAX_TEMPLATES: readonly Template[] = [
  {
    ...SOLE,
    id: 'taxPayment',
    name: { sv: 'Betalning till skattekontot', en: 'Payment to the tax account' },
    words: 'skatteverket moms f-skatt preliminärskatt inbetalning vat',
    why: {
      sv: 'Moms och skatt på löner är företagets skulder, medan resten är din egen skatt och räknas som eget uttag.',
      en: 'VAT and payroll taxes are the business’s debts, while the rest is your own tax and counts as a withdrawal.',
    },
    bank: 'out',
    inputs: [
      amount('amount', 'Inbetalt totalt', 'Paid in all'),
      { ...VAT, label: { sv: 'Varav moms', en: 'Of which VAT' } },
      ...PAYROLL,
    ],
    rows: (answers) =>
      against(answers, 2013, ...debtsPaid(answers), [BANK, negate(answers.amount('amount'))]).map((row) =>
        row.account === 2013 && row.amount < 0 ? { ...row, account: 2018 } : row,
      ),
  },
  {
    ...SOLE,
    id: 'taxRefund',
    name: { sv: 'Utbetalning från skattekontot', en: 'Payout from the tax account' },
    words: 'skatteverket moms tillbaka skatteåterbäring refund',
    why: {
      sv: 'Moms som du får tillbaka är företagets, medan resten är dina egna pengar.',
      en: 'VAT that you get back is the business’s, while the rest is your own money.',
    },
    bank: 'in',
    inputs: [
      amount('amount', 'Utbetalt totalt', 'Paid out in all'),
      optional('vat', 'Varav moms tillbaka', 'Of which VAT refunded'),
    ],
    rows: (answers) => against(answers, 2018, [BANK, answers.amount('amount')], [2650, negate(answers.amount('vat'))]),
  },
  {
    ...AB,
    id: 'taxAccount',
    name: { sv: 'Skattekontot: insättning och dragningar', en: 'The tax account: deposit and charges' },
    words:
      'skatteverket betalning inbetalning moms f-skatt preliminärskatt arbetsgivaravgifter slutlig skatt vat payment',
    why: {
      sv: 'Insättningen ligger på skattekontot tills Skatteverket drar det som bolaget är skyldigt.',
      en: 'The deposit stays on the tax account until Skatteverket takes what the company owes.',
    },
    bank: 'out',
    inputs: [
      optional('amount', 'Insatt från banken', 'Paid in from the bank'),
      {
        ...VAT,
        signed: true,
        hint: {
          sv: 'Fyll i det som har dragits enligt skattekontots utdrag. Skriv minus framför moms som du fått tillbaka.',
          en: 'Enter what the tax account’s statement shows as taken. Put a minus before VAT that you got back.',
        },
      },
      optional('preliminary', 'Preliminärskatt för i år', 'This year’s preliminary tax'),
      ...PAYROLL,
      optional('earlierTax', 'Skatt för tidigare år', 'Tax for earlier years'),
    ],
    rows: (answers) => [
      ...against(answers, BANK, [TAX_ACCOUNT, answers.amount('amount')]),
      ...against(
        answers,
        TAX_ACCOUNT,
        ...debtsPaid(answers),
        [2518, answers.amount('preliminary')],
        [2510, answers.amount('earlierTax')],
      ),
    ],
  },
  {
    ...AB,
    id: 'taxAccountPayout',
    name: { sv: 'Utbetalning från skattekontot', en: 'Payout from the tax account' },
    words: 'skatteverket moms tillbaka skatteåterbäring refund',
    why: {
      sv: 'Pengarna flyttas från skattekontot till banken och är ingen intäkt.',
      en: 'The money moves from the tax account to the bank and is no income.',
    },
    ...transfer(BANK, TAX_ACCOUNT),
  },
  {
    ...AB,
    id: 'taxInterest',
    name: { sv: 'Ränta och avgifter på skattekontot', en: 'Interest and fees on the tax account' },
    words: 'intäktsränta kostnadsränta förseningsavgift skattefri',
    why: {
      sv: 'Ränta på skattekontot är skattefri, och kostnaderna där får inte dras av.',
      en: 'Interest on the tax account is free of tax, and its costs cannot be deducted.',
    },
    inputs: [
      optional('earned', 'Intäktsränta', 'Interest earned'),
      optional('charged', 'Kostnadsränta', 'Interest charged'),
      optional('penalty', 'Förseningsavgift', 'Late fee'),
    ],
    rows: (answers) =>
      against(
        answers,
        TAX_ACCOUNT,
        [8314, negate(answers.amount('earned'))],
        [8423, answers.amount('charged')],
        [6992, answers.amount('penalty')],
      ),
  },
  {
    ...AB,
    id: 'finalTax',
    name: { sv: 'Besked om slutlig skatt', en: 'Final tax notice' },
    words: 'slutskatt slutskattebesked bolagsskatt kvarskatt',
    why: {
      sv: 'Årets skatt räknas av mot preliminärskatten, och skillnaden hamnar på skattekontot.',
      en: 'The year’s tax is set against the preliminary tax, and the difference lands on the tax account.',
    },
    inputs: [
      optional('final', 'Slutlig skatt', 'Final tax'),
      optional('preliminary', 'Betald preliminärskatt för det året', 'Preliminary tax paid for that year'),
      optional('booked', 'Skatt enligt bokslutet, om den skiljer sig', 'Tax in the accounts, if it differs'),
    ],
    rows(answers) {
      const final = answers.amount('final');
      const booked = answers.given('booked') ?? final;
      return against(
        answers,
        TAX_ACCOUNT,
        [2512, booked],
        [8920, final - booked],
        [2518, negate(answers.amount('preliminary'))],
      );
    },
  },
  {
    id: 'customsBill',
    group: 'tax',
    name: { sv: 'Tullräkning', en: 'Customs bill' },
    words: 'tullverket import importmoms tullvärde duty',
    why: {
      sv: 'Tullen är en kostnad, och importmomsen redovisar du själv i tullräkningens period.',
      en: 'The duty is a cost, and you report the import VAT yourself in the customs bill’s period.',
    },
    counterparty: () => 'Tullverket',
    owes: true,
    inputs: [
      amount('value', 'Tullvärde', 'Customs value'),
      optional('duty', 'Att betala enligt tullräkningen', 'To pay on the customs bill'),
      optional('freight', 'Frakt som inte ingår i tullvärdet', 'Freight not in the customs value'),
      VAT_RATE,
      choice('payer', 'Är den betald?', 'Is it paid?', [
        ['unpaid', 'Inte ännu', 'Not yet'],
        ['firm', 'Ja', 'Yes'],
      ]),
    ],
    rows: (answers) => [
      ...against(
        answers,
        payerAccount(answers.choice('payer') === 'firm' ? 'firm' : 'unpaid', 'purchase', answers.company.form),
        [5721, answers.amount('duty')],
      ),
      ...importVatRows(answers),
    ],
  },
];
