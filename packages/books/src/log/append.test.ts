import { mkdtempSync, readFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { DatabaseSync } from 'node:sqlite';
import { reversalOf } from '@bookkeeping/ledger/entry/correction';
import { isRefusal } from '@bookkeeping/ledger/refusal';
import { updateAccount } from '@bookkeeping/workflows/accounts';
import { createCompany, updateCompany } from '@bookkeeping/workflows/companies';
import * as fc from 'fast-check';
import { describe, expect, it } from 'vitest';
import { book, EXAMPLE_AB, newBooks, posting, YEAR_2026 } from '../../../../test-support/books.ts';
import type { Books } from '../books.ts';
import { ACCOUNTS } from '../collections.ts';
import { listItems } from '../items.ts';
import { openLibrary } from '../library.ts';
import { receive } from '../mirror/receive.ts';
import { DATABASE_FILE, openNodeHost } from '../node/host.ts';
import { openMemoryHost } from '../node/memory-host.ts';
import { movements } from '../queries/balances.ts';
import { history, recordTexts } from '../queries/history.ts';
import { holdersOf } from '../queries/holders.ts';
import { companyOf } from '../queries/settings.ts';
import { listVerifications } from '../queries/verifications.ts';
import { listYears } from '../queries/years.ts';

const SOURCES = ['papers:a', 'papers:b', 'papers:c'];
const text = fc.string({ unit: 'grapheme', maxLength: 20 });
const step = fc.oneof(
  fc.record({
    do: fc.constant('book'),
    month: fc.integer({ min: 1, max: 9 }),
    account: fc.constantFrom(2641, 3001, 6110),
    amount: fc.integer({ min: -1e9, max: 1e9 }),
    sources: fc.subarray(SOURCES, { maxLength: 1 }),
    text,
  }),
  fc.record({ do: fc.constant('reverse'), index: fc.nat() }),
  fc.record({ do: fc.constant('rename'), text }),
  fc.record({ do: fc.constant('hide'), hidden: fc.boolean() }),
);

async function take(books: Books, next, id: string) {
  if (next.do === 'rename') return updateCompany(books, { town: next.text || undefined });
  if (next.do === 'hide') return updateAccount(books, 6110, { hidden: next.hidden });
  if (next.do === 'book') {
    const amounts = { [next.account]: next.amount, 1930: 0 - next.amount };
    return book(books, posting(`2026-0${next.month}-15`, amounts, { text: next.text, sources: next.sources }));
  }
  const all = await listVerifications(books, {});
  const original = all[next.index % all.length];
  if (original) await book(books, reversalOf(original, id, original.date));
}

const everything = async (books: Books) => ({
  company: await companyOf(books),
  years: await listYears(books),
  accounts: await listItems(books, ACCOUNTS),
  verifications: (await listVerifications(books, {})).sort((one, other) => one.number - other.number),
  movements: await movements(books, YEAR_2026),
  holders: await holdersOf(books, SOURCES),
  history: await history(books),
});

describe('the log', () => {
  it('gives identical books when replayed, also backwards and twice', async () => {
    const property = fc.asyncProperty(
      fc.array(step, { maxLength: 25, size: 'max' }),
      fc.boolean(),
      async (steps, backwards) => {
        const books = await newBooks();
        for (const [index, next] of steps.entries()) {
          await take(books, next, `undo-${index}`).catch((error) => expect(isRefusal(error)).toBe(true));
        }
        const texts = (await recordTexts(books)).map((record) => ({ ...JSON.parse(record.text), ...record }));
        if (backwards) texts.reverse();
        const copy = (await openLibrary(openMemoryHost())).books(books.companyId);
        for (const record of texts) await copy.write((tx) => receive(tx, [record]));
        await copy.write((tx) => receive(tx, texts));
        const original = await everything(books);
        expect(await everything(copy)).toEqual(original);
        expect(original.verifications.map(({ number }) => number)).toEqual(original.verifications.map((_, i) => i + 1));
      },
    );
    await fc.assert(property, { numRuns: 40 });
  });

  it('chains each record to the one before, with rising stamps under a clock that runs backwards', async () => {
    let clock = Date.parse('2027-01-06');
    const books = await newBooks({}, YEAR_2026, { now: () => new Date(clock--) });
    await book(books, posting('2026-03-04', { 6110: 1, 1930: -1 }));
    const records = await history(books);
    expect(records.map(({ sequence }) => sequence)).toEqual([1, 2, 3]);
    expect(records.map(({ previous }) => previous)).toEqual([null, records[0].hash, records[1].hash]);
  });
});

describe('the database file', () => {
  async function booksOnDisk() {
    const folder = mkdtempSync(join(tmpdir(), 'books-'));
    const library = await openLibrary(await openNodeHost(folder));
    const books = await createCompany(library, EXAMPLE_AB, YEAR_2026);
    await book(books, posting('2026-03-04', { 6110: 100, 1930: -100 }));
    return { folder, library, books, outsider: new DatabaseSync(join(folder, DATABASE_FILE)) };
  }

  it.each(['verifications', 'entries', 'decisions', 'records'])('refuses SQL that would change %s', async (table) => {
    const { books, outsider } = await booksOnDisk();
    const before = await everything(books);
    const columns = outsider.prepare(`select name from pragma_table_info('${table}')`).all();
    const others = columns.slice(1).map(({ name }) => name);
    for (const statement of [
      `update ${table} set position = 99`,
      `delete from ${table}`,
      `insert or replace into ${table} select * from ${table}`,
      `replace into ${table} (${others}) select ${others} from ${table}`,
    ]) {
      expect(() => outsider.exec(statement)).toThrow('cannot be changed');
    }
    expect(await everything(books)).toEqual(before);
  });

  it.each([
    'update placements set first_number = 7',
    "update placements set state = 'returned'",
    'delete from placements',
    'delete from listing',
  ])('refuses %s', async (statement) => {
    const { outsider } = await booksOnDisk();
    expect(() => outsider.exec(statement)).toThrow('cannot be changed');
  });

  it('is refused untouched when a newer version wrote it', async () => {
    const { folder, library, outsider } = await booksOnDisk();
    await library.close();
    outsider.exec('pragma user_version = 999');
    outsider.close();
    const before = readFileSync(join(folder, DATABASE_FILE));
    await expect(openLibrary(await openNodeHost(folder))).rejects.toMatchObject({ reason: 'booksTooNew' });
    expect(readFileSync(join(folder, DATABASE_FILE)).equals(before)).toBe(true);
  });

  it('keeps companies apart', async () => {
    const { library, books } = await booksOnDisk();
    const other = await createCompany(
      library,
      { ...EXAMPLE_AB, name: 'Annat AB', orgNumber: '165599806535' },
      YEAR_2026,
    );
    await book(other, posting('2026-03-04', { 5410: 700, 1930: -700 }));
    expect((await library.companies()).map(({ company }) => company.name)).toEqual(['Annat AB', 'Exempelbolaget AB']);
    expect(await listVerifications(other, {})).toMatchObject([{ label: '1' }]);
    expect((await movements(books, YEAR_2026)).map(({ account }) => account)).toEqual([1930, 6110]);
    await expect(createCompany(library, EXAMPLE_AB, YEAR_2026)).rejects.toMatchObject({ reason: 'companyExists' });
  });
});
