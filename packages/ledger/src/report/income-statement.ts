import type { Balances } from '../balances.ts';
import type { Chart } from '../chart/chart.ts';
import type { Period } from '../dates.ts';
import type { Ore } from '../money.ts';
import { INCOME_LAYOUT, YEAR_RESULT } from './income-layout.ts';
import type { Report, ReportSection } from './report.ts';
import { resultOf } from './result.ts';
import {
  endingWith,
  groupBalances,
  lineFinder,
  linesByLabel,
  type StatementLine,
  statementLine,
  sumLine,
} from './statement.ts';
import { periodName, TITLES } from './titles.ts';

/** What the income and cost accounts moved in a period. */
export interface PeriodResult {
  readonly period: Period;
  readonly balances: Balances;
}

export interface IncomeStatement {
  readonly report: Report;
  /** By Swedish label, with the results but not the sums. Costs are negative. */
  readonly lines: Record<string, string>;
  readonly result: Ore;
}

const lineOf = lineFinder(INCOME_LAYOUT.flatMap((group) => group.lines));

export function incomeStatement(chart: Chart, current: PeriodResult, before?: PeriodResult): IncomeStatement {
  const { period } = current;
  const shown = before ? [current, before] : [current];
  const years = shown.map(({ balances }) => groupBalances(balances, lineOf));
  const summing = { years: years.length, period };
  let sections: ReportSection[] = [];
  const above: StatementLine[] = [];
  const named: StatementLine[] = [];

  for (const group of INCOME_LAYOUT) {
    const lines = group.lines.flatMap((rule) =>
      statementLine(
        rule.label,
        years.map((year) => year.get(rule) ?? {}),
        { chart, period, side: 'credit' },
      ),
    );
    above.push(...lines);
    const last = group.result === YEAR_RESULT;
    const sums = group.sum && lines.length > 1 ? [sumLine(group.sum, lines, { ...summing, emphasis: 'sum' })] : [];
    const results = group.result
      ? [sumLine(group.result, above, { ...summing, emphasis: last ? 'total' : 'sum' })]
      : [];
    named.push(...lines, ...results);
    // A result that only repeats the one above it says nothing.
    if (lines.length > 0) sections.push({ heading: group.heading, lines: [...lines, ...sums, ...results] });
    else if (last) sections = endingWith(sections, results);
  }

  const result = resultOf(current.balances);
  const columns = shown.map(({ period }) => ({ heading: periodName(period), kind: 'ore' as const, period }));
  return {
    report: {
      title: TITLES.income,
      period,
      headline: { label: result < 0 ? { sv: 'Förlust', en: 'Loss' } : { sv: 'Vinst', en: 'Profit' }, amount: result },
      columns: [{ heading: '', kind: 'text' }, ...columns],
      sections,
      notes: [],
    },
    lines: linesByLabel(named),
    result,
  };
}
