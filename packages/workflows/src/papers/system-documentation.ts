import type { Scope } from '@bookkeeping/books/books';
import { movements, openingOf } from '@bookkeeping/books/queries/balances';
import { chartOf, companyOf } from '@bookkeeping/books/queries/settings';
import { listYears } from '@bookkeeping/books/queries/years';
import { balanceList } from '@bookkeeping/ledger/balances';
import type { Period } from '@bookkeeping/ledger/dates';
import { yearOf } from '@bookkeeping/ledger/fiscal-year';
import { systemDocumentationReport } from '@bookkeeping/ledger/report/records/system-documentation';
import type { Report } from '@bookkeeping/ledger/report/report';
import { seriesOf } from './series.ts';

/** For the fiscal year that the period ends in. */
export async function systemDocumentation(scope: Scope, period: Period): Promise<Report> {
  const { start, end } = yearOf(period.end, await listYears(scope)) ?? period;
  const year = { start, end };
  const chart = await chartOf(scope);
  const used = [...balanceList((await openingOf(scope, year)).balances), ...(await movements(scope, year))];
  const own = chart.accounts.filter(({ custom }) => custom);
  const numbers = new Set([...used.map(({ account }) => account), ...own.map(({ number }) => number)]);
  return systemDocumentationReport({
    year,
    company: await companyOf(scope),
    series: await seriesOf(scope, year),
    accounts: [...numbers].sort((one, other) => one - other).map((number) => chart.account(number)),
  });
}
