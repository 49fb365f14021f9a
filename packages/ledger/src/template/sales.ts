import { isVatRegistered } from '../company.ts';
import { difference, type Row } from '../entry/row.ts';
import { negate } from '../money.ts';
import { BANK, PAYMENT_SERVICE, type Payer, payerAccount, ROUNDING } from '../proposal/payer.ts';
import { domesticSaleRows } from '../proposal/sale.ts';
import { SWEDISH_VAT_RATES, vatOnTop } from '../vat/rates.ts';
import { against, amount, choice, optional, transfer } from './parts.ts';
import type { Answers, Template } from './template.ts';

const CARD_FEES = 6040;

const FEE = optional('fee', 'Avgift som dras av', 'Fee deducted');
const WORKED_OUT = { hint: { sv: 'Räknas ut om du lämnar tomt.', en: 'Worked out if left empty.' } };

function reportedSales(answers: Answers): Row[] {
  const taxed = SWEDISH_VAT_RATES.flatMap((rate) => {
    const net = answers.amount(`net${rate}`);
    const vat = answers.given(`vat${rate}`) ?? vatOnTop(net, rate);
    return domesticSaleRows(answers.chart, { rate, gross: net + vat, vat });
  });
  const exempt = domesticSaleRows(answers.chart, { rate: 0, gross: answers.amount('net0'), vat: 0 });
  const registered = isVatRegistered(answers.company, answers.date);
  return [...taxed, ...exempt.map(({ vatBox, ...row }) => (registered ? { ...row, vatBox } : row))];
}

export const SALES_TEMPLATES: readonly Template[] = [
  {
    id: 'salesReport',
    group: 'sales',
    name: { sv: 'Försäljningsrapport från webbutik eller kassa', en: 'Sales report from a web shop or till' },
    words: 'dagskassa månadsrapport z-rapport webshop e-handel zettle klarna stripe shopify swish',
    why: {
      sv: 'Hela försäljningen och momsen bokförs, och betaltjänstens avgift är en kostnad för sig.',
      en: 'All the sales and their VAT are booked, and the payment service’s fee is a cost of its own.',
    },
    inputs: [
      ...SWEDISH_VAT_RATES.flatMap((rate) => [
        optional(`net${rate}`, `Sålt med ${rate} % moms, före moms`, `Sold at ${rate} % VAT, before VAT`),
        optional(`vat${rate}`, `Moms ${rate} %`, `VAT ${rate} %`, WORKED_OUT),
      ]),
      optional('net0', 'Sålt utan moms', 'Sold without VAT'),
      FEE,
      optional('rounding', 'Öresavrundning', 'Öre rounding', { signed: true }),
      choice('to', 'Var är pengarna?', 'Where is the money?', [
        ['firm', 'På banken', 'In the bank'],
        ['service', 'Hos betaltjänsten', 'With the payment service'],
        ['cash', 'I kontantkassan', 'In the cash box'],
      ]),
    ],
    rows(answers) {
      const rows = [
        { account: CARD_FEES, amount: answers.amount('fee') },
        ...reportedSales(answers),
        { account: ROUNDING, amount: negate(answers.amount('rounding')) },
      ];
      return [
        {
          account: payerAccount(answers.choice('to') as Payer, 'sale', answers.company.form),
          amount: negate(difference(rows)),
        },
        ...rows,
      ];
    },
  },
  {
    id: 'servicePayout',
    group: 'sales',
    name: { sv: 'Utbetalning från betaltjänst', en: 'Payout from a payment service' },
    words: 'zettle klarna stripe paypal kortinlösen',
    why: {
      sv: 'Försäljningen är redan bokförd, så pengarna flyttas bara till banken.',
      en: 'The sales are booked already, so the money only moves to the bank.',
    },
    bank: 'in',
    inputs: [amount('amount', 'Insatt på banken', 'Paid into the bank'), FEE],
    rows: (answers) =>
      against(answers, PAYMENT_SERVICE, [BANK, answers.amount('amount')], [CARD_FEES, answers.amount('fee')]),
  },
  {
    id: 'grant',
    group: 'sales',
    name: { sv: 'Bidrag eller stöd', en: 'Grant or support' },
    words: 'stipendium offentligt tillväxtverket subsidy',
    why: { sv: 'Ett bidrag är en intäkt utan moms.', en: 'A grant is income without VAT.' },
    ...transfer(BANK, 3980),
  },
  {
    id: 'insurancePayout',
    group: 'sales',
    name: { sv: 'Ersättning från försäkring', en: 'Insurance payout' },
    words: 'försäkringsersättning skada claim',
    why: { sv: 'Ersättningen är en intäkt utan moms.', en: 'The payout is income without VAT.' },
    ...transfer(BANK, 3994),
  },
];
