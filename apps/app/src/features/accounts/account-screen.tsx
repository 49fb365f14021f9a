import {
  ACCOUNT_TYPES,
  type Account,
  type AccountSettings,
  type AccountType,
  isAccountNumber,
  isBalanceAccount,
} from '@bookkeeping/ledger/chart/account';
import type { VatBox } from '@bookkeeping/ledger/vat/boxes';
import { addAccount, updateAccount } from '@bookkeeping/workflows/accounts';
import BookOpenText from 'lucide-react-native/icons/book-open-text';
import { type ReactElement, useEffect } from 'react';
import { useForm, useWatch } from 'react-hook-form';
import { useBooks, useChart, useCompany } from '../../data/books';
import { useAction } from '../../data/use-action';
import { useLanguage, usePhrase } from '../../language/language';
import type { ScreenProps } from '../../navigation/routes';
import { useLeaveGuard } from '../../navigation/use-leave-guard';
import { Button } from '../../ui/button';
import { FormChoice, FormField, FormSelect, FormToggle } from '../../ui/form';
import { Stack } from '../../ui/layout';
import { ListRow } from '../../ui/list-row';
import { Screen } from '../../ui/screen';
import { useCommonStrings } from '../../ui/strings';
import { toast } from '../../ui/toast';
import { ink2Options, neOptions, vatBoxOptions } from './options';
import { useStrings } from './strings';

interface Values {
  number: string;
  name: string;
  type: AccountType;
  vatBox: VatBox | '';
  neField: string | null;
  ink2Code: number | null;
  hidden: boolean;
}

function placeOf({
  type,
  vatBox,
  neField,
  ink2Code,
}: Account): Pick<Values, 'type' | 'vatBox' | 'neField' | 'ink2Code'> {
  return { type, vatBox: vatBox ?? '', neField: neField ?? null, ink2Code: ink2Code ?? null };
}

/** Only what differs, since a stated tax field replaces the pair that follows the balance's side. */
function changes(values: Values, from: Account): AccountSettings {
  const name = values.name.trim();
  return {
    ...(name !== from.name && { name }),
    ...(values.type !== from.type && { type: values.type }),
    ...(values.vatBox !== (from.vatBox ?? '') && { vatBox: values.vatBox || null }),
    ...(values.neField && values.neField !== from.neField && { neField: values.neField }),
    ...(values.ink2Code && values.ink2Code !== from.ink2Code && { ink2Code: values.ink2Code }),
    ...(values.hidden !== from.hidden && { hidden: values.hidden }),
  };
}

export function AccountScreen({ route, navigation }: ScreenProps<'Account'>): ReactElement {
  const t = useStrings();
  const common = useCommonStrings();
  const say = usePhrase();
  const language = useLanguage();
  const books = useBooks();
  const chart = useChart();
  const { form } = useCompany();
  const given = route.params?.number;
  const existing = given !== undefined && isAccountNumber(given) ? chart.account(given) : undefined;
  const { control, handleSubmit, setValues, setError, formState } = useForm<Values>({
    defaultValues: existing
      ? { number: String(existing.number), name: existing.name, hidden: existing.hidden, ...placeOf(existing) }
      : { number: '', name: '', hidden: false, type: 'expense', vatBox: '', neField: null, ink2Code: null },
  });
  const number = Number(useWatch({ control, name: 'number' }));
  const numbered = isAccountNumber(number);
  // A new account starts out as its neighbours in the chart.
  useEffect(() => {
    if (!existing && numbered && !chart.has(number)) setValues(placeOf(chart.account(number)));
  }, [existing, numbered, number, chart, setValues]);

  const markSaved = useLeaveGuard(formState.isDirty);
  const save = useAction(
    handleSubmit(async (values) => {
      const changed = changes(values, chart.account(number));
      if (!existing)
        await addAccount(books, number, {
          ...changed,
          name: values.name.trim(),
          type: values.type,
          vatBox: values.vatBox || null,
        });
      else if (Object.keys(changed).length > 0) await updateAccount(books, number, changed);
      toast(existing ? t('saved') : t('added', { number }));
      markSaved();
      navigation.goBack();
    }),
    {
      onRefusal(refusal) {
        if (refusal.reason !== 'accountExists') return false;
        setError('number', { message: say(refusal.phrase) }, { shouldFocus: true });
        return true;
      },
    },
  );

  const own = existing?.custom ?? true;
  const types = ACCOUNT_TYPES.filter((type) => isBalanceAccount(number) !== (type === 'income' || type === 'expense'));
  return (
    <Screen
      title={existing ? t('account', { number }) : t('newAccount')}
      footer={<Button kind="go" label={common('save')} busy={save.busy} onPress={save.run} />}
    >
      <Stack>
        {!existing && (
          <FormField
            control={control}
            name="number"
            label={t('number')}
            help={t('numberHelp')}
            inputMode="numeric"
            maxLength={4}
            validate={(text) => (/^[1-9]\d{3}$/.test(text) ? undefined : t('numberWrong'))}
          />
        )}
        <FormField control={control} name="name" label={t('name')} required maxLength={160} />
        {own && (
          <FormChoice
            control={control}
            name="type"
            label={t('type')}
            kind="segmented"
            options={(numbered ? types : ACCOUNT_TYPES).map((value) => ({ value, label: t(value) }))}
          />
        )}
        <FormSelect
          control={control}
          name="vatBox"
          label={t('vatBox')}
          help={t('vatBoxHelp')}
          options={[{ value: '', label: t('noVatBox') }, ...vatBoxOptions(language)]}
        />
        {numbered &&
          (form === 'sole' ? (
            <FormSelect
              control={control}
              name="neField"
              label={t('neField')}
              help={t('taxFieldHelp')}
              options={neOptions(number)}
            />
          ) : (
            <FormSelect
              control={control}
              name="ink2Code"
              label={t('ink2Code')}
              help={t('taxFieldHelp')}
              options={ink2Options(number)}
            />
          ))}
        {existing && <FormToggle control={control} name="hidden" label={t('hideIt')} help={t('hiddenWhy')} />}
        {existing && (
          <ListRow
            icon={BookOpenText}
            title={t('verifications')}
            onPress={() =>
              navigation.push('VerificationsOf', {
                title: `${existing.name} ${number}`,
                filter: { accounts: [number] },
              })
            }
          />
        )}
      </Stack>
    </Screen>
  );
}
