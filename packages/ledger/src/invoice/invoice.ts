import type { IsoDate } from '../dates.ts';
import type { ForeignAmount, InvoiceStep } from '../entry/details.ts';
import { difference, type Row } from '../entry/row.ts';
import { negate, type Ore, share, sum } from '../money.ts';
import type { Direction, EventForm } from '../proposal/form.ts';
import { vendorKey } from '../text.ts';

/** An invoice as it was approved. A credit note is one with negative amounts. */
export interface Invoice {
  readonly direction: Direction;
  readonly counterparty: string;
  readonly text: string;
  readonly date: IsoDate;
  readonly dueDate?: IsoDate;
  readonly invoiceNumber?: string;
  readonly currency: string;
  /** In its own currency. */
  readonly total: Ore;
  /** The total in SEK on its date. */
  readonly sek: Ore;
  readonly foreign?: ForeignAmount;
  /** Its cost or income and its VAT: all rows but the one on 1510 or 2440. */
  readonly rows: readonly Row[];
  /** Under the cash method it waits outside the books until it is paid or the year ends. */
  readonly kept: boolean;
  /** The invoice that this credit note lowers. */
  readonly credits?: string;
}

/** A standing verification's step. */
export interface BookedStep extends InvoiceStep {
  readonly date: IsoDate;
  readonly verificationId: string;
}

export interface OpenInvoice extends Invoice {
  readonly id: string;
  /** Left to pay, in its own currency. */
  readonly remaining: Ore;
  /** Left to pay in SEK: what stands on 1510 or 2440, or would stand there. */
  readonly remainingSek: Ore;
  /** It stands on 1510 or 2440. */
  readonly booked: boolean;
  readonly steps: readonly BookedStep[];
}

/** A part of an invoice, in its currency and with its sign. */
export interface Paying {
  readonly invoice: OpenInvoice;
  readonly amount: Ore;
}

/** An amount of the invoice as a row on 1510 or 2440, or as the money that pays it. */
export function asDebit({ direction }: Pick<Invoice, 'direction'>, amount: Ore): Ore {
  return direction === 'sale' ? amount : negate(amount);
}

/** The invoice's rows scaled to a part of its total. The largest takes the öre that rounding leaves. */
function rowsUpTo(invoice: Invoice, paid: Ore): Row[] {
  const part = (amount: Ore): Ore => share(amount, paid, invoice.total);
  const rows = invoice.rows.map((row) => ({
    ...row,
    amount: part(row.amount),
    ...(row.vatBase !== undefined && { vatBase: part(row.vatBase) }),
  }));
  const off = difference(rows) + asDebit(invoice, part(invoice.sek));
  const sizes = invoice.rows.map(({ amount }) => Math.abs(amount));
  const largest = sizes.indexOf(Math.max(...sizes));
  return rows.map((row, index) => (index === largest ? { ...row, amount: row.amount - off } : row));
}

/** The cost or income and VAT in the next `amount` of a kept invoice. All its parts add up to the whole. */
export function rowsOfPart(invoice: OpenInvoice, amount: Ore): Row[] {
  const paid = invoice.total - invoice.remaining;
  const before = rowsUpTo(invoice, paid);
  return rowsUpTo(invoice, paid + amount)
    .map((row, index) => ({
      ...row,
      amount: row.amount - (before[index]?.amount ?? 0),
      ...(row.vatBase !== undefined && { vatBase: row.vatBase - (before[index]?.vatBase ?? 0) }),
    }))
    .filter((row) => row.amount !== 0);
}

/** Where an invoice stands after its steps. Nothing if its verification has been reversed. */
export function afterSteps(id: string, invoice: Invoice, steps: readonly BookedStep[]): OpenInvoice | undefined {
  const booked = steps.some(({ books }) => books);
  if (!booked && !invoice.kept) return undefined;
  const paid = sum(steps.map((step) => step.paid));
  const remainingSek = booked
    ? sum(steps.map(({ carried }) => carried))
    : invoice.sek - share(invoice.sek, paid, invoice.total);
  return { ...invoice, id, remaining: invoice.total - paid, remainingSek, booked, steps };
}

export function nextStep({ steps }: OpenInvoice): number {
  return Math.max(-1, ...steps.map(({ step }) => step)) + 1;
}

/** An invoice with the credit notes against it. */
export function withCredits(invoice: OpenInvoice, all: readonly OpenInvoice[]): OpenInvoice[] {
  return [invoice, ...all.filter(({ credits }) => credits === invoice.id)];
}

/** Leaves out each invoice that its credit notes cancel, and those notes. */
export function withoutCancelled<Open extends OpenInvoice>(invoices: readonly Open[]): Open[] {
  const credited = new Set(invoices.map(({ credits }) => credits));
  const cancelled = invoices
    .filter(({ id }) => credited.has(id))
    .map((invoice) => withCredits(invoice, invoices))
    .filter(
      (group) =>
        sum(group.map(({ remaining }) => remaining)) === 0 &&
        sum(group.map(({ remainingSek }) => remainingSek)) === 0 &&
        group.every(({ booked }) => booked === group[0]?.booked),
    );
  const gone = new Set(cancelled.flat());
  return invoices.filter((invoice) => !gone.has(invoice));
}

export function isOverdue({ dueDate, remaining }: OpenInvoice, today: IsoDate): boolean {
  return dueDate !== undefined && dueDate < today && remaining > 0;
}

export function isSameParty(one: string, other: string): boolean {
  return vendorKey(one) === vendorKey(other);
}

/** The unpaid invoices that a credit note could lower. */
export function creditableInvoices(form: EventForm, invoices: readonly OpenInvoice[]): OpenInvoice[] {
  if ((form.total ?? 0) >= 0) return [];
  return invoices.filter(
    ({ direction, currency, remaining }) => direction === form.direction && currency === form.currency && remaining > 0,
  );
}

/** The one that the form names, else the counterparty's only one that is large enough. An empty name means none. */
export function creditedInvoice(form: EventForm, invoices: readonly OpenInvoice[]): OpenInvoice | undefined {
  const possible = creditableInvoices(form, invoices);
  if (form.credits !== undefined) return possible.find(({ id }) => id === form.credits);
  const own = possible.filter(
    ({ counterparty, remaining }) => isSameParty(counterparty, form.counterparty) && remaining >= -(form.total ?? 0),
  );
  return own.length === 1 ? own[0] : undefined;
}
