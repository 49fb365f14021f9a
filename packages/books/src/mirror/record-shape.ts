import { isIsoDate } from '@bookkeeping/ledger/dates';
import { checkShape } from '@bookkeeping/ledger/entry/check';
import { VAT_BOXES } from '@bookkeeping/ledger/vat/boxes';
import * as z from 'zod/mini';
import { type LogRecord, RECORD_VERSION } from '../log/record.ts';

/** Leaves room to count upwards from any stamp or number that is read. */
const LARGEST = 2 ** 50;

const text = z.string();
const texts = z.optional(z.array(text));
const natural = z.int().check(z.gte(0), z.lte(LARGEST));
const instant = text.check(z.refine((value) => !Number.isNaN(Date.parse(value))));
const date = text.check(z.refine(isIsoDate));
const period = z.object({ start: date, end: date });
const covers = z.object({ count: z.int(), checksum: z.int() });
const opening = z.object({ balances: z.optional(z.record(text, z.int())), replaces: z.optional(text) });

const row = z.object({
  account: z.number(),
  amount: z.number(),
  text: z.optional(text),
  vatBox: z.optional(z.enum(VAT_BOXES)),
  vatBase: z.optional(z.number()),
  euCustomerVat: z.optional(text),
});

const posting = z.object({
  id: text,
  kind: z.enum(['ordinary', 'vatSettlement', 'yearEnd', 'result']),
  date: text,
  text,
  counterparty: text,
  rows: z.array(row),
  sources: texts,
  attachments: texts,
  tags: texts,
  reverses: z.optional(text),
  corrects: z.optional(text),
  origin: z.optional(z.object({ series: text, number: text })),
  details: z.optional(
    z.object({
      total: z.optional(z.int()),
      foreign: z.optional(z.object({ currency: text, amount: z.int() })),
    }),
  ),
});

const act = z.discriminatedUnion('kind', [
  z.object({ kind: z.literal('booking') }),
  z.object({ kind: z.literal('opening'), opening }),
  z.object({ kind: z.literal('import'), fileName: text, fingerprint: text, opening: z.optional(opening) }),
  z.object({ kind: z.literal('filing'), period, boxes: z.record(text, z.int()), covers }),
  z.object({ kind: z.literal('closing'), covers }),
  z.object({ kind: z.literal('undo'), undoes: text }),
]);

const entry = z.object({
  id: text,
  year: period,
  act,
  postings: z.array(posting),
  registeredAt: instant,
  registeredBy: text,
});

const fieldChange = z.object({ collection: text, key: text, fields: z.record(text, z.unknown()), cleared: texts });

const record = z.object({
  version: z.literal(RECORD_VERSION),
  company: text,
  device: text,
  sequence: natural,
  previous: z.nullable(text),
  stamp: natural,
  time: instant,
  body: z.discriminatedUnion('type', [
    z.object({ type: z.literal('fields'), changes: z.array(fieldChange) }),
    z.object({ type: z.literal('waiting'), entry }),
    z.object({ type: z.literal('number'), firstNumber: natural, entry }),
    z.object({ type: z.literal('return'), reason: text, phrase: z.object({ sv: text, en: text }), entry }),
  ]),
});

/** Whether the books can take the value in. What the check says of the other entries is not asked here. */
export function isRecord(value: unknown): value is LogRecord {
  if (!record.safeParse(value).success) return false;
  const { body } = value as LogRecord;
  if (body.type === 'fields') return true;
  const { postings } = body.entry;
  return !checkShape(body.entry) && new Set(postings.map(({ id }) => id)).size === postings.length;
}
