import assert from 'node:assert/strict';
import type { Books } from '@bookkeeping/books/books';
import { ACCOUNTS, COMPANY, NUMBERING } from '@bookkeeping/books/collections';
import { listItems } from '@bookkeeping/books/items';
import type { HashedRecord } from '@bookkeeping/books/log/record';
import { holds, listActs, quotaUsed } from '@bookkeeping/books/queries/acts';
import { movements, openingOf } from '@bookkeeping/books/queries/balances';
import { listClashes } from '@bookkeeping/books/queries/clashes';
import { countUndecided } from '@bookkeeping/books/queries/devices';
import { history } from '@bookkeeping/books/queries/history';
import { listMissing } from '@bookkeeping/books/queries/missing';
import { listVerifications } from '@bookkeeping/books/queries/verifications';
import { type BookYear, listYears } from '@bookkeeping/books/queries/years';
import { addToBalances } from '@bookkeeping/ledger/balances';
import { periodKey } from '@bookkeeping/ledger/dates';
import type { Entry } from '@bookkeeping/ledger/entry/entry';
import type { Posting } from '@bookkeeping/ledger/entry/posting';
import type { World } from './world.ts';

const ALL_TIME = { start: '2000-01-01', end: '2099-12-31' };
const PROBE_YEAR = { start: '2031-01-01', end: '2031-12-31' };

/** All that a device shows. */
async function shown(books: Books): Promise<unknown> {
  const years = await listYears(books);
  const acts = await listActs(books, ['filing', 'closing']);
  const settings = [];
  for (const collection of [COMPANY, NUMBERING, ACCOUNTS] as const) {
    const items = await listItems<object>(books, collection);
    settings.push(Object.fromEntries(items.map(({ key, value }) => [key, value])));
  }
  return {
    settings,
    years,
    acts,
    holding: await Promise.all(acts.map((act) => holds(books, act))),
    openings: await Promise.all(years.map((year) => openingOf(books, year))),
    verifications: await listVerifications(books, {}),
    movements: await movements(books, ALL_TIME),
    clashes: await listClashes(books),
    missing: await listMissing(books),
    undecided: await countUndecided(books),
    quota: await quotaUsed(books, '2027-01'),
  };
}

/** Promise 3, also for a new device that has only the folder. */
async function checkSameBooks(world: World): Promise<void> {
  const fresh = await world.add();
  await fresh.sync();
  const expected = await shown(fresh.books);
  world.devices.pop();
  fresh.close();
  for (const device of world.devices) assert.deepEqual(await shown(device.books), expected, `${device.name} differs`);
}

// The rest works the answer out from the bare records, and shares no code with the projection.

function numberedEntries(log: readonly HashedRecord[]): Entry[] {
  return [
    ...new Map(log.flatMap(({ body }) => (body.type === 'number' ? [[body.entry.id, body.entry]] : []))).values(),
  ];
}

function standing(postings: readonly Posting[]): Posting[] {
  const stands = (one: Posting): boolean => !postings.some((other) => other.reverses === one.id && stands(other));
  return postings.filter(stands);
}

/** Promise 1. */
async function checkCountedOnce(world: World, books: Books, log: readonly HashedRecord[]): Promise<void> {
  const recorded = new Set(log.flatMap(({ body }) => (body.type === 'fields' ? [] : body.entry.id)));
  for (const { name } of world.devices) {
    for (const id of world.witness.approvals.get(name) ?? []) assert(recorded.has(id), `${name} has lost an entry`);
  }
  const listed = await listVerifications(books, {});
  const final = listed.filter(({ preliminary }) => !preliminary).map(({ id }) => id);
  const numbered = numberedEntries(log).flatMap(({ postings }) => postings.map(({ id }) => id));
  assert.deepEqual(final.sort(), numbered.sort(), 'a numbered entry does not count exactly once');
  const rows = listed.flatMap((verification) => verification.rows);
  assert.deepEqual(addToBalances({}, await movements(books, ALL_TIME)), addToBalances({}, rows), 'the sums are off');

  const shownClashes = (await listClashes(books)).flatMap((clash) => (clash.kind === 'source' ? clash.source : []));
  const sources = standing(listed).flatMap(({ sources = [], reverses }) =>
    reverses ? `verifications:${reverses}` : sources,
  );
  for (const source of sources.filter((one, index) => sources.indexOf(one) !== index)) {
    assert(shownClashes.includes(source), `${source} is booked twice with no clash shown`);
  }
}

/** Promise 2. That no number changes is the witness's job. */
async function checkGapless(world: World, books: Books, log: readonly HashedRecord[]): Promise<void> {
  const series = new Map<string, number[]>();
  for (const { device, body } of log) {
    if (body.type !== 'number') continue;
    const key = `${device} ${periodKey(body.entry.year)}`;
    series.set(key, [...(series.get(key) ?? []), ...body.entry.postings.map((_, index) => body.firstNumber + index)]);
  }
  const missing = await listMissing(books);
  if (!world.hasLost) assert.deepEqual(missing, [], 'something is missing though nothing was lost');
  if (world.hasCloned) return;
  for (const [key, numbers] of series) {
    assert.equal(new Set(numbers).size, numbers.length, 'a number was given twice');
    const hole = missing.some((one) => one.kind === 'numbers' && `${one.device} ${periodKey(one.year)}` === key);
    assert.equal(Math.max(0, ...numbers) > numbers.length, hole, 'a gap is not shown');
  }
}

/** A closing empties the result, so a closed year with anything left there has stale figures. */
async function checkClosedYears(books: Books): Promise<void> {
  for (const year of (await listYears(books)).filter(({ closed }) => closed)) {
    const balances = addToBalances({}, await movements(books, year));
    assert.equal((balances[6110] ?? 0) + (balances[8999] ?? 0), 0, 'a closed year has stale figures');
  }
}

async function checkAll(world: World): Promise<void> {
  await world.settle();
  await checkSameBooks(world);
  const books = world.devices[0]?.books;
  assert(books);
  const log = await history(books);
  await checkCountedOnce(world, books, log);
  await checkGapless(world, books, log);
  await checkClosedYears(books);
}

/** Whatever has happened, the user can mend it, get a final number and close every year. */
async function checkWayOn(world: World): Promise<void> {
  const device = world.random.pick(world.devices);
  if (!(await device.hasCompany())) await device.onboard();
  await device.giveNumberingTo(device);
  await world.settle();
  assert.equal(await countUndecided(device.books), 0, 'entries still wait');
  for (let mends = 0, outcome = await device.mend(); outcome !== 'noClash'; outcome = await device.mend()) {
    assert(outcome === undefined && ++mends < 100, `a clash cannot be mended: ${outcome}`);
  }
  await device.addYear(PROBE_YEAR);
  assert.equal(await device.approve('last', PROBE_YEAR.start), undefined);
  assert.equal((await listVerifications(device.books, { year: PROBE_YEAR }))[0]?.preliminary, false);
  const open = async (): Promise<BookYear[]> =>
    (await listYears(device.books)).filter((year) => !year.closed && !year.superseded);
  for (const year of await open()) assert.equal(await device.closeYear(year), undefined, 'a year cannot be closed');
  assert.deepEqual(await open(), []);
}

/** Throws when one of the mirror's promises is broken. */
export async function checkPromises(world: World): Promise<void> {
  await checkAll(world);
  await checkWayOn(world);
  await checkAll(world);
}
