import type { Chart } from '../chart/chart.ts';
import { holdsCost } from '../year-end/assets.ts';
import type { Category } from './category.ts';
import { PURCHASE_CATEGORIES, SALE_CATEGORIES } from './category-table.ts';
import type { Choice, Direction } from './form.ts';
import { searchByWords } from './search.ts';

const CATEGORIES: Record<Direction, readonly Category[]> = { purchase: PURCHASE_CATEGORIES, sale: SALE_CATEGORIES };

export function findCategory(direction: Direction, id: string | undefined): Category | undefined {
  return CATEGORIES[direction].find((category) => category.id === id);
}

export function defaultCategory(direction: Direction): Category {
  const category = findCategory(direction, direction === 'purchase' ? 'other' : 'soldServices');
  if (!category) throw new Error('The default category is missing from the table.');
  return category;
}

/** The answers to "Vad köpte du?" that match everyday words in either language, or an account number. */
export function searchCategories(direction: Direction, query: string): Category[] {
  return searchByWords(CATEGORIES[direction], query);
}

/** An account brings its category's rules, so that 5615 halves the VAT however it was chosen. */
function categoryOnAccount(direction: Direction, account: number, chart: Chart): Category {
  const known = CATEGORIES[direction].find((category) => category.account === account);
  const { name } = chart.account(account);
  const supply = holdsCost(account) ? 'goods' : undefined;
  return { ...(known ?? { ...defaultCategory(direction), supply }), name: { sv: name, en: name }, account };
}

/** The rules that a choice brings, or nothing for an empty choice. */
export function categoryOf(direction: Direction, { category, account }: Choice, chart: Chart): Category | undefined {
  const named = findCategory(direction, category);
  if (account === undefined || named?.account === account) return named;
  return categoryOnAccount(direction, account, chart);
}
