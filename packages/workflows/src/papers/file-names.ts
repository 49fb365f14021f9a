import { safeFileName } from '@bookkeeping/formats/archive/file-name';
import type { Verification } from '@bookkeeping/ledger/entry/posting';
import { isRefusal } from '@bookkeeping/ledger/refusal';
import type { DocumentFile } from '@bookkeeping/reader/document-reader';
import { type FileKind, inspectFile } from '@bookkeeping/reader/file-kind';

const EXTENSIONS: Partial<Record<FileKind, string>> = { jpeg: 'jpg', email: 'eml', text: 'txt' };

/** "0012 2026-03-04 Kontorsbolaget", which sorts by number. */
export function verificationStem({ series, number, label, date, counterparty, text }: Verification): string {
  const padded = String(number).padStart(4, '0');
  return `${label === String(number) ? padded : `${series}-${padded}`} ${date} ${counterparty || text}`;
}

export function verificationFileName(verification: Verification): string {
  return safeFileName(verificationStem(verification), 'pdf');
}

/** By what the file is, so that nothing that came by mail can be handed on as a program. */
export function fileType(file: DocumentFile): { readonly extension: string; readonly mime: string } {
  try {
    const { kind, mime } = inspectFile(file);
    return { extension: EXTENSIONS[kind] ?? kind, mime };
  } catch (error) {
    if (!isRefusal(error)) throw error;
    return { extension: 'bin', mime: 'application/octet-stream' };
  }
}
