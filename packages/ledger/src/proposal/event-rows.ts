import Big from 'big.js';
import type { ForeignAmount } from '../entry/details.ts';
import { refuse as refuseEntry } from '../entry/refusals.ts';
import { difference, type Row } from '../entry/row.ts';
import { convert, isAmount, negate, type Ore, sum } from '../money.ts';
import { isRefusal, type Refusal } from '../refusal.ts';
import { type Band, breakDown, inSek, shareOut, takeFrom } from './bands.ts';
import { categoryOf, defaultCategory } from './categories.ts';
import type { EventFacts, Part } from './event-facts.ts';
import { currentRate, type EventForm } from './form.ts';
import { exchangeAccount, type Payer, payerAccount, ROUNDING } from './payer.ts';
import type { Chosen } from './proposal.ts';
import { purchaseRows } from './purchase.ts';
import { refuse } from './refusals.ts';
import { mergeRows } from './rows.ts';
import { saleRows } from './sale.ts';
import { isSaleTreatment, type PurchaseTreatment, type SaleTreatment } from './treatments.ts';

type Bookable = PurchaseTreatment | SaleTreatment;

/** An event's amounts in SEK. */
export interface Price {
  /** The total at the day's rate. */
  readonly value: Ore;
  /** What changes hands. */
  readonly paid: Ore;
  readonly foreign?: ForeignAmount;
}

/** With no VAT base involved, what the bank took is simply the cost. */
const WITHOUT_BASE = new Set<Bookable>(['no-vat', 'foreign-vat', 'import']);

export function priceOf(form: EventForm, treatment: Bookable, payer: Payer): Price | Refusal {
  const { total, currency } = form;
  if (!total) return refuse.noTotal();
  if (!isAmount(total)) return refuseEntry.amountInvalid();
  if (currency === 'SEK') return { value: total, paid: total };
  if (currency === '') return refuse.noCurrency();
  const paid = form.paidSek && payer !== 'unpaid' ? Math.sign(total) * Math.abs(form.paidSek) : undefined;
  if (paid && WITHOUT_BASE.has(treatment)) {
    const rate = new Big(paid).div(total).round(6).toFixed();
    return { value: paid, paid, foreign: { currency, amount: total, rate, manual: true } };
  }
  const given = currentRate(form);
  if (!given) return refuse.noRate(currency);
  const { rate, manual, rateDate } = given;
  const value = convert(total, rate);
  return {
    value,
    paid: paid ?? value,
    foreign: { currency, amount: total, rate, manual, ...(!manual && { rateDate }) },
  };
}

function partsOf({ form, context }: EventFacts, chosen: Chosen, bands: readonly Band[]): Part[] | Refusal {
  const parts: Part[] = [];
  let left = bands;
  for (const split of form.direction === 'purchase' ? (form.splits ?? []) : []) {
    const cut = takeFrom(left, split.amount ?? 0, split.vatRate);
    if (!cut) return refuse.splitTooLarge();
    const category = categoryOf('purchase', split, context.chart) ?? defaultCategory('purchase');
    parts.push({ category, account: split.account, bands: cut.taken });
    left = cut.left;
  }
  return [{ category: chosen.category, account: chosen.account, bands: left }, ...parts];
}

/** A VAT amount that the document states in SEK wins over the converted one. */
function partsInSek(parts: readonly Part[], { value, foreign }: Price, vatInSek?: Ore): readonly Part[] {
  if (!foreign) return parts;
  const vats = parts.map(({ bands }) => sum(bands.map(({ vat }) => vat)));
  const stated = vatInSek === undefined ? undefined : Math.sign(sum(vats)) * Math.abs(vatInSek);
  const sekVats = shareOut(stated ?? convert(sum(vats), foreign.rate), vats);
  const sekGrosses = shareOut(
    value,
    parts.map(({ bands }) => sum(bands.map(({ gross }) => gross))),
  );
  return parts.map((part, index) => ({
    ...part,
    bands: inSek(part.bands, sekGrosses[index] ?? 0, sekVats[index] ?? 0),
  }));
}

/** Without Swedish VAT to part from the rest, the whole total is one band. */
function vatThatCounts(form: EventForm, treatment: Bookable): EventForm {
  const counts = treatment === 'swedish-vat' || treatment === 'sale-domestic' || treatment === 'sale-oss';
  const inKronor = form.currency === 'SEK' ? form : { ...form, rounding: 0 };
  return counts ? inKronor : { ...inKronor, vatLines: [] };
}

/** All the rows of a purchase or a sale. They always balance. */
export function eventRows(
  facts: EventFacts,
  chosen: Chosen,
  treatment: Bookable,
  payer: Payer,
  price: Price,
): Row[] | Refusal {
  const { form, context } = facts;
  const breakdown = breakDown(vatThatCounts(form, treatment), form.total ?? 0);
  if (isRefusal(breakdown)) return breakdown;
  const parts = partsOf(facts, chosen, breakdown.bands);
  if (isRefusal(parts)) return parts;
  const sides = partsInSek(parts, price, form.vatInSek).map((part) =>
    isSaleTreatment(treatment) ? saleRows(facts, treatment, part) : purchaseRows(facts, treatment, part),
  );
  const refused = sides.find((side) => isRefusal(side));
  if (refused) return refused;

  const sale = form.direction === 'sale';
  const money = {
    account: payerAccount(payer, form.direction, context.company.form),
    amount: sale ? price.paid : negate(price.paid),
  };
  const rows = mergeRows(sides.flatMap((side) => (isRefusal(side) ? [] : side)));
  const off = negate(difference(rows) + money.amount);
  const evening = off === 0 ? [] : [{ account: price.foreign ? exchangeAccount(off) : ROUNDING, amount: off }];
  return sale ? [money, ...rows, ...evening] : [...rows, ...evening, money];
}
