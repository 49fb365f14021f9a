import { execFileSync, spawnSync } from 'node:child_process';

/** The tests that read PDFs back need Poppler. */
export const popplerMissing = spawnSync('pdftotext', ['-v']).error !== undefined;

/** Each page's lines in the order they were set, as another program reads them. */
export function pdfPages(pdf: Uint8Array): string[] {
  const text = execFileSync('pdftotext', ['-layout', '-', '-'], { input: pdf, encoding: 'utf8', maxBuffer: 1e9 });
  return text
    .split('\f')
    .slice(0, -1)
    .map((page) =>
      page
        .replace(/[^\S\n]+/g, ' ')
        .replace(/\s*\n\s*/g, '\n')
        .trim(),
    );
}
