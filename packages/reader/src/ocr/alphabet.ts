export interface LineReading {
  readonly text: string;
  /** The mean chance of its characters. */
  readonly confidence: number;
  /** The chance of the least certain of them, spaces aside. */
  readonly weakest: number;
}

export interface Alphabet {
  /** Which of the model's classes are kept. The first is the blank between characters. */
  readonly classes: readonly number[];
  readonly characters: readonly string[];
}

const LATIN = /^[ -~À-ÿ£€]?$/;

/** The model knows 6,600 Chinese characters too. Its full-width punctuation is kept, since it often picks that. */
export function latinAlphabet(dictionary: string): Alphabet {
  const all = ['', ...dictionary.split('\n'), ' '].map((character) => character.normalize('NFKC'));
  const classes = all.flatMap((character, index) => (LATIN.test(character) ? [index] : []));
  return { classes, characters: classes.map((index) => all[index] ?? '') };
}

/** The likeliest class of each column, without blanks and repeats. `stride` is the floats from column to column. */
export function decodeLine(chances: Float32Array, stride: number, { characters }: Alphabet): LineReading {
  const read: { character: string; chance: number }[] = [];
  let previous = '';
  for (let at = 0; at < chances.length; at += stride) {
    let best = 0;
    for (let index = 1; index < characters.length; index++) {
      if ((chances[at + index] ?? 0) > (chances[at + best] ?? 0)) best = index;
    }
    const [character, chance, last] = [characters[best] ?? '', chances[at + best] ?? 0, read.at(-1)];
    if (character !== '' && character !== previous) read.push({ character, chance });
    else if (character !== '' && last) last.chance = Math.max(last.chance, chance);
    previous = character;
  }
  const marks = read.filter(({ character }) => character !== ' ').map(({ chance }) => chance);
  return {
    text: read
      .map(({ character }) => character)
      .join('')
      .trim(),
    confidence: marks.reduce((sum, chance) => sum + chance, 0) / Math.max(1, marks.length),
    weakest: marks.length === 0 ? 0 : Math.min(...marks),
  };
}
