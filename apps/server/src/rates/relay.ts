import { ratesQuestion } from '@bookkeeping/api/rates';
import { type Period, periodKey, swedishDate } from '@bookkeeping/ledger/dates';
import type { RateSource, RatesAnswer } from '@bookkeeping/ledger/published-rates';
import { Hono } from 'hono';
import { LRUCache } from 'lru-cache';

const KEPT_PERIODS = 200;
const SETTLED_MS = 24 * 3_600_000;
/** Today's rates come at 16:15. */
const UNSETTLED_MS = 5 * 60_000;

/** Equal questions that come at once share one call. Only rates are kept. */
function cached(source: RateSource): RateSource {
  const answers = new LRUCache<string, Promise<RatesAnswer>>({ max: KEPT_PERIODS });
  async function ask(period: Period): Promise<RatesAnswer> {
    const answer = await source(period);
    if ('error' in answer || answer.rates.length === 0) answers.delete(periodKey(period));
    return answer;
  }
  return (period) => {
    const kept = answers.get(periodKey(period));
    if (kept) return kept;
    const answer = ask(period);
    answers.set(periodKey(period), answer, { ttl: period.end < swedishDate(new Date()) ? SETTLED_MS : UNSETTLED_MS });
    return answer;
  };
}

/** Passes the Riksbank's rates on to browsers. It needs no account, and only two checked dates go upstream. */
export function rateRelay(source: RateSource): Hono {
  const rates = cached(source);
  return new Hono().get('/:start/:end', async (context) => {
    const question = ratesQuestion.safeParse(context.req.param());
    if (!question.success) return context.json({ error: 'badPeriod' }, 400);
    const answer = await rates(question.data);
    if ('rates' in answer) return context.json(answer);
    if (answer.error === 'unreachable') return context.json(answer, 502);
    return context.json(answer, 429, { 'Retry-After': String(answer.retryAfterSeconds) });
  });
}
