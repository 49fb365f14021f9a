import { type Balances, balanceList } from '../balances.ts';
import { isBalanceAccount } from '../chart/account.ts';
import type { Chart } from '../chart/chart.ts';
import type { Period } from '../dates.ts';
import { negate, type Ore, sum, toDecimal } from '../money.ts';
import type { Phrase } from '../phrase.ts';
import type { ReportLine, ReportSection, Wording } from './report.ts';

/** A statement's line. It takes every account from each of its starts up to the next start of any line. */
export interface LineRule {
  readonly label: Phrase;
  readonly starts: readonly number[];
}

/** The side that a line shows as positive. */
export type Side = 'debit' | 'credit';

/** A line whose first cell is its label and whose other cells are amounts, one per year. */
export interface StatementLine extends ReportLine {
  readonly cells: readonly [Phrase, ...Ore[]];
}

export function rule(sv: string, en: string, ...starts: number[]): LineRule {
  return { label: { sv, en }, starts };
}

export function shownOn(side: Side, amount: Ore): Ore {
  return side === 'debit' ? amount : negate(amount);
}

/** Since only starts are given, the lines leave no gap for a balance to drop through. */
export function lineFinder(rules: readonly LineRule[]): (account: number) => LineRule | undefined {
  const steps = rules
    .flatMap((line) => line.starts.map((start) => ({ start, line })))
    .sort((one, other) => other.start - one.start);
  return (account) => steps.find(({ start }) => start <= account)?.line;
}

/** Sorts every balance into exactly one group. */
export function groupBalances<Key>(balances: Balances, keyOf: (account: number) => Key): Map<Key, Balances> {
  const groups = new Map<Key, Record<number, Ore>>();
  for (const { account, amount } of balanceList(balances)) {
    const key = keyOf(account);
    const group = groups.get(key) ?? {};
    group[account] = amount;
    groups.set(key, group);
  }
  return groups;
}

export function accountsOf(...balances: Balances[]): number[] {
  return [...new Set(balances.flatMap((one) => Object.keys(one).map(Number)))].sort((one, other) => one - other);
}

export function totalOf(balances: Balances): Ore {
  return sum(Object.values(balances));
}

export function pick(balances: Balances, wanted: (account: number) => boolean): Balances {
  return groupBalances(balances, wanted).get(true) ?? {};
}

/** The everyday word first and the number second. */
function accountLabel(chart: Chart, account: number): string {
  const { name } = chart.account(account);
  return name.endsWith(String(account)) && name.startsWith('Konto') ? name : `${name} (${account})`;
}

export function onAccounts(balances: Balances, accounts: readonly number[]): Balances {
  return pick(balances, (account) => accounts.includes(account));
}

const INCOME_LESS_COSTS: Phrase = { sv: 'Årets intäkter minus kostnader', en: "The year's income less its costs" };

/** A line's accounts one by one. Among equity accounts, all income and costs are one part. */
export function partsOf(accounts: readonly number[], chart: Chart): { label: Wording; accounts: number[] }[] {
  const inEquity = accounts.some(isBalanceAccount);
  const result = inEquity ? accounts.filter((account) => !isBalanceAccount(account)) : [];
  return [
    ...accounts
      .filter((account) => !result.includes(account))
      .map((account) => ({ label: accountLabel(chart, account), accounts: [account] })),
    ...(result.length > 0 ? [{ label: INCOME_LESS_COSTS, accounts: result }] : []),
  ];
}

export interface Drawing {
  readonly chart: Chart;
  readonly period: Period;
  readonly side: Side;
}

/** No line when it is empty in every year. */
export function statementLine(label: Phrase, years: readonly Balances[], drawing: Drawing): StatementLine[] {
  const { chart, period, side } = drawing;
  const accounts = accountsOf(...years);
  if (accounts.length === 0) return [];
  const parts = partsOf(accounts, chart).map((part) => ({
    cells: [part.label, ...years.map((year) => shownOn(side, totalOf(onAccounts(year, part.accounts))))],
    behind: { period, accounts: part.accounts },
  }));
  return [
    { cells: [label, ...years.map((year) => shownOn(side, totalOf(year)))], behind: { period, accounts }, parts },
  ];
}

export function sumLine(
  label: Phrase,
  lines: readonly StatementLine[],
  { years, period, emphasis }: { years: number; period: Period; emphasis: 'sum' | 'total' },
): StatementLine {
  const amounts = Array.from({ length: years }, (_, year) =>
    sum(lines.map(({ cells: [, ...figures] }) => figures[year] ?? 0)),
  );
  const accounts = lines.flatMap((line) => line.behind?.accounts ?? []);
  return { cells: [label, ...amounts], emphasis, behind: accounts.length > 0 ? { period, accounts } : undefined };
}

/** A total closes the last section, so that it gets no column heads of its own. */
export function endingWith(sections: readonly ReportSection[], totals: readonly ReportLine[]): ReportSection[] {
  const last = sections[sections.length - 1];
  return [...sections.slice(0, -1), { ...last, lines: [...(last?.lines ?? []), ...totals] }];
}

/** This year's figures by their Swedish label, as files and JSON spell amounts. Zeros are left out. */
export function linesByLabel(lines: readonly StatementLine[]): Record<string, string> {
  return Object.fromEntries(
    lines.flatMap(({ cells: [label, amount] }) => (amount ? [[label.sv, toDecimal(amount)]] : [])),
  );
}
