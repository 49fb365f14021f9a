import { formatMoney } from '@bookkeeping/ledger/money';
import { type Draft, discardDraft, listDrafts, restoreDraft } from '@bookkeeping/workflows/drafts/drafts';
import Inbox from 'lucide-react-native/icons/inbox';
import Receipt from 'lucide-react-native/icons/receipt';
import Trash2 from 'lucide-react-native/icons/trash-2';
import Undo2 from 'lucide-react-native/icons/undo-2';
import type { ReactElement } from 'react';
import { useBooks } from '../../data/books';
import { useAction } from '../../data/use-action';
import { useBooksQuery } from '../../data/use-books-query';
import { useNavigate } from '../../navigation/routes';
import { IconButton } from '../../ui/button';
import { Empty } from '../../ui/empty';
import { Stack } from '../../ui/layout';
import { ListRow } from '../../ui/list-row';
import { Screen } from '../../ui/screen';
import { Section } from '../../ui/section';
import { toast } from '../../ui/toast';
import { useStrings } from './strings';
import { WAITING } from './ways-in';

function DraftRow({ draft: { id, form, status } }: { readonly draft: Draft }): ReactElement {
  const [t, books, navigation] = [useStrings(), useBooks(), useNavigate()];
  const restore = useAction(() => restoreDraft(books, id));
  const discard = useAction(async () => {
    await discardDraft(books, id);
    toast(t('discarded'), { undo: restore.run });
  });
  const total = form.kind === 'event' && form.total !== null && formatMoney(form.total, form.currency);
  return (
    <ListRow
      icon={Receipt}
      title={status === 'reading' ? t('reading') : form.counterparty || form.text || t('untitled')}
      subtitle={[form.date, total].filter(Boolean).join(' · ')}
      onPress={() => navigation.navigate(form.kind === 'event' ? 'Review' : 'EntryDraft', { draftId: id })}
      action={
        status === 'discarded' ? (
          <IconButton icon={Undo2} label={t('restore')} onPress={restore.run} />
        ) : (
          <IconButton icon={Trash2} label={t('discard')} onPress={discard.run} />
        )
      }
    />
  );
}

export function InboxScreen(): ReactElement {
  const [t, navigation] = [useStrings(), useNavigate()];
  const { data: drafts } = useBooksQuery(['capture', 'inbox'], (scope) => listDrafts(scope, [...WAITING, 'discarded']));
  const rows = (discarded: boolean): ReactElement[] =>
    (drafts ?? [])
      .filter(({ status }) => (status === 'discarded') === discarded)
      .map((draft) => <DraftRow key={draft.id} draft={draft} />);
  const [waiting, discarded] = [rows(false), rows(true)];
  const add = { label: t('capture'), onPress: () => navigation.navigate('Capture') };
  return (
    <Screen title={t('inbox')}>
      {drafts && waiting.length === 0 ? (
        <Empty icon={Inbox} title={t('inboxEmpty')} action={add} />
      ) : (
        <Stack gap="none">{waiting}</Stack>
      )}
      {discarded.length > 0 && <Section title={t('discardedList')}>{discarded}</Section>}
    </Screen>
  );
}
