import type { Books } from '@bookkeeping/books/books';
import { recordTexts } from '@bookkeeping/books/queries/history';
import { getVerification, listVerifications } from '@bookkeeping/books/queries/verifications';
import { NO_FIELDS } from '@bookkeeping/ledger/document-fields';
import type { Form } from '@bookkeeping/ledger/proposal/form';
import { propose } from '@bookkeeping/ledger/proposal/propose';
import { describe, expect, test } from 'vitest';
import { book, newBooks, posting, YEAR_2026 } from '../../../../test-support/books.ts';
import { byAccount, enter, purchase } from '../../../../test-support/proposals.ts';
import { createYear } from '../companies.ts';
import { learnVendors } from '../vendors/vendors.ts';
import { closeYear } from '../years/close.ts';
import { approveDraft } from './approve.ts';
import { formForDocument, loadContext } from './context.ts';
import { reverseVerification, startCorrection } from './corrections.ts';
import {
  countDrafts,
  createDraft,
  discardDraft,
  getDraft,
  leaveDraft,
  listDrafts,
  requireDraft,
  restoreDraft,
  typeInDraft,
} from './drafts.ts';

const receipt = purchase(12500, { 25: 2500 }, { counterparty: 'Firman' });
const proposed = async (books: Books, form: Form) => propose(form, await loadContext(books, form));
const journal = (books: Books) => listVerifications(books, {}, { order: 'posted' });
const totals = async (books: Books) => byAccount((await journal(books)).flatMap(({ rows }) => rows));

test('keystrokes stay out of the log until the draft is left', async () => {
  const books = await newBooks();
  const id = await createDraft(books, { form: receipt });
  const before = (await recordTexts(books)).length;
  await typeInDraft(books, id, { ...receipt, total: 1 });
  expect([(await getDraft(books, id))?.form, (await recordTexts(books)).length]).toMatchObject([{ total: 1 }, before]);
  await leaveDraft(books, id);
  await leaveDraft(books, id);
  expect([(await getDraft(books, id))?.form, (await recordTexts(books)).length]).toMatchObject([
    { total: 1 },
    before + 1,
  ]);
});

test('a discarded draft cannot be approved, and goes back to where it was', async () => {
  const books = await newBooks();
  const id = await createDraft(books, { form: receipt, status: 'inbox' });
  await discardDraft(books, id);
  await expect(approveDraft(books, id)).rejects.toMatchObject({ reason: 'draftDiscarded' });
  await restoreDraft(books, id);
  expect(await countDrafts(books, ['inbox'])).toBe(1);
});

test('a double tap books the preview once', async () => {
  const books = await newBooks();
  const id = await createDraft(books, { form: receipt, document: 'abc' });
  const { rows } = await proposed(books, receipt);
  const [first, second] = await Promise.all([approveDraft(books, id), approveDraft(books, id)]);
  expect(second).toEqual(first);
  expect(await journal(books)).toMatchObject([{ number: 1, rows, attachments: ['abc'] }]);
  expect(await countDrafts(books, ['draft'])).toBe(0);
  expect((await proposed(books, receipt)).warnings).toMatchObject([{ reason: 'duplicate' }]);
});

test('a refused approval teaches nothing and keeps the draft', async () => {
  const books = await newBooks();
  await enter(books, purchase(100), { document: 'abc' });
  const id = await createDraft(books, { form: { ...receipt, account: 5460 }, document: 'abc' });
  await expect(approveDraft(books, id)).rejects.toMatchObject({ reason: 'alreadyBooked' });
  expect([(await proposed(books, receipt)).chosen?.origin, await countDrafts(books, ['draft'])]).toEqual([
    'default',
    1,
  ]);
});

describe('vendor memory', () => {
  test('suggests the account again, whether it was chosen or written in the rows', async () => {
    const books = await newBooks();
    await enter(books, { ...receipt, account: 6110 });
    expect((await proposed(books, { ...receipt, counterparty: 'FIRMAN AB' })).rows[0]?.account).toBe(6110);
    await enter(books, { ...receipt, rows: posting('', { 5460: 10000, 2641: 2500, 1930: -12500 }).rows });
    expect((await proposed(books, receipt)).rows[0]?.account).toBe(5460);
  });

  test('does not make an asset of the next small purchase', async () => {
    const books = await newBooks();
    await enter(books, { ...receipt, account: 1220 });
    expect((await proposed(books, receipt)).rows[0]?.account).toBe(6991);
  });

  test('knows a vendor with only a logo by its number, name included', async () => {
    const books = await newBooks();
    const fields = { ...NO_FIELDS, orgNumber: '165599812046', date: '2026-03-04', total: 12500 };
    await enter(books, { ...(await formForDocument(books, fields)), counterparty: 'Loggan', category: 'fuel' });
    const next = await formForDocument(books, { ...fields, vendor: 'L0qqan' });
    expect([next.counterparty, (await proposed(books, next)).chosen?.category.id]).toEqual(['Loggan', 'fuel']);
  });

  test('learns from other programs’ texts, the latest winning', async () => {
    const books = await newBooks();
    const imported = (date: string, text: string, account: number) =>
      posting(date, { [account]: 100, 2440: -100 }, { text, counterparty: '' });
    const postings = [
      imported('2025-05-01', 'Levfakt Firman AB (1042)', 5460),
      imported('2025-04-01', 'Firman', 6110),
      imported('2025-04-01', 'Inköp Molnet', 4535),
    ];
    await books.write((tx) => learnVendors(tx, postings));
    expect((await proposed(books, receipt)).rows[0]?.account).toBe(5460);
    expect((await proposed(books, purchase(100, {}, { counterparty: 'Molnet' }))).treatment).toBe('eu-service');
    expect((await proposed(books, { ...receipt, counterparty: 'Molnet' })).treatment).toBe('swedish-vat');
  });
});

describe('corrections', () => {
  test('a plain one is the next verification, and the document can be approved anew', async () => {
    const books = await newBooks();
    const first = await enter(books, receipt, { document: 'abc' });
    await enter(books, purchase(100));
    const reversal = await reverseVerification(books, first);
    expect(await getVerification(books, reversal)).toMatchObject({ number: 3, reverses: first });
    expect(await reverseVerification(books, first)).toBe(reversal);
    const [draft] = await listDrafts(books, ['draft']);
    await approveDraft(books, draft?.id ?? '');
    expect((await journal(books))[3]).toMatchObject({ number: 4, attachments: ['abc'] });
  });

  test('the right version starts from the form, and is booked with the reversal', async () => {
    const books = await newBooks();
    const first = await enter(books, receipt, { document: 'abc' });
    const id = await startCorrection(books, first);
    expect(await requireDraft(books, id)).toMatchObject({ form: receipt, document: 'abc' });
    await approveDraft(books, id, { ...receipt, category: 'fuel' });
    const [, reversal, right] = await journal(books);
    expect([reversal?.reverses, right?.corrects, right?.entryId]).toEqual([first, first, reversal?.entryId]);
    expect(await totals(books)).toEqual({ 5611: 10000, 2641: 2500, 1930: -12500 });
    await reverseVerification(books, right?.id ?? '');
    expect(await listDrafts(books, ['draft'])).toMatchObject([{ id, document: 'abc' }]);
    await approveDraft(books, id);
    expect((await totals(books))[5611]).toBe(10000);
  });

  test('one that was booked without a form starts from its rows', async () => {
    const books = await newBooks();
    const original = posting('2026-03-04', { 6110: 100, 1930: -100 });
    await book(books, original);
    expect((await requireDraft(books, await startCorrection(books, original.id))).form).toMatchObject({
      kind: 'free',
      rows: original.rows,
    });
  });

  test('a receipt that moves to another year takes that year’s number', async () => {
    const books = await newBooks();
    await createYear(books, { start: '2027-01-01', end: '2027-12-31' });
    await approveDraft(books, await startCorrection(books, await enter(books, receipt)), {
      ...receipt,
      date: '2027-01-04',
    });
    expect((await journal(books)).map(({ date, number }) => [date, number])).toEqual([
      ['2026-03-04', 1],
      ['2026-03-04', 2],
      ['2027-01-04', 1],
    ]);
  });

  test('an error in a closed year is mended today', async () => {
    const books = await newBooks();
    const first = await enter(books, receipt);
    await closeYear(books, YEAR_2026);
    await approveDraft(books, await startCorrection(books, first));
    expect((await journal(books)).map(({ date }) => date)).toEqual(['2026-03-04', '2027-01-06', '2027-01-06']);
  });
});
