import { type Books, type Scope, today } from '@bookkeeping/books/books';
import { defineCollection } from '@bookkeeping/books/collections';
import { change, getItem, setFields } from '@bookkeeping/books/items';
import { companyOf } from '@bookkeeping/books/queries/settings';
import { listYears } from '@bookkeeping/books/queries/years';
import { daysBetween, type IsoDate, type Period, periodKey } from '@bookkeeping/ledger/dates';
import { annualReportDue, incomeTaxDue } from '@bookkeeping/ledger/tax/due-dates';
import { ecSalesDue } from '@bookkeeping/ledger/vat/due-dates';
import { listEcSalesPeriods } from '../reports/ec-sales.ts';
import { REPORT_KINDS } from '../reports/kinds.ts';
import type { FilingKind } from './filings.ts';

/** What is handed in without an entry in the books, so only the user can say that it is done. */
export type HandIn = Exclude<FilingKind, 'vat'> | 'annualReport';

export interface Deadline {
  readonly kind: HandIn;
  readonly period: Period;
  readonly due: IsoDate;
}

export interface HandedIn {
  readonly on: IsoDate;
  /** The books now give other figures than those that were handed in. */
  readonly changed: boolean;
}

const HANDED_IN = defineCollection<{ readonly on: IsoDate; readonly figures: string }>('handedIn');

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

async function figuresOf(scope: Scope, kind: HandIn, period: Period): Promise<string> {
  const { figures } = await REPORT_KINDS[kind === 'annualReport' ? 'balance' : kind].build(scope, period);
  return JSON.stringify(figures);
}

export async function handedIn(scope: Scope, kind: HandIn, period: Period): Promise<HandedIn | undefined> {
  const { on, figures } = (await getItem(scope, HANDED_IN, keyOf(kind, period)))?.value ?? {};
  return on === undefined ? undefined : { on, changed: figures !== (await figuresOf(scope, kind, period)) };
}

export function setHandedIn(books: Books, kind: HandIn, period: Period, done: boolean): Promise<void> {
  return books.write(async (tx) => {
    const fields = done ? { on: today(tx), figures: await figuresOf(tx, kind, period) } : { on: undefined };
    await setFields(tx, [change(HANDED_IN, keyOf(kind, period), fields)]);
  });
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

/** Besides the VAT: what is yet to be handed in, or to be handed in again, for periods that are over, the most urgent first. */
export async function listDeadlines(scope: Scope): Promise<Deadline[]> {
  const day = today(scope);
  const current = (await allDeadlines(scope)).filter(
    ({ period, due }) => period.end < day && daysBetween(due, day) <= OVERDUE_DAYS_SHOWN,
  );
  const marks = await Promise.all(current.map(({ kind, period }) => handedIn(scope, kind, period)));
  return current
    .filter((_, index) => marks[index]?.changed ?? true)
    .sort((one, other) => one.due.localeCompare(other.due));
}
