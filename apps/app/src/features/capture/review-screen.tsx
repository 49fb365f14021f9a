import type { Place } from '@bookkeeping/reader/document-reader';
import { openDocument } from '@bookkeeping/workflows/documents/documents';
import { fillInByHand } from '@bookkeeping/workflows/documents/intake';
import { getDraft, restoreDraft } from '@bookkeeping/workflows/drafts/drafts';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import Trash2 from 'lucide-react-native/icons/trash-2';
import { type ReactElement, useState } from 'react';
import { useBooks } from '../../data/books';
import { useAction } from '../../data/use-action';
import { useBooksQuery } from '../../data/use-books-query';
import { usePhrase } from '../../language/language';
import { openTab, type ScreenProps } from '../../navigation/routes';
import { Button } from '../../ui/button';
import { DocumentView } from '../../ui/document-view';
import { Empty } from '../../ui/empty';
import { Notice } from '../../ui/notice';
import { Loading, Progress } from '../../ui/progress';
import { Screen } from '../../ui/screen';
import { Section } from '../../ui/section';
import { DraftEditor } from '../entries/draft/draft-editor';
import { useLiveSteps } from './background-reading';
import { EventFields } from './event-fields';
import { ReadLog } from './read-log';
import { useStrings } from './strings';

export function ReviewScreen({
  route: {
    params: { draftId },
  },
}: ScreenProps<'Review'>): ReactElement {
  const [t, say, books] = [useStrings(), usePhrase(), useBooks()];
  // Keystrokes wake no query, so each visit reads the draft afresh.
  const [visit] = useState(() => books.host.randomId());
  const [place, setPlace] = useState<Place>();
  const { data } = useBooksQuery(['capture', 'review', draftId, visit], async (scope) => {
    const draft = await getDraft(scope, draftId);
    return { draft, opened: draft?.document ? await openDocument(scope, draft.document) : undefined };
  });
  const live = useLiveSteps(draftId);
  const byHand = useAction(() => fillInByHand(books, draftId));
  const restore = useAction(() => restoreDraft(books, draftId));
  const { draft, opened } = data ?? {};
  const { reading, failure } = opened?.document ?? {};
  const frame = (content: ReactElement): ReactElement => <Screen title={t('review')}>{content}</Screen>;

  if (!data) return frame(<Loading />);
  if (!draft || draft.booked || draft.status === 'kept' || draft.status === 'replaced') {
    const action = { label: t('toVerifications'), onPress: () => openTab('Verifications') };
    return frame(<Empty icon={CircleCheck} title={t('done')} action={action} />);
  }
  if (draft.status === 'discarded') {
    const action = { label: t('restore'), onPress: restore.run };
    return frame(
      <Empty icon={Trash2} title={t('discarded')} message={failure && say(failure.phrase)} action={action} />,
    );
  }
  if (draft.status === 'reading') {
    return frame(
      <>
        <Progress label={t('reading')} />
        <ReadLog steps={live} onShow={setPlace} />
        <Button label={t('byHand')} onPress={byHand.run} />
      </>,
    );
  }
  const doubtful = reading?.doubtful ?? [];
  return (
    <DraftEditor
      key={draftId}
      id={draftId}
      first={draft.form}
      draft={draft}
      title={t('review')}
      doubts={{
        date: doubtful.includes('date') ? t('doubt') : undefined,
        counterparty: doubtful.includes('vendor') ? t('doubt') : undefined,
      }}
      eventFields={(form, proposal, onChange) => (
        <>
          {failure && <Notice kind="doubt">{say(failure.phrase)}</Notice>}
          <EventFields form={form} proposal={proposal} doubtful={doubtful} onChange={onChange} />
        </>
      )}
    >
      {opened && draft.document && (
        <DocumentView hash={draft.document} file={opened.file} reading={reading} highlight={place} />
      )}
      {reading && (
        <Section title={t('readLog')}>
          <ReadLog steps={reading.steps} shown={place} onShow={setPlace} />
        </Section>
      )}
    </DraftEditor>
  );
}
