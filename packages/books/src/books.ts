import { type IsoDate, swedishDate } from '@bookkeeping/ledger/dates';
import type { Host } from './host.ts';
import type { Queries } from './storage/database.ts';

/** What a query needs. Both the open books and a running write are one. */
export interface Scope {
  readonly db: Queries;
  /** The number given at onboarding, or a random id for books that came without one. */
  readonly companyId: string;
  readonly host: Host;
}

/** A running write. Records can be appended only here. */
export interface Writing extends Scope {
  readonly writing: true;
}

/** One company's books. */
export interface Books extends Scope {
  /**
   * One durable transaction. Inside it pass `tx` to every query:
   * a query on the books themselves would wait for this write for ever.
   */
  write<Result>(work: (tx: Writing) => Promise<Result>): Promise<Result>;
  /** Calls the listener after each write, and returns the way to stop. */
  subscribe(listener: () => void): () => void;
}

export function today(scope: Scope): IsoDate {
  return swedishDate(scope.host.now());
}
