import { type UnpaidInvoice, unpaidInvoices } from '@bookkeeping/workflows/invoices/invoices';
import { useBooksQuery } from '../../../data/use-books-query';

/** Undefined until they have been read. */
export function useUnpaidInvoices(): readonly UnpaidInvoice[] | undefined {
  return useBooksQuery(['invoices', 'unpaid'], (books) => unpaidInvoices(books)).data;
}
