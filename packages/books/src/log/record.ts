import type { Entry } from '@bookkeeping/ledger/entry/entry';
import type { Phrase } from '@bookkeeping/ledger/phrase';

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

/** An approved entry that waits for the numbering device. */
export interface WaitingBody {
  readonly type: 'waiting';
  readonly entry: Entry;
}

export interface ReturnReason {
  readonly reason: string;
  readonly phrase: Phrase;
}

/** Turns a waiting entry down. A number from any device beats it. */
export interface ReturnBody extends ReturnReason {
  readonly type: 'return';
  readonly entry: Entry;
}

export type EntryBody = WaitingBody | NumberBody | ReturnBody;
export type RecordBody = FieldsBody | EntryBody;

/** One lasting change. Its identity is the SHA-256 of its JSON text. */
export interface LogRecord<Body extends RecordBody = RecordBody> {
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
  readonly body: Body;
}

export interface HashedRecord<Body extends RecordBody = RecordBody> extends LogRecord<Body> {
  readonly hash: string;
}

export interface StoredRecord extends HashedRecord {
  readonly text: string;
}

/** Sorts as "later" is meant everywhere: by stamp, then by hash. */
export function orderKey({ stamp, hash }: Pick<HashedRecord, 'stamp' | 'hash'>): string {
  return `${stamp.toString(36).padStart(11, '0')}${hash.slice(0, 16)}`;
}
