import { daysBetween, type IsoDate, type Period } from '@bookkeeping/ledger/dates';
import { periodName } from '@bookkeeping/ledger/report/titles';
import { useToday } from '../../data/books';
import { useDateWords } from '../../language/dates';
import { usePhrase } from '../../language/language';
import { defineStrings } from '../../language/strings';

const useStrings = defineStrings('reportPeriods', {
  by: { sv: 'Senast {{date}}', en: 'By {{date}}' },
  soon_zero: { sv: 'Senast i dag', en: 'Due today' },
  soon_one: { sv: 'Senast i morgon, {{date}}', en: 'Due tomorrow, {{date}}' },
  soon_other: { sv: 'Senast {{date}}, om {{count}} dagar', en: 'By {{date}}, in {{count}} days' },
  overdue: { sv: 'Skulle ha lämnats {{date}}', en: 'Was due on {{date}}' },
});

const SOON_DAYS = 14;

interface PeriodWords {
  /** "oktober–december 2026" */
  name(period: Period): string;
  /** The same, to start a line with. */
  title(period: Period): string;
  /** A day, with its year when that is not this one. */
  day(date: IsoDate): string;
  due(date: IsoDate): string;
  isUrgent(due: IsoDate): boolean;
}

export function usePeriodWords(): PeriodWords {
  const t = useStrings();
  const say = usePhrase();
  const words = useDateWords();
  const today = useToday();
  const name = (period: Period): string => say(periodName(period));
  const day = (date: IsoDate): string => (date.startsWith(today.slice(0, 4)) ? words.day(date) : words.long(date));
  return {
    name,
    day,
    title: (period) => name(period).replace(/^./, (first) => first.toUpperCase()),
    isUrgent: (due) => daysBetween(today, due) <= SOON_DAYS,
    due(date) {
      const count = daysBetween(today, date);
      if (count < 0) return t('overdue', { date: day(date) });
      return count <= SOON_DAYS ? t('soon', { date: day(date), count }) : t('by', { date: day(date) });
    },
  };
}

/** Only the dates, since a screen's parameters go into its address. */
export function datesOf({ start, end }: Period): Period {
  return { start, end };
}
