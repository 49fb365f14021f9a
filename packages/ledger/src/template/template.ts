import type { Chart } from '../chart/chart.ts';
import type { Company, CompanyForm } from '../company.ts';
import type { IsoDate } from '../dates.ts';
import type { Row } from '../entry/row.ts';
import type { Ore } from '../money.ts';
import type { Phrase } from '../phrase.ts';
import type { Refusal } from '../refusal.ts';

export interface Option {
  readonly value: string;
  readonly name: Phrase;
}

/** An `amount` is in öre, and a `number` in hundredths. A `choice` starts on its first option. */
export interface Input {
  readonly id: string;
  readonly type: 'amount' | 'number' | 'choice';
  readonly label: Phrase;
  readonly hint?: Phrase;
  readonly optional?: boolean;
  /** May be below zero. */
  readonly signed?: boolean;
  readonly options?: readonly Option[];
}

/** A template's inputs as they are filled in. An empty amount is zero. */
export interface Answers {
  amount(id: string): Ore;
  /** Nothing where the user has left it empty. */
  given(id: string): Ore | undefined;
  choice(id: string): string;
  readonly company: Company;
  readonly chart: Chart;
  readonly date: IsoDate;
}

export type TemplateGroup = 'sales' | 'owner' | 'tax' | 'bank' | 'staff' | 'other';

/** An everyday event that has no receipt. */
export interface Template {
  /** Stored in drafts, so it never changes. */
  readonly id: string;
  readonly group: TemplateGroup;
  readonly name: Phrase;
  /** More words to find it by, in both languages. */
  readonly words: string;
  readonly why: Phrase;
  /** The one company form that it is for. */
  readonly form?: CompanyForm;
  /** Where the input `amount` is all that is needed: which way it moves on the bank account. */
  readonly bank?: 'in' | 'out';
  /** Who is on the other side, unless the user says otherwise. */
  readonly counterparty?: (company: Company) => string;
  /** What it leaves on 2440 is listed among the unpaid invoices. */
  readonly owes?: boolean;
  readonly inputs: readonly Input[];
  rows(answers: Answers): readonly Row[] | Refusal;
}
