import type { IsoDate, Period } from '@bookkeeping/ledger/dates';
import { yearName } from '@bookkeeping/ledger/fiscal-year';
import { createYear } from '@bookkeeping/workflows/companies';
import { nextYear } from '@bookkeeping/workflows/years/next';
import FileInput from 'lucide-react-native/icons/file-input';
import Lock from 'lucide-react-native/icons/lock';
import { type ReactElement, useState } from 'react';
import { View } from 'react-native';
import { useBooks, useCompany, useCurrentYear, useToday, useYears } from '../../data/books';
import { useAction } from '../../data/use-action';
import { useBooksQuery } from '../../data/use-books-query';
import { formatCount } from '../../language/count';
import { useDateWords } from '../../language/dates';
import type { ScreenProps } from '../../navigation/routes';
import { Button } from '../../ui/button';
import { DateField } from '../../ui/date-field';
import { ListRow } from '../../ui/list-row';
import { Plate } from '../../ui/plate';
import { Screen } from '../../ui/screen';
import { Sheet } from '../../ui/sheet';
import { Text } from '../../ui/text';
import { toast } from '../../ui/toast';
import { useStrings } from './strings';

function NextYearSheet({ usual, onClose }: { readonly usual: Period; readonly onClose: () => void }): ReactElement {
  const t = useStrings();
  const dates = useDateWords();
  const books = useBooks();
  const { form } = useCompany();
  const [end, setEnd] = useState<IsoDate | undefined>(usual.end);
  const create = useAction(
    async () => {
      const year = { start: usual.start, end: end ?? '' };
      await createYear(books, year);
      onClose();
      toast(t('created', { year: yearName(year) }));
    },
    { inline: true },
  );
  return (
    <Sheet
      open
      title={t('create', { year: yearName(usual) })}
      onClose={onClose}
      footer={<Button kind="go" label={t('createYear')} busy={create.busy} onPress={create.run} />}
    >
      <Text>{t('startsOn', { date: dates.long(usual.start) })}</Text>
      <DateField
        label={t('lastDay')}
        help={form === 'ab' ? t('lastDayHelp') : undefined}
        value={end}
        onChange={setEnd}
        error={create.error}
      />
    </Sheet>
  );
}

export function YearsScreen({ navigation }: ScreenProps<'Years'>): ReactElement {
  const t = useStrings();
  const today = useToday();
  const years = [...useYears()].reverse();
  const current = useCurrentYear();
  const next = useBooksQuery(['years', 'next'], nextYear).data;
  const [creating, setCreating] = useState<Period>();
  return (
    <Screen
      title={t('years')}
      footer={
        next && (
          <Button
            kind={next.start <= today ? 'go' : 'outline'}
            label={t('create', { year: yearName(next) })}
            onPress={() => setCreating(next)}
          />
        )
      }
    >
      <View>
        {years.map((year) => (
          <ListRow
            key={year.start}
            plate={yearName(year)}
            tone={year === current ? 'sign' : 'quiet'}
            title={t('verifications', { count: year.verifications, shown: formatCount(year.verifications) })}
            subtitle={`${year.start} – ${year.end}`}
            value={
              <Plate size="small" tone={year.closed ? 'quiet' : 'good'} icon={year.closed ? Lock : undefined}>
                {t(year.closed ? 'closed' : 'open')}
              </Plate>
            }
            chevron
            onPress={() => navigation.navigate('Year', { start: year.start })}
          />
        ))}
        <ListRow icon={FileInput} title={t('importRow')} onPress={() => navigation.navigate('SieImport')} />
      </View>
      <Text tone="muted">{t('severalOpen')}</Text>
      {creating && <NextYearSheet usual={creating} onClose={() => setCreating(undefined)} />}
    </Screen>
  );
}
