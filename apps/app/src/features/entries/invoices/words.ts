import { isOverdue, type OpenInvoice } from '@bookkeeping/ledger/invoice/invoice';
import { useToday } from '../../../data/books';
import { useDateWords } from '../../../language/dates';
import { useStrings } from './strings';

interface InvoiceWords {
  /** "Faktura 1042", or "Faktura 4 mars" when it has no number. */
  name(invoice: OpenInvoice): string;
  /** "Förfaller 3 april" */
  when(invoice: OpenInvoice): string;
}

export function useInvoiceWords(): InvoiceWords {
  const t = useStrings();
  const today = useToday();
  const words = useDateWords();
  const day = (date: string): string => (date.slice(0, 4) === today.slice(0, 4) ? words.day(date) : words.long(date));
  return {
    name: ({ total, invoiceNumber, date }) =>
      `${t(total < 0 ? 'creditNote' : 'invoice')} ${invoiceNumber ?? day(date)}`,
    when(invoice) {
      const { dueDate, date } = invoice;
      if (!dueDate) return t('dated', { date: day(date) });
      return dueDate === today
        ? t('dueToday')
        : t(isOverdue(invoice, today) ? 'overdue' : 'due', { date: day(dueDate) });
    },
  };
}
