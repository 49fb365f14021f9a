import { mkdir, readdir, readFile, stat } from 'node:fs/promises';
import { join } from 'node:path';
import type { Folder, FolderEntry, FolderPath } from '../mirror/folder.ts';
import { refuse } from '../mirror/refusals.ts';
import { writeWhole } from './host.ts';

function codeOf(error: unknown): string {
  return (error as NodeJS.ErrnoException).code ?? '';
}

/** Runs a file operation, giving `whenAbsent` where there is no such file and a refusal for any other fault. */
async function attempt<Result>(operation: () => Promise<Result>, whenAbsent?: () => Result): Promise<Result> {
  try {
    return await operation();
  } catch (error) {
    if (whenAbsent && ['ENOENT', 'ENOTDIR', 'EISDIR'].includes(codeOf(error))) return whenAbsent();
    if (['ENOSPC', 'EDQUOT'].includes(codeOf(error))) throw refuse.folderFull();
    if (['EACCES', 'EPERM', 'EROFS'].includes(codeOf(error))) throw refuse.folderDenied();
    throw refuse.folderUnreachable();
  }
}

function describe(folder: string, name: string): Promise<FolderEntry[]> {
  return attempt(
    async (): Promise<FolderEntry[]> => {
      const stats = await stat(join(folder, name));
      if (stats.isDirectory()) return [{ name, isFolder: true }];
      return stats.isFile() ? [{ name, isFolder: false, size: stats.size, modified: Math.round(stats.mtimeMs) }] : [];
    },
    () => [],
  );
}

/** A plain folder on this computer, such as one that a cloud's own program keeps in step. */
export function nodeFolder(root: string): Folder {
  const at = (path: FolderPath): string => join(root, ...path);
  return {
    async list(path) {
      const names = await attempt(
        () => readdir(at(path)),
        () => [],
      );
      return (await Promise.all(names.map((name) => describe(at(path), name)))).flat();
    },
    read: (path) =>
      attempt<Uint8Array | undefined>(
        () => readFile(at(path)),
        () => undefined,
      ),
    write: (path, bytes) =>
      attempt(async () => {
        await mkdir(at(path.slice(0, -1)), { recursive: true });
        await writeWhole(at(path), bytes);
      }),
  };
}
