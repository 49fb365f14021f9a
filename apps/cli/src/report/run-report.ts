import type { Books } from '@bookkeeping/books/books';
import { type IsoDate, parseDate } from '@bookkeeping/ledger/dates';
import type { Language } from '@bookkeeping/ledger/phrase';
import { REPORT_KINDS, REPORT_NAMES, type ReportName } from '@bookkeeping/workflows/reports/kinds';
import { completePeriod } from '@bookkeeping/workflows/reports/periods';
import { withBooks } from '../open-books.ts';
import { printJson } from '../output.ts';
import { printNotes, printReport } from './print-report.ts';
import type { FileOptions } from './write-files.ts';

export interface ReportOptions extends FileOptions {
  readonly books: string;
  readonly from?: string;
  readonly to?: string;
  readonly json?: boolean;
  readonly language?: string;
}

function reportNamed(asked: string): ReportName {
  const namesOf = (name: ReportName): string[] => [name, ...(REPORT_KINDS[name].parts ?? [])];
  const name = REPORT_NAMES.find((one) => namesOf(one).includes(asked));
  if (!name) throw new Error(`There is no report called ${asked}. Choose ${REPORT_NAMES.flatMap(namesOf).join(', ')}.`);
  return name;
}

function dateOption(option: string, text: string | undefined): IsoDate | undefined {
  const date = text === undefined ? undefined : parseDate(text);
  if (text !== undefined && !date) throw new Error(`${option} ${text} is not a date. Write it as 2026-03-31.`);
  return date;
}

function languageOption(text: string | undefined): Language | undefined {
  if (text === undefined || text === 'sv' || text === 'en') return text;
  throw new Error(`--language is sv or en, not ${text}.`);
}

async function report(books: Books, asked: string, options: ReportOptions): Promise<void> {
  const name = reportNamed(asked);
  const language = languageOption(options.language);
  const given = { start: dateOption('--from', options.from), end: dateOption('--to', options.to) };
  const period = await completePeriod(books, name, given);
  if (period.start > period.end) throw new Error(`--from ${period.start} comes after --to ${period.end}.`);
  const { report, figures } = await REPORT_KINDS[name].build(books, period);

  const writes = Boolean(options.pdf ?? options.csv ?? options.taxFile);
  if (writes) {
    const { writeFiles } = await import('./write-files.ts');
    const said = await writeFiles(books, name, report, options, language);
    if (!options.json) console.log(said.join('\n'));
  }
  if (options.json) printJson(figures?.[asked] ?? report);
  if (options.json || writes)
    printNotes(
      report.notes.filter(({ level }) => level !== 'info'),
      language ?? 'en',
      console.error,
    );
  else printReport(report, language ?? 'en');
}

export function runReport(kind: string, options: ReportOptions): Promise<void> {
  return withBooks(options.books, (books) => report(books, kind.toLowerCase(), options));
}
