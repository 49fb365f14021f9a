import type { IsoDate } from '../dates.ts';
import type { InvoiceStep } from '../entry/details.ts';
import { difference, type Row } from '../entry/row.ts';
import { type FiscalYear, yearOf } from '../fiscal-year.ts';
import { formatMoney, negate, type Ore, share, sum } from '../money.ts';
import type { Phrase } from '../phrase.ts';
import type { PaymentForm } from '../proposal/form.ts';
import { exchangeAccount, payerAccount, ROUNDING } from '../proposal/payer.ts';
import type { Proposal, ProposalContext } from '../proposal/proposal.ts';
import { defineRefusals, type Refusal } from '../refusal.ts';
import { badDebt, canBeLost } from './bad-debt.ts';
import { asDebit, nextStep, type OpenInvoice, type Paying, rowsOfPart, withCredits } from './invoice.ts';
import { ledgerAccount } from './year-end.ts';

const refuse = defineRefusals({
  noInvoice: () => ({ sv: 'Välj minst en obetald faktura.', en: 'Choose at least one unpaid invoice.' }),
  invoiceGone: () => ({
    sv: 'Fakturan är redan betald eller rättad.',
    en: 'The invoice has already been paid or corrected.',
  }),
  paymentOutOfRange: (left: string) => ({
    sv: `Betalningen ska vara mer än noll och högst ${left}, som är kvar att betala.`,
    en: `The payment must be above zero and at most ${left}, which is what is left to pay.`,
  }),
  nothingToWriteOff: () => ({
    sv: 'Bara en bokförd kundfaktura kan bli en kundförlust.',
    en: 'Only a booked customer invoice can become a bad debt.',
  }),
  noPaidSek: () => ({
    sv: 'Fyll i beloppet i kronor, som det står på kontoutdraget.',
    en: 'Enter the amount in kronor, as the bank statement shows it.',
  }),
  paymentDiffers: (off: Ore) => ({
    sv: `Det skiljer ${formatMoney(Math.abs(off))} mellan betalningen och fakturorna.`,
    en: `The payment and the invoices differ by ${formatMoney(Math.abs(off))}.`,
  }),
});

const LARGEST_ROUNDING = 100;

/** The open year whose end a kept invoice was unpaid at. It belongs there, with its VAT (BFL 5:2). */
export function yearLeftUnpaid(
  invoice: OpenInvoice,
  paidOn: IsoDate,
  years: readonly FiscalYear[],
): FiscalYear | undefined {
  const year = yearOf(invoice.date, years);
  return !invoice.booked && year && !year.closed && year.end < paidOn ? year : undefined;
}

function settle({ invoice, amount }: Paying, afterYearEnd: boolean): { rows: Row[]; step: InvoiceStep } {
  const step = {
    invoice: invoice.id,
    step: nextStep(invoice) + (afterYearEnd ? 1 : 0),
    paid: amount,
    ...(amount === invoice.remaining && { last: true }),
  };
  if (!invoice.booked && !afterYearEnd) return { rows: rowsOfPart(invoice, amount), step: { ...step, carried: 0 } };
  const carried = negate(share(invoice.remainingSek, amount, invoice.remaining));
  const row = { account: ledgerAccount(invoice), amount: asDebit(invoice, carried), text: invoice.text };
  return { rows: [row], step: { ...step, carried } };
}

function faultOf(form: PaymentForm, paying: readonly Paying[]): Refusal | undefined {
  if (form.invoices.length === 0) return refuse.noInvoice();
  if (paying.length < form.invoices.length) return refuse.invoiceGone();
  const wrong = paying.find(({ invoice, amount }) => amount === 0 || Math.abs(amount) > Math.abs(invoice.remaining));
  if (wrong) return refuse.paymentOutOfRange(formatMoney(Math.abs(wrong.invoice.remaining), wrong.invoice.currency));
  if (form.lost) return paying.every(({ invoice }) => canBeLost(invoice)) ? undefined : refuse.nothingToWriteOff();
  const owed = sum(paying.map(({ invoice, amount }) => asDebit(invoice, amount)));
  if (paying.some(({ invoice }) => invoice.foreign)) return form.paidSek || owed === 0 ? undefined : refuse.noPaidSek();
  const off = Math.abs(form.paidSek ?? owed) - Math.abs(owed);
  return Math.abs(off) < LARGEST_ROUNDING ? undefined : refuse.paymentDiffers(off);
}

function leadOf(money: Ore, counterparty: string, count: number): Phrase {
  const amount = money === 0 ? '' : ` ${formatMoney(Math.abs(money))}`;
  const [sv, en] = money > 0 ? ['från', 'from'] : money < 0 ? ['till', 'to'] : ['med', 'with'];
  return {
    sv: `Betalning${amount}${counterparty && ` ${sv} ${counterparty}`}${count > 1 ? `, ${count} fakturor` : ''}`,
    en: `Payment${amount}${counterparty && ` ${en} ${counterparty}`}${count > 1 ? `, ${count} invoices` : ''}`,
  };
}

// biome-ignore format: one sentence per line
const WHY = {
  booked: { sv: 'Fakturan och momsen är redan bokförda, så nu bokförs bara betalningen.', en: 'The invoice and its VAT are booked already, so only the payment is booked now.' },
  kept: { sv: 'Med kontantmetoden bokförs fakturan och momsen nu, när den betalas.', en: 'Under the cash method the invoice and its VAT are booked now, as it is paid.' },
  afterYearEnd: { sv: 'Fakturan var obetald vid årets slut, så den bokförs med sin moms på det årets sista dag och betalningen för sig.', en: 'The invoice was unpaid when the year ended, so it is booked with its VAT on that year’s last day, and the payment on its own.' },
  exchange: { sv: 'Kursen har ändrats sedan fakturadagen, och skillnaden bokförs som valutavinst eller valutaförlust utan att momsen ändras.', en: 'The rate has moved since the invoice date, and the difference is booked as an exchange gain or loss with no change in VAT.' },
} as const;

function textOf(paying: readonly Paying[]): string {
  const numbers = paying.flatMap(({ invoice }) => invoice.invoiceNumber ?? []).join(', ');
  const part = paying.some(({ invoice, amount }) => amount !== invoice.remaining);
  return `${part ? 'Delbetalning' : 'Betalning'} av ${paying.length > 1 ? 'fakturor' : 'faktura'} ${numbers}`.trim();
}

export function proposePayment(form: PaymentForm, { invoices, years, company, today }: ProposalContext): Proposal {
  const paying = invoices.flatMap((invoice): Paying[] => {
    const line = form.invoices.find(({ id }) => id === invoice.id);
    return line ? [{ invoice, amount: Math.sign(invoice.remaining) * Math.abs(line.amount ?? invoice.remaining) }] : [];
  });
  const first = paying[0]?.invoice;
  const counterparty =
    form.counterparty.trim() || [...new Set(paying.map(({ invoice }) => invoice.counterparty))].join(', ');
  const payer = !form.payer || form.payer === 'unpaid' ? 'firm' : form.payer;
  const foreign = paying.some(({ invoice }) => invoice.foreign);
  const late = paying.map(({ invoice }) => yearLeftUnpaid(invoice, form.date ?? today, years) !== undefined);
  const settled = paying.map((one, index) => settle(one, late[index] ?? false));
  const rows = settled.flatMap((one) => one.rows);
  const owed = negate(difference(rows));
  const money = form.paidSek ? Math.sign(owed) * Math.abs(form.paidSek) : foreign ? 0 : owed;
  const off = owed - money;
  const fault = faultOf(form, paying);
  const state = late.includes(true)
    ? 'afterYearEnd'
    : paying.every(({ invoice }) => invoice.booked)
      ? 'booked'
      : 'kept';
  const evening = { account: foreign ? exchangeAccount(off) : ROUNDING, amount: off };
  const moneyRow = { account: payerAccount(payer, first?.direction ?? 'purchase', company.form), amount: money };
  const payment: Proposal = {
    date: form.date,
    text: form.text?.trim() || textOf(paying),
    counterparty,
    payer,
    rows: fault ? [] : money > 0 ? [moneyRow, ...rows, evening] : [...rows, evening, moneyRow],
    lead: leadOf(money || owed, counterparty, paying.length),
    why: WHY[state === 'booked' && foreign && off !== 0 && !fault ? 'exchange' : state],
    blockers: fault ? [fault] : [],
    warnings: [],
    asks: foreign ? ['paidSek'] : [],
    details: { total: Math.abs(form.lost ? owed : money), invoiceSteps: settled.map(({ step }) => step) },
  };
  return form.lost ? { ...payment, ...badDebt(paying, fault ? [] : rows, form.text) } : payment;
}

/** A form that pays invoices less their credit notes. A smaller amount in kronor is a part payment of the last. */
export function paymentForm(
  chosen: readonly OpenInvoice[],
  all: readonly OpenInvoice[],
  date: IsoDate,
  paidSek?: Ore,
): PaymentForm {
  const group = [...new Map(chosen.flatMap((one) => withCredits(one, all)).map((one) => [one.id, one])).values()];
  const owed = sum(group.map(({ remaining }) => remaining));
  const short = paidSek === undefined || group.some(({ foreign }) => foreign) ? 0 : owed - Math.abs(paidSek);
  const partly = short >= LARGEST_ROUNDING ? group.filter(({ remaining }) => remaining > short).pop() : undefined;
  const invoices = group.map(({ id, remaining }) => (id === partly?.id ? { id, amount: remaining - short } : { id }));
  return { kind: 'payment', date, counterparty: '', invoices, paidSek };
}
