import type { Books, Scope } from '@bookkeeping/books/books';
import { defineCollection } from '@bookkeeping/books/collections';
import { change, getItem, setFields } from '@bookkeeping/books/items';
import { type Period, periodKey } from '@bookkeeping/ledger/dates';
import { MAX_AMOUNT_ORE } from '@bookkeeping/ledger/money';
import { defineRefusals } from '@bookkeeping/ledger/refusal';
import type { TaxAnswers, TaxInputs } from '@bookkeeping/ledger/tax/inputs';

// Both are keyed by the fiscal year's `periodKey`.
const TAX_AMOUNTS = defineCollection<Record<string, number>>('taxAmounts');
const TAX_ANSWERS = defineCollection<TaxAnswers>('taxAnswers');

const refuse = defineRefusals({
  taxAmountInvalid: (field: string) => ({
    sv: `${field} ska vara hela kronor, utan minustecken.`,
    en: `${field} must be whole kronor, with no minus sign.`,
  }),
});

export interface TaxInputChanges {
  /** Whole kronor by field. `undefined` hands a field back to its proposal. */
  readonly amounts?: Readonly<Record<string, number | undefined>>;
  readonly answers?: TaxAnswers;
}

export function isTaxAmount(kronor: number): boolean {
  return Number.isInteger(kronor) && kronor >= 0 && kronor * 100 <= MAX_AMOUNT_ORE;
}

export async function taxInputsOf(scope: Scope, year: Period): Promise<TaxInputs> {
  return {
    amounts: (await getItem(scope, TAX_AMOUNTS, periodKey(year)))?.value ?? {},
    answers: (await getItem(scope, TAX_ANSWERS, periodKey(year)))?.value ?? {},
  };
}

function differing<Fields extends object>(given: Fields, stored: object): Partial<Fields> {
  const before = new Map(Object.entries(stored));
  const changed = Object.entries(given).filter(([field, value]) => value !== before.get(field));
  return Object.fromEntries(changed) as Partial<Fields>;
}

/** Records only what differs, so that two devices that type different fields both keep theirs. */
export function setTaxInputs(
  books: Books,
  year: Period,
  { amounts = {}, answers = {} }: TaxInputChanges,
): Promise<void> {
  return books.write(async (tx) => {
    const invalid = Object.entries(amounts).find(([, kronor]) => kronor !== undefined && !isTaxAmount(kronor));
    if (invalid) throw refuse.taxAmountInvalid(invalid[0]);
    const stored = await taxInputsOf(tx, year);
    const changes = [
      change(TAX_AMOUNTS, periodKey(year), differing(amounts, stored.amounts)),
      change(TAX_ANSWERS, periodKey(year), differing(answers, stored.answers)),
    ];
    await setFields(
      tx,
      changes.filter(({ fields, cleared }) => cleared || Object.keys(fields).length > 0),
    );
  });
}
