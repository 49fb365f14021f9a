import { type DocumentFields, NO_FIELDS } from '@bookkeeping/ledger/document-fields';
import type { Phrase } from '@bookkeeping/ledger/phrase';
import type { FieldName, Place, Reading, ReadOptions, ReadStep } from '../document-reader.ts';
import { doubtSentence, NOTHING_FOUND, sentenceFor } from './read-log.ts';

export type FieldReading = Omit<Reading, 'pages' | 'text'>;

export type ValueOf<Field extends FieldName> = NonNullable<DocumentFields[Field]>;

/** What a rule made of one field. */
export interface Finding<Value> {
  readonly value: Value;
  readonly place?: Place;
  readonly doubtful?: boolean;
  /** Other values that the field could have, likeliest first. */
  readonly others?: readonly Value[];
  /** Why the value is believed, as a sentence for the read log. */
  readonly reason?: Phrase;
}

const MAX_CANDIDATES = 3;

/** Gathers the fields one at a time, and tells each to the read log as it comes. */
export class Findings {
  private fields: DocumentFields = NO_FIELDS;
  private candidates: FieldReading['candidates'] = {};
  private readonly places: { [Field in FieldName]?: Place } = {};
  private readonly doubtful: FieldName[] = [];
  private readonly steps: ReadStep[] = [];
  private readonly onStep: ReadOptions['onStep'];

  constructor(onStep: ReadOptions['onStep']) {
    this.onStep = onStep;
  }

  tell(step: ReadStep): void {
    this.steps.push(step);
    this.onStep?.(step);
  }

  add<Field extends FieldName>(field: Field, finding: Finding<ValueOf<Field>> | undefined): void {
    if (!finding) return;
    const { value, place, doubtful, others = [], reason } = finding;
    this.fields = { ...this.fields, [field]: value };
    if (place) this.places[field] = place;
    if (doubtful) this.doubtful.push(field);
    if (doubtful && others.length > 0) {
      this.candidates = { ...this.candidates, [field]: others.slice(0, MAX_CANDIDATES) };
    }
    const sentence = sentenceFor(field, value, this.fields);
    if (!sentence) return;
    const parts = [sentence, reason, doubtful ? doubtSentence : undefined].filter((part) => part !== undefined);
    const text = { sv: parts.map(({ sv }) => sv).join(' '), en: parts.map(({ en }) => en).join(' ') };
    this.tell({ text, field, ...(place && { place }) });
  }

  /** For a value that the document states outright. */
  state<Field extends FieldName>(field: Field, value: ValueOf<Field> | undefined): void {
    if (value !== undefined) this.add(field, { value });
  }

  finish(): FieldReading {
    if (this.fields.total === null) this.tell({ text: NOTHING_FOUND, field: 'total' });
    const { steps, doubtful, candidates, places } = this;
    return { ...this.fields, steps, doubtful, candidates, places };
  }
}
