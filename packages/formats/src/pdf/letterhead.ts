import type { IsoDate } from '@bookkeeping/ledger/dates';
import type { Language } from '@bookkeeping/ledger/phrase';
import { archivingNotice } from '@bookkeeping/ledger/report/records/archiving';
import type { Report } from '@bookkeeping/ledger/report/report';
import type { Canvas } from './canvas.ts';
import type { Flow } from './flow.ts';
import { PAGE, STYLES, TEXT_WIDTH, type TextStyle } from './look.ts';

/** What every page says about where it comes from. */
export interface Letterhead {
  readonly company: string;
  /** As people write it: "556000-0175". */
  readonly number?: string;
  readonly printedAt: string;
  readonly keepUntil: IsoDate;
}

const RIGHT = PAGE.margin + TEXT_WIDTH;

const WORDS = {
  sv: { number: 'Org.nr', printed: 'Utskriven', page: (page: number, of: number) => `Sida ${page} av ${of}` },
  en: { number: 'Reg. no.', printed: 'Printed', page: (page: number, of: number) => `Page ${page} of ${of}` },
};

function periodText({ period }: Report): string {
  return period.start === period.end ? period.end : `${period.start} – ${period.end}`;
}

/** The first page has the whole text, so the others may cut it short. */
function oneLine(canvas: Canvas, text: string, style: TextStyle, width: number): string {
  const [first = '', ...rest] = canvas.lines(text, style, width);
  return rest.length > 0 ? `${first} …` : first;
}

function drawFirstHead(flow: Flow, report: Report, { company, number }: Letterhead, language: Language): void {
  flow.paragraph(company, STYLES.company);
  if (number) flow.paragraph(`${WORDS[language].number} ${number}`, { ...STYLES.body, colour: 'muted' });
  flow.y += 18;
  flow.paragraph(report.title[language], STYLES.title);
  flow.y += 2;
  flow.paragraph(periodText(report), STYLES.lead);
  flow.y += 18;
}

function drawRunningHead(flow: Flow, report: Report, { company, number }: Letterhead, language: Language): void {
  const { canvas, y } = flow;
  const half = TEXT_WIDTH / 2 - 20;
  const name = { ...STYLES.denseStrong, colour: 'sign' } as const;
  canvas.text(oneLine(canvas, company, name, half), name, PAGE.margin, y);
  canvas.text(oneLine(canvas, report.title[language], STYLES.denseStrong, half), STYLES.denseStrong, RIGHT, y, 'right');
  if (number) canvas.text(`${WORDS[language].number} ${number}`, STYLES.small, PAGE.margin, y + name.leading);
  canvas.text(periodText(report), STYLES.small, RIGHT, y + name.leading, 'right');
  flow.y += 36;
}

export function drawHead(flow: Flow, report: Report, letterhead: Letterhead, language: Language): void {
  (flow.canvas.pages.length === 1 ? drawFirstHead : drawRunningHead)(flow, report, letterhead, language);
}

/** Comes last, when the number of pages is known. */
export function drawFeet(canvas: Canvas, { printedAt, keepUntil }: Letterhead, language: Language): void {
  const words = WORDS[language];
  const y = PAGE.bottom + 18;
  canvas.pages.forEach((page, index) => {
    canvas.turnTo(page);
    canvas.text(`${words.printed} ${printedAt}`, STYLES.small, PAGE.margin, y);
    canvas.text(words.page(index + 1, canvas.pages.length), STYLES.label, RIGHT, y, 'right');
    canvas.text(archivingNotice(keepUntil)[language], STYLES.small, PAGE.margin, y + STYLES.small.leading);
  });
}
