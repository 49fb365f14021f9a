import type { Period } from '@bookkeeping/ledger/dates';
import { yearName } from '@bookkeeping/ledger/fiscal-year';
import type { Pair } from '@bookkeeping/ledger/imported/match';
import type { Incoming } from '@bookkeeping/ledger/imported/verification';
import { nameOf } from '@bookkeeping/ledger/imported/verification';
import { defineFindings, listed } from '../finding.ts';

const names = (verifications: readonly Incoming[]): string =>
  listed(verifications, ({ origin, date }) => nameOf({ ...origin, date }));

const pairNames = (pairs: readonly Pair[]): string => names(pairs.map(({ incoming }) => incoming));

export const stop = defineFindings('stop', {
  yearClosed: (year: Period) => ({
    sv: `Filen har nyheter för ${yearName(year)}, som är stängt och inte kan ändras. Bokför skillnaden i ett öppet år.`,
    en: `The file has news for ${yearName(year)}, which is closed and cannot change. Book the difference in an open year.`,
  }),
});

export const warning = defineFindings('warning', {
  changed: (pairs: readonly Pair[], corrected: boolean) => ({
    sv: `Ändrade sedan de lästes in: ${pairNames(pairs)}. ${corrected ? 'De gamla vänds och filens versioner bokförs.' : 'Bokföringen behåller de gamla, om du inte väljer att rätta dem.'}`,
    en: `Changed since they were imported: ${pairNames(pairs)}. ${corrected ? 'The old ones are reversed and the file’s versions booked.' : 'The books keep the old ones, unless you choose to correct them.'}`,
  }),
  vatAdjustments: (verifications: readonly Incoming[]) => ({
    sv: `Moms flyttas utan att momskontot töms i ${names(verifications)}. Det räknas som en ändring av periodens moms, om du inte anger att det är en momsredovisning.`,
    en: `VAT is moved without emptying its account in ${names(verifications)}. That counts as a change to the period’s VAT, unless you say that it is a VAT settlement.`,
  }),
  vatMixed: (verifications: readonly Incoming[]) => ({
    sv: `Momsredovisning blandas med köp eller försäljning i ${names(verifications)}. Momsen på köpet eller försäljningen räknas med; kontrollera periodens momsdeklaration.`,
    en: `A VAT settlement is mixed with a purchase or a sale in ${names(verifications)}. The VAT on that trade counts; check the period’s VAT return.`,
  }),
  balancesOnly: (startsAfter: boolean) => ({
    sv: `Filen har kontoplan och saldon men inga verifikationer. ${startsAfter ? 'Dess slutsaldon blir nästa års ingående balanser.' : 'Du får kontona och de ingående balanserna, men inte årets händelser, resultat eller moms.'} Exportera som SIE 4 för att få med allt.`,
    en: `The file has a chart and balances but no verifications. ${startsAfter ? 'Its closing balances become next year’s opening balances.' : 'You get the accounts and the opening balances, but not the year’s events, result or VAT.'} Export as SIE 4 to get everything.`,
  }),
  ownVerifications: (year: Period, count: number) => ({
    sv: `${yearName(year)} har redan verifikationer som inte finns i filen (${count} st). De står kvar, så se efter att ingen händelse är bokförd på båda ställena.`,
    en: `${yearName(year)} already has verifications that are not in the file (${count}). They stay, so see that no event is booked in both places.`,
  }),
});

export const note = defineFindings('note', {
  alreadyImported: (count: number) => ({
    sv: `Finns redan i bokföringen och läses inte in igen: ${count} st.`,
    en: `Already in the books and not imported again: ${count}.`,
  }),
  renumbered: (pairs: readonly Pair[]) => ({
    sv: `Finns redan under ett annat nummer, med samma datum, text och belopp: ${pairNames(pairs)}.`,
    en: `Already there under another number, with the same date, text and amounts: ${pairNames(pairs)}.`,
  }),
});
