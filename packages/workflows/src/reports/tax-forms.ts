import type { Scope } from '@bookkeeping/books/books';
import { chartOf, companyOf } from '@bookkeeping/books/queries/settings';
import { addToBalances, type Balances, balanceList } from '@bookkeeping/ledger/balances';
import type { Company } from '@bookkeeping/ledger/company';
import type { Period } from '@bookkeeping/ledger/dates';
import { defineRefusals } from '@bookkeeping/ledger/refusal';
import type { TaxForm } from '@bookkeeping/ledger/tax/form';
import { type Ink2Form, ink2Form } from '@bookkeeping/ledger/tax/ink2';
import { type NeForm, neForm } from '@bookkeeping/ledger/tax/ne';
import { registrationSpans } from '@bookkeeping/ledger/vat/periods';
import { taxInputsOf } from './tax-inputs.ts';
import { bookedYearBefore, movedIn, positionAt, wholeYear } from './years.ts';

const refuse = defineRefusals({
  neNotForCompany: () => ({
    sv: 'NE-bilagan är för enskilda firmor. Ett aktiebolag lämnar INK2.',
    en: 'The NE form is for sole traders. A limited company files INK2.',
  }),
  ink2NotForSoleTrader: () => ({
    sv: 'INK2 är för aktiebolag. En enskild firma lämnar NE-bilagan.',
    en: 'INK2 is for limited companies. A sole trader files the NE form.',
  }),
});

async function movedUnregistered(scope: Scope, company: Company, year: Period): Promise<Balances> {
  let moved: Balances = {};
  for (const span of registrationSpans(company, year, false)) {
    moved = addToBalances(moved, balanceList(await movedIn(scope, span)));
  }
  return moved;
}

/** Both pages, with last year's deduction for egenavgifter and its deficit carried in. */
export async function neFormOf(scope: Scope, period: Period): Promise<NeForm> {
  const company = await companyOf(scope);
  if (company.form !== 'sole') throw refuse.neNotForCompany();
  const year = await wholeYear(scope, period);
  const before = await bookedYearBefore(scope, year);
  return neForm({
    company,
    year,
    chart: await chartOf(scope),
    position: (await positionAt(scope, year, year.end)).position,
    unregistered: await movedUnregistered(scope, company, year),
    inputs: await taxInputsOf(scope, year),
    lastYear: before && (await neFormOf(scope, before)).pageTwo,
  });
}

/** INK2 with INK2R and INK2S, and the corporate tax to book. Last year's deficit is carried in. */
export async function ink2FormOf(scope: Scope, period: Period): Promise<Ink2Form> {
  if ((await companyOf(scope)).form !== 'ab') throw refuse.ink2NotForSoleTrader();
  const year = await wholeYear(scope, period);
  const before = await bookedYearBefore(scope, year);
  const { opening, position } = await positionAt(scope, year, year.end);
  return ink2Form({
    year,
    position,
    chart: await chartOf(scope),
    opening: opening.balances,
    inputs: await taxInputsOf(scope, year),
    lastYear: before && (await ink2FormOf(scope, before)).ink2s,
  });
}

/** The form that this kind of company files. */
export async function taxFormOf(scope: Scope, year: Period): Promise<TaxForm> {
  return (await companyOf(scope)).form === 'sole' ? neFormOf(scope, year) : ink2FormOf(scope, year);
}
