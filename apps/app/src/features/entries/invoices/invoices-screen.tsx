import { isOverdue, type OpenInvoice } from '@bookkeeping/ledger/invoice/invoice';
import { sum } from '@bookkeeping/ledger/money';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import ClockAlert from 'lucide-react-native/icons/clock-alert';
import FileText from 'lucide-react-native/icons/file-text';
import type { ReactElement } from 'react';
import { useToday } from '../../../data/books';
import { type ScreenProps, useNavigate } from '../../../navigation/routes';
import { Amount } from '../../../ui/amount';
import { Choice } from '../../../ui/choice';
import { Empty } from '../../../ui/empty';
import { ListRow } from '../../../ui/list-row';
import { LongList } from '../../../ui/long-list';
import { Loading } from '../../../ui/progress';
import { Screen } from '../../../ui/screen';
import { Sign } from '../../../ui/sign';
import { Text } from '../../../ui/text';
import { useStrings } from './strings';
import { useUnpaidInvoices } from './use-invoices';
import { useInvoiceWords } from './words';

const DIRECTIONS = ['purchase', 'sale'] as const;

function InvoiceRow({ invoice }: { readonly invoice: OpenInvoice }): ReactElement {
  const t = useStrings();
  const words = useInvoiceWords();
  const navigation = useNavigate();
  const late = isOverdue(invoice, useToday());
  return (
    <ListRow
      icon={late ? ClockAlert : FileText}
      tone={late ? 'doubt' : undefined}
      title={invoice.counterparty || invoice.text}
      subtitle={words.when(invoice) + (invoice.remaining === invoice.total ? '' : `, ${t('partlyPaid')}`)}
      value={<Amount variant="strong" ore={invoice.remaining} currency={invoice.foreign?.currency} />}
      onPress={() => navigation.navigate('Invoice', { id: invoice.id })}
    />
  );
}

export function InvoicesScreen({ route, navigation }: ScreenProps<'Invoices'>): ReactElement {
  const t = useStrings();
  const today = useToday();
  const all = useUnpaidInvoices();
  if (!all)
    return (
      <Screen title={t('title')}>
        <Loading />
      </Screen>
    );

  const direction = DIRECTIONS.find((one) => one === route.params?.direction) ?? all[0]?.direction ?? 'purchase';
  const invoices = all.filter((invoice) => invoice.direction === direction);
  const late = invoices.filter((invoice) => isOverdue(invoice, today)).length;
  const sign = (
    <Sign label={t(direction)}>
      <Amount variant="display" ore={sum(invoices.map(({ remainingSek }) => remainingSek))} currency="SEK" />
      <Text tone="muted">
        {t('count', { count: invoices.length }) + (late > 0 ? `, ${t('ofWhichLate', { count: late })}` : '')}
      </Text>
    </Sign>
  );
  return (
    <Screen title={t('title')} sign={sign} scroll={false}>
      <Choice
        hideLabel
        label={t('which')}
        options={DIRECTIONS.map((value) => ({ value, label: t(value) }))}
        value={direction}
        onChange={(next) => navigation.setParams({ direction: next })}
      />
      <LongList
        items={invoices}
        keyOf={({ id }) => id}
        renderItem={(invoice) => <InvoiceRow invoice={invoice} />}
        empty={
          <Empty
            icon={CircleCheck}
            title={t(`${direction}Empty`)}
            message={t(`${direction}EmptyWhy`)}
            action={{ label: t('newEntry'), onPress: () => navigation.navigate('NewEntry') }}
          />
        }
      />
    </Screen>
  );
}
