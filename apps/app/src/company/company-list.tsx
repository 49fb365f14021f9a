import { formatIdentityNumber } from '@bookkeeping/ledger/identity';
import Check from 'lucide-react-native/icons/check';
import Plus from 'lucide-react-native/icons/plus';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { useBooks, useCompanies, useSession } from '../data/books';
import { useAction } from '../data/use-action';
import { useNavigate } from '../navigation/routes';
import { ListRow } from '../ui/list-row';
import { Plate } from '../ui/plate';
import { useCompanyStrings } from './strings';

/** The companies on this device, and the way to add one. */
export function CompanyList({ onChosen }: { readonly onChosen?: () => void }): ReactElement {
  const t = useCompanyStrings();
  const navigation = useNavigate();
  const { companyId } = useBooks();
  const open = useAction(useSession().openCompany);
  return (
    <View>
      {useCompanies().map(({ id, company }) => (
        <ListRow
          key={id}
          plate={[...company.name][0]?.toUpperCase()}
          tone={id === companyId ? 'sign' : 'quiet'}
          title={company.name}
          subtitle={[t(company.form), company.orgNumber && formatIdentityNumber(company.orgNumber)]
            .filter(Boolean)
            .join(' · ')}
          value={
            id === companyId ? (
              <Plate size="small" tone="good" icon={Check}>
                {t('isOpen')}
              </Plate>
            ) : undefined
          }
          onPress={() => {
            onChosen?.();
            void open.run(id);
          }}
        />
      ))}
      <ListRow
        icon={Plus}
        title={t('add')}
        onPress={() => {
          onChosen?.();
          navigation.navigate('Onboarding');
        }}
      />
    </View>
  );
}
