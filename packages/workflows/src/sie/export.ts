import { type Scope, today } from '@bookkeeping/books/books';
import { balancesAt, openingOf } from '@bookkeeping/books/queries/balances';
import { chartOf, companyOf } from '@bookkeeping/books/queries/settings';
import { listVerifications } from '@bookkeeping/books/queries/verifications';
import { listYears } from '@bookkeeping/books/queries/years';
import type { ExportedYear } from '@bookkeeping/formats/sie/write';
import { addToBalances } from '@bookkeeping/ledger/balances';
import type { Chart } from '@bookkeeping/ledger/chart/chart';
import { addDays, type Period } from '@bookkeeping/ledger/dates';
import type { Verification } from '@bookkeeping/ledger/entry/posting';
import { yearName } from '@bookkeeping/ledger/fiscal-year';
import { foldAccents } from '@bookkeeping/ledger/text';
import { defineFindings, type Finding, listed } from '../finding.ts';

const labels = (verifications: readonly Verification[]): string => listed(verifications, ({ label }) => label);

const warning = defineFindings('warning', {
  vatBoxesNotCarried: (verifications: readonly Verification[]) => ({
    sv: `SIE kan inte ange momsruta per rad. I verifikation ${labels(verifications)} följer rutan eller underlaget inte kontot, så ett annat program räknar fram en annan momsdeklaration. Skicka med momsrapporten härifrån.`,
    en: `SIE cannot give a VAT box per row. In verification ${labels(verifications)} the box or the base does not follow the account, so another program will compute a different VAT return. Send the VAT report from here along with it.`,
  }),
  preliminaryNumbers: (verifications: readonly Verification[]) => ({
    sv: `Verifikation ${labels(verifications)} har preliminära nummer, som kan ändras när enheterna har synkat.`,
    en: `Verification ${labels(verifications)} have preliminary numbers, which may change when the devices have synced.`,
  }),
});

export interface ExportedSie {
  readonly fileName: string;
  readonly bytes: Uint8Array;
  readonly verifications: number;
  /** What the file cannot say. */
  readonly findings: readonly Finding[];
}

/** Settlements and closings are told by their accounts, so their want of boxes is no loss. */
function hasOwnVatBoxes({ kind, rows }: Verification, chart: Chart): boolean {
  return rows.some(({ account, amount, vatBox, vatBase = amount }) => {
    if (vatBox === undefined && (kind !== 'ordinary' || amount === 0)) return false;
    return vatBox !== chart.account(account).vatBox || (vatBox !== undefined && vatBase !== amount);
  });
}

async function yearBeforeOf(scope: Scope, year: Period): Promise<ExportedYear[]> {
  const period = (await listYears(scope)).find(({ end }) => end === addDays(year.start, -1));
  if (!period) return [];
  const opening = (await openingOf(scope, period)).balances;
  return [{ period, opening, closing: await balancesAt(scope, period, period.end) }];
}

/** A fiscal year as an SIE 4 file. */
export async function exportYear(scope: Scope, year: Period): Promise<ExportedSie> {
  const { writeSie } = await import('@bookkeeping/formats/sie/write');
  const company = await companyOf(scope);
  const chart = await chartOf(scope);
  const verifications = await listVerifications(scope, { year }, { order: 'posted' });
  const opening = (await openingOf(scope, year)).balances;
  // Summed from the very rows in the file, so that it agrees with itself though something is booked meanwhile.
  const closing = addToBalances(
    opening,
    verifications.flatMap(({ rows }) => rows),
  );
  const years = [{ period: year, opening, closing }, ...(await yearBeforeOf(scope, year))];
  const ownBoxes = verifications.filter((verification) => hasOwnVatBoxes(verification, chart));
  const preliminary = verifications.filter((verification) => verification.preliminary);
  const words = foldAccents(`${company.name.slice(0, 60)} ${yearName(year)}`).match(/[a-z0-9]+/g) ?? [];
  return {
    fileName: `${words.join('-')}.se`,
    bytes: writeSie({ company, chart, today: today(scope), years, verifications }),
    verifications: verifications.length,
    findings: [
      ...(ownBoxes.length > 0 ? [warning.vatBoxesNotCarried(ownBoxes)] : []),
      ...(preliminary.length > 0 ? [warning.preliminaryNumbers(preliminary)] : []),
    ],
  };
}
