import { writeFile } from 'node:fs/promises';
import { listYears } from '@bookkeeping/books/queries/years';
import { periodKey } from '@bookkeeping/ledger/dates';
import { exportYear } from '@bookkeeping/workflows/sie/export';
import { withBooks } from '../open-books.ts';
import { printJson } from '../output.ts';
import { findingsJson, printFindings } from './findings.ts';

export interface ExportOptions {
  readonly books: string;
  readonly year: string;
  readonly out: string;
  readonly json?: boolean;
}

export async function runExport({ books: folder, year: wanted, out, json }: ExportOptions): Promise<void> {
  const { bytes, verifications, findings } = await withBooks(folder, async (books) => {
    const years = await listYears(books);
    const [year, second] = years.filter((one) => one.end.slice(0, 4) === wanted || periodKey(one) === wanted);
    if (year && !second) return exportYear(books, year);
    const all = years.map(periodKey).join(', ');
    throw new Error(`${second ? 'More than one' : 'No'} fiscal year ends in ${wanted}: give --year as one of ${all}.`);
  });
  await writeFile(out, bytes, { mode: 0o600 });
  if (json) return printJson({ file: out, verifications, findings: findingsJson(findings) });
  console.log(`Wrote ${verifications} verifications to ${out}.`);
  printFindings(findings);
}
