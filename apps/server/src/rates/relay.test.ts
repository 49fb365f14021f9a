import { riksbankRates } from '@bookkeeping/api/riksbank';
import type { Hono } from 'hono';
import { afterEach, beforeEach, expect, test } from 'vitest';
import { type RiksbankStandIn, startRiksbank } from '../../../../test-support/riksbank.ts';
import { rateRelay } from './relay.ts';

let riksbank: RiksbankStandIn;
let relay: Hono;
let nowMs = 0;
beforeEach(async () => {
  riksbank = await startRiksbank();
  relay = rateRelay(riksbankRates({ url: riksbank.url, now: () => nowMs }));
});
afterEach(() => riksbank.close());

const MARCH = '/2026-03-27/2026-03-31';

test('many questions about one period cost one call', async () => {
  await Promise.all(Array.from({ length: 20 }, () => relay.request(MARCH)));
  const { rates } = await (await relay.request(MARCH)).json();
  expect(rates).toContainEqual({ currency: 'EUR', date: '2026-03-27', rate: '10.878' });
  expect(riksbank.calls).toHaveLength(1);
});

test('a 429 is passed on with its wait, and is not kept', async () => {
  riksbank.refuseNext(7);
  const refused = await relay.request(MARCH);
  expect([refused.status, refused.headers.get('Retry-After')]).toEqual([429, '7']);
  nowMs += 7000;
  expect((await relay.request(MARCH)).status).toBe(200);
});

test('a Riksbank that does not answer is a 502', async () => {
  riksbank.close();
  expect((await relay.request(MARCH)).status).toBe(502);
});

test.each(['/2026-03-31/2026-03-01', '/2026-01-01/2026-12-31', '/2026-02-30/2026-03-01', '/march/2026-03-01'])(
  '%s is refused without a call',
  async (path) => {
    expect((await relay.request(path)).status).toBe(400);
    expect(riksbank.calls).toEqual([]);
  },
);
