import { updateCompany } from '@bookkeeping/workflows/companies';
import { type ReactElement, useState } from 'react';
import { useForm } from 'react-hook-form';
import { LONGEST_NAME, useCompanyFields } from '../../company/fields';
import { useCompanyStrings } from '../../company/strings';
import { useBooks, useCompany } from '../../data/books';
import { useAction } from '../../data/use-action';
import type { ScreenProps } from '../../navigation/routes';
import { useLeaveGuard } from '../../navigation/use-leave-guard';
import { Button } from '../../ui/button';
import { FormChoice, FormField } from '../../ui/form';
import { Fill, Inline } from '../../ui/layout';
import { Notice } from '../../ui/notice';
import { Screen } from '../../ui/screen';
import { Section } from '../../ui/section';
import { useCommonStrings } from '../../ui/strings';
import { Text } from '../../ui/text';
import { toast } from '../../ui/toast';
import { type CompanyValues, editedFields, toValues } from './company-values';
import { useStrings } from './strings';
import { VatRegistration } from './vat-registration';

function blankOr(pattern: RegExp, error: string): (text: string) => string | undefined {
  return (text) => (text.trim() === '' || pattern.test(text.trim()) ? undefined : error);
}

export function CompanyScreen({ navigation }: ScreenProps<'CompanyDetails'>): ReactElement {
  const t = useStrings();
  const common = useCommonStrings();
  const words = useCompanyStrings();
  const books = useBooks();
  const [opened] = useState(useCompany());
  const fields = useCompanyFields(opened.form);
  const { control, handleSubmit, formState } = useForm<CompanyValues>({ defaultValues: toValues(opened) });
  const markSaved = useLeaveGuard(formState.isDirty);
  const save = useAction(
    handleSubmit(async (values) => {
      await updateCompany(books, editedFields(values, opened));
      toast(t('saved'));
      markSaved();
      navigation.goBack();
    }),
  );
  const line = { control, maxLength: LONGEST_NAME };
  return (
    <Screen
      title={t('details')}
      footer={<Button kind="go" label={common('save')} busy={save.busy} onPress={save.run} />}
    >
      <Section title={t('company')} spaced>
        <FormField control={control} name="name" {...fields.name} />
        <FormField control={control} name="orgNumber" required={Boolean(opened.orgNumber)} {...fields.orgNumber} />
        <FormField {...line} name="business" label={t('business')} help={t('businessHelp')} />
        <FormField control={control} name="contact" {...fields.contact} />
      </Section>
      <Section title={t('address')} spaced>
        <Text tone="muted">{t('addressWhy')}</Text>
        <FormField {...line} name="street" label={t('street')} autoComplete="street-address" />
        <Inline wrap gap="m" align="flex-start">
          <Fill min={100}>
            <FormField
              {...line}
              name="postalCode"
              label={t('postalCode')}
              inputMode="numeric"
              autoComplete="postal-code"
              validate={blankOr(/^\d{3}\s?\d\d$/, t('postalCodeWrong'))}
            />
          </Fill>
          <Fill min={170}>
            <FormField {...line} name="town" label={t('town')} autoCapitalize="words" />
          </Fill>
        </Inline>
        <FormField {...line} name="phone" label={t('phone')} inputMode="tel" autoComplete="tel" />
        <FormField
          {...line}
          name="email"
          label={t('email')}
          inputMode="email"
          autoComplete="email"
          autoCapitalize="none"
          validate={blankOr(/^[^\s@]+@[^\s@]+\.\w+$/, t('emailWrong'))}
        />
      </Section>
      <Section title={words('vat')} spaced>
        <VatRegistration control={control} />
        <FormChoice control={control} name="vatPeriod" {...fields.vatPeriod} />
        <FormChoice control={control} name="method" {...fields.method} />
        <Notice>{t('decidedBySkatteverket')}</Notice>
      </Section>
    </Screen>
  );
}
