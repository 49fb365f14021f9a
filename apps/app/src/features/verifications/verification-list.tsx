import type { VerificationFilter } from '@bookkeeping/books/queries/filter';
import { countVerifications, listVerifications } from '@bookkeeping/books/queries/verifications';
import { amountWithin } from '@bookkeeping/ledger/entry/amount-within';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { useBooksPages, useBooksQuery } from '../../data/use-books-query';
import { Inline } from '../../ui/layout';
import { LongList } from '../../ui/long-list';
import { Loading } from '../../ui/progress';
import { Text } from '../../ui/text';
import { size, space, useColors } from '../../ui/theme';
import { useStrings } from './strings';
import { VerificationRow } from './verification-row';

interface ListProps {
  readonly filter: VerificationFilter;
  /** Saves counting where the number is known. */
  readonly knownCount?: number;
  readonly heading: (count: number) => string;
  readonly empty: ReactElement;
}

export function VerificationList({ filter, knownCount, heading, empty }: ListProps): ReactElement {
  const t = useStrings();
  const colors = useColors();
  const { items, loadMore } = useBooksPages(['verifications', 'list', filter], (books, page) =>
    listVerifications(books, filter, page),
  );
  // Counting reads the whole year, so it waits until the rows are shown.
  const counted = useBooksQuery(['verifications', 'count', filter], (books) => countVerifications(books, filter), {
    enabled: knownCount === undefined && items !== undefined,
    keepPrevious: true,
  });
  if (!items) return <Loading />;
  if (items.length === 0) return <LongList items={[]} keyOf={String} renderItem={() => empty} empty={empty} />;
  const count = knownCount ?? counted.data;
  return (
    <View style={{ flex: 1 }}>
      <Inline spread style={{ paddingVertical: space.s, borderBottomWidth: size.rule, borderColor: colors.ink }}>
        <Text variant="smallStrong" aria-live="polite">
          {count === undefined ? '' : heading(count)}
        </Text>
        <Text variant="small" tone="muted">
          {t(filter.vatBoxes ? 'inBox' : filter.accounts ? 'netOnAccounts' : 'amount')}
        </Text>
      </Inline>
      <LongList
        key={JSON.stringify(filter)}
        items={items}
        keyOf={({ id }) => id}
        renderItem={(verification) => (
          <VerificationRow verification={verification} amount={amountWithin(verification, filter)} />
        )}
        onEndReached={loadMore}
      />
    </View>
  );
}
