import { fold } from './fold.ts';

export interface Match<Tag> {
  readonly tag: Tag;
  readonly term: string;
  readonly start: number;
  readonly end: number;
  /** False where a letter differs. */
  readonly exact: boolean;
}

export interface LexiconOptions {
  /** Terms never match a part of a word, as they otherwise do in compounds and where spaces were lost. */
  readonly wholeWords?: boolean;
  /** Terms of this many letters or more may have one letter wrong, missing or extra. */
  readonly fuzzyFrom?: number;
}

interface Entry<Tag> {
  readonly key: string;
  readonly term: string;
  readonly tags: Tag[];
}

/** A text's letters run together, with where each stands and where its words begin. */
interface Letters {
  readonly key: string;
  readonly offsets: readonly number[];
  readonly breaks: readonly boolean[];
}

/** Characters that OCR mixes up count as one. */
const LOOKALIKES: Readonly<Record<string, string>> = { i: 'l', '1': 'l', '0': 'o', '5': 's', m: 'n' };
const WORD = /(?:[a-z]|(?<=[a-z])[015](?![\d%]|[.,]\d)|(?<![\d.,])[015](?=[a-z]{2}))+/g;
const MOST_WORDS_IN_TERM = 4;

function lettersOf(folded: string): Letters {
  let key = '';
  const offsets: number[] = [];
  const breaks: boolean[] = [];
  for (const { 0: word, index } of folded.matchAll(WORD)) {
    for (let at = 0; at < word.length; at++) {
      key += LOOKALIKES[word.charAt(at)] ?? word.charAt(at);
      offsets.push(index + at);
      breaks.push(at === 0);
    }
  }
  breaks.push(true);
  return { key, offsets, breaks };
}

/** The same for two spellings that differ only in case, accents, spacing and lookalike letters. */
export function looseKey(text: string): string {
  return lettersOf(fold(text)).key;
}

function withOneLess(key: string): string[] {
  return [key, ...Array.from(key, (_, at) => key.slice(0, at) + key.slice(at + 1))];
}

/** Finds the terms of a table in text as OCR leaves it. The time grows with the text, not with the table. */
export class Lexicon<Tag extends string> {
  private readonly byOpening = new Map<string, Entry<Tag>[]>();
  private readonly nearMisses = new Map<string, Entry<Tag>>();
  private readonly wholeWords: boolean;
  private readonly fuzzyFrom: number;

  /** Each tag's terms are parted by commas. */
  constructor(table: Readonly<Record<Tag, string>>, { wholeWords = false, fuzzyFrom = 6 }: LexiconOptions = {}) {
    this.wholeWords = wholeWords;
    this.fuzzyFrom = fuzzyFrom;
    for (const [tag, terms] of Object.entries<string>(table)) {
      for (const term of terms.split(',')) this.add(term.trim(), tag as Tag);
    }
    for (const entries of this.byOpening.values()) entries.sort((one, other) => other.key.length - one.key.length);
  }

  private add(term: string, tag: Tag): void {
    const key = looseKey(term);
    const entries = this.byOpening.get(key.slice(0, 2)) ?? [];
    const known = entries.find((entry) => entry.key === key);
    if (known && !known.tags.includes(tag)) known.tags.push(tag);
    if (known || key.length < 2) return;
    const entry = { key, term, tags: [tag] };
    this.byOpening.set(key.slice(0, 2), [...entries, entry]);
    if (key.length >= this.fuzzyFrom) for (const variant of withOneLess(key)) this.nearMisses.set(variant, entry);
  }

  /** The shorter a term is, the more of it must coincide with the edges of words. */
  private exactAt({ key, breaks }: Letters, at: number): Entry<Tag> | undefined {
    return this.byOpening.get(key.slice(at, at + 2))?.find((entry) => {
      if (!key.startsWith(entry.key, at)) return false;
      const edges = Number(breaks[at]) + Number(breaks[at + entry.key.length]);
      if (this.wholeWords || entry.key.length < 4) return edges === 2;
      return edges > 0 || entry.key.length > 7;
    });
  }

  private nearMissAt({ key, breaks }: Letters, at: number, longerThan: number): [Entry<Tag>, number] | undefined {
    if (!breaks[at] || this.nearMisses.size === 0) return undefined;
    let best: [Entry<Tag>, number] | undefined;
    for (let [length, words] = [1, 0]; length < 28 && words < MOST_WORDS_IN_TERM; length++) {
      if (!breaks[at + length]) continue;
      words++;
      if (length < this.fuzzyFrom || length <= longerThan) continue;
      for (const variant of withOneLess(key.slice(at, at + length))) {
        const entry = this.nearMisses.get(variant);
        if (entry && entry.key.length > longerThan) best = [entry, length];
      }
    }
    return best;
  }

  /** The terms in folded text from left to right, the longest at each place, none overlapping. */
  find(folded: string): Match<Tag>[] {
    const letters = lettersOf(folded);
    const matches: Match<Tag>[] = [];
    for (let at = 0; at < letters.key.length; ) {
      const exact = this.exactAt(letters, at);
      // A near miss beats an exact term only by being much longer: "totalt belopp" misread, against "total".
      const near = this.nearMissAt(letters, at, exact ? exact.key.length + 2 : 0);
      const [entry, length] = near ?? [exact, exact?.key.length ?? 1];
      const [start = 0, last = 0] = [letters.offsets[at], letters.offsets[at + length - 1]];
      for (const tag of entry?.tags ?? []) {
        matches.push({ tag, term: entry?.term ?? '', start, end: last + 1, exact: !near });
      }
      at += length;
    }
    return matches;
  }
}

export function hasTag<Tag>(matches: readonly Match<Tag>[], ...tags: NoInfer<Tag>[]): boolean {
  return matches.some(({ tag }) => tags.includes(tag));
}
