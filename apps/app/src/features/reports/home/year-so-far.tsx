import type { Period } from '@bookkeeping/ledger/dates';
import { yearName } from '@bookkeeping/ledger/fiscal-year';
import { formatKronor, type Ore, wholeKronor } from '@bookkeeping/ledger/money';
import { yearSoFar } from '@bookkeeping/workflows/reports/year-so-far';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { useBooksQuery } from '../../../data/use-books-query';
import { useNavigate } from '../../../navigation/routes';
import { Amount } from '../../../ui/amount';
import { Inline, Stack } from '../../../ui/layout';
import { ListRow } from '../../../ui/list-row';
import { Section } from '../../../ui/section';
import { Text } from '../../../ui/text';
import { space, useColors } from '../../../ui/theme';
import { datesOf } from '../period-words';
import { useWorkingYear } from '../use-working-year';
import { barLook, MonthChart } from './month-chart';
import { useStrings } from './strings';

function Legend({ series, amount }: { readonly series: 'income' | 'costs'; readonly amount: Ore }): ReactElement {
  const t = useStrings();
  const { fill, stroke } = barLook(series, useColors());
  return (
    <Inline>
      <View style={{ width: 12, height: 12, backgroundColor: fill, borderColor: stroke, borderWidth: 1.5 }} />
      <Text variant="small" tone="muted">
        {t(series)}
      </Text>
      <Amount variant="smallStrong" ore={amount} currency="SEK" whole />
    </Inline>
  );
}

function Figures({ year }: { readonly year: Period }): ReactElement | null {
  const t = useStrings();
  const navigation = useNavigate();
  const colors = useColors();
  const { data } = useBooksQuery(['reports', 'yearSoFar', year], (books) => yearSoFar(books, year));
  if (!data) return null;
  const { income, costs, months, setAside } = data;
  return (
    <Section title={t('result', { year: yearName(year) })}>
      <Stack gap="m" style={{ paddingVertical: space.m, borderBottomWidth: 1, borderColor: colors.hairline }}>
        <MonthChart months={months} />
        <Inline wrap spread>
          <Legend series="income" amount={income} />
          <Legend series="costs" amount={costs} />
        </Inline>
      </Stack>
      <ListRow
        title={t(income < costs ? 'loss' : 'profit')}
        subtitle={t('soFar')}
        value={<Amount variant="heading" ore={income - costs} currency="SEK" whole />}
        onPress={() => navigation.navigate('Report', { name: 'income', ...year })}
      />
      {setAside ? (
        <ListRow
          title={t('setAside')}
          subtitle={t('setAsideWhy')}
          value={
            <Text variant="strong" tabular style={{ flexShrink: 0 }}>
              {t('about', { amount: formatKronor(wholeKronor(setAside)) })}
            </Text>
          }
          onPress={() => navigation.navigate('Report', { name: 'ne', ...year })}
        />
      ) : null}
    </Section>
  );
}

export function YearSoFarSection(): ReactElement | null {
  const year = useWorkingYear();
  return year?.verifications ? <Figures year={datesOf(year)} /> : null;
}
