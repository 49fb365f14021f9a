import type { Host } from '@bookkeeping/books/host';
import type { DocumentReader, DocumentRenderer } from '@bookkeeping/reader/document-reader';
import type { DataFile } from '../src/platform/picked';
import type { SharedFile } from '../src/platform/shared-file';

/** What the faked device abilities give the app, and what they were given. */
interface Device {
  host?: Host;
  /** Each picker that opens takes the next: files, or the permission that was denied. */
  picks: (DataFile[] | 'camera' | 'photos')[];
  shared: SharedFile[];
  toasts: string[];
  online: boolean;
  reader?: DocumentReader & DocumentRenderer;
}

export function freshDevice(): Device {
  return { host: undefined, picks: [], shared: [], toasts: [], online: true, reader: undefined };
}

export const device: Device = freshDevice();
