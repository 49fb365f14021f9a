import { currentRate, type EventForm, rateToFetch } from '@bookkeeping/ledger/proposal/form';
import { lookUpRate } from '@bookkeeping/workflows/rates/look-up';
import { useQuery } from '@tanstack/react-query';
import { type ReactElement, useEffect } from 'react';
import { useBooks } from '../../data/books';
import { usePhrase } from '../../language/language';
import { rateSource } from '../../platform/rates';
import { Field } from '../../ui/field';
import { Stack } from '../../ui/layout';
import { Text } from '../../ui/text';
import { useStrings } from './strings';

interface RateFieldProps {
  readonly form: EventForm;
  readonly edit: (changes: Partial<EventForm>) => void;
}

export function RateField({ form, edit }: RateFieldProps): ReactElement {
  const [t, say, books] = [useStrings(), usePhrase(), useBooks()];
  const { currency } = form;
  const typed = form.rate?.manual && form.rate.currency === currency ? form.rate : undefined;
  const wanted = typed || currency.length < 3 ? undefined : rateToFetch(form);
  const { data } = useQuery({
    queryKey: ['rate', wanted],
    queryFn: () => lookUpRate(books, rateSource, currency, wanted?.date ?? ''),
    enabled: wanted !== undefined,
    networkMode: 'always',
    gcTime: 0,
  });
  useEffect(() => {
    if (!wanted || !data || !('found' in data)) return;
    edit({ rate: { currency, rate: data.found.rate, rateDate: data.found.date, forDate: wanted.date, manual: false } });
  });
  const shown = typed ?? currentRate(form);
  const failure = data && 'failure' in data ? say(data.failure.phrase) : undefined;
  return (
    <Stack gap="xs">
      <Field
        label={t('rate')}
        inputMode="decimal"
        value={shown?.rate.replace('.', ',') ?? ''}
        doubt={failure}
        onChange={(text) => edit({ rate: { currency, rate: text.trim().replace(',', '.'), manual: true } })}
      />
      {shown && (
        <Text variant="small" tone="muted">
          {shown.manual ? t('rateManual') : t('rateOf', { date: shown.rateDate ?? '' })}
        </Text>
      )}
    </Stack>
  );
}
