import { type Opening, openingOf } from '@bookkeeping/books/queries/balances';
import type { BookYear } from '@bookkeeping/books/queries/years';
import { addToBalances, type Balances, balanceList } from '@bookkeeping/ledger/balances';
import { isBalanceAccount } from '@bookkeeping/ledger/chart/account';
import { yearName } from '@bookkeeping/ledger/fiscal-year';
import {
  balanceChanges,
  explainDifference,
  isAssetAccount,
  usualOpeningAccounts,
  withDifferenceOn,
} from '@bookkeeping/ledger/imported/opening';
import { negate, type Ore } from '@bookkeeping/ledger/money';
import { pick, totalOf } from '@bookkeeping/ledger/report/statement';
import { checkOpening, saveOpening } from '@bookkeeping/workflows/years/opening';
import Plus from 'lucide-react-native/icons/plus';
import { type ReactElement, useState } from 'react';
import { useBooks, useChart, useCompany } from '../../data/books';
import { useAction } from '../../data/use-action';
import { useBooksQuery } from '../../data/use-books-query';
import { useDateWords } from '../../language/dates';
import { usePhrase } from '../../language/language';
import { type ScreenProps, useNavigate } from '../../navigation/routes';
import { useLeaveGuard } from '../../navigation/use-leave-guard';
import { AccountSheet } from '../../ui/account-picker';
import { Amount } from '../../ui/amount';
import { AmountField } from '../../ui/amount-field';
import { Button } from '../../ui/button';
import { Loading } from '../../ui/progress';
import { Screen } from '../../ui/screen';
import { Section } from '../../ui/section';
import { useCommonStrings } from '../../ui/strings';
import { Text } from '../../ui/text';
import { toast } from '../../ui/toast';
import { useStrings } from './strings';
import { WithYear } from './with-year';

interface SideProps {
  readonly side: 'assets' | 'debts';
  /** A zero keeps an account in the form. */
  readonly balances: Balances;
  readonly onChange: (account: number, amount: Ore) => void;
}

/** Amounts are typed as a balance sheet prints them, so debts and equity are positive. */
function Side({ side, balances, onChange }: SideProps): ReactElement {
  const t = useStrings();
  const chart = useChart();
  const { form } = useCompany();
  const [adding, setAdding] = useState(false);
  const belongs = (account: number): boolean =>
    isBalanceAccount(account) && isAssetAccount(account) === (side === 'assets');
  const turned = (amount: Ore): Ore => (side === 'assets' ? amount : negate(amount));
  return (
    <Section title={t(side)} action={<Amount variant="strong" ore={turned(totalOf(pick(balances, belongs)))} />} spaced>
      {balanceList(balances)
        .filter(({ account }) => belongs(account))
        .map(({ account, amount }) => (
          <AmountField
            key={account}
            label={`${chart.account(account).name} ${account}`}
            currency="SEK"
            signed
            value={amount === 0 ? undefined : turned(amount)}
            onChange={(typed) => onChange(account, turned(typed ?? 0))}
          />
        ))}
      <Button kind="plain" icon={Plus} label={t('addAccount')} onPress={() => setAdding(true)} />
      <AccountSheet
        open={adding}
        onClose={() => setAdding(false)}
        {...{ chart, form }}
        only={({ number }) => belongs(number)}
        onChange={(account) => onChange(account, balances[account] ?? 0)}
      />
    </Section>
  );
}

function OpeningForm({ year, saved }: { readonly year: BookYear; readonly saved: Opening }): ReactElement {
  const t = useStrings();
  const common = useCommonStrings();
  const say = usePhrase();
  const dates = useDateWords();
  const navigation = useNavigate();
  const books = useBooks();
  const chart = useChart();
  const { form } = useCompany();
  const [typed, setTyped] = useState<Balances>(() => ({
    ...Object.fromEntries(usualOpeningAccounts(form).map((account) => [account, 0])),
    ...saved.balances,
  }));
  const balances = addToBalances(typed, []);
  const changed = balanceChanges(saved.balances, balances).length > 0;
  const markSaved = useLeaveGuard(changed);
  const refusal = checkOpening(balances);
  const rest = explainDifference(balances, form)?.account;
  const fromNothing = saved.origin === 'none' && !changed;
  const save = useAction(async () => {
    if (changed || fromNothing) await saveOpening(books, year, balances);
    markSaved();
    toast(t('openingSaved'));
    if (navigation.canGoBack()) navigation.goBack();
  });
  const onChange = (account: number, amount: Ore): void => setTyped((now) => ({ ...now, [account]: amount }));
  return (
    <Screen
      title={t('openingOf', { year: yearName(year) })}
      footer={
        <Button
          kind={fromNothing ? 'outline' : 'go'}
          label={fromNothing ? t('fromNothing') : common('save')}
          disabled={refusal && say(refusal.phrase)}
          busy={save.busy}
          onPress={save.run}
        />
      }
    >
      <Text>
        {saved.origin === 'computed' ? t('computedHelp') : t('openingHelp', { date: dates.long(year.start) })}
      </Text>
      <Side side="assets" balances={typed} onChange={onChange} />
      <Side side="debts" balances={typed} onChange={onChange} />
      {rest !== undefined && (
        <Button
          label={t('restOn', { account: chart.account(rest).name })}
          onPress={() => onChange(rest, withDifferenceOn(balances, rest)[rest] ?? 0)}
        />
      )}
    </Screen>
  );
}

function LoadedForm({ year }: { readonly year: BookYear }): ReactElement {
  const { data } = useBooksQuery(['years', 'balances', year.start], (books) => openingOf(books, year));
  // The form starts over if a fresher answer says something else.
  return data ? <OpeningForm key={JSON.stringify(data.balances)} year={year} saved={data} /> : <Loading />;
}

export function OpeningScreen({ route }: ScreenProps<'Opening'>): ReactElement {
  return <WithYear start={route.params.start}>{(year) => <LoadedForm year={year} />}</WithYear>;
}
