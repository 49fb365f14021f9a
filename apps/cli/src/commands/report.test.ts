import { execFile } from 'node:child_process';
import { mkdtempSync, readFileSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { fileURLToPath } from 'node:url';
import { importAsNewCompany } from '@bookkeeping/workflows/sie/import';
import { openSie } from '@bookkeeping/workflows/sie/source';
import { afterAll, beforeAll, expect, test } from 'vitest';
import { expectedOf, workedYearPath } from '../../../../test-support/worked-years.ts';
import { withLibrary } from '../open-books.ts';

const MAIN = fileURLToPath(new URL('../main.ts', import.meta.url));
const folder = mkdtempSync(join(tmpdir(), 'report-command-'));
const expected = expectedOf('ab-2025-26');

function report(...args: string[]): Promise<{ status: unknown; out: string; error: string }> {
  return new Promise((resolve) => {
    execFile(process.execPath, [MAIN, 'report', ...args, '--books', folder], (failure, out, error) =>
      resolve({ status: failure?.code ?? 0, out, error }),
    );
  });
}

beforeAll(async () => {
  const source = await openSie('books.se', readFileSync(workedYearPath('ab-2025-26', 'books.se')));
  await withLibrary(folder, (library) => importAsNewCompany(library, source, { company: { vatPeriod: 'quarter' } }));
});
afterAll(() => rmSync(folder, { recursive: true }));

test('prints JSON for the period around one date, or for the last year', async () => {
  const [vat, ink2r] = await Promise.all([report('vat', '--from', '251001', '--json'), report('ink2r', '--json')]);
  expect(JSON.parse(vat.out)).toEqual({ boxes: expected.vat['2025-10-01..2025-12-31'] });
  expect(JSON.parse(ink2r.out)).toEqual({ fields: expected.ink2r });
});

test('prints a table, and writes the PDF, the spreadsheet and the SRU pair', async () => {
  const files = ['--pdf', join(folder, 'a.pdf'), '--csv', join(folder, 'a.csv'), '--tax-file', join(folder, 'sru')];
  const [table, written] = await Promise.all([report('income'), report('ink2', ...files, '--town', 'Lund')]);
  expect(table.out).toMatch(/Result for the year +168\s464,04/);
  expect(written.out).toContain('Filöverföring');
  const read = (name: string) => readFileSync(join(folder, name), 'latin1');
  expect([read('a.pdf').slice(0, 4), read('a.csv'), read('sru/INFO.SRU')]).toEqual([
    '%PDF',
    expect.stringContaining('216206'),
    expect.stringContaining('#POSTORT Lund'),
  ]);
});

test('refuses in one sentence', async () => {
  const refusals = await Promise.all([report('ne'), report('profit'), report('balance', '--to', '2026-02-30')]);
  expect(refusals).toEqual(
    [/for sole traders/, /no report called profit/, /not a date/].map((reason) => ({
      status: 1,
      out: '',
      error: expect.stringMatching(reason),
    })),
  );
});
