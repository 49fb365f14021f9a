import type { Books, Scope } from '../books.ts';
import { devicesOf } from '../device.ts';
import { decideWaiting } from '../numbering.ts';
import type { OnProgress } from '../projection/progress.ts';
import { countUndecided } from '../queries/devices.ts';
import type { Folder } from './folder.ts';
import { countFiles } from './known-files.ts';
import { forgetKeptPromises } from './notices.ts';
import { publishRecords } from './publish.ts';
import { type Pulled, pullRecords } from './pull.ts';

export interface SyncResult extends Pulled {
  readonly published: number;
  /** Files in the folder that hold nothing. Any device that has their records publishes them again. */
  readonly damaged: number;
  /** Files from a newer version of the app, which are left for it to read. */
  readonly newer: number;
}

async function mustDecide(books: Scope): Promise<boolean> {
  const { own, numbering } = await devicesOf(books);
  return own === numbering && (await countUndecided(books)) > 0;
}

/** Read, then decide, then publish. It can be cut off at any point, and the next sync goes on from there. */
export async function syncRecords(books: Books, folder: Folder, onProgress?: OnProgress): Promise<SyncResult> {
  const pulled = await pullRecords(books, folder, onProgress);
  if (await mustDecide(books)) await books.write(async (tx) => (await mustDecide(tx)) && decideWaiting(tx));
  await forgetKeptPromises(books);
  const published = await publishRecords(books, folder);
  const { damaged = 0, newer = 0 } = await countFiles(books);
  return { ...pulled, published, damaged, newer };
}
