import type { Ore } from '@bookkeeping/ledger/money';
import { sum } from '@bookkeeping/ledger/money';
import type { SieFile, SieVerification } from './file.ts';

export interface Mismatch {
  readonly account: string;
  readonly stated: Ore;
  readonly computed: Ore;
}

/** Numbers that a series skips, from the first through the last. */
export interface Gap {
  readonly series: string;
  readonly first: number;
  readonly last: number;
}

/** What a file says of itself, and where it contradicts itself. */
export interface SieFigures {
  readonly rows: number;
  readonly totalDebit: Ore;
  readonly series: ReadonlyMap<string, number>;
  readonly unbalanced: readonly { readonly verification: SieVerification; readonly difference: Ore }[];
  readonly empty: readonly SieVerification[];
  readonly unnumbered: number;
  readonly repeated: readonly SieVerification[];
  readonly gaps: readonly Gap[];
  readonly outsideYear: readonly SieVerification[];
  /** Absent when the file has no verifications or no closing balances to hold them against. */
  readonly mismatches?: readonly Mismatch[];
  /** Each account's rows, summed. */
  readonly movements: ReadonlyMap<string, Ore>;
}

function gapsIn(series: string, numbers: ReadonlySet<string>): Gap[] {
  const ordered = Float64Array.from([...numbers].map(Number).filter(Number.isSafeInteger)).sort();
  const gaps: Gap[] = [];
  for (let index = 1; index < ordered.length; index++) {
    const [first, last] = [(ordered[index - 1] ?? 0) + 1, (ordered[index] ?? 0) - 1];
    if (first <= last) gaps.push({ series, first, last });
  }
  return gaps;
}

function numbering(file: SieFile): Pick<SieFigures, 'series' | 'unnumbered' | 'repeated' | 'gaps'> {
  const series = new Map<string, number>();
  const numbers = new Map<string, Set<string>>();
  const repeated: SieVerification[] = [];
  let unnumbered = 0;
  for (const verification of file.verifications) {
    const used = numbers.get(verification.series) ?? new Set();
    numbers.set(verification.series, used);
    series.set(verification.series, (series.get(verification.series) ?? 0) + 1);
    if (verification.number === '') unnumbered++;
    else if (used.has(verification.number)) repeated.push(verification);
    else used.add(verification.number);
  }
  return { series, unnumbered, repeated, gaps: [...numbers].flatMap(([name, used]) => gapsIn(name, used)) };
}

export function statesClosing(file: SieFile): boolean {
  return file.closing.size + file.results.size > 0;
}

function mismatchesOf(file: SieFile, movements: ReadonlyMap<string, Ore>): Mismatch[] {
  const { opening, closing, results } = file;
  return [...new Set([...opening.keys(), ...closing.keys(), ...results.keys(), ...movements.keys()])]
    .sort()
    .map((account) => ({
      account,
      stated: closing.get(account) ?? results.get(account) ?? 0,
      computed: (opening.get(account) ?? 0) + (movements.get(account) ?? 0),
    }))
    .filter(({ stated, computed }) => stated !== computed);
}

export function figuresOf(file: SieFile): SieFigures {
  const year = file.years.find(({ index }) => index === 0);
  const movements = new Map<string, Ore>();
  const unbalanced: { verification: SieVerification; difference: Ore }[] = [];
  let totalDebit = 0;
  for (const verification of file.verifications) {
    let difference = 0;
    for (const { account, amount } of verification.rows) {
      difference += amount;
      if (amount > 0) totalDebit += amount;
      movements.set(account, (movements.get(account) ?? 0) + amount);
    }
    if (difference !== 0) unbalanced.push({ verification, difference });
  }
  return {
    ...numbering(file),
    rows: sum(file.verifications.map(({ rows }) => rows.length)),
    totalDebit,
    unbalanced,
    empty: file.verifications.filter(({ rows }) => rows.length === 0),
    outsideYear: year ? file.verifications.filter(({ date }) => date < year.start || date > year.end) : [],
    mismatches: file.type === 4 && statesClosing(file) ? mismatchesOf(file, movements) : undefined,
    movements,
  };
}
