import type { IsoDate } from '../dates.ts';
import type { Band } from './bands.ts';
import type { Category } from './category.ts';
import type { EventForm } from './form.ts';
import type { ProposalContext } from './proposal.ts';

/** What the rules for a purchase or a sale all look at. */
export interface EventFacts {
  readonly form: EventForm;
  readonly context: ProposalContext;
  readonly date: IsoDate;
  readonly registered: boolean;
}

/** One thing that was bought, with its amounts in SEK. */
export interface Part {
  readonly category: Category;
  /** An account that was chosen by its number. */
  readonly account?: number;
  readonly bands: readonly Band[];
}
