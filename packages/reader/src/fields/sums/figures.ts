import { countLetters } from '../text/fold.ts';
import { headingAbove, labelBefore } from '../text/labels.ts';
import { hasTag, type Match } from '../text/lexicon.ts';
import type { Line, Sheet } from '../text/sheet.ts';
import { AMOUNT_WORDS, type AmountTag } from '../words/amount-words.ts';
import { CURRENCY_PATTERN } from '../words/currencies.ts';
import { type Amount, amountsIn } from './amounts.ts';

export type Role = Exclude<AmountTag, 'including' | 'excluding' | 'received' | 'unrelated'> | 'vatOrGross';

/** An amount with what its label says that it is. */
export interface Figure extends Amount {
  readonly role?: Role;
  /** From 0 to 1: how surely the label belongs to this amount. */
  readonly sureness: number;
  /** The heading's own text, where the label stands above. */
  readonly heading?: string;
}

type Label = readonly Match<AmountTag>[];

/** Of several words in one label, the earliest here decides: "Total rabatt" is a discount. */
const PRECEDENCE = [
  'aside',
  'rounding',
  'refund',
  'settlement',
  'tip',
  'change',
  'balance',
  'due',
  'net',
  'gross',
  'subtotal',
  'swish',
  'cash',
  'card',
  'total',
  'paid',
  'amount',
] as const satisfies readonly Role[];

const CURRENCIES = new RegExp(CURRENCY_PATTERN, 'g');
const MOST_FIGURES = 1500;

function roleOf(label: Label): Role | undefined {
  const has = (...tags: AmountTag[]): boolean => hasTag(label, ...tags);
  const including = label.findIndex(({ tag }) => tag === 'including');
  const namesSum = hasTag(
    label.slice(0, Math.max(0, including)),
    'due',
    'total',
    'subtotal',
    'amount',
    'paid',
    'refund',
  );
  if (namesSum && !has('aside', 'settlement')) return has('refund') ? 'refund' : 'gross';
  if (has('vat', 'tax') && !has('aside')) {
    if (has('excluding', 'net')) return 'net';
    if (label[0]?.tag === 'including') return 'vatOrGross';
    return has('vat') ? 'vat' : 'tax';
  }
  if (has('excluding') && has('total', 'amount', 'subtotal')) return 'net';
  return PRECEDENCE.find((role) => has(role)) ?? (has('received') ? 'cash' : undefined);
}

export function wordingOf(text: string): number {
  return countLetters(text.replace(CURRENCIES, ''));
}

type Labelling = Pick<Figure, 'role' | 'sureness' | 'heading'>;

function labelling(label: Label, sureness: number, heading?: string): Labelling | undefined {
  const role = roleOf(label);
  return role && { role, sureness: label.some(({ exact }) => exact) ? sureness : sureness * 0.7, heading };
}

/** Curled paper and large type put a label and its amount on different lines. */
function strayLabel(line: Line | undefined, amounts: readonly Amount[] | undefined): Labelling | undefined {
  if (!line || amounts?.some(({ whole }) => !whole) || line.cells.length > 2) return undefined;
  return labelling(labelBefore({ line, start: line.text.length, end: line.text.length }, 0, AMOUNT_WORDS), 0.7);
}

function figuresOn(sheet: Sheet, line: Line, amounts: readonly (readonly Amount[])[]): Figure[] {
  const own = amounts[line.row] ?? [];
  const isBare = wordingOf(line.folded) < 4;
  const largest = Math.max(...own.map(({ value }) => value));
  const figures: Figure[] = [];
  for (const amount of own) {
    const previous = figures.at(-1);
    const from = previous?.end ?? 0;
    const heading = headingAbove(sheet, amount);
    const above = heading && labelling(AMOUNT_WORDS.find(heading.folded), 0.9, heading.folded);
    // "Summa" over the first of the items heads a column, and is no sum.
    const headsItems = !isBare && (above?.role === 'total' || above?.role === 'amount' || above?.role === 'card');
    const sameRow = previous?.role && !previous.heading && wordingOf(line.folded.slice(from, amount.start)) < 3;
    const found =
      labelling(labelBefore(amount, from, AMOUNT_WORDS), 1) ??
      (sameRow ? { role: previous.role, sureness: 1 } : undefined) ??
      (headsItems ? undefined : above) ??
      (isBare && own.length === 1
        ? (strayLabel(sheet[line.row - 1], amounts[line.row - 1]) ??
          strayLabel(sheet[line.row + 1], amounts[line.row + 1]))
        : undefined);
    const isLesser = !found?.heading && amount.value < largest && !amount.currency && found?.role !== 'vat';
    const sureness = (found?.sureness ?? 0) * (isLesser ? 0.4 : 1) * (amount.whole && !amount.currency ? 0.4 : 1);
    figures.push({ ...amount, ...found, sureness });
  }
  return figures.filter(
    ({ whole, currency, role }) => !whole || currency || role === 'due' || role === 'total' || role === 'vat',
  );
}

export function figuresOf(sheet: Sheet): Figure[] {
  const amounts = sheet.map(amountsIn);
  const figures = sheet.flatMap((line) => figuresOn(sheet, line, amounts));
  figures.splice(MOST_FIGURES / 2, Math.max(0, figures.length - MOST_FIGURES));
  return figures;
}

export function withRole(figures: readonly Figure[], ...roles: Role[]): Figure[] {
  return figures.filter(({ role }) => role !== undefined && roles.includes(role));
}
