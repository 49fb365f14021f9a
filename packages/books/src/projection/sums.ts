import type { IsoDate } from '@bookkeeping/ledger/dates';
import { idChecksum } from '@bookkeeping/ledger/entry/coverage';
import { type Entry, statedOpening } from '@bookkeeping/ledger/entry/entry';
import { affectsVat, type Posting } from '@bookkeeping/ledger/entry/posting';
import { sql } from 'drizzle-orm';
import type { Writing } from '../books.ts';
import { inParts, selectRows } from '../storage/bulk.ts';

type Total = [
  date: IsoDate,
  account: number,
  vatBox: string,
  kind: string,
  amount: number,
  vatBase: number,
  rows: number,
];
type Day = [date: IsoDate, count: number, checksum: number, vatCount: number, vatChecksum: number];

export function totalsOf(postings: readonly Posting[], sign = 1): Total[] {
  const totals = new Map<string, Total>();
  for (const { date, kind, rows } of postings) {
    for (const { account, vatBox = '', amount, vatBase = amount } of rows) {
      const key = `${date}${account}${vatBox}${kind}`;
      let total = totals.get(key);
      if (!total) {
        total = [date, account, vatBox, kind, 0, 0, 0];
        totals.set(key, total);
      }
      total[4] += sign * amount;
      total[5] += sign * vatBase;
      total[6] += sign;
    }
  }
  return [...totals.values()];
}

function daysOf(entries: readonly Entry[], sign: number): Day[] {
  const days = new Map<IsoDate, Day>();
  const cover = (date: IsoDate, id: string, vat: boolean): void => {
    const day = days.get(date) ?? [date, 0, 0, 0, 0];
    const checksum = sign * idChecksum(id);
    days.set(date, [date, day[1] + sign, day[2] + checksum, day[3] + (vat ? sign : 0), day[4] + (vat ? checksum : 0)]);
  };
  for (const { id, year, act, postings } of entries) {
    for (const posting of postings) cover(posting.date, posting.id, affectsVat(posting));
    // Opening balances that come or go change a closed year's figures as much as a verification does.
    if (statedOpening(act) || act.kind === 'undo') cover(year.start, id, false);
  }
  return [...days.values()];
}

export async function addSums({ db, companyId }: Writing, entries: readonly Entry[], sign: 1 | -1): Promise<void> {
  const postings = entries.flatMap((entry) => entry.postings);
  for (const part of inParts(totalsOf(postings, sign))) {
    await db.run(sql`
      insert into totals (company, date, account, vat_box, kind, amount, vat_base, rows) ${selectRows(part, companyId)}
      on conflict do update set amount = amount + excluded.amount, vat_base = vat_base + excluded.vat_base,
        rows = rows + excluded.rows`);
  }
  if (sign < 0) await db.run(sql`delete from totals where company = ${companyId} and rows = 0`);
  for (const part of inParts(daysOf(entries, sign))) {
    await db.run(sql`
      insert into days (company, date, count, checksum, vat_count, vat_checksum) ${selectRows(part, companyId)}
      on conflict do update set count = count + excluded.count, checksum = checksum + excluded.checksum,
        vat_count = vat_count + excluded.vat_count, vat_checksum = vat_checksum + excluded.vat_checksum`);
  }
}
