import type { AccountingMethod, Company, CompanyForm, VatPeriodLength } from '@bookkeeping/ledger/company';
import type { IsoDate } from '@bookkeeping/ledger/dates';
import { yearStarting } from '@bookkeeping/ledger/fiscal-year';
import { parseIdentityNumber } from '@bookkeeping/ledger/identity';
import { useEffect } from 'react';
import { type UseFormReturn, useForm, useWatch } from 'react-hook-form';
import { useToday } from '../../data/books';

export interface OnboardingValues {
  form: CompanyForm;
  name: string;
  orgNumber: string;
  contact: string;
  start: IsoDate;
  end: IsoDate;
  vatRegistered: boolean;
  vatPeriod: VatPeriodLength;
  method: AccountingMethod;
}

export function toCompany({
  form,
  name,
  orgNumber,
  contact,
  vatRegistered,
  vatPeriod,
  method,
}: OnboardingValues): Company {
  return {
    form,
    name: name.trim(),
    orgNumber: parseIdentityNumber(orgNumber, form),
    contact: contact.trim() || undefined,
    vatRegistered,
    vatPeriod,
    method,
  };
}

export function useOnboardingForm(): UseFormReturn<OnboardingValues> {
  const thisYear = yearStarting(`${useToday().slice(0, 4)}-01-01`, 'sole');
  const methods = useForm<OnboardingValues>({
    defaultValues: {
      form: 'sole',
      name: '',
      orgNumber: '',
      contact: '',
      ...thisYear,
      vatRegistered: true,
      vatPeriod: 'quarter',
      method: 'cash',
    },
  });
  const { control, setValue, trigger, getFieldState } = methods;
  const [form, start] = useWatch({ control, name: ['form', 'start'] });
  // The last day follows the first until the user has set it.
  useEffect(() => {
    if (start && !getFieldState('end').isTouched) setValue('end', yearStarting(start, form).end);
    for (const name of ['orgNumber', 'end'] as const) if (getFieldState(name).invalid) void trigger(name);
  }, [form, start, setValue, trigger, getFieldState]);
  return methods;
}
