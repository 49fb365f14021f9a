import type { IsoDate } from '@bookkeeping/ledger/dates';
import type { Language } from '@bookkeeping/ledger/phrase';
import { useLanguage } from './language';

export interface DateWords {
  /** "4 mars 2026" */
  long(date: IsoDate): string;
  /** "4 mars" */
  day(date: IsoDate): string;
  /** "mars 2026" */
  month(date: IsoDate): string;
  /** "mars" */
  monthName(date: IsoDate): string;
  /** "4 mars 2026 14:05", in Swedish time, of an ISO instant. */
  instant(instant: string): string;
}

function formatter(locale: string, options: Intl.DateTimeFormatOptions): (date: string) => string {
  let format: Intl.DateTimeFormat | undefined;
  return (date) => {
    format ??= new Intl.DateTimeFormat(locale, { timeZone: 'UTC', ...options });
    return format.format(new Date(date));
  };
}

function dateWords(locale: string): DateWords {
  const long = { day: 'numeric', month: 'long', year: 'numeric' } as const;
  return {
    long: formatter(locale, long),
    day: formatter(locale, { day: 'numeric', month: 'long' }),
    month: formatter(locale, { month: 'long', year: 'numeric' }),
    monthName: formatter(locale, { month: 'long' }),
    instant: formatter(locale, { ...long, hour: '2-digit', minute: '2-digit', timeZone: 'Europe/Stockholm' }),
  };
}

const WORDS: Record<Language, DateWords> = { sv: dateWords('sv-SE'), en: dateWords('en-GB') };

export function useDateWords(): DateWords {
  return WORDS[useLanguage()];
}
