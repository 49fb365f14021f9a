import { foldAccents } from '@bookkeeping/ledger/text';

const STAND_INS: Readonly<Record<string, string>> = {
  '−': '-',
  '–': '-',
  '—': '-',
  '’': "'",
  ł: 'l',
  Ł: 'l',
  '×': '*',
};

/** Lower case with no accents, character for character, so that a position holds in both texts. */
export function fold(text: string): string {
  return text.replace(/[^ -~]/g, (mark) => STAND_INS[mark] ?? (foldAccents(mark).charAt(0) || ' ')).toLowerCase();
}

export function countLetters(text: string): number {
  return text.match(/\p{L}/gu)?.length ?? 0;
}
