import { type Balances, balanceList } from '@bookkeeping/ledger/balances';
import { type AccountType, isBalanceAccount } from '@bookkeeping/ledger/chart/account';
import type { Chart } from '@bookkeeping/ledger/chart/chart';
import type { Company } from '@bookkeeping/ledger/company';
import { type IsoDate, type Period, swedishDate } from '@bookkeeping/ledger/dates';
import type { Verification } from '@bookkeeping/ledger/entry/posting';
import { formatIdentityNumber } from '@bookkeeping/ledger/identity';
import { textWithBuyer, textWithCounterparty } from '@bookkeeping/ledger/imported/texts';
import { toDecimal } from '@bookkeeping/ledger/money';
import iconv from 'iconv-lite';
import { OWN_PROGRAM } from './file.ts';
import { quote } from './quote.ts';

export interface ExportedYear {
  readonly period: Period;
  readonly opening: Balances;
  /** Result accounts included. */
  readonly closing: Balances;
}

export interface SieExport {
  readonly company: Company;
  readonly chart: Chart;
  readonly today: IsoDate;
  /** The file's year, then the one before if the books have it. */
  readonly years: readonly ExportedYear[];
  readonly verifications: readonly Verification[];
}

const WRITER_VERSION = '1.0';
/** Readers tell the encoding from the letters, so even the smallest file gets enough of them. */
const ABOUT = 'Bokföring för ett räkenskapsår, med ingående och utgående balanser för alla använda konton';
const TYPE_CODES: Record<AccountType, string> = { asset: 'T', liability: 'S', equity: 'S', income: 'I', expense: 'K' };

const day = (date: IsoDate): string => date.replaceAll('-', '');

function identification({ company, today, years }: SieExport): string[] {
  const { contact = '', street = '', postalCode = '', town = '', phone = '', orgNumber } = company;
  const address = [contact, street, `${postalCode} ${town}`.trim(), phone];
  return [
    '#FLAGGA 0',
    `#PROGRAM ${quote(OWN_PROGRAM)} ${WRITER_VERSION}`,
    '#FORMAT PC8',
    `#GEN ${day(today)}`,
    '#SIETYP 4',
    `#PROSA ${quote(ABOUT)}`,
    `#FTYP ${company.form === 'sole' ? 'E' : 'AB'}`,
    ...(orgNumber ? [`#ORGNR ${formatIdentityNumber(orgNumber)}`] : []),
    ...(address.some(Boolean) ? [`#ADRESS ${address.map(quote).join(' ')}`] : []),
    `#FNAMN ${quote(company.name)}`,
    ...years.map(({ period }, back) => `#RAR ${0 - back} ${day(period.start)} ${day(period.end)}`),
    '#KPTYP EUBAS97',
    '#VALUTA SEK',
  ];
}

function chartLines({ chart, years, verifications }: SieExport): string[] {
  const used = new Set(years.flatMap(({ opening, closing }) => Object.keys({ ...opening, ...closing }).map(Number)));
  for (const { rows } of verifications) for (const { account } of rows) used.add(account);
  return [...used]
    .sort((one, other) => one - other)
    .map((number) => chart.account(number))
    .flatMap(({ number, name, type }) => [`#KONTO ${number} ${quote(name)}`, `#KTYP ${number} ${TYPE_CODES[type]}`]);
}

function balanceLines({ opening, closing }: ExportedYear, back: number): string[] {
  const lines = (label: string, balances: Balances, onBalanceSheet: boolean): string[] =>
    balanceList(balances)
      .filter(({ account }) => isBalanceAccount(account) === onBalanceSheet)
      .map(({ account, amount }) => `${label} ${0 - back} ${account} ${toDecimal(amount)}`);
  // An account that has been emptied says so, or a reader could take the file for one without closing balances.
  const emptied = Object.fromEntries(Object.keys(opening).map((account) => [account, 0]));
  return [
    ...lines('#IB', opening, true),
    ...lines('#UB', { ...emptied, ...closing }, true),
    ...lines('#RES', closing, false),
  ];
}

function verificationLines(verification: Verification, registeredOn: IsoDate): string {
  const { series, number, date, rows } = verification;
  const text = quote(textWithCounterparty(verification));
  let lines = `#VER ${series} ${number} ${day(date)} ${text} ${day(registeredOn)}\r\n{\r\n`;
  for (const row of rows) {
    const rowText = textWithBuyer(row);
    lines += `   #TRANS ${row.account} {} ${toDecimal(row.amount)}${rowText && ` ${day(date)} ${quote(rowText)}`}\r\n`;
  }
  return `${lines}}`;
}

/** One fiscal year as SIE 4E. */
export function writeSie(books: SieExport): Uint8Array {
  const days = new Map<string, IsoDate>();
  const registeredOn = ({ origin, registeredAt }: Verification): IsoDate => {
    const own = days.get(registeredAt) ?? swedishDate(new Date(registeredAt));
    days.set(registeredAt, own);
    return origin?.registeredOn ?? own;
  };
  const verifications = [...books.verifications]
    .sort((one, other) =>
      one.series === other.series ? one.number - other.number : one.series < other.series ? -1 : 1,
    )
    .map((verification) => verificationLines(verification, registeredOn(verification)));
  const lines = [
    ...identification(books),
    ...chartLines(books),
    ...books.years.flatMap(balanceLines),
    ...verifications,
  ];
  return iconv.encode(`${lines.join('\r\n')}\r\n`, 'cp437');
}
