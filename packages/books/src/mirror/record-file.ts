import type { Host } from '../host.ts';
import { RECORD_VERSION, type StoredRecord } from '../log/record.ts';
import { isRecord } from './record-shape.ts';

// A header line, then one record a line. The header's checksum covers all that follows it.

const FORMAT = 'swedish-bookkeeping-records';
const HEADER_START = `{"format":"${FORMAT}"`;
const NEWLINE = 10;

/** Larger files are not read. An import of a million verifications still fits in one. */
export const LARGEST_FILE_BYTES = 500_000_000;

export type RecordFile =
  | { readonly state: 'records'; readonly company: string; readonly records: readonly StoredRecord[] }
  | { readonly state: 'damaged' | 'foreign' | 'newer' };

export async function encodeRecordFile(host: Host, company: string, texts: readonly string[]): Promise<Uint8Array> {
  const body = new TextEncoder().encode(`${texts.join('\n')}\n`);
  const header = { format: FORMAT, version: RECORD_VERSION, company, sha256: await host.sha256(body) };
  const head = new TextEncoder().encode(`${JSON.stringify(header)}\n`);
  const file = new Uint8Array(head.length + body.length);
  file.set(head);
  file.set(body, head.length);
  return file;
}

function parseJson(bytes: Uint8Array): { text: string; value: unknown } {
  const text = new TextDecoder().decode(bytes);
  try {
    return { text, value: JSON.parse(text) };
  } catch {
    return { text, value: undefined };
  }
}

function* lines(bytes: Uint8Array): Generator<Uint8Array> {
  for (let start = 0, end = bytes.indexOf(NEWLINE); end >= 0; start = end + 1, end = bytes.indexOf(NEWLINE, start)) {
    yield bytes.subarray(start, end);
  }
}

/** A damaged file holds nothing, not even its sound lines. With `onlyCompany`, other companies' files are foreign. */
export async function decodeRecordFile(host: Host, bytes: Uint8Array, onlyCompany?: string): Promise<RecordFile> {
  const start = new TextDecoder().decode(bytes.subarray(0, HEADER_START.length));
  if (!HEADER_START.startsWith(start)) return { state: 'foreign' };
  const headerEnd = bytes.indexOf(NEWLINE);
  const header = parseJson(bytes.subarray(0, Math.max(headerEnd, 0))).value;
  const { version, company, sha256 } = (header ?? {}) as Record<string, unknown>;
  if (typeof version !== 'number' || typeof company !== 'string') return { state: 'damaged' };
  if (onlyCompany !== undefined && company !== onlyCompany) return { state: 'foreign' };
  if (version > RECORD_VERSION) return { state: 'newer' };
  const body = bytes.subarray(headerEnd + 1);
  if (sha256 !== (await host.sha256(body))) return { state: 'damaged' };
  const all = [...lines(body)];
  const hashes = await Promise.all(all.map((line) => host.sha256(line)));
  const records: StoredRecord[] = [];
  for (const [index, line] of all.entries()) {
    const { text, value } = parseJson(line);
    if (!isRecord(value) || value.company !== company) return { state: 'damaged' };
    records.push({ ...value, text, hash: hashes[index] ?? '' });
  }
  return { state: 'records', company, records };
}
