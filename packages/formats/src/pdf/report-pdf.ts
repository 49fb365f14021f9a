import { sum } from '@bookkeeping/ledger/money';
import type { Language } from '@bookkeeping/ledger/phrase';
import type { Report, ReportColumn, ReportNote, ReportSection } from '@bookkeeping/ledger/report/report';
import { Canvas } from './canvas.ts';
import { type Grid, layOutGrid } from './columns.ts';
import { addEnclosures, type Enclosure } from './enclosures.ts';
import { Flow } from './flow.ts';
import type { PdfFonts } from './fonts.ts';
import { drawFeet, drawHead, type Letterhead } from './letterhead.ts';
import { STYLES } from './look.ts';
import { breathe, type Watching } from './progress.ts';
import { drawLine, openSection } from './table.ts';

export interface PdfOptions extends Watching {
  readonly fonts: PdfFonts;
  readonly language: Language;
}

const LINES_PER_BREATH = 2000;

const NOTE_LABELS = {
  fault: { sv: 'Måste rättas: ', en: 'Must be mended: ' },
  doubt: { sv: 'Kontrollera: ', en: 'Check: ' },
  info: { sv: '', en: '' },
};

/** The accounts behind each line follow the report, which then reads as a statement should. */
function specifications({ sections, columns }: Report): ReportSection[] {
  const specified = sections.flatMap((section) => {
    const lines = section.lines.flatMap(({ cells, parts = [] }) =>
      parts.length === 0 ? [] : [{ cells, emphasis: 'heading' as const }, ...parts],
    );
    return lines.length === 0 ? [] : [{ columns: section.columns ?? columns, lines }];
  });
  return [...new Set(specified.map((section) => section.columns))].map((shared) => ({
    heading: { sv: 'Konton bakom raderna', en: 'The accounts behind the lines' },
    columns: shared,
    lines: specified.filter((section) => section.columns === shared).flatMap(({ lines }) => lines),
  }));
}

function drawNotes(flow: Flow, notes: readonly ReportNote[], language: Language): void {
  flow.repeat = undefined;
  for (const { level, text } of notes) {
    flow.gap(10);
    flow.paragraph(NOTE_LABELS[level][language] + text[language], STYLES.body, level === 'info' ? 'hairline' : level);
  }
}

async function drawBody(flow: Flow, report: Report, options: PdfOptions): Promise<void> {
  const { language } = options;
  const appendix = specifications(report);
  const all = [...report.sections, ...appendix];
  const total = sum(all.map(({ lines }) => lines.length));
  const grids = new Map<readonly ReportColumn[], Grid>();
  let done = 0;

  async function drawSection(section: ReportSection): Promise<void> {
    const columns = section.columns ?? report.columns;
    const sharing = (): ReportSection[] => all.filter((other) => (other.columns ?? report.columns) === columns);
    const grid = grids.get(columns) ?? layOutGrid(flow.canvas, columns, sharing(), language);
    grids.set(columns, grid);
    openSection(flow, grid, section, language);
    for (const line of section.lines) {
      drawLine(flow, grid, line, language);
      if (++done % LINES_PER_BREATH === 0) await breathe(options, done, total);
    }
  }

  const warnings = report.notes.filter(({ level }) => level !== 'info');
  const remarks = report.notes.filter(({ level }) => level === 'info');
  drawNotes(flow, warnings, language);
  for (const section of report.sections) await drawSection(section);
  drawNotes(flow, remarks, language);
  if (appendix.length > 0) flow.newPage();
  for (const section of appendix) await drawSection(section);
  flow.repeat = undefined;
  options.onProgress?.(total, total);
}

/** Sets a report on A4 pages. Enclosures follow it as pictures, and are attached as files. */
export async function writeReportPdf(
  report: Report,
  letterhead: Letterhead,
  options: PdfOptions,
  enclosures: readonly Enclosure[] = [],
): Promise<Uint8Array> {
  const { language } = options;
  const canvas = await Canvas.open(options.fonts);
  canvas.document.setTitle(`${report.title[language]}, ${letterhead.company}`, { showInWindowTitleBar: true });
  canvas.document.setLanguage(language);
  const flow = new Flow(canvas, (page) => drawHead(page, report, letterhead, language));
  await drawBody(flow, report, options);
  await addEnclosures(flow, enclosures, language);
  drawFeet(canvas, letterhead, language);
  return canvas.save();
}
