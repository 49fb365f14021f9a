// Keeps the whole app, with the reader's models, so that it starts and reads receipts with no network.
// add-to-export.mjs puts REVISIONS, a hash for each path of the export, above this text.

const CACHE = 'app';
const PAGE = '/index.html';
const PATIENCE_MS = 3000;

/** An update fetches only the files whose content is new. */
const keyOf = (path) => new URL(`${path}?revision=${REVISIONS[path]}`, location).href;

async function keepAll() {
  const cache = await caches.open(CACHE);
  await Promise.all(
    Object.keys(REVISIONS).map(async (path) => {
      if (await cache.match(keyOf(path))) return;
      const response = await fetch(path);
      if (!response.ok) throw new Error(`${path} could not be fetched (${response.status})`);
      await cache.put(keyOf(path), response);
    }),
  );
  await skipWaiting();
}

async function takeOver() {
  await clients.claim();
  const cache = await caches.open(CACHE);
  const current = new Set(Object.keys(REVISIONS).map(keyOf));
  for (const { url } of await cache.keys()) if (!current.has(url)) await cache.delete(url);
}

const kept = (path) => caches.match(keyOf(path), { cacheName: CACHE, ignoreVary: true });

/** The server's page when it answers in time, so that a new version shows at once. */
async function page(request) {
  const fresh = fetch(request);
  const late = new Promise((resolve) => setTimeout(resolve, PATIENCE_MS));
  const response = await Promise.race([fresh, late]).catch(() => undefined);
  return response && response.status < 500 ? response : ((await kept(PAGE)) ?? fresh);
}

addEventListener('install', (event) => event.waitUntil(keepAll()));
addEventListener('activate', (event) => event.waitUntil(takeOver()));
addEventListener('fetch', (event) => {
  const { request } = event;
  const { origin, pathname } = new URL(request.url);
  if (request.method !== 'GET' || origin !== location.origin || pathname.startsWith('/api/')) return;
  if (request.mode === 'navigate') event.respondWith(page(request));
  else if (pathname in REVISIONS) event.respondWith(kept(pathname).then((response) => response ?? fetch(request)));
});
