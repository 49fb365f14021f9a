import type { Chart } from '../../chart/chart.ts';
import { type Period, swedishDate } from '../../dates.ts';
import type { Verification } from '../../entry/posting.ts';
import { type Row, totalDebit } from '../../entry/row.ts';
import { sum } from '../../money.ts';
import type { Phrase } from '../../phrase.ts';
import type { Report, ReportColumn, ReportLine, Wording } from '../report.ts';
import { COLUMNS, debitAndCredit, describedAs, SUM } from './columns.ts';
import { correctionLinks, joinPhrases, type Linked } from './links.ts';

const JOURNAL_COLUMNS: readonly ReportColumn[] = [
  COLUMNS.number,
  COLUMNS.date,
  { heading: { sv: 'Registrerad', en: 'Registered' }, kind: 'date' },
  COLUMNS.account,
  COLUMNS.text,
  COLUMNS.debit,
  COLUMNS.credit,
];

export const PRELIMINARY: Phrase = { sv: 'Preliminärt nummer', en: 'Preliminary number' };

export function rowText({ account, text }: Row, chart: Chart): string {
  const { name } = chart.account(account);
  return text ? `${name}: ${text}` : name;
}

function headingText(verification: Verification, linked: Linked): Wording {
  const { origin, preliminary } = verification;
  const text = describedAs(verification) + (origin ? ` [${`${origin.series} ${origin.number}`.trim()}]` : '');
  const remarks = [...correctionLinks(verification, linked), ...(preliminary ? [PRELIMINARY] : [])];
  return remarks.length === 0 ? text : joinPhrases([{ sv: text, en: text }, ...remarks], ' · ');
}

/** Grundbok: every verification in the order that it was posted (BFL 5:1). */
export function journalReport(
  period: Period,
  verifications: readonly Verification[],
  chart: Chart,
  linked: Linked,
): Report {
  const lines: ReportLine[] = [];
  const registered = { at: '', on: '' };
  for (const verification of verifications) {
    const { id, label, date, registeredAt, rows } = verification;
    if (registeredAt !== registered.at) {
      Object.assign(registered, { at: registeredAt, on: swedishDate(new Date(registeredAt)) });
    }
    const behind = { verificationId: id };
    const text = headingText(verification, linked);
    lines.push({ cells: [label, date, registered.on, null, text, null, null], emphasis: 'heading', behind });
    for (const other of verification.otherNumbers ?? []) {
      const same = { sv: `Samma post som ver. ${label}`, en: `The same entry as ver. ${label}` };
      lines.push({ cells: [other.label, date, null, null, same, null, null], behind });
    }
    for (const row of rows) {
      const [debit, credit] = debitAndCredit(row.amount);
      lines.push({ cells: [null, null, null, String(row.account), rowText(row, chart), debit, credit], behind });
    }
  }
  const total = sum(verifications.map(({ rows }) => totalDebit(rows)));
  lines.push({ cells: [null, null, null, null, SUM, total, total], emphasis: 'total', behind: { period } });
  const imported = {
    sv: 'Inom hakparentes står det nummer som en importerad verifikation hade i sitt förra program.',
    en: 'In square brackets is the number that an imported verification had in its earlier program.',
  };
  return {
    title: { sv: 'Grundbok', en: 'Journal' },
    period,
    columns: JOURNAL_COLUMNS,
    sections: [{ lines }],
    notes: verifications.some(({ origin }) => origin) ? [{ level: 'info', text: imported }] : [],
  };
}
