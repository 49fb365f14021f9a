import type { Scope } from './books.ts';

/** Stores a received file byte for byte (BFL 7:1), and gives the hash that names it. */
export async function storeOriginal({ host }: Scope, bytes: Uint8Array): Promise<string> {
  const hash = await host.sha256(bytes);
  if (!(await host.originals.has(hash))) await host.originals.put(hash, bytes);
  return hash;
}
