import type { Books } from '../books.ts';
import type { StoredRecord } from '../log/record.ts';
import type { OnProgress } from '../projection/progress.ts';
import { type Folder, type FolderEntry, RECORDS_PATH, visibleFiles } from './folder.ts';
import { rememberFiles, unreadFiles } from './known-files.ts';
import { positionsOf, receive, unknownAmong } from './receive.ts';
import { decodeRecordFile, LARGEST_FILE_BYTES, type RecordFile } from './record-file.ts';

export interface Pulled {
  readonly received: number;
  /** Files that the cloud lists and has not brought down yet. */
  readonly pending: number;
}

interface ReadFile {
  readonly entry: FolderEntry;
  readonly size: number;
  readonly content: RecordFile;
}

/** A restore is applied in steps of this size, to keep a phone's memory in hand. */
const BYTES_PER_WRITE = 16_000_000;

async function readFile(books: Books, folder: Folder, entry: FolderEntry): Promise<ReadFile | undefined> {
  if (entry.size !== undefined && entry.size > LARGEST_FILE_BYTES) {
    return { entry, size: entry.size, content: { state: 'foreign' } };
  }
  const bytes = await folder.read([...RECORDS_PATH, entry.name]);
  return bytes && { entry, size: bytes.length, content: await decodeRecordFile(books.host, bytes, books.companyId) };
}

async function apply(books: Books, files: readonly ReadFile[]): Promise<number> {
  const recordsIn = ({ content }: ReadFile): readonly StoredRecord[] =>
    content.state === 'records' ? content.records : [];
  const offered = files.flatMap(recordsIn);
  const fresh = await unknownAmong(books, offered);
  const received = fresh.length > 0 ? await books.write((tx) => receive(tx, fresh)) : 0;
  const positions = await positionsOf(
    books,
    offered.map(({ hash }) => hash),
  );
  await rememberFiles(
    books,
    files.map((file) => ({
      ...file.entry,
      size: file.size,
      state: file.content.state,
      positions: recordsIn(file).flatMap(({ hash }) => positions.get(hash) ?? []),
    })),
  );
  return received;
}

/** Reads every new file in the folder, whatever its name, and applies its records. It writes nothing there. */
export async function pullRecords(books: Books, folder: Folder, onProgress?: OnProgress): Promise<Pulled> {
  const unread = await unreadFiles(books, visibleFiles(await folder.list(RECORDS_PATH)));
  let received = 0;
  let pending = 0;
  let batch: ReadFile[] = [];
  let batchBytes = 0;
  for (const [index, entry] of unread.entries()) {
    const file = await readFile(books, folder, entry);
    if (file) batch.push(file);
    else pending += 1;
    batchBytes += file?.size ?? 0;
    if (batchBytes > BYTES_PER_WRITE || index === unread.length - 1) {
      received += await apply(books, batch);
      batch = [];
      batchBytes = 0;
    }
    onProgress?.(index + 1, unread.length);
  }
  return { received, pending };
}
