import type { ForeignAmount } from '@bookkeeping/ledger/entry/details';
import type { Verification } from '@bookkeeping/ledger/entry/posting';
import { yearName } from '@bookkeeping/ledger/fiscal-year';
import { formatMoney } from '@bookkeeping/ledger/money';
import type { ReactElement } from 'react';
import { useDateWords } from '../../language/dates';
import { Fact } from '../../ui/list-row';
import { Section } from '../../ui/section';
import { Text } from '../../ui/text';
import { space } from '../../ui/theme';
import { useStrings } from './strings';

function ForeignFacts({ amount, currency, rate, rateDate, manual }: ForeignAmount): ReactElement {
  const t = useStrings();
  return (
    <>
      <Fact label={t('foreign')}>{formatMoney(amount, currency)}</Fact>
      <Fact label={t('rate')}>{`${rate.replace('.', ',')} SEK/${currency}`}</Fact>
      <Fact label={t('rateFrom')}>
        {manual || !rateDate ? t('rateManual') : t('ratePublished', { date: rateDate })}
      </Fact>
    </>
  );
}

export function Facts({ verification }: { readonly verification: Verification }): ReactElement {
  const t = useStrings();
  const words = useDateWords();
  const { counterparty, details, year, origin, registeredAt, registeredBy } = verification;
  return (
    <Section title={t('facts')}>
      {counterparty ? <Fact label={t('counterparty')}>{counterparty}</Fact> : null}
      {details?.foreign && <ForeignFacts {...details.foreign} />}
      <Fact label={t('fiscalYear')}>{yearName(year)}</Fact>
      {origin && <Fact label={t('origin')}>{`${origin.series} ${origin.number}`}</Fact>}
      <Fact label={t('registered')}>{words.instant(registeredAt)}</Fact>
      <Fact label={t('registeredBy')}>{registeredBy}</Fact>
      <Text variant="small" tone="muted" style={{ paddingTop: space.m }}>
        {t('lasting')}
      </Text>
    </Section>
  );
}
