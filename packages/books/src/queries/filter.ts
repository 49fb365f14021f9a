import { isIsoDate, type Period, periodKey } from '@bookkeeping/ledger/dates';
import type { PostingKind } from '@bookkeeping/ledger/entry/posting';
import { parseAmount } from '@bookkeeping/ledger/money';
import { foldCase } from '@bookkeeping/ledger/text';
import type { VatBox } from '@bookkeeping/ledger/vat/boxes';
import { and, between, eq, or, type SQL, sql } from 'drizzle-orm';
import type { Scope } from '../books.ts';
import { amountWord, referenceWord, tag } from '../projection/listing.ts';
import { anyOf } from '../storage/bulk.ts';
import { listing } from '../storage/schema.ts';

/** Plain JSON, so that a screen can pass it on. All that is given must hold; in a list, any one is enough. */
export interface VerificationFilter {
  readonly year?: Period;
  readonly period?: Period;
  readonly accounts?: readonly number[];
  readonly vatBoxes?: readonly VatBox[];
  readonly kinds?: readonly PostingKind[];
  readonly tags?: readonly string[];
  /** The reversal and the right version of this verification. */
  readonly correctionsOf?: string;
  /** Words, a number, a source reference such as "A 3", an amount, a date or an account. */
  readonly search?: string;
}

const MOST_SEARCH_WORDS = 12;
const MOST_INLINE_TAGS = 40;

function hasAnyTag(tags: readonly string[]): SQL {
  const padded = tags.map((name) => ` ${name} `);
  // SQLite limits how deep an expression may nest, and a report line can span hundreds of accounts.
  if (padded.length > MOST_INLINE_TAGS)
    return sql`exists (select 1 from ${anyOf(padded)} where instr(${listing.tags}, value))`;
  return or(...padded.map((name) => sql`instr(${listing.tags}, ${name})`)) ?? sql`false`;
}

function hasText(text: string): SQL {
  return sql`instr(${listing.words}, ${text})`;
}

/** Letters match inside compounds too, as "material" in "kontorsmaterial"; digits only from a word's start. */
function hasWord(word: string): SQL | undefined {
  if (/^\d{4}$/.test(word)) return or(hasText(` ${word}`), hasAnyTag([word]));
  return hasText(/^\d/.test(word) ? ` ${word}` : word);
}

/** True for the verification whose own or source number the search is. */
export function isReference(search: string): SQL | undefined {
  const text = foldCase(search).trim();
  if (!/^#?\S{0,8}[ -]?\d+$/.test(text) || isIsoDate(text)) return undefined;
  return sql`${hasText(` ${referenceWord(text.replace(/^#(?=\d)/, ''))} `)} > 0`;
}

function matchesSearch(search: string): SQL | undefined {
  const text = foldCase(search).trim();
  if (text === '') return undefined;
  const amount = parseAmount(text);
  // As words, "a" and "3" would match most of the books.
  const words = /^\p{L} \d+$/u.test(text) ? [` ${text}`] : text.split(' ').slice(0, MOST_SEARCH_WORDS);
  return or(
    isReference(search),
    amount === undefined ? undefined : hasText(` ${amountWord(amount)} `),
    and(...words.map(hasWord)),
  );
}

export function matching(scope: Scope, filter: VerificationFilter): SQL | undefined {
  const { year, period, accounts, vatBoxes, kinds, tags, correctionsOf, search } = filter;
  return and(
    eq(listing.company, scope.companyId),
    year && eq(listing.year, periodKey(year)),
    period && between(listing.date, period.start, period.end),
    accounts && hasAnyTag(accounts.map(tag.account)),
    vatBoxes && hasAnyTag(vatBoxes.map(tag.vatBox)),
    kinds && hasAnyTag(kinds.map(tag.kind)),
    tags && hasAnyTag(tags.map(tag.own)),
    correctionsOf === undefined ? undefined : hasAnyTag([tag.corrects(correctionsOf)]),
    search === undefined ? undefined : matchesSearch(search),
  );
}
