import Big from 'big.js';
import type { Balances } from '../balances.ts';
import type { Chart } from '../chart/chart.ts';
import type { Period } from '../dates.ts';
import { type Decimal, wholeKronor } from '../money.ts';
import type { Phrase } from '../phrase.ts';
import type { Report, ReportColumn, ReportLine, ReportNote } from '../report/report.ts';
import { accountsOf, onAccounts, partsOf, type Side, shownOn, totalOf } from '../report/statement.ts';

/** A field on one of Skatteverket's forms. Its label is the form's own Swedish. */
export interface FormField {
  /** As printed on the form: "R1" or "3.1". */
  readonly name: string;
  /** Absent for a sum that is not sent in. */
  readonly code?: number;
  readonly label: string;
}

/** Whole kronor by field. Zeros are left out. */
export type FormValues = Readonly<Record<string, number>>;

/** One form as it goes into the SRU file. */
export interface SruForm {
  /** "NE-2026P4" */
  readonly id: string;
  readonly fields: readonly (readonly [code: number, value: string | number])[];
}

/** A field that the user may type, in whole kronor. */
export interface TypedField {
  readonly key: string;
  readonly name: string;
  readonly label: string;
  /** What counts while nothing is typed: from the books, from last year, or by a formula. */
  readonly proposed: number;
  readonly typed?: number;
}

export interface TaxForm {
  readonly report: Report;
  readonly sru: readonly SruForm[];
  readonly typedFields: readonly TypedField[];
}

export const FORM_COLUMNS: readonly ReportColumn[] = [
  { heading: { sv: 'Fält', en: 'Field' }, kind: 'code' },
  { heading: '', kind: 'text' },
  { heading: { sv: 'Kronor', en: 'Kronor' }, kind: 'kronor' },
];

/** Costs that are booked but not deductible: NE R13 and INK2S 4.3c. */
export const NON_DEDUCTIBLE = [5982, 6072, 6342, 6392, 6982, 6992, 6993, 7622, 7623, 7632, 8423];
/** Income that is booked but not taxed: NE R14 and INK2S 4.5c. */
export const TAX_FREE = [8254, 8314];

export function kronorOn(side: Side, balances: Balances): number {
  return wholeKronor(shownOn(side, totalOf(balances)));
}

/** A percentage of whole kronor, with the öre dropped. */
export function percentOf(kronor: number, percent: Decimal): number {
  return new Big(kronor).times(percent).div(100).round(0, Big.roundDown).toNumber() + 0;
}

export function withoutZeros(values: FormValues): FormValues {
  return Object.fromEntries(Object.entries(values).filter(([, value]) => value !== 0));
}

export function yearFields(year: Period): SruForm['fields'] {
  return [
    [7011, year.start.replaceAll('-', '')],
    [7012, year.end.replaceAll('-', '')],
  ];
}

/** The accounts that a field is read from. */
export interface FieldSource {
  readonly balances: Balances;
  readonly side: Side;
  /** It sums other fields, which have listed the accounts already. */
  readonly isSum?: boolean;
}

/** On a line of adjustments the amount is positive, so its label tells which way it goes. */
export function signed<Field extends FormField>(field: Field, raises: boolean): Field {
  return { ...field, label: `${field.label} (${raises ? '+' : '−'})` };
}

export function fieldLine(
  field: FormField,
  kronor: number,
  source: FieldSource | undefined,
  { chart, year }: { chart: Chart; year: Period },
): ReportLine {
  const cells = [field.name, field.label, kronor];
  const accounts = accountsOf(source?.balances ?? {});
  if (!source || accounts.length === 0) return { cells };
  if (source.isSum) return { cells, behind: { period: year, accounts } };
  const parts = partsOf(accounts, chart).map((part) => ({
    cells: ['', part.label, kronorOn(source.side, onAccounts(source.balances, part.accounts))],
    behind: { period: year, accounts: part.accounts },
  }));
  return { cells, behind: { period: year, accounts }, parts };
}

function accountsNote(level: ReportNote['level'], text: Phrase, balances: Balances, period: Period): ReportNote {
  const accounts = accountsOf(balances);
  const list = accounts.join(', ');
  return {
    level,
    text: { sv: `${text.sv} Det gäller konto ${list}.`, en: `${text.en} The cause is on account ${list}.` },
    behind: { period, accounts },
  };
}

/** Balances with no field stop the form, unless they cancel each other. */
export function homelessNotes(balances: Balances | undefined, year: Period): ReportNote[] {
  if (!balances) return [];
  const text = {
    sv: 'Belopp som inte hör till något fält på blanketten måste flyttas till ett annat konto.',
    en: 'Amounts that belong to no field of the form must be moved to another account.',
  };
  return [accountsNote(totalOf(balances) === 0 ? 'doubt' : 'fault', text, balances, year)];
}

export function negativeNote(level: ReportNote['level'], field: FormField, source: Balances, year: Period): ReportNote {
  const text = {
    sv: `${field.name} ${field.label} är negativt${level === 'fault' ? ', och det tar Skatteverket inte emot' : ''}.`,
    en: `${field.name} ${field.label} is negative${level === 'fault' ? ', which Skatteverket does not accept' : ''}.`,
  };
  return accountsOf(source).length > 0 ? accountsNote(level, text, source, year) : { level, text, remedy: 'taxInputs' };
}
