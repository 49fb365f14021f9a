import type { Period } from '../dates.ts';
import type { Row } from '../entry/row.ts';
import { isVatAccount } from '../vat/settlement.ts';
import { between, type Incoming } from './verification.ts';

const isEquity = ({ account }: Row): boolean => between(account, 2000, 2099);
const isYearsResult = ({ account }: Row): boolean => between(account, 8990, 8999);
const holdsResults = ({ account }: Row): boolean => [2010, 2019, 2091, 2098, 2099].includes(account);

const isAccrual = ({ account }: Row): boolean =>
  account === 1620 || between(account, 1700, 1799) || between(account, 2900, 2999);

/** Stock, depreciation, funds, tax and the year's result. */
const isAdjustment = ({ account }: Row): boolean =>
  between(account, 4900, 4999) || between(account, 7700, 7899) || between(account, 8800, 8999);

/** Money, an invoice or VAT makes it a business event, whatever else it holds. */
const isTrade = ({ account }: Row): boolean =>
  isVatAccount(account) ||
  between(account, 1500, 1599) ||
  between(account, 1900, 1999) ||
  between(account, 2440, 2449) ||
  between(account, 2011, 2018);

/**
 * The part that a verification plays in closing a year, if any. None of them is a sale or a purchase.
 * `accrualReversed` undoes last year's accruals on the first day.
 */
export function closingRole(
  { date, rows }: Incoming,
  year: Period,
): 'result' | 'yearEnd' | 'accrualReversed' | undefined {
  if (rows.every((row) => isEquity(row) || isYearsResult(row))) {
    return rows.some((row) => isYearsResult(row) || holdsResults(row)) ? 'result' : undefined;
  }
  if ((date !== year.end && date !== year.start) || rows.some(isTrade)) return undefined;
  if (date === year.end) return rows.some((row) => isAdjustment(row) || isAccrual(row)) ? 'yearEnd' : undefined;
  return rows.some(isAccrual) && rows.every((row) => isAccrual(row) || row.account >= 3000)
    ? 'accrualReversed'
    : undefined;
}
