import { negate, share } from '../money.ts';
import { mileagePer10Km } from '../proposal/limits.ts';
import { BANK, ownerAccount } from '../proposal/payer.ts';
import { refuse } from '../proposal/refusals.ts';
import { against, amount, choice, optional, owner } from './parts.ts';
import type { Template } from './template.ts';

/** Percent of the gross salary, at the full rate. */
const EMPLOYER_FEES = '31.42';

const WITHHELD = optional('tax', 'Avdragen skatt', 'Tax withheld');

function salary(account: number): Pick<Template, 'group' | 'why' | 'inputs' | 'rows'> {
  return {
    group: 'staff',
    why: {
      sv: 'Lönen och arbetsgivaravgifterna är kostnader, och skatten och avgifterna betalas till skattekontot nästa månad.',
      en: 'The salary and employer’s contributions are costs, and the tax and contributions go to the tax account next month.',
    },
    inputs: [
      amount('amount', 'Lön före skatt', 'Salary before tax'),
      WITHHELD,
      optional('fees', 'Arbetsgivaravgifter', 'Employer’s contributions', {
        hint: { sv: 'Lämna tomt för 31,42 % av lönen.', en: 'Leave empty for 31.42 % of the salary.' },
      }),
    ],
    rows(answers) {
      const [gross, tax] = [answers.amount('amount'), answers.amount('tax')];
      if (tax > gross) return refuse.inputTooLarge(WITHHELD.label, gross);
      const exact = share(gross, EMPLOYER_FEES, 100);
      const fees = answers.given('fees') ?? exact - (exact % 100);
      return [
        ...against(answers, BANK, [account, gross], [2710, negate(tax)]),
        ...against(answers, 2731, [7510, fees]),
      ];
    },
  };
}

export const STAFF_TEMPLATES: readonly Template[] = [
  {
    id: 'ownerSalary',
    form: 'ab',
    name: { sv: 'Lön till ägaren', en: 'Salary to the owner' },
    words: 'löneutbetalning vd företagsledare payroll',
    counterparty: owner,
    ...salary(7220),
  },
  {
    id: 'salary',
    name: { sv: 'Lön till anställd', en: 'Salary to an employee' },
    words: 'löneutbetalning personal payroll wages',
    ...salary(7210),
  },
  {
    id: 'mileage',
    group: 'staff',
    name: { sv: 'Milersättning för egen bil', en: 'Mileage for my own car' },
    words: 'bilersättning körjournal resa kilometer köra',
    why: {
      sv: 'Körning i tjänsten med egen bil ersätts skattefritt med ett fast belopp per mil.',
      en: 'Business driving in your own car is repaid free of tax at a fixed amount per 10 km.',
    },
    counterparty: owner,
    inputs: [
      { id: 'km', type: 'number', label: { sv: 'Körda kilometer', en: 'Kilometres driven' } },
      choice('payer', 'Betalas den ut nu?', 'Is it paid out now?', [
        ['later', 'Nej', 'No'],
        ['firm', 'Ja', 'Yes'],
      ]),
    ],
    rows(answers) {
      const { form } = answers.company;
      const allowance = share(mileagePer10Km(answers.date), answers.amount('km'), 1000);
      const from = answers.choice('payer') === 'firm' ? BANK : ownerAccount(form, 'in');
      // A sole trader is not on the payroll.
      return against(answers, from, [form === 'ab' ? 7331 : 5890, allowance]);
    },
  },
];
