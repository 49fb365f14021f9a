import Minus from 'lucide-react-native/icons/minus';
import Plus from 'lucide-react-native/icons/plus';
import type { ReactElement } from 'react';
import { type Control, useFieldArray, useWatch } from 'react-hook-form';
import { useCompanyStrings } from '../../company/strings';
import { useToday } from '../../data/books';
import { Button } from '../../ui/button';
import { FormDateField, FormToggle } from '../../ui/form';
import { Stack } from '../../ui/layout';
import { type CompanyValues, registeredAfter } from './company-values';
import { useStrings } from './strings';

export function VatRegistration({ control }: { readonly control: Control<CompanyValues> }): ReactElement {
  const t = useStrings();
  const words = useCompanyStrings();
  const today = useToday();
  const atFirst = useWatch({ control, name: 'vatRegistered' });
  const { fields, append, remove } = useFieldArray({ control, name: 'vatChanges' });
  return (
    <Stack gap="s">
      <FormToggle
        control={control}
        name="vatRegistered"
        label={fields.length > 0 ? t('registeredAtFirst') : words('vatRegistered')}
      />
      {fields.map(({ id }, index) => (
        <FormDateField
          key={id}
          control={control}
          name={`vatChanges.${index}.from`}
          label={t(registeredAfter(index + 1, atFirst) ? 'registeredFrom' : 'deregisteredFrom')}
          required
          validate={(from, { vatChanges }) =>
            from > (vatChanges[index - 1]?.from ?? '') ? undefined : t('changeTooEarly')
          }
        />
      ))}
      <Stack gap="none">
        <Button
          kind="plain"
          icon={Plus}
          label={t(registeredAfter(fields.length, atFirst) ? 'deregister' : 'register')}
          onPress={() => append({ from: today })}
        />
        {fields.length > 0 && (
          <Button kind="plain" icon={Minus} label={t('removeChange')} onPress={() => remove(fields.length - 1)} />
        )}
      </Stack>
    </Stack>
  );
}
