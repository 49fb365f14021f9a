import { describe, expect, it } from 'vitest';
import { book, newBooks, posting } from '../../../test-support/books.ts';
import { storeOriginal } from './originals.ts';
import { verifyBooks } from './verify.ts';

async function threeEntries() {
  const books = await newBooks();
  const attachments = [await storeOriginal(books, Uint8Array.of(1, 2, 3))];
  for (const day of [1, 2, 3])
    await book(books, posting(`2026-03-0${day}`, { 6110: 100, 1930: -100 }, { attachments }));
  return { books, original: attachments[0] ?? '' };
}

const reasons = async (books) => (await verifyBooks(books)).findings.map(({ reason }) => reason);

describe('verifyBooks', () => {
  it('passes sound books', async () => {
    expect(await verifyBooks((await threeEntries()).books)).toMatchObject({ ok: true, verifications: 3, originals: 1 });
  });

  it.each([
    ["update records set text = replace(text, 'Inköp', 'Annat') where sequence = 4", 'recordAltered'],
    ['delete from records where sequence = 4', 'recordMissing'],
    ['delete from records where sequence = 4', 'numbersMissing'],
    ["update verifications set posting = replace(posting, '100', '200') where position = 2", 'entryAltered'],
    ["update verifications set posting = replace(posting, '-100', '-200') where position = 2", 'unbalanced'],
    ['update totals set amount = 5 where account = 6110', 'totalsWrong'],
    ['delete from listing where position = 1', 'listingWrong'],
  ])('after "%s" finds %s', async (damage, reason) => {
    const { books } = await threeEntries();
    const { sql } = books.host;
    for (const [name] of await sql.query("select name from sqlite_master where type = 'trigger'", []))
      await sql.exec(`drop trigger ${name}`);
    await sql.exec(damage);
    expect(await reasons(books)).toContain(reason);
  });

  it('finds an altered original', async () => {
    const { books, original } = await threeEntries();
    await books.host.originals.put(original, Uint8Array.of(9));
    expect(await reasons(books)).toEqual(['originalAltered']);
  });
});
