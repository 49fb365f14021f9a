import { negate } from '@bookkeeping/ledger/money';
import { EC_COLUMNS } from '@bookkeeping/ledger/vat/ec-sales';
import { setBuyerNumber } from '@bookkeeping/workflows/filing/buyers';
import { type BookedEcSale, ecSalesIn } from '@bookkeeping/workflows/reports/ec-sales';
import Globe from 'lucide-react-native/icons/globe';
import PencilLine from 'lucide-react-native/icons/pencil-line';
import { type ReactElement, useState } from 'react';
import { useBooks } from '../../../data/books';
import { Loaded } from '../../../data/loaded';
import { useAction } from '../../../data/use-action';
import { useBooksQuery } from '../../../data/use-books-query';
import { useDateWords } from '../../../language/dates';
import type { ScreenProps } from '../../../navigation/routes';
import { Amount } from '../../../ui/amount';
import { Button, IconButton } from '../../../ui/button';
import { Empty } from '../../../ui/empty';
import { Field } from '../../../ui/field';
import { ListRow } from '../../../ui/list-row';
import { LongList } from '../../../ui/long-list';
import { Screen } from '../../../ui/screen';
import { Sheet } from '../../../ui/sheet';
import { useCommonStrings } from '../../../ui/strings';
import { Text } from '../../../ui/text';
import { datesOf, usePeriodWords } from '../period-words';
import { useStrings } from './strings';

interface BuyerSheetProps {
  readonly sale: BookedEcSale;
  readonly sales: readonly BookedEcSale[];
  onClose(): void;
}

function BuyerSheet({ sale, sales, onClose }: BuyerSheetProps): ReactElement {
  const t = useStrings();
  const common = useCommonStrings();
  const books = useBooks();
  const [typed, setTyped] = useState(sale.buyer ?? '');
  const { counterparty, text } = sale.verification;
  const sameBuyer = sales.filter(
    (other) =>
      other.verificationId === sale.verificationId ||
      (counterparty !== '' && other.verification.counterparty === counterparty && other.buyer === undefined),
  );
  const save = useAction(
    async (number: string | null) => {
      await setBuyerNumber(books, [...new Set(sameBuyer.map(({ verificationId }) => verificationId))], number);
      onClose();
    },
    { inline: true },
  );
  return (
    <Sheet
      open
      title={counterparty || text}
      onClose={onClose}
      footer={<Button kind="go" label={common('save')} busy={save.busy} onPress={() => save.run(typed)} />}
    >
      <Field
        label={t('buyerNumber')}
        help={t('buyerNumberHelp')}
        error={save.error}
        value={typed}
        onChange={setTyped}
        onSubmitEditing={() => save.run(typed)}
        autoCapitalize="characters"
        autoComplete="off"
        autoCorrect={false}
        maxLength={24}
      />
      {sale.vatBox === EC_COLUMNS.services && (
        <Button kind="plain" label={t('buyerNone')} onPress={() => save.run(null)} />
      )}
    </Sheet>
  );
}

export function EuSalesScreen({ route, navigation }: ScreenProps<'EuSales'>): ReactElement {
  const t = useStrings();
  const dates = useDateWords();
  const { buyer } = route.params;
  const period = datesOf(route.params);
  const [editing, setEditing] = useState<BookedEcSale>();
  const query = useBooksQuery(['reports', 'euSales', period, buyer], async (books) =>
    (await ecSalesIn(books, period))
      .filter((sale) => buyer === undefined || sale.buyer === buyer)
      .sort((one, other) => Number(one.buyer !== undefined) - Number(other.buyer !== undefined))
      .map((sale, index) => ({ ...sale, key: String(index) })),
  );

  function row(sale: BookedEcSale): ReactElement {
    const { id, label, date, counterparty, text } = sale.verification;
    const missing = sale.buyer === undefined;
    return (
      <ListRow
        plate={label}
        tone={missing ? 'doubt' : 'quiet'}
        title={counterparty || text}
        subtitle={dates.long(date)}
        value={<Amount ore={negate(sale.vatBase)} />}
        onPress={() => (missing ? setEditing(sale) : navigation.push('Verification', { id }))}
        action={<IconButton icon={PencilLine} label={t('editBuyer', { label })} onPress={() => setEditing(sale)} />}
      >
        <Text variant="smallStrong" tone={missing ? 'doubt' : 'muted'}>
          {missing ? t('buyerMissing') : sale.buyer || t('buyerNone')}
        </Text>
      </ListRow>
    );
  }

  return (
    <Screen title={buyer ?? t('euSales')} subtitle={usePeriodWords().title(period)} scroll={false}>
      <Loaded query={query}>
        {(sales) => (
          <>
            <LongList
              items={sales}
              keyOf={({ key }) => key}
              renderItem={row}
              empty={<Empty icon={Globe} title={t('noEuSales')} />}
            />
            {editing && <BuyerSheet sale={editing} sales={sales} onClose={() => setEditing(undefined)} />}
          </>
        )}
      </Loaded>
    </Screen>
  );
}
