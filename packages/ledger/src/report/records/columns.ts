import type { Verification } from '../../entry/posting.ts';
import { negate, type Ore } from '../../money.ts';
import type { Phrase } from '../../phrase.ts';
import type { ReportCell, ReportColumn, ReportLine, Wording } from '../report.ts';

export const COLUMNS = {
  number: { heading: { sv: 'Ver.', en: 'Ver.' }, kind: 'code' },
  date: { heading: { sv: 'Datum', en: 'Date' }, kind: 'date' },
  account: { heading: { sv: 'Konto', en: 'Account' }, kind: 'code' },
  name: { heading: { sv: 'Namn', en: 'Name' }, kind: 'text' },
  text: { heading: 'Text', kind: 'text' },
  debit: { heading: { sv: 'Debet', en: 'Debit' }, kind: 'ore' },
  credit: { heading: { sv: 'Kredit', en: 'Credit' }, kind: 'ore' },
  balance: { heading: { sv: 'Saldo', en: 'Balance' }, kind: 'ore' },
} as const satisfies Record<string, ReportColumn>;

/** A label and its value, with no heads. */
export const FACT_COLUMNS: readonly ReportColumn[] = [
  { heading: '', kind: 'text' },
  { heading: '', kind: 'text' },
];

export const SUM: Phrase = { sv: 'Summa', en: 'Total' };

export function debitAndCredit(amount: Ore): [debit: ReportCell, credit: ReportCell] {
  return amount < 0 ? [null, negate(amount)] : [amount, null];
}

/** The text, and the counterparty where the text does not name it. */
export function describedAs({ text, counterparty }: Verification): string {
  return text.includes(counterparty) ? text : [text, counterparty].filter(Boolean).join(' · ');
}

/** A fact without a value is left out. */
export function factLines(facts: readonly (readonly [label: Wording, value: Wording | undefined])[]): ReportLine[] {
  return facts.flatMap(([label, value]) => (value === undefined ? [] : [{ cells: [label, value] }]));
}
