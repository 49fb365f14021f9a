import { type IsoDate, isIsoDate } from '@bookkeeping/ledger/dates';
import type { Line, Stretch } from '../text/sheet.ts';
import { MONTHS } from '../words/date-words.ts';

export type Order = 'ymd' | 'dmy' | 'mdy';

/** A printed date, with each day that it could mean. */
export interface DateMention extends Stretch {
  readonly readings: readonly { readonly date: IsoDate; readonly order: Order }[];
  readonly separator: string;
  /** Digits that may as well be a number of another kind, unless a label or a time goes with them. */
  readonly isBare: boolean;
  readonly hasTime: boolean;
}

interface Form {
  readonly pattern: RegExp;
  readonly orders: readonly Order[];
  readonly isBare?: boolean;
}

const MONTH = `(${[...MONTHS.keys()].sort((one, other) => other.length - one.length).join('|')})`;
const YEAR = '(20\\d\\d)';
const MARK = ' ?[-./] ?';
/** OCR often runs the time into the date. */
const END = '(?=\\d\\d?[:.]\\d\\d|\\D|$)';
const SHORT_END = '(?=\\d\\d:\\d\\d|[^\\d,:]|[,:](?!\\d)|$)(?![-./]\\d)';
const TIME_AFTER = /^\D{0,8}[012]?\d ?[:.] ?[0-5]\d|^ [012]\d[0-5]\d[0-5]\d\b/;
const TIME_BEFORE = /[012]?\d:[0-5]\d\D{0,4}$/;

const form = (source: string, orders: readonly Order[], isBare?: boolean): Form => ({
  pattern: new RegExp(source, 'g'),
  orders,
  isBare,
});

/** The plainest first: what one form has taken, the next ones do not see. */
const FORMS: readonly Form[] = [
  form(`${YEAR}${MARK}([01]\\d)${MARK}([0-3]\\d)`, ['ymd']),
  form(`(?<!\\d)${YEAR}[-./](\\d\\d?)[-./](\\d\\d?)(?!\\d)`, ['ymd']),
  form(`([0-3]?\\d)${MARK}([0-3]?\\d)${MARK}${YEAR}${END}`, ['dmy', 'mdy']),
  form(`(?<!\\d)(\\d\\d?)(?:st|nd|rd|th|er|:[ae])?[-./ ]{0,2}(?:de |of )?${MONTH}[-./, ]{0,2}(?:de )?${YEAR}`, ['dmy']),
  form(`${MONTH}\\.? ?(\\d\\d?)(?:st|nd|rd|th)?[,. ]{1,2}${YEAR}`, ['mdy']),
  form(`(?<!\\d)${YEAR}[- ]${MONTH}[-. ]{1,2}(\\d\\d?)(?!\\d)`, ['ymd']),
  form(`(?<!\\d)(\\d\\d?)[-./ ]{0,2}${MONTH}[-./' ]{0,2}(\\d\\d)${SHORT_END}`, ['dmy']),
  form(`${MONTH} ?(\\d\\d?) ?' ?(\\d\\d)${SHORT_END}`, ['mdy']),
  form(`(?<!\\d[-./]?)(\\d\\d?)[-./](\\d\\d?)[-./](\\d\\d)${SHORT_END}`, ['ymd', 'dmy', 'mdy']),
  form(`(?<!\\d)([0-3]\\d) ([01]\\d) ?${YEAR}${END}`, ['dmy']),
  form(`(?<!\\d)${YEAR} ?([01]\\d) ?([0-3]\\d)${END}`, ['ymd'], true),
  form(`(?<!\\d)([0-3]\\d)([01]\\d)${YEAR}${END}`, ['dmy'], true),
  form(`(?<![\\d-])(\\d\\d) ?([01]\\d) ?(\\d\\d)${SHORT_END}`, ['ymd', 'dmy'], true),
];

function dateIn(parts: readonly string[], order: Order): IsoDate | undefined {
  const [year = '', month = '', day = ''] = [...'ymd'].map((part) => parts[order.indexOf(part)]);
  const date = `${year.padStart(4, '20')}-${String(MONTHS.get(month) ?? month).padStart(2, '0')}-${day.padStart(2, '0')}`;
  return year.length > 1 && isIsoDate(date) ? date : undefined;
}

export function dateMentionsIn(line: Line): DateMention[] {
  if (!/\d\d/.test(line.folded)) return [];
  let text = line.folded.replace(/(?<=\d[-./]?)o(?=[-./]?\d)/g, '0');
  const mentions: DateMention[] = [];
  for (const { pattern, orders, isBare = false } of FORMS) {
    text = text.replace(pattern, (all: string, one: string, two: string, three: string, start: number) => {
      const readings = orders.flatMap((order) => {
        const date = dateIn([one, two, three], order);
        return date ? [{ date, order }] : [];
      });
      if (readings.length === 0) return all;
      const end = start + all.length;
      const hasTime =
        TIME_AFTER.test(line.folded.slice(end, end + 16)) ||
        TIME_BEFORE.test(line.folded.slice(Math.max(0, start - 12), start));
      mentions.push({ line, start, end, readings, separator: /[-./]/.exec(all)?.[0] ?? '', isBare, hasTime });
      return '#'.repeat(all.length);
    });
  }
  return mentions.sort((one, other) => one.start - other.start);
}
