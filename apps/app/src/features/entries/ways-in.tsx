import SquarePen from 'lucide-react-native/icons/square-pen';
import type { ReactElement } from 'react';
import { defineStrings } from '../../language/strings';
import { useNavigate } from '../../navigation/routes';
import { Button } from '../../ui/button';
import { ListRow } from '../../ui/list-row';

const useStrings = defineStrings('entryWays', {
  newEntry: { sv: 'Ny händelse', en: 'New entry' },
  noReceipt: { sv: 'Bokför utan kvitto', en: 'Book without a receipt' },
  examples: { sv: 'Försäljning, uttag, skatt och lön', en: 'Sales, withdrawals, tax and salary' },
});

export function NewEntryButton(): ReactElement {
  const navigation = useNavigate();
  return <Button icon={SquarePen} label={useStrings()('newEntry')} onPress={() => navigation.navigate('NewEntry')} />;
}

export function NewEntryRow(): ReactElement {
  const t = useStrings();
  const navigation = useNavigate();
  return (
    <ListRow
      icon={SquarePen}
      title={t('noReceipt')}
      subtitle={t('examples')}
      onPress={() => navigation.navigate('NewEntry')}
    />
  );
}
