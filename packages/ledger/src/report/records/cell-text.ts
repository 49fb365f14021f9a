import { formatAmount, formatKronor } from '../../money.ts';
import type { Language } from '../../phrase.ts';
import type { ReportCell, ReportColumn, Wording } from '../report.ts';

export function wordingIn(wording: Wording, language: Language): string {
  return typeof wording === 'string' ? wording : wording[language];
}

/** A cell as people read it. */
export function cellText(cell: ReportCell | undefined, column: ReportColumn, language: Language): string {
  if (cell === null || cell === undefined) return '';
  if (typeof cell !== 'number') return wordingIn(cell, language);
  if (column.kind === 'ore') return formatAmount(cell);
  return column.kind === 'kronor' ? formatKronor(cell) : String(cell);
}
