import type { Chart } from '../chart/chart.ts';
import { type Row, rowOn } from '../entry/row.ts';
import type { EventForm } from './form.ts';

const LEAVES_ROWS = new Set(['rows', 'counterparty', 'text', 'date', 'bookOn', 'dueDate', 'invoiceNumber']);

/** What no longer holds once these fields have changed. */
function outdatedBy(form: EventForm, changes: Partial<EventForm>): Partial<EventForm> {
  const changed = (Object.keys(changes) as (keyof EventForm)[]).filter((field) => changes[field] !== form[field]);
  const has = (...fields: (keyof EventForm)[]): boolean => fields.some((field) => changed.includes(field));
  return {
    ...(changed.some((field) => !LEAVES_ROWS.has(field)) && { rows: undefined }),
    ...(has('date') && form.currency !== 'SEK' && !form.rate?.manual && { rows: undefined }),
    ...(has('category') && { account: undefined }),
    ...(has('account') && { category: undefined }),
    ...(has('total') && { rounding: undefined, vatLines: form.vatLines.map(({ rate, amount }) => ({ rate, amount })) }),
    ...(has('vatLines', 'currency') && { vatInSek: undefined }),
    ...(has('currency') && { paidSek: undefined }),
    ...(has('direction') && { category: undefined, account: undefined, treatment: undefined, splits: undefined }),
  };
}

/** Changes fields of a form. Rows edited by hand give way when a field that they follow from changes. */
export function editEvent(form: EventForm, changes: Partial<EventForm>): EventForm {
  return { ...form, ...outdatedBy(form, changes), ...changes };
}

const PURCHASE_BASES = new Set(['20', '21', '22', '23', '24', '50']);

/** A row moved to another account. A reverse-charge base stays in its box, also on a cost account without one. */
export function withAccount(chart: Chart, row: Row, account: number): Row {
  const moved = rowOn(chart, account, row.amount);
  const keepsBox = !moved.vatBox && PURCHASE_BASES.has(row.vatBox ?? '');
  return keepsBox ? { ...row, account } : { ...row, vatBox: undefined, vatBase: undefined, ...moved };
}
