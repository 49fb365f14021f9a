import type { Scope } from '@bookkeeping/books/books';
import { listYears } from '@bookkeeping/books/queries/years';
import type { Period } from '@bookkeeping/ledger/dates';
import type { Phrase } from '@bookkeeping/ledger/phrase';
import { missingBuyerNotes } from '@bookkeeping/ledger/report/ec-sales-report';
import type { ReportNote } from '@bookkeeping/ledger/report/report';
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

async function startsBeforeBooks(scope: Scope, period: Period): Promise<ReportNote[]> {
  const [first] = await listYears(scope);
  if (!first || first.start <= period.start) return [];
  const text = {
    sv: `Perioden börjar före bokföringens första dag, ${first.start}. Hade företaget moms före den dagen behöver du lägga till den hos Skatteverket.`,
    en: `The period starts before the first day of the books, ${first.start}. If the firm had VAT before that day, add it at Skatteverket.`,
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
  { run: async (scope, period) => missingBuyerNotes(await ecSalesIn(scope, period), 'doubt') },
  { run: startsBeforeBooks },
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
