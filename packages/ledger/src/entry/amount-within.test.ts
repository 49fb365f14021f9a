import { expect, test } from 'vitest';
import { posting } from '../../../../test-support/books.ts';
import { amountWithin } from './amount-within.ts';

const sale = posting('2026-03-04', { 1930: 12500, 3001: -10000, 2611: -2500 });

test('a list behind a figure shows each verification’s part of that figure', () => {
  expect(amountWithin(sale, {})).toBe(12500);
  expect(amountWithin(sale, { accounts: [3001, 3002] })).toBe(-10000);
  expect(amountWithin(sale, { vatBoxes: ['10'] })).toBe(2500);
});

test('a row’s own VAT base counts in its box', () => {
  const rows = [{ account: 3973, amount: -2000, vatBox: '05', vatBase: -10000 }];
  expect(amountWithin({ ...sale, rows }, { vatBoxes: ['05'] })).toBe(10000);
});
