import { addToBalances, type Balances, balanceList } from '../balances.ts';
import type { Chart } from '../chart/chart.ts';
import { negate, sum } from '../money.ts';
import { groupNet, isOverdrawnTaxAccount } from '../report/position.ts';
import { countsInResult } from '../report/result.ts';
import { groupBalances, pick } from '../report/statement.ts';
import { type FieldSource, type FormField, type FormValues, kronorOn } from './form.ts';
import { NE_ASSETS, NE_BENEFITS, NE_COSTS, NE_DEBTS, NE_EQUITY, NE_INCOME, NE_RESULT } from './ne-fields.ts';

export interface NePageOne {
  readonly values: FormValues;
  readonly sources: ReadonlyMap<string, FieldSource>;
  /** Balances whose accounts have no field. */
  readonly homeless?: Balances;
}

const DEBIT_FIELDS = [...NE_ASSETS, ...NE_COSTS];
const FROM_ACCOUNTS = [...DEBIT_FIELDS, ...NE_DEBTS, ...NE_INCOME];

function fieldOf(account: number, position: Balances, chart: Chart): string | undefined {
  // B10 is what the other fields leave, so it takes any equity account.
  if (account >= 2000 && account < 2100) return NE_EQUITY.name;
  if (account >= 2600 && account < 2700 && groupNet(position, account) > 0) return 'B8';
  if (isOverdrawnTaxAccount(position, account)) return 'B16';
  const { neField, neFieldIfDebit } = chart.account(account);
  const name = ((position[account] ?? 0) > 0 && neFieldIfDebit) || neField;
  return [...FROM_ACCOUNTS, NE_EQUITY].some((field) => field.name === name) ? name : undefined;
}

/** Sales made while the firm was not registered for VAT are exempt, whatever their account. */
function moveExemptSales(groups: Map<string | undefined, Balances>, unregistered: Balances, chart: Chart): void {
  const exempt = balanceList(pick(unregistered, (account) => chart.account(account).neField === 'R1'));
  const taken = exempt.map(({ account, amount }) => ({ account, amount: negate(amount) }));
  groups.set('R1', addToBalances(groups.get('R1') ?? {}, taken));
  groups.set('R2', addToBalances(groups.get('R2') ?? {}, exempt));
}

/** Öre are dropped field by field, and the sums follow from the whole kronor. */
export function nePageOne(chart: Chart, position: Balances, unregistered: Balances, benefits: number): NePageOne {
  const groups = groupBalances(position, (account) => fieldOf(account, position, chart));
  moveExemptSales(groups, unregistered, chart);
  const sources = new Map<string, FieldSource>();
  const values: Record<string, number> = {};
  for (const field of FROM_ACCOUNTS) {
    const side = DEBIT_FIELDS.includes(field) ? 'debit' : 'credit';
    const balances = groups.get(field.name) ?? {};
    sources.set(field.name, { side, balances });
    values[field.name] = kronorOn(side, balances) + (field === NE_BENEFITS ? benefits : 0);
  }
  const total = (fields: readonly FormField[]): number => sum(fields.map(({ name }) => values[name] ?? 0));
  values[NE_EQUITY.name] = total(NE_ASSETS) - total(NE_DEBTS);
  values[NE_RESULT.name] = total(NE_INCOME) - total(NE_COSTS);
  const result = pick(position, countsInResult);
  sources.set(NE_EQUITY.name, { side: 'credit', balances: { ...groups.get(NE_EQUITY.name), ...result } });
  sources.set(NE_RESULT.name, { side: 'credit', balances: result, isSum: true });
  return { values, sources, homeless: groups.get(undefined) };
}
