import { type AccountSettings, isAccountNumber } from '@bookkeeping/ledger/chart/account';
import type { Company } from '@bookkeeping/ledger/company';
import { type Period, parseDate } from '@bookkeeping/ledger/dates';
import { isVatBox } from '@bookkeeping/ledger/vat/boxes';
import type { ImportChoices } from '@bookkeeping/workflows/sie/choices';

export interface ChoiceOptions
  extends Partial<Pick<Company, 'form' | 'method' | 'vatPeriod'>>,
    Pick<ImportChoices, 'opening' | 'startAfter' | 'correctChanged' | 'sameCompany'> {
  readonly year?: string;
  readonly account?: readonly string[];
  readonly vatBox?: readonly string[];
}

function parseYear(text: string): Period {
  const [start, end] = (/^\d{4}$/.test(text) ? [`${text}-01-01`, `${text}-12-31`] : text.split('..')).map(parseDate);
  if (!start || !end || start > end) throw new Error('Give --year as 2026 or as 2025-07-01..2026-06-30.');
  return { start, end };
}

function parseMapping(text: string): [string, number] {
  const at = text.lastIndexOf('=');
  const number = Number(text.slice(at + 1));
  if (at === -1 || !isAccountNumber(number)) throw new Error('Give --account as FEL=2999, with four digits.');
  return [text.slice(0, at), number];
}

function parseVatBox(text: string): [string, AccountSettings] {
  const [account = '', given = ''] = text.split('=');
  const box = given.padStart(2, '0');
  if (!isAccountNumber(Number(account)) || !(box === 'none' || isVatBox(box))) {
    throw new Error('Give --vat-box as 3045=40 or 3045=none, with a box of the VAT return.');
  }
  return [account, { vatBox: box === 'none' ? null : box }];
}

export function choicesOf(options: ChoiceOptions): ImportChoices {
  const { form, method, vatPeriod, year, account = [], vatBox = [] } = options;
  const { opening, startAfter, correctChanged, sameCompany } = options;
  return {
    company: { form, method, vatPeriod },
    year: year === undefined ? undefined : parseYear(year),
    accountMap: Object.fromEntries(account.map(parseMapping)),
    accounts: Object.fromEntries(vatBox.map(parseVatBox)),
    opening,
    startAfter,
    correctChanged,
    sameCompany,
  };
}
