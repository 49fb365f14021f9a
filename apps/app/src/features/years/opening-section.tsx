import type { BookYear } from '@bookkeeping/books/queries/years';
import { isBalanceAccount } from '@bookkeeping/ledger/chart/account';
import { type BalanceChange, type DifferenceProposal, isAssetAccount } from '@bookkeeping/ledger/imported/opening';
import { formatAmount, formatMoney } from '@bookkeeping/ledger/money';
import { pick, totalOf } from '@bookkeeping/ledger/report/statement';
import { followYearBefore, moveOpeningDifference, openingStatus } from '@bookkeeping/workflows/years/opening';
import Scale from 'lucide-react-native/icons/scale';
import { type ReactElement, useState } from 'react';
import { useBooks, useChart, useCompany } from '../../data/books';
import { Loaded } from '../../data/loaded';
import { useAction } from '../../data/use-action';
import { useBooksQuery } from '../../data/use-books-query';
import { usePhrase } from '../../language/language';
import { useNavigate } from '../../navigation/routes';
import { AccountPicker } from '../../ui/account-picker';
import { Button } from '../../ui/button';
import { Stack } from '../../ui/layout';
import { ListRow } from '../../ui/list-row';
import { Notice } from '../../ui/notice';
import { Section } from '../../ui/section';
import { Text } from '../../ui/text';
import { toast } from '../../ui/toast';
import { useStrings } from './strings';

const MOST_DRIFT_LINES = 5;

function Difference({
  year,
  proposal,
}: {
  readonly year: BookYear;
  readonly proposal: DifferenceProposal;
}): ReactElement {
  const t = useStrings();
  const say = usePhrase();
  const books = useBooks();
  const chart = useChart();
  const { form } = useCompany();
  const [account, setAccount] = useState(proposal.account);
  const move = useAction(async () => {
    await moveOpeningDifference(books, year, account);
    toast(t('moved'));
  });
  return (
    <Stack gap="m">
      <Notice kind="doubt" title={t('difference', { amount: formatMoney(Math.abs(proposal.difference)) })}>
        {say(proposal.cause)}
      </Notice>
      <AccountPicker
        label={t('moveTo')}
        {...{ chart, form }}
        value={account}
        onChange={setAccount}
        only={({ number }) => isBalanceAccount(number)}
      />
      <Button kind="go" label={t('move')} busy={move.busy} onPress={move.run} />
    </Stack>
  );
}

function Drift({
  year,
  changes,
}: {
  readonly year: BookYear;
  readonly changes: readonly BalanceChange[];
}): ReactElement {
  const t = useStrings();
  const books = useBooks();
  const chart = useChart();
  const follow = useAction(async () => {
    await followYearBefore(books, year);
    toast(t('following'));
  });
  const action = { label: t('follow'), busy: follow.busy, onPress: follow.run };
  if (changes.length === 0) return <Button kind="plain" {...action} />;
  return (
    <Notice kind="doubt" title={t('drift')} action={action}>
      {changes.slice(0, MOST_DRIFT_LINES).map(({ account, from, to }) => (
        <Text key={account} variant="small">
          {t('driftLine', {
            account: `${chart.account(account).name} ${account}`,
            from: formatAmount(from),
            to: formatAmount(to),
          })}
        </Text>
      ))}
      {changes.length > MOST_DRIFT_LINES && (
        <Text variant="small">{t('driftMore', { count: changes.length - MOST_DRIFT_LINES })}</Text>
      )}
    </Notice>
  );
}

export function OpeningSection({ year }: { readonly year: BookYear }): ReactElement {
  const t = useStrings();
  const navigation = useNavigate();
  const status = useBooksQuery(['years', 'opening', year.start], (books) => openingStatus(books, year));
  return (
    <Section title={t('opening')}>
      <Loaded query={status}>
        {({ origin, balances, difference, drift }) => (
          <Stack>
            <ListRow
              icon={Scale}
              tone={origin === 'none' ? 'doubt' : 'quiet'}
              title={t(origin)}
              subtitle={
                origin === 'none'
                  ? t('enterOpeningHint')
                  : t('assetsWere', { amount: formatMoney(totalOf(pick(balances, isAssetAccount))) })
              }
              onPress={year.closed ? undefined : () => navigation.navigate('Opening', { start: year.start })}
            />
            {!year.closed && drift && <Drift year={year} changes={drift} />}
            {!year.closed && difference && <Difference year={year} proposal={difference} />}
          </Stack>
        )}
      </Loaded>
    </Section>
  );
}
