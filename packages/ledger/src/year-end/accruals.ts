import type { Balances } from '../balances.ts';
import type { CompanyForm } from '../company.ts';
import type { Period } from '../dates.ts';
import type { Ore } from '../money.ts';
import { type AccountRange, combine, inRange, transfer } from './changes.ts';

export const ACCRUAL_KINDS = ['prepaidCost', 'accruedCost', 'accruedIncome', 'prepaidIncome'] as const;
export type AccrualKind = (typeof ACCRUAL_KINDS)[number];

/** A cost or an income that belongs to another year than the one it is booked in. */
export interface Accrual {
  readonly kind: AccrualKind;
  readonly text: string;
  /** The cost or income account. */
  readonly account: number;
  /** Without VAT, and positive. */
  readonly amount: Ore;
}

interface Holding {
  readonly side: 'debit' | 'credit';
  readonly general: number;
  readonly special: readonly (readonly [AccountRange, account: number])[];
}

/** Where each kind waits over the turn of the year. */
const HOLDINGS: Readonly<Record<AccrualKind, Holding>> = {
  prepaidCost: {
    side: 'debit',
    general: 1790,
    special: [
      [[5010, 5019], 1710],
      [[5615, 5615], 1720],
      [[6310, 6319], 1730],
      [[8400, 8429], 1740],
    ],
  },
  accruedCost: {
    side: 'credit',
    general: 2990,
    special: [
      [[6530, 6539], 2991],
      [[6420, 6429], 2992],
      [[7000, 7299], 2910],
      [[7500, 7539], 2940],
      [[8400, 8429], 2960],
    ],
  },
  accruedIncome: { side: 'debit', general: 1790, special: [[[8310, 8319], 1760]] },
  prepaidIncome: { side: 'credit', general: 2970, special: [] },
};

export function accrualChange(accruals: readonly Accrual[]): Balances {
  return combine(
    accruals.map(({ kind, account, amount }) => {
      const { side, general, special } = HOLDINGS[kind];
      const holding = special.find(([range]) => inRange(account, range))?.[1] ?? general;
      return side === 'debit' ? transfer(holding, account, amount) : transfer(account, holding, amount);
    }),
  );
}

/** Smaller items need no accrual: under K1 for a sole trader, and under K2 for an AB. */
export function smallAccrualLimit(year: Period, form: CompanyForm): Ore {
  return form === 'ab' && year.start >= '2026-01-01' ? 700_000 : 500_000;
}
