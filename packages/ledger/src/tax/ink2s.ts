import Big from 'big.js';
import type { Balances } from '../balances.ts';
import { daysBetween, type Period } from '../dates.ts';
import type { Ore } from '../money.ts';
import { onAccounts, pick } from '../report/statement.ts';
import {
  type FieldSource,
  type FormValues,
  kronorOn,
  NON_DEDUCTIBLE,
  percentOf,
  TAX_FREE,
  withoutZeros,
} from './form.ts';
import { INK2S_ADJUSTMENTS, INK2S_BOOKED } from './ink2-fields.ts';
import { netOf } from './ink2r.ts';
import { taxRules } from './tax-years.ts';

export interface Ink2sFacts {
  readonly year: Period;
  readonly opening: Balances;
  readonly position: Balances;
  readonly ink2r: FormValues;
  readonly typed: FormValues;
  /** Last year's INK2S, when the books have that year. */
  readonly lastYear?: FormValues;
}

export interface Ink2s {
  readonly values: FormValues;
  readonly proposed: FormValues;
  readonly sources: ReadonlyMap<number, FieldSource>;
}

/** Funds from 2019 and 2020 were deducted at a higher tax rate, and come back at 104 % (SFS 2018:1206). */
const UPLIFTED_FUNDS = { accounts: [2120, 2129, 2130, 2139], percent: '4' };
const DAYS_PER_MONTH = 365.25 / 12;

/** On the funds at the year's start, in proportion to the year's length (IL 30:6 a). */
function standardIncome({ year, opening }: Ink2sFacts): number {
  const funds = kronorOn(
    'credit',
    pick(opening, (account) => account >= 2110 && account < 2140),
  );
  const months = Math.round((daysBetween(year.start, year.end) + 1) / DAYS_PER_MONTH);
  return percentOf(Math.max(funds, 0), new Big(taxRules(year).fundInterest).times(months).div(12).toString());
}

function fundUplift({ opening, position }: Ink2sFacts): number {
  const fundsIn = (balances: Balances): number => kronorOn('credit', onAccounts(balances, UPLIFTED_FUNDS.accounts));
  return percentOf(Math.max(fundsIn(opening) - fundsIn(position), 0), UPLIFTED_FUNDS.percent);
}

export function ink2s(facts: Ink2sFacts): Ink2s {
  const { position, ink2r, typed, lastYear } = facts;
  const sources = new Map<number, FieldSource>([
    [7653, { side: 'debit', balances: onAccounts(position, NON_DEDUCTIBLE) }],
    [7754, { side: 'credit', balances: onAccounts(position, TAX_FREE) }],
  ]);
  const proposed: FormValues = {
    ...Object.fromEntries([...sources].map(([code, { side, balances }]) => [code, kronorOn(side, balances)])),
    7652: Math.max(ink2r[7521] ?? 0, 0),
    7654: standardIncome(facts),
    7665: fundUplift(facts),
    7763: lastYear?.[7770] ?? 0,
  };
  const values: FormValues = {
    7650: ink2r[7450] ?? 0,
    7750: ink2r[7550] ?? 0,
    7651: ink2r[7528] ?? 0,
    ...Object.fromEntries(INK2S_ADJUSTMENTS.map(({ code }) => [code, typed[code] ?? proposed[code] ?? 0])),
  };
  const net = netOf([...INK2S_BOOKED, ...INK2S_ADJUSTMENTS], values);
  return { values: withoutZeros({ ...values, [net < 0 ? 7770 : 7670]: Math.abs(net) }), proposed, sources };
}

/** On the surplus cut down to whole tens of kronor (IL 1:7), and itself in whole kronor. */
export function corporateTax(surplusKronor: number, year: Period): Ore {
  return percentOf(surplusKronor - (surplusKronor % 10), taxRules(year).corporateTax) * 100;
}
