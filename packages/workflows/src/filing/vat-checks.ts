import type { Scope } from '@bookkeeping/books/books';
import { listYears } from '@bookkeeping/books/queries/years';
import { contains, type Period } from '@bookkeeping/ledger/dates';
import { yearOf } from '@bookkeeping/ledger/fiscal-year';
import type { Phrase } from '@bookkeeping/ledger/phrase';
import { missingBuyerNotes } from '@bookkeeping/ledger/report/ec-sales-report';
import type { ReportNote } from '@bookkeeping/ledger/report/report';
import { listDrafts } from '../drafts/drafts.ts';
import { ecSalesIn } from '../reports/ec-sales.ts';
import { vatReturnOf } from '../reports/vat-return.ts';

interface VatCheck {
  /** Said when the check finds nothing. A check without it is shown only when it finds something. */
  readonly passed?: Phrase;
  run(scope: Scope, period: Period): Promise<ReportNote[]>;
}

export interface VatCheckResult {
  readonly passed: readonly Phrase[];
  /** None of them stops the filing: the user decides. */
  readonly found: readonly ReportNote[];
}

/** A draft with no date yet may belong to any period. */
async function draftsLeft(scope: Scope, period: Period): Promise<ReportNote[]> {
  const drafts = await listDrafts(scope, ['reading', 'inbox', 'draft']);
  const dates = drafts.map(({ form }) => (form.kind === 'event' && form.bookOn) || form.date);
  const { length } = dates.filter((date) => !date || contains(period, date));
  if (length === 0) return [];
  const text = {
    sv: `${length === 1 ? 'Ett utkast' : `${length} utkast`} i inkorgen kan höra till perioden. Det som inte är bokfört kommer inte med.`,
    en: `${length === 1 ? 'One draft' : `${length} drafts`} in the inbox may belong to the period. What is not booked is left out.`,
  };
  return [{ level: 'doubt', text, remedy: 'drafts' }];
}

/** Under the cash method, the VAT on invoices that are unpaid at the year's end belongs to its last period. */
async function unpaidAtYearEnd(scope: Scope, period: Period): Promise<ReportNote[]> {
  const year = (await listYears(scope)).find(({ end }) => contains(period, end));
  const { length } = (await listDrafts(scope, ['kept'])).filter(
    ({ form }) => year && form.date && form.date <= year.end,
  );
  if (length === 0) return [];
  const text = {
    sv: `${length === 1 ? 'En faktura var obetald' : `${length} fakturor var obetalda`} vid årets slut, och den momsen hör till den här perioden. Bokför obetalda fakturor i bokslutet först.`,
    en: `${length === 1 ? 'One invoice was' : `${length} invoices were`} unpaid at the year's end, and that VAT belongs to this period. Book unpaid invoices in the year end first.`,
  };
  return [{ level: 'doubt', text }];
}

async function outsideBooks(scope: Scope, period: Period): Promise<ReportNote[]> {
  const years = await listYears(scope);
  if (yearOf(period.start, years) && yearOf(period.end, years)) return [];
  const text = {
    sv: 'Perioden går utanför räkenskapsåren i bokföringen. Hade företaget moms under den tiden är den inte med här.',
    en: 'The period reaches outside the fiscal years in the books. Any VAT from that time is not included here.',
  };
  return [{ level: 'doubt', text }];
}

/** What is looked at before a period is filed, in the order shown. */
const VAT_CHECKS: readonly VatCheck[] = [
  {
    passed: { sv: 'Momsen stämmer med beloppen', en: 'The VAT agrees with the amounts' },
    run: async (scope, period) =>
      (await vatReturnOf(scope, period)).report.notes.filter(({ level }) => level !== 'info'),
  },
  { passed: { sv: 'Inga utkast väntar i perioden', en: 'No drafts are waiting in the period' }, run: draftsLeft },
  { run: unpaidAtYearEnd },
  { run: async (scope, period) => missingBuyerNotes(await ecSalesIn(scope, period), 'doubt') },
  { run: outsideBooks },
];

export async function checkVatPeriod(scope: Scope, period: Period): Promise<VatCheckResult> {
  const results = await Promise.all(
    VAT_CHECKS.map(async (check) => ({ check, found: await check.run(scope, period) })),
  );
  return {
    passed: results.flatMap(({ check, found }) => (found.length === 0 && check.passed) || []),
    found: results.flatMap(({ found }) => found),
  };
}
