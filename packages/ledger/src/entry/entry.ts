import type { Balances } from '../balances.ts';
import { type Period, periodKey } from '../dates.ts';
import type { Coverage } from './coverage.ts';
import { cancelling, type Posting, type Source } from './posting.ts';

/** Opening balances that were typed or imported. Without `balances`, they follow from the year before again. */
export interface StatedOpening {
  readonly balances?: Balances;
  /** The entry whose opening balances these replace. */
  readonly replaces?: string;
}

/** What an entry does besides posting its verifications. */
export type Act =
  | { readonly kind: 'booking' }
  | { readonly kind: 'opening'; readonly opening: StatedOpening }
  | {
      readonly kind: 'import';
      readonly fileName: string;
      readonly fingerprint: string;
      readonly opening?: StatedOpening;
    }
  | {
      readonly kind: 'filing';
      readonly period: Period;
      /** Whole kronor by box, as handed in. */
      readonly boxes: Readonly<Record<string, number>>;
      readonly covers: Coverage;
    }
  | { readonly kind: 'closing'; readonly covers: Coverage }
  /** Mends a clash: cancels another entry as a whole, with a reversal of each of its verifications. */
  | { readonly kind: 'undo'; readonly undoes: string };

/** A frozen change that needs one order among devices. All of it is booked, or none. */
export interface Entry {
  readonly id: string;
  readonly year: Period;
  readonly act: Act;
  readonly postings: readonly Posting[];
  /** An ISO instant. */
  readonly registeredAt: string;
  readonly registeredBy: string;
}

export function statedOpening(act: Act): StatedOpening | undefined {
  return act.kind === 'opening' || act.kind === 'import' ? act.opening : undefined;
}

/** What the entry books as a whole, apart from the sources of its verifications. */
export function actSources({ act, year }: Entry): Source[] {
  const opening = statedOpening(act);
  return [
    ...(act.kind === 'import' ? [`imports:${act.fingerprint}`] : []),
    ...(act.kind === 'undo' ? [cancelling(act.undoes)] : []),
    ...(opening ? [`openings:${periodKey(year)}:${opening.replaces ?? 'first'}`] : []),
  ];
}

/** The law demands corrections, settlements and closings, so the monthly limit never counts or blocks them. */
export function countsTowardQuota({ act, postings }: Pick<Entry, 'act' | 'postings'>): boolean {
  return (
    act.kind === 'booking' &&
    postings.some((posting) => posting.kind === 'ordinary' && !posting.reverses && !posting.corrects)
  );
}
