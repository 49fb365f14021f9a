import { addMonths, contains, endOfMonth, type Period, startOfMonth } from '@bookkeeping/ledger/dates';
import {
  listVatPeriods,
  needsFiling,
  setFirstVatPeriodEnd,
  type VatPeriodStatus,
} from '@bookkeeping/workflows/filing/vat-periods';
import Check from 'lucide-react-native/icons/check';
import Hourglass from 'lucide-react-native/icons/hourglass';
import Send from 'lucide-react-native/icons/send';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { useBooks, useCompany, useToday } from '../../data/books';
import { useAction } from '../../data/use-action';
import { useBooksQuery } from '../../data/use-books-query';
import { useNavigate } from '../../navigation/routes';
import { Amount } from '../../ui/amount';
import { ListRow } from '../../ui/list-row';
import { Section } from '../../ui/section';
import { Text } from '../../ui/text';
import { Toggle } from '../../ui/toggle';
import { datesOf, usePeriodWords } from './period-words';
import { useStrings } from './strings';

const LOOKS = {
  running: { icon: Hourglass, tone: 'quiet' },
  open: { icon: Send, tone: 'sign' },
  filed: { icon: Check, tone: 'good' },
  changed: { icon: TriangleAlert, tone: 'doubt' },
} as const;

export function useVatPeriods(): readonly VatPeriodStatus[] | undefined {
  return useBooksQuery(['reports', 'vatPeriods'], listVatPeriods).data;
}

function PeriodRow({ status }: { readonly status: VatPeriodStatus }): ReactElement {
  const t = useStrings();
  const words = usePeriodWords();
  const navigation = useNavigate();
  const { state, due, empty, boxes } = status;
  const period = datesOf(status.period);
  const overdue = due < useToday();
  const bygone = state === 'open' && empty && overdue;
  return (
    <ListRow
      {...LOOKS[state]}
      {...(bygone && { tone: 'quiet' })}
      title={words.title(period)}
      subtitle={bygone ? t('empty') : state === 'open' ? words.due(due) : t(state)}
      value={
        <View style={{ alignItems: 'flex-end' }}>
          <Amount variant="strong" ore={Math.abs(boxes['49']) * 100} currency="SEK" whole />
          {boxes['49'] < 0 && (
            <Text variant="small" tone="muted">
              {t('back')}
            </Text>
          )}
        </View>
      }
      onPress={() =>
        needsFiling(status)
          ? navigation.navigate('VatFiling', period)
          : navigation.navigate('Report', { name: 'vat', ...period })
      }
    />
  );
}

/** For an extended first year with yearly VAT, until something in it is filed. */
function SplitYear({ year, periods }: { year: Period; periods: readonly VatPeriodStatus[] }): ReactElement | null {
  const t = useStrings();
  const books = useBooks();
  const words = usePeriodWords();
  const firstEnd = endOfMonth(addMonths(startOfMonth(year.end), -12));
  const split = useAction((on: boolean) => setFirstVatPeriodEnd(books, on ? firstEnd : undefined));
  const offered = useCompany().vatPeriod === 'year' && contains(year, firstEnd);
  if (!offered || periods.some(({ filings }) => filings.length > 0)) return null;
  const help = t('splitYearHelp', { date: words.day(firstEnd) });
  const value = periods.some(({ period }) => period.end === firstEnd);
  return <Toggle label={t('splitYear')} help={help} value={value} onChange={split.run} />;
}

export function VatSection({ year }: { readonly year: Period }): ReactElement | null {
  const t = useStrings();
  const periods = (useVatPeriods() ?? []).filter(
    ({ period }) => contains(year, period.start) || contains(year, period.end),
  );
  if (periods.length === 0) return null;
  return (
    <Section title={t('vat')}>
      {[...periods].reverse().map((status) => (
        <PeriodRow key={status.period.start} status={status} />
      ))}
      <SplitYear year={year} periods={periods} />
    </Section>
  );
}
