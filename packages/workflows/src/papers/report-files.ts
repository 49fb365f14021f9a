import type { Scope } from '@bookkeeping/books/books';
import { companyOf } from '@bookkeeping/books/queries/settings';
import { listYears } from '@bookkeeping/books/queries/years';
import type { Enclosure } from '@bookkeeping/formats/pdf/enclosures';
import type { Letterhead } from '@bookkeeping/formats/pdf/letterhead';
import type { PdfOptions } from '@bookkeeping/formats/pdf/report-pdf';
import type { Period } from '@bookkeeping/ledger/dates';
import { keepUntil, yearOf } from '@bookkeeping/ledger/fiscal-year';
import { formatIdentityNumber } from '@bookkeeping/ledger/identity';
import type { Language } from '@bookkeeping/ledger/phrase';
import { swedishTime } from '@bookkeeping/ledger/report/records/time';
import type { Report } from '@bookkeeping/ledger/report/report';

async function letterheadFor(scope: Scope, period: Period): Promise<Letterhead> {
  const { name, orgNumber } = await companyOf(scope);
  return {
    company: name,
    number: orgNumber && formatIdentityNumber(orgNumber),
    printedAt: swedishTime(scope.host.now()),
    keepUntil: keepUntil(yearOf(period.end, await listYears(scope)) ?? period),
  };
}

/** Any report as an A4 PDF. The PDF library loads at the first call. */
export async function reportPdf(
  scope: Scope,
  report: Report,
  options: PdfOptions,
  enclosures?: readonly Enclosure[],
): Promise<Uint8Array> {
  const { writeReportPdf } = await import('@bookkeeping/formats/pdf/report-pdf');
  return writeReportPdf(report, await letterheadFor(scope, report.period), options, enclosures);
}

/** Any report as a file for a Swedish spreadsheet. */
export async function reportCsv(report: Report, language: Language): Promise<Uint8Array> {
  const { writeReportCsv } = await import('@bookkeeping/formats/csv/report-csv');
  return writeReportCsv(report, language);
}
