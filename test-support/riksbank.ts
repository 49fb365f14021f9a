import { once } from 'node:events';
import { createServer } from 'node:http';
import type { AddressInfo } from 'node:net';

/** Published by Sveriges Riksbank. 28 March 2026 is a Saturday. */
const PUBLISHED = {
  '2025-04-30': { EUR: 10.9715, USD: 9.64697, JPY: 0.06744 },
  '2026-03-25': { EUR: 10.7715, USD: 9.29218, JPY: 0.05845 },
  '2026-03-26': { EUR: 10.8405, USD: 9.39466, JPY: 0.05885 },
  '2026-03-27': { EUR: 10.878, USD: 9.44517, JPY: 0.05907 },
};

export interface RiksbankStandIn {
  readonly url: string;
  /** The paths that were asked for. */
  readonly calls: string[];
  readonly published: Record<string, Record<string, number>>;
  /** Makes the next call a 429 that names its wait only in the text, as the Riksbank's does. */
  refuseNext(seconds: number): void;
  close(): void;
}

/** Answers on loopback as the SWEA API does, with 204 and no body for a period without rates. */
export async function startRiksbank(): Promise<RiksbankStandIn> {
  const calls: string[] = [];
  const waits: number[] = [];
  const published: RiksbankStandIn['published'] = structuredClone(PUBLISHED);
  const server = createServer(({ url = '' }, response) => {
    calls.push(url);
    const wait = waits.shift();
    const message = `Rate limit is exceeded. Try again in ${wait} seconds.`;
    if (wait) return response.writeHead(429).end(JSON.stringify({ statusCode: 429, message }));
    const [, from, to] = /^\/swea\/v1\/Observations\/ByGroup\/130\/([\d-]{10})\/([\d-]{10})$/.exec(url) ?? [];
    if (!from || !to) return response.writeHead(404).end();
    const rows = Object.entries(published)
      .filter(([date]) => from <= date && date <= to)
      .flatMap(([date, rates]) => [
        { seriesId: 'SEKETT', date, value: 1 },
        ...Object.entries(rates).map(([currency, value]) => ({ seriesId: `SEK${currency}PMI`, date, value })),
      ]);
    if (rows.length === 0) return response.writeHead(204).end();
    return response.writeHead(200, { 'Content-Type': 'application/json' }).end(JSON.stringify(rows));
  }).listen(0, '127.0.0.1');
  await once(server, 'listening');
  return {
    url: `http://127.0.0.1:${(server.address() as AddressInfo).port}/swea/v1`,
    calls,
    published,
    refuseNext: (seconds) => void waits.push(seconds),
    close: () => server.close().closeAllConnections(),
  };
}
