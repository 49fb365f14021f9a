import type { Balances } from '../balances.ts';
import type { Chart } from '../chart/chart.ts';
import type { Company } from '../company.ts';
import type { Period } from '../dates.ts';
import { formatKronor } from '../money.ts';
import type { Phrase } from '../phrase.ts';
import { openingDifferenceNotes } from '../report/position.ts';
import type { ReportNote, ReportSection } from '../report/report.ts';
import { onAccounts } from '../report/statement.ts';
import { TITLES } from '../report/titles.ts';
import {
  type FieldSource,
  FORM_COLUMNS,
  type FormField,
  type FormValues,
  fieldLine,
  homelessNotes,
  kronorOn,
  NON_DEDUCTIBLE,
  negativeNote,
  type SruForm,
  signed,
  TAX_FREE,
  type TaxForm,
  withoutZeros,
  yearFields,
} from './form.ts';
import type { TaxInputs } from './inputs.ts';
import * as NE from './ne-fields.ts';
import { nePageOne } from './ne-page-one.ts';
import { nePageTwo } from './ne-page-two.ts';
import { type OwnerCharges, ownerCharges, taxRules, taxYearOf, uncheckedYearNotes } from './tax-years.ts';

export interface NeFacts {
  readonly company: Company;
  readonly chart: Chart;
  readonly year: Period;
  readonly position: Balances;
  /** What the accounts moved while the firm was not registered for VAT. */
  readonly unregistered: Balances;
  readonly inputs: TaxInputs;
  /** Page 2 of last year's form, when the books have that year. */
  readonly lastYear?: FormValues;
}

export interface NeForm extends TaxForm {
  readonly pageOne: FormValues;
  readonly pageTwo: FormValues;
  readonly charges: OwnerCharges;
}

/** Above this turnover the simplified closing may not be used (BFL 6:6). */
const SIMPLIFIED_CLOSING_KRONOR = 3_000_000;

const SECTIONS: readonly (readonly [Phrase, readonly FormField[]])[] = [
  [{ sv: 'Tillgångar', en: 'Assets' }, NE.NE_ASSETS],
  [{ sv: 'Eget kapital och skulder', en: 'Equity and debts' }, [NE.NE_EQUITY, ...NE.NE_DEBTS]],
  [{ sv: 'Intäkter', en: 'Income' }, NE.NE_INCOME],
  [{ sv: 'Kostnader', en: 'Costs' }, [...NE.NE_COSTS, NE.NE_RESULT]],
  [
    { sv: 'Sidan 2: skattemässiga justeringar', en: 'Page 2: tax adjustments' },
    [
      ...NE.NE_STEPS.map((step) => (step.effect === '=' ? step : signed(step, step.effect === '+'))),
      NE.NE_SURPLUS,
      NE.NE_DEFICIT,
    ],
  ],
];
const ALL_FIELDS = SECTIONS.flatMap(([, fields]) => fields);
const ADJUSTMENTS = NE.NE_STEPS.filter(({ effect }) => effect !== '=');
const NEVER_NEGATIVE = [...NE.NE_INCOME, ...NE.NE_COSTS, ...ADJUSTMENTS];
const SUMS = new Set(['B10', 'R11', ...NE.NE_STEPS.filter(({ effect }) => effect === '=').map(({ name }) => name)]);

function overLimitNotes(values: FormValues, limits: FormValues): ReportNote[] {
  return ADJUSTMENTS.filter(({ name }) => (values[name] ?? 0) > (limits[name] ?? Infinity)).map(({ name, label }) => {
    const most = formatKronor(limits[name] ?? 0);
    const text = {
      sv: `${name} ${label} får vara högst ${most} kr.`,
      en: `${name} ${label} may be at most ${most} kr.`,
    };
    return { level: 'fault', text, remedy: 'taxInputs' };
  });
}

/** Last year's deduction comes back as income, and only the tax statement knows what was charged instead. */
function lastYearNotes({ inputs, lastYear }: NeFacts, values: FormValues): ReportNote[] {
  if ('R41' in inputs.amounts || (lastYear && !values.R40)) return [];
  const text = {
    sv: 'Drev du firman även förra året? Fyll då i egenavgifterna från ditt slutskattebesked (R41) och kontrollera förra årets avdrag (R40).',
    en: "Did you run the firm last year too? Then enter the contributions from your final tax statement (R41) and check last year's deduction (R40).",
  };
  return [{ level: values.R40 ? 'doubt' : 'info', text, remedy: 'taxInputs' }];
}

function sruForm({ company, year, inputs: { answers } }: NeFacts, values: FormValues): SruForm {
  const ticks = [
    ...(answers.passive ? [NE.NE_CODES.passive] : []),
    ...((values.R1 ?? 0) + (values.R2 ?? 0) > SIMPLIFIED_CLOSING_KRONOR ? [NE.NE_CODES.fullClosing] : []),
    answers.consultant ? NE.NE_CODES.consultant : NE.NE_CODES.noConsultant,
  ];
  return {
    id: `NE-${taxYearOf(year)}P4`,
    fields: [
      ...yearFields(year),
      ...(company.business ? [[NE.NE_CODES.business, company.business.slice(0, 80)] as const] : []),
      ...ALL_FIELDS.flatMap(({ name, code }) => (code && values[name] ? [[code, values[name]] as const] : [])),
      ...ticks.map((code) => [code, 'X'] as const),
    ],
  };
}

function drawSections(facts: NeFacts, values: FormValues, sources: ReadonlyMap<string, FieldSource>): ReportSection[] {
  const outcome = values.R48 ? 'R48' : 'R47';
  return SECTIONS.map(([heading, fields]) => ({
    heading,
    lines: fields
      .filter(({ name }) => values[name] || name === outcome || name === 'R11')
      .map((field) => ({
        ...fieldLine(field, values[field.name] ?? 0, sources.get(field.name), facts),
        emphasis: field.name === outcome ? ('total' as const) : SUMS.has(field.name) ? ('sum' as const) : undefined,
      })),
  })).filter(({ lines }) => lines.length > 0);
}

export function neForm(facts: NeFacts): NeForm {
  const { company, chart, year, position, inputs, lastYear } = facts;
  const one = nePageOne(chart, position, facts.unregistered, inputs.amounts[NE.NE_BENEFITS.name] ?? 0);
  const R13: FieldSource = { side: 'debit', balances: onAccounts(position, NON_DEDUCTIBLE) };
  const R14: FieldSource = { side: 'credit', balances: onAccounts(position, TAX_FREE) };
  const charges = ownerCharges(year, Number(company.orgNumber?.slice(0, 4) ?? 2000), inputs.answers.passive ?? false);
  const two = nePageTwo({
    bookedResult: one.values.R11 ?? 0,
    typed: inputs.amounts,
    known: {
      R13: kronorOn(R13.side, R13.balances),
      R14: kronorOn(R14.side, R14.balances),
      R24: lastYear?.R48 ?? 0,
      R40: lastYear?.R43 ?? 0,
    },
    standardDeduction: charges.standardDeduction,
    pensionTax: taxRules(year).pensionTax,
  });

  const values = withoutZeros({ ...one.values, ...two.values });
  const proposedSources = Object.entries({ R13, R14 }).filter(([name]) => !(name in inputs.amounts));
  const sources = new Map([...one.sources, ...proposedSources]);
  const negative = NEVER_NEGATIVE.filter(({ name }) => (values[name] ?? 0) < 0);
  return {
    pageOne: withoutZeros(one.values),
    pageTwo: withoutZeros(two.values),
    charges,
    sru: [sruForm(facts, values)],
    typedFields: [NE.NE_BENEFITS, ...ADJUSTMENTS].map(({ name, label }) => ({
      key: name,
      name,
      label,
      proposed: two.proposed[name] ?? 0,
      typed: inputs.amounts[name],
    })),
    report: {
      title: TITLES.ne,
      period: year,
      headline: values.R48
        ? { label: { sv: 'Underskott', en: 'Deficit' }, amount: values.R48 * 100 }
        : { label: { sv: 'Överskott att skatta för', en: 'Taxable surplus' }, amount: (values.R47 ?? 0) * 100 },
      columns: FORM_COLUMNS,
      sections: drawSections(facts, values, sources),
      notes: [
        ...homelessNotes(one.homeless, year),
        ...negative.map((field) => negativeNote('fault', field, sources.get(field.name)?.balances ?? {}, year)),
        ...overLimitNotes(values, two.limits),
        ...openingDifferenceNotes(position, 'doubt'),
        ...uncheckedYearNotes(year),
        ...lastYearNotes(facts, values),
      ],
    },
  };
}
