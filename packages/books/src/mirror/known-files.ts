import { and, eq, gt, sql } from 'drizzle-orm';
import type { Scope } from '../books.ts';
import { getLocal, setLocal } from '../local.ts';
import { anyOf, inParts, selectRows } from '../storage/bulk.ts';
import { type FileState, folderFiles } from '../storage/schema.ts';
import type { FolderEntry } from './folder.ts';

// What this device remembers of the folder, so that a sync reads only new files. Forgetting any of it is
// harmless: a file is read again, or a record is published twice.

export interface KnownFile extends Pick<FolderEntry, 'name' | 'modified'> {
  readonly size: number;
  readonly state: FileState;
  /** Where its records lie in this device's log. */
  readonly positions: readonly number[];
}

/** Every record up to this position was in the folder when it was last listed. */
const PUBLISHED = 'mirror:published';

export async function publishedUpTo(scope: Scope): Promise<number> {
  return (await getLocal<number>(scope, PUBLISHED)) ?? 0;
}

export function setPublishedUpTo(scope: Scope, position: number): Promise<void> {
  return setLocal(scope, PUBLISHED, position);
}

export async function rememberFiles({ db, companyId }: Scope, files: readonly KnownFile[]): Promise<void> {
  for (const part of inParts(files)) {
    const rows = part.map(({ name, size, modified, state, positions }) => [
      name,
      size,
      modified ?? null,
      state,
      positions.reduce((highest, position) => Math.max(highest, position), 0),
      JSON.stringify(positions),
    ]);
    await db.run(sql`
      insert or replace into folder_files (company, name, size, modified, state, highest, positions)
      ${selectRows(rows, companyId)}`);
  }
}

/** Forgets the files that have gone or changed, and gives those that must be read. */
export async function unreadFiles(scope: Scope, listed: readonly FolderEntry[]): Promise<FolderEntry[]> {
  const { db, companyId } = scope;
  const own = eq(folderFiles.company, companyId);
  const known = await db
    .select({ name: folderFiles.name, size: folderFiles.size, modified: folderFiles.modified })
    .from(folderFiles)
    .where(own);
  const present = new Map(listed.map((file) => [file.name, file]));
  const stale: string[] = [];
  for (const { name, size, modified } of known) {
    const file = present.get(name);
    // A file that this device wrote has no time yet, so it is read back once: it may have been harmed on its way.
    if (file && (file.size ?? size) === size && (file.modified ?? modified) === modified) present.delete(name);
    else stale.push(name);
  }
  if (stale.length > 0) {
    await setPublishedUpTo(scope, 0);
    await db.delete(folderFiles).where(and(own, sql`${folderFiles.name} in ${anyOf(stale)}`));
  }
  return [...present.values()];
}

/** The positions above `after` of the records that the folder has. */
export async function positionsInFolder({ db, companyId }: Scope, after: number): Promise<Set<number>> {
  const files = await db
    .select({ positions: folderFiles.positions })
    .from(folderFiles)
    .where(and(eq(folderFiles.company, companyId), gt(folderFiles.highest, after)));
  return new Set(files.flatMap(({ positions }) => positions));
}

export async function countFiles({ db, companyId }: Scope): Promise<Partial<Record<FileState, number>>> {
  const rows = await db.values<[FileState, number]>(
    sql`select state, count(*) from folder_files where company = ${companyId} group by state`,
  );
  return Object.fromEntries(rows);
}
