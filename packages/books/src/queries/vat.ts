import type { Movement } from '@bookkeeping/ledger/balances';
import type { IsoDate } from '@bookkeeping/ledger/dates';
import { and, between, eq, or } from 'drizzle-orm';
import type { Scope } from '../books.ts';
import { totals } from '../storage/schema.ts';

export interface DailyMovement extends Pick<Movement, 'account' | 'kind' | 'amount'> {
  readonly date: IsoDate;
}

/** The rows of VAT settlements, and other rows without a box on the VAT accounts, oldest first. */
export function settlingMovements({ db, companyId }: Scope): Promise<DailyMovement[]> {
  const onVatAccounts = or(between(totals.account, 2610, 2650), eq(totals.account, 1650));
  return db
    .select({ date: totals.date, account: totals.account, kind: totals.kind, amount: totals.amount })
    .from(totals)
    .where(
      and(eq(totals.company, companyId), eq(totals.vatBox, ''), or(eq(totals.kind, 'vatSettlement'), onVatAccounts)),
    )
    .orderBy(totals.date);
}
