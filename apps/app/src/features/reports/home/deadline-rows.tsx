import { listDeadlines } from '@bookkeeping/workflows/filing/deadlines';
import type { VatPeriodStatus } from '@bookkeeping/workflows/filing/vat-periods';
import CalendarClock from 'lucide-react-native/icons/calendar-clock';
import type { ReactElement } from 'react';
import { useBooksQuery } from '../../../data/use-books-query';
import { useNavigate } from '../../../navigation/routes';
import { ListRow } from '../../../ui/list-row';
import { datesOf, usePeriodWords } from '../period-words';
import { useStrings } from './strings';
import { useVatOutlook } from './vat-sign';

/** The rest are on the Reports tab. */
const MOST_WAITING_PERIODS = 2;

export function DeadlineRows(): ReactElement {
  const t = useStrings();
  const words = usePeriodWords();
  const navigation = useNavigate();
  const { waiting = [] } = useVatOutlook() ?? {};
  const { data: deadlines = [] } = useBooksQuery(['reports', 'deadlines'], listDeadlines);

  const vatTitle = ({ state, period }: VatPeriodStatus): string =>
    t(state === 'filed' ? 'vatUnpaid' : state === 'changed' ? 'vatChanged' : 'vatWaits', {
      period: words.name(period),
    });
  const rows = [
    ...waiting.slice(0, MOST_WAITING_PERIODS).map((status) => ({
      title: vatTitle(status),
      due: status.due,
      dated: status.state !== 'changed',
      open: () => navigation.navigate('VatFiling', datesOf(status.period)),
    })),
    ...deadlines.map(({ kind, period, due }) => ({
      title: t(kind, { period: words.name(period) }),
      due,
      dated: true,
      open: () => navigation.navigate('HandIn', { kind, ...period }),
    })),
  ];
  return (
    <>
      {rows
        .sort((one, other) => one.due.localeCompare(other.due))
        .map(({ title, due, dated, open }) => (
          <ListRow
            key={title}
            icon={CalendarClock}
            tone={words.isUrgent(due) ? 'doubt' : 'quiet'}
            title={title}
            subtitle={dated ? words.due(due) : undefined}
            onPress={open}
          />
        ))}
    </>
  );
}
