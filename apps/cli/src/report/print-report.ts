import type { Language } from '@bookkeeping/ledger/phrase';
import { cellText, wordingIn } from '@bookkeeping/ledger/report/records/cell-text';
import type { Report, ReportColumn, ReportNote, ReportSection } from '@bookkeeping/ledger/report/report';
import { printable, printTable } from '../output.ts';

const NOTE_MARKS: Record<ReportNote['level'], string> = { info: '', doubt: '? ', fault: '! ' };

export function printNotes(notes: readonly ReportNote[], language: Language, print: (line: string) => void): void {
  for (const { level, text } of notes) print(`${NOTE_MARKS[level]}${printable(text[language])}`);
}

function sectionRows(
  { heading, lines }: ReportSection,
  columns: readonly ReportColumn[],
  language: Language,
): string[][] {
  const named = columns.findIndex(({ kind }) => kind === 'text');
  const title = columns.map((_, index) => (index === named ? wordingIn(heading ?? '', language).toUpperCase() : ''));
  const rows = lines.map(({ cells }) => columns.map((column, index) => cellText(cells[index], column, language)));
  return [columns.map(() => ''), ...(heading === undefined ? [] : [title]), ...rows];
}

function printSections(sections: readonly ReportSection[], columns: readonly ReportColumn[], language: Language): void {
  printTable(
    columns.map(({ heading }) => wordingIn(heading, language)),
    sections.flatMap((section) => sectionRows(section, columns, language)),
    columns.flatMap(({ kind }, index) => (kind === 'ore' || kind === 'kronor' ? index : [])),
  );
}

export function printReport(report: Report, language: Language): void {
  console.log(`${report.title[language]} ${report.period.start} – ${report.period.end}\n`);
  if (report.sections.every(({ columns, paragraphs }) => !columns && !paragraphs)) {
    printSections(report.sections, report.columns, language);
  } else {
    for (const { heading, paragraphs = [], columns = report.columns, lines } of report.sections) {
      for (const text of [heading ?? '', ...paragraphs]) console.log(printable(wordingIn(text, language)));
      if (lines.length > 0) printSections([{ lines }], columns, language);
      console.log();
    }
  }
  if (report.notes.length > 0) console.log();
  printNotes(report.notes, language, console.log);
}
