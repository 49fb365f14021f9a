import { imageDimensionsFromData } from 'image-dimensions';
import type { DocumentFile } from './document-reader.ts';
import { LIMITS, refuseFile } from './file-refusals.ts';

const MIME_TYPES = {
  jpeg: 'image/jpeg',
  png: 'image/png',
  webp: 'image/webp',
  heic: 'image/heic',
  pdf: 'application/pdf',
  xml: 'application/xml',
  html: 'text/html',
  email: 'message/rfc822',
  text: 'text/plain',
} as const;

export type FileKind = keyof typeof MIME_TYPES;
export type PhotoKind = 'jpeg' | 'png' | 'webp' | 'heic';
export type TextKind = 'xml' | 'html' | 'email' | 'text';

export interface FileType {
  readonly kind: FileKind;
  readonly mime: string;
}

const HEAD_BYTES = 16_384;
const PHOTO_SIGNATURES: readonly (readonly [PhotoKind, RegExp])[] = [
  ['jpeg', /^\xff\xd8\xff/],
  ['png', /^\x89PNG/],
  ['webp', /^RIFF.{4}WEBP/s],
  ['heic', /^.{4}ftyp(?:hei[cxms]|hev[cx]|m[is]f1.{4}(?:.{4}){0,6}hei[cx])/s],
];
const BYTE_ORDER_MARK = /^(?:\xef\xbb\xbf|\xff\xfe|\xfe\xff)/;
const UTF16 = /^(?:\xff\xfe|\xfe\xff)/;
const MAIL_HEADER = /^(?:from|to|date|subject|received|message-id|mime-version|content-type|return-path):/gim;
const HTML_TAG = /<(?:!doctype html|html|head|body|table|div|p|br|meta|span)[\s>/]/i;
const NAME_OF_BINARY = /\.(?:jpe?g|png|webp|hei[cf]|pdf)$/i;

export const isPhoto = (kind: FileKind): kind is PhotoKind => MIME_TYPES[kind].startsWith('image/');

/** What a file is, by its bytes. Refuses one that is empty, too large, of an unknown kind or plainly damaged. */
export function inspectFile({ name, bytes }: DocumentFile): FileType {
  if (bytes.length === 0) throw refuseFile.fileEmpty();
  if (bytes.length > LIMITS.megabytes * 1e6) throw refuseFile.fileTooLarge();
  const head = String.fromCharCode(...bytes.subarray(0, HEAD_BYTES));
  const kind = binaryKind(head) ?? textKind(head);
  // Plain text under the name of a photo or a PDF is what a failed download leaves.
  if ((kind === undefined || kind === 'text') && NAME_OF_BINARY.test(name)) throw refuseFile.fileDamaged();
  if (kind === undefined) throw refuseFile.fileUnknown();
  if (kind === 'text' && bytes.length <= HEAD_BYTES && plain(head) === '') throw refuseFile.fileEmpty();
  if (isPhoto(kind)) checkPixels(bytes);
  return { kind, mime: MIME_TYPES[kind] };
}

function binaryKind(head: string): FileKind | undefined {
  const photo = PHOTO_SIGNATURES.find(([, signature]) => signature.test(head));
  // PDF readers accept up to a kilobyte of other bytes before the header.
  return photo?.[0] ?? (head.slice(0, 1024).includes('%PDF-') ? 'pdf' : undefined);
}

/** Enough of the text to recognise its markup, in any encoding that keeps ASCII and in UTF-16. */
function plain(head: string): string {
  return (UTF16.test(head) ? head.replaceAll('\0', '') : head).replace(BYTE_ORDER_MARK, '').trim();
}

function textKind(head: string): TextKind | undefined {
  const text = plain(head);
  const controls = [...text].filter((character) => character < '\t' || (character > '\r' && character < ' '));
  if (controls.length > text.length / 50 || text.startsWith('{\\rtf')) return undefined;
  const headers = text.split(/\r?\n\r?\n/, 1)[0] ?? '';
  if (/^(?:[\w-]+:|From )/.test(headers) && (headers.match(MAIL_HEADER)?.length ?? 0) >= 2) return 'email';
  if (text.startsWith('<'))
    return HTML_TAG.test(text) && !/<[\w:]*(?:Invoice|CreditNote)\s/.test(text) ? 'html' : 'xml';
  return /<(?:html|body)[\s>]/i.test(text) ? 'html' : 'text';
}

function checkPixels(bytes: Uint8Array): void {
  const size = imageDimensionsFromData(bytes);
  if (size && size.width * size.height > LIMITS.megapixels * 1e6) throw refuseFile.tooManyPixels();
}
