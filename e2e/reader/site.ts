import { once } from 'node:events';
import { mkdtemp, readFile, rm, writeFile } from 'node:fs/promises';
import { createServer } from 'node:http';
import type { AddressInfo } from 'node:net';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { fileURLToPath, pathToFileURL } from 'node:url';
import { buildAssets, type Target } from '@bookkeeping/reader/node/build-assets';
import { build } from 'esbuild';

export interface Site {
  readonly url: string;
  close(): Promise<void>;
}

/** A bare page with the reader in it: served over HTTP as in a browser, or opened from a file as on a phone. */
export async function readerSite(target: Target): Promise<Site> {
  const folder = await mkdtemp(join(tmpdir(), 'reader-'));
  const remove = (): Promise<void> => rm(folder, { recursive: true });
  await buildAssets(target, join(folder, 'reader'));
  const script = fileURLToPath(new URL('./page-script.ts', import.meta.url));
  await build({ entryPoints: [script], bundle: true, outfile: join(folder, 'page.js') });
  const html = '<!doctype html><link rel="icon" href="data:,"><input type="file"><script src="page.js"></script>';
  await writeFile(join(folder, 'index.html'), html);
  if (target === 'native') return { url: pathToFileURL(join(folder, 'index.html')).href, close: remove };

  const server = createServer(async (request, response) => {
    const { pathname } = new URL(request.url ?? '/', 'http://localhost');
    const bytes = await readFile(join(folder, pathname)).catch(() => undefined);
    const type = pathname.endsWith('.js') ? 'text/javascript' : 'text/html';
    response.writeHead(bytes ? 200 : 404, { 'content-type': type }).end(bytes);
  }).listen(Number(process.env.READER_PORT ?? 0), '127.0.0.1');
  await once(server, 'listening');
  return {
    url: `http://127.0.0.1:${(server.address() as AddressInfo).port}/index.html`,
    async close() {
      server.close().closeAllConnections();
      await remove();
    },
  };
}
