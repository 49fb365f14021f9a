import { readFileSync } from 'node:fs';
import { listYears } from '@bookkeeping/books/queries/years';
import { verifyBooks } from '@bookkeeping/books/verify';
import { exportYear } from '@bookkeeping/workflows/sie/export';
import { changesNothing } from '@bookkeeping/workflows/sie/plan';
import iconv from 'iconv-lite';
import { describe, expect, it } from 'vitest';
import { samplePath, samplesMissing } from '../../../../test-support/samples.ts';
import { contentsOf, importInto, importNew, sourceOf } from '../../../../test-support/sie-books.ts';
import { accountsThatDisagree, readPlainly } from '../../../../test-support/sie-second-reader.ts';
import { figuresJson } from './figures.ts';

const expected = samplesMissing ? {} : JSON.parse(readFileSync(samplePath('sie', 'expected.json'), 'utf8'));
const bytesOf = (name: string) => readFileSync(samplePath('sie', name));

const REFUSED = {
  'avendo-520-4e-unbalanced.se': /verification B 1 /,
  'softone-xe-4e.se': /verification 1 1 /,
  'softone-business-4e.se': /“FEL”/,
};
const CHOICES = { accountMap: { FEL: 2999 } };
const names = Object.keys(expected);
const importable = names.filter((name) => expected[name].unbalancedVerifications === 0);

function resaved(name: string): Uint8Array[] {
  const text = iconv.decode(bytesOf(name), expected[name].encoding);
  const spaced = text.replace(/^(\s*#\w+)[ \t]/gm, '$1 \t ').replace(/\r?\n/g, '\r\n\r\n');
  const latin = iconv.encode(text.replace(/\r?\n/g, '\r').trimEnd(), 'windows-1252');
  const keepsLetters = !/[^\r\n\t -\xff]/.test(text);
  return [
    iconv.encode(`\ufeff${spaced}`, 'utf8'),
    iconv.encode(text.replaceAll('\r', ''), 'utf8'),
    ...(keepsLetters ? [latin] : []),
  ];
}

describe.skipIf(samplesMissing)('SIE files from other programs', () => {
  it.each(names)('%s gives its figures, also to the second reader', async (name) => {
    const { sha256, encoding, lineEnding, ...figures } = expected[name];
    expect(figuresJson(await sourceOf(bytesOf(name)))).toEqual({ firstMismatches: [], ...figures });
    const { verifications } = readPlainly(bytesOf(name));
    const rows = verifications.flatMap((verification) => verification.rows);
    const debit = rows.reduce((total, [, ore]) => total + Math.max(ore, 0), 0);
    expect([verifications.length, rows.length, debit]).toEqual([
      figures.verifications,
      figures.rows,
      Number(figures.totalDebit.replace('.', '')),
    ]);
  });

  it.each(Object.entries(REFUSED))('%s is refused', (name, message) =>
    expect(importNew(bytesOf(name))).rejects.toThrow(message),
  );

  it.each(importable)('%s imports once, re-saved too, and comes back from an export', async (name) => {
    const { books, plan } = await importNew(bytesOf(name), CHOICES);
    expect(plan.newVerifications).toBe(expected[name].verifications);
    expect((await verifyBooks(books)).findings).toEqual([]);
    const contents = await contentsOf(books);
    for (const bytes of resaved(name)) {
      expect(await contentsOf((await importNew(bytes, CHOICES)).books)).toEqual(contents);
      expect(changesNothing((await importInto(books, bytes, CHOICES)).plan)).toBe(true);
    }
    for (const [index, year] of (await listYears(books)).entries()) {
      const { bytes } = await exportYear(books, year);
      expect(accountsThatDisagree(readPlainly(bytes))).toEqual([]);
      // Code page 437 cannot say that a letter was lost.
      const sayable = JSON.parse(JSON.stringify(contents[index]).replaceAll('\ufffd', '?'));
      const back = await contentsOf((await importNew(bytes)).books);
      expect(back).toEqual([sayable]);
      expect((await importInto(books, bytes)).plan.imports).toEqual([]);
    }
  });
});
