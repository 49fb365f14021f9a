import type { Act } from '@bookkeeping/ledger/entry/entry';
import type { Posting, PostingKind } from '@bookkeeping/ledger/entry/posting';
import type { VatBox } from '@bookkeeping/ledger/vat/boxes';
import { integer, sqliteTable, text } from 'drizzle-orm/sqlite-core';
import type { ReturnReason } from '../log/record.ts';

// The tables' types for queries. Keys, indexes and triggers are in migrations.ts.

/** The log. The tables from here to `items` can be rebuilt from it. */
export const records = sqliteTable('records', {
  position: integer().primaryKey(),
  company: text().notNull(),
  hash: text().notNull(),
  device: text().notNull(),
  sequence: integer().notNull(),
  stamp: integer().notNull(),
  type: text().notNull(),
  text: text().notNull(),
});

/** What an entry says, whether or not it counts. Its verifications lie at `size` positions from `firstPosition`. */
export const entries = sqliteTable('entries', {
  position: integer().primaryKey(),
  company: text().notNull(),
  id: text().notNull(),
  year: text().notNull(),
  act: text({ mode: 'json' }).$type<Act>().notNull(),
  firstPosition: integer('first_position').notNull(),
  size: integer().notNull(),
  registeredAt: text('registered_at').notNull(),
  registeredBy: text('registered_by').notNull(),
});

/** A verification's rows lie inside it, so that none can be added or changed apart from it. */
export const verifications = sqliteTable('verifications', {
  position: integer().primaryKey(),
  id: text().notNull(),
  entry: integer().notNull(),
  posting: text({ mode: 'json' }).$type<Posting>().notNull(),
});

/** Every number and every return that any device has given. */
export const decisions = sqliteTable('decisions', {
  position: integer().primaryKey(),
  entry: integer().notNull(),
  record: text().notNull(),
  stamp: integer().notNull(),
  device: text().notNull(),
  firstNumber: integer('first_number'),
  refusal: text({ mode: 'json' }).$type<ReturnReason>(),
});

/** `numbered` and `preliminary` entries count. A `waiting` one has not passed the check. */
export type EntryState = 'numbered' | 'preliminary' | 'waiting' | 'returned';

/** Where each entry stands, and the record that puts it there. */
export const placements = sqliteTable('placements', {
  entry: integer().primaryKey(),
  company: text().notNull(),
  state: text().$type<EntryState>().notNull(),
  kind: text().$type<Act['kind']>().notNull(),
  quotaMonth: text('quota_month'),
  stamp: integer().notNull(),
  record: text().notNull(),
  /** The device whose series it is in. */
  series: text(),
  firstNumber: integer('first_number'),
  otherNumbers: text('other_numbers', { mode: 'json' }).$type<[device: string, firstNumber: number][]>(),
});

/** One slim line per verification that counts, at the same position, for filtering, ordering and searching. */
export const listing = sqliteTable('listing', {
  position: integer().primaryKey(),
  company: text().notNull(),
  year: text().notNull(),
  date: text().notNull(),
  stamp: integer().notNull(),
  tie: integer().notNull(),
  tags: text().notNull(),
  words: text().notNull(),
});

export const series = sqliteTable('series', {
  company: text().notNull(),
  year: text().notNull(),
  device: text().notNull(),
  highest: integer().notNull(),
  /** Numbers given. Below `highest`, some are missing; above it, some were given twice. */
  given: integer().notNull(),
  /** Verifications that count under this series. */
  count: integer().notNull(),
});

/** Rows summed per day, so that a report costs the same however many verifications there are. */
export const totals = sqliteTable('totals', {
  company: text().notNull(),
  date: text().notNull(),
  account: integer().notNull(),
  vatBox: text('vat_box').$type<VatBox | ''>().notNull(),
  kind: text().$type<PostingKind>().notNull(),
  amount: integer().notNull(),
  vatBase: integer('vat_base').notNull(),
  rows: integer().notNull(),
});

/** Each day's coverage: of everything, and of what affects VAT. */
export const days = sqliteTable('days', {
  company: text().notNull(),
  date: text().notNull(),
  count: integer().notNull(),
  checksum: integer().notNull(),
  vatCount: integer('vat_count').notNull(),
  vatChecksum: integer('vat_checksum').notNull(),
});

/** Which verification or entry has booked which source. */
export const claims = sqliteTable('claims', {
  company: text().notNull(),
  source: text().notNull(),
  holder: text().notNull(),
  standing: integer({ mode: 'boolean' }).notNull(),
});

/** Sources that several standing holders have. */
export const contested = sqliteTable('contested', {
  company: text().notNull(),
  source: text().notNull(),
});

/** Everything that merges per field: settings, years, accounts, drafts, vendors. */
export const items = sqliteTable('items', {
  company: text().notNull(),
  collection: text().notNull(),
  key: text().notNull(),
  booked: integer({ mode: 'boolean' }).notNull(),
  status: text(),
  /** For each field, the order key of the record that last wrote it. */
  written: text({ mode: 'json' }).$type<Record<string, string>>().notNull(),
  value: text({ mode: 'json' }).$type<Record<string, unknown>>().notNull(),
});

/** The originals that this device has. */
export const originals = sqliteTable('originals', {
  company: text().notNull(),
  hash: text().notNull(),
  size: integer().notNull(),
});

export type FileState = 'records' | 'damaged' | 'foreign' | 'newer';

/** What the mirror's files held when they were read. A migration to a new record version must empty it. */
export const folderFiles = sqliteTable('folder_files', {
  company: text().notNull(),
  name: text().notNull(),
  size: integer().notNull(),
  modified: integer(),
  state: text().$type<FileState>().notNull(),
  highest: integer().notNull(),
  /** Of its records, in `records`. */
  positions: text({ mode: 'json' }).$type<number[]>().notNull(),
});

/** What stays on this device and out of the log: keystrokes, caches, preferences. */
export const local = sqliteTable('local', {
  company: text().notNull(),
  key: text().notNull(),
  value: text({ mode: 'json' }).notNull(),
});
