import type { Period } from '../dates.ts';
import type { Ore } from '../money.ts';
import type { Phrase } from '../phrase.ts';
import type { VatBox } from '../vat/boxes.ts';

/** A plain string is the same in both languages: a name, a user's own text, a term of law. */
export type Wording = string | Phrase;

export interface ReportColumn {
  readonly heading: Wording;
  /** What its cells hold: `ore` an `Ore`, `kronor` whole kronor, the others a `Wording`. */
  readonly kind: 'text' | 'code' | 'date' | 'ore' | 'kronor';
  /** Where a column's figures come from another period than the line's, as last year's do. */
  readonly period?: Period;
}

export type ReportCell = Wording | Ore | null;

/** The verifications that a line's figure comes from. */
export interface Behind {
  readonly period?: Period;
  readonly accounts?: readonly number[];
  readonly vatBoxes?: readonly VatBox[];
  readonly search?: string;
  readonly verificationId?: string;
  /** The VAT number of an EU buyer. */
  readonly buyer?: string;
}

export interface ReportLine {
  /** One per column. */
  readonly cells: readonly ReportCell[];
  readonly emphasis?: 'heading' | 'sum' | 'total';
  readonly behind?: Behind;
  /** The accounts that make up the line. */
  readonly parts?: readonly ReportLine[];
}

export interface ReportSection {
  readonly heading?: Wording;
  /** Running text before the lines. */
  readonly paragraphs?: readonly Wording[];
  /** Where they differ from the report's. */
  readonly columns?: readonly ReportColumn[];
  readonly lines: readonly ReportLine[];
}

export interface ReportNote {
  /** A `fault` stops the form from being filed. */
  readonly level: 'info' | 'doubt' | 'fault';
  readonly text: Phrase;
  readonly behind?: Behind;
  /** Where the user can put it right. */
  readonly remedy?: 'buyerNumbers' | 'drafts' | 'openingBalances' | 'taxInputs';
}

/** A report as data. The screen, the PDF, the spreadsheet and the terminal all draw this. */
export interface Report {
  readonly title: Phrase;
  readonly period: Period;
  /** The report's answer in one figure. */
  readonly headline?: { readonly label: Phrase; readonly amount: Ore };
  readonly columns: readonly ReportColumn[];
  readonly sections: readonly ReportSection[];
  readonly notes: readonly ReportNote[];
}
