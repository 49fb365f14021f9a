import { eq } from 'drizzle-orm';
import type { Scope } from '../books.ts';
import type { HashedRecord } from '../log/record.ts';
import { records } from '../storage/schema.ts';

/** The log as it is stored, earliest first. */
export function recordTexts({ db, companyId }: Scope): Promise<{ hash: string; text: string }[]> {
  return db
    .select({ hash: records.hash, text: records.text })
    .from(records)
    .where(eq(records.company, companyId))
    .orderBy(records.stamp, records.hash);
}

/** The processing history (BFL 5:11), earliest first. */
export async function history(scope: Scope): Promise<HashedRecord[]> {
  return (await recordTexts(scope)).map(({ hash, text }) => ({ ...JSON.parse(text), hash }));
}
