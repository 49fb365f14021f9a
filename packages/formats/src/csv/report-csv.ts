import { toDecimal } from '@bookkeeping/ledger/money';
import type { Language } from '@bookkeeping/ledger/phrase';
import { wordingIn } from '@bookkeeping/ledger/report/records/cell-text';
import type { Report, ReportCell, ReportColumn, ReportLine } from '@bookkeeping/ledger/report/report';
import Papa from 'papaparse';

const BYTE_ORDER_MARK = '\ufeff';
/** What a spreadsheet would run as a formula. A negative amount is none. */
const FORMULA = /^(?!-\d+(?:,\d\d)?$)(?:\s*[=+\-@＝＋－＠]|[\t\r\n])/;
const SECTION = { sv: 'Avsnitt', en: 'Section' };
const PART = { sv: 'varav', en: 'of which' };

function csvCell(cell: ReportCell | undefined, { kind }: ReportColumn, language: Language): string {
  if (cell === null || cell === undefined) return '';
  if (typeof cell !== 'number') return wordingIn(cell, language);
  return kind === 'ore' ? toDecimal(cell).replace('.', ',') : String(cell);
}

function lineRows({ cells, parts = [] }: ReportLine, columns: readonly ReportColumn[], language: Language): string[][] {
  const name = columns.findIndex(({ kind }) => kind === 'text');
  const partRows = parts
    .flatMap((part) => lineRows(part, columns, language))
    .map((row) => row.map((text, index) => (index === name ? `${PART[language]} ${text}` : text)));
  return [columns.map((column, index) => csvCell(cells[index], column, language)), ...partRows];
}

/** As Swedish spreadsheets open it: UTF-8 with a byte order mark, semicolons and decimal commas. */
export function writeReportCsv(report: Report, language: Language): Uint8Array {
  // The section stands on every row, so that the sheet can be sorted and filtered.
  const sectioned = report.sections.some(({ heading }) => heading !== undefined);
  const rows: string[][] = [];
  const add = (section: string, row: string[]): void => void rows.push(sectioned ? [section, ...row] : row);
  let headed: readonly ReportColumn[] | undefined;
  for (const { heading = '', paragraphs = [], columns = report.columns, lines } of report.sections) {
    const section = wordingIn(heading, language);
    if (columns !== headed && lines.length > 0) {
      const heads = columns.map((column) => wordingIn(column.heading, language));
      add(SECTION[language], heads);
      headed = columns;
    }
    for (const paragraph of paragraphs) add(section, [wordingIn(paragraph, language)]);
    for (const line of lines) for (const row of lineRows(line, columns, language)) add(section, row);
  }
  for (const { text } of report.notes) rows.push([text[language]]);
  const csv = Papa.unparse(rows, { delimiter: ';', newline: '\r\n', escapeFormulae: FORMULA });
  return new TextEncoder().encode(`${BYTE_ORDER_MARK}${csv}\r\n`);
}
