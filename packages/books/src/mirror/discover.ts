import { COMPANY } from '../collections.ts';
import type { Host } from '../host.ts';
import { orderKey } from '../log/record.ts';
import { type Folder, RECORDS_PATH, visibleFiles } from './folder.ts';
import { decodeRecordFile, LARGEST_FILE_BYTES } from './record-file.ts';

export interface FoundCompany {
  readonly id: string;
  readonly name: string;
  /** The ids of the devices that have written to these books. */
  readonly devices: readonly string[];
  /** An ISO instant, by the writing device's clock. */
  readonly changedAt: string;
}

export interface Discovery {
  readonly companies: readonly FoundCompany[];
  /** Files that are not brought down yet, and files from a newer version. Either may hold more companies. */
  readonly pending: number;
  readonly newer: number;
}

interface Sighting {
  name?: string;
  namedAt: string;
  changedAt: string;
  readonly devices: Set<string>;
}

/** The companies whose books lie in a folder, for a device that is about to join them. */
export async function discoverCompanies(host: Host, folder: Folder): Promise<Discovery> {
  const seen = new Map<string, Sighting>();
  let pending = 0;
  let newer = 0;
  for (const { name, size = 0 } of visibleFiles(await folder.list(RECORDS_PATH))) {
    if (size > LARGEST_FILE_BYTES) continue;
    const bytes = await folder.read([...RECORDS_PATH, name]);
    const file = bytes && (await decodeRecordFile(host, bytes));
    if (!file) pending += 1;
    if (file?.state === 'newer') newer += 1;
    for (const record of file?.state === 'records' ? file.records : []) {
      const sighting = seen.get(record.company) ?? { namedAt: '', changedAt: '', devices: new Set() };
      seen.set(record.company, sighting);
      sighting.devices.add(record.device);
      if (record.time > sighting.changedAt) sighting.changedAt = record.time;
      const changes = record.body.type === 'fields' ? record.body.changes : [];
      const named = changes.find(({ collection }) => collection === COMPANY.name)?.fields.name;
      if (typeof named === 'string' && orderKey(record) > sighting.namedAt) {
        Object.assign(sighting, { name: named, namedAt: orderKey(record) });
      }
    }
  }
  const companies = [...seen].flatMap(([id, { name, devices, changedAt }]) =>
    name === undefined ? [] : [{ id, name, devices: [...devices], changedAt }],
  );
  return { companies, pending, newer };
}
