import { searchCategories } from '@bookkeeping/ledger/proposal/categories';
import { editEvent } from '@bookkeeping/ledger/proposal/edit';
import type { EventForm, FormVatLine } from '@bookkeeping/ledger/proposal/form';
import { PAYER_OPTIONS } from '@bookkeeping/ledger/proposal/payer';
import type { Proposal } from '@bookkeeping/ledger/proposal/proposal';
import { TREATMENT_NAMES, TREATMENTS } from '@bookkeeping/ledger/proposal/treatments';
import { SWEDISH_VAT_RATES } from '@bookkeeping/ledger/vat/rates';
import type { FieldName } from '@bookkeeping/reader/document-reader';
import Plus from 'lucide-react-native/icons/plus';
import type { ReactElement } from 'react';
import { usePhrase } from '../../language/language';
import { AmountField } from '../../ui/amount-field';
import { Button } from '../../ui/button';
import { Chip } from '../../ui/chip';
import { DateField } from '../../ui/date-field';
import { Field } from '../../ui/field';
import { Inline } from '../../ui/layout';
import { Select } from '../../ui/select';
import { FreeRows } from '../entries/draft/free-rows';
import { RateField } from './rate-field';
import { useStrings } from './strings';

interface EventFieldsProps {
  readonly form: EventForm;
  readonly proposal: Proposal;
  readonly doubtful: readonly FieldName[];
  readonly onChange: (form: EventForm) => void;
}

export function EventFields({ form, proposal, doubtful, onChange }: EventFieldsProps): ReactElement {
  const [t, say] = [useStrings(), usePhrase()];
  const { direction, currency, vatLines } = form;
  const { asks = [] } = proposal;
  const edit = (changes: Partial<EventForm>): void => onChange(editEvent(form, changes));
  const doubt = (field: FieldName): string | undefined => (doubtful.includes(field) ? t('doubt') : undefined);
  const vatLabel = (rate: number | null): string => (rate === null ? t('vat') : t('vatAt', { rate }));
  const setVat = (line: FormVatLine, amount = 0): void =>
    edit({ vatLines: vatLines.map((other) => (other === line ? { rate: line.rate, amount } : other)) });
  return (
    <>
      <Select
        label={t(direction === 'sale' ? 'sold' : 'bought')}
        options={searchCategories(direction, '').map(({ id, name }) => ({ value: id, label: say(name) }))}
        value={proposal.chosen?.category.id}
        onChange={(category) => edit({ category, account: undefined })}
      />
      <Select
        label={t(direction === 'sale' ? 'howPaid' : 'whoPaid')}
        options={PAYER_OPTIONS[direction].map(({ payer, name }) => ({ value: payer, label: say(name) }))}
        value={proposal.payer}
        onChange={(payer) => edit({ payer })}
      />
      <AmountField
        signed
        label={t('total')}
        currency={currency}
        doubt={doubt('total')}
        value={form.total ?? undefined}
        onChange={(total) => edit({ total: total ?? null })}
      />
      {vatLines.map((line) => (
        <AmountField
          key={line.rate}
          signed
          label={vatLabel(line.rate)}
          currency={currency}
          doubt={doubt('vatLines')}
          value={line.amount ?? undefined}
          onChange={(amount) => setVat(line, amount)}
        />
      ))}
      <Inline wrap>
        {SWEDISH_VAT_RATES.filter((rate) => !vatLines.some((line) => line.rate === rate)).map((rate) => (
          <Chip
            key={rate}
            icon={Plus}
            label={vatLabel(rate)}
            onPress={() => edit({ vatLines: [...vatLines, { rate, amount: null }] })}
          />
        ))}
      </Inline>
      <Field
        label={t('currency')}
        maxLength={3}
        autoCapitalize="characters"
        doubt={doubt('currency')}
        value={currency}
        onChange={(code) => edit({ currency: code.toUpperCase() })}
      />
      {asks.includes('rate') && <RateField form={form} edit={edit} />}
      {asks.includes('paidSek') && (
        <AmountField label={t('paidSek')} value={form.paidSek} onChange={(paidSek) => edit({ paidSek })} />
      )}
      {asks.includes('persons') && (
        <Field
          label={t('persons')}
          inputMode="numeric"
          maxLength={4}
          value={String(form.persons ?? '')}
          onChange={(text) => edit({ persons: Number.parseInt(text, 10) || undefined })}
        />
      )}
      {asks.includes('vatNumber') && (
        <Field label={t('vatNumber')} value={form.vatNumber ?? ''} onChange={(vatNumber) => edit({ vatNumber })} />
      )}
      {asks.includes('dueDate') && (
        <DateField label={t('dueDate')} value={form.dueDate} onChange={(dueDate) => edit({ dueDate })} />
      )}
      {asks.includes('bookOn') && (
        <DateField label={t('bookOn')} value={form.bookOn} onChange={(bookOn) => edit({ bookOn })} />
      )}
      <Select
        label={t('treatment')}
        options={TREATMENTS[direction].map((value) => ({ value, label: say(TREATMENT_NAMES[value]) }))}
        value={proposal.treatment}
        onChange={(treatment) => edit({ treatment })}
      />
      {form.rows && <FreeRows rows={form.rows} onChange={(rows) => onChange({ ...form, rows })} />}
      <Button
        label={t(form.rows ? 'resetRows' : 'editRows')}
        onPress={() => onChange({ ...form, rows: form.rows ? undefined : proposal.rows })}
      />
    </>
  );
}
