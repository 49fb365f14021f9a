import { periodKey } from '@bookkeeping/ledger/dates';
import type { Entry } from '@bookkeeping/ledger/entry/entry';
import { difference } from '@bookkeeping/ledger/entry/row';
import { yearName } from '@bookkeeping/ledger/fiscal-year';
import { and, count, eq, inArray, sql } from 'drizzle-orm';
import type { Scope } from './books.ts';
import { hashText } from './log/append.ts';
import type { HashedRecord, NumberBody } from './log/record.ts';
import { loadEntry } from './projection/contents.ts';
import { totalsOf } from './projection/sums.ts';
import { listClashes } from './queries/clashes.ts';
import { recordTexts } from './queries/history.ts';
import { seriesCode } from './queries/series.ts';
import { entries, listing, originals, placements, totals } from './storage/schema.ts';
import { type Fault, fault } from './verify-faults.ts';

export interface Verdict {
  readonly ok: boolean;
  readonly findings: readonly Fault[];
  readonly records: number;
  readonly verifications: number;
  readonly originals: number;
}

async function readLog(scope: Scope, faults: Fault[]): Promise<HashedRecord[]> {
  const log: HashedRecord[] = [];
  for (const { hash, text } of await recordTexts(scope)) {
    if ((await hashText(scope, text)) === hash) log.push({ ...JSON.parse(text), hash });
    else faults.push(fault.recordAltered(hash));
  }
  return log;
}

function checkChains(log: readonly HashedRecord[]): Fault[] {
  const byHash = new Map(log.map((record) => [record.hash, record]));
  const places = new Set<string>();
  const faults: Fault[] = [];
  for (const { device, sequence, previous } of log) {
    const before = previous === null ? undefined : byHash.get(previous);
    const linked = previous === null ? sequence === 1 : before?.device === device && before.sequence === sequence - 1;
    if (!linked) faults.push(fault.recordMissing(seriesCode(device), sequence - 1));
    if (places.has(`${device} ${sequence}`)) faults.push(fault.chainForked(seriesCode(device), sequence));
    places.add(`${device} ${sequence}`);
  }
  return faults;
}

function checkNumbers(log: readonly HashedRecord[]): Fault[] {
  const given = log
    .filter((record): record is HashedRecord<NumberBody> => record.body.type === 'number')
    .filter(({ body }) => body.entry.postings.length > 0)
    .sort((one, other) => one.body.firstNumber - other.body.firstNumber);
  const next = new Map<string, number>();
  const faults: Fault[] = [];
  for (const { device, body } of given) {
    const { firstNumber, entry } = body;
    const key = `${periodKey(entry.year)} ${device}`;
    const expected = next.get(key) ?? 1;
    const series = `${yearName(entry.year)} (${seriesCode(device)})`;
    if (firstNumber > expected) faults.push(fault.numbersMissing(series, expected, firstNumber - 1));
    if (firstNumber < expected) faults.push(fault.numberTwice(series, firstNumber));
    next.set(key, Math.max(expected, firstNumber + entry.postings.length));
  }
  return faults;
}

const contentOf = ({ year, act, postings }: Entry): string => JSON.stringify([periodKey(year), act, postings]);

/** The entries that count, each held against what the log says of it. */
async function readEntries(scope: Scope, log: readonly HashedRecord[], faults: Fault[]): Promise<Entry[]> {
  const logged = new Map(log.map(({ hash, body }) => [hash, body]));
  const rows = await scope.db
    .select()
    .from(placements)
    .innerJoin(entries, eq(entries.position, placements.entry))
    .where(and(eq(placements.company, scope.companyId), inArray(placements.state, ['numbered', 'preliminary'])));
  const counted: Entry[] = [];
  for (const { entries: row, placements: place } of rows) {
    const { entry } = await loadEntry(scope, row);
    const body = logged.get(place.record);
    const first = place.firstNumber ?? 0;
    const same =
      body !== undefined &&
      body.type !== 'fields' &&
      contentOf(body.entry) === contentOf(entry) &&
      (body.type !== 'number' || body.firstNumber === first);
    if (!same) faults.push(fault.entryAltered(yearName(entry.year), first, first + Math.max(row.size - 1, 0)));
    for (const [index, { rows }] of entry.postings.entries()) {
      if (difference(rows) !== 0) faults.push(fault.unbalanced(yearName(entry.year), first + index));
    }
    counted.push(entry);
  }
  const ids = new Set(counted.map(({ id }) => id));
  for (const { body } of log) {
    if (body.type !== 'number' || ids.has(body.entry.id)) continue;
    faults.push(fault.entryLost(yearName(body.entry.year), body.firstNumber));
  }
  return counted;
}

/** Reports read the sums and lists read the listing, so both must say what the verifications do. */
async function checkSums({ db, companyId }: Scope, counted: readonly Entry[]): Promise<Fault[]> {
  const postings = counted.flatMap((entry) => entry.postings);
  const expected = new Set(totalsOf(postings).map((total) => total.join()));
  const stored = await db.select().from(totals).where(eq(totals.company, companyId));
  const unexpected = stored
    .map(({ date, account, vatBox, kind, amount, vatBase, rows }) =>
      [date, account, vatBox, kind, amount, vatBase, rows].join(),
    )
    .filter((line) => !expected.delete(line));
  const accounts = new Set([...unexpected, ...expected].map((line) => Number(line.split(',')[1])));
  const listed = await db.select({ count: count() }).from(listing).where(eq(listing.company, companyId)).get();
  return [
    ...[...accounts].map((account) => fault.totalsWrong(account)),
    ...(listed?.count === postings.length ? [] : [fault.listingWrong(listed?.count ?? 0, postings.length)]),
  ];
}

async function checkOriginals(
  { db, companyId, host }: Scope,
  counted: readonly Entry[],
  faults: Fault[],
): Promise<number> {
  const kept = await db.select({ hash: originals.hash }).from(originals).where(eq(originals.company, companyId));
  const hashes = new Set(kept.map(({ hash }) => hash));
  for (const { postings } of counted)
    for (const { attachments = [] } of postings) for (const hash of attachments) hashes.add(hash);
  for (const hash of hashes) {
    const bytes = await host.originals.get(hash);
    if (!bytes) faults.push(fault.originalMissing(hash));
    else if ((await host.sha256(bytes)) !== hash) faults.push(fault.originalAltered(hash));
  }
  return hashes.size;
}

/** Holds the books against their log. Run it inside a write if anything else may book meanwhile. */
export async function verifyBooks(scope: Scope): Promise<Verdict> {
  const [health] = await scope.db.get<[string]>(sql`pragma quick_check(1)`);
  const faults: Fault[] = health === 'ok' ? [] : [fault.databaseDamaged()];
  const log = await readLog(scope, faults);
  const counted = await readEntries(scope, log, faults);
  const originalCount = await checkOriginals(scope, counted, faults);
  const findings = [
    ...faults,
    ...checkChains(log),
    ...checkNumbers(log),
    ...(await checkSums(scope, counted)),
    ...(await listClashes(scope)).map((clash) => fault.clash(clash)),
  ];
  const verifications = counted.reduce((total, { postings }) => total + postings.length, 0);
  return { ok: findings.length === 0, findings, records: log.length, verifications, originals: originalCount };
}
