import { and, desc, eq, max } from 'drizzle-orm';
import type { Scope, Writing } from '../books.ts';
import { applyFields } from '../projection/fields.ts';
import { applyNumber, type OnProgress } from '../projection/postings.ts';
import { records } from '../storage/schema.ts';
import { type LogRecord, RECORD_VERSION, type RecordBody } from './record.ts';

export function hashText(scope: Scope, text: string): Promise<string> {
  return scope.host.sha256(new TextEncoder().encode(text));
}

async function store(
  tx: Writing,
  record: LogRecord,
  text: string,
  hash: string,
  onProgress?: OnProgress,
): Promise<void> {
  const { company, device, sequence, stamp, body } = record;
  await tx.db.insert(records).values({ company, hash, device, sequence, stamp, type: body.type, text });
  if (body.type === 'fields') await applyFields(tx, { ...record, hash }, body);
  else await applyNumber(tx, { ...record, hash }, body, onProgress);
}

/** The only way that the books change: one record is logged and applied in the running transaction. */
export async function append(tx: Writing, body: RecordBody, onProgress?: OnProgress): Promise<void> {
  const { db, companyId, host } = tx;
  const last = await db
    .select({ sequence: records.sequence, hash: records.hash })
    .from(records)
    .where(and(eq(records.company, companyId), eq(records.device, host.deviceId)))
    .orderBy(desc(records.sequence))
    .limit(1)
    .get();
  const highest = await db
    .select({ stamp: max(records.stamp) })
    .from(records)
    .where(eq(records.company, companyId))
    .get();
  const now = host.now();
  const record: LogRecord = {
    version: RECORD_VERSION,
    company: companyId,
    device: host.deviceId,
    sequence: (last?.sequence ?? 0) + 1,
    previous: last?.hash ?? null,
    stamp: Math.max(now.getTime(), (highest?.stamp ?? 0) + 1),
    time: now.toISOString(),
    body,
  };
  const text = JSON.stringify(record);
  await store(tx, record, text, await hashText(tx, text), onProgress);
}

/** Applies records as `recordTexts` gave them. Known ones and other companies' are passed over. */
export async function replay(tx: Writing, texts: Iterable<string>): Promise<void> {
  for (const text of texts) {
    const hash = await hashText(tx, text);
    if (await tx.db.select({ hash: records.hash }).from(records).where(eq(records.hash, hash)).get()) continue;
    const record: LogRecord = JSON.parse(text);
    if (record.company === tx.companyId) await store(tx, record, text, hash);
  }
}
