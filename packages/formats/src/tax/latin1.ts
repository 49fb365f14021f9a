import { Buffer } from 'buffer';

/** Skatteverket reads ISO-8859-1, one record a line. A user's text must have been through `fieldText`. */
export function latin1Lines(lines: readonly string[]): Uint8Array {
  return new Uint8Array(Buffer.from(lines.map((line) => `${line}\r\n`).join(''), 'latin1'));
}

/**
 * A user's text as one field: no line breaks, none of the file's own marks, and no longer than it may be.
 * A letter outside ISO-8859-1 loses its accent, or becomes a question mark.
 */
export function fieldText(text: string, longest: number): string {
  return text
    .normalize('NFC')
    .replace(/[^\s -ÿ]/gu, (other) => /^[a-z]/i.exec(other.normalize('NFD'))?.[0] ?? '?')
    .replace(/[\p{Cc}\s#;]+/gu, ' ')
    .trim()
    .slice(0, longest);
}
