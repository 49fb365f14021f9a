import { addDays, type IsoDate } from '../dates.ts';
import type { Posting } from '../entry/posting.ts';
import { oppositeRow, type Row } from '../entry/row.ts';
import { convert, type Decimal, negate } from '../money.ts';
import { CUSTOMERS, exchangeAccount, SUPPLIERS } from '../proposal/payer.ts';
import { asDebit, type Invoice, nextStep, type OpenInvoice, rowsOfPart } from './invoice.ts';

export function ledgerAccount({ direction }: Pick<Invoice, 'direction'>): number {
  return direction === 'sale' ? CUSTOMERS : SUPPLIERS;
}

/** Puts what is left of a kept invoice in the books, with its VAT (BFL 5:2). */
export function unpaidPosting(invoice: OpenInvoice, id: string, date: IsoDate): Posting {
  const { remaining, remainingSek, foreign, invoiceNumber } = invoice;
  const owed = { account: ledgerAccount(invoice), amount: asDebit(invoice, remainingSek) };
  return {
    id,
    kind: 'yearEnd',
    date,
    text: `Obetald vid årets slut: ${invoice.text}`,
    counterparty: invoice.counterparty,
    rows: [...rowsOfPart(invoice, remaining), owed],
    details: {
      total: remainingSek,
      invoiceNumber,
      foreign: foreign && { ...foreign, amount: remaining },
      invoiceSteps: [{ invoice: invoice.id, step: nextStep(invoice), paid: 0, carried: remainingSek, books: true }],
    },
  };
}

/** Restates foreign invoices at the balance day's rates (ÅRL 4:13). VAT stays. Nothing if no amount changes. */
export function restatingPosting(
  invoices: readonly OpenInvoice[],
  rates: Readonly<Record<string, Decimal | undefined>>,
  id: string,
  date: IsoDate,
): Posting | undefined {
  const changes = invoices.flatMap((invoice) => {
    const rate = invoice.foreign && invoice.booked ? rates[invoice.currency] : undefined;
    const carried = rate ? convert(invoice.remaining, rate) - invoice.remainingSek : 0;
    return carried === 0 ? [] : [{ invoice, carried, rate }];
  });
  if (changes.length === 0) return undefined;
  const rows = changes.flatMap(({ invoice, carried, rate }): Row[] => {
    const amount = asDebit(invoice, carried);
    return [
      { account: ledgerAccount(invoice), amount, text: `${invoice.counterparty}, ${invoice.currency} ${rate}` },
      { account: exchangeAccount(negate(amount)), amount: negate(amount) },
    ];
  });
  const invoiceSteps = changes.map(({ invoice, carried }) => ({
    invoice: invoice.id,
    step: nextStep(invoice),
    paid: 0,
    carried,
  }));
  const text = 'Obetalda fakturor omräknade till balansdagens kurs';
  return { id, kind: 'yearEnd', date, text, counterparty: '', rows, details: { invoiceSteps } };
}

/**
 * An invoice that was paid before the closing was done has had its whole difference booked in the new year.
 * This takes the old year's part out of it again, on the day after `date`.
 */
export function undoingPosting(
  invoices: readonly OpenInvoice[],
  rates: Readonly<Record<string, Decimal | undefined>>,
  id: string,
  date: IsoDate,
): Posting | undefined {
  const paidSince = invoices.filter(({ steps }) => steps.some((step) => step.date > date));
  const restating = restatingPosting(paidSince, rates, id, addDays(date, 1));
  if (!restating) return undefined;
  const invoiceSteps = restating.details?.invoiceSteps?.map((step) => ({
    ...step,
    step: step.step + 1,
    carried: negate(step.carried),
  }));
  const text = 'Återföring av omräkning till balansdagens kurs';
  return { ...restating, text, rows: restating.rows.map(oppositeRow), details: { invoiceSteps } };
}
