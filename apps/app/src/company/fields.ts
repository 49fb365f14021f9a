import type { AccountingMethod, CompanyForm, VatPeriodLength } from '@bookkeeping/ledger/company';
import { parseIdentityNumber } from '@bookkeeping/ledger/identity';
import type { Option } from '../ui/choice';
import { useCompanyStrings } from './strings';

interface Options<Value> {
  readonly label: string;
  readonly help?: string;
  readonly options: readonly Option<Value>[];
}

export const LONGEST_NAME = 100;

/** The fields that Onboarding and Settings share, with their words and rules. */
export function useCompanyFields(form: CompanyForm) {
  const t = useCompanyStrings();
  const vatPeriod: Options<VatPeriodLength> = {
    label: t('vatPeriod'),
    help: t('vatPeriodHelp'),
    options: (['month', 'quarter', 'year'] as const).map((value) => ({ value, label: t(value) })),
  };
  const method: Options<AccountingMethod> = {
    label: t('method'),
    options: (['cash', 'invoice'] as const).map((value) => ({
      value,
      label: t(value),
      description: t(`${value}Help`),
    })),
  };
  return {
    vatPeriod,
    method,
    name: { label: t('name'), required: true, maxLength: LONGEST_NAME, autoCapitalize: 'words', autoCorrect: false },
    contact: {
      label: t('contact'),
      help: t('contactHelp'),
      maxLength: LONGEST_NAME,
      autoCapitalize: 'words',
      autoComplete: 'name',
    },
    orgNumber: {
      label: t(`${form}Number`),
      help: form === 'sole' ? t('soleNumberHelp') : undefined,
      inputMode: 'numeric',
      autoComplete: 'off',
      maxLength: 20,
      validate(text: string): string | undefined {
        if (text.trim() === '' || parseIdentityNumber(text, form)) return undefined;
        if (!parseIdentityNumber(text)) return t(`${form}NumberWrong`);
        return t(form === 'sole' ? 'soleNumberOfAb' : 'abNumberOfSole');
      },
    },
  } as const;
}
