import { isVatRegistered } from '../company.ts';
import { negate } from '../money.ts';
import { BANK } from '../proposal/payer.ts';
import { refuse } from '../proposal/refusals.ts';
import { OUTPUT_VAT, RATE_STEP } from '../proposal/rows.ts';
import { isSwedishVatRate, vatOnTop } from '../vat/rates.ts';
import { against, amount, optional, owner, transfer, VAT_RATE } from './parts.ts';
import type { Template } from './template.ts';

const SOLE = { group: 'owner', form: 'sole', counterparty: owner } as const;
const AB = { group: 'owner', form: 'ab', counterparty: owner } as const;

export const OWNER_TEMPLATES: readonly Template[] = [
  {
    ...SOLE,
    id: 'withdrawal',
    name: { sv: 'Eget uttag', en: 'Owner’s withdrawal' },
    words: 'ta ut pengar lön privat överföring privatkonto drawings salary',
    why: {
      sv: 'Pengar som du tar ut är ingen kostnad och påverkar inte skatten.',
      en: 'Money that you take out is no cost and does not change your tax.',
    },
    ...transfer(2013, BANK),
  },
  {
    ...SOLE,
    id: 'deposit',
    name: { sv: 'Egen insättning', en: 'Owner’s deposit' },
    words: 'sätta in pengar privat överföring startkapital',
    why: {
      sv: 'Pengar som du sätter in är ingen intäkt och påverkar inte skatten.',
      en: 'Money that you put in is no income and does not change your tax.',
    },
    ...transfer(BANK, 2018),
  },
  {
    ...SOLE,
    id: 'goodsTaken',
    name: { sv: 'Varor till eget bruk', en: 'Goods for my own use' },
    words: 'varuuttag eget uttag lager privat',
    why: {
      sv: 'Varor som du tar till dig själv räknas som sålda, med moms.',
      en: 'Goods that you take for yourself count as sold, with VAT.',
    },
    inputs: [amount('amount', 'Värde utan moms', 'Value without VAT'), VAT_RATE],
    rows(answers) {
      const [value, rate] = [negate(answers.amount('amount')), Number(answers.choice('rate'))];
      if (!isSwedishVatRate(rate) || !isVatRegistered(answers.company, answers.date))
        return against(answers, 2011, [3404, value]);
      return against(answers, 2011, [3401 + RATE_STEP[rate], value], [OUTPUT_VAT[rate] + 1, vatOnTop(value, rate)]);
    },
  },
  {
    ...AB,
    id: 'ownerPayout',
    name: { sv: 'Betala tillbaka till ägaren', en: 'Repay the owner' },
    words: 'utlägg lån återbetalning ersättning uttag expenses reimburse',
    why: {
      sv: 'Bolaget betalar sin skuld till dig för utlägg eller lån, så det är ingen ny kostnad.',
      en: 'The company pays what it owes you for expenses or a loan, so it is no new cost.',
    },
    ...transfer(2893, BANK),
  },
  {
    ...AB,
    id: 'ownerLoan',
    name: { sv: 'Insättning från ägaren', en: 'Money from the owner' },
    words: 'lån egen insättning sätta in pengar återbetalning privat köp loan deposit',
    why: {
      sv: 'Pengarna bokförs som ett lån från dig, som bolaget kan betala tillbaka utan skatt.',
      en: 'The money is booked as a loan from you, which the company can repay free of tax.',
    },
    ...transfer(BANK, 2893),
  },
  {
    ...AB,
    id: 'shareCapital',
    name: { sv: 'Aktiekapital', en: 'Share capital' },
    words: 'starta bolag startkapital insättning',
    why: {
      sv: 'Aktiekapitalet är bolagets bundna egna kapital, inte en intäkt.',
      en: 'Share capital is the company’s restricted equity, not income.',
    },
    ...transfer(BANK, 2081),
  },
  {
    ...AB,
    id: 'contribution',
    name: { sv: 'Aktieägartillskott', en: 'Shareholder’s contribution' },
    words: 'kapital tillskott insättning',
    why: {
      sv: 'Ett tillskott stärker bolagets egna kapital och är ingen intäkt.',
      en: 'A contribution adds to the company’s equity and is no income.',
    },
    ...transfer(BANK, 2093),
  },
  {
    ...AB,
    id: 'generalMeeting',
    name: {
      sv: 'Årsstämmans beslut om vinst och utdelning',
      en: 'The general meeting’s decision on profit and dividend',
    },
    words: 'bolagsstämma vinstdisposition balanseras resultat',
    why: {
      sv: 'Utdelningen blir en skuld till ägarna, och resten av resultatet stannar i bolaget.',
      en: 'The dividend becomes a debt to the owners, and the rest of the result stays in the company.',
    },
    inputs: [
      optional('result', 'Förra årets resultat', 'Last year’s result', {
        signed: true,
        hint: { sv: 'Skriv minus framför en förlust.', en: 'Put a minus before a loss.' },
      }),
      optional('dividend', 'Beslutad utdelning', 'Dividend decided'),
    ],
    rows: (answers) =>
      against(answers, 2091, [2098, answers.amount('result')], [2898, negate(answers.amount('dividend'))]),
  },
  {
    ...AB,
    id: 'dividendPayout',
    name: { sv: 'Betala ut utdelning', en: 'Pay a dividend' },
    words: 'aktieutdelning vinst ägare',
    why: {
      sv: 'Utbetalningen löser skulden från stämmans beslut och är ingen kostnad.',
      en: 'The payment clears the debt from the meeting’s decision and is no cost.',
    },
    bank: 'out',
    inputs: [
      amount('amount', 'Utbetalt totalt', 'Paid in all'),
      optional('expenses', 'Varav ersättning för utlägg', 'Of which repaid expenses'),
    ],
    rows(answers) {
      const [paid, expenses] = [answers.amount('amount'), answers.amount('expenses')];
      if (expenses > paid) return refuse.inputTooLarge({ sv: 'Utlägg', en: 'Expenses' }, paid);
      return against(answers, BANK, [2898, paid - expenses], [2893, expenses]);
    },
  },
];
