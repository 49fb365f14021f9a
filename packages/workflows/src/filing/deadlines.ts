import { type Books, type Scope, today } from '@bookkeeping/books/books';
import { defineCollection } from '@bookkeeping/books/collections';
import { change, getItem, listItems, setFields } from '@bookkeeping/books/items';
import { companyOf } from '@bookkeeping/books/queries/settings';
import { listYears } from '@bookkeeping/books/queries/years';
import { daysBetween, type IsoDate, type Period, periodKey } from '@bookkeeping/ledger/dates';
import { annualReportDue, incomeTaxDue } from '@bookkeeping/ledger/tax/due-dates';
import { ecSalesDue } from '@bookkeeping/ledger/vat/due-dates';
import { listEcSalesPeriods } from '../reports/ec-sales.ts';
import type { FilingKind } from './filings.ts';

/** What is handed in without an entry in the books, so only the user can say that it is done. */
export type HandIn = Exclude<FilingKind, 'vat'> | 'annualReport';

export interface Deadline {
  readonly kind: HandIn;
  readonly period: Period;
  readonly due: IsoDate;
}

const HANDED_IN = defineCollection<{ readonly on: IsoDate }>('handedIn');

/** Anything older was most likely handed in from another program. */
const OVERDUE_DAYS_SHOWN = 60;

const DUE_DATES: Record<HandIn, (period: Period) => IsoDate> = {
  'ec-sales': ecSalesDue,
  ne: (year) => incomeTaxDue(year, 'sole'),
  ink2: (year) => incomeTaxDue(year, 'ab'),
  annualReport: annualReportDue,
};

export function isHandIn(kind: string): kind is HandIn {
  return Object.hasOwn(DUE_DATES, kind);
}

export function dueOf(kind: HandIn, period: Period): IsoDate {
  return DUE_DATES[kind](period);
}

function keyOf(kind: HandIn, period: Period): string {
  return `${kind} ${periodKey(period)}`;
}

export async function handedInOn(scope: Scope, kind: HandIn, period: Period): Promise<IsoDate | undefined> {
  return (await getItem(scope, HANDED_IN, keyOf(kind, period)))?.value.on;
}

export function setHandedIn(books: Books, kind: HandIn, period: Period, done: boolean): Promise<void> {
  const on = done ? today(books) : undefined;
  return books.write((tx) => setFields(tx, [change(HANDED_IN, keyOf(kind, period), { on })]));
}

async function allDeadlines(scope: Scope): Promise<Deadline[]> {
  const { form } = await companyOf(scope);
  const years = (await listYears(scope)).filter(({ verifications }) => verifications > 0);
  const yearly: HandIn[] = form === 'sole' ? ['ne'] : ['annualReport', 'ink2'];
  const deadline = (kind: HandIn, { start, end }: Period): Deadline => {
    return { kind, period: { start, end }, due: dueOf(kind, { start, end }) };
  };
  return [
    ...years.flatMap((year) => yearly.map((kind) => deadline(kind, year))),
    ...(await listEcSalesPeriods(scope)).map((period) => deadline('ec-sales', period)),
  ];
}

/** Besides the VAT: what is yet to be handed in for periods that are over, the most urgent first. */
export async function listDeadlines(scope: Scope): Promise<Deadline[]> {
  const day = today(scope);
  const done = new Set((await listItems(scope, HANDED_IN)).flatMap(({ key, value }) => (value.on ? key : [])));
  return (await allDeadlines(scope))
    .filter(({ kind, period }) => period.end < day && !done.has(keyOf(kind, period)))
    .filter(({ due }) => daysBetween(due, day) <= OVERDUE_DAYS_SHOWN)
    .sort((one, other) => one.due.localeCompare(other.due));
}
