import { type IsoDate, parseDate } from '@bookkeeping/ledger/dates';
import { fromDecimal, type Ore } from '@bookkeeping/ledger/money';
import { type Field, textAt } from './fields.ts';
import type { SieBalances, SieFile } from './file.ts';
import { refuse } from './refusals.ts';

export function readAmount(text: string, line: number): Ore {
  const amount = fromDecimal(text) ?? fromDecimal(text.replace(/^\+/, '').replace(/^(-?)\.(?=\d)/, '$10.'));
  if (amount === undefined) throw refuse.sieAmountInvalid(line, text);
  return amount;
}

/** Six digits could be a day or a month, so they are no date. */
export function readDate(text: string): IsoDate | undefined {
  return text.length >= 8 ? parseDate(text) : undefined;
}

function readYear(file: SieFile, fields: readonly Field[], line: number): void {
  const [first, last] = [textAt(fields, 2), textAt(fields, 3)];
  if (first === '' && last === '') return;
  const [index, start, end] = [Number(textAt(fields, 1)), readDate(first), readDate(last)];
  if (start && end && start <= end) file.years.push({ index, start, end });
  else if (index === 0) throw refuse.sieDateInvalid(line, start ? last : first);
}

function readBalance(balances: SieBalances, year: string, fields: readonly Field[], line: number): void {
  if (textAt(fields, 1) !== year) return;
  const account = textAt(fields, 2);
  balances.set(account, (balances.get(account) ?? 0) + readAmount(textAt(fields, 3), line));
}

/** Takes in a record that stands outside the verifications. Unknown labels are passed over, as the format asks. */
export function readRecord(file: SieFile, label: string, fields: readonly Field[], line: number): void {
  const first = textAt(fields, 1);
  switch (label) {
    case '#FLAGGA':
      file.flagged = first === '1';
      break;
    case '#PROGRAM':
      file.program = first;
      break;
    case '#SIETYP':
      file.type = Number.parseInt(first, 10) || 1;
      break;
    case '#FNAMN':
      file.companyName = first;
      break;
    case '#ORGNR':
      file.orgNumber = first;
      break;
    case '#FTYP':
      file.companyType = first.toUpperCase();
      break;
    case '#ADRESS':
      file.address = [1, 2, 3, 4].map((index) => textAt(fields, index));
      break;
    case '#VALUTA':
      file.currency = first.toUpperCase() || 'SEK';
      break;
    case '#RAR':
      readYear(file, fields, line);
      break;
    case '#KONTO':
      file.accountNames.set(first, textAt(fields, 2));
      break;
    case '#KTYP':
      file.accountTypes.set(first, textAt(fields, 2).toUpperCase());
      break;
    case '#IB':
      readBalance(file.opening, '0', fields, line);
      break;
    case '#UB':
      readBalance(file.closing, '0', fields, line);
      readBalance(file.closingBefore, '-1', fields, line);
      break;
    case '#RES':
      readBalance(file.results, '0', fields, line);
      break;
  }
}
