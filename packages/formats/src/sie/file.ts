import type { IsoDate, Period } from '@bookkeeping/ledger/dates';
import type { Ore } from '@bookkeeping/ledger/money';

/** Accounts are text here, since real files have rows on "FEL" and "DIFF". */
export interface SieRow {
  readonly account: string;
  readonly amount: Ore;
  readonly text: string;
}

export interface SieVerification {
  readonly line: number;
  /** Series and number may both be empty, and need not be unique. */
  readonly series: string;
  readonly number: string;
  readonly date: IsoDate;
  readonly text: string;
  readonly registeredOn?: IsoDate;
  readonly rows: SieRow[];
}

export interface SieYear extends Period {
  /** 0 is the file's own year, -1 the one before. */
  readonly index: number;
}

export type SieBalances = Map<string, Ore>;

/** A file as it is, faults included. */
export interface SieFile {
  type: number;
  program: string;
  companyName: string;
  orgNumber: string;
  /** #FTYP, such as "AB" or "E". */
  companyType: string;
  /** Contact, street, postal address and phone. */
  address: readonly string[];
  currency: string;
  /** #FLAGGA 1: some program has imported it before. */
  flagged: boolean;
  /** Absent when the file has none. */
  checksum?: 'valid' | 'invalid';
  readonly years: SieYear[];
  readonly accountNames: Map<string, string>;
  /** #KTYP: T, S, K or I. */
  readonly accountTypes: Map<string, string>;
  /** #IB 0 */
  readonly opening: SieBalances;
  /** #UB -1 */
  readonly closingBefore: SieBalances;
  /** #UB 0 */
  readonly closing: SieBalances;
  /** #RES 0 */
  readonly results: SieBalances;
  readonly verifications: SieVerification[];
  /** #RTRANS and #BTRANS, which are history and never booked. */
  addedRows: number;
  removedRows: number;
  /** Rows marked with a cost centre, a project or another object. */
  rowsWithObjects: number;
  /** The numbers of lines that are no record. */
  readonly strayLines: number[];
  /** Some letters were lost before the file was saved. */
  damagedLetters: boolean;
}

export const MAX_SIE_MEGABYTES = 64;
export const MAX_SIE_VERIFICATIONS = 500_000;

/** The name that our own files carry in #PROGRAM. */
export const OWN_PROGRAM = 'swedish-bookkeeping';
