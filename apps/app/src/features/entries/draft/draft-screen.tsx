import { getDraft, restoreDraft } from '@bookkeeping/workflows/drafts/drafts';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import SearchX from 'lucide-react-native/icons/search-x';
import Trash2 from 'lucide-react-native/icons/trash-2';
import { type ReactElement, useEffect, useState } from 'react';
import { useBooks } from '../../../data/books';
import { useAction } from '../../../data/use-action';
import { useBooksQuery } from '../../../data/use-books-query';
import { openTab, type ScreenProps } from '../../../navigation/routes';
import { Empty } from '../../../ui/empty';
import { Loading } from '../../../ui/progress';
import { Screen } from '../../../ui/screen';
import { useStrings } from '../strings';
import { DraftEditor } from './draft-editor';

export function EntryDraftScreen({ route, navigation }: ScreenProps<'EntryDraft'>): ReactElement {
  const t = useStrings();
  const books = useBooks();
  const { draftId, start } = route.params;
  // Keystrokes wake no query, so each visit reads the draft afresh.
  const [visit] = useState(() => books.host.randomId());
  const { data: draft } = useBooksQuery(['entries', 'draft', draftId, visit], (scope) => getDraft(scope, draftId));
  const restore = useAction(() => restoreDraft(books, draftId));
  const form = draft === undefined ? undefined : (draft?.form ?? start);
  const isEvent = form?.kind === 'event';
  useEffect(() => {
    if (isEvent) navigation.replace('Review', { draftId });
  }, [isEvent, navigation, draftId]);

  const toList = { label: t('showVerifications'), onPress: () => openTab('Verifications') };
  function instead(): ReactElement | undefined {
    if (draft === undefined || isEvent) return <Loading />;
    if (draft?.booked) return <Empty icon={CircleCheck} title={t('alreadyBooked')} action={toList} />;
    if (draft?.status !== 'discarded') return undefined;
    return <Empty icon={Trash2} title={t('discarded')} action={{ label: t('restore'), onPress: restore.run }} />;
  }

  const shown = instead();
  if (form && !shown) return <DraftEditor key={draftId} id={draftId} first={form} draft={draft ?? undefined} />;
  return (
    <Screen title={t('entry')}>{shown ?? <Empty icon={SearchX} title={t('draftMissing')} action={toList} />}</Screen>
  );
}
