import { Hono } from 'hono';

/** Everything under /api. */
export function api(): Hono {
  return new Hono();
}
