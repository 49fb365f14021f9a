import type { DocumentSource } from '@bookkeeping/workflows/documents/documents';
import { takeIn } from '@bookkeeping/workflows/documents/intake';
import { useBooks } from '../../data/books';
import { explain } from '../../data/failure';
import { usePhrase } from '../../language/language';
import { navigationRef, openTab } from '../../navigation/routes';
import type { PickedFile } from '../../platform/picked';
import { toast } from '../../ui/toast';
import { useStrings } from './strings';

/** One file opens in Review, and several in the Inbox. A bad file does not stop the rest. */
export function useTakeIn(): (files: readonly PickedFile[], source: DocumentSource) => Promise<void> {
  const [t, say, books] = [useStrings(), usePhrase(), useBooks()];
  return async (files, source) => {
    const drafts: string[] = [];
    for (const { name, read } of files) {
      try {
        const { draftId, known } = await takeIn(books, { name, bytes: await read() }, source);
        if (known) toast(t('known', { name }));
        drafts.push(draftId);
      } catch (failure) {
        toast(say(explain(failure)), { kind: 'fault' });
      }
    }
    const [draftId] = drafts;
    if (drafts.length > 1) openTab('Inbox');
    else if (draftId) navigationRef.navigate('Review', { draftId });
  };
}
