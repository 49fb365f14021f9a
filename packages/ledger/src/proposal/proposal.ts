import type { Chart } from '../chart/chart.ts';
import type { Company } from '../company.ts';
import type { IsoDate, Period } from '../dates.ts';
import type { PostingDetails } from '../entry/details.ts';
import type { Verification } from '../entry/posting.ts';
import type { Row } from '../entry/row.ts';
import type { FiscalYear } from '../fiscal-year.ts';
import type { Invoice, OpenInvoice } from '../invoice/invoice.ts';
import type { Phrase } from '../phrase.ts';
import type { Refusal } from '../refusal.ts';
import type { Category } from './category.ts';
import type { Payer } from './payer.ts';
import type { Treatment } from './treatments.ts';
import type { VendorMemory } from './vendor-memory.ts';

/** What a proposal needs to know of the books. */
export interface ProposalContext {
  readonly company: Company;
  readonly chart: Chart;
  readonly years: readonly FiscalYear[];
  readonly today: IsoDate;
  readonly filedPeriods: readonly Period[];
  /** How the form's counterparty was last booked. */
  readonly vendor?: VendorMemory;
  /** Standing verifications near the form's date that may be the same event. */
  readonly nearby: readonly Verification[];
  readonly invoices: readonly OpenInvoice[];
}

/** Something that looks wrong, and that the user may book all the same. */
export interface Warning {
  readonly reason: string;
  readonly phrase: Phrase;
  /** The verification that it is about. */
  readonly verificationId?: string;
  /** The unpaid invoice that it is about. */
  readonly invoiceId?: string;
}

/** What was bought or sold, and how the proposal came by it. */
export interface Chosen {
  readonly category: Category;
  readonly account?: number;
  readonly origin: 'user' | 'remembered' | 'guessed' | 'default';
}

/** Fields that matter for this event only, so that a screen can leave the others out. */
export type ExtraField =
  'rate' | 'paidSek' | 'persons' | 'shortLived' | 'reverseRate' | 'dueDate' | 'credits' | 'vatNumber' | 'bookOn';

export interface Proposal {
  /** The day that it is booked on. */
  readonly date: IsoDate | null;
  readonly text: string;
  readonly counterparty: string;
  /** Exactly what gets booked. Empty until the form says enough. */
  readonly rows: readonly Row[];
  /** The event in one sentence. */
  readonly lead: Phrase;
  /** Why it is booked this way, in one sentence. */
  readonly why: Phrase;
  /** What stops Approve, the first to mend first. Empty when it can be approved. */
  readonly blockers: readonly Refusal[];
  readonly warnings: readonly Warning[];
  /** With the blocker `noYear`: the year to offer. */
  readonly yearToCreate?: Period;
  readonly treatment?: Treatment;
  readonly chosen?: Chosen;
  readonly payer?: Payer;
  readonly asks?: readonly ExtraField[];
  /** For an unpaid invoice. A `kept` one gets no verification until it is paid or the year ends. */
  readonly invoice?: Invoice;
  readonly details?: PostingDetails;
  readonly tags?: readonly string[];
}
