import { statSync } from 'node:fs';
import { mkdir, writeFile } from 'node:fs/promises';
import { join } from 'node:path';
import type { Books } from '@bookkeeping/books/books';
import { loadPdfFonts } from '@bookkeeping/formats/pdf/node/fonts';
import type { Language } from '@bookkeeping/ledger/phrase';
import { isRefusal } from '@bookkeeping/ledger/refusal';
import type { Report } from '@bookkeeping/ledger/report/report';
import { FILINGS, type FilingKind, isFilingKind } from '@bookkeeping/workflows/filing/filings';
import { type TaxFile, taxFiles } from '@bookkeeping/workflows/filing/tax-files';
import { reportCsv, reportPdf } from '@bookkeeping/workflows/papers/report-files';
import type { ReportName } from '@bookkeeping/workflows/reports/kinds';

const DETAIL_OPTIONS = { contact: '--contact', phone: '--phone', postalCode: '--postal-code', town: '--town' };

export interface FileOptions extends Partial<Record<keyof typeof DETAIL_OPTIONS, string>> {
  readonly pdf?: string;
  readonly csv?: string;
  readonly taxFile?: string;
}

async function makeTaxFiles(books: Books, kind: FilingKind, report: Report, options: FileOptions): Promise<TaxFile[]> {
  const given = Object.fromEntries(Object.entries(options).filter(([option]) => option in DETAIL_OPTIONS));
  try {
    return await taxFiles(books, kind, report.period, given);
  } catch (error) {
    const needs: readonly string[] = FILINGS[kind].needs;
    const flags = Object.entries(DETAIL_OPTIONS).flatMap(([detail, flag]) => (needs.includes(detail) ? flag : []));
    if (!isRefusal(error, 'detailsMissing') || flags.length === 0) throw error;
    throw new Error(`${error.message.slice(0, -1)} (see ${flags.join(', ')}).`);
  }
}

/** One file goes to the path itself. Several, or any to a folder that exists, go into it under their own names. */
async function writeTaxFiles(files: readonly TaxFile[], path: string): Promise<string[]> {
  const intoFolder = files.length > 1 || statSync(path, { throwIfNoEntry: false })?.isDirectory();
  if (intoFolder) await mkdir(path, { recursive: true });
  return Promise.all(files.map(({ name, bytes }) => write(intoFolder ? join(path, name) : path, bytes)));
}

async function write(path: string, bytes: Uint8Array): Promise<string> {
  await writeFile(path, bytes);
  return `Wrote ${path}`;
}

/** Returns the lines that tell the user what was written, and what to do with it. */
export async function writeFiles(
  books: Books,
  name: ReportName,
  report: Report,
  options: FileOptions,
  language: Language | undefined,
): Promise<string[]> {
  const said: string[] = [];
  if (options.taxFile) {
    if (!isFilingKind(name)) throw new Error(`Skatteverket takes no file for the report ${name}.`);
    said.push(...(await writeTaxFiles(await makeTaxFiles(books, name, report, options), options.taxFile)));
    said.push(...FILINGS[name].steps.map((step, index) => `  ${index + 1}. ${step[language ?? 'en']}`));
  }
  if (options.pdf) {
    const pdf = await reportPdf(books, report, { fonts: await loadPdfFonts(), language: language ?? 'sv' });
    said.push(await write(options.pdf, pdf));
  }
  if (options.csv) said.push(await write(options.csv, await reportCsv(report, language ?? 'sv')));
  return said;
}
