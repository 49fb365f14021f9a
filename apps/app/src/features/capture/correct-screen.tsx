import { getVerification } from '@bookkeeping/books/queries/verifications';
import { reverseVerification, startCorrection } from '@bookkeeping/workflows/drafts/corrections';
import type { ReactElement } from 'react';
import { useBooks, useChart } from '../../data/books';
import { useAction } from '../../data/use-action';
import { useBooksQuery } from '../../data/use-books-query';
import type { ScreenProps } from '../../navigation/routes';
import { Button } from '../../ui/button';
import { RowsTable } from '../../ui/rows-table';
import { Screen } from '../../ui/screen';
import { Section } from '../../ui/section';
import { Text } from '../../ui/text';
import { useStrings } from './strings';

export function CorrectScreen({ route, navigation }: ScreenProps<'Correct'>): ReactElement {
  const [t, books, chart] = [useStrings(), useBooks(), useChart()];
  const id = route.params.verificationId;
  const { data: original } = useBooksQuery(['capture', 'correct', id], (scope) => getVerification(scope, id));
  const rebook = useAction(async () => navigation.replace('EntryDraft', { draftId: await startCorrection(books, id) }));
  const reverse = useAction(async () =>
    navigation.replace('Verification', { id: await reverseVerification(books, id) }),
  );
  return (
    <Screen
      title={t('correct')}
      footer={<Button kind="go" label={t('rebook')} busy={rebook.busy} onPress={rebook.run} />}
    >
      <Text>{t('correctWhy')}</Text>
      {original && (
        <Section title={`${original.label} · ${original.text}`}>
          <RowsTable rows={original.rows} chart={chart} />
        </Section>
      )}
      <Button kind="danger" label={t('reverse')} busy={reverse.busy} onPress={reverse.run} />
    </Screen>
  );
}
