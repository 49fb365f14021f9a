import type { PublishedRate, RateSource, RatesAnswer } from '@bookkeeping/ledger/published-rates';
import { z } from 'zod';
import { getText, type TextReply } from './get-text.ts';

export interface RiksbankSettings {
  readonly url?: string;
  /** An operator's free key, which raises the limits. The app ships none. */
  readonly key?: string;
  /** Milliseconds. */
  readonly now?: () => number;
}

const SWEA_URL = 'https://api.riksbank.se/swea/v1';
const CURRENCIES_AGAINST_SEK = 130;
const TIMEOUT_SECONDS = 10;
const MINUTE = 60;
const DAY = 86_400;

const LIMITS = {
  anonymous: [
    { calls: 5, seconds: MINUTE },
    { calls: 1000, seconds: DAY },
  ],
  withKey: [
    { calls: 200, seconds: MINUTE },
    { calls: 10_000, seconds: 7 * DAY },
  ],
} as const;

const observations = z.array(z.object({ seriesId: z.string(), date: z.iso.date(), value: z.number().nullable() }));

function ratesIn(text: string): PublishedRate[] {
  return observations.parse(JSON.parse(text)).flatMap(({ seriesId, date, value }) => {
    const currency = /^SEK([A-Z]{3})PMI$/.exec(seriesId)?.[1];
    return currency && value !== null && value >= 0.000_001 ? [{ currency, date, rate: String(value) }] : [];
  });
}

/** The Riksbank often names the wait only in its text. */
function secondsToWait({ headers, text }: TextReply): number {
  const named = Number(headers.get('Retry-After')) || Number(/(\d{1,6}) second/.exec(text)?.[1]);
  return named > 0 ? Math.min(named, DAY) : MINUTE;
}

/** Sveriges Riksbank's SWEA API. It counts its own calls, and answers `busy` rather than go past a limit. */
export function riksbankRates({ url, key, now = Date.now }: RiksbankSettings = {}): RateSource {
  const limits = key ? LIMITS.withKey : LIMITS.anonymous;
  const headers: Record<string, string> = key ? { 'Ocp-Apim-Subscription-Key': key } : {};
  let callTimes: number[] = [];
  let toldToWaitUntil = 0;

  function nextCallTime(): number {
    const freed = limits.map(({ calls, seconds }) => (callTimes.at(-calls) ?? -Infinity) + seconds * 1000);
    return Math.max(toldToWaitUntil, ...freed);
  }

  function answerTo(reply: TextReply): RatesAnswer {
    if (reply.status === 200) return { rates: ratesIn(reply.text) };
    if (reply.status === 204) return { rates: [] };
    if (reply.status !== 429) return { error: 'unreachable' };
    const retryAfterSeconds = secondsToWait(reply);
    toldToWaitUntil = now() + retryAfterSeconds * 1000;
    return { error: 'busy', retryAfterSeconds };
  }

  return async ({ start, end }) => {
    const retryAfterSeconds = Math.ceil((nextCallTime() - now()) / 1000);
    if (retryAfterSeconds > 0) return { error: 'busy', retryAfterSeconds };
    callTimes = [...callTimes.slice(-limits[1].calls), now()];
    const address = `${url || SWEA_URL}/Observations/ByGroup/${CURRENCIES_AGAINST_SEK}/${start}/${end}`;
    try {
      return answerTo(await getText(address, TIMEOUT_SECONDS, headers));
    } catch {
      return { error: 'unreachable' };
    }
  };
}
