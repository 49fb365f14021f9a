import type { PageText, TextSpan } from '../page-text.ts';

/** A character is one unit wide, and about half as wide as it is tall. */
const LINE_HEIGHT = 2;
const LINE_PITCH = 2.4;
/** No printed line is this long: it is running text, or a receipt whose line breaks were lost. */
const LONGEST_LINE = 200;
const AMOUNT_BEFORE_WORD = /(\d[.,]\d\d-?(?: ?(?:kr|[A-Z]{2}K|EUR|USD)\b)?\)?) (?![A-Z]{2}K\b|EUR|USD)(?=\p{L}{3})/gu;

function breakUp(line: string): string[] {
  if (line.trimEnd().length <= LONGEST_LINE) return [line];
  return line.replace(AMOUNT_BEFORE_WORD, '$1\n').match(/[^\n]{1,200}(?=\s|$)|\S{1,200}/g) ?? [];
}

/** Lays text out as a typewriter would, so that its columns count as they do on paper. */
export function plainTextPage(text: string): PageText {
  const lines = text
    .replaceAll('\t', '    ')
    .split(/\r\n|[\n\r\f]/)
    .flatMap(breakUp);
  const spans = lines.flatMap((line, row): TextSpan[] =>
    Array.from(line.matchAll(/\S+(?:\s\S+)*/g), (match) => ({
      text: match[0],
      left: match.index,
      top: row * LINE_PITCH,
      width: match[0].length,
      height: LINE_HEIGHT,
      confidence: 1,
    })),
  );
  const width = lines.reduce((widest, line) => Math.max(widest, line.length), 1);
  return { origin: 'plainText', width, height: lines.length * LINE_PITCH, rotation: 0, spans };
}
