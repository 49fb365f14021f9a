import { yearName } from '@bookkeeping/ledger/fiscal-year';
import { sum } from '@bookkeeping/ledger/money';
import { monthlyQuota } from '@bookkeeping/workflows/quota';
import BookOpenText from 'lucide-react-native/icons/book-open-text';
import ChartColumn from 'lucide-react-native/icons/chart-column';
import Gauge from 'lucide-react-native/icons/gauge';
import type { ReactElement } from 'react';
import { useCurrentYear, useToday, useYears } from '../../data/books';
import { useBooksQuery } from '../../data/use-books-query';
import { formatCount } from '../../language/count';
import { useDateWords } from '../../language/dates';
import { useFeatures } from '../../navigation/registry';
import { openTab } from '../../navigation/routes';
import { ListRow } from '../../ui/list-row';
import { Section } from '../../ui/section';
import { Text } from '../../ui/text';
import { useStrings } from './strings';

function QuotaRow(): ReactElement {
  const t = useStrings();
  const month = useDateWords().monthName(useToday());
  const { data: quota } = useBooksQuery(['home', 'quota'], monthlyQuota);
  const spent = quota && quota.used >= quota.limit;
  return (
    <ListRow
      icon={Gauge}
      tone={spent ? 'doubt' : 'quiet'}
      title={t('quota', { month })}
      subtitle={quota ? t(spent ? 'quotaSpent' : 'quotaFree', { limit: quota.limit }) : ' '}
      value={
        quota && (
          <Text variant="strong" tabular>
            {t('quotaUsed', { ...quota })}
          </Text>
        )
      }
    />
  );
}

export function BooksSection(): ReactElement {
  const t = useStrings();
  const year = useCurrentYear();
  const count = sum(useYears().map(({ verifications }) => verifications));
  const hasReports = useFeatures().some((feature) => feature.tabs?.Reports);
  return (
    <Section title={t('books')}>
      <ListRow
        icon={BookOpenText}
        title={t('verifications', { count, shown: formatCount(count) })}
        subtitle={
          count > 0 && year
            ? t('inYear', { shown: formatCount(year.verifications), year: yearName(year) })
            : t('firstOne')
        }
        onPress={() => openTab('Verifications')}
      />
      {hasReports && (
        <ListRow
          icon={ChartColumn}
          title={t('reports')}
          subtitle={t('reportsHold')}
          onPress={() => openTab('Reports')}
        />
      )}
      <QuotaRow />
    </Section>
  );
}
