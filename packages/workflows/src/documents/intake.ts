import type { Books } from '@bookkeeping/books/books';
import { change, setFields } from '@bookkeeping/books/items';
import { storeOriginal } from '@bookkeeping/books/originals';
import { blankEvent } from '@bookkeeping/ledger/proposal/form';
import { isRefusal } from '@bookkeeping/ledger/refusal';
import type { DocumentFile, DocumentReader, Reading, ReadOptions } from '@bookkeeping/reader/document-reader';
import { inspectFile } from '@bookkeeping/reader/file-kind';
import { formForDocument } from '../drafts/context.ts';
import { addDraft, getDraft, updateDraft } from '../drafts/drafts.ts';
import { DOCUMENTS, type DocumentSource, openDocument, type ReadFailure } from './documents.ts';

const READ_FAILED: ReadFailure = {
  reason: 'readFailed',
  phrase: {
    sv: 'Underlaget gick inte att läsa. Det är sparat, så fyll i uppgifterna själv.',
    en: 'The document could not be read. It is saved, so fill in the details yourself.',
  },
};

function needsPassword(failure: ReadFailure | undefined): boolean {
  return failure?.reason === 'passwordNeeded' || failure?.reason === 'passwordWrong';
}

/** Stores the file before anything reads it. Its hash names its draft, so one file gives one draft. */
export async function takeIn(
  books: Books,
  file: DocumentFile,
  source: DocumentSource,
): Promise<{ draftId: string; known: boolean }> {
  const { mime } = inspectFile(file);
  const hash = await storeOriginal(books, file.bytes);
  return books.write(async (tx) => {
    if (await getDraft(tx, hash)) return { draftId: hash, known: true };
    const receivedAt = tx.host.now().toISOString();
    await setFields(tx, [
      change(DOCUMENTS, hash, { name: file.name, mime, size: file.bytes.length, source, receivedAt }),
    ]);
    await addDraft(tx, { id: hash, status: 'reading', document: hash, form: blankEvent('purchase', null) });
    return { draftId: hash, known: false };
  });
}

/** Ends the wait for a reading, which then no longer touches the form. */
export function fillInByHand(books: Books, draftId: string): Promise<void> {
  return books.write((tx) => updateDraft(tx, draftId, { status: 'draft' }));
}

/** Reads a draft's document. A failed read leaves an empty draft, and an unreadable PDF a discarded one. */
export async function readDocument(
  books: Books,
  reader: DocumentReader,
  hash: string,
  options?: ReadOptions,
): Promise<void> {
  const opened = await openDocument(books, hash);
  let reading: Reading | undefined;
  let failure: ReadFailure | undefined;
  try {
    reading = opened && (await reader.read(opened.file, options));
  } catch (error) {
    if (isRefusal(error)) failure = { reason: error.reason, phrase: error.phrase };
  }
  const unreadable = failure && !needsPassword(failure) && opened?.document?.mime === 'application/pdf';
  await books.write(async (tx) => {
    const outcome = { reading, readerUsed: 'device', failure: reading ? undefined : (failure ?? READ_FAILED) } as const;
    await setFields(tx, [change(DOCUMENTS, hash, outcome)]);
    if ((await getDraft(tx, hash))?.status !== 'reading') return;
    if (reading) await updateDraft(tx, hash, { status: 'draft', form: await formForDocument(tx, reading) });
    else await updateDraft(tx, hash, { status: unreadable ? 'discarded' : 'draft' });
  });
}
