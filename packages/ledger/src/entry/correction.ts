import type { IsoDate } from '../dates.ts';
import { type FiscalYear, yearName, yearOf } from '../fiscal-year.ts';
import { negate } from '../money.ts';
import type { Form } from '../proposal/form.ts';
import type { Posting, Verification } from './posting.ts';
import { oppositeRow } from './row.ts';

/** The error's own day while its year is open, else the day it was found (BFNAR 2013:2, 2.18). */
export function correctionDate(original: Verification, years: readonly FiscalYear[], today: IsoDate): IsoDate {
  return yearOf(original.date, years)?.closed ? today : original.date;
}

/** Cancels a verification in every account and every VAT box. */
export function reversalOf(original: Verification, id: string, date: IsoDate): Posting {
  const { foreign, total } = original.details ?? {};
  const otherYear = date > original.year.end ? ` (${yearName(original.year)})` : '';
  return {
    id,
    kind: original.kind,
    date,
    text: `Rättelse av ver. ${original.label}${otherYear}: ${original.text}`,
    counterparty: original.counterparty,
    rows: original.rows.map(oppositeRow),
    reverses: original.id,
    details: {
      ...(foreign && { foreign: { ...foreign, amount: negate(foreign.amount) } }),
      ...(total !== undefined && { total: negate(total) }),
    },
  };
}

/** Where the right version starts: the form that the original was approved from, or else its rows. */
export function formToCorrect(original: Verification, approved: Form | undefined, date: IsoDate): Form {
  const { text, counterparty, rows } = original;
  if (!approved) return { kind: 'free', date, text, counterparty, rows };
  if (date === original.date) return approved;
  return approved.kind === 'event' ? { ...approved, bookOn: date } : { ...approved, date };
}
