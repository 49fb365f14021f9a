import type { Language } from '@bookkeeping/ledger/phrase';
import type { Flow } from './flow.ts';
import { PAGE, STYLES, TEXT_WIDTH } from './look.ts';

/** An original that travels inside a PDF. */
export interface Enclosure {
  readonly name: string;
  readonly mime: string;
  /** Attached as they are. */
  readonly bytes: Uint8Array;
  /** Its pages as upright JPEG pictures. */
  readonly pages: readonly Uint8Array[];
}

const PAGE_WORD = { sv: 'sida', en: 'page' };
const FRAME = 0.5;
/** A small picture is not blown up past 72 pixels an inch. */
const MOST_POINTS_PER_PIXEL = 1;

async function drawPicture(flow: Flow, jpeg: Uint8Array, caption: string): Promise<void> {
  // pdf-lib reads from the start of a view's buffer, so it gets a copy with a buffer of its own.
  const image = await flow.canvas.document.embedJpg(new Uint8Array(jpeg));
  flow.newPage();
  flow.paragraph(caption, STYLES.label);
  const y = flow.y + 6;
  const scale = Math.min(TEXT_WIDTH / image.width, (PAGE.bottom - y) / image.height, MOST_POINTS_PER_PIXEL);
  const [width, height] = [image.width * scale, image.height * scale];
  const x = PAGE.margin + (TEXT_WIDTH - width) / 2;
  flow.canvas.fill({ x: x - FRAME, y: y - FRAME, width: width + 2 * FRAME, height: height + 2 * FRAME }, 'hairline');
  flow.canvas.picture(image.ref, { x, y, width, height });
}

export async function addEnclosures(flow: Flow, enclosures: readonly Enclosure[], language: Language): Promise<void> {
  for (const { name, mime, bytes, pages } of enclosures) {
    for (const [index, jpeg] of pages.entries()) {
      await drawPicture(flow, jpeg, pages.length > 1 ? `${name}, ${PAGE_WORD[language]} ${index + 1}` : name);
    }
    await flow.canvas.document.attach(bytes, name, { mimeType: mime });
  }
}
