import { canBeLost } from '@bookkeeping/ledger/invoice/bad-debt';
import { paymentForm } from '@bookkeeping/ledger/invoice/payment';
import { type UnpaidInvoice, withdrawInvoice } from '@bookkeeping/workflows/invoices/invoices';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import type { ReactElement } from 'react';
import { useBooks, useToday } from '../../../data/books';
import { useAction } from '../../../data/use-action';
import { useDateWords } from '../../../language/dates';
import { type ScreenProps, useNavigate } from '../../../navigation/routes';
import { Amount } from '../../../ui/amount';
import { Button } from '../../../ui/button';
import { Empty } from '../../../ui/empty';
import { Fact, ListRow } from '../../../ui/list-row';
import { Notice } from '../../../ui/notice';
import { Loading } from '../../../ui/progress';
import { Screen } from '../../../ui/screen';
import { Section } from '../../../ui/section';
import { Sign } from '../../../ui/sign';
import { Text } from '../../../ui/text';
import { Documents } from '../../verifications/documents';
import { useStrings } from './strings';
import { useUnpaidInvoices } from './use-invoices';
import { useInvoiceWords } from './words';

function History({ invoice: { steps, currency } }: { readonly invoice: UnpaidInvoice }): ReactElement {
  const t = useStrings();
  const dates = useDateWords();
  const navigation = useNavigate();
  return (
    <Section title={t('history')}>
      {steps.map(({ verificationId, date, paid, books }) => (
        <ListRow
          key={verificationId}
          title={t(books ? 'stepBooked' : paid ? 'stepPaid' : 'stepRestated')}
          subtitle={dates.long(date)}
          value={paid === 0 ? undefined : <Amount ore={paid} currency={currency} />}
          onPress={() => navigation.navigate('Verification', { id: verificationId })}
        />
      ))}
    </Section>
  );
}

interface DetailProps {
  readonly invoice: UnpaidInvoice;
  readonly all: readonly UnpaidInvoice[];
}

function Detail({ invoice, all }: DetailProps): ReactElement {
  const t = useStrings();
  const [books, today, navigation] = [useBooks(), useToday(), useNavigate()];
  const [words, dates] = [useInvoiceWords(), useDateWords()];
  const { currency, steps } = invoice;
  const [document, ...more] = invoice.attachments;
  const pay = (lost?: boolean): void =>
    navigation.replace('EntryDraft', {
      draftId: books.host.randomId(),
      start: { ...paymentForm([invoice], all, today), lost },
    });
  const withdraw = useAction(async () =>
    navigation.replace('Review', { draftId: await withdrawInvoice(books, invoice.id) }),
  );
  const sign = (
    <Sign label={t('left')}>
      <Amount variant="display" ore={invoice.remaining} currency={currency} />
      <Text tone="muted">{words.when(invoice)}</Text>
    </Sign>
  );
  return (
    <Screen
      title={invoice.counterparty || words.name(invoice)}
      subtitle={words.name(invoice)}
      sign={sign}
      footer={<Button kind="go" label={t('pay')} onPress={() => pay()} />}
    >
      {!invoice.booked && <Notice>{t('keptWhy')}</Notice>}
      <Section title={t('about')}>
        <Fact label={t('what')}>{invoice.text}</Fact>
        <Fact label={t('invoiceDate')}>{dates.long(invoice.date)}</Fact>
        <Fact label={t('total')}>
          <Amount ore={invoice.total} currency={currency} />
        </Fact>
        {invoice.foreign && (
          <Fact label={t('inSek')}>
            <Amount ore={invoice.remainingSek} currency="SEK" />
          </Fact>
        )}
      </Section>
      {steps.length > 0 && <History invoice={invoice} />}
      {canBeLost(invoice) && invoice.remaining > 0 && <Button label={t('lose')} onPress={() => pay(true)} />}
      {steps.length === 0 && <Button label={t('withdraw')} busy={withdraw.busy} onPress={withdraw.run} />}
      {document !== undefined && <Documents hashes={[document, ...more]} />}
    </Screen>
  );
}

export function InvoiceScreen({ route, navigation }: ScreenProps<'Invoice'>): ReactElement {
  const t = useStrings();
  const all = useUnpaidInvoices();
  const invoice = all?.find(({ id }) => id === route.params.id);
  if (all && invoice) return <Detail invoice={invoice} all={all} />;
  const action = { label: t('showAll'), onPress: () => navigation.popTo('Invoices') };
  return (
    <Screen title={t('invoice')}>
      {all ? <Empty icon={CircleCheck} title={t('settled')} action={action} /> : <Loading />}
    </Screen>
  );
}
