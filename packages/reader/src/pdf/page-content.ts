import type { Size } from '../engine/runtime.ts';
import { floatsFrom, heap, type Pdfium, withMemory } from './pdfium.ts';

/** In points from the top left corner of the page as it is shown. */
export interface Rectangle {
  readonly left: number;
  readonly top: number;
  readonly right: number;
  readonly bottom: number;
}

export interface Glyph extends Rectangle {
  readonly text: string;
  /** The direction of reading, in radians clockwise. */
  readonly angle: number;
  readonly afterSpace: boolean;
}

export interface PageContent extends Size {
  /** In the order in which they are drawn. */
  readonly glyphs: readonly Glyph[];
  /** Characters that a scanner laid unseen over its picture, and those whose font does not say what they are. */
  readonly hiddenCount: number;
  readonly garbledCount: number;
  /** The share of the page that pictures cover. */
  readonly pictureShare: number;
}

const IMAGE_OBJECT = 3;
const FORM_OBJECT = 5;
const INVISIBLE_TEXT = 3;
const DEEPEST_FORM = 8;
const GARBLED = /[\p{Cc}\p{Co}\p{Cs}\p{Cn}\ufffd]/u;

type ToShown = (left: number, bottom: number, right: number, top: number) => Rectangle;

export function pageContent(pdfium: Pdfium, page: number): PageContent {
  const size = { width: pdfium.FPDF_GetPageWidthF(page), height: pdfium.FPDF_GetPageHeightF(page) };
  const text = pdfium.FPDFText_LoadPage(page);
  try {
    const turn = (pdfium.FPDFPage_GetRotation(page) * Math.PI) / 2;
    const pictureShare = pictureArea(pdfium, page) / (size.width * size.height);
    return { ...size, ...characters(pdfium, text, shownRectangles(pdfium, page, size), turn), pictureShare };
  } finally {
    pdfium.FPDFText_ClosePage(text);
  }
}

/** PDFium maps to whole pixels only, so the page's crop and rotation are taken from three points at a fine scale. */
function shownRectangles(pdfium: Pdfium, page: number, { width, height }: Size): ToShown {
  const [fine, far] = [100, 1000];
  const shown = (x: number, y: number): readonly [number, number] =>
    withMemory(pdfium, 8, (out) => {
      pdfium.FPDF_PageToDevice(page, 0, 0, Math.round(width * fine), Math.round(height * fine), 0, x, y, out, out + 4);
      return [pdfium.pdfium.getValue(out, 'i32') / fine, pdfium.pdfium.getValue(out + 4, 'i32') / fine];
    });
  const [origin, alongX, alongY] = [shown(0, 0), shown(far, 0), shown(0, far)];
  const map = (axis: 0 | 1, x: number, y: number): number =>
    origin[axis] + ((alongX[axis] - origin[axis]) * x + (alongY[axis] - origin[axis]) * y) / far;
  return (left, bottom, right, top) => {
    const [x1, x2, y1, y2] = [map(0, left, bottom), map(0, right, top), map(1, left, bottom), map(1, right, top)];
    return { left: Math.min(x1, x2), right: Math.max(x1, x2), top: Math.min(y1, y2), bottom: Math.max(y1, y2) };
  };
}

function characters(
  pdfium: Pdfium,
  textPage: number,
  toShown: ToShown,
  turn: number,
): Pick<PageContent, 'glyphs' | 'hiddenCount' | 'garbledCount'> {
  const glyphs: Glyph[] = [];
  let [hiddenCount, garbledCount, afterSpace] = [0, 0, false];
  withMemory(pdfium, 24, (out) => {
    const floats = (): Float32Array => new Float32Array(heap(pdfium).buffer, out, 6);
    for (let index = 0, count = pdfium.FPDFText_CountChars(textPage); index < count; index++) {
      const code = pdfium.FPDFText_GetUnicode(textPage, index);
      const text =
        pdfium.FPDFText_IsHyphen(textPage, index) === 1 ? '-' : String.fromCodePoint(Math.min(code, 0x10ffff));
      if (/\s/.test(text)) {
        afterSpace = true;
        continue;
      }
      if (GARBLED.test(text) || pdfium.FPDFText_HasUnicodeMapError(textPage, index) === 1) garbledCount++;
      if (pdfium.FPDFTextObj_GetTextRenderMode(pdfium.FPDFText_GetTextObject(textPage, index)) === INVISIBLE_TEXT) {
        hiddenCount++;
      }
      pdfium.FPDFText_GetMatrix(textPage, index, out);
      const [a = 1, b = 0] = floats();
      pdfium.FPDFText_GetLooseCharBox(textPage, index, out);
      const [left = 0, top = 0, right = 0, bottom = 0] = floats();
      const angle = turn - Math.atan2(b, a);
      // Some fonts give a hyphen or a colon no character code; a space at least keeps the words apart.
      glyphs.push({ ...toShown(left, bottom, right, top), text: GARBLED.test(text) ? ' ' : text, angle, afterSpace });
      afterSpace = false;
    }
  });
  return { glyphs, hiddenCount, garbledCount };
}

function pictureArea(pdfium: Pdfium, page: number): number {
  const areaOf = (object: number, depth: number): number => {
    const type = pdfium.FPDFPageObj_GetType(object);
    if (type !== IMAGE_OBJECT && (type !== FORM_OBJECT || depth > DEEPEST_FORM)) return 0;
    const [a = 0, b = 0, c = 0, d = 0] = floatsFrom(pdfium, 6, (out) => pdfium.FPDFPageObj_GetMatrix(object, out));
    let inner = type === IMAGE_OBJECT ? 1 : 0;
    for (let index = 0; type === FORM_OBJECT && index < pdfium.FPDFFormObj_CountObjects(object); index++) {
      inner += areaOf(pdfium.FPDFFormObj_GetObject(object, index), depth + 1);
    }
    return inner * Math.abs(a * d - b * c);
  };
  let area = 0;
  for (let index = 0, count = pdfium.FPDFPage_CountObjects(page); index < count; index++) {
    area += areaOf(pdfium.FPDFPage_GetObject(page, index), 0);
  }
  return area;
}
