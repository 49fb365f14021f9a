import { type Account, type AccountSettings, isBalanceAccount } from '@bookkeeping/ledger/chart/account';
import type { CompanyForm } from '@bookkeeping/ledger/company';
import { VAT_LAYOUT } from '@bookkeeping/ledger/report/vat-layout';
import { INK2R_SECTIONS } from '@bookkeeping/ledger/tax/ink2-fields';
import { NE_ASSETS, NE_COSTS, NE_DEBTS, NE_EQUITY, NE_INCOME } from '@bookkeeping/ledger/tax/ne-fields';
import type { VatBox } from '@bookkeeping/ledger/vat/boxes';
import { type ReactElement, useState } from 'react';
import { View } from 'react-native';
import { useLanguage } from '../../../language/language';
import { Button } from '../../../ui/button';
import type { Option } from '../../../ui/choice';
import { ListRow } from '../../../ui/list-row';
import { Section } from '../../../ui/section';
import { Select } from '../../../ui/select';
import { Sheet } from '../../../ui/sheet';
import { Text } from '../../../ui/text';
import { useStrings } from './strings';
import type { Answering } from './way-on';

interface TaxFieldProps {
  readonly account: Account;
  readonly form: CompanyForm;
  readonly onChange: (settings: AccountSettings) => void;
}

function TaxField({ account, form, onChange }: TaxFieldProps): ReactElement {
  const label = useStrings()('taxField');
  const onBalanceSheet = isBalanceAccount(account.number);
  if (form === 'sole') {
    const fields = onBalanceSheet ? [...NE_ASSETS, NE_EQUITY, ...NE_DEBTS] : [...NE_INCOME, ...NE_COSTS];
    const options = fields.map((field) => ({ value: field.name, label: `${field.name} ${field.label}` }));
    return <Select {...{ label, options }} value={account.neField} onChange={(neField) => onChange({ neField })} />;
  }
  const options = INK2R_SECTIONS.flatMap(([, fields]) => fields)
    .filter(({ name }) => name.startsWith('2.') === onBalanceSheet)
    .map((field) => ({ value: field.code, label: `${field.name} ${field.label}` }));
  return <Select {...{ label, options }} value={account.ink2Code} onChange={(ink2Code) => onChange({ ink2Code })} />;
}

function useBoxOptions(): Option<VatBox | null>[] {
  const t = useStrings();
  const swedish = useLanguage() === 'sv';
  const boxes = VAT_LAYOUT.flatMap((section) => section.boxes);
  return [
    { value: null, label: t('noBox') },
    ...boxes.map(([value, sv, en]) => ({ value, label: `${value} ${swedish ? sv : en}` })),
  ];
}

/** Those that can reach the VAT return show at once, since their rows keep their box for good. */
export function AccountsSection({ plan, choices, choose }: Answering): ReactElement {
  const t = useStrings();
  const boxes = useBoxOptions();
  const [all, setAll] = useState(false);
  const [editing, setEditing] = useState<number>();
  const { proposals, chart } = plan.accounts;
  const shown = proposals.filter(({ affectsVat }) => all || affectsVat);
  const edited = editing === undefined ? undefined : chart.account(editing);
  const close = (): void => setEditing(undefined);
  function change(number: number, settings: AccountSettings): void {
    choose({ accounts: { ...choices.accounts, [number]: { ...choices.accounts?.[number], ...settings } } });
  }
  return (
    <Section title={t('ownAccounts')} spaced>
      <Text tone="muted">{t('ownAccountsHelp')}</Text>
      <View>
        {shown.map(({ account: { number, name, vatBox = null } }) => (
          <ListRow
            key={number}
            title={name}
            subtitle={boxes.find(({ value }) => value === vatBox)?.label}
            value={number}
            chevron
            onPress={() => setEditing(number)}
          />
        ))}
      </View>
      {shown.length < proposals.length && (
        <Button kind="plain" label={t('showAll', { count: proposals.length })} onPress={() => setAll(true)} />
      )}
      {edited && (
        <Sheet
          open
          title={`${edited.name} ${edited.number}`}
          onClose={close}
          footer={<Button kind="go" label={t('done')} onPress={close} />}
        >
          <Select
            label={t('vatBox')}
            options={boxes}
            value={edited.vatBox ?? null}
            onChange={(vatBox) => change(edited.number, { vatBox })}
          />
          <TaxField
            account={edited}
            form={plan.company.form}
            onChange={(settings) => change(edited.number, settings)}
          />
        </Sheet>
      )}
    </Section>
  );
}
