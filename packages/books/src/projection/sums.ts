import type { IsoDate } from '@bookkeeping/ledger/dates';
import { idChecksum } from '@bookkeeping/ledger/entry/coverage';
import { type Entry, statedOpening } from '@bookkeeping/ledger/entry/entry';
import { affectsVat, type Posting } from '@bookkeeping/ledger/entry/posting';
import { sql } from 'drizzle-orm';
import type { Writing } from '../books.ts';
import { selectRows } from '../storage/bulk.ts';

type Total = [date: IsoDate, account: number, vatBox: string, kind: string, amount: number, vatBase: number];
type Day = [date: IsoDate, count: number, checksum: number, vatCount: number, vatChecksum: number];

export function totalsOf(postings: readonly Posting[]): Total[] {
  const totals = new Map<string, Total>();
  for (const { date, kind, rows } of postings) {
    for (const { account, vatBox = '', amount, vatBase = amount } of rows) {
      const key = `${date}${account}${vatBox}${kind}`;
      const total = totals.get(key);
      if (total) {
        total[4] += amount;
        total[5] += vatBase;
      } else totals.set(key, [date, account, vatBox, kind, amount, vatBase]);
    }
  }
  return [...totals.values()];
}

function daysOf(entry: Entry): Day[] {
  const days = new Map<IsoDate, Day>();
  const cover = (date: IsoDate, id: string, vat: boolean): void => {
    const day = days.get(date) ?? [date, 0, 0, 0, 0];
    const checksum = idChecksum(id);
    days.set(date, [date, day[1] + 1, day[2] + checksum, day[3] + Number(vat), day[4] + (vat ? checksum : 0)]);
  };
  for (const posting of entry.postings) cover(posting.date, posting.id, affectsVat(posting));
  // New opening balances change a closed year's figures as much as a verification does.
  if (statedOpening(entry.act)) cover(entry.year.start, entry.id, false);
  return [...days.values()];
}

export async function applySums({ db, companyId }: Writing, entry: Entry): Promise<void> {
  const totals = totalsOf(entry.postings);
  if (totals.length > 0) {
    await db.run(sql`
      insert into totals (company, date, account, vat_box, kind, amount, vat_base) ${selectRows(companyId, totals)}
      on conflict do update set amount = amount + excluded.amount, vat_base = vat_base + excluded.vat_base`);
  }
  const days = daysOf(entry);
  if (days.length > 0) {
    await db.run(sql`
      insert into days (company, date, count, checksum, vat_count, vat_checksum) ${selectRows(companyId, days)}
      on conflict do update set count = count + excluded.count, checksum = checksum + excluded.checksum,
        vat_count = vat_count + excluded.vat_count, vat_checksum = vat_checksum + excluded.vat_checksum`);
  }
}
