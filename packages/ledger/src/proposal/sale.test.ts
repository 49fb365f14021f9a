import { expect, test } from 'vitest';
import { byAccount, byBox, context, sale } from '../../../../test-support/proposals.ts';
import type { EventForm } from './form.ts';
import { propose } from './propose.ts';

const goods = { category: 'soldGoods' };

test.each<[string, EventForm, Record<number, number>, Record<string, number>]>([
  ['sale-domestic', sale(125000, { 25: 25000 }), { 3001: -100000, 2611: -25000 }, { '05': 100000, 10: 25000 }],
  [
    'sale-domestic',
    sale(231000, { 25: 25000, 6: 6000 }),
    { 3001: -100000, 3003: -100000, 2611: -25000, 2631: -6000 },
    { '05': 200000, 10: 25000, 12: 6000 },
  ],
  ['sale-domestic', sale(87900, { 25: 17573 }), { 3001: -70292, 2611: -17573, 3740: -35 }, { '05': 70292, 10: 17573 }],
  ['sale-exempt', sale(100000), { 3004: -100000 }, { 42: 100000 }],
  ['sale-eu-service', sale(100000, {}, { vatNumber: 'DE399817265' }), { 3308: -100000 }, { 39: 100000 }],
  ['sale-eu-goods', sale(100000, {}, { ...goods, vatNumber: 'DK49972628' }), { 3108: -100000 }, { 35: 100000 }],
  ['sale-export', sale(100000, {}, { ...goods, country: 'NO' }), { 3105: -100000 }, { 36: 100000 }],
  ['sale-non-eu-service', sale(100000, {}, { country: 'US' }), { 3305: -100000 }, { 40: 100000 }],
  ['sale-reverse-charge', sale(100000, {}, { hints: { reverseCharge: true } }), { 3231: -100000 }, { 41: 100000 }],
  ['sale-oss', sale(119000, { 19: 19000 }, { ...goods, treatment: 'sale-oss' }), { 3100: -100000, 2670: -19000 }, {}],
])('%s: %#', (treatment, form, accounts, boxes) => {
  const { rows, blockers, ...proposal } = propose(form, context());
  expect([proposal.treatment, blockers]).toEqual([treatment, []]);
  expect([byAccount(rows), byBox(rows)]).toEqual([{ 1930: form.total, ...accounts }, boxes]);
});

test('an EU sale needs the buyer’s number, and carries it', () => {
  const form = sale(100000, {}, { treatment: 'sale-eu-service' });
  expect(propose(form, context()).blockers[0]?.reason).toBe('noBuyerVatNumber');
  expect(propose({ ...form, vatNumber: 'de 399 817 265' }, context()).rows[1]?.euCustomerVat).toBe('DE399817265');
});

test('a firm without registration reports nothing', () => {
  const { rows, warnings } = propose(sale(100000), context({ vatRegistered: false }));
  expect([byBox(rows), warnings]).toEqual([{}, []]);
});

test('the cash method keeps an unpaid invoice, but not one to the EU', () => {
  const kept = (form: EventForm) => propose({ ...form, payer: 'unpaid' }, context({ method: 'cash' })).invoice?.kept;
  expect([kept(sale(125000, { 25: 25000 })), kept(sale(100000, {}, { vatNumber: 'DE399817265' }))]).toEqual([
    true,
    false,
  ]);
});
