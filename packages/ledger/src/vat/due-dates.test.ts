import { expect, test } from 'vitest';
import { incomeTaxDue } from '../tax/due-dates.ts';
import { workingDayFrom } from '../tax/working-days.ts';
import { ecSalesDue, vatDue } from './due-dates.ts';

test.each([
  ['month', '2026-11-30', 'ab', {}, '2027-01-18'],
  ['quarter', '2026-12-31', 'ab', {}, '2027-02-12'],
  ['quarter', '2026-06-30', 'sole', {}, '2026-08-17'],
  ['year', '2026-12-31', 'sole', {}, '2027-05-12'],
  ['year', '2026-12-31', 'ab', {}, '2027-08-17'],
  ['year', '2026-12-31', 'sole', { 22: 100 }, '2027-02-26'],
  ['year', '2026-10-31', 'ab', { 35: 100 }, '2026-12-28'],
  ['year', '2026-04-30', 'ab', {}, '2026-12-14'],
  ['year', '2026-06-30', 'ab', {}, '2027-01-18'],
  ['year', '2026-08-31', 'ab', { 40: 100 }, '2027-04-12'],
] as const)('VAT for a %s ending %s (%s, %o) is due %s', (length, end, form, sums, due) => {
  expect(vatDue({ start: '2026-01-01', end, length }, form, sums)).toBe(due);
});

test.each([
  ['2027-03-26', '2027-03-30'],
  ['2026-04-03', '2026-04-07'],
  ['2038-04-23', '2038-04-27'],
  ['2026-05-14', '2026-05-15'],
  ['2027-06-25', '2027-06-28'],
  ['2026-12-24', '2026-12-28'],
  ['2026-12-31', '2027-01-04'],
  ['2027-01-06', '2027-01-07'],
  ['2027-05-17', '2027-05-17'],
])('a deadline on %s falls on %s', (date, moved) => {
  expect(workingDayFrom(date)).toBe(moved);
});

test('the other filings have their own days', () => {
  expect(ecSalesDue({ start: '2026-11-01', end: '2026-11-30' })).toBe('2026-12-28');
  expect(incomeTaxDue({ start: '2026-01-01', end: '2026-12-31' }, 'sole')).toBe('2027-05-03');
  expect(incomeTaxDue({ start: '2025-07-01', end: '2026-06-30' }, 'ab')).toBe('2027-01-15');
});
