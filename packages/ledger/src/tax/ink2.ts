import type { Balances } from '../balances.ts';
import type { Chart } from '../chart/chart.ts';
import type { Period } from '../dates.ts';
import { formatMoney, type Ore, wholeKronor } from '../money.ts';
import type { Phrase } from '../phrase.ts';
import { openingDifferenceNotes } from '../report/position.ts';
import type { ReportNote, ReportSection } from '../report/report.ts';
import { endingWith, pick, totalOf } from '../report/statement.ts';
import { TITLES } from '../report/titles.ts';
import { filingRound } from './due-dates.ts';
import {
  type FieldSource,
  FORM_COLUMNS,
  type FormValues,
  fieldLine,
  homelessNotes,
  kronorOn,
  negativeNote,
  type SruForm,
  signed,
  type TaxForm,
  withoutZeros,
  yearFields,
} from './form.ts';
import * as INK2 from './ink2-fields.ts';
import { ink2r } from './ink2r.ts';
import { corporateTax, ink2s } from './ink2s.ts';
import type { TaxInputs } from './inputs.ts';
import { taxYearOf, uncheckedYearNotes } from './tax-years.ts';

export interface Ink2Facts {
  readonly chart: Chart;
  readonly year: Period;
  readonly opening: Balances;
  readonly position: Balances;
  readonly inputs: TaxInputs;
  /** Last year's INK2S, when the books have that year. */
  readonly lastYear?: FormValues;
}

/** Each part by SRU code. */
export interface Ink2Form extends TaxForm {
  readonly main: FormValues;
  readonly ink2r: FormValues;
  readonly ink2s: FormValues;
  /** The year's tax as the return gives it. Booking it does not change it. */
  readonly corporateTax: Ore;
  /** What stands on 8910 already. */
  readonly bookedTax: Ore;
}

const INK2R_FIELDS = INK2.INK2R_SECTIONS.flatMap(([, fields]) => fields);
const INK2S_STEPS = [...INK2.INK2S_BOOKED, ...INK2.INK2S_ADJUSTMENTS];
const INK2S_FIELDS = [...INK2S_STEPS.map((field) => signed(field, field.side === 'credit')), ...INK2.INK2S_OUTCOME];
const RESULTS = [...INK2.INK2R_RESULT, ...INK2.INK2S_OUTCOME];
const EQUITY_CODES = [7301, 7302];
const CORPORATE_TAX: Phrase = { sv: 'Bolagsskatt', en: 'Corporate tax' };

function unbookedTaxNotes(tax: Ore, booked: Ore): ReportNote[] {
  if (tax === booked) return [];
  const text = {
    sv: `Årets skatt blir ${formatMoney(tax)}, men ${formatMoney(booked)} är bokfört. Skatten bokförs i bokslutet.`,
    en: `The year's tax comes to ${formatMoney(tax)}, but ${formatMoney(booked)} is booked. It is booked in the year end.`,
  };
  return [{ level: 'doubt', text }];
}

function sruForms({ year, inputs: { answers } }: Ink2Facts, values: FormValues): SruForm[] {
  const { consultant, noConsultant, audited, notAudited } = INK2.INK2S_TICKS;
  const form = (name: string, fields: readonly INK2.CodedField[], ticks: number[] = []): SruForm => ({
    id: `${name}-${taxYearOf(year)}P${filingRound(year)}`,
    fields: [
      ...yearFields(year),
      ...fields.flatMap(({ code }) => (values[code] ? [[code, values[code]] as const] : [])),
      ...ticks.map((code) => [code, 'X'] as const),
    ],
  });
  return [
    form('INK2', INK2.INK2_MAIN),
    form('INK2R', INK2R_FIELDS),
    form('INK2S', INK2S_FIELDS, [
      answers.consultant ? consultant : noConsultant,
      answers.audited ? audited : notAudited,
    ]),
  ];
}

function drawSections(facts: Ink2Facts, values: FormValues, sources: Map<number, FieldSource>): ReportSection[] {
  const sections: (typeof INK2.INK2R_SECTIONS)[number][] = [
    [{ sv: 'INK2: huvudblankett', en: 'INK2: main form' }, INK2.INK2_MAIN],
    ...INK2.INK2R_SECTIONS,
    [{ sv: 'INK2S: skattemässiga justeringar', en: 'INK2S: tax adjustments' }, INK2S_FIELDS],
  ];
  return sections
    .map(([heading, fields]) => ({
      heading,
      lines: fields
        .filter(({ code }) => values[code])
        .map((field) => ({
          ...fieldLine(field, values[field.code] ?? 0, sources.get(field.code), facts),
          emphasis: RESULTS.includes(field) ? ('sum' as const) : undefined,
        })),
    }))
    .filter(({ lines }) => lines.length > 0);
}

export function ink2Form(facts: Ink2Facts): Ink2Form {
  const { chart, year, position, inputs } = facts;
  const between = (first: number, last: number): Balances => pick(position, (one) => one >= first && one <= last);
  const r = ink2r(chart, position);
  const s = ink2s({ ...facts, ink2r: r.values, typed: inputs.amounts });
  const pensions: FieldSource = { side: 'debit', balances: between(7410, 7419) };
  const proposed: FormValues = { ...s.proposed, 7132: kronorOn(pensions.side, pensions.balances) };
  const main = withoutZeros({
    7104: s.values[7670] ?? 0,
    7114: s.values[7770] ?? 0,
    7132: inputs.amounts[7132] ?? proposed[7132] ?? 0,
  });
  const values = { ...main, ...r.values, ...s.values };
  const proposedSources = [...s.sources, [7132, pensions] as const].filter(([code]) => !(code in inputs.amounts));
  const sources = new Map([...r.sources, ...proposedSources]);
  const tax = corporateTax(values[7670] ?? 0, year);
  const bookedTax = totalOf(between(8910, 8919));
  const negative = [...INK2R_FIELDS, ...INK2S_FIELDS].filter(
    ({ code }) => (values[code] ?? 0) < 0 && !EQUITY_CODES.includes(code),
  );
  return {
    main,
    ink2r: r.values,
    ink2s: s.values,
    corporateTax: tax,
    bookedTax,
    sru: sruForms(facts, values),
    typedFields: [...INK2.INK2S_ADJUSTMENTS, INK2.INK2_PENSION_BASE].map(({ code, name, label }) => ({
      key: String(code),
      name,
      label,
      proposed: proposed[code] ?? 0,
      typed: inputs.amounts[code],
    })),
    report: {
      title: TITLES.ink2,
      period: year,
      headline: { label: CORPORATE_TAX, amount: tax },
      columns: FORM_COLUMNS,
      sections: endingWith(drawSections(facts, values, sources), [
        { cells: ['', CORPORATE_TAX, wholeKronor(tax)], emphasis: 'total' },
      ]),
      notes: [
        ...homelessNotes(r.homeless, year),
        ...openingDifferenceNotes(position, 'fault'),
        ...negative.map((field) => negativeNote('doubt', field, sources.get(field.code)?.balances ?? {}, year)),
        ...unbookedTaxNotes(tax, bookedTax),
        ...uncheckedYearNotes(year),
      ],
    },
  };
}
