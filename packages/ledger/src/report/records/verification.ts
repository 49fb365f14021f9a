import type { Chart } from '../../chart/chart.ts';
import type { ForeignAmount } from '../../entry/details.ts';
import { postingAmount, type Verification } from '../../entry/posting.ts';
import { totalDebit } from '../../entry/row.ts';
import { yearName } from '../../fiscal-year.ts';
import { formatMoney } from '../../money.ts';
import type { Phrase } from '../../phrase.ts';
import type { Report, ReportColumn, ReportLine, ReportNote, ReportSection, Wording } from '../report.ts';
import { COLUMNS, debitAndCredit, FACT_COLUMNS, factLines, SUM } from './columns.ts';
import { PRELIMINARY, rowText } from './journal.ts';
import { correctionLinks, type Linked } from './links.ts';
import { swedishTime } from './time.ts';

export interface OriginalFacts {
  /** Absent while the file is not on this device. */
  readonly name?: string;
  readonly hash: string;
  /** How it is shown, or why it is not. */
  readonly remark: Phrase;
}

export interface VerificationFacts {
  readonly verification: Verification;
  /** The code of the device that gave the number. */
  readonly seriesCode: string;
  readonly chart: Chart;
  readonly linked: Linked;
  readonly originals: readonly OriginalFacts[];
}

const ROW_COLUMNS: readonly ReportColumn[] = [
  COLUMNS.account,
  COLUMNS.name,
  { heading: { sv: 'Momsruta', en: 'VAT box' }, kind: 'code' },
  COLUMNS.debit,
  COLUMNS.credit,
];

function rateText({ currency, rate, rateDate, manual }: ForeignAmount): Phrase {
  const price = `${rate.replace('.', ',')} SEK/${currency}`;
  if (manual || !rateDate) return { sv: `${price}, angiven för hand`, en: `${price}, entered by hand` };
  return { sv: `${price}, Riksbankens kurs ${rateDate}`, en: `${price}, the Riksbank’s rate on ${rateDate}` };
}

/** What BFL 5:7 asks a verification to show. */
function facts({ verification, seriesCode }: VerificationFacts): ReportLine[] {
  const { series, number, year, origin, details, otherNumbers } = verification;
  const foreign = details?.foreign;
  return factLines([
    [{ sv: 'Avser', en: 'Concerns' }, verification.text],
    [{ sv: 'Motpart', en: 'Counterparty' }, verification.counterparty || '–'],
    [{ sv: 'Belopp', en: 'Amount' }, formatMoney(postingAmount(verification))],
    [{ sv: 'I utländsk valuta', en: 'In foreign currency' }, foreign && formatMoney(foreign.amount, foreign.currency)],
    [{ sv: 'Växelkurs', en: 'Exchange rate' }, foreign && rateText(foreign)],
    [{ sv: 'Händelsens datum', en: 'Date of the event' }, verification.date],
    [{ sv: 'Registrerad', en: 'Registered' }, swedishTime(new Date(verification.registeredAt))],
    [{ sv: 'Registrerad av', en: 'Registered by' }, verification.registeredBy],
    [{ sv: 'Räkenskapsår', en: 'Fiscal year' }, yearName(year)],
    [{ sv: 'Serie och nummer', en: 'Series and number' }, `${series} ${number}`],
    [{ sv: 'Seriekod', en: 'Series code' }, seriesCode],
    [{ sv: 'Har även nummer', en: 'Also numbered' }, otherNumbers?.map(({ label }) => label).join(', ') || undefined],
    [
      { sv: 'Nummer i förra programmet', en: 'Number in the earlier program' },
      origin && `${origin.series} ${origin.number}`,
    ],
    [{ sv: 'Postens id', en: 'Entry id' }, verification.entryId],
  ]);
}

function rowSection({ verification: { rows }, chart }: VerificationFacts): ReportSection {
  const lines = rows.map((row) => {
    const buyer = row.euCustomerVat && row.euCustomerVat !== row.text ? ` (${row.euCustomerVat})` : '';
    return {
      cells: [String(row.account), rowText(row, chart) + buyer, row.vatBox ?? null, ...debitAndCredit(row.amount)],
    };
  });
  const total = totalDebit(rows);
  return {
    heading: { sv: 'Kontering', en: 'Rows' },
    columns: ROW_COLUMNS,
    lines: [...lines, { cells: [null, SUM, null, total, total], emphasis: 'sum' }],
  };
}

function originalSection(originals: readonly OriginalFacts[]): ReportSection {
  const described = originals.map(({ name, hash, remark }): Wording => {
    const text = (language: keyof Phrase): string =>
      `${name === undefined ? '' : `${name}: `}${remark[language]}\nSHA-256 ${hash}`;
    return { sv: text('sv'), en: text('en') };
  });
  const none = { sv: 'Inget underlag är bifogat.', en: 'No document is attached.' };
  return {
    heading: { sv: 'Underlag', en: 'Documents' },
    paragraphs: described.length > 0 ? described : [none],
    lines: [],
  };
}

export function verificationReport(given: VerificationFacts): Report {
  const { verification, linked, originals } = given;
  const { label, date, preliminary } = verification;
  const notes: ReportNote[] = preliminary ? [{ level: 'doubt', text: PRELIMINARY }] : [];
  const links = correctionLinks(verification, linked).map((link) => ({
    cells: [{ sv: 'Rättelse', en: 'Correction' }, link],
    emphasis: 'total' as const,
  }));
  return {
    title: { sv: `Verifikation ${label}`, en: `Verification ${label}` },
    period: { start: date, end: date },
    columns: FACT_COLUMNS,
    sections: [{ lines: [...facts(given), ...links] }, rowSection(given), originalSection(originals)],
    notes,
  };
}
