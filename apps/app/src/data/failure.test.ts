import { setLocal } from '@bookkeeping/books/local';
import { newBooks } from '../../../../test-support/books.ts';
import { explain, withoutPrivateData } from './failure';

test('a failed query is told and logged without the user’s data', async () => {
  const books = await newBooks();
  await books.host.sql.exec('pragma max_page_count = 1');
  const error = await setLocal(books, 'note', 'Hemlig kund '.repeat(50_000)).catch((thrown) => thrown);
  expect(error.message).toContain('Hemlig kund');
  expect(withoutPrivateData(error).stack).not.toContain('Hemlig kund');
  expect(explain(error).sv).toMatch(/lagring är full/);
});
