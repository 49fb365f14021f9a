import type { Books } from '@bookkeeping/books/books';
import { change, setFields } from '@bookkeeping/books/items';
import { defineRefusals } from '@bookkeeping/ledger/refusal';
import { parseBuyerNumber } from '@bookkeeping/ledger/vat/buyer-number';
import { EU_BUYERS } from '../reports/ec-sales.ts';

const refuse = defineRefusals({
  buyerNumberInvalid: () => ({
    sv: 'Det ser inte ut som ett momsnummer från ett annat EU-land. Det börjar med landskoden, som i DE123456789.',
    en: 'That does not look like a VAT number from another EU country. It starts with the country code, as in DE123456789.',
  }),
});

/** Gives sales their buyer's VAT number without changing the verifications. `null` says that the buyer has none. */
export async function setBuyerNumber(
  books: Books,
  verificationIds: readonly string[],
  typed: string | null,
): Promise<void> {
  const vatNumber = typed === null ? '' : parseBuyerNumber(typed);
  if (vatNumber === undefined) throw refuse.buyerNumberInvalid();
  const changes = verificationIds.map((id) => change(EU_BUYERS, id, { vatNumber }));
  await books.write((tx) => setFields(tx, changes));
}
