import type { Phrase } from './phrase.ts';

/** Something that the user asked for and cannot have: a name for code, a sentence for people. */
export class Refusal extends Error {
  readonly reason: string;
  readonly phrase: Phrase;

  constructor(reason: string, phrase: Phrase) {
    super(phrase.en);
    this.name = 'Refusal';
    this.reason = reason;
    this.phrase = phrase;
  }
}

type Sentences = Record<string, (...facts: never[]) => Phrase>;
type Refusals<Table extends Sentences> = {
  readonly [Reason in keyof Table]: (...facts: Parameters<Table[Reason]>) => Refusal;
};

/** Turns a table of sentences into one maker per reason: `throw refuse.yearClosed(year)`. */
export function defineRefusals<Table extends Sentences>(table: Table): Refusals<Table> {
  const makers = Object.entries(table).map(([reason, sentence]) => [
    reason,
    (...facts: never[]) => new Refusal(reason, sentence(...facts)),
  ]);
  return Object.fromEntries(makers);
}

export function isRefusal(error: unknown, reason?: string): error is Refusal {
  return error instanceof Refusal && (reason === undefined || error.reason === reason);
}
