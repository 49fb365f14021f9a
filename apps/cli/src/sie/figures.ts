import { sum, toDecimal } from '@bookkeeping/ledger/money';
import type { SieSource } from '@bookkeeping/workflows/sie/source';

const MISMATCHES_SHOWN = 3;

/** The file as it is, faults included. */
export function figuresJson({ file, figures }: SieSource): object {
  const { mismatches } = figures;
  return {
    companyName: file.companyName,
    verifications: file.verifications.length,
    rows: figures.rows,
    totalDebit: toDecimal(figures.totalDebit),
    sieType: file.type,
    program: file.program,
    fiscalYears: file.years,
    accounts: file.accountNames.size,
    addedRows: file.addedRows,
    removedRows: file.removedRows,
    series: Object.fromEntries(figures.series),
    unbalancedVerifications: figures.unbalanced.length,
    emptyVerifications: figures.empty.length,
    unnumberedVerifications: figures.unnumbered,
    duplicateNumbers: figures.repeated.length,
    missingNumbers: sum(figures.gaps.map(({ first, last }) => last - first + 1)),
    verificationsOutsideYear0: figures.outsideYear.length,
    openingBalanceSum: toDecimal(sum(file.opening.values())),
    balancesAgree: mismatches ? mismatches.length === 0 : null,
    mismatchedAccounts: mismatches?.length ?? null,
    firstMismatches: (mismatches ?? [])
      .slice(0, MISMATCHES_SHOWN)
      .map(({ account, stated, computed }) => ({ account, stated: toDecimal(stated), computed: toDecimal(computed) })),
    checksum: file.checksum ?? null,
  };
}
