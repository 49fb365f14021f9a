import { swedishDate } from '@bookkeeping/ledger/dates';
import { formatKronor } from '@bookkeeping/ledger/money';
import type { VatPeriodStatus } from '@bookkeeping/workflows/filing/vat-periods';
import BookOpenText from 'lucide-react-native/icons/book-open-text';
import FileText from 'lucide-react-native/icons/file-text';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { useToday } from '../../../data/books';
import { useNavigate } from '../../../navigation/routes';
import { ListRow } from '../../../ui/list-row';
import { Notice } from '../../../ui/notice';
import { Section } from '../../../ui/section';
import { datesOf, usePeriodWords } from '../period-words';
import { HandOver } from './hand-over';
import { useStrings } from './strings';

export function ReturnRow({ status }: { readonly status: VatPeriodStatus }): ReactElement {
  const t = useStrings();
  const navigation = useNavigate();
  const open = (): void => navigation.navigate('Report', { name: 'vat', ...datesOf(status.period) });
  return <ListRow icon={FileText} title={t('seeBoxes')} subtitle={t('seeBoxesHolds')} onPress={open} />;
}

function usePaymentWords({ boxes, due }: VatPeriodStatus): string | undefined {
  const t = useStrings();
  const words = usePeriodWords();
  const amount = formatKronor(Math.abs(boxes['49']));
  if (due < useToday()) return undefined;
  if (boxes['49'] === 0) return t('nothingToPay');
  return boxes['49'] < 0 ? t('refund', { amount }) : t('pay', { amount, date: words.day(due) });
}

export function VatFiled({ status }: { readonly status: VatPeriodStatus }): ReactElement {
  const t = useStrings();
  const words = usePeriodWords();
  const navigation = useNavigate();
  const payment = usePaymentWords(status);
  const last = status.filings.at(-1);
  const dates = status.settlements.map(({ date }) => date).sort();
  const [start, end] = [dates[0], dates.at(-1)];
  const title = last ? t('filedOn', { date: words.day(swedishDate(new Date(last.registeredAt))) }) : t('filedBefore');
  return (
    <>
      <Notice kind="good" title={title}>
        {payment}
      </Notice>
      <View>
        <ReturnRow status={status} />
        {start && end && (
          <ListRow
            icon={BookOpenText}
            title={t('settlement')}
            onPress={() =>
              navigation.navigate('VerificationsOf', {
                title: t('settlements'),
                filter: { period: { start, end }, kinds: ['vatSettlement'] },
              })
            }
          />
        )}
      </View>
      <Section title={t('again')} spaced>
        <HandOver kind="vat" period={datesOf(status.period)} />
      </Section>
    </>
  );
}
