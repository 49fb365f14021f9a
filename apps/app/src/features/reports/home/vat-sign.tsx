import { isVatRegistered } from '@bookkeeping/ledger/company';
import { type VatOutlook, vatOutlook } from '@bookkeeping/workflows/filing/vat-outlook';
import { needsFiling, type VatPeriodStatus } from '@bookkeeping/workflows/filing/vat-periods';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { useCompany, useToday } from '../../../data/books';
import { useBooksQuery } from '../../../data/use-books-query';
import { useNavigate } from '../../../navigation/routes';
import { Button } from '../../../ui/button';
import { Sign } from '../../../ui/sign';
import { Text } from '../../../ui/text';
import { space } from '../../../ui/theme';
import { datesOf } from '../period-words';
import { VatFigure } from '../vat-figure';
import { useStrings } from './strings';

/** That of the sign with its figure, so that nothing below it jumps. */
const WAITING_HEIGHT = 173;

export function useVatOutlook(): VatOutlook | undefined {
  return useBooksQuery(['reports', 'vatOutlook'], vatOutlook).data;
}

function NextStep({ status }: { readonly status: VatPeriodStatus }): ReactElement | null {
  const t = useStrings();
  const navigation = useNavigate();
  const period = datesOf(status.period);
  const toFile = needsFiling(status);
  if (!toFile && status.empty) return null;
  return (
    <View style={{ marginTop: space.s }}>
      <Button
        label={t(toFile ? (status.state === 'changed' ? 'changed' : 'open') : 'seeVat')}
        onPress={() =>
          toFile ? navigation.navigate('VatFiling', period) : navigation.navigate('Report', { name: 'vat', ...period })
        }
      />
    </View>
  );
}

export function VatSign(): ReactElement {
  const t = useStrings();
  const outlook = useVatOutlook();
  const registered = isVatRegistered(useCompany(), useToday());
  if (!outlook) return <Sign label={t('vat')} style={{ minHeight: WAITING_HEIGHT }} />;
  if (!outlook.next) {
    return (
      <Sign label={t('vat')}>
        <Text variant="title">{t('noVat')}</Text>
        <Text tone="muted">{t(registered ? 'noYear' : 'notRegistered')}</Text>
      </Sign>
    );
  }
  return (
    <Sign>
      <VatFigure status={outlook.next} unpaid={outlook.next.state === 'filed'} />
      <NextStep status={outlook.next} />
    </Sign>
  );
}
