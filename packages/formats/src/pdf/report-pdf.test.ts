import * as fc from 'fast-check';
import { afterEach, describe, expect, it, vi } from 'vitest';
import { pdfPages, popplerMissing } from '../../../../test-support/pdf.ts';
import { loadPdfFonts } from './node/fonts.ts';
import { writeReportPdf } from './report-pdf.ts';
import { completeTextDecoder } from './text-decoder.ts';
import { wrapText } from './wrap.ts';

const fonts = await loadPdfFonts();
const letterhead = {
  company: 'Åkes Måleri AB',
  number: '556000-0175',
  printedAt: '2027-01-06 10:00',
  keepUntil: '2033-12-31',
};

function pdfOf(lines, more = {}, options = {}) {
  const report = {
    title: { sv: 'Provrapport', en: 'Test report' },
    period: { start: '2026-01-01', end: '2026-12-31' },
    columns: [
      { heading: { sv: 'Namn', en: 'Name' }, kind: 'text' },
      { heading: { sv: 'Belopp', en: 'Amount' }, kind: 'ore' },
    ],
    sections: [{ heading: 'Inköp', lines }],
    notes: [],
    ...more,
  };
  return writeReportPdf(report, letterhead, { fonts, language: 'sv', ...options });
}

const manyLines = (count) => Array.from({ length: count }, (_, index) => ({ cells: [`Rad ${index}`, -index * 1001] }));

describe.skipIf(popplerMissing)('a report as PDF', () => {
  it('has company, period, column heads, page number and the archiving notice on every page', async () => {
    const pages = pdfPages(await pdfOf(manyLines(150)));
    expect(pages.length).toBeGreaterThan(3);
    pages.forEach((page, index) => {
      for (const text of ['Åkes Måleri AB', '556000-0175', '2026-01-01 – 2026-12-31', 'Namn Belopp', '2033-12-31']) {
        expect(page).toContain(text);
      }
      expect(page).toContain(`Utskriven 2027-01-06 10:00 Sida ${index + 1} av ${pages.length}`);
    });
    expect(pages[1]).toContain('Inköp (forts.)');
    expect(
      pages
        .join('\n')
        .match(/(?<=^Rad )\d+/gm)
        ?.map(Number),
    ).toEqual([...Array(150).keys()]);
    expect(pages.at(-1)).toContain('Rad 149 −1 491,49');
  });

  it('wraps a text that is longer than a page, and loses no word', async () => {
    const words = Array.from({ length: 1500 }, (_, index) => `ord${index}`);
    const pages = pdfPages(await pdfOf([{ cells: [words.join(' '), 100] }]));
    expect(pages.length).toBeGreaterThan(1);
    expect(pages.join(' ').match(/ord\d+/g)).toEqual(words);
  });

  it('names the characters that the font lacks, and composes accents', async () => {
    const [page] = pdfPages(await pdfOf([{ cells: ['A\u030Asa 中 😀 (x) \\ \u0007', 0] }]));
    expect(page).toContain('Åsa [U+4E2D] [U+1F600] (x) \\ [U+0007]');
  });

  it('puts faults first, and the accounts behind the lines on a page of their own', async () => {
    const notes = [{ level: 'fault', text: { sv: 'Fel konto.', en: 'Wrong account.' } }];
    const lines = [{ cells: ['Kassa', 300], parts: [{ cells: ['Bank (1930)', 300] }] }];
    const [first, second] = pdfPages(await pdfOf(lines, { notes }, { language: 'en' }));
    expect(first).toMatch(/Must be mended: Wrong account\.\n.*\nName Amount\nKassa 3,00/);
    expect(second).toContain('Bank (1930) 3,00');
  });
});

describe('a long report', () => {
  it('tells its progress and can be cancelled', async () => {
    const stop = new AbortController();
    const onProgress = vi.fn(() => stop.abort());
    await expect(pdfOf(manyLines(4500), {}, { onProgress, signal: stop.signal })).rejects.toThrow('cancelled');
    expect(onProgress.mock.calls).toEqual([[2000, 4500]]);
  });
});

describe('wrapping', () => {
  it('keeps every letter, in lines that fit', () => {
    fc.assert(
      fc.property(fc.string({ maxLength: 200 }), fc.integer({ min: 1, max: 30 }), (text, width) => {
        const lines = wrapText(text, width, (piece) => piece.length);
        expect(lines.every((line) => line.length <= width)).toBe(true);
        expect(lines.join('').replaceAll(' ', '')).toBe(text.replaceAll(' ', ''));
      }),
    );
  });
});

describe('where TextDecoder knows only UTF-8', () => {
  afterEach(() => vi.unstubAllGlobals());

  it('gains the encodings of font files', () => {
    vi.stubGlobal(
      'TextDecoder',
      class extends TextDecoder {
        constructor(encoding = 'utf-8') {
          if (encoding !== 'utf-8') throw new RangeError(encoding);
          super();
        }
      },
    );
    completeTextDecoder();
    const bytes = Uint8Array.of(0, 0xe5);
    expect(new TextDecoder('utf-16be').decode(bytes)).toBe('å');
    expect([...bytes]).toEqual([0, 0xe5]);
    expect(new TextDecoder('ascii').decode(Uint8Array.of(99, 109, 97, 112))).toBe('cmap');
    expect(new TextDecoder().decode(Uint8Array.of(0xc3, 0xb6))).toBe('ö');
  });
});
