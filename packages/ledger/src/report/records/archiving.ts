import type { IsoDate } from '../../dates.ts';
import type { Phrase } from '../../phrase.ts';

/** BFL 7:2. */
export function archivingNotice(keepUntil: IsoDate): Phrase {
  return {
    sv: `Bokföringen ska sparas i sju år, till och med ${keepUntil}. Du ansvarar själv för arkiveringen: appen är inget arkiv.`,
    en: `The records must be kept for seven years, through ${keepUntil}. Archiving them is up to you: the app is not an archive.`,
  };
}
