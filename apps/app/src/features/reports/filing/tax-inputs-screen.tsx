import type { Period } from '@bookkeeping/ledger/dates';
import { formatKronor, parseAmount } from '@bookkeeping/ledger/money';
import type { TypedField } from '@bookkeeping/ledger/tax/form';
import type { TaxAnswers } from '@bookkeeping/ledger/tax/inputs';
import { taxFormOf } from '@bookkeeping/workflows/reports/tax-forms';
import { isTaxAmount, setTaxInputs, taxInputsOf } from '@bookkeeping/workflows/reports/tax-inputs';
import { type ReactElement, useState } from 'react';
import { useForm } from 'react-hook-form';
import { useBooks, useCompany } from '../../../data/books';
import { Loaded } from '../../../data/loaded';
import { useAction } from '../../../data/use-action';
import { useBooksQuery } from '../../../data/use-books-query';
import { usePhrase } from '../../../language/language';
import { type ScreenProps, useNavigate } from '../../../navigation/routes';
import { useLeaveGuard } from '../../../navigation/use-leave-guard';
import { Button } from '../../../ui/button';
import { FormField, FormToggle } from '../../../ui/form';
import { Screen } from '../../../ui/screen';
import { Section } from '../../../ui/section';
import { useCommonStrings } from '../../../ui/strings';
import { Text } from '../../../ui/text';
import { toast } from '../../../ui/toast';
import { datesOf, usePeriodWords } from '../period-words';
import { FIELD_HELP } from './field-help';
import { useStrings } from './strings';

interface FormProps {
  readonly year: Period;
  readonly fields: readonly TypedField[];
  readonly answers: TaxAnswers;
}

interface Values {
  /** In the order of the fields. */
  readonly amounts: string[];
  readonly answers: TaxAnswers;
}

/** Undefined when empty, and not a number when it cannot be read. */
function kronorIn(text = ''): number | undefined {
  return text.trim() === '' ? undefined : (parseAmount(text) ?? Number.NaN) / 100;
}

function InputsForm({ year, fields, answers }: FormProps): ReactElement {
  const t = useStrings();
  const common = useCommonStrings();
  const say = usePhrase();
  const books = useBooks();
  const navigation = useNavigate();
  const sole = useCompany().form === 'sole';
  const [showAll, setShowAll] = useState(false);
  const { control, handleSubmit, formState } = useForm<Values>({
    defaultValues: { amounts: fields.map(({ typed }) => (typed === undefined ? '' : String(typed))), answers },
  });
  const markSaved = useLeaveGuard(formState.isDirty);
  const save = useAction(
    handleSubmit(async (values) => {
      const amounts = Object.fromEntries(fields.map(({ key }, index) => [key, kronorIn(values.amounts[index])]));
      await setTaxInputs(books, year, { amounts, answers: values.answers });
      markSaved();
      toast(t('saved'));
      navigation.goBack();
    }),
  );

  const isUsual = ({ key, proposed, typed }: TypedField): boolean =>
    key in FIELD_HELP || proposed !== 0 || typed !== undefined;
  function input(field: TypedField): ReactElement {
    const { key, name, label, proposed } = field;
    const help = FIELD_HELP[key];
    const hints = [help && say(help), proposed !== 0 && t('proposed', { amount: formatKronor(proposed) })];
    return (
      <FormField
        key={key}
        control={control}
        name={`amounts.${fields.indexOf(field)}`}
        label={`${label} (${name})`}
        help={hints.filter(Boolean).join(' ') || undefined}
        placeholder={formatKronor(proposed)}
        suffix="kr"
        inputMode="numeric"
        autoComplete="off"
        maxLength={20}
        style={{ textAlign: 'right' }}
        validate={(text) => (isTaxAmount(kronorIn(text) ?? 0) ? undefined : t('wholeKronor'))}
      />
    );
  }

  return (
    <Screen
      title={t('inputs')}
      subtitle={usePeriodWords().title(year)}
      footer={<Button kind="go" label={common('save')} busy={save.busy} onPress={save.run} />}
    >
      <Text tone="muted">{t('inputsWhy')}</Text>
      <Section title={t('usual')} spaced>
        {fields.filter(isUsual).map(input)}
      </Section>
      <Section title={t('questions')}>
        {sole && <FormToggle control={control} name="answers.passive" label={t('passive')} help={t('passiveHelp')} />}
        <FormToggle control={control} name="answers.consultant" label={t('consultant')} />
        {!sole && <FormToggle control={control} name="answers.audited" label={t('audited')} />}
      </Section>
      {showAll ? (
        <Section title={t('unusual')} spaced>
          {fields.filter((field) => !isUsual(field)).map(input)}
        </Section>
      ) : (
        <Button label={t('showUnusual')} onPress={() => setShowAll(true)} />
      )}
    </Screen>
  );
}

export function TaxInputsScreen({ route }: ScreenProps<'TaxInputs'>): ReactElement {
  const t = useStrings();
  const year = datesOf(route.params);
  const query = useBooksQuery(['reports', 'taxInputs', year], async (books) => ({
    fields: (await taxFormOf(books, year)).typedFields,
    answers: (await taxInputsOf(books, year)).answers,
  }));
  const [opened, setOpened] = useState<typeof query.data>();
  // The form starts from what it first gets, so that must not be an answer from before the last save.
  if (!opened && query.data && !query.isFetching) setOpened(query.data);
  if (opened) return <InputsForm year={year} {...opened} />;
  return (
    <Screen title={t('inputs')}>
      <Loaded query={query}>{() => null}</Loaded>
    </Screen>
  );
}
