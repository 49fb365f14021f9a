import { createReader } from '../engine/create-reader.ts';
import { createEngine } from '../engine/engine.ts';
import type { HeifLibrary } from '../engine/heic.ts';
import { type AssetName, MOST_THREADS, type Runtime } from '../engine/runtime.ts';
import type { Request } from '../remote/messages.ts';
import { serve } from '../remote/serve.ts';
import { webPicture } from './picture.ts';
import type { AssetAnswer, AssetQuestion } from './web-view.ts';

declare const importScripts: (url: string) => void;
/** Defined by libheif.js, which stays a file of its own for the sake of its licence. */
declare const libheif: (options: object) => HeifLibrary;

type Bytes = Uint8Array<ArrayBuffer>;

/** A web view starts the worker from a blob, and such a worker cannot reach the app's files. */
const inWebView = location.protocol === 'blob:';
const awaited = new Map<string, ((bytes: Bytes) => void)[]>();

function askPage(asset: AssetName): Promise<Bytes> {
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

const runtime: Runtime = {
  asset,
  picture: webPicture,
  pause: () =>
    new Promise((resolve) => {
      const { port1, port2 } = new MessageChannel();
      port1.onmessage = () => {
        port1.close();
        resolve();
      };
      port2.postMessage(undefined);
    }),
  async onnx() {
    const onnx = await import('onnxruntime-web/wasm');
    const threads = globalThis.crossOriginIsolated ? Math.min(MOST_THREADS, navigator.hardwareConcurrency) : 1;
    onnx.env.logLevel = 'error';
    onnx.env.wasm.numThreads = threads;
    onnx.env.wasm.wasmBinary = await asset('onnx.wasm');
    if (threads > 1) onnx.env.wasm.wasmPaths = { mjs: new URL('onnx.js', location.href).href };
    return onnx;
  },
  async heif() {
    if (typeof libheif === 'undefined') {
      const script = inWebView ? new Blob([await asset('libheif.js')], { type: 'text/javascript' }) : undefined;
      importScripts(script ? URL.createObjectURL(script) : 'libheif.js');
    }
    return libheif({ wasmBinary: await asset('libheif.wasm') });
  },
};

const reader = createReader(createEngine(runtime));

addEventListener('message', ({ data }: MessageEvent<Request | AssetAnswer>) => {
  if ('asset' in data) awaited.get(data.asset)?.shift()?.(data.bytes);
  else void serve(reader, data, (reply) => postMessage(reply));
});
