import type { VerificationFilter } from '@bookkeeping/books/queries/filter';
import { yearName } from '@bookkeeping/ledger/fiscal-year';
import BookOpenText from 'lucide-react-native/icons/book-open-text';
import SearchX from 'lucide-react-native/icons/search-x';
import { type ReactElement, useState } from 'react';
import { useCurrentYear, useYears } from '../../data/books';
import { formatCount } from '../../language/count';
import { openTab, type ScreenProps } from '../../navigation/routes';
import { Empty } from '../../ui/empty';
import { Screen } from '../../ui/screen';
import { SearchField } from '../../ui/search-field';
import { useSettled } from '../../ui/use-settled';
import { YearPicker } from '../../ui/year-picker';
import { useStrings } from './strings';
import { VerificationList } from './verification-list';

export function VerificationsScreen(): ReactElement {
  const t = useStrings();
  const years = useYears();
  const current = useCurrentYear();
  const [chosenStart, setChosenStart] = useState<string>();
  const [typed, setTyped] = useState('');
  const [allYearsFor, setAllYearsFor] = useState<string>();
  const search = useSettled(typed.trim());
  const allYears = search !== '' && allYearsFor === search;
  // In January the new year is still empty, and the work goes on in the old one.
  const busiest = current?.verifications ? current : years.findLast(({ verifications }) => verifications > 0);
  const year = years.find(({ start }) => start === chosenStart) ?? busiest ?? current;
  const filter: VerificationFilter = {
    year: year && !allYears ? { start: year.start, end: year.end } : undefined,
    search: search || undefined,
  };

  function heading(count: number): string {
    const words = t(search ? 'hits' : 'count', { count, shown: formatCount(count) });
    return allYears ? t('inAllYears', { hits: words }) : words;
  }

  const widen = { label: t('searchAllYears'), onPress: () => setAllYearsFor(search) };
  return (
    <Screen
      title={t('title')}
      scroll={false}
      actions={
        year && (
          <YearPicker
            years={years}
            value={year}
            onChange={({ start }) => {
              setChosenStart(start);
              setAllYearsFor(undefined);
            }}
          />
        )
      }
    >
      <SearchField label={t('search')} value={typed} onChange={setTyped} />
      <VerificationList
        filter={filter}
        knownCount={search ? undefined : year?.verifications}
        heading={heading}
        empty={
          search ? (
            <Empty
              icon={SearchX}
              title={t('noHits')}
              message={t('noHitsWhy')}
              action={years.length > 1 && !allYears ? widen : undefined}
            />
          ) : (
            <Empty
              icon={BookOpenText}
              title={t('none', { year: year ? yearName(year) : '' })}
              message={t('noneWhy')}
              action={{ label: t('bookFirst'), onPress: () => openTab('Home') }}
            />
          )
        }
      />
    </Screen>
  );
}

/** The verifications behind a figure. */
export function VerificationsOfScreen({ route }: ScreenProps<'VerificationsOf'>): ReactElement {
  const t = useStrings();
  // An address that was cut short has neither.
  const { title = t('title'), filter = {} } = route.params ?? {};
  const period = filter.period ?? filter.year;
  return (
    <Screen title={title} subtitle={period && `${period.start} – ${period.end}`} scroll={false}>
      <VerificationList
        filter={filter}
        heading={(count) => t('count', { count, shown: formatCount(count) })}
        empty={<Empty icon={BookOpenText} title={t('noneBehind')} message={filter.accounts && t('noneBehindWhy')} />}
      />
    </Screen>
  );
}
