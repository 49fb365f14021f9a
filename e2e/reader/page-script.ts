import type { Reader } from '@bookkeeping/reader/document-reader';
import { createBridge } from '@bookkeeping/reader/remote/bridge';
import type { Connect } from '@bookkeeping/reader/remote/messages';
import { createRemoteReader } from '@bookkeeping/reader/remote/remote-reader';
import { connectWorker } from '@bookkeeping/reader/web/connect-worker';
import { runInWebView } from '@bookkeeping/reader/web/web-view';

declare global {
  var reader: Reader;
  /** The file that was chosen in the page's input. */
  function chosenFile(): Promise<{ name: string; bytes: Uint8Array }>;
}

/** Both ends of a phone's bridge, in one page. */
const connectWebView: Connect = (onReply) => {
  const bridge = createBridge(onReply);
  void runInWebView('./reader', bridge);
  return { send: bridge.send, close: () => undefined };
};

globalThis.reader = createRemoteReader(location.protocol === 'file:' ? connectWebView : connectWorker('/reader'));
globalThis.chosenFile = async () => {
  const file = document.querySelector('input')?.files?.[0];
  if (!file) throw new Error('No file was chosen');
  return { name: file.name, bytes: new Uint8Array(await file.arrayBuffer()) };
};
