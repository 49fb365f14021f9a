import type { Connect } from '../remote/messages.ts';

/** Runs the reader in a Web Worker. The folder holds what `scripts/reader-assets.ts web` builds. */
export function connectWorker(folderUrl: string): Connect {
  return (onReply) => {
    const worker = new Worker(`${folderUrl}/worker.js`);
    worker.onmessage = ({ data }) => onReply(data);
    worker.onerror = (event) => {
      event.preventDefault();
      onReply({ type: 'crash', message: event.message ?? 'the worker did not load' });
    };
    return { send: (request) => worker.postMessage(request), close: () => worker.terminate() };
  };
}
