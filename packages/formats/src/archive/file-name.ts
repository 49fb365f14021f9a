const LONGEST_STEM = 80;
const IDENTITY_NUMBER = /(?:19|20)?\d\d[01]\d[0-36-9]\d[-+ ]?\d{4}/g;
const RESERVED_ON_WINDOWS = /^(?:con|prn|aux|nul|com\d|lpt\d)$/i;

/**
 * A name that every file system takes. Anything shaped like a personal number is left out,
 * since names show up in cloud drives and mail.
 */
export function safeFileName(stem: string, extension: string): string {
  const words = stem
    .normalize('NFC')
    .replace(/[^\p{L}\p{N}&+_()-]+/gu, ' ')
    .replace(IDENTITY_NUMBER, ' ')
    .replace(/ +/g, ' ');
  const name = Array.from(words.trim()).slice(0, LONGEST_STEM).join('').trim();
  return `${name === '' || RESERVED_ON_WINDOWS.test(name) ? `_${name}` : name}.${extension}`;
}
