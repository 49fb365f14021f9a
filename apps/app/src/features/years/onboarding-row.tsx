import FileInput from 'lucide-react-native/icons/file-input';
import type { ReactElement } from 'react';
import { defineStrings } from '../../language/strings';
import { useNavigate } from '../../navigation/routes';
import { ListRow } from '../../ui/list-row';

const useStrings = defineStrings('yearsOnboarding', {
  title: { sv: 'Jag har redan bokföring', en: 'I already have books' },
  subtitle: {
    sv: 'Läs in en SIE-fil från Fortnox, Bokio, Visma eller ett annat program',
    en: 'Import an SIE file from Fortnox, Bokio, Visma or another program',
  },
});

export function OnboardingRow(): ReactElement {
  const t = useStrings();
  const navigation = useNavigate();
  return (
    <ListRow
      icon={FileInput}
      title={t('title')}
      subtitle={t('subtitle')}
      onPress={() => navigation.navigate('SieImport', { newCompany: true })}
    />
  );
}
