import { serveStatic } from '@hono/node-server/serve-static';
import { Hono } from 'hono';
import { compress } from 'hono/compress';
import { secureHeaders } from 'hono/secure-headers';

/** The export names these by their content, so they never change. */
const HASHED_FILES = /^\/(_expo\/static|assets)\//;

/** Serves the exported app. Any path without a file ending is one of its screens. */
export function webApp(root: string): Hono {
  const index = serveStatic({ root, path: 'index.html' });
  return new Hono()
    .use(
      secureHeaders({
        // Isolation lets the reader use several threads.
        crossOriginEmbedderPolicy: 'require-corp',
        // The browser itself then sees to it that nothing leaves the app's origin.
        contentSecurityPolicy: {
          defaultSrc: ["'self'", 'blob:', 'data:'],
          scriptSrc: ["'self'", "'wasm-unsafe-eval'", 'blob:'],
          styleSrc: ["'self'", "'unsafe-inline'"],
          objectSrc: ["'none'"],
          frameAncestors: ["'none'"],
        },
        strictTransportSecurity: false,
      }),
    )
    .use('/_expo/*', compress())
    .use(async (context, next) => {
      await next();
      const lasting = context.res.ok && HASHED_FILES.test(context.req.path);
      context.header('Cache-Control', lasting ? 'public, max-age=31536000, immutable' : 'no-cache');
    })
    .get('*', serveStatic({ root }))
    .get('*', (context, next) => (/\.[a-z][a-z0-9]*$/i.test(context.req.path) ? next() : index(context, next)));
}
