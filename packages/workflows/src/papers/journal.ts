import type { Scope } from '@bookkeeping/books/books';
import { chartOf } from '@bookkeeping/books/queries/settings';
import { listVerifications } from '@bookkeeping/books/queries/verifications';
import type { Period } from '@bookkeeping/ledger/dates';
import { journalReport } from '@bookkeeping/ledger/report/records/journal';
import type { Report } from '@bookkeeping/ledger/report/report';
import { linkedTo } from './linked.ts';

export async function journal(scope: Scope, period: Period): Promise<Report> {
  const verifications = await listVerifications(scope, { period }, { order: 'posted' });
  return journalReport(period, verifications, await chartOf(scope), await linkedTo(scope, verifications));
}
