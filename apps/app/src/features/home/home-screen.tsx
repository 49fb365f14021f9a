import ArrowLeftRight from 'lucide-react-native/icons/arrow-left-right';
import { type ReactElement, useState } from 'react';
import { CompanyList } from '../../company/company-list';
import { useCompany } from '../../data/books';
import { Slot, useParts } from '../../navigation/registry';
import { IconButton } from '../../ui/button';
import { Columns, Stack, useLayout } from '../../ui/layout';
import { Screen } from '../../ui/screen';
import { Section } from '../../ui/section';
import { Sheet } from '../../ui/sheet';
import { BooksSection } from './books-section';
import { useStrings } from './strings';

export function HomeScreen(): ReactElement {
  const t = useStrings();
  const { phone } = useLayout();
  const [switching, setSwitching] = useState(false);
  const sign = useParts('homeSign').length > 0 && <Slot name="homeSign" />;
  const hasTodo = useParts('homeTodo').length > 0;
  const close = (): void => setSwitching(false);
  return (
    <Screen
      title={useCompany().name}
      width="wide"
      sign={phone && sign}
      actions={<IconButton icon={ArrowLeftRight} label={t('switchCompany')} onPress={() => setSwitching(true)} />}
    >
      <Columns
        first={
          <>
            {!phone && sign}
            <Stack gap="s">
              <Slot name="homeActions" />
            </Stack>
            {hasTodo && (
              <Section title={t('todo')}>
                <Slot name="homeTodo" />
              </Section>
            )}
          </>
        }
        second={
          <>
            <Slot name="homeBlocks" />
            <BooksSection />
          </>
        }
      />
      <Sheet open={switching} title={t('switchCompany')} onClose={close}>
        <CompanyList onChosen={close} />
      </Sheet>
    </Screen>
  );
}
