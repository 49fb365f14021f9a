import { isRefusal } from '@bookkeeping/ledger/refusal';
import type { DocumentFile, Reading, ReadOptions, ReadStep } from '../document-reader.ts';
import { plainTextPage } from '../fields/plain-text.ts';
import { type FieldOptions, type FieldReading, readFields } from '../fields/read-fields.ts';
import { mainAttachmentOf, parseMail } from './email.ts';
import { htmlToText } from './html-text.ts';
import { invoiceText } from './invoice-text.ts';
import { readEInvoice } from './invoice-xml.ts';
import { refuse } from './refusals.ts';

export type StructuredKind = 'text' | 'html' | 'xml' | 'email';

export interface StructuredOptions {
  readonly onStep?: ReadOptions['onStep'];
  readAttachment(file: DocumentFile): Promise<Reading>;
}

/** About 150 closely written pages. */
export const MAX_TEXT_LENGTH = 500_000;

/** For XML inside a PDF: undefined unless it is a sound e-invoice, so that the pages are read instead. */
export function readInvoiceXml(bytes: Uint8Array, options: Pick<ReadOptions, 'onStep'> = {}): FieldReading | undefined {
  try {
    return readEInvoice(bytes, options.onStep);
  } catch (error) {
    if (isRefusal(error)) return undefined;
    throw error;
  }
}

async function decode(bytes: Uint8Array): Promise<string> {
  const { detect } = await import('jschardet');
  const { encoding } = detect(bytes, { detectEncodings: ['utf-8', 'Windows-1252', 'UTF-16LE', 'UTF-16BE'] });
  return new TextDecoder(encoding?.replace('utf-16-', 'utf-16')).decode(bytes);
}

async function readText(text: string, options: FieldOptions): Promise<Reading> {
  if (text.length > MAX_TEXT_LENGTH) throw refuse.tooMuchText(MAX_TEXT_LENGTH);
  return { ...(await readFields([plainTextPage(text)], options)), pages: [], text };
}

async function readMail(file: DocumentFile, { onStep, readAttachment }: StructuredOptions): Promise<Reading> {
  const mail = await parseMail(file);
  const attachment = mainAttachmentOf(mail);
  if (!attachment) return readText(mail.html ? htmlToText(mail.html) : (mail.text ?? ''), { onStep });
  const step: ReadStep = {
    text: { sv: `Öppnade mejlets bilaga ${attachment.name}.`, en: `Opened the mail’s attachment ${attachment.name}.` },
  };
  onStep?.(step);
  const reading = await readAttachment(attachment);
  return { ...reading, steps: [step, ...reading.steps] };
}

/** Reads the documents that have no pages to look at: plain text, HTML, e-invoices and mail. */
export async function readStructured(
  file: DocumentFile,
  kind: StructuredKind,
  options: StructuredOptions,
): Promise<Reading> {
  const { onStep } = options;
  if (kind === 'email') return readMail(file, options);
  if (kind === 'xml') {
    const fields = readEInvoice(file.bytes, onStep);
    if (!fields) throw refuse.notAnInvoice();
    return { ...fields, pages: [], text: invoiceText(fields) };
  }
  const text = await decode(file.bytes);
  return readText(kind === 'html' ? htmlToText(text) : text, { onStep });
}
