import { type Posting, postingAmount } from '@bookkeeping/ledger/entry/posting';
import { type Ore, toDecimal } from '@bookkeeping/ledger/money';
import { foldCase } from '@bookkeeping/ledger/text';

// Both columns are words with a space on each side, so that a whole word is found by `instr`.

export const tag = {
  account: (account: number): string => String(account),
  vatBox: (box: string): string => `b${box}`,
  kind: (kind: string): string => `k${kind}`,
  corrects: (id: string): string => `c${id}`,
  own: (name: string): string => `t${name}`,
};

export function tagsOf(posting: Posting): string {
  let tags = ` ${tag.kind(posting.kind)} `;
  for (const { account, vatBox } of posting.rows) {
    tags += vatBox ? `${tag.account(account)} ${tag.vatBox(vatBox)} ` : `${tag.account(account)} `;
  }
  const corrected = posting.reverses ?? posting.corrects;
  if (corrected) tags += `${tag.corrects(corrected)} `;
  for (const name of posting.tags ?? []) tags += `${tag.own(name)} `;
  return tags;
}

export function amountWord(amount: Ore): string {
  return toDecimal(Math.abs(amount)).replace('.', ',');
}

/** "A 3", "a3" and "A-3" are the same reference. */
export function referenceWord(reference: string): string {
  return `#${reference.replace(/[\s-]/g, '')}`;
}

export function wordsOf(posting: Posting, number: number): string {
  const { text, counterparty, date, origin, details } = posting;
  let words = ` #${number} ${date} ${amountWord(postingAmount(posting))} ${text} ${counterparty} `;
  if (origin) words += `${referenceWord(origin.series + origin.number)} `;
  if (details?.foreign) words += `${amountWord(details.foreign.amount)} ${details.foreign.currency} `;
  for (const row of posting.rows) if (row.text) words += `${row.text} `;
  return foldCase(words);
}
