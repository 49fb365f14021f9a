import type { Scope } from '@bookkeeping/books/books';
import { defineCollection } from '@bookkeeping/books/collections';
import { listItems } from '@bookkeeping/books/items';
import { boxedMovements } from '@bookkeeping/books/queries/balances';
import { listVerifications } from '@bookkeeping/books/queries/verifications';
import type { Period } from '@bookkeeping/ledger/dates';
import type { Verification } from '@bookkeeping/ledger/entry/posting';
import { type EcSalesList, ecSalesList } from '@bookkeeping/ledger/report/ec-sales-report';
import { EC_BOXES, type EcSale, ecSalesPeriods } from '@bookkeeping/ledger/vat/ec-sales';

/** A buyer's VAT number that was given after booking, keyed by the verification. Empty when the buyer has none. */
export const EU_BUYERS = defineCollection<{ readonly vatNumber: string }>('euBuyers');

export interface BookedEcSale extends EcSale {
  readonly verification: Verification;
}

/** Every sale to an EU business in a period, but for those that were reversed within it. */
export async function ecSalesIn(scope: Scope, period: Period): Promise<BookedEcSale[]> {
  const verifications = await listVerifications(scope, { period, vatBoxes: EC_BOXES }, { order: 'date' });
  const given = new Map((await listItems(scope, EU_BUYERS)).map(({ key, value }) => [key, value.vatNumber]));
  const ids = new Set(verifications.map(({ id }) => id));
  const cancelled = new Set(
    verifications.flatMap(({ id, reversedBy }) => (reversedBy && ids.has(reversedBy) ? [id, reversedBy] : [])),
  );
  return verifications
    .filter(({ id }) => !cancelled.has(id))
    .flatMap((verification) => {
      const { id, reverses = id, rows } = verification;
      return rows.flatMap(({ vatBox, amount, vatBase = amount, euCustomerVat }) => {
        if (!vatBox || !EC_BOXES.includes(vatBox) || vatBase === 0) return [];
        const buyer = given.get(id) ?? given.get(reverses) ?? (euCustomerVat || undefined);
        return { verification, verificationId: id, vatBox, vatBase, buyer };
      });
    });
}

export async function ecSalesListOf(scope: Scope, period: Period): Promise<EcSalesList> {
  return ecSalesList(period, await ecSalesIn(scope, period));
}

/** The months and quarters that need a list, oldest first. */
export async function listEcSalesPeriods(scope: Scope): Promise<Period[]> {
  return ecSalesPeriods(await boxedMovements(scope));
}
