import type { Company } from '../company.ts';
import { type Row, rowOn } from '../entry/row.ts';
import { negate, type Ore, sum } from '../money.ts';
import { BANK } from '../proposal/payer.ts';
import type { Answers, Input, Option, Template } from './template.ts';

export function amount(id: string, sv: string, en: string, more: Partial<Input> = {}): Input {
  return { id, type: 'amount', label: { sv, en }, ...more };
}

export function optional(id: string, sv: string, en: string, more: Partial<Input> = {}): Input {
  return amount(id, sv, en, { optional: true, ...more });
}

export function choice(id: string, sv: string, en: string, options: readonly [string, string, string][]): Input {
  const named = options.map(([value, sv, en]): Option => ({ value, name: { sv, en } }));
  return { id, type: 'choice', label: { sv, en }, options: named };
}

export const AMOUNT = amount('amount', 'Belopp', 'Amount');

export const VAT_RATE = choice('rate', 'Moms', 'VAT', [
  ['25', '25 %', '25 %'],
  ['12', '12 %', '12 %'],
  ['6', '6 %', '6 %'],
]);

export const owner = (company: Company): string => company.contact ?? '';
export const skatteverket = (): string => 'Skatteverket';

/** Rows with their accounts' own VAT boxes, and a last one on `other` that makes them balance. */
export function against({ chart }: Answers, other: number, ...lines: [account: number, amount: Ore][]): Row[] {
  const rest = negate(sum(lines.map(([, value]) => value)));
  return [...lines.map(([account, value]) => rowOn(chart, account, value)), rowOn(chart, other, rest)];
}

/** The rest of a template that moves one amount from one account to another. */
export function transfer(debit: number, credit: number): Pick<Template, 'inputs' | 'rows' | 'bank'> {
  return {
    inputs: [AMOUNT],
    bank: debit === BANK ? 'in' : credit === BANK ? 'out' : undefined,
    rows: (answers) => against(answers, credit, [debit, answers.amount('amount')]),
  };
}
