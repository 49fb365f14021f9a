import { riksbankRates } from '@bookkeeping/api/riksbank';
import { afterEach, beforeEach, expect, test } from 'vitest';
import { newBooks, YEAR_2026 } from '../../../../test-support/books.ts';
import { type RiksbankStandIn, startRiksbank } from '../../../../test-support/riksbank.ts';
import { lookUpRate } from './look-up.ts';

let riksbank: RiksbankStandIn;
beforeEach(async () => {
  riksbank = await startRiksbank();
});
afterEach(() => riksbank.close());

async function setUp(time = '2027-01-06T09:00:00Z') {
  const clock = { ms: Date.parse(time) };
  const books = await newBooks({}, YEAR_2026, { now: () => new Date(clock.ms) });
  const source = riksbankRates({ url: riksbank.url, now: () => clock.ms });
  return { clock, look: (currency: string, date: string) => lookUpRate(books, source, currency, date) };
}

test('a Saturday gets the Friday rate, and the month is then known offline in every currency', async () => {
  const { look, clock } = await setUp();
  expect(await look('EUR', '2026-03-28')).toEqual({ found: { currency: 'EUR', date: '2026-03-27', rate: '10.878' } });
  riksbank.close();
  clock.ms += 86_400_000;
  expect(await look('JPY', '2026-03-26')).toMatchObject({ found: { date: '2026-03-26', rate: '0.05885' } });
  expect(await look('EUR', '2026-03-29')).toMatchObject({ found: { date: '2026-03-27' } });
  expect(riksbank.calls).toEqual(['/swea/v1/Observations/ByGroup/130/2026-02-19/2026-04-10']);
});

test('a holiday on the first of a month gets the last banking day of the month before', async () => {
  const { look } = await setUp();
  expect(await look('EUR', '2025-05-01')).toMatchObject({ found: { date: '2025-04-30', rate: '10.9715' } });
});

test("yesterday's rate stands in before 16:15 and is not kept as today's", async () => {
  const { look, clock } = await setUp('2026-03-30T08:00:00Z');
  expect(await look('EUR', '2026-03-30')).toMatchObject({ found: { date: '2026-03-27' } });
  riksbank.published['2026-03-30'] = { EUR: 10.9 };
  clock.ms += 7 * 3_600_000;
  expect(await look('EUR', '2026-03-30')).toMatchObject({ found: { date: '2026-03-30', rate: '10.9' } });
  expect(await look('EUR', '2026-08-01')).toMatchObject({ found: { date: '2026-03-30' } });
});

test.each([
  ['a period without rates (204)', 'EUR', '2026-08-10'],
  ['a currency that is not published', 'AED', '2026-03-27'],
  ['a rate that is weeks old', 'EUR', '2025-05-20'],
])('%s gives no rate', async (_, currency, date) => {
  const { look } = await setUp();
  expect(await look(currency, date)).toMatchObject({ failure: { reason: 'rateUnpublished' } });
});

test('after a 429 nothing is asked until the named wait is over', async () => {
  const { look, clock } = await setUp();
  riksbank.refuseNext(54);
  expect(await look('EUR', '2026-03-27')).toMatchObject({ failure: { reason: 'ratesBusy' }, retryAfterSeconds: 54 });
  clock.ms += 50_000;
  expect(await look('EUR', '2026-03-27')).toMatchObject({ retryAfterSeconds: 4 });
  expect(riksbank.calls).toHaveLength(1);
  clock.ms += 4000;
  expect(await look('EUR', '2026-03-27')).toHaveProperty('found');
});

test('at most five calls are made in a minute', async () => {
  const { look } = await setUp();
  for (const month of [5, 6, 7, 8, 9]) await look('EUR', `2026-0${month}-15`);
  expect(await look('EUR', '2026-03-27')).toMatchObject({ retryAfterSeconds: 60 });
  expect(riksbank.calls).toHaveLength(5);
});

test('offline there is no rate', async () => {
  const { look } = await setUp();
  riksbank.close();
  expect(await look('EUR', '2026-03-27')).toMatchObject({ failure: { reason: 'ratesUnreachable' } });
});
