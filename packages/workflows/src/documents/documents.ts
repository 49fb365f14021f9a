import type { Scope } from '@bookkeeping/books/books';
import { defineCollection } from '@bookkeeping/books/collections';
import { getItem } from '@bookkeeping/books/items';
import type { Phrase } from '@bookkeeping/ledger/phrase';
import type { DocumentFile, PageShape, Reading } from '@bookkeeping/reader/document-reader';

export type DocumentSource = 'camera' | 'photos' | 'files' | 'share' | 'email';

/** Why a document could not be read: the refusal's name, and its sentence. */
export interface ReadFailure {
  readonly reason: string;
  readonly phrase: Phrase;
}

export interface StoredDocument {
  readonly name: string;
  readonly mime: string;
  /** In bytes. */
  readonly size: number;
  readonly source: DocumentSource;
  /** An ISO instant. */
  readonly receivedAt: string;
  /** The hash of the photo as it was taken, when this document is a crop of it. */
  readonly uncropped?: string;
  readonly reading?: Reading;
  readonly readerUsed?: 'device' | 'server';
  readonly failure?: ReadFailure;
}

/** Keyed by the hash of the original, so that one file is one document on every device. */
export const DOCUMENTS = defineCollection<StoredDocument>('documents');

export interface OpenedDocument {
  readonly file: DocumentFile;
  /** Absent for an original that is only an attachment, such as the photo behind a crop. */
  readonly document?: StoredDocument;
  /** What turns each page upright. Empty until the document has been read. */
  readonly rotations: readonly PageShape['rotation'][];
}

/** Any stored original by its hash. Undefined while its bytes have not reached this device. */
export async function openDocument(scope: Scope, hash: string): Promise<OpenedDocument | undefined> {
  const bytes = await scope.host.originals.get(hash);
  if (!bytes) return undefined;
  const document = (await getItem(scope, DOCUMENTS, hash))?.value;
  return {
    file: { name: document?.name ?? hash, bytes },
    document,
    rotations: document?.reading?.pages.map((page) => page.rotation) ?? [],
  };
}
