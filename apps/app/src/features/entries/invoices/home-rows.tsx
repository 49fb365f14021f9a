import { isOverdue } from '@bookkeeping/ledger/invoice/invoice';
import { formatMoney, sum } from '@bookkeeping/ledger/money';
import FileClock from 'lucide-react-native/icons/file-clock';
import type { ReactNode } from 'react';
import { useToday } from '../../../data/books';
import { useNavigate } from '../../../navigation/routes';
import { ListRow } from '../../../ui/list-row';
import { useStrings } from './strings';
import { useUnpaidInvoices } from './use-invoices';

/** One row for each direction: the overdue invoices if there are any, else all the unpaid ones. */
export function InvoiceRows(): ReactNode {
  const t = useStrings();
  const today = useToday();
  const navigation = useNavigate();
  const invoices = useUnpaidInvoices() ?? [];
  return (['purchase', 'sale'] as const).map((direction) => {
    const open = invoices.filter((invoice) => invoice.direction === direction);
    const late = open.filter((invoice) => isOverdue(invoice, today));
    const shown = late.length > 0 ? late : open;
    if (shown.length === 0) return null;
    return (
      <ListRow
        key={direction}
        icon={FileClock}
        tone={late.length > 0 ? 'doubt' : undefined}
        title={t(`${direction}${late.length > 0 ? 'Late' : 'Open'}`, { count: shown.length })}
        subtitle={formatMoney(sum(shown.map(({ remainingSek }) => remainingSek)))}
        onPress={() => navigation.navigate('Invoices', { direction })}
      />
    );
  });
}
