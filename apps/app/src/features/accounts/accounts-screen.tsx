import type { Account } from '@bookkeeping/ledger/chart/account';
import { matchesAccount } from '@bookkeeping/ledger/chart/chart';
import type { CompanyForm } from '@bookkeeping/ledger/company';
import { updateAccount } from '@bookkeeping/workflows/accounts';
import Eye from 'lucide-react-native/icons/eye';
import EyeOff from 'lucide-react-native/icons/eye-off';
import SearchX from 'lucide-react-native/icons/search-x';
import { type ReactElement, useMemo, useState } from 'react';
import { View } from 'react-native';
import { useBooks, useChart, useCompany } from '../../data/books';
import { useAction } from '../../data/use-action';
import { type ScreenProps, useNavigate } from '../../navigation/routes';
import { Button, IconButton } from '../../ui/button';
import { Choice } from '../../ui/choice';
import { Empty } from '../../ui/empty';
import { ListRow } from '../../ui/list-row';
import { LongList } from '../../ui/long-list';
import { Screen } from '../../ui/screen';
import { SearchField } from '../../ui/search-field';
import { Section } from '../../ui/section';
import { useCommonStrings } from '../../ui/strings';
import { space } from '../../ui/theme';
import { toast } from '../../ui/toast';
import { useStrings } from './strings';

const VIEWS = ['everyday', 'all', 'hidden'] as const;
type ChartView = (typeof VIEWS)[number];

/** By the number's first digit. Classes 5 and 6 are one. */
const HEADINGS = ['class1', 'class2', 'class3', 'class4', 'class5', 'class5', 'class7', 'class8', 'class9'] as const;
type Heading = (typeof HEADINGS)[number];

function isIn(view: ChartView, account: Account, form: CompanyForm): boolean {
  if (view === 'hidden') return account.hidden;
  return view === 'all' || (!account.hidden && account.starter.includes(form));
}

function underHeadings(accounts: readonly Account[]): (Heading | Account)[] {
  const headingOf = (account: Account | undefined): Heading | undefined =>
    account && HEADINGS[Math.floor(account.number / 1000) - 1];
  return accounts.flatMap((account, index) => {
    const heading = headingOf(account);
    return heading && heading !== headingOf(accounts[index - 1]) ? [heading, account] : [account];
  });
}

function AccountRow({ account }: { readonly account: Account }): ReactElement {
  const t = useStrings();
  const common = useCommonStrings();
  const books = useBooks();
  const navigation = useNavigate();
  const { number, name, vatBox, custom, hidden } = account;
  const setHidden = useAction(async (which: number, hide: boolean) => {
    await updateAccount(books, which, { hidden: hide });
    if (hide) toast(t('nowHidden', { number: which }), { undo: () => setHidden.run(which, false) });
  });
  return (
    <ListRow
      title={name}
      subtitle={[number, vatBox && common('vatBox', { box: vatBox }), custom && t('isOwn'), hidden && t('isHidden')]
        .filter(Boolean)
        .join(' · ')}
      onPress={() => navigation.navigate('Account', { number })}
      action={
        <IconButton
          icon={hidden ? EyeOff : Eye}
          tone={hidden ? 'muted' : 'link'}
          label={t(hidden ? 'unhide' : 'hide', { number })}
          onPress={() => setHidden.run(number, !hidden)}
        />
      }
    />
  );
}

export function AccountsScreen({ navigation }: ScreenProps<'Accounts'>): ReactElement {
  const t = useStrings();
  const common = useCommonStrings();
  const chart = useChart();
  const { form } = useCompany();
  const [query, setQuery] = useState('');
  const [chosen, setChosen] = useState<ChartView>('everyday');
  const searching = query.trim() !== '';
  const view = searching ? 'all' : chosen;
  const items = useMemo(
    () =>
      underHeadings(chart.accounts.filter((account) => isIn(view, account, form) && matchesAccount(account, query))),
    [chart, view, form, query],
  );
  return (
    <Screen
      title={t('title')}
      scroll={false}
      footer={<Button kind="go" label={t('add')} onPress={() => navigation.navigate('Account')} />}
    >
      <SearchField label={common('searchAccounts')} value={query} onChange={setQuery} />
      <LongList
        key={`${view} ${query}`}
        items={items}
        keyOf={(item) => (typeof item === 'string' ? item : String(item.number))}
        kindOf={(item) => typeof item}
        header={
          searching ? undefined : (
            <Choice
              hideLabel
              label={t('show')}
              value={chosen}
              onChange={setChosen}
              options={VIEWS.map((value) => ({ value, label: t(value) }))}
            />
          )
        }
        empty={
          searching ? (
            <Empty icon={SearchX} title={t('noneFound')} message={t('noneFoundWhy')} />
          ) : (
            <Empty icon={EyeOff} title={t('noneHidden')} message={t('hiddenWhy')} />
          )
        }
        renderItem={(item) =>
          typeof item === 'string' ? (
            <View style={{ paddingTop: space.l }}>
              <Section title={t(item)} />
            </View>
          ) : (
            <AccountRow account={item} />
          )
        }
      />
    </Screen>
  );
}
