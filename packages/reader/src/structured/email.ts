import { foldAccents } from '@bookkeeping/ledger/text';
import PostalMime, { type Attachment, type Email } from 'postal-mime';
import type { DocumentFile } from '../document-reader.ts';
import { refuse } from './refusals.ts';

const MAX_NESTING = 32;
/** Smaller pictures are logos and signatures. */
const MIN_PHOTO_BYTES = 30_000;
/** A picture inside the text must be as large as a photo from a phone, since banners are inside the text too. */
const MIN_INLINE_PHOTO_BYTES = 300_000;

const NAMES_A_BILL = /faktur|kvitt|invoice|receipt|rechnung|beleg|factu|lasku|kuitti/;
const NAMES_AN_ENCLOSURE = /villkor|terms|conditions|agb|anger|policy|specifikation|bilaga|manual/;

export async function parseMail(file: DocumentFile): Promise<Email> {
  try {
    return await PostalMime.parse(file.bytes, { maxNestingDepth: MAX_NESTING });
  } catch {
    throw refuse.damagedMail();
  }
}

function bytesOf({ content }: Attachment): Uint8Array {
  return typeof content === 'string' ? new TextEncoder().encode(content) : new Uint8Array(content);
}

/** Above zero for what could be the document, and higher the likelier. */
function rank(attachment: Attachment, size: number): number {
  const name = foldAccents(attachment.filename ?? '');
  const type = `${attachment.mimeType} ${name}`;
  const byName = NAMES_AN_ENCLOSURE.test(name) ? -10 : Number(NAMES_A_BILL.test(name)) * 4;
  if (/\/pdf|\.pdf$/.test(type)) return 3 + byName;
  if (/\/xml|\.xml$/.test(type)) return 2 + byName;
  const least = attachment.related ? MIN_INLINE_PHOTO_BYTES : MIN_PHOTO_BYTES;
  return /jpe?g|png|webp|hei[cf]/.test(type) && size >= least ? 1 + byName : 0;
}

export function mainAttachmentOf(mail: Email): DocumentFile | undefined {
  return mail.attachments
    .map((attachment) => {
      const file = { name: attachment.filename ?? 'bilaga', bytes: bytesOf(attachment) };
      return { file, rank: rank(attachment, file.bytes.length) };
    })
    .filter((candidate) => candidate.rank > 0)
    .sort((one, other) => other.rank - one.rank)[0]?.file;
}

/** The receipt or invoice that a mail carries, unless its own text is the document. */
export async function mainAttachment(file: DocumentFile): Promise<DocumentFile | undefined> {
  return mainAttachmentOf(await parseMail(file));
}
