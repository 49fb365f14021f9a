import type { IsoDate } from '../dates.ts';
import type { Origin } from '../entry/posting.ts';
import type { Row } from '../entry/row.ts';

/** A verification from another program, before its kind and its VAT boxes are known. */
export interface Incoming {
  /** Its line in the file, which is the one thing sure to tell it from the others. */
  readonly line: number;
  readonly origin: Origin;
  readonly date: IsoDate;
  readonly text: string;
  readonly rows: readonly Row[];
}

/** "A 3", as the other program showed it, or the date when it had no number. */
export function nameOf({ series, number, date }: Pick<Origin, 'series' | 'number'> & Pick<Incoming, 'date'>): string {
  return number === '' ? date : `${series} ${number}`.trim();
}

export function between(account: number, first: number, last: number): boolean {
  return account >= first && account <= last;
}
