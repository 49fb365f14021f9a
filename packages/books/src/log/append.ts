import { and, desc, eq, sql } from 'drizzle-orm';
import type { Scope, Writing } from '../books.ts';
import type { OnProgress } from '../projection/progress.ts';
import { records } from '../storage/schema.ts';
import { ownDeviceId } from './own-device.ts';
import { type LogRecord, RECORD_VERSION, type RecordBody } from './record.ts';
import { storeRecords } from './store.ts';

export function hashText(scope: Pick<Scope, 'host'>, text: string): Promise<string> {
  return scope.host.sha256(new TextEncoder().encode(text));
}

/** The only way that this device changes the books: one record, logged and applied in the running transaction. */
export async function append(tx: Writing, body: RecordBody, onProgress?: OnProgress): Promise<void> {
  const { db, companyId, host } = tx;
  const device = await ownDeviceId(tx);
  const last = await db
    .select({ sequence: records.sequence, hash: records.hash })
    .from(records)
    .where(and(eq(records.company, companyId), eq(records.device, device)))
    .orderBy(desc(records.sequence))
    .limit(1)
    .get();
  const [highestStamp] = await db.get<[number | null]>(
    sql`select max(stamp) from records where company = ${companyId}`,
  );
  const now = host.now();
  const record: LogRecord = {
    version: RECORD_VERSION,
    company: companyId,
    device,
    sequence: (last?.sequence ?? 0) + 1,
    previous: last?.hash ?? null,
    stamp: Math.max(now.getTime(), (highestStamp ?? 0) + 1),
    time: now.toISOString(),
    body,
  };
  const text = JSON.stringify(record);
  await storeRecords(tx, [{ ...record, text, hash: await hashText(tx, text) }], onProgress);
}
