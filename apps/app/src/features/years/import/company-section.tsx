import type { Company } from '@bookkeeping/ledger/company';
import { formatIdentityNumber, parseIdentityNumber } from '@bookkeeping/ledger/identity';
import type { ReactElement } from 'react';
import { type Control, useWatch } from 'react-hook-form';
import { useCompanyFields } from '../../../company/fields';
import { useCompanyStrings } from '../../../company/strings';
import { FormChoice, FormField, FormToggle } from '../../../ui/form';
import { Section } from '../../../ui/section';
import { Text } from '../../../ui/text';
import { useStrings } from './strings';

export type CompanyValues = Required<
  Pick<Company, 'form' | 'name' | 'orgNumber' | 'vatRegistered' | 'vatPeriod' | 'method'>
>;

export function valuesOf({ form, name, orgNumber, vatRegistered, vatPeriod, method }: Company): CompanyValues {
  return { form, name, orgNumber: orgNumber ? formatIdentityNumber(orgNumber) : '', vatRegistered, vatPeriod, method };
}

export function companyFrom(values: CompanyValues): Partial<Company> {
  return { ...values, name: values.name.trim(), orgNumber: parseIdentityNumber(values.orgNumber, values.form) };
}

export function CompanySection({ control }: { readonly control: Control<CompanyValues> }): ReactElement {
  const t = useStrings();
  const words = useCompanyStrings();
  const [form, vatRegistered] = useWatch({ control, name: ['form', 'vatRegistered'] });
  const fields = useCompanyFields(form);
  const forms = (['sole', 'ab'] as const).map((value) => ({ value, label: words(value) }));
  return (
    <Section title={t('company')} spaced>
      <Text tone="muted">{t('companyHelp')}</Text>
      <FormChoice control={control} name="form" label={words('form')} options={forms} />
      <FormField control={control} name="name" {...fields.name} />
      <FormField control={control} name="orgNumber" {...fields.orgNumber} />
      <FormToggle control={control} name="vatRegistered" label={words('vatRegistered')} />
      {vatRegistered && <FormChoice control={control} name="vatPeriod" {...fields.vatPeriod} />}
      <FormChoice control={control} name="method" {...fields.method} />
    </Section>
  );
}
