import type { Origin, Verification } from '../entry/posting.ts';
import { textSkeleton, textWithCounterparty } from './texts.ts';
import type { Incoming } from './verification.ts';

export interface Pair {
  readonly incoming: Incoming;
  readonly booked: Verification;
}

export interface Matches {
  /** Not in the books, in the file's order. */
  readonly fresh: readonly Incoming[];
  /** In the books under the same series and number. */
  readonly known: number;
  /** In the books with the same date, text and rows, but under another series or without a number. */
  readonly renumbered: readonly Pair[];
  /** In the books under the same series and number, with another date or other rows. */
  readonly changed: readonly Pair[];
}

type Reference = Pick<Origin, 'series' | 'number'>;

const isNumbered = ({ number }: Reference): boolean => Number(number) !== 0;
const referenceKey = ({ series, number }: Reference): string => `${textSkeleton(series)} ${number.replace(/^0+/, '')}`;
const ownReference = ({ series, number }: Verification): Reference => ({ series, number: String(number) });

/** A verification's date and rows, in whatever order the rows come. */
export function figuresKey({ date, rows }: Pick<Incoming, 'date' | 'rows'>): string {
  const amounts = rows.filter((row) => row.amount !== 0).map((row) => `${row.account}:${row.amount}`);
  return `${date} ${amounts.sort().join()}`;
}

function textKeys(booked: Verification): string[] {
  return [textSkeleton(booked.text), textSkeleton(textWithCounterparty(booked))];
}

/**
 * Tells which of a year's verifications the books have. Each booked one answers for one in the file at most, so
 * two equal purchases stay two. `wholeYear` says that the file is a year's export, not a batch from a till or a
 * payroll, which may start again from 1 each time.
 */
export function matchVerifications(
  file: readonly Incoming[],
  books: readonly Verification[],
  wholeYear: boolean,
): Matches {
  let fresh = file;
  const taken = new Set<Verification>();

  function pairUp(keysOf: (booked: Verification) => string[], keyOf: (incoming: Incoming) => string[]): Pair[] {
    const waiting = new Map<string, Verification[]>();
    for (const booked of books.filter((one) => !taken.has(one)).reverse()) {
      for (const key of keysOf(booked)) waiting.get(key)?.push(booked) ?? waiting.set(key, [booked]);
    }
    const take = (key: string): Verification | undefined => {
      const list = waiting.get(key);
      let booked = list?.pop();
      while (booked && taken.has(booked)) booked = list?.pop();
      return booked;
    };
    const pairs: Pair[] = [];
    if (waiting.size === 0) return pairs;
    fresh = fresh.filter((incoming) => {
      const booked = keyOf(incoming).reduce<Verification | undefined>((found, key) => found ?? take(key), undefined);
      if (booked) pairs.push({ incoming, booked });
      if (booked) taken.add(booked);
      return !booked;
    });
    return pairs;
  }

  const sameFigures = (incoming: Incoming): string[] => [
    `${referenceKey(incoming.origin)} ${figuresKey(incoming)} ${isNumbered(incoming.origin) ? '' : textSkeleton(incoming.text)}`,
  ];
  const byOrigin = pairUp(
    (booked) => (booked.origin ? sameFigures({ ...booked, origin: booked.origin, line: 0 }) : []),
    sameFigures,
  );
  const byOwnNumber = pairUp((booked) => [`${referenceKey(ownReference(booked))} ${figuresKey(booked)} `], sameFigures);

  // Two numbers in one series of one program are two verifications, however alike they are.
  const fileSeries = new Set(fresh.filter(({ origin }) => isNumbered(origin)).map(({ origin }) => origin.series));
  const renumbered = pairUp(
    (booked) =>
      booked.origin && isNumbered(booked.origin) && fileSeries.has(booked.origin.series) && !wholeYear
        ? []
        : textKeys(booked).map((text) => `${figuresKey(booked)} ${text}`),
    (incoming) => [`${figuresKey(incoming)} ${textSkeleton(incoming.text)}`],
  );

  // A corrected verification has handed its number on to its right version.
  const superseded = new Set(books.flatMap((booked) => (booked.origin ? (booked.corrects ?? []) : [])));
  const sameSource = wholeYear || byOrigin.some(({ incoming }) => isNumbered(incoming.origin));
  const changed = pairUp(
    (booked) => {
      if (superseded.has(booked.id)) return [];
      const { origin } = booked;
      const references = [...(origin ? [origin] : []), ownReference(booked)].filter(isNumbered).map(referenceKey);
      const alike = references.flatMap((key) => textKeys(booked).map((text) => `${key} ${booked.date} ${text}`));
      return sameSource && origin && isNumbered(origin) ? [...alike, referenceKey(origin)] : alike;
    },
    ({ origin, date, text }) => [`${referenceKey(origin)} ${date} ${textSkeleton(text)}`, referenceKey(origin)],
  );
  return { fresh, known: byOrigin.length + byOwnNumber.length, renumbered, changed };
}
