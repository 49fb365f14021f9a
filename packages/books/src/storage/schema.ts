import type { Act } from '@bookkeeping/ledger/entry/entry';
import type { Posting, PostingKind } from '@bookkeeping/ledger/entry/posting';
import type { VatBox } from '@bookkeeping/ledger/vat/boxes';
import { integer, sqliteTable, text } from 'drizzle-orm/sqlite-core';

// The tables' types for queries. Keys, indexes and triggers are in migrations.ts.

/** The log. Every other table but `local` can be rebuilt from it. */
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

export const entries = sqliteTable('entries', {
  position: integer().primaryKey(),
  company: text().notNull(),
  id: text().notNull(),
  stamp: integer().notNull(),
  record: text().notNull(),
  year: text().notNull(),
  /** The device that numbered it. */
  series: text().notNull(),
  kind: text().$type<Act['kind']>().notNull(),
  act: text({ mode: 'json' }).$type<Act>().notNull(),
  quotaMonth: text('quota_month'),
  registeredAt: text('registered_at').notNull(),
  registeredBy: text('registered_by').notNull(),
});

/** A verification's rows lie inside it, so that none can be added or changed apart from it. */
export const verifications = sqliteTable('verifications', {
  position: integer().primaryKey(),
  company: text().notNull(),
  id: text().notNull(),
  entry: integer().notNull(),
  number: integer().notNull(),
  posting: text({ mode: 'json' }).$type<Posting>().notNull(),
});

/** One slim line per verification, at the same position, for filtering and searching. */
export const listing = sqliteTable('listing', {
  position: integer().primaryKey(),
  company: text().notNull(),
  year: text().notNull(),
  date: text().notNull(),
  tags: text().notNull(),
  words: text().notNull(),
});

export const series = sqliteTable('series', {
  company: text().notNull(),
  year: text().notNull(),
  device: text().notNull(),
  highest: integer().notNull(),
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

/** What stays on this device and out of the log: keystrokes, caches, preferences. */
export const local = sqliteTable('local', {
  company: text().notNull(),
  key: text().notNull(),
  value: text({ mode: 'json' }).notNull(),
});
