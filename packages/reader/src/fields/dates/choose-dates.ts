import { daysBetween, type IsoDate } from '@bookkeeping/ledger/dates';
import { sum } from '@bookkeeping/ledger/money';
import type { Finding } from '../findings.ts';
import { headingAbove, labelBefore } from '../text/labels.ts';
import { hasTag } from '../text/lexicon.ts';
import { type Sheet, spanOf } from '../text/sheet.ts';
import { DATE_WORDS, type DateTag } from '../words/date-words.ts';
import { type DateMention, dateMentionsIn, type Order } from './date-mentions.ts';

export interface DateContext {
  readonly country: string;
  readonly today: IsoDate;
  /** A reminder quotes the invoice's date, which is not its own. */
  readonly isReminder: boolean;
}

export interface Dates {
  readonly date?: Finding<IsoDate>;
  readonly dueDate?: Finding<IsoDate>;
}

interface Labelled extends DateMention {
  readonly tag?: DateTag;
}

const WEIGHTS: Record<DateTag, number> = { issued: 8, date: 4, ordered: 1.2, due: 0.2, other: 0.1 };
const [UNLABELLED, IN_A_LIST, WITH_TIME] = [2, 0.5, 2];
const MOST_MENTIONS = 200;
const CLEARLY_READ = 0.9;

function labelled(sheet: Sheet): Labelled[] {
  const mentions = sheet.flatMap((line) =>
    dateMentionsIn(line).map((mention, index, all): Labelled => {
      const [before, after] = [all[index - 1], all[index + 1]];
      const joins = (from: number, to: number): boolean => /^ ?(?:-|till|to|bis) ?$/.test(line.folded.slice(from, to));
      if ((before && joins(before.end, mention.start)) || (after && joins(mention.end, after.start)))
        return { ...mention, tag: 'other' };
      const left = labelBefore(mention, before?.end ?? 0, DATE_WORDS);
      const words = left.length > 0 ? left : DATE_WORDS.find(headingAbove(sheet, mention)?.folded ?? '');
      const tag = (['due', 'issued', 'other', 'ordered', 'date'] as const).find((one) => hasTag(words, one));
      // A bare number is a date only right after the word for it: "Faktura 240312" is an invoice number.
      const isNamed =
        words.some(({ term }) => /dat|dag/.test(term)) &&
        !/\d/.test(line.folded.slice(Math.max(0, mention.start - 4), mention.start));
      return { ...mention, tag, isBare: mention.isBare && !isNamed };
    }),
  );
  return mentions.filter(({ isBare, hasTime }) => !isBare || hasTime).slice(0, MOST_MENTIONS);
}

function habit(order: Order, { separator }: DateMention, country: string): number {
  if (country === 'US') return order === 'mdy' ? 1 : 0.08;
  if (order === 'mdy') return separator === '/' ? 0.05 : 0.01;
  if (country !== 'SE') return order === 'dmy' ? 1 : 0.05;
  if (separator === '.' || separator === '/') return order === 'dmy' ? 1 : 0.7;
  return order === 'ymd' ? 1 : 0.2;
}

/** People book what is recent, and seldom what lies ahead. */
function plausibility(date: IsoDate, today: IsoDate): number {
  const age = daysBetween(date, today) / 365;
  return age < -0.25 ? 0.01 : 1 / (1 + (Math.max(0, age) / 2) ** 2);
}

/** Each reading's share of its mention. A day that is printed plainly elsewhere settles the order. */
function shares(
  mention: DateMention,
  plain: ReadonlySet<IsoDate>,
  { country, today }: DateContext,
): [IsoDate, number][] {
  const odds = mention.readings.map(
    ({ date, order }) => habit(order, mention, country) * plausibility(date, today) * (plain.has(date) ? 200 : 1),
  );
  return mention.readings
    .map(({ date }, index): [IsoDate, number] => [date, (odds[index] ?? 0) / sum(odds)])
    .sort((one, other) => other[1] - one[1]);
}

function weightOf({ tag, hasTime, line, end }: Labelled, { isReminder }: DateContext): number {
  const headsItem = !hasTime && /[a-z]{3}.*\d[.,]\d\d/.test(line.folded.slice(end)) && line.origin !== 'plainText';
  if (headsItem && tag !== 'issued') return IN_A_LIST;
  if (tag === 'issued' && isReminder) return 1;
  const weight = tag ? WEIGHTS[tag] : UNLABELLED;
  return weight + (hasTime && weight > 1 ? WITH_TIME : hasTime ? 0.6 : 0);
}

export function chooseDates(sheet: Sheet, context: DateContext): Dates {
  const mentions = labelled(sheet);
  const plain = new Set(
    mentions.flatMap(({ readings }) => (readings.length === 1 ? readings.map(({ date }) => date) : [])),
  );
  const votes = new Map<IsoDate, { weight: number; mention: Labelled }[]>();
  for (const mention of mentions) {
    for (const [date, share] of shares(mention, plain, context)) {
      const weight = weightOf(mention, context) * share * (plausibility(date, context.today) > 0.01 ? 1 : 0.4);
      votes.set(
        date,
        [...(votes.get(date) ?? []), { weight, mention }].sort((one, other) => other.weight - one.weight),
      );
    }
  }
  const [first, ...rest] = [...votes]
    .map(([date, all]) => ({ date, all, score: sum(all.map(({ weight }, index) => weight / 2 ** index)) }))
    .sort((one, other) => other.score - one.score);
  const mention = first?.all[0]?.mention;
  if (!first || !mention) return {};

  const span = spanOf(mention);
  const isAmbiguous = (shares(mention, plain, context).find(([date]) => date !== first.date)?.[1] ?? 0) > 0.2;
  const isFaint = first.all.length === 1 && (span?.confidence ?? 0) < CLEARLY_READ;
  const isContested = (rest[0]?.score ?? 0) > first.score * 0.7;
  const isUnlikely = first.score < 1.5 || daysBetween(context.today, first.date) > 90;
  const dues = mentions
    .filter(({ tag }) => tag === 'due')
    .map((due) => ({ value: shares(due, plain, context)[0]?.[0] ?? '', place: spanOf(due)?.place }))
    .filter(({ value }) => value >= first.date)
    .sort((one, other) => other.value.localeCompare(one.value));
  return {
    date: {
      value: first.date,
      place: span?.place,
      doubtful: isAmbiguous || isFaint || isContested || isUnlikely,
      others: rest.filter(({ score }) => score > first.score / 10).map(({ date }) => date),
    },
    dueDate: dues[0],
  };
}
