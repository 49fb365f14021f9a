import type { DocumentReader, DocumentRenderer } from '@bookkeeping/reader/document-reader';
import { createRemoteReader } from '@bookkeeping/reader/remote/remote-reader';
import { connectWebView } from './reader-host.tsx';

export { ReaderHost } from './reader-host.tsx';

const remote = createRemoteReader(connectWebView);

export const reader: DocumentReader & DocumentRenderer = remote;

/** A failure here shows itself at the first read. */
export function warmReader(): void {
  remote.warm().catch(() => undefined);
}
