import type { ReactElement } from 'react';
import { Fact, ListRow } from '../../ui/list-row';
import { Screen } from '../../ui/screen';
import { Section } from '../../ui/section';
import { useStrings } from './strings';

const SOFTWARE = [
  ['Familjen Grotesk', 'SIL Open Font License 1.1'],
  ['Lucide', 'ISC'],
  ['PaddleOCR', 'Apache 2.0'],
  ['Tesseract', 'Apache 2.0'],
  ['ONNX Runtime', 'MIT'],
  ['PDFium', 'BSD 3-Clause, Apache 2.0'],
  ['libheif', 'LGPL 3.0'],
  ['pdf-lib', 'MIT'],
  ['SQLite', 'Public domain'],
  ['Drizzle ORM', 'Apache 2.0'],
  ['Expo, React, React Native', 'MIT'],
  ['React Navigation, FlashList', 'MIT'],
  ['TanStack Query, React Hook Form', 'MIT'],
  ['big.js, date-fns, i18next', 'MIT'],
] as const;

export function CreditsScreen(): ReactElement {
  const t = useStrings();
  return (
    <Screen title={t('credits')}>
      <Section title={t('sources')}>
        <ListRow title={t('bas')} subtitle={t('basCredit')} />
        <ListRow title={t('rates')} subtitle="Sveriges riksbank" />
      </Section>
      <Section title={t('software')}>
        {SOFTWARE.map(([name, licence]) => (
          <Fact key={name} label={name}>
            {licence}
          </Fact>
        ))}
      </Section>
    </Screen>
  );
}
