import { sql } from 'drizzle-orm';
import type { Scope } from '../books.ts';
import { anyOf, inParts } from '../storage/bulk.ts';
import { type Folder, RECORDS_PATH } from './folder.ts';
import { positionsInFolder, publishedUpTo, rememberFiles, setPublishedUpTo } from './known-files.ts';
import { encodeRecordFile } from './record-file.ts';

async function writeFile(scope: Scope, folder: Folder, positions: readonly number[]): Promise<void> {
  const { db, companyId, host } = scope;
  const texts = await db.values<[string]>(sql`select text from records where position in ${anyOf(positions)}`);
  const bytes = await encodeRecordFile(host, companyId, texts.flat());
  const name = `${host.now().toISOString().slice(0, 10)}-${host.randomId()}.jsonl`;
  await folder.write([...RECORDS_PATH, name], bytes);
  await rememberFiles(scope, [{ name, size: bytes.length, state: 'records', positions }]);
}

async function positionsAfter({ db, companyId }: Scope, after: number): Promise<number[]> {
  const rows = await db.values<[number]>(
    sql`select position from records where position > ${after} and +company = ${companyId} order by position`,
  );
  return rows.flat();
}

/** How many records the folder lacked when it was last listed, with those made since. */
export async function countUnpublished(scope: Scope): Promise<number> {
  const after = await publishedUpTo(scope);
  const inFolder = await positionsInFolder(scope, after);
  return (await positionsAfter(scope, after)).filter((position) => !inFolder.has(position)).length;
}

/** After `pullRecords`: writes every record that the folder lacks, other devices' too, in new files. */
export async function publishRecords(scope: Scope, folder: Folder): Promise<number> {
  const after = await publishedUpTo(scope);
  const later = await positionsAfter(scope, after);
  const last = later[later.length - 1];
  if (last === undefined) return 0;
  const inFolder = await positionsInFolder(scope, after);
  const lacking = later.filter((position) => !inFolder.has(position));
  for (const part of inParts(lacking)) await writeFile(scope, folder, part);
  await setPublishedUpTo(scope, last);
  return lacking.length;
}
