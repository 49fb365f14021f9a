import { addMonths, endOfMonth, type Period, startOfMonth } from '../dates.ts';
import { yearName } from '../fiscal-year.ts';
import type { Language, Phrase } from '../phrase.ts';

export const TITLES = {
  income: { sv: 'Resultaträkning', en: 'Income statement' },
  balance: { sv: 'Balansräkning', en: 'Balance sheet' },
  trialBalance: { sv: 'Saldolista', en: 'Trial balance' },
  vat: { sv: 'Momsdeklaration', en: 'VAT return' },
  ecSales: { sv: 'Periodisk sammanställning', en: 'EC sales list' },
  ne: { sv: 'NE-bilaga', en: 'NE form' },
  ink2: { sv: 'Inkomstdeklaration 2', en: 'Income tax return INK2' },
} satisfies Record<string, Phrase>;

const MONTHS: Record<Language, string[]> = {
  sv: 'januari februari mars april maj juni juli augusti september oktober november december'.split(' '),
  en: 'January February March April May June July August September October November December'.split(' '),
};

/** Takes "2026-03" or a whole date. */
export function monthName(date: string, language: Language): string {
  return MONTHS[language][Number(date.slice(5, 7)) - 1] ?? '';
}

function nameIn({ start, end }: Period, language: Language): string {
  if (end !== endOfMonth(end)) return `${start} – ${end}`;
  if (end >= addMonths(startOfMonth(start), 11)) return yearName({ start, end });
  if (start !== startOfMonth(start)) return `${start} – ${end}`;
  const last = `${monthName(end, language)} ${end.slice(0, 4)}`;
  if (start === startOfMonth(end)) return last;
  const first = monthName(start, language);
  return start.slice(0, 4) === end.slice(0, 4) ? `${first}–${last}` : `${first} ${start.slice(0, 4)} – ${last}`;
}

/** "mars 2026", "januari–mars 2026" or "2025/26". */
export function periodName(period: Period): Phrase {
  return { sv: nameIn(period, 'sv'), en: nameIn(period, 'en') };
}
