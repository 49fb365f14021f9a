import type { Scope } from '@bookkeeping/books/books';
import { listItems } from '@bookkeeping/books/items';
import { companyOf } from '@bookkeeping/books/queries/settings';
import { listVerifications } from '@bookkeeping/books/queries/verifications';
import { safeFileName } from '@bookkeeping/formats/archive/file-name';
import { contains, type Period, swedishDate } from '@bookkeeping/ledger/dates';
import type { Verification } from '@bookkeeping/ledger/entry/posting';
import type { Report } from '@bookkeeping/ledger/report/report';
import { vatReport } from '@bookkeeping/ledger/report/vat-report';
import type { VatReturn } from '@bookkeeping/ledger/vat/return';
import { DOCUMENTS } from '../../documents/documents.ts';
import { listVatPeriods } from '../../filing/vat-periods.ts';
import { fileType, verificationFileName, verificationStem } from '../../papers/file-names.ts';
import { originalsOf } from '../../papers/originals.ts';
import { reportCsv, reportPdf } from '../../papers/report-files.ts';
import { type VerificationPdfOptions, verificationPdf } from '../../papers/verification-pdf.ts';
import { exportYear } from '../../sie/export.ts';
import { REPORT_KINDS, reportsFor } from '../kinds.ts';
import { reportPeriods } from '../periods.ts';

export interface ArchiveFile {
  readonly path: string;
  /** Absent for an original that has not reached this device. */
  readonly bytes?: Uint8Array;
}

/** Makes a few of the archive's files, so that no more than those are in memory. */
export type ArchivePart = () => Promise<ArchiveFile[]>;

export type ArchiveTools = Omit<VerificationPdfOptions, 'language'> & { readonly signal?: AbortSignal };

async function reportFiles(scope: Scope, report: Report, tools: ArchiveTools, remark = ''): Promise<ArchiveFile[]> {
  const stem = `${report.title.sv} ${report.period.start} - ${report.period.end} ${remark}`;
  const pdf = await reportPdf(scope, report, { fonts: tools.fonts, signal: tools.signal, language: 'sv' });
  return [
    { path: `Rapporter/${safeFileName(stem, 'pdf')}`, bytes: pdf },
    { path: `Kalkylblad/${safeFileName(stem, 'csv')}`, bytes: await reportCsv(report, 'sv') },
  ];
}

async function reportParts(scope: Scope, year: Period, tools: ArchiveTools): Promise<ArchivePart[]> {
  const parts: ArchivePart[] = [];
  for (const name of reportsFor((await companyOf(scope)).form)) {
    for (const period of await reportPeriods(scope, name, year)) {
      parts.push(async () => reportFiles(scope, (await REPORT_KINDS[name].build(scope, period)).report, tools));
    }
  }
  return parts;
}

/** Each VAT return as it was handed in, also one that a later version has replaced. */
async function filedReturnParts(scope: Scope, year: Period, tools: ArchiveTools): Promise<ArchivePart[]> {
  const periods = (await listVatPeriods(scope)).filter(({ period }) => contains(year, period.end));
  return periods.flatMap(({ filings }) =>
    filings.map(({ act, registeredAt }, index) => {
      const remark = `inlämnad ${swedishDate(new Date(registeredAt))} (${index + 1})`;
      return () => reportFiles(scope, vatReport(act.period, act.boxes as VatReturn, []), tools, remark);
    }),
  );
}

async function originalFiles(
  scope: Scope,
  hashes: readonly string[],
  folder: string,
  stem: string,
): Promise<ArchiveFile[]> {
  return (await originalsOf(scope, hashes)).map(({ opened }, index) => {
    const name = safeFileName(stem, `${index + 1}.${opened ? fileType(opened.file).extension : 'bin'}`);
    return { path: `${folder}/${name}`, bytes: opened?.file.bytes };
  });
}

function verificationPart(scope: Scope, verification: Verification, tools: ArchiveTools): ArchivePart {
  return async () => [
    {
      path: `Verifikationer/${verificationFileName(verification)}`,
      bytes: await verificationPdf(scope, verification, tools),
    },
    ...(await originalFiles(scope, verification.attachments ?? [], 'Underlag', verificationStem(verification))),
  ];
}

/** A received document is a record even when it was never booked (BFL 7:1). */
async function unbookedParts(scope: Scope, year: Period, attached: ReadonlySet<string>): Promise<ArchivePart[]> {
  const documents = await listItems(scope, DOCUMENTS, { booked: false });
  return documents.flatMap(({ key, value: { name, receivedAt } }) => {
    const received = receivedAt ? swedishDate(new Date(receivedAt)) : '';
    if (attached.has(key) || !contains(year, received)) return [];
    return () => originalFiles(scope, [key], 'Ej bokförda underlag', `${received} ${key.slice(0, 6)} ${name}`);
  });
}

export async function archiveParts(scope: Scope, year: Period, tools: ArchiveTools): Promise<ArchivePart[]> {
  const verifications = await listVerifications(scope, { year }, { order: 'posted' });
  // The journal tells all that is known of an imported verification with no document.
  const printed = verifications.filter(({ origin, attachments = [] }) => !origin || attachments.length > 0);
  const sie: ArchivePart = async () => {
    const { fileName, bytes } = await exportYear(scope, year);
    return [{ path: fileName, bytes }];
  };
  return [
    ...(await reportParts(scope, year, tools)),
    ...(await filedReturnParts(scope, year, tools)),
    sie,
    ...printed.map((verification) => verificationPart(scope, verification, tools)),
    ...(await unbookedParts(scope, year, new Set(printed.flatMap(({ attachments = [] }) => attachments)))),
  ];
}
