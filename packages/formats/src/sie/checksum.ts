import CRC32 from 'crc-32';
import iconv from 'iconv-lite';
import type { Field } from './fields.ts';

/** #KSUMMA: CRC-32 over the labels and fields in code page 437, without separators, quotes or braces. */
export function addToChecksum(checksum: number, fields: readonly Field[]): number {
  return CRC32.buf(iconv.encode(fields.flat().join(''), 'cp437'), checksum);
}

export function matchesChecksum(checksum: number, stated: string): boolean {
  return Number(stated) >>> 0 === checksum >>> 0;
}
