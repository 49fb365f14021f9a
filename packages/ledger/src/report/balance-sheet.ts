import { type Balances, resultAccount } from '../balances.ts';
import { isBalanceAccount } from '../chart/account.ts';
import type { Chart } from '../chart/chart.ts';
import type { CompanyForm } from '../company.ts';
import type { Period } from '../dates.ts';
import { openingDifference } from '../imported/opening.ts';
import type { Ore } from '../money.ts';
import type { Phrase } from '../phrase.ts';
import {
  ASSETS,
  type BalanceGroup,
  equityAndLiabilities,
  OTHER_DEBTS,
  OTHER_RECEIVABLES,
  OWNERS_EQUITY,
  RESULT_IN_EQUITY,
} from './balance-layout.ts';
import { groupNet, isOverdrawnTaxAccount, openingDifferenceNotes } from './position.ts';
import type { Report, ReportSection } from './report.ts';
import {
  type Drawing,
  endingWith,
  groupBalances,
  type LineRule,
  lineFinder,
  linesByLabel,
  type StatementLine,
  statementLine,
  sumLine,
} from './statement.ts';
import { TITLES } from './titles.ts';

export interface DatedPosition {
  /** From the fiscal year's first day through the day of the balances. */
  readonly period: Period;
  readonly position: Balances;
  /** Known only from the next year's opening balances, where the result is what stands on 2099. */
  readonly fromOpening?: boolean;
}

export interface BalanceSheet {
  readonly report: Report;
  /** By Swedish label. Equity and debts are positive. */
  readonly lines: { assets: Record<string, string>; equityAndLiabilities: Record<string, string> };
  readonly totalAssets: Ore;
  readonly totalEquityAndLiabilities: Ore;
}

type Grouped = Map<LineRule | undefined, Balances>;

const TOTAL_ASSETS: Phrase = { sv: 'Summa tillgångar', en: 'Total assets' };
const TOTAL_CLAIMS: Phrase = { sv: 'Summa eget kapital och skulder', en: 'Total equity and debts' };
const DIFFERENCE: Phrase = { sv: 'Differens i ingående balanser', en: 'Difference in opening balances' };

function groupPosition({ position, fromOpening }: DatedPosition, form: CompanyForm): Grouped {
  const lineOf = lineFinder([...ASSETS, ...equityAndLiabilities(form)].flatMap((group) => group.lines));
  return groupBalances(position, (account) => {
    if (!isBalanceAccount(account) && form === 'sole') return OWNERS_EQUITY;
    if (fromOpening && form === 'ab' && account === resultAccount(form)) return RESULT_IN_EQUITY;
    if (account >= 2500 && account < 2700 && groupNet(position, account) > 0) return OTHER_RECEIVABLES;
    return isOverdrawnTaxAccount(position, account) ? OTHER_DEBTS : lineOf(account);
  });
}

function drawSide(
  groups: readonly BalanceGroup[],
  years: readonly Grouped[],
  drawing: Drawing,
): { sections: ReportSection[]; lines: StatementLine[] } {
  const drawn = groups.map(({ heading, lines }) => ({
    heading,
    lines: lines.flatMap((rule) =>
      statementLine(
        rule.label,
        years.map((year) => year.get(rule) ?? {}),
        drawing,
      ).map((line) => (rule === RESULT_IN_EQUITY ? { ...line, parts: undefined } : line)),
    ),
  }));
  const sections = drawn
    .filter(({ lines }) => lines.length > 0)
    .map(({ heading, lines }) => {
      const label = { sv: `Summa ${heading.sv.toLowerCase()}`, en: `Total ${heading.en.toLowerCase()}` };
      const total = sumLine(label, lines, { years: years.length, period: drawing.period, emphasis: 'sum' });
      return { heading, lines: lines.length > 1 ? [...lines, total] : lines };
    });
  return { sections, lines: drawn.flatMap(({ lines }) => lines) };
}

export function balanceSheet(
  chart: Chart,
  form: CompanyForm,
  current: DatedPosition,
  before?: DatedPosition,
): BalanceSheet {
  const { period } = current;
  const shown = before ? [current, before] : [current];
  const years = shown.map((dated) => groupPosition(dated, form));
  const assets = drawSide(ASSETS, years, { chart, period, side: 'debit' });
  const claims = drawSide(equityAndLiabilities(form), years, { chart, period, side: 'credit' });
  const differences = shown.map(({ position }) => openingDifference(position));
  const difference: StatementLine[] = differences.some(Boolean) ? [{ cells: [DIFFERENCE, ...differences] }] : [];

  const summing = { years: years.length, period, emphasis: 'total' as const };
  const assetTotal = sumLine(TOTAL_ASSETS, assets.lines, summing);
  const claimTotal = sumLine(TOTAL_CLAIMS, [...claims.lines, ...difference], summing);
  const totalAssets = assetTotal.cells[1] ?? 0;
  const columns = shown.map(({ period }) => ({ heading: period.end, kind: 'ore' as const, period }));
  return {
    report: {
      title: TITLES.balance,
      period,
      headline: { label: TOTAL_ASSETS, amount: totalAssets },
      columns: [{ heading: '', kind: 'text' }, ...columns],
      sections: [
        ...endingWith(assets.sections, [assetTotal]),
        ...endingWith(claims.sections, [...difference, claimTotal]),
      ],
      notes: openingDifferenceNotes(current.position, 'doubt'),
    },
    lines: { assets: linesByLabel(assets.lines), equityAndLiabilities: linesByLabel([...claims.lines, ...difference]) },
    totalAssets,
    totalEquityAndLiabilities: claimTotal.cells[1] ?? 0,
  };
}
