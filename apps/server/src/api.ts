import { riksbankRates } from '@bookkeeping/api/riksbank';
import { Hono } from 'hono';
import { rateRelay } from './rates/relay.ts';

/** Everything under /api. */
export function api(): Hono {
  const riksbank = riksbankRates({ url: process.env.RIKSBANK_URL, key: process.env.RIKSBANK_KEY });
  return new Hono().route('/rates', rateRelay(riksbank));
}
