import type { Books } from '@bookkeeping/books/books';
import { MAX_SIE_MEGABYTES } from '@bookkeeping/formats/sie/file';
import type { ImportChoices } from '@bookkeeping/workflows/sie/choices';
import { booksOfFile, foundFromPlan, importSie } from '@bookkeeping/workflows/sie/import';
import { planImport } from '@bookkeeping/workflows/sie/plan';
import { openSie, type SieSource } from '@bookkeeping/workflows/sie/source';
import { type ReactElement, useState } from 'react';
import { View } from 'react-native';
import { useOpenBooks, useSession } from '../../../data/books';
import { useAction } from '../../../data/use-action';
import { openTab, type ScreenProps } from '../../../navigation/routes';
import { pickDataFile } from '../../../platform/pick';
import { Button } from '../../../ui/button';
import { ListRow } from '../../../ui/list-row';
import { Notice } from '../../../ui/notice';
import { Progress } from '../../../ui/progress';
import { Screen } from '../../../ui/screen';
import { Sheet } from '../../../ui/sheet';
import { Sign } from '../../../ui/sign';
import { useCommonStrings } from '../../../ui/strings';
import { Text } from '../../../ui/text';
import { toast } from '../../../ui/toast';
import { Preview } from './preview';
import { useStrings } from './strings';
import { usePace } from './use-pace';

const STEPS = ['step1', 'step2', 'step3'] as const;

interface Chosen {
  readonly id: string;
  readonly source: SieSource;
  /** Absent when the file is to make a new company. */
  readonly books?: Books;
}

function Start({ onChoose, error }: { readonly onChoose: () => void; readonly error?: string }): ReactElement {
  const t = useStrings();
  return (
    <Screen
      title={t('title')}
      sign={
        <Sign>
          <Text variant="title">{t('promise')}</Text>
          <Text tone="muted">{t('promiseMore')}</Text>
        </Sign>
      }
      footer={<Button kind="go" label={t('choose')} onPress={onChoose} />}
    >
      {error && <Notice kind="fault">{error}</Notice>}
      <View>
        {STEPS.map((step, index) => (
          <ListRow
            key={step}
            plate={index + 1}
            title={t(step)}
            subtitle={t(`${step}Help`, { size: MAX_SIE_MEGABYTES })}
          />
        ))}
      </View>
    </Screen>
  );
}

export function ImportScreen({ route }: ScreenProps<'SieImport'>): ReactElement {
  const t = useStrings();
  const common = useCommonStrings();
  const { library, openCompany } = useSession();
  const open = useOpenBooks();
  const { progress, run, cancel } = usePace();
  const [chosen, setChosen] = useState<Chosen>();

  const choose = useAction(
    async () => {
      const file = await pickDataFile();
      if (!file) return;
      setChosen(undefined);
      await run('reading', async (pause) => {
        const source = await openSie(file.name, file.bytes, pause);
        const books = (await booksOfFile(library, source)) ?? (route.params?.newCompany ? undefined : open);
        await pause('reading', 1);
        setChosen({ id: library.device.host.randomId(), source, books });
      });
    },
    { inline: true },
  );

  const store = useAction(async ({ source, books }: Chosen, choices: ImportChoices) => {
    let target: Books | undefined;
    await run('checking', async (pause) => {
      const imported = books
        ? await importSie(books, source, choices, pause)
        : await foundFromPlan(library, source, await planImport(undefined, source, choices, pause), pause);
      target = imported.books;
    });
    if (!target) return;
    if (target === open) openTab('Home');
    else await openCompany(target.companyId);
    toast(t('imported'));
  });

  return (
    <>
      {chosen ? (
        <Preview
          key={chosen.id}
          {...chosen}
          onImport={(choices) => store.run(chosen, choices)}
          onChooseAnother={choose.run}
          onNewCompany={() => setChosen({ id: `${chosen.id}-new`, source: chosen.source })}
        />
      ) : (
        <Start onChoose={choose.run} error={choose.error} />
      )}
      {progress && (
        <Sheet open title={t('title')} onClose={cancel} footer={<Button label={common('cancel')} onPress={cancel} />}>
          <Progress label={t(progress.stage)} value={progress.share} />
          <Text variant="small" tone="muted">
            {t('allOrNothing')}
          </Text>
        </Sheet>
      )}
    </>
  );
}
