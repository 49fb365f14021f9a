import { periodKey } from '@bookkeeping/ledger/dates';
import type { Entry } from '@bookkeeping/ledger/entry/entry';
import { sql } from 'drizzle-orm';
import type { Writing } from '../books.ts';
import { selectRows } from '../storage/bulk.ts';

type Line = [year: string, device: string, highest: number, given: number, count: number];

/** Gathers what a batch of records adds to each series. */
export class SeriesChanges {
  readonly #lines = new Map<string, Line>();

  #line(entry: Entry, device: string): Line {
    const year = periodKey(entry.year);
    const line = this.#lines.get(year + device) ?? [year, device, 0, 0, 0];
    this.#lines.set(year + device, line);
    return line;
  }

  gave(entry: Entry, device: string, firstNumber: number): void {
    const line = this.#line(entry, device);
    line[2] = Math.max(line[2], firstNumber + entry.postings.length - 1);
    line[3] += entry.postings.length;
  }

  /** The entry's rows come to lie under the series, or with -1 leave it. */
  carries(entry: Entry, device: string | null | undefined, sign: 1 | -1): void {
    if (device) this.#line(entry, device)[4] += sign * entry.postings.length;
  }

  async save({ db, companyId }: Writing): Promise<void> {
    if (this.#lines.size === 0) return;
    await db.run(sql`
      insert into series (company, year, device, highest, given, count) ${selectRows([...this.#lines.values()], companyId)}
      on conflict do update set highest = max(highest, excluded.highest), given = given + excluded.given,
        count = count + excluded.count`);
  }
}
