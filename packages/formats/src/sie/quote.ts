import iconv from 'iconv-lite';

const IN_CODE_PAGE = new Set(
  iconv.decode(
    Uint8Array.from({ length: 127 }, (_, index) => 128 + index),
    'cp437',
  ),
);

const STAND_INS: readonly (readonly [RegExp, string])[] = [
  [/[\s\p{Cc}]/u, ' '],
  [/[\p{Cf}\p{M}]/u, ''],
  [/[\p{Pd}−]/u, '-'],
  [/[“”„]/, '"'],
  [/[‘’‚´]/, "'"],
  [/€/, 'EUR'],
  [/ø/, 'ö'],
  [/Ø/, 'Ö'],
  [/ł/, 'l'],
  [/Ł/, 'L'],
  [/×/, 'x'],
  [/§/, 'par.'],
];

function standIn(character: string): string {
  if (IN_CODE_PAGE.has(character)) return character;
  const known = STAND_INS.find(([pattern]) => pattern.test(character));
  return known ? known[1] : character.normalize('NFKD').replace(/[^ -~]/g, '') || '?';
}

/** A text as one field, in the characters of code page 437. No text can end its field or its line early. */
export function quote(text: string): string {
  const plain = /^[ -~]*$/.test(text) ? text : text.normalize('NFC').replace(/[^ -~]/gu, standIn);
  // A backslash before the closing quote would escape it.
  return `"${plain.replaceAll('"', '\\"')}${plain.endsWith('\\') ? ' ' : ''}"`;
}
