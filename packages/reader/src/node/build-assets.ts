import { createHash } from 'node:crypto';
import { mkdir, readFile, rm, writeFile } from 'node:fs/promises';
import { join } from 'node:path';
import { fileURLToPath } from 'node:url';
import { build } from 'esbuild';
import { ASSET_NAMES } from '../engine/runtime.ts';
import { workerSource } from '../net/worker-source.ts';
import { loadAsset } from './assets.ts';

export type Target = 'web' | 'native';

const STAMP = 'version.txt';

async function bundleWorker(): Promise<Uint8Array> {
  const { outputFiles } = await build({
    entryPoints: [fileURLToPath(new URL('../web/worker.ts', import.meta.url))],
    bundle: true,
    write: false,
    minify: true,
    format: 'iife',
    target: ['safari16.4', 'chrome110'],
    define: { 'import.meta.url': 'self.location.href' },
    // The libraries name these in branches that only Node takes.
    external: ['fs', 'path', 'crypto'],
    logLevel: 'error',
  });
  return outputFiles[0]?.contents ?? new Uint8Array();
}

/** Fills the folder with the worker, its models and its WebAssembly. Returns false if it was up to date. */
export async function buildAssets(target: Target, folder: string): Promise<boolean> {
  const files = new Map([['worker.js', await bundleWorker()]]);
  for (const name of ASSET_NAMES) files.set(name, await loadAsset(name));
  files.set('thread.js', new TextEncoder().encode(workerSource('self')));

  const hash = createHash('sha256').update(target);
  for (const [name, bytes] of files) hash.update(name).update(bytes);
  const version = hash.digest('hex');
  if ((await readFile(join(folder, STAMP), 'utf8').catch(() => '')) === version) return false;

  await rm(folder, { recursive: true, force: true });
  await mkdir(folder, { recursive: true });
  for (const [name, bytes] of files) {
    if (target === 'web') await writeFile(join(folder, name), bytes);
    else
      await writeFile(
        join(folder, `${name}.js`),
        `document.currentScript.base64="${Buffer.from(bytes).toString('base64')}"`,
      );
  }
  await writeFile(join(folder, STAMP), version);
  return true;
}
