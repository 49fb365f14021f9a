import type { Account } from '@bookkeeping/ledger/chart/account';
import { type Chart, pickableAccounts } from '@bookkeeping/ledger/chart/chart';
import type { CompanyForm } from '@bookkeeping/ledger/company';
import Check from 'lucide-react-native/icons/check';
import { type ReactElement, useMemo, useState } from 'react';
import type { FrameProps } from './field-frame';
import { Icon } from './icon';
import { useLayout } from './layout';
import { ListRow } from './list-row';
import { LongList } from './long-list';
import { SearchField } from './search-field';
import { SelectBox } from './select';
import { Sheet } from './sheet';
import { useCommonStrings } from './strings';
import { Text } from './text';

interface AccountChoice {
  readonly chart: Chart;
  readonly form: CompanyForm;
  readonly value?: number;
  readonly onChange: (account: number) => void;
  /** Narrows what is offered, to costs for example. */
  readonly only?: (account: Account) => boolean;
}

function AccountList({ chart, form, value, onChange, only }: AccountChoice): ReactElement {
  const t = useCommonStrings();
  const { phone } = useLayout();
  const [query, setQuery] = useState('');
  const accounts = useMemo(
    () => pickableAccounts(chart, form, query).filter((account) => only?.(account) ?? true),
    [chart, form, query, only],
  );
  return (
    <>
      <SearchField
        label={t('searchAccounts')}
        value={query}
        onChange={setQuery}
        autoFocus={!phone}
        onSubmitEditing={() => query.trim() && accounts[0] && onChange(accounts[0].number)}
      />
      <LongList
        key={query}
        items={accounts}
        keyOf={(account) => String(account.number)}
        empty={<Text tone="muted">{t('noAccounts')}</Text>}
        renderItem={(account) => (
          <ListRow
            title={account.name}
            value={account.number}
            leading={account.number === value && <Icon icon={Check} tone="link" />}
            onPress={() => onChange(account.number)}
          />
        )}
      />
    </>
  );
}

interface AccountSheetProps extends AccountChoice {
  readonly open: boolean;
  readonly onClose: () => void;
}

/** The searchable chart alone, for a screen that opens it in its own way. */
export function AccountSheet({ open, onClose, onChange, ...choice }: AccountSheetProps): ReactElement {
  const t = useCommonStrings();
  return (
    <Sheet open={open} title={t('chooseAccount')} onClose={onClose} scroll={false}>
      <AccountList
        {...choice}
        onChange={(account) => {
          onClose();
          onChange(account);
        }}
      />
    </Sheet>
  );
}

export function AccountPicker({
  chart,
  form,
  value,
  onChange,
  only,
  ...frame
}: AccountChoice & FrameProps): ReactElement {
  const [open, setOpen] = useState(false);
  return (
    <>
      <SelectBox
        {...frame}
        text={value === undefined ? undefined : chart.account(value).name}
        detail={value?.toString()}
        onPress={() => setOpen(true)}
      />
      <AccountSheet open={open} onClose={() => setOpen(false)} {...{ chart, form, value, onChange, only }} />
    </>
  );
}
