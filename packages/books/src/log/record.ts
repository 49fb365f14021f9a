import type { Entry } from '@bookkeeping/ledger/entry/entry';

export const RECORD_VERSION = 1;

export interface FieldChange {
  readonly collection: string;
  readonly key: string;
  readonly fields: Readonly<Record<string, unknown>>;
  /** Fields to take away, since JSON cannot say undefined. */
  readonly cleared?: readonly string[];
}

export interface FieldsBody {
  readonly type: 'fields';
  readonly changes: readonly FieldChange[];
}

/** Books an entry. Its verifications take consecutive numbers in the writing device's series. */
export interface NumberBody {
  readonly type: 'number';
  readonly firstNumber: number;
  readonly entry: Entry;
}

export type RecordBody = FieldsBody | NumberBody;

/** One lasting change. Its identity is the SHA-256 of its JSON text. */
export interface LogRecord {
  readonly version: number;
  readonly company: string;
  readonly device: string;
  /** From 1, per company and device. */
  readonly sequence: number;
  /** The hash of this device's record before it. */
  readonly previous: string | null;
  /** The larger of the clock and the highest stamp seen plus one. */
  readonly stamp: number;
  /** An ISO instant, for people only. */
  readonly time: string;
  readonly body: RecordBody;
}

export interface HashedRecord extends LogRecord {
  readonly hash: string;
}

/** Sorts as "later" is meant everywhere: by stamp, then by hash. */
export function orderKey({ stamp, hash }: Pick<HashedRecord, 'stamp' | 'hash'>): string {
  return `${stamp.toString(36).padStart(11, '0')}${hash.slice(0, 16)}`;
}
