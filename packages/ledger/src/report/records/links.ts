import { periodKey } from '../../dates.ts';
import type { Verification } from '../../entry/posting.ts';
import { yearName } from '../../fiscal-year.ts';
import type { Phrase } from '../../phrase.ts';

/** The verifications that others point to, by id. They may lie in other years. */
export type Linked = ReadonlyMap<string, Verification>;

export function linkedIds({ reverses, corrects, reversedBy }: Verification): string[] {
  return [reverses, corrects, reversedBy].filter((id) => id !== undefined);
}

function labelFrom(from: Verification, id: string, linked: Linked): string {
  const other = linked.get(id);
  if (!other) return id;
  return periodKey(other.year) === periodKey(from.year) ? other.label : `${other.label} (${yearName(other.year)})`;
}

/** A corrected entry must show that it was corrected, and its correction what it corrects (BFL 5:5). */
export function correctionLinks(verification: Verification, linked: Linked): Phrase[] {
  const { reverses, corrects, reversedBy } = verification;
  const link = (id: string | undefined, sv: string, en: string): Phrase[] => {
    if (id === undefined) return [];
    const label = labelFrom(verification, id, linked);
    return [{ sv: `${sv} ver. ${label}`, en: `${en} ver. ${label}` }];
  };
  return [
    ...link(reversedBy, 'Rättad genom', 'Corrected by'),
    ...link(reverses, 'Upphäver', 'Cancels'),
    ...link(corrects, 'Ersätter', 'Replaces'),
  ];
}

export function joinPhrases(phrases: readonly Phrase[], separator: string): Phrase {
  return { sv: phrases.map(({ sv }) => sv).join(separator), en: phrases.map(({ en }) => en).join(separator) };
}
