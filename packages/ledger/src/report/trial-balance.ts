import { addToBalances, type Balances, balanceList } from '../balances.ts';
import type { Chart } from '../chart/chart.ts';
import type { Period } from '../dates.ts';
import { openingDifferenceNotes } from './position.ts';
import type { Report } from './report.ts';
import { accountsOf, totalOf } from './statement.ts';
import { TITLES } from './titles.ts';

export interface TrialBalance {
  readonly report: Report;
  readonly closing: Balances;
}

/** Every account as it is booked, debit positive. */
export function trialBalance(chart: Chart, period: Period, opening: Balances, moved: Balances): TrialBalance {
  const closing = addToBalances(opening, balanceList(moved));
  const figures = [opening, moved, closing];
  const lines = accountsOf(...figures).map((account) => ({
    cells: [String(account), chart.account(account).name, ...figures.map((balances) => balances[account] ?? 0)],
    behind: { period, accounts: [account] },
  }));
  const total = { cells: ['', { sv: 'Summa', en: 'Total' }, ...figures.map(totalOf)], emphasis: 'total' as const };
  return {
    closing,
    report: {
      title: TITLES.trialBalance,
      period,
      columns: [
        { heading: { sv: 'Konto', en: 'Account' }, kind: 'code' },
        { heading: { sv: 'Namn', en: 'Name' }, kind: 'text' },
        { heading: { sv: 'Ingående', en: 'Opening' }, kind: 'ore' },
        { heading: { sv: 'Förändring', en: 'Change' }, kind: 'ore' },
        { heading: { sv: 'Utgående', en: 'Closing' }, kind: 'ore' },
      ],
      sections: [{ lines: [...lines, total] }],
      notes: openingDifferenceNotes(closing, 'doubt'),
    },
  };
}
