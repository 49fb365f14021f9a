import type { BookYear } from '@bookkeeping/books/queries/years';
import CalendarRange from 'lucide-react-native/icons/calendar-range';
import type { ReactElement } from 'react';
import { useYears } from '../../data/books';
import { Empty } from '../../ui/empty';
import { Screen } from '../../ui/screen';
import { useStrings } from './strings';

interface WithYearProps {
  readonly start: string;
  readonly children: (year: BookYear) => ReactElement;
}

/** An address may name a year that the books do not have. */
export function WithYear({ start, children }: WithYearProps): ReactElement {
  const t = useStrings();
  const year = useYears().find((one) => one.start === start);
  if (year) return children(year);
  return (
    <Screen title={t('years')}>
      <Empty icon={CalendarRange} title={t('noSuchYear')} />
    </Screen>
  );
}
