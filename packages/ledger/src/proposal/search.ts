import type { Phrase } from '../phrase.ts';
import { foldAccents } from '../text.ts';

export interface Searchable {
  readonly name: Phrase;
  readonly words: string;
  readonly account?: number;
}

/** A word's start counts for more than its inside, and the name for more than the other words. */
function score({ name, words, account }: Searchable, word: string): number {
  const [named, other] = [foldAccents(` ${name.sv} ${name.en}`), foldAccents(` ${words} ${account ?? ''}`)];
  if (named.includes(` ${word}`)) return 4;
  if (other.includes(` ${word}`)) return 3;
  if (word.length < 3) return 0;
  if (named.includes(word) || other.includes(word)) return 2;
  // "tågbiljetten" should find "biljett".
  return `${named}${other}`.split(/[ ,]+/).some((known) => known.length > 3 && word.includes(known)) ? 1 : 0;
}

/** Those that match any word of the query, best first. An empty query keeps them all. */
export function searchByWords<Item extends Searchable>(items: readonly Item[], query: string): Item[] {
  const words = foldAccents(query).split(' ').filter(Boolean);
  if (words.length === 0) return [...items];
  const telling = words.some((word) => word.length > 3) ? words.filter((word) => word.length > 2) : words;
  return items
    .map((item) => ({ item, points: telling.reduce((points, word) => points + score(item, word), 0) }))
    .filter(({ points }) => points > 0)
    .sort((one, other) => other.points - one.points)
    .map(({ item }) => item);
}
