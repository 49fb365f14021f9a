import { keepUntil, yearName } from '@bookkeeping/ledger/fiscal-year';
import { formatIdentityNumber } from '@bookkeeping/ledger/identity';
import { archivingNotice } from '@bookkeeping/ledger/report/records/archiving';
import Archive from 'lucide-react-native/icons/archive';
import Lock from 'lucide-react-native/icons/lock';
import Pencil from 'lucide-react-native/icons/pencil';
import ScrollText from 'lucide-react-native/icons/scroll-text';
import type { ReactElement } from 'react';
import { version } from '../../../package.json';
import { CompanyList } from '../../company/company-list';
import { useCompanyStrings } from '../../company/strings';
import { useCompany, useCurrentYear, useSession } from '../../data/books';
import { useAction } from '../../data/use-action';
import { useLanguage, usePhrase } from '../../language/language';
import { Slot } from '../../navigation/registry';
import type { ScreenProps } from '../../navigation/routes';
import { Button } from '../../ui/button';
import { Choice } from '../../ui/choice';
import { ListRow } from '../../ui/list-row';
import { Notice } from '../../ui/notice';
import { Screen } from '../../ui/screen';
import { Section } from '../../ui/section';
import { Sign } from '../../ui/sign';
import { useCommonStrings } from '../../ui/strings';
import { Text } from '../../ui/text';
import { space } from '../../ui/theme';
import { useStrings } from './strings';

const LANGUAGES = [
  { value: 'sv', label: 'Svenska' },
  { value: 'en', label: 'English' },
] as const;

export function SettingsScreen({ navigation }: ScreenProps<'Settings'>): ReactElement {
  const t = useStrings();
  const common = useCommonStrings();
  const words = useCompanyStrings();
  const say = usePhrase();
  const language = useLanguage();
  const { name, form, orgNumber } = useCompany();
  const year = useCurrentYear();
  const changeLanguage = useAction(useSession().setLanguage);
  return (
    <Screen
      title={t('title')}
      sign={
        <Sign label={[words(form), orgNumber && formatIdentityNumber(orgNumber)].filter(Boolean).join(' · ')}>
          <Text variant="title" style={{ paddingBottom: space.s }}>
            {name}
          </Text>
          <Button icon={Pencil} label={t('details')} onPress={() => navigation.navigate('CompanyDetails')} />
        </Sign>
      }
    >
      <Section title={t('companies')}>
        <CompanyList />
      </Section>
      <Slot name="settings" />
      <Section title={t('language')} spaced>
        <Choice hideLabel label={t('language')} options={LANGUAGES} value={language} onChange={changeLanguage.run} />
      </Section>
      {year && (
        <Section title={t('archiving')} spaced>
          <Notice icon={Archive} title={`${common('fiscalYear')} ${yearName(year)}`}>
            {say(archivingNotice(keepUntil(year)))}
          </Notice>
        </Section>
      )}
      <Section title={t('about')}>
        <ListRow icon={Lock} title={t('privacy')} subtitle={t('privacyWhy')} />
        <ListRow
          icon={ScrollText}
          title={t('credits')}
          subtitle={t('version', { version })}
          onPress={() => navigation.navigate('Credits')}
        />
      </Section>
    </Screen>
  );
}
