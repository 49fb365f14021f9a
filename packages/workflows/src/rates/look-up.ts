import { type Scope, today } from '@bookkeeping/books/books';
import { getLocal, setLocal } from '@bookkeeping/books/local';
import { addDays, daysBetween, endOfMonth, type IsoDate, startOfMonth, weekday } from '@bookkeeping/ledger/dates';
import type { PublishedRate, RateSource } from '@bookkeeping/ledger/published-rates';
import { defineRefusals, type Refusal } from '@bookkeeping/ledger/refusal';

export type RateLookUp =
  { readonly found: PublishedRate } | { readonly failure: Refusal; readonly retryAfterSeconds?: number };

/** One month's rates in every currency, with a margin on both sides. */
interface KeptRates {
  readonly fetchedAtMs: number;
  readonly rates: readonly PublishedRate[];
}

/** Longer than any run of holidays. A rate that is older belongs to a series that has been closed. */
const MARGIN_DAYS = 10;
/** How long the latest rate stands in for one that is not published yet. */
const UNSETTLED_MS = 15 * 60_000;

const refuse = defineRefusals({
  ratesUnreachable: () => ({
    sv: 'Offline: kursen går inte att hämta från Riksbanken. Skriv den själv, eller bokför senare.',
    en: 'Offline: the rate cannot be fetched from the Riksbank. Enter it yourself, or book later.',
  }),
  ratesBusy: () => ({
    sv: 'Riksbanken är upptagen just nu. Vänta en minut, eller skriv kursen själv.',
    en: 'The Riksbank is busy right now. Wait a minute, or enter the rate yourself.',
  }),
  rateUnpublished: (currency: string, date: IsoDate) => ({
    sv: `Riksbanken har ingen kurs för ${currency} den ${date}. Skriv kursen själv.`,
    en: `The Riksbank has no rate for ${currency} on ${date}. Enter the rate yourself.`,
  }),
});

function lastWeekdayUpTo(date: IsoDate): IsoDate {
  return weekday(date) % 6 === 0 ? lastWeekdayUpTo(addDays(date, -1)) : date;
}

/** Nothing more can be published for the date once there are rates for that day or a later one. */
function settles({ rates }: KeptRates, date: IsoDate): boolean {
  const needed = lastWeekdayUpTo(date);
  return rates.some((rate) => rate.date >= needed);
}

function choose({ rates }: KeptRates, currency: string, date: IsoDate): RateLookUp {
  const [found] = rates
    .filter((rate) => rate.currency === currency && rate.date <= date && daysBetween(rate.date, date) <= MARGIN_DAYS)
    .sort((one, other) => other.date.localeCompare(one.date));
  return found ? { found } : { failure: refuse.rateUnpublished(currency, date) };
}

/**
 * The rate of the date, or of the nearest earlier banking day (ML 8:21). A missing rate is a failure, never 1.
 * One call fetches the whole month, which is kept on the device.
 */
export async function lookUpRate(
  scope: Scope,
  source: RateSource,
  currency: string,
  documentDate: IsoDate,
): Promise<RateLookUp> {
  const upToToday = (day: IsoDate): IsoDate => (day < today(scope) ? day : today(scope));
  const date = upToToday(documentDate);
  const key = `rates:${date.slice(0, 7)}`;
  const nowMs = scope.host.now().getTime();
  const kept = await getLocal<KeptRates>(scope, key);
  if (kept && (settles(kept, date) || Math.abs(nowMs - kept.fetchedAtMs) < UNSETTLED_MS))
    return choose(kept, currency, date);

  const start = addDays(startOfMonth(date), -MARGIN_DAYS);
  const answer = await source({ start, end: upToToday(addDays(endOfMonth(date), MARGIN_DAYS)) });
  if ('error' in answer) {
    if (answer.error === 'unreachable') return { failure: refuse.ratesUnreachable() };
    return { failure: refuse.ratesBusy(), retryAfterSeconds: answer.retryAfterSeconds };
  }
  const fetched = { fetchedAtMs: nowMs, rates: answer.rates };
  if (answer.rates.length > 0) await setLocal(scope, key, fetched);
  return choose(fetched, currency, date);
}
