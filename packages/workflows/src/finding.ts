import type { Phrase } from '@bookkeeping/ledger/phrase';
import { Refusal } from '@bookkeeping/ledger/refusal';

/** `stop` keeps the work from being done. `warning` should be read first. `note` needs nothing. */
export type Severity = 'stop' | 'warning' | 'note';

export interface Finding<Code extends string = string> {
  readonly code: Code;
  readonly severity: Severity;
  /** What was found, and what comes of it or what to do. */
  readonly message: Phrase;
}

type Sentences = Record<string, (...facts: never[]) => Phrase>;
type Findings<Table extends Sentences> = {
  readonly [Code in keyof Table & string]: (...facts: Parameters<Table[Code]>) => Finding<Code>;
};

export function defineFindings<Table extends Sentences>(severity: Severity, table: Table): Findings<Table> {
  const makers = Object.entries(table).map(([code, sentence]) => [
    code,
    (...facts: never[]): Finding => ({ code, severity, message: sentence(...facts) }),
  ]);
  return Object.fromEntries(makers);
}

export function firstStop(findings: readonly Finding[]): Finding | undefined {
  return findings.find(({ severity }) => severity === 'stop');
}

export function refuseIfStopped(findings: readonly Finding[]): void {
  const stop = firstStop(findings);
  if (stop) throw new Refusal(stop.code, stop.message);
}

const MOST_LISTED = 8;

/** "A 2, A 7 … (+12)". The same in both languages. */
export function listed<Item>(items: readonly Item[], name: (item: Item) => string): string {
  const rest = items.length - MOST_LISTED;
  return items.slice(0, MOST_LISTED).map(name).join(', ') + (rest > 0 ? ` … (+${rest})` : '');
}
