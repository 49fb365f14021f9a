import { addToBalances, type Balances, carryForward, type Movement } from '@bookkeeping/ledger/balances';
import { addDays, type IsoDate, type Period, periodKey } from '@bookkeeping/ledger/dates';
import { statedOpening } from '@bookkeeping/ledger/entry/entry';
import { and, between, eq, ne, type SQL, sql } from 'drizzle-orm';
import type { Scope } from '../books.ts';
import { totals } from '../storage/schema.ts';
import { listActs } from './acts.ts';
import { companyOf } from './settings.ts';
import { listYears } from './years.ts';

export interface MonthlyMovement extends Movement {
  /** "2026-03" */
  readonly month: string;
}

export interface Opening {
  readonly balances: Balances;
  /** `none`: nothing is stated, and the books do not have the year before. */
  readonly origin: 'stated' | 'computed' | 'none';
  /** The entry that last said anything of this year's opening balances, which a new one replaces. */
  readonly entryId?: string;
}

const OWN_MONTH = sql<string>`substr(${totals.date}, 1, 7)`;

const during = (period: Period): SQL => between(totals.date, period.start, period.end);

async function sumRows(scope: Scope, which: SQL, month: SQL<string>): Promise<MonthlyMovement[]> {
  const rows = await scope.db
    .select({
      month,
      account: totals.account,
      vatBox: totals.vatBox,
      kind: totals.kind,
      amount: sql<number>`sum(${totals.amount})`,
      vatBase: sql<number>`sum(${totals.vatBase})`,
    })
    .from(totals)
    .where(and(eq(totals.company, scope.companyId), which))
    .groupBy(sql`1, 2, 3, 4`);
  return rows.map((row) => ({ ...row, vatBox: row.vatBox || undefined }));
}

/** In order of account. */
export function movements(scope: Scope, period: Period): Promise<Movement[]> {
  return sumRows(scope, during(period), sql`${period.start.slice(0, 7)}`);
}

export function monthlyMovements(scope: Scope, period: Period): Promise<MonthlyMovement[]> {
  return sumRows(scope, during(period), OWN_MONTH);
}

/** Every row that has a VAT box, in all years. */
export function boxedMovements(scope: Scope): Promise<MonthlyMovement[]> {
  return sumRows(scope, ne(totals.vatBox, ''), OWN_MONTH);
}

/** What the year before hands on, if the books have that year. */
export async function carriedBalances(scope: Scope, year: Period): Promise<Balances | undefined> {
  const lastEnd = addDays(year.start, -1);
  const before = (await listYears(scope)).find(({ end }) => end === lastEnd);
  if (!before) return undefined;
  return carryForward(await balancesAt(scope, before, before.end), (await companyOf(scope)).form);
}

/** Stated balances win. Otherwise they follow the year before, also while that year changes. */
export async function openingOf(scope: Scope, year: Period): Promise<Opening> {
  const last = (await listActs(scope, ['opening', 'import']))
    .filter((entry) => periodKey(entry.year) === periodKey(year) && statedOpening(entry.act))
    .pop();
  const stated = last && statedOpening(last.act)?.balances;
  const balances = stated ?? (await carriedBalances(scope, year));
  return { balances: balances ?? {}, origin: stated ? 'stated' : balances ? 'computed' : 'none', entryId: last?.id };
}

/** Every account's balance at the end of a day in the year. Result accounts count from the year's start. */
export async function balancesAt(scope: Scope, year: Period, date: IsoDate): Promise<Balances> {
  const opening = await openingOf(scope, year);
  return addToBalances(opening.balances, await movements(scope, { start: year.start, end: date }));
}
