import { yearName } from '@bookkeeping/ledger/fiscal-year';
import { formatMoney } from '@bookkeeping/ledger/money';
import { yearReminders } from '@bookkeeping/workflows/years/reminders';
import CalendarPlus from 'lucide-react-native/icons/calendar-plus';
import Scale from 'lucide-react-native/icons/scale';
import type { ReactElement } from 'react';
import { useBooksQuery } from '../../data/use-books-query';
import { useNavigate } from '../../navigation/routes';
import { ListRow } from '../../ui/list-row';
import { useStrings } from './strings';

export function HomeRows(): ReactElement {
  const t = useStrings();
  const navigation = useNavigate();
  const { toCreate, withoutOpening, unbalanced } = useBooksQuery(['years', 'reminders'], yearReminders).data ?? {};
  return (
    <>
      {toCreate && (
        <ListRow
          icon={CalendarPlus}
          title={t('create', { year: yearName(toCreate) })}
          subtitle={t('createHint')}
          onPress={() => navigation.navigate('Years')}
        />
      )}
      {withoutOpening && (
        <ListRow
          icon={Scale}
          tone="doubt"
          title={t('enterOpening', { year: yearName(withoutOpening) })}
          subtitle={t('enterOpeningHint')}
          onPress={() => navigation.navigate('Opening', { start: withoutOpening.start })}
        />
      )}
      {unbalanced && (
        <ListRow
          icon={Scale}
          tone="doubt"
          title={t('differenceRow', { year: yearName(unbalanced.year) })}
          subtitle={t('difference', { amount: formatMoney(Math.abs(unbalanced.difference)) })}
          onPress={() => navigation.navigate('Year', { start: unbalanced.year.start })}
        />
      )}
    </>
  );
}
