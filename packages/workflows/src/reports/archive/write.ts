import { type Scope, today } from '@bookkeeping/books/books';
import { companyOf } from '@bookkeeping/books/queries/settings';
import { safeFileName } from '@bookkeeping/formats/archive/file-name';
import { checkZipSize, openZip, type ZipSink } from '@bookkeeping/formats/archive/zip';
import { breathe, type Watching } from '@bookkeeping/formats/pdf/progress';
import type { Period } from '@bookkeeping/ledger/dates';
import { keepUntil, yearName } from '@bookkeeping/ledger/fiscal-year';
import { archivingNotice } from '@bookkeeping/ledger/report/records/archiving';
import { type ArchiveTools, archiveParts } from './contents.ts';

export interface WrittenArchive {
  readonly fileName: string;
  /** The paths of originals that were not on this device. */
  readonly missing: readonly string[];
}

const FOLDERS = [
  'Rapporter: årets rapporter och deklarationer som PDF.',
  'Kalkylblad: samma rapporter som CSV.',
  'Verifikationer: en PDF per verifikation. Importerade verifikationer utan underlag står bara i grundboken.',
  'Underlag: kvitton och fakturor i det skick som de kom in, med verifikationens nummer först i namnet.',
  'Ej bokförda underlag: sådant som kom in under året men inte har bokförts.',
  'SIE-filen går att läsa in i andra bokföringsprogram.',
];

/** The year's records as one ZIP file that can be read without the app (BFL 7:1 and 7:2). */
export async function writeYearArchive(
  scope: Scope,
  year: Period,
  sink: ZipSink,
  options: ArchiveTools & Watching,
): Promise<WrittenArchive> {
  const parts = await archiveParts(scope, year, options);
  checkZipSize(parts.length, 0);
  const zip = openZip(sink, scope.host.now());
  const missing: string[] = [];
  for (const [index, part] of parts.entries()) {
    await breathe(options, index, parts.length);
    for (const { path, bytes } of await part()) {
      if (bytes) await zip.add(path, bytes);
      else missing.push(path);
    }
  }
  const { name } = await companyOf(scope);
  const readme = [
    `${name}, räkenskapsåret ${year.start} – ${year.end}. Arkivet skapades ${today(scope)}.`,
    archivingNotice(keepUntil(year)).sv,
    '',
    ...FOLDERS,
    ...(missing.length > 0 ? ['', 'De här underlagen fanns inte på enheten och saknas:', ...missing] : []),
  ];
  await zip.add('Innehåll.txt', new TextEncoder().encode(`${readme.join('\r\n')}\r\n`));
  await zip.close();
  return { fileName: safeFileName(`Arkiv ${yearName(year).replace('/', '-')} ${name}`, 'zip'), missing };
}
