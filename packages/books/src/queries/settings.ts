import { buildChart, type Chart } from '@bookkeeping/ledger/chart/chart';
import type { Company } from '@bookkeeping/ledger/company';
import type { Scope } from '../books.ts';
import { ACCOUNTS, COMPANY, ONLY } from '../collections.ts';
import { getItem, listItems } from '../items.ts';

export async function companyOf(scope: Scope): Promise<Company> {
  const item = await getItem(scope, COMPANY, ONLY);
  if (!item) throw new Error('These books have no company.');
  return item.value;
}

export async function chartOf(scope: Scope): Promise<Chart> {
  const accounts = await listItems(scope, ACCOUNTS);
  return buildChart(new Map(accounts.map(({ key, value }) => [Number(key), value])));
}
