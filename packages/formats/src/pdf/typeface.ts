import type { Font } from '@cantoo/fontkit';
import type { PDFDocument, PDFRef } from '@cantoo/pdf-lib';
import { completeTextDecoder } from './text-decoder.ts';

/** An embedded font. Text is set letter by letter, which is far quicker than shaping each string. */
export interface Typeface {
  readonly ref: PDFRef;
  /** In points. */
  width(text: string, size: number): number;
  /** The glyphs as a PDF string. */
  encode(text: string): string;
  /** Composes accents, and writes a character that the font lacks as its code: "[U+4E2D]". */
  printable(text: string): string;
}

interface Glyph {
  readonly hex: string;
  /** At size 1. */
  readonly width: number;
}

const PLAIN_TEXT = /^[ -~åäöÅÄÖé\u00a0−]*$/;
const INVISIBLE = /[\u00ad\u2060\ufeff\u200b-\u200d]|[\ufe00-\ufe0f]/;
const NO_BREAK_SPACE = '\u00a0';

/** Parsing a font takes longer than setting a verification, and an archive sets thousands. */
const parsedFonts = new WeakMap<Uint8Array, Font>();

async function parseFont(bytes: Uint8Array): Promise<Font> {
  completeTextDecoder();
  const { create } = await import('@cantoo/fontkit');
  const font = parsedFonts.get(bytes) ?? (create(bytes) as Font);
  parsedFonts.set(bytes, font);
  return font;
}

function standIn(character: string, font: Font): string {
  const code = character.codePointAt(0) ?? 0;
  if (character === '\n' || character === NO_BREAK_SPACE) return character;
  if (INVISIBLE.test(character)) return '';
  if (/\s/.test(character)) return ' ';
  if (code >= 0x20 && font.hasGlyphForCodePoint(code)) return character;
  return `[U+${code.toString(16).toUpperCase().padStart(4, '0')}]`;
}

export async function embedTypeface(document: PDFDocument, bytes: Uint8Array): Promise<Typeface> {
  const font = await parseFont(bytes);
  document.registerFontkit({ create: () => font });
  const embedded = await document.embedFont(bytes, { subset: true, features: { tnum: true } });
  const glyphs = new Map<string, Glyph>();

  function glyphOf(character: string): Glyph {
    let glyph = glyphs.get(character);
    if (!glyph) {
      const drawn = character === NO_BREAK_SPACE ? ' ' : character;
      glyph = { hex: embedded.encodeText(drawn).asString(), width: embedded.widthOfTextAtSize(drawn, 1) };
      glyphs.set(character, glyph);
    }
    return glyph;
  }

  return {
    ref: embedded.ref,
    width(text, size) {
      let width = 0;
      for (const character of text) width += glyphOf(character).width;
      return width * size;
    },
    encode(text) {
      let hex = '';
      for (const character of text) hex += glyphOf(character).hex;
      return `<${hex}>`;
    },
    printable(text) {
      if (PLAIN_TEXT.test(text)) return text;
      return Array.from(text.normalize('NFC'), (character) => standIn(character, font)).join('');
    },
  };
}
