import { toByteArray } from 'base64-js';
import type { Bridge } from '../remote/bridge.ts';
import { fromText, type Reply, type Request, toText } from '../remote/messages.ts';

export interface AssetQuestion {
  readonly asset: string;
}

export interface AssetAnswer extends AssetQuestion {
  readonly bytes: Uint8Array<ArrayBuffer>;
}

/** A page from file:// may not fetch, but may run scripts: each asset is a script that leaves base64 on its own tag. */
function loadAsset(folderUrl: string, name: string): Promise<Uint8Array<ArrayBuffer>> {
  const script: HTMLScriptElement & { base64?: string } = document.createElement('script');
  return new Promise<Uint8Array<ArrayBuffer>>((resolve, reject) => {
    script.onload = () => resolve(toByteArray(script.base64 ?? '') as Uint8Array<ArrayBuffer>);
    script.onerror = () => reject(new Error(`${name} could not be loaded`));
    script.src = `${folderUrl}/${name}.js`;
    document.head.append(script);
  }).finally(() => script.remove());
}

/** Runs the reader in a phone's web view. The folder holds what `scripts/reader-assets.ts native` builds. */
export async function runInWebView(folderUrl: string, bridge: Bridge): Promise<void> {
  const crash = (error: unknown): Promise<void> => bridge.sendReply(toText({ type: 'crash', message: String(error) }));
  try {
    const code = new Blob([await loadAsset(folderUrl, 'worker.js')], { type: 'text/javascript' });
    const worker = new Worker(URL.createObjectURL(code));
    const answer = async ({ asset }: AssetQuestion): Promise<void> => {
      const bytes = await loadAsset(folderUrl, asset);
      worker.postMessage({ asset, bytes } satisfies AssetAnswer, [bytes.buffer]);
    };
    worker.onerror = (event) => crash(event.message);
    worker.onmessage = ({ data }: MessageEvent<Reply | AssetQuestion>) =>
      'asset' in data ? answer(data).catch(crash) : bridge.sendReply(toText(data));
    for (;;) worker.postMessage(fromText<Request>(await bridge.takeRequest()));
  } catch (error) {
    await crash(error);
  }
}
