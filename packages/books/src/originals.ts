import type { Scope } from './books.ts';
import { originals } from './storage/schema.ts';

/** Stores a received file byte for byte (BFL 7:1), and gives the hash that names it. The mirror takes it from here. */
export async function storeOriginal({ db, companyId, host }: Scope, bytes: Uint8Array): Promise<string> {
  const hash = await host.sha256(bytes);
  const size = bytes.length;
  if (!(await host.originals.has(hash))) await host.originals.put(hash, bytes);
  await db.insert(originals).values({ company: companyId, hash, size }).onConflictDoNothing();
  return hash;
}
