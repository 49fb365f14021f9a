/** The letters that the main model cannot write, and what it writes in their place. */
const STAND_INS: Readonly<Record<string, string>> = {
  å: 'aäáàāǎ&d',
  ä: 'aáàāǎ&',
  ö: 'oóòōǒ06dü',
  Å: 'Aä',
  Ä: 'Aä',
  Ö: 'O0o6D',
  é: 'eè',
  É: 'E',
  '€': 'EeC',
};
const MARKED_LETTER = /[åäöÅÄÖ]/;
const LETTER = /\p{L}/u;

const plain = (character: string): string => character.normalize('NFD').charAt(0).toLowerCase();
const standsFor = (read: string, spelt: string): boolean =>
  (STAND_INS[spelt]?.includes(read) ?? false) || (spelt in STAND_INS && plain(read) === plain(spelt));
const alike = (read: string, spelt: string): boolean => plain(read) === plain(spelt) || standsFor(read, spelt);

type Pair = readonly [read: string, spelt: string];

/** The two texts side by side with the fewest edits; an empty string marks a gap. */
function align(read: string, spelt: string): Pair[] {
  const columns = spelt.length + 1;
  const costs = new Uint16Array((read.length + 1) * columns);
  const cost = (i: number, j: number): number => (i < 0 || j < 0 ? Infinity : (costs[i * columns + j] ?? 0));
  const swap = (i: number, j: number): number => {
    const [a, b] = [read.charAt(i - 1), spelt.charAt(j - 1)];
    return cost(i - 1, j - 1) + (alike(a, b) ? 0 : a === ' ' || b === ' ' ? 5 : 3);
  };
  for (let i = 0; i <= read.length; i++) {
    for (let j = i === 0 ? 1 : 0; j < columns; j++) {
      costs[i * columns + j] = Math.min(swap(i, j), cost(i - 1, j) + 2, cost(i, j - 1) + 2);
    }
  }
  const pairs: Pair[] = [];
  for (let [i, j] = [read.length, spelt.length]; i > 0 || j > 0; ) {
    if (cost(i, j) === swap(i, j)) pairs.push([read.charAt(--i), spelt.charAt(--j)]);
    else if (cost(i, j) === cost(i - 1, j) + 2) pairs.push([read.charAt(--i), '']);
    else pairs.push(['', spelt.charAt(--j)]);
  }
  return pairs.reverse();
}

/** The main reading with the marked letters and the spaces of a second one. Numbers never change. */
export function lendLetters(read: string, spelt: string): string {
  const pairs = align(read, spelt);
  if (pairs.filter(([a, b]) => alike(a, b)).length < read.length / 2) return read;
  let [text, position] = ['', 0];
  for (const [a, b] of pairs) {
    const [before, after] = [read.charAt(position - 1), read.charAt(position + a.length)];
    const inWord = (LETTER.test(before) || LETTER.test(after)) && !/\d/.test(before + after);
    if (a === '') text += (b === ' ' && LETTER.test(before + after)) || (MARKED_LETTER.test(b) && inWord) ? b : '';
    else if (!standsFor(a, b) || (/\d/.test(a) && !inWord)) text += a;
    else text += /[A-Z]/.test(a) && /\p{Lu}/u.test(before + after) ? b.toUpperCase() : b;
    position += a.length;
  }
  return text.replace(/ +/g, ' ').trim();
}
