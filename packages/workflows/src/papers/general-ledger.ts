import type { Scope } from '@bookkeeping/books/books';
import { balancesAt } from '@bookkeeping/books/queries/balances';
import { chartOf } from '@bookkeeping/books/queries/settings';
import { listVerifications } from '@bookkeeping/books/queries/verifications';
import { listYears } from '@bookkeeping/books/queries/years';
import type { Balances } from '@bookkeeping/ledger/balances';
import { addDays, overlaps, type Period } from '@bookkeeping/ledger/dates';
import { generalLedgerReport } from '@bookkeeping/ledger/report/records/general-ledger';
import type { Report } from '@bookkeeping/ledger/report/report';
import { linkedTo } from './linked.ts';

async function balancesBefore(scope: Scope, period: Period): Promise<Balances> {
  const year = (await listYears(scope)).find((candidate) => overlaps(candidate, period));
  return year ? balancesAt(scope, year, addDays(period.start, -1)) : {};
}

/** For the given accounts, or for all that have a balance or a row. */
export async function generalLedger(scope: Scope, period: Period, accounts?: readonly number[]): Promise<Report> {
  const verifications = await listVerifications(scope, { period, accounts }, { order: 'date' });
  return generalLedgerReport({
    period,
    accounts,
    verifications,
    opening: await balancesBefore(scope, period),
    chart: await chartOf(scope),
    linked: await linkedTo(scope, verifications),
  });
}
