import type { DocumentFields } from '@bookkeeping/ledger/document-fields';
import type { Phrase } from '@bookkeeping/ledger/phrase';

export interface DocumentFile {
  readonly name: string;
  readonly bytes: Uint8Array;
}

/** A rectangle on a page as it is shown, in fractions of that page's width and height. */
export interface Place {
  /** From 0. */
  readonly page: number;
  readonly x: number;
  readonly y: number;
  readonly width: number;
  readonly height: number;
}

export type FieldName = keyof DocumentFields;

/** One line of the read log. */
export interface ReadStep {
  readonly text: Phrase;
  readonly field?: FieldName;
  readonly place?: Place;
}

export interface PageShape {
  /** Of the page as it is shown; only their ratio matters. */
  readonly width: number;
  readonly height: number;
  /** Clockwise degrees that turn the page upright, after the file's own orientation. */
  readonly rotation: 0 | 90 | 180 | 270;
}

export interface Reading extends DocumentFields {
  readonly steps: readonly ReadStep[];
  /** Fields that the evidence did not settle. */
  readonly doubtful: readonly FieldName[];
  /** For a doubtful field, the other values that it could have, likeliest first. */
  readonly candidates: { readonly [Field in FieldName]?: readonly NonNullable<DocumentFields[Field]>[] };
  readonly places: { readonly [Field in FieldName]?: Place };
  /** Empty for a document that is only text. */
  readonly pages: readonly PageShape[];
  /** What to show in place of pages, for mail, XML and plain text. */
  readonly text?: string;
}

export interface ReadOptions {
  readonly password?: string;
  /** Called as each step is taken, for the live log. */
  readonly onStep?: (step: ReadStep) => void;
}

/** Bytes to fields. A file that cannot be opened is refused with a `Refusal` that names the cause. */
export interface DocumentReader {
  read(file: DocumentFile, options?: ReadOptions): Promise<Reading>;
}

export interface PagePicture {
  readonly jpeg: Uint8Array;
  readonly width: number;
  readonly height: number;
}

export interface RenderOptions {
  readonly page: number;
  readonly rotation: PageShape['rotation'];
  readonly longSidePixels: number;
  readonly password?: string;
}

/** Draws a page of a photo or a PDF, for screens and for a verification's PDF. */
export interface DocumentRenderer {
  /** The pages' shapes without reading them, so none is turned. Empty for a document that is only text. */
  pages(file: DocumentFile, password?: string): Promise<readonly PageShape[]>;
  render(file: DocumentFile, options: RenderOptions): Promise<PagePicture>;
}

export interface Reader extends DocumentReader, DocumentRenderer {
  /** Loads the models ahead of the first photo. */
  warm(): Promise<void>;
}
