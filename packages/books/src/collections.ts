import type { AccountSettings } from '@bookkeeping/ledger/chart/account';
import type { Company } from '@bookkeeping/ledger/company';
import type { Source } from '@bookkeeping/ledger/entry/posting';

/** A kind of item whose fields merge one by one, the later write winning. Values are plain JSON. */
export interface Collection<Value extends object> {
  /** Stored in records, so it never changes. No colon. */
  readonly name: string;
  /** Never set: it only carries the type. */
  readonly value?: Value;
}

export function defineCollection<Value extends object>(name: string): Collection<Value> {
  return { name };
}

/** An entry with this source books the item. */
export function sourceOf(collection: Collection<object>, key: string): Source {
  return `${collection.name}:${key}`;
}

/** The key in a collection that holds one item. */
export const ONLY = 'only';

export const COMPANY = defineCollection<Company>('company');

/** The device that gives final numbers. */
export const NUMBERING = defineCollection<{ readonly device: string }>('numbering');

/** What people call each device, keyed by its id. */
export const DEVICES = defineCollection<{ readonly name: string }>('devices');

/** Keyed by `periodKey`. A year that holds entries exists whatever this says. */
export const YEARS = defineCollection<{ readonly exists: boolean }>('years');

/** Keyed by the account's number. */
export const ACCOUNTS = defineCollection<AccountSettings>('accounts');
