import { yearName } from '@bookkeeping/ledger/fiscal-year';
import { defineRefusals, type Refusal } from '@bookkeeping/ledger/refusal';
import type { Clash } from './queries/clashes.ts';

/** A reason not to trust the books as they stand. */
export type Fault = Pick<Refusal, 'reason' | 'phrase'>;

const range = (first: number, last: number): string => (last > first ? `${first}–${last}` : String(first));
const short = (hash: string): string => hash.slice(0, 12);

export const fault = defineRefusals({
  databaseDamaged: () => ({
    sv: 'Databasen är skadad. Återställ från en säkerhetskopia.',
    en: 'The database is damaged. Restore it from a backup.',
  }),
  recordAltered: (hash: string) => ({
    sv: `Post ${short(hash)} i historiken har ändrats sedan den skrevs.`,
    en: `Record ${short(hash)} in the history has been altered since it was written.`,
  }),
  recordMissing: (device: string, sequence: number) => ({
    sv: `Post ${sequence} från enhet ${device} saknas i historiken.`,
    en: `Record ${sequence} from device ${device} is missing from the history.`,
  }),
  chainForked: (device: string, sequence: number) => ({
    sv: `Enhet ${device} har två poster med nummer ${sequence}, så bokföringen har kopierats och använts på två ställen.`,
    en: `Device ${device} has two records numbered ${sequence}, so the books were copied and used in two places.`,
  }),
  numbersMissing: (series: string, first: number, last: number) => ({
    sv: `Verifikation ${range(first, last)} saknas i ${series}.`,
    en: `Verification ${range(first, last)} is missing from ${series}.`,
  }),
  numberTwice: (series: string, number: number) => ({
    sv: `Nummer ${number} har getts två gånger i ${series}.`,
    en: `Number ${number} has been given twice in ${series}.`,
  }),
  entryAltered: (year: string, first: number, last: number) => ({
    sv: `Det som är sparat som verifikation ${range(first, last)} i ${year} stämmer inte med historiken.`,
    en: `What is stored as verification ${range(first, last)} in ${year} does not agree with the history.`,
  }),
  entryLost: (year: string, number: number) => ({
    sv: `Verifikation ${number} i ${year} finns i historiken men inte i bokföringen.`,
    en: `Verification ${number} in ${year} is in the history but not in the books.`,
  }),
  unbalanced: (year: string, number: number) => ({
    sv: `Debet och kredit går inte jämnt ut i verifikation ${number} i ${year}.`,
    en: `Debit and credit differ in verification ${number} in ${year}.`,
  }),
  totalsWrong: (account: number) => ({
    sv: `Rapporternas summor för konto ${account} stämmer inte med verifikationerna.`,
    en: `The reports’ sums for account ${account} do not agree with the verifications.`,
  }),
  listingWrong: (listed: number, stored: number) => ({
    sv: `Listorna visar ${listed} verifikationer, men bokföringen har ${stored}.`,
    en: `Lists show ${listed} verifications, but the books have ${stored}.`,
  }),
  originalMissing: (hash: string) => ({
    sv: `Underlaget ${short(hash)} saknas.`,
    en: `The original ${short(hash)} is missing.`,
  }),
  originalAltered: (hash: string) => ({
    sv: `Underlaget ${short(hash)} har ändrats sedan det togs emot.`,
    en: `The original ${short(hash)} has been altered since it was received.`,
  }),
  clash: (clash: Clash) =>
    clash.kind === 'years'
      ? {
          sv: `Räkenskapsåren ${clash.years.map(yearName).join(' och ')} överlappar, och båda har verifikationer.`,
          en: `The fiscal years ${clash.years.map(yearName).join(' and ')} overlap, and both have verifications.`,
        }
      : {
          sv: `Två enheter har bokfört samma sak, den ${clash.earliestFirst[0]?.period.start}.`,
          en: `Two devices have booked the same thing, on ${clash.earliestFirst[0]?.period.start}.`,
        },
});
