import iconv from 'iconv-lite';

/** Skatteverket reads ISO-8859-1, one record a line. */
export function latin1Lines(lines: readonly string[]): Uint8Array {
  return new Uint8Array(iconv.encode(lines.map((line) => `${line}\r\n`).join(''), 'latin1'));
}

/** A user's text as one field: no line breaks, none of the file's own marks, and no longer than it may be. */
export function fieldText(text: string, longest: number): string {
  return text
    .normalize('NFC')
    .replace(/[\p{Cc}\s#;]+/gu, ' ')
    .trim()
    .slice(0, longest);
}
