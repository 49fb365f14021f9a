import type { CompanyForm } from '@bookkeeping/ledger/company';
import { contains, type IsoDate, overlaps, type Period, periodKey } from '@bookkeeping/ledger/dates';
import { checkYear, yearName, yearOf, yearToCreate } from '@bookkeeping/ledger/fiscal-year';
import type { Phrase } from '@bookkeeping/ledger/phrase';
import { defineFindings, type Finding, listed } from '../finding.ts';

const MOST_NEW_YEARS = 20;

const span = ({ start, end }: Period): string => `${start} – ${end}`;

const stop = defineFindings('stop', {
  yearOverlaps: (theirs: Period, ours: Period) => ({
    sv: `Filens räkenskapsår ${span(theirs)} krockar med ${span(ours)}, som redan har bokföring. Kontrollera att det är rätt fil, eller börja om med nya böcker.`,
    en: `The file’s fiscal year ${span(theirs)} overlaps ${span(ours)}, which has entries already. Check that it is the right file, or start again with new books.`,
  }),
  tooManyYears: () => ({
    sv: `Filens datum sprider sig över mer än ${MOST_NEW_YEARS} år. Exportera ett räkenskapsår åt gången.`,
    en: `The file’s dates are spread over more than ${MOST_NEW_YEARS} years. Export one fiscal year at a time.`,
  }),
  noYear: () => ({
    sv: 'Filen säger inte vilket räkenskapsår den gäller. Ange året.',
    en: 'The file does not say which fiscal year it is for. Give the year.',
  }),
});

const warning = defineFindings('warning', {
  unusualYear: (year: Period, rule: Phrase) => ({
    sv: `${rule.sv} Filens år, ${span(year)}, läses ändå in som det är.`,
    en: `${rule.en} The file’s year, ${span(year)}, is imported as it is all the same.`,
  }),
  yearGuessed: (years: readonly Period[]) => ({
    sv: `Filen anger inget räkenskapsår, så ${listed(years, span)} skapas. Ange året om det är ett annat.`,
    en: `The file names no fiscal year, so ${listed(years, span)} is created. Give the year if it is another.`,
  }),
});

const note = defineFindings('note', {
  yearReplaced: (old: Period, year: Period) => ({
    sv: `Det tomma räkenskapsåret ${span(old)} tas bort, eftersom det krockar med filens ${yearName(year)}.`,
    en: `The empty fiscal year ${span(old)} is taken away, since it overlaps the file’s ${yearName(year)}.`,
  }),
});

export interface YearsFacts {
  readonly form: CompanyForm;
  readonly existing: readonly Period[];
  /** The keys of the years that hold any entry. */
  readonly inUse: ReadonlySet<string>;
  /** The file's own year, then its earlier ones. */
  readonly own?: Period;
  readonly earlier: readonly Period[];
  readonly dates: ReadonlySet<IsoDate>;
  readonly hasBalances: boolean;
}

export interface YearsPlan {
  /** Where the file's balances belong. */
  readonly own?: Period;
  /** Every year that the books will have. */
  readonly all: readonly Period[];
  readonly added: readonly Period[];
  readonly removed: readonly Period[];
  readonly findings: readonly Finding[];
}

/** A year that was kept elsewhere is history, so it is taken as it is even where today's rules forbid it. */
export function planYears(facts: YearsFacts): YearsPlan {
  const { form, existing, inUse, earlier, hasBalances } = facts;
  const dates = [...facts.dates].sort();
  const findings: Finding[] = [];
  const added: Period[] = [];
  let { own } = facts;
  let removed: Period[] = [];

  const stated = own;
  if (stated && !existing.some((year) => periodKey(year) === periodKey(stated))) {
    const clashing = existing.filter((year) => overlaps(year, stated));
    const used = clashing.find((year) => inUse.has(periodKey(year)));
    if (used) {
      if (hasBalances) findings.push(stop.yearOverlaps(stated, used));
      own = undefined;
    } else {
      removed = clashing;
      added.push(stated);
      const rule = checkYear(stated, form);
      if (rule) findings.push(warning.unusualYear(stated, rule.phrase));
      findings.push(...removed.map((old) => note.yearReplaced(old, stated)));
    }
  }

  const all = [...existing.filter((year) => !removed.includes(year)), ...added];
  for (const date of dates) {
    if (yearOf(date, all)) continue;
    if (added.length === MOST_NEW_YEARS) return { own, all, added, removed, findings: [stop.tooManyYears()] };
    const named = earlier.find((year) => contains(year, date) && !all.some((other) => overlaps(other, year)));
    const year = named ?? yearToCreate(date, all, form);
    all.push(year);
    added.push(year);
  }
  if (!stated) {
    own = dates[0] === undefined ? undefined : yearOf(dates[0], all);
    if (added.length > 0) findings.push(warning.yearGuessed(added));
    if (!own && (hasBalances || all.length === 0)) findings.push(stop.noYear());
  }
  return { own, all, added, removed, findings };
}
