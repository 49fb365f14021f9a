import { createReader } from '../engine/create-reader.ts';
import { createEngine } from '../engine/engine.ts';
import type { HeifLibrary } from '../engine/heic.ts';
import { type AssetName, MOST_THREADS, type Runtime } from '../engine/runtime.ts';
import type { Request } from '../remote/messages.ts';
import { serve } from '../remote/serve.ts';
import { webPicture } from './picture.ts';
import { webThread } from './thread.ts';
import type { AssetAnswer, AssetQuestion } from './web-view.ts';

declare const importScripts: (url: string) => void;
/** Defined by libheif.js, which stays a file of its own for the sake of its licence. */
declare const libheif: (options: object) => HeifLibrary;

type Bytes = Uint8Array<ArrayBuffer>;

/** A web view starts the worker from a blob, and such a worker cannot reach the app's files. */
const inWebView = location.protocol === 'blob:';
const awaited = new Map<string, ((bytes: Bytes) => void)[]>();

function askPage(asset: string): Promise<Bytes> {
  return new Promise((resolve) => {
    awaited.set(asset, [...(awaited.get(asset) ?? []), resolve]);
    postMessage({ asset } satisfies AssetQuestion);
  });
}

async function fetchAsset(name: AssetName): Promise<Bytes> {
  const response = await fetch(name);
  if (!response.ok) throw new Error(`${name} could not be loaded (${response.status})`);
  return new Uint8Array(await response.arrayBuffer());
}

const asset = inWebView ? askPage : fetchAsset;

async function scriptUrl(name: string): Promise<string> {
  return inWebView ? URL.createObjectURL(new Blob([await askPage(name)], { type: 'text/javascript' })) : name;
}

const runtime: Runtime = {
  asset,
  picture: webPicture,
  async startThreads() {
    const url = await scriptUrl('thread.js');
    return Array.from({ length: Math.min(MOST_THREADS, navigator.hardwareConcurrency || 1) }, () => webThread(url));
  },
  async heif() {
    if (typeof libheif === 'undefined') importScripts(await scriptUrl('libheif.js'));
    return libheif({ wasmBinary: await asset('libheif.wasm') });
  },
};

const reader = createReader(createEngine(runtime));

addEventListener('message', ({ data }: MessageEvent<Request | AssetAnswer>) => {
  if ('asset' in data) awaited.get(data.asset)?.shift()?.(data.bytes);
  else void serve(reader, data, (reply) => postMessage(reply));
});
