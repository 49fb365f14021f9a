import { isVatRegistered } from '../company.ts';
import { difference, type Row } from '../entry/row.ts';
import { negate, type Ore } from '../money.ts';
import { BANK, ROUNDING } from '../proposal/payer.ts';
import { refuse } from '../proposal/refusals.ts';
import { OUTPUT_VAT } from '../proposal/rows.ts';
import { domesticSaleRows } from '../proposal/sale.ts';
import { isSwedishVatRate, SWEDISH_VAT_RATES, vatInside, vatOnTop } from '../vat/rates.ts';
import { against, amount, choice, optional, transfer, VAT_RATE } from './parts.ts';
import type { Answers, Template } from './template.ts';

const PAYMENT_SERVICE = 1686;
const CARD_FEES = 6040;

const FEE = optional('fee', 'Avgift som dras av', 'Fee deducted');
const WORKED_OUT = { hint: { sv: 'Räknas ut om du lämnar tomt.', en: 'Worked out if left empty.' } };

/** The VAT inside an amount at the chosen rate. A firm without registration has none. */
function vatIn(answers: Answers, gross: Ore): { vat: Ore; account: number } {
  const rate = Number(answers.choice('rate'));
  const taxed = isSwedishVatRate(rate) && isVatRegistered(answers.company, answers.date);
  return { vat: taxed ? vatInside(gross, rate) : 0, account: OUTPUT_VAT[taxed ? rate : 25] };
}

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
      optional('rounding', 'Öresavrundning', 'Öre rounding'),
      choice('to', 'Var är pengarna?', 'Where is the money?', [
        [String(BANK), 'På banken', 'In the bank'],
        [String(PAYMENT_SERVICE), 'Hos betaltjänsten', 'With the payment service'],
        ['1910', 'I kontantkassan', 'In the cash box'],
      ]),
    ],
    rows(answers) {
      const rows = [
        { account: CARD_FEES, amount: answers.amount('fee') },
        ...reportedSales(answers),
        { account: ROUNDING, amount: negate(answers.amount('rounding')) },
      ];
      return [{ account: Number(answers.choice('to')), amount: negate(difference(rows)) }, ...rows];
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
  {
    id: 'equipmentSold',
    group: 'sales',
    name: { sv: 'Såld utrustning', en: 'Equipment sold' },
    words: 'inventarier maskin dator begagnad avyttring',
    why: {
      sv: 'Hela priset har moms, och skillnaden mot det bokförda värdet är en vinst eller förlust.',
      en: 'The whole price has VAT, and the difference from the book value is a gain or a loss.',
    },
    inputs: [
      amount('amount', 'Pris med moms', 'Price with VAT'),
      VAT_RATE,
      optional('cost', 'Inköpspris utan moms', 'Original cost without VAT', {
        hint: {
          sv: 'Lämna tomt om den drogs av direkt när du köpte den.',
          en: 'Leave empty if it was a cost at once when you bought it.',
        },
      }),
      optional('depreciated', 'Avskrivet hittills', 'Depreciated so far'),
      choice('asset', 'Vad var det?', 'What was it?', [
        ['1220', 'Utrustning', 'Equipment'],
        ['1224', 'Dator', 'A computer'],
      ]),
    ],
    rows(answers) {
      const [price, cost, depreciated] = [
        answers.amount('amount'),
        answers.amount('cost'),
        answers.amount('depreciated'),
      ];
      if (depreciated > cost) return refuse.inputTooLarge({ sv: 'Avskrivet hittills', en: 'Depreciated so far' }, cost);
      const { vat, account } = vatIn(answers, price);
      const result = price - vat < cost - depreciated ? 7973 : 3973;
      const asset = Number(answers.choice('asset'));
      const rows = against(
        answers,
        result,
        [BANK, price],
        [account, negate(vat)],
        [asset, negate(cost)],
        [1229, depreciated],
      );
      // Box 05 takes the whole price, not the gain.
      return rows.map((row) =>
        row.account === result && vat !== 0 ? { ...row, vatBox: '05', vatBase: vat - price } : row,
      );
    },
  },
  {
    id: 'badDebt',
    group: 'sales',
    name: { sv: 'Kundförlust', en: 'Bad debt' },
    words: 'konkurs obetald faktura skriva bort konstaterad write off',
    why: {
      sv: 'När det står klart att kunden inte kan betala får du tillbaka momsen, men en obetald påminnelse räcker inte.',
      en: 'Once it is clear that the customer cannot pay you get the VAT back, but an unpaid reminder is not enough.',
    },
    inputs: [amount('amount', 'Förlorat belopp med moms', 'Amount lost, with VAT'), VAT_RATE],
    rows(answers) {
      const lost = answers.amount('amount');
      const { vat, account } = vatIn(answers, lost);
      return against(answers, 1510, [6351, lost - vat], [account, vat]);
    },
  },
];
