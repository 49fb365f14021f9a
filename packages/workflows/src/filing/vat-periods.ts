import { type Books, type Scope, today } from '@bookkeeping/books/books';
import { defineCollection, ONLY } from '@bookkeeping/books/collections';
import { change, getItem, setFields } from '@bookkeeping/books/items';
import { type BookedAct, listActs } from '@bookkeeping/books/queries/acts';
import { boxedMovements } from '@bookkeeping/books/queries/balances';
import { companyOf } from '@bookkeeping/books/queries/settings';
import { settlingMovements } from '@bookkeeping/books/queries/vat';
import { listYears } from '@bookkeeping/books/queries/years';
import { type IsoDate, periodKey } from '@bookkeeping/ledger/dates';
import { yearAfter } from '@bookkeeping/ledger/fiscal-year';
import type { Ore } from '@bookkeeping/ledger/money';
import { vatDue } from '@bookkeeping/ledger/vat/due-dates';
import { registrationSpans, type VatPeriod, vatPeriods } from '@bookkeeping/ledger/vat/periods';
import { boxSums, sameReturn, type VatReturn, vatReturn } from '@bookkeeping/ledger/vat/return';
import {
  bookedVat,
  hasKronorLeft,
  isSettled,
  type PeriodVat,
  placeSettlements,
  settledToPay,
  settlementDays,
  unsettled,
} from '@bookkeeping/ledger/vat/settlement';

const VAT_CALENDAR = defineCollection<{ readonly firstPeriodEnd: IsoDate }>('vatCalendar');

export interface VatPeriodStatus extends PeriodVat {
  readonly period: VatPeriod;
  /** `open`: over, and not filed. `changed`: filed, but the books now give another return. */
  readonly state: 'running' | 'open' | 'filed' | 'changed';
  readonly due: IsoDate;
  /** As the books give them now. */
  readonly boxes: VatReturn;
  /** What filing it now would add to the VAT to pay: box 49, less what is settled already. */
  readonly toPay: Ore;
  /** Nothing with a VAT box is booked in it. */
  readonly empty: boolean;
  /** Oldest first. None when it was settled in the program that the books came from. */
  readonly filings: readonly BookedAct<'filing'>[];
}

function stateOf(vat: Omit<VatPeriodStatus, 'state' | 'toPay'>, day: IsoDate): VatPeriodStatus['state'] {
  const last = vat.filings[vat.filings.length - 1];
  if (last)
    return sameReturn(last.act.boxes, vat.boxes) && Object.keys(unsettled(vat)).length === 0 ? 'filed' : 'changed';
  if (isSettled(vat)) return hasKronorLeft(vat) ? 'changed' : 'filed';
  return vat.period.end < day ? 'open' : 'running';
}

/** Every period that needs a return, oldest first, through the running one or a year past the books' end. */
export async function listVatPeriods(scope: Scope): Promise<VatPeriodStatus[]> {
  const company = await companyOf(scope);
  const years = await listYears(scope);
  const filings = await listActs(scope, ['filing']);
  const monthly = await boxedMovements(scope);
  const day = today(scope);
  const [first, last] = [years[0], years[years.length - 1]];
  if (!first || !last) return [];

  const lastBooked = `${monthly[monthly.length - 1]?.month ?? ''}-01`;
  const horizon = yearAfter(last).end;
  const through = [first.start, lastBooked, [day, horizon].sort()[0]].sort()[2] ?? day;
  const firstPeriodEnd = (await getItem(scope, VAT_CALENDAR, ONLY))?.value.firstPeriodEnd;
  const calendar = { company, years, filed: filings.map(({ act }) => act.period), firstPeriodEnd };
  const periods = vatPeriods(calendar, through).map((period) => {
    const own = monthly.filter(({ month }) => period.start.slice(0, 7) <= month && month <= period.end.slice(0, 7));
    const sums = boxSums(own);
    return {
      period,
      booked: bookedVat(own),
      boxes: vatReturn(sums),
      due: vatDue(period, company.form, sums),
      empty: own.length === 0,
      filings: filings.filter(({ act }) => periodKey(act.period) === periodKey(period)),
    };
  });
  // A firm that is not registered must still report the VAT on what it buys from abroad.
  const needsReturn = ({ period, booked, filings: filed }: (typeof periods)[number]): boolean =>
    registrationSpans(company, period, true).length + Object.keys(booked).length + filed.length > 0;
  return placeSettlements(periods, settlementDays(await settlingMovements(scope)))
    .filter(needsReturn)
    .map((vat) => ({ ...vat, state: stateOf(vat, day), toPay: vat.boxes['49'] * 100 - settledToPay(vat) }));
}

export function needsFiling({ state }: VatPeriodStatus): boolean {
  return state === 'open' || state === 'changed';
}

/** Filed here or in imported books, so that a new entry with VAT in it leads to a corrected return. */
export function wasFiled({ state }: VatPeriodStatus): boolean {
  return state === 'filed' || state === 'changed';
}

/** Splits an extended first year into two yearly periods, as a registration decision may. `undefined` undoes it. */
export function setFirstVatPeriodEnd(books: Books, firstPeriodEnd: IsoDate | undefined): Promise<void> {
  return books.write((tx) => setFields(tx, [change(VAT_CALENDAR, ONLY, { firstPeriodEnd })]));
}
