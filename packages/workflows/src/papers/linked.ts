import type { Scope } from '@bookkeeping/books/books';
import { getVerifications } from '@bookkeeping/books/queries/verifications';
import type { Verification } from '@bookkeeping/ledger/entry/posting';
import { type Linked, linkedIds } from '@bookkeeping/ledger/report/records/links';

/** The corrections and originals that these verifications point to. */
export async function linkedTo(scope: Scope, verifications: readonly Verification[]): Promise<Linked> {
  const linked = await getVerifications(scope, verifications.flatMap(linkedIds));
  return new Map(linked.map((verification) => [verification.id, verification]));
}
