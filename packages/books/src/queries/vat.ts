import type { Movement } from '@bookkeeping/ledger/balances';
import type { IsoDate } from '@bookkeeping/ledger/dates';
import { and, between, eq, ne, or, sql } from 'drizzle-orm';
import type { Scope } from '../books.ts';
import { totals } from '../storage/schema.ts';
import type { MonthlyMovement } from './balances.ts';

export interface DailyMovement extends Pick<Movement, 'account' | 'kind' | 'amount'> {
  readonly date: IsoDate;
}

/** Every row that has a VAT box, in all years. */
export async function boxedMovements({ db, companyId }: Scope): Promise<MonthlyMovement[]> {
  const rows = await db
    .select({
      month: sql<string>`substr(${totals.date}, 1, 7)`,
      account: totals.account,
      vatBox: totals.vatBox,
      kind: totals.kind,
      amount: sql<number>`sum(${totals.amount})`,
      vatBase: sql<number>`sum(${totals.vatBase})`,
    })
    .from(totals)
    .where(and(eq(totals.company, companyId), ne(totals.vatBox, '')))
    .groupBy(sql`1, 2, 3, 4`);
  return rows as MonthlyMovement[];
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
