import { type Balances, balanceList } from '../balances.ts';
import type { CompanyForm } from '../company.ts';
import { contains, type Period } from '../dates.ts';
import { negate, type Ore, share, sum } from '../money.ts';
import {
  type Asset,
  bookedCost,
  EQUIPMENT,
  groupOf,
  monthsIn,
  ownedOn,
  straightValue,
  USUAL_LIFE_YEARS,
  writtenOffAccount,
} from './assets.ts';
import { type AccountRange, combine, inRange, rangeTotal, transfer } from './changes.ts';

/** `main` is huvudregeln and `supplementary` kompletteringsregeln. `all` writes off a small balance at once. */
export type DepreciationMethod = 'straight' | 'main' | 'supplementary' | 'all';

export interface EquipmentFacts {
  readonly form: CompanyForm;
  readonly year: Period;
  /** All the company's years, by which the age of an asset is counted. */
  readonly years: readonly Period[];
  readonly assets: readonly Asset[];
  readonly opening: Balances;
  readonly closing: Balances;
  /** Half a price base amount. */
  readonly smallBalance: Ore;
}

export interface DepreciationChoice {
  readonly method: DepreciationMethod;
  /** The whole year's deduction, whatever of it is booked already. */
  readonly deduction: Ore;
  /** What is left to deduct in later years. */
  readonly value: Ore;
}

const DEPRECIATION: AccountRange = [7830, 7835];
const MAIN_RULE_PERCENT = 30;

/** Överavskrivningar, positive. */
function excess(balances: Balances): Ore {
  return negate((balances[2150] ?? 0) + (balances[2153] ?? 0));
}

/** What the books hold beyond the register. Only the main rule works while that is not zero. */
export function unregisteredCost({ assets, year, closing }: EquipmentFacts): Ore {
  return bookedCost(closing) - sum(ownedOn(assets, year.end).map(({ cost }) => cost));
}

/** IL 18:13: the opening value and the purchases that are left, less what the older equipment was sold for. */
function mainRuleBase({ assets, year, opening }: EquipmentFacts): Ore {
  const bought = ownedOn(assets, year.end).filter(({ acquired }) => acquired >= year.start);
  const proceeds = assets.map(({ acquired, disposal }) =>
    acquired < year.start && disposal && contains(year, disposal.date) ? disposal.price : 0,
  );
  const openingValue = rangeTotal(opening, EQUIPMENT) - excess(opening);
  return Math.max(0, openingValue + sum(bought.map(({ cost }) => cost)) - sum(proceeds));
}

function valueBy(method: DepreciationMethod, facts: EquipmentFacts): Ore {
  const { assets, year, years } = facts;
  if (method === 'all') return 0;
  if (method === 'main') {
    const base = mainRuleBase(facts);
    return base - share(base, MAIN_RULE_PERCENT * monthsIn(year), 1200);
  }
  const life = method === 'supplementary' ? USUAL_LIFE_YEARS : undefined;
  return sum(ownedOn(assets, year.end).map((asset) => straightValue(asset, year.end, years, life)));
}

/** The book value before any of this year's depreciation. */
function valueBefore({ closing }: EquipmentFacts): Ore {
  return Math.max(0, rangeTotal(closing, EQUIPMENT) + rangeTotal(closing, DEPRECIATION));
}

/** An AB's books follow the straight line, and what the tax rules allow beyond it is an untaxed reserve. */
function targets(method: DepreciationMethod, facts: EquipmentFacts): { bookValue: Ore; reserve: Ore } {
  if (facts.form === 'sole') {
    const reserve = excess(facts.closing);
    return { bookValue: Math.min(valueBefore(facts), valueBy(method, facts) + reserve), reserve };
  }
  const bookValue = Math.min(valueBefore(facts), valueBy('straight', facts));
  return { bookValue, reserve: Math.max(0, bookValue - valueBy(method, facts)) };
}

function methodsFor(facts: EquipmentFacts): DepreciationMethod[] {
  const complete = unregisteredCost(facts) === 0;
  if (facts.form === 'ab') return complete ? ['straight', 'main', 'supplementary'] : [];
  const small = Math.max(mainRuleBase(facts), valueBefore(facts)) <= facts.smallBalance;
  return [...(small ? (['all'] as const) : []), 'main', ...(complete ? (['supplementary', 'straight'] as const) : [])];
}

/** The usual one first: the straight line for an AB, and the largest deduction for a sole trader. */
export function depreciationChoices(facts: EquipmentFacts): DepreciationChoice[] {
  const choices = methodsFor(facts).map((method) => {
    const { bookValue, reserve } = targets(method, facts);
    const value = bookValue - reserve;
    return { method, value, deduction: valueBefore(facts) - excess(facts.opening) - value };
  });
  return facts.form === 'ab' ? choices : choices.sort((one, other) => one.value - other.value);
}

/** How much of a change each ten of accounts can bear: what it holds above plan, or has written off. */
function bearing(amount: Ore, method: DepreciationMethod, facts: EquipmentFacts): Map<number, Ore> {
  const { closing, assets, year, years } = facts;
  const planned = facts.form === 'ab' || method === 'straight' ? ownedOn(assets, year.end) : [];
  const groups = balanceList(closing).flatMap(({ account }) => (inRange(account, EQUIPMENT) ? [groupOf(account)] : []));
  return new Map(
    groups.map((group) => {
      if (amount < 0) return [group, Math.abs(closing[writtenOffAccount(group)] ?? 0)];
      const own = planned.filter(({ account }) => groupOf(account) === group);
      const floor = sum(own.map((asset) => straightValue(asset, year.end, years)));
      return [group, Math.max(0, rangeTotal(closing, [group, group + 9]) - floor)];
    }),
  );
}

function spread(amount: Ore, weights: ReadonlyMap<number, Ore>): Balances[] {
  let [left, weightLeft] = [amount, sum(weights.values())];
  if (weightLeft === 0) return [transfer(7832, 1229, amount)];
  return [...weights].map(([group, weight]) => {
    const part = weight === 0 ? 0 : share(left, weight, weightLeft);
    left -= part;
    weightLeft -= weight;
    return transfer(group === 1210 ? 7831 : 7832, writtenOffAccount(group), part);
  });
}

export function depreciationChange(facts: EquipmentFacts, method: DepreciationMethod): Balances {
  const { bookValue, reserve } = targets(method, facts);
  const amount = valueBefore(facts) - bookValue - rangeTotal(facts.closing, DEPRECIATION);
  return combine([
    ...spread(amount, bearing(amount, method, facts)),
    transfer(8853, 2153, reserve - excess(facts.closing)),
  ]);
}
