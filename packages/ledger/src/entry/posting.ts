import type { IsoDate, Period } from '../dates.ts';
import type { Ore } from '../money.ts';
import type { PostingDetails } from './details.ts';
import { type Row, totalDebit } from './row.ts';

/** `yearEnd` is an adjustment in the closing; `result` moves a result into or within equity. */
export type PostingKind = 'ordinary' | 'vatSettlement' | 'yearEnd' | 'result';

/** Names a thing that may be booked only once, as "collection:key": a draft, a document, a bank line. */
export type Source = string;

/** The series and number that a verification had in the program it came from. */
export interface Origin {
  readonly series: string;
  readonly number: string;
  readonly registeredOn?: IsoDate;
}

/** A verification before it has its number. */
export interface Posting {
  /** Made by the caller, so that a retry books once. */
  readonly id: string;
  readonly kind: PostingKind;
  readonly date: IsoDate;
  readonly text: string;
  readonly counterparty: string;
  readonly rows: readonly Row[];
  readonly sources?: readonly Source[];
  /** Hashes of the originals that support it, the main document first. */
  readonly attachments?: readonly string[];
  /** The verification that this one cancels. */
  readonly reverses?: string;
  /** The verification that this one is the right version of. */
  readonly corrects?: string;
  readonly origin?: Origin;
  /** Words that the books can list it by, such as "invoice". No spaces. */
  readonly tags?: readonly string[];
  readonly details?: PostingDetails;
}

export interface VerificationNumber {
  /** "A" while the year has one series, else the numbering device's code. */
  readonly series: string;
  readonly number: number;
  /** The number as people see it: "12", or "K7F2 12" in a year with several series. */
  readonly label: string;
}

export interface Verification extends Posting, VerificationNumber {
  readonly entryId: string;
  readonly year: Period;
  /** Numbers that other devices gave it later. Those are only references: it counts once. */
  readonly otherNumbers?: readonly VerificationNumber[];
  /** Waiting for the numbering device, so its number may still change. */
  readonly preliminary: boolean;
  /** The standing verification that cancels this one. */
  readonly reversedBy?: string;
  /** An ISO instant. */
  readonly registeredAt: string;
  readonly registeredBy: string;
}

/** The one amount that a list shows for a verification. */
export function postingAmount(posting: Posting): Ore {
  return posting.details?.total ?? totalDebit(posting.rows);
}

/** A filed VAT return depends on exactly these. */
export function affectsVat(posting: Posting): boolean {
  return posting.kind === 'vatSettlement' || posting.rows.some((row) => row.vatBox !== undefined);
}

/** What a reversal books: the verification or entry that it cancels. So a second reversal is refused. */
export function cancelling(id: string): Source {
  return `verifications:${id}`;
}

/** The id that a source cancels, if it is that kind of source. */
export function cancelledBy(source: Source): string | undefined {
  return source.startsWith(cancelling('')) ? source.slice(cancelling('').length) : undefined;
}

export function postingSources(posting: Posting): readonly Source[] {
  const own = posting.sources ?? [];
  return posting.reverses ? [...own, cancelling(posting.reverses)] : own;
}
