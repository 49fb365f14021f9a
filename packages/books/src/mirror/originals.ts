import { eq } from 'drizzle-orm';
import type { Scope } from '../books.ts';
import { hashText } from '../log/append.ts';
import { storeOriginal } from '../originals.ts';
import type { OnProgress } from '../projection/progress.ts';
import { originals } from '../storage/schema.ts';
import { APP_DATA, type Folder, type FolderPath, visibleFiles } from './folder.ts';

export interface OriginalsResult {
  readonly fetched: number;
  readonly published: number;
  /** In the folder, but not brought down yet or damaged. */
  readonly pending: number;
}

/** The size in the name shows a cut-off copy without reading it. A cloud may add to the name. */
const ORIGINAL_NAME = /^([0-9a-f]{64})-(\d+)/;

/** Named by a hash, since a sole trader's number is personal and stays out of file names. */
async function originalsPath(scope: Scope): Promise<FolderPath> {
  return [APP_DATA, 'Originals', (await hashText(scope, scope.companyId)).slice(0, 16)];
}

/** By hash, the names of the copies that look whole. */
async function wholeCopies(folder: Folder, path: FolderPath): Promise<Map<string, string[]>> {
  const copies = new Map<string, string[]>();
  for (const { name, size } of visibleFiles(await folder.list(path))) {
    const [, hash, wholeSize] = ORIGINAL_NAME.exec(name) ?? [];
    if (hash && (size === undefined || size === Number(wholeSize)))
      copies.set(hash, [...(copies.get(hash) ?? []), name]);
  }
  return copies;
}

async function readCopy(
  scope: Scope,
  folder: Folder,
  hash: string,
  copies: readonly FolderPath[],
): Promise<Uint8Array | undefined> {
  for (const copy of copies) {
    const bytes = await folder.read(copy);
    if (bytes && (await scope.host.sha256(bytes)) === hash) return bytes;
  }
  return undefined;
}

/** Gives the originals in the folder by hash, without storing them. */
export async function originalsIn(
  scope: Scope,
  folder: Folder,
): Promise<(hash: string) => Promise<Uint8Array | undefined>> {
  const path = await originalsPath(scope);
  const copies = await wholeCopies(folder, path);
  return (hash) =>
    readCopy(
      scope,
      folder,
      hash,
      (copies.get(hash) ?? []).map((name) => [...path, name]),
    );
}

/** Fetches every original that this device lacks, then publishes every one that the folder lacks. */
export async function syncOriginals(scope: Scope, folder: Folder, onProgress?: OnProgress): Promise<OriginalsResult> {
  const { db, companyId, host } = scope;
  const path = await originalsPath(scope);
  const copies = await wholeCopies(folder, path);
  const held = new Set(
    (await db.select().from(originals).where(eq(originals.company, companyId))).map(({ hash }) => hash),
  );
  const toFetch = [...copies].filter(([hash]) => !held.has(hash));
  const toPublish = [...held].filter((hash) => !copies.has(hash));
  const total = toFetch.length + toPublish.length;
  let done = 0;
  let fetched = 0;
  let published = 0;
  for (const [hash, names] of toFetch) {
    const bytes = await readCopy(
      scope,
      folder,
      hash,
      names.map((name) => [...path, name]),
    );
    if (bytes) await storeOriginal(scope, bytes);
    fetched += Number(bytes !== undefined);
    onProgress?.(++done, total);
  }
  for (const hash of toPublish) {
    const bytes = await host.originals.get(hash);
    if (bytes) await folder.write([...path, `${hash}-${bytes.length}-${host.randomId().slice(0, 8)}`], bytes);
    published += Number(bytes !== undefined);
    onProgress?.(++done, total);
  }
  return { fetched, published, pending: toFetch.length - fetched };
}
