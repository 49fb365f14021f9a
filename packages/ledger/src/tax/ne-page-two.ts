import type { Decimal } from '../money.ts';
import { type FormValues, percentOf } from './form.ts';
import { NE_DEFICIT, NE_STEPS, NE_SURPLUS } from './ne-fields.ts';

export interface PageTwoFacts {
  /** R11. */
  readonly bookedResult: number;
  readonly typed: FormValues;
  /** From the books and from last year's form. */
  readonly known: FormValues;
  readonly standardDeduction: Decimal;
  readonly pensionTax: Decimal;
}

export interface NePageTwo {
  readonly values: FormValues;
  readonly proposed: FormValues;
  /** The most that the law allows in a field. */
  readonly limits: FormValues;
}

/** IL 30:6 */
const FUND_PERCENT = '30';

export function nePageTwo({ bookedResult, typed, known, standardDeduction, pensionTax }: PageTwoFacts): NePageTwo {
  const values: Record<string, number> = {};
  const proposed: Record<string, number> = { ...known };
  const limits: Record<string, number> = {};
  let running = bookedResult;
  for (const { name, effect } of NE_STEPS) {
    const surplus = Math.max(running, 0);
    if (name === 'R34') limits.R34 = percentOf(surplus, FUND_PERCENT);
    if (name === 'R36') limits.R36 = surplus;
    if (name === 'R39') proposed.R39 = percentOf(values.R38 ?? 0, pensionTax);
    if (name === 'R43') proposed.R43 = limits.R43 = percentOf(surplus, standardDeduction);
    const amount = effect === '=' ? running : (typed[name] ?? proposed[name] ?? 0);
    values[name] = amount;
    if (effect !== '=') running += effect === '+' ? amount : -amount;
  }
  values[NE_SURPLUS.name] = Math.max(running, 0);
  values[NE_DEFICIT.name] = Math.max(-running, 0);
  return { values, proposed, limits };
}
