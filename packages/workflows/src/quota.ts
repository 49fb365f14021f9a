import { type Scope, today } from '@bookkeeping/books/books';
import { quotaUsed } from '@bookkeeping/books/queries/acts';

export const FREE_ENTRIES_PER_MONTH = 30;

export interface Quota {
  readonly used: number;
  readonly limit: number;
}

/** This calendar month in Sweden, for one company across its devices. */
export async function monthlyQuota(scope: Scope): Promise<Quota> {
  return { used: await quotaUsed(scope, today(scope).slice(0, 7)), limit: FREE_ENTRIES_PER_MONTH };
}
