import type { Balances } from '../balances.ts';
import type { Chart } from '../chart/chart.ts';
import { negate, sum } from '../money.ts';
import { isOverdrawnTaxAccount } from '../report/position.ts';
import { countsInResult } from '../report/result.ts';
import { groupBalances, pick, totalOf } from '../report/statement.ts';
import { type FieldSource, type FormValues, kronorOn, withoutZeros } from './form.ts';
import { type CodedField, INK2R_INCOME, INK2R_RESULT, INK2R_SECTIONS } from './ink2-fields.ts';

export interface Ink2r {
  readonly values: FormValues;
  readonly sources: ReadonlyMap<number, FieldSource>;
  /** Balances whose accounts have no field. */
  readonly homeless?: Balances;
}

const FREE_EQUITY = 7302;
const OTHER_DEBTS = 7369;
const FROM_ACCOUNTS = INK2R_SECTIONS.flatMap(([, fields]) => fields).filter((field) => !INK2R_RESULT.includes(field));

/** The net of some fields, with those that lower it counted as negative. */
export function netOf(fields: readonly CodedField[], values: FormValues): number {
  return sum(fields.map(({ code, side }) => (side === 'credit' ? (values[code] ?? 0) : negate(values[code] ?? 0))));
}

function groupByCode(position: Balances, chart: Chart): Map<number | undefined, Balances> {
  const pairOf = (account: number): string => {
    const { ink2Code, ink2CodeIfDebit } = chart.account(account);
    return `${ink2Code}/${ink2CodeIfDebit}`;
  };
  const pairs = groupBalances(position, pairOf);
  return groupBalances(position, (account) => {
    if (isOverdrawnTaxAccount(position, account)) return OTHER_DEBTS;
    const { ink2Code, ink2CodeIfDebit } = chart.account(account);
    const code = (totalOf(pairs.get(pairOf(account)) ?? {}) > 0 && ink2CodeIfDebit) || ink2Code;
    return FROM_ACCOUNTS.some((field) => field.code === code) ? code : undefined;
  });
}

/** Öre are dropped field by field, so the result and the two sides can be a few kronor off the books. */
export function ink2r(chart: Chart, position: Balances): Ink2r {
  const groups = groupByCode(position, chart);
  const result = pick(position, countsInResult);
  groups.set(FREE_EQUITY, { ...groups.get(FREE_EQUITY), ...result });
  const sources = new Map<number, FieldSource>(
    FROM_ACCOUNTS.map(({ code, side }) => [code, { side, balances: groups.get(code) ?? {} }]),
  );
  const values = Object.fromEntries([...sources].map(([code, { side, balances }]) => [code, kronorOn(side, balances)]));
  const net = netOf(INK2R_INCOME, values);
  for (const { code, side } of INK2R_RESULT) {
    values[code] = Math.max(side === 'credit' ? net : negate(net), 0);
    sources.set(code, { side, balances: result, isSum: true });
  }
  return { values: withoutZeros(values), sources, homeless: groups.get(undefined) };
}
