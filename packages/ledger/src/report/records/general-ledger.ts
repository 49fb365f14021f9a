import { type Balances, balanceList } from '../../balances.ts';
import type { Chart } from '../../chart/chart.ts';
import type { Period } from '../../dates.ts';
import type { Verification } from '../../entry/posting.ts';
import type { Ore } from '../../money.ts';
import type { Report, ReportLine, ReportSection, Wording } from '../report.ts';
import { COLUMNS, debitAndCredit, describedAs } from './columns.ts';
import { correctionLinks, joinPhrases, type Linked } from './links.ts';

export interface LedgerFacts {
  readonly period: Period;
  /** The balances before the period's first day. */
  readonly opening: Balances;
  /** In order of date. */
  readonly verifications: readonly Verification[];
  readonly chart: Chart;
  readonly linked: Linked;
  /** All that have a balance or a row, unless given. */
  readonly accounts?: readonly number[];
}

interface Page {
  readonly lines: ReportLine[];
  debit: Ore;
  credit: Ore;
  balance: Ore;
}

function openPage(balance: Ore): Page {
  const cells = [null, null, { sv: 'Ingående saldo', en: 'Opening balance' }, null, null, balance];
  return { lines: [{ cells }], debit: 0, credit: 0, balance };
}

function closePage(account: number, { lines, debit, credit, balance }: Page, facts: LedgerFacts): ReportSection {
  lines.push({
    cells: [null, null, { sv: 'Utgående saldo', en: 'Closing balance' }, debit, credit, balance],
    emphasis: 'sum',
    behind: { period: facts.period, accounts: [account] },
  });
  return { heading: `${account} ${facts.chart.account(account).name}`, lines };
}

function lineText(verification: Verification, linked: Linked): Wording {
  const text = describedAs(verification);
  if (!verification.reversedBy) return text;
  return joinPhrases([{ sv: text, en: text }, ...correctionLinks(verification, linked)], ' · ');
}

/** Huvudbok: each account with its opening, running and closing balance (BFL 5:1). */
export function generalLedgerReport(facts: LedgerFacts): Report {
  const { period, opening, verifications, accounts, linked } = facts;
  const shown = accounts ?? balanceList(opening).map(({ account }) => account);
  const pages = new Map(shown.map((account) => [account, openPage(opening[account] ?? 0)]));
  for (const verification of verifications) {
    const { id, label, date, rows } = verification;
    const [text, behind] = [lineText(verification, linked), { verificationId: id }];
    for (const { account, amount } of rows) {
      if (!accounts && !pages.has(account)) pages.set(account, openPage(0));
      const page = pages.get(account);
      if (!page) continue;
      page.balance += amount;
      page[amount < 0 ? 'credit' : 'debit'] += Math.abs(amount);
      page.lines.push({ cells: [date, label, text, ...debitAndCredit(amount), page.balance], behind });
    }
  }
  const signs = {
    sv: 'Ett saldo med minustecken är ett kreditsaldo: en skuld, eget kapital eller en intäkt.',
    en: 'A balance with a minus sign is a credit balance: a debt, equity or income.',
  };
  return {
    title: { sv: 'Huvudbok', en: 'General ledger' },
    period,
    columns: [COLUMNS.date, COLUMNS.number, COLUMNS.text, COLUMNS.debit, COLUMNS.credit, COLUMNS.balance],
    sections: [...pages]
      .sort(([one], [other]) => one - other)
      .map(([account, page]) => closePage(account, page, facts)),
    notes: [{ level: 'info', text: signs }],
  };
}
