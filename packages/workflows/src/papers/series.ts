import type { Scope } from '@bookkeeping/books/books';
import { listSeries, seriesCode } from '@bookkeeping/books/queries/series';
import { type Period, periodKey } from '@bookkeeping/ledger/dates';
import type { SeriesFacts } from '@bookkeeping/ledger/report/records/system-documentation';

/** A year's only series is called A, but papers print its code too: a second series would rename it. */
export async function seriesOf(scope: Scope, year: Period): Promise<SeriesFacts[]> {
  const used = (await listSeries(scope)).filter((line) => line.year === periodKey(year) && line.given > 0);
  return used.map(({ device, given, highest }) => {
    const code = seriesCode(device);
    return { name: used.length === 1 ? 'A' : code, code, count: given, highest };
  });
}
