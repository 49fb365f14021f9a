import type { PageShape } from '../document-reader.ts';
import { type Size, turned } from '../engine/runtime.ts';
import { uprightRotation } from '../ocr/page-layout.ts';
import type { PageText, TextSpan } from '../page-text.ts';
import type { Glyph, PageContent, Rectangle } from './page-content.ts';

interface Run extends Rectangle {
  readonly text: string;
}

/** Gaps, in heights of the text. */
const WORD_GAP = 0.17;
const COLUMN_GAP = 0.8;
const FEWEST_CHARACTERS = 20;
/** With a picture on the page, this little text is a caption or a scanner's stamp. */
const CAPTION_CHARACTERS = 150;

/** Whether the page's own text can be believed. If not, its picture is read instead. */
export function hasSoundText({ glyphs, hiddenCount, garbledCount, pictureShare }: PageContent): boolean {
  if (glyphs.length < FEWEST_CHARACTERS || hiddenCount + garbledCount > glyphs.length / 4) return false;
  return pictureShare < 0.8 && (pictureShare < 0.15 || glyphs.length > CAPTION_CHARACTERS);
}

function turnGlyph(glyph: Glyph, rotation: PageShape['rotation'], { width, height }: Size): Glyph {
  const { left, top, right, bottom } = glyph;
  if (rotation === 90) return { ...glyph, left: height - bottom, right: height - top, top: left, bottom: right };
  if (rotation === 270) return { ...glyph, left: top, right: bottom, top: width - right, bottom: width - left };
  if (rotation === 0) return glyph;
  return { ...glyph, left: width - right, right: width - left, top: height - bottom, bottom: height - top };
}

function commonRotation(glyphs: readonly Glyph[]): PageShape['rotation'] {
  const counts = new Map<PageShape['rotation'], number>();
  for (const { angle } of glyphs) counts.set(uprightRotation(angle), (counts.get(uprightRotation(angle)) ?? 0) + 1);
  return [...counts].sort(([, a], [, b]) => b - a)[0]?.[0] ?? 0;
}

/** The run with the glyph added, if the glyph goes on from it on the same baseline. */
function extended(run: Run, glyph: Glyph): Run | undefined {
  const height = Math.min(run.bottom - run.top, glyph.bottom - glyph.top);
  const overlap = Math.min(run.bottom, glyph.bottom) - Math.max(run.top, glyph.top);
  const gap = (glyph.left - run.right) / height;
  if (!(overlap > height / 2 && gap < COLUMN_GAP && gap > -1.5 && glyph.left >= run.left)) return undefined;
  return {
    text: run.text + (glyph.afterSpace || gap > WORD_GAP ? ' ' : '') + glyph.text,
    left: run.left,
    right: Math.max(run.right, glyph.right),
    top: Math.min(run.top, glyph.top),
    bottom: Math.max(run.bottom, glyph.bottom),
  };
}

export function textLayer(content: PageContent, page: number): PageText {
  const rotation = commonRotation(content.glyphs);
  const shape = turned(content, rotation);
  const runs: Run[] = [];
  for (const drawn of content.glyphs) {
    if (uprightRotation(drawn.angle) !== rotation) continue;
    const glyph = turnGlyph(drawn, rotation, content);
    if (glyph.right < 0 || glyph.left > shape.width || glyph.bottom < 0 || glyph.top > shape.height) continue;
    const last = runs.at(-1);
    const longer = last && extended(last, glyph);
    if (longer) runs[runs.length - 1] = longer;
    else runs.push(glyph);
  }
  const spans = runs.map(({ text, left, top, right, bottom }): TextSpan => {
    const [width, height] = [right - left, bottom - top];
    const place = {
      page,
      x: left / shape.width,
      y: top / shape.height,
      width: width / shape.width,
      height: height / shape.height,
    };
    return { text: text.normalize('NFKC').replace(/ +/g, ' ').trim(), left, top, width, height, place, confidence: 1 };
  });
  return { ...shape, rotation, origin: 'textLayer', spans: spans.filter(({ text }) => text !== '') };
}
