import { parseIdentityNumber } from '@bookkeeping/ledger/identity';
import { updateCompany } from '@bookkeeping/workflows/companies';
import { DETAILS, type Detail, isUsableDetail } from '@bookkeeping/workflows/filing/filings';
import type { ReactElement } from 'react';
import { useForm } from 'react-hook-form';
import { useBooks, useCompany } from '../../../data/books';
import { useAction } from '../../../data/use-action';
import { usePhrase } from '../../../language/language';
import { Button } from '../../../ui/button';
import type { FieldProps } from '../../../ui/field';
import { FormField } from '../../../ui/form';
import { Stack } from '../../../ui/layout';
import { useCommonStrings } from '../../../ui/strings';
import { Text } from '../../../ui/text';
import { useStrings } from './strings';

type Values = Partial<Record<Detail, string>>;

const KEYPADS: Record<Detail, Pick<FieldProps, 'inputMode' | 'autoComplete' | 'autoCapitalize'>> = {
  orgNumber: { inputMode: 'numeric', autoComplete: 'off' },
  contact: { autoComplete: 'name', autoCapitalize: 'words' },
  phone: { inputMode: 'tel', autoComplete: 'tel' },
  postalCode: { inputMode: 'numeric', autoComplete: 'postal-code' },
  town: { autoCapitalize: 'words' },
};

/** Asks for the company's details that a filing lacks, and keeps them for the next one. */
export function DetailsForm({ missing }: { readonly missing: readonly Detail[] }): ReactElement {
  const t = useStrings();
  const common = useCommonStrings();
  const say = usePhrase();
  const books = useBooks();
  const company = useCompany();
  const { control, handleSubmit } = useForm<Values>({
    defaultValues: Object.fromEntries(missing.map((detail) => [detail, company[detail] ?? ''])),
  });
  const cleaned = (detail: Detail, text = ''): string | undefined =>
    detail === 'orgNumber' ? parseIdentityNumber(text, company.form) : text.trim();
  const save = useAction(
    handleSubmit((values) =>
      updateCompany(books, Object.fromEntries(missing.map((detail) => [detail, cleaned(detail, values[detail])]))),
    ),
  );

  function fault(detail: Detail, text: string | undefined): string | undefined {
    if (isUsableDetail(detail, cleaned(detail, text))) return undefined;
    return detail === 'contact' || detail === 'town' ? common('required') : t(`${detail}Wrong`);
  }

  return (
    <Stack>
      <Text>{t('detailsNeeded')}</Text>
      {missing.map((detail) => (
        <FormField
          key={detail}
          control={control}
          name={detail}
          label={say(DETAILS[detail])}
          required
          maxLength={100}
          validate={(text) => fault(detail, text)}
          {...KEYPADS[detail]}
        />
      ))}
      <Button label={common('save')} busy={save.busy} onPress={save.run} />
    </Stack>
  );
}
