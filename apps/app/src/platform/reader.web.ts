import type { DocumentReader, DocumentRenderer } from '@bookkeeping/reader/document-reader';
import { createRemoteReader } from '@bookkeeping/reader/remote/remote-reader';
import { connectWorker } from '@bookkeeping/reader/web/connect-worker';

const remote = createRemoteReader(connectWorker('/reader'));

export const reader: DocumentReader & DocumentRenderer = remote;

/** A failure here shows itself at the first read. */
export function warmReader(): void {
  remote.warm().catch(() => undefined);
}

export function ReaderHost(): null {
  return null;
}
