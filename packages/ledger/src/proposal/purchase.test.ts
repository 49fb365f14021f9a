import { describe, expect, test } from 'vitest';
import { byAccount, byBox, context, inCurrency, purchase } from '../../../../test-support/proposals.ts';
import type { EventForm } from './form.ts';
import { propose } from './propose.ts';

const rowsOf = (form: EventForm, company = {}) => byAccount(propose(form, context(company)).rows);

describe('in Sweden', () => {
  test('a plain receipt', () => {
    const { lead, rows, blockers, warnings, treatment } = propose(purchase(12500, { 25: 2500 }), context());
    expect(lead.sv.replaceAll('\u00a0', ' ')).toBe(
      '125,00 kr hos Kontorsbolaget, kontorsmaterial, varav moms 25,00 kr',
    );
    expect(byAccount(rows)).toEqual({ 6110: 10000, 2641: 2500, 1930: -12500 });
    expect([treatment, blockers, warnings]).toEqual(['swedish-vat', [], []]);
  });

  test.each<[string, EventForm, Record<number, number>]>([
    [
      'only a rate',
      purchase(12500, {}, { vatLines: [{ rate: 25, amount: null }] }),
      { 6110: 10000, 2641: 2500, 1930: -12500 },
    ],
    ['the printed VAT wins', purchase(12500, { 25: 2497 }), { 6110: 10003, 2641: 2497, 1930: -12500 }],
    [
      'öre rounding',
      purchase(87900, {}, { vatLines: [{ rate: 25, amount: 17573, net: 70290 }] }),
      { 6110: 70290, 2641: 17573, 3740: 37, 1930: -87900 },
    ],
    ['a return with unsigned VAT', purchase(-12500, { 25: 2500 }), { 6110: -10000, 2641: -2500, 1930: 12500 }],
    ['a card slip', purchase(12500), { 6110: 12500, 1930: -12500 }],
    ['paid privately', purchase(12500, { 25: 2500 }, { payer: 'private' }), { 6110: 10000, 2641: 2500, 2893: -12500 }],
    [
      'car leasing',
      purchase(500000, { 25: 100000 }, { category: 'carLease' }),
      { 5615: 450000, 2641: 50000, 1930: -500000 },
    ],
    [
      'car leasing by its account',
      purchase(500000, { 25: 100000 }, { account: 5615 }),
      { 5615: 450000, 2641: 50000, 1930: -500000 },
    ],
    ['a car', purchase(25000000, { 25: 5000000 }, { category: 'car' }), { 1226: 25000000, 1930: -25000000 }],
    [
      'a dinner for four',
      purchase(279200, { 12: 19200, 25: 20000 }, { category: 'meal', persons: 4 }),
      { 6072: 259600, 2641: 19600, 1930: -279200 },
    ],
    [
      'a tip has no VAT',
      purchase(25000, { 12: 2400 }, { category: 'meal', tip: 2600 }),
      { 6072: 22600, 2641: 2400, 1930: -25000 },
    ],
    [
      'refreshments above 60 kr each',
      purchase(22400, { 12: 2400 }, { category: 'refreshments' }),
      { 6071: 12000, 6072: 8000, 2641: 2400, 1930: -22400 },
    ],
    [
      'just below the equipment limit',
      purchase(3699999, { 25: 740000 }, { category: 'computer' }),
      { 5410: 2959999, 2641: 740000, 1930: -3699999 },
    ],
    [
      'at the equipment limit',
      purchase(3700000, { 25: 740000 }, { category: 'computer' }),
      { 1224: 2960000, 2641: 740000, 1930: -3700000 },
    ],
    [
      'short-lived equipment',
      purchase(3700000, { 25: 740000 }, { category: 'computer', shortLived: true }),
      { 5410: 2960000, 2641: 740000, 1930: -3700000 },
    ],
  ])('%s', (_, form, expected) => expect(rowsOf(form)).toEqual(expected));

  test('a private part takes its VAT with it', () => {
    const form = purchase(12500, { 25: 2500 }, { splits: [{ category: 'private', amount: 2500 }] });
    expect(rowsOf(form, { form: 'sole' })).toEqual({ 6110: 8000, 2641: 2000, 2013: 2500, 1930: -12500 });
    expect(rowsOf({ ...form, payer: 'private' }, { form: 'sole' })).toEqual({
      6110: 8000,
      2641: 2000,
      2013: 2500,
      2018: -12500,
    });
  });

  test('equipment is tagged', () => {
    expect(propose(purchase(5000000, { 25: 1000000 }, { category: 'equipment' }), context()).tags).toEqual([
      'equipment',
    ]);
  });

  test('without registration on the day, the VAT is a cost', () => {
    const company = { vatRegistered: false, vatChanges: [{ from: '2026-06-01', registered: true }] };
    expect(rowsOf(purchase(12500, { 25: 2500 }), company)).toEqual({ 6110: 12500, 1930: -12500 });
    expect(rowsOf(purchase(12500, { 25: 2500 }, { date: '2026-06-01' }), company)[2641]).toBe(2500);
  });
});

describe('from abroad', () => {
  const abroad = (country: string, category: string, more: Partial<EventForm> = {}) =>
    purchase(80000, {}, { country, category, ...more });
  const swedishVat = { vatLines: [{ rate: 25, amount: 16000 }] };
  const germanVat = { ...inCurrency('EUR', '1'), vatLines: [{ rate: 19, amount: 12773 }] };

  test.each<[string, EventForm, number, Record<string, number>]>([
    ['non-eu-service', abroad('US', 'software'), 4531, { 22: 80000, 30: 20000, 48: 20000 }],
    ['eu-service', abroad('IE', 'software'), 4535, { 21: 80000, 30: 20000, 48: 20000 }],
    ['eu-service', abroad('DE', 'software', germanVat), 4535, { 21: 80000, 30: 20000, 48: 20000 }],
    ['eu-service', abroad('IE', 'software', { account: 5420 }), 5420, { 21: 80000, 30: 20000, 48: 20000 }],
    ['eu-goods', abroad('DE', 'resale'), 4075, { 20: 80000, 30: 20000, 48: 20000 }],
    ['eu-goods', abroad('DE', 'materials'), 4515, { 20: 80000, 30: 20000, 48: 20000 }],
    ['eu-goods', abroad('NL', 'resaleFood'), 4076, { 20: 80000, 31: 9600, 48: 9600 }],
    ['eu-goods', abroad('NL', 'resaleFood', { date: '2026-04-01' }), 4077, { 20: 80000, 32: 4800, 48: 4800 }],
    ['import', abroad('CN', 'resale'), 4000, {}],
    ['oss', abroad('IE', 'software', swedishVat), 4535, { 21: 80000, 30: 20000, 48: 20000 }],
    [
      'oss',
      abroad('US', 'software', { ...swedishVat, vatNumber: 'EU372000041' }),
      4531,
      { 22: 80000, 30: 20000, 48: 20000 },
    ],
    ['foreign-vat', abroad('DE', 'hotel', germanVat), 5832, {}],
    ['foreign-vat', abroad('DK', 'office', { ...swedishVat, ...inCurrency('DKK', '1') }), 6110, {}],
    ['no-vat', abroad('IE', 'tickets'), 5810, {}],
    [
      'domestic-reverse-charge',
      abroad('SE', 'subcontractor', { hints: { reverseCharge: true } }),
      4425,
      { 24: 80000, 30: 20000, 48: 20000 },
    ],
  ])('%s: %#', (treatment, form, account, boxes) => {
    const proposal = propose(form, context());
    expect([proposal.treatment, byAccount(proposal.rows)[account], byBox(proposal.rows)]).toEqual([
      treatment,
      80000,
      boxes,
    ]);
  });

  test('without registration, the VAT on a service is owed and not deducted', () => {
    const { rows } = propose(abroad('US', 'software'), context({ vatRegistered: false }));
    expect(byAccount(rows)).toEqual({ 4531: 80000, 5420: 20000, 2614: -20000, 1930: -80000 });
    expect(byBox(rows)).toEqual({ 22: 80000, 30: 20000 });
  });

  test('a machine from the EU is an asset, and its base still lies on an account with the box', () => {
    const { rows } = propose(abroad('DE', 'equipment', { total: 5000000 }), context());
    expect(byAccount(rows)).toMatchObject({ 1220: 5000000, 4515: 5000000, 4000: -5000000 });
    expect(byBox(rows)).toEqual({ 20: 5000000, 30: 1250000, 48: 1250000 });
  });

  test('12,50 EUR at 10,806 is 135,08', () => {
    expect(rowsOf(purchase(1250, {}, inCurrency('EUR', '10.806')))[1930]).toBe(-13508);
  });

  test('60,00 EUR cannot be approved with no rate, a rate of zero, or the rate of another day or currency', () => {
    const fetched = { currency: 'EUR', rate: '11', manual: false, forDate: '2026-03-04' };
    const blockers = (rate?: EventForm['rate']) =>
      propose(purchase(6000, {}, { currency: 'EUR', rate }), context()).blockers.map(({ reason }) => reason);
    for (const rate of [
      undefined,
      { ...fetched, rate: '0' },
      { ...fetched, forDate: '2026-03-05' },
      { ...fetched, currency: 'USD' },
    ]) {
      expect(blockers(rate)).toEqual(['noRate']);
    }
    expect(blockers(fetched)).toEqual([]);
  });

  test('what the bank took leaves the VAT base alone, and is the cost where there is no base', () => {
    const paid = { ...inCurrency('USD', '10'), total: 10000, paidSek: 102000 };
    expect(rowsOf(abroad('US', 'software', paid))).toEqual({
      4531: 100000,
      2645: 25000,
      2614: -25000,
      7960: 2000,
      1930: -102000,
    });
    expect(rowsOf(abroad('US', 'hotel', { ...paid, rate: undefined }))).toEqual({ 5832: 102000, 1930: -102000 });
  });
});
