import { once } from 'node:events';
import { existsSync } from 'node:fs';
import { join } from 'node:path';
import { type ServerType, serve } from '@hono/node-server';
import { Hono } from 'hono';
import { api } from './api.ts';
import { webApp } from './web-app.ts';

export interface LocalOptions {
  readonly port: number;
  readonly webRoot: string;
}

const LOOPBACK_NAMES = new Set(['127.0.0.1', '[::1]']);

/** A browser keeps the books per address, so there is exactly one: http://localhost:PORT. */
function localApp({ webRoot }: LocalOptions): Hono {
  return new Hono()
    .use(async (context, next) => {
      const url = new URL(context.req.url);
      if (url.hostname === 'localhost') return next();
      if (!LOOPBACK_NAMES.has(url.hostname)) return context.text('This server answers only as localhost.', 421);
      url.hostname = 'localhost';
      return context.redirect(url, 307);
    })
    .route('/api', api())
    .all('/api/*', (context) => context.json({ error: 'notFound' }, 404))
    .route('/', webApp(webRoot));
}

export async function serveLocally(options: LocalOptions): Promise<ServerType> {
  if (!existsSync(join(options.webRoot, 'index.html'))) throw new Error('The app is not built. Run npm start.');
  const server = serve({ fetch: localApp(options).fetch, hostname: '127.0.0.1', port: options.port });
  try {
    await once(server, 'listening');
  } catch (error) {
    if ((error as NodeJS.ErrnoException).code !== 'EADDRINUSE') throw error;
    throw new Error(
      `Port ${options.port} is in use. Stop what uses it: the browser keeps your books under this port, and another would look empty.`,
    );
  }
  return server;
}
