import { foldAccents } from '../text.ts';
import { GOODS_WORDS, ITEM_WORDS, KNOWN_VENDORS } from './guess-tables.ts';

const MOST_ITEMS = 60;
const LONGEST_LINE = 200;

/** Words with a space on each side, so that a whole word is found as a substring. */
function padded(text: string): string {
  return ` ${foldAccents(text.slice(0, LONGEST_LINE)).replace(/[^a-z0-9]+/g, ' ')} `;
}

function patterns(list: string): string[] {
  return list.split(',').map((word) => ` ${word} `.replace(/ \*|\* /g, ''));
}

function tableOf(table: Readonly<Record<string, string>>): [category: string, patterns: string[]][] {
  return Object.entries(table).map(([category, list]) => [category, patterns(list)]);
}

const [vendors, itemWords, goodsWords] = [tableOf(KNOWN_VENDORS), tableOf(ITEM_WORDS), patterns(GOODS_WORDS)];

/** The longest match wins, so Uber Eats is no taxi. A short name must come first: "Max" but not "Bygg Max". */
function knownVendor(name: string): string | undefined {
  const matches = vendors.flatMap(([category, names]) =>
    names
      .filter((known) => (known.length <= 6 ? name.startsWith(known) : name.includes(known)))
      .map((known) => ({ category, length: known.length })),
  );
  return matches.sort((one, other) => other.length - one.length)[0]?.category;
}

/** A first guess at a purchase's category. The vendor's name counts as two item lines. */
export function guessCategory(vendor: string, items: readonly string[] = []): string | undefined {
  const name = padded(vendor);
  const known = knownVendor(name);
  if (known) return known;
  const lines = [name, name, ...items.slice(0, MOST_ITEMS).map(padded)];
  let best: { category?: string; hits: number } = { hits: 0 };
  for (const [category, words] of itemWords) {
    const hits = lines.filter((line) => words.some((word) => line.includes(word))).length;
    if (hits > best.hits) best = { category, hits };
  }
  return best.category;
}

export function mentionsGoods(items: readonly string[] = []): boolean {
  return items
    .slice(0, MOST_ITEMS)
    .map(padded)
    .some((line) => goodsWords.some((word) => line.includes(word)));
}
