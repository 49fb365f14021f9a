import type { ReactElement } from 'react';
import { usePhrase } from '../../language/language';
import { defineStrings } from '../../language/strings';
import { useFeatures } from '../../navigation/registry';
import { useNavigate } from '../../navigation/routes';
import { ListRow } from '../../ui/list-row';
import { Screen } from '../../ui/screen';
import { Section } from '../../ui/section';

const GROUPS = ['everyday', 'books', 'app'] as const;

const useStrings = defineStrings('more', {
  title: { sv: 'Mer', en: 'More' },
  everyday: { sv: 'Till vardags', en: 'Day to day' },
  books: { sv: 'Bokföringen', en: 'The books' },
  app: { sv: 'Appen', en: 'The app' },
});

export function MoreScreen(): ReactElement {
  const t = useStrings();
  const say = usePhrase();
  const navigation = useNavigate();
  const rows = useFeatures()
    .flatMap((feature) => feature.more ?? [])
    .sort((one, other) => one.order - other.order);
  return (
    <Screen title={t('title')}>
      {GROUPS.filter((group) => rows.some((row) => row.group === group)).map((group) => (
        <Section key={group} title={t(group)}>
          {rows
            .filter((row) => row.group === group)
            .map(({ screen, icon, title, subtitle }) => (
              <ListRow
                key={title.en}
                icon={icon}
                title={say(title)}
                subtitle={subtitle && say(subtitle)}
                onPress={() => navigation.navigate(screen as never)}
              />
            ))}
        </Section>
      ))}
    </Screen>
  );
}
