import type { RateSource } from '@bookkeeping/ledger/published-rates';
import { z } from 'zod';
import { getText } from './get-text.ts';

export const LONGEST_PERIOD_DAYS = 62;
const DAY_MS = 86_400_000;
const TIMEOUT_SECONDS = 15;

/** The path parameters of `GET /api/rates/:start/:end`. */
export const ratesQuestion = z.object({ start: z.iso.date(), end: z.iso.date() }).refine(({ start, end }) => {
  const days = (Date.parse(end) - Date.parse(start)) / DAY_MS;
  return days >= 0 && days < LONGEST_PERIOD_DAYS;
});

/** With status 200, 429 and 502, in that order. */
const ratesAnswer = z.union([
  z.object({
    rates: z.array(z.object({ currency: z.string(), date: z.iso.date(), rate: z.string().regex(/^\d+(\.\d+)?$/) })),
  }),
  z.object({ error: z.literal('busy'), retryAfterSeconds: z.number().positive() }),
  z.object({ error: z.literal('unreachable') }),
]);

/** Rates by way of the app's own server, for browsers, which may not call the Riksbank. */
export function relayedRates(serverUrl: string): RateSource {
  return async ({ start, end }) => {
    try {
      const { text } = await getText(`${serverUrl}/api/rates/${start}/${end}`, TIMEOUT_SECONDS);
      return ratesAnswer.parse(JSON.parse(text));
    } catch {
      return { error: 'unreachable' };
    }
  };
}
