import * as fc from 'fast-check';
import { expect, test } from 'vitest';
import { posting, YEAR_2026 } from '../../../../test-support/books.ts';
import { byAccount, byBox, context, inCurrency, purchase } from '../../../../test-support/proposals.ts';
import { NO_FIELDS } from '../document-fields.ts';
import { reversalOf } from '../entry/correction.ts';
import type { Verification } from '../entry/posting.ts';
import { difference } from '../entry/row.ts';
import { sum } from '../money.ts';
import { TEMPLATES, templateForm } from '../template/templates.ts';
import { vatInside } from '../vat/rates.ts';
import { searchCategories } from './categories.ts';
import { PURCHASE_CATEGORIES } from './category-table.ts';
import { editEvent } from './edit.ts';
import type { EventForm, Form } from './form.ts';
import { formFromDocument } from './from-document.ts';
import { guessCategory } from './guess.ts';
import type { ProposalContext } from './proposal.ts';
import { propose } from './propose.ts';
import { TREATMENTS } from './treatments.ts';

const receipt = purchase(12500, { 25: 2500 });
const reasons = (form: Form, more: Partial<ProposalContext> = {}) => {
  const { blockers, warnings } = propose(form, context({}, more));
  return [...blockers, ...warnings].map(({ reason }) => reason);
};
const booked = (more = {}) =>
  ({
    ...posting('2026-03-04', { 6110: 10000, 2641: 2500, 1930: -12500 }, more),
    label: '1',
    year: YEAR_2026,
  }) as Verification;

test.each<[string, Form, Partial<ProposalContext>?]>([
  ['noTotal', { ...receipt, total: null }],
  ['dateInvalid', { ...receipt, date: null }],
  ['yearClosed', receipt, { years: [{ ...YEAR_2026, closed: true }] }],
  ['vatTooLarge', purchase(12500, { 25: 12500 })],
  ['splitTooLarge', { ...receipt, splits: [{ amount: 20000 }] }],
  ['notBookable', { ...receipt, hints: { kind: 'reminder' } }],
  [
    'unbalanced',
    {
      ...receipt,
      rows: [
        { account: 6110, amount: 12501 },
        { account: 1930, amount: -12500 },
      ],
    },
  ],
  ['inputMissing', templateForm('bankFee', '2026-03-04')],
  ['duplicate', receipt, { nearby: [booked()] }],
  ['futureDate', receipt, { today: '2026-03-03' }],
  ['filedPeriod', receipt, { filedPeriods: [{ start: '2026-01-01', end: '2026-03-31' }] }],
  ['vatAmount', purchase(125000, { 25: 2500 })],
  ['vatRate', purchase(11900, { 19: 1900 })],
  ['vatDate', purchase(11200, { 12: 1200 }, { category: 'resaleFood', date: '2026-04-01' })],
  ['largeReceipt', purchase(400100, { 25: 80020 }, { hints: { kind: 'receipt' } })],
])('says %s', (reason, form, more) => expect(reasons(form, more)).toEqual([reason]));

test('another invoice number, or another vendor on another day, is no duplicate', () => {
  expect(
    reasons({ ...receipt, invoiceNumber: '2' }, { nearby: [booked({ details: { invoiceNumber: '1' } })] }),
  ).toEqual([]);
  expect(reasons({ ...receipt, counterparty: 'Annan', date: '2026-03-05' }, { nearby: [booked()] })).toEqual([]);
});

test('a date outside the years offers its year', () => {
  const { blockers, yearToCreate } = propose({ ...receipt, date: '2025-05-05' }, context());
  expect([blockers[0]?.reason, yearToCreate]).toEqual(['noYear', { start: '2025-01-01', end: '2025-12-31' }]);
});

test('edited rows give way to a new amount, but not to a new name', () => {
  const edited = { ...receipt, rows: booked().rows };
  expect(editEvent(edited, { counterparty: 'Annan' }).rows).toBe(edited.rows);
  expect(editEvent(edited, { total: 25000 }).rows).toBeUndefined();
});

test('the firm’s own number on a supplier’s invoice makes no sale', () => {
  const fields = { ...NO_FIELDS, vendor: 'Leverantören AB', vatNumber: 'SE556000017501' };
  expect(formFromDocument(fields, context())).toMatchObject({ direction: 'purchase', vatNumber: undefined });
  const own = { ...NO_FIELDS, vendor: 'EXEMPELBOLAGET', buyer: 'Kunden AB' };
  expect(formFromDocument(own, context())).toMatchObject({ direction: 'sale', counterparty: 'Kunden AB' });
});

test.each([
  ['bensin', 'fuel'],
  ['tågbiljetten', 'tickets'],
  ['LUNCH', 'meal'],
  ['laptop', 'computer'],
  ['6110', 'office'],
  ['stamps', 'postage'],
])('searching for %s finds %s first', (query, id) => expect(searchCategories('purchase', query)[0]?.id).toBe(id));

test.each<[string, string[], string | undefined]>([
  ['Circle K Sverige AB', [], 'fuel'],
  ['Uber Eats', [], 'meal'],
  ['Maxi Bygg', [], undefined],
  ['Okänd', ['Kopieringspapper A4', 'Toner svart'], 'office'],
])('guesses for %s', (vendor, items, id) => expect(guessCategory(vendor, items)).toBe(id));

test('every category and template books on accounts that exist', () => {
  const { chart } = context();
  const accounts = PURCHASE_CATEGORIES.flatMap(({ account, assetAccount, accountAbroad }) => [
    account,
    assetAccount,
    accountAbroad,
  ]);
  for (const { id, form, inputs } of TEMPLATES) {
    const values = Object.fromEntries(inputs.map((input, index) => [input.id, index === 0 ? 1000000 : 10000]));
    const { rows, blockers } = propose(templateForm(id, '2026-03-04', values), context(form && { form }));
    expect(blockers, id).toEqual([]);
    accounts.push(...rows.map(({ account }) => account));
  }
  expect(accounts.filter((account) => account && !chart.has(account))).toEqual([]);
});

const maybe = <Value>(values: fc.Arbitrary<Value>) => fc.option(values, { nil: undefined, freq: 2 });
const ore = fc.integer({ min: 1, max: 9_000_000 });
const category = fc.constantFrom(...PURCHASE_CATEGORIES.map(({ id }) => id));

const events = fc
  .record({
    direction: fc.constantFrom('purchase' as const, 'sale' as const),
    grosses: fc.dictionary(fc.constantFrom('25', '12', '6', '0'), ore, { minKeys: 1 }),
    sign: fc.constantFrom(1, 1, -1),
    treatment: maybe(fc.constantFrom(...TREATMENTS.purchase, ...TREATMENTS.sale)),
    foreign: maybe(fc.integer({ min: 1, max: 200000 }).map((rate) => inCurrency('EUR', String(rate / 10000)))),
    more: fc.record({
      category,
      paidSek: maybe(ore),
      persons: maybe(fc.integer({ min: 1, max: 9 })),
      rounding: maybe(fc.integer({ min: -49, max: 50 })),
      payer: fc.constantFrom('firm' as const, 'private' as const, 'unpaid' as const),
      splits: fc.array(
        fc.record({ category, amount: fc.integer({ min: 1, max: 50000 }), vatRate: maybe(fc.constantFrom(25, 12)) }),
        { maxLength: 2 },
      ),
    }),
  })
  .map(({ grosses, sign, foreign, more, ...rest }): EventForm => {
    const vat = Object.entries(grosses).map(([rate, gross]) => [rate, sign * vatInside(gross, Number(rate))]);
    const total = sign * sum(Object.values(grosses)) + (more.rounding ?? 0);
    return purchase(total, Object.fromEntries(vat), { ...rest, ...more, ...foreign, vatNumber: 'DE399817265' });
  });

const templates = fc.constantFrom(...TEMPLATES).chain(({ id, inputs }) => {
  const values = inputs.map(({ id, options }) => [
    id,
    options ? fc.constantFrom(...options.map(({ value }) => value)) : maybe(ore),
  ]);
  return fc
    .record(Object.fromEntries(values))
    .map((given) => templateForm(id, '2026-03-04', given as Record<string, number>));
});

const companies = fc.record({ form: fc.constantFrom('ab' as const, 'sole' as const), vatRegistered: fc.boolean() });

test('every proposal balances in whole öre, and its reversal cancels it in every account and box', () => {
  let withRows = 0;
  fc.assert(
    fc.property(fc.oneof(events, events, templates), companies, (form, company) => {
      const { rows, blockers } = propose(form, context(company));
      expect(rows.length > 0 || blockers.length > 0).toBe(true);
      expect(difference(rows)).toBe(0);
      expect(rows.every(({ amount }) => Number.isInteger(amount))).toBe(true);
      const both = [...rows, ...reversalOf(booked({ rows }), 'reversal', '2026-03-04').rows];
      expect([byAccount(both), byBox(both)]).toEqual([{}, {}]);
      withRows += Number(rows.length > 0);
    }),
    { numRuns: 1500 },
  );
  expect(withRows).toBeGreaterThan(750);
});

test('öre rounding and exchange differences never hide a part of the price, and no more VAT is deducted than printed', () => {
  fc.assert(
    fc.property(events, companies, (form, company) => {
      const { rows, treatment } = propose({ ...form, paidSek: undefined }, context(company));
      const { 3740: rounding = 0, 3960: gain, 7960: loss, 2641: deducted = 0 } = byAccount(rows);
      expect([Math.abs(rounding) < 100, gain, loss]).toEqual([true, undefined, undefined]);
      const printed = treatment === 'swedish-vat' ? sum(form.vatLines.map(({ amount }) => amount ?? 0)) : 0;
      if (form.currency === 'SEK') expect(Math.abs(deducted)).toBeLessThanOrEqual(Math.abs(printed));
    }),
    { numRuns: 1000 },
  );
});
