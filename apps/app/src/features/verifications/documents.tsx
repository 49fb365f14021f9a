import type { Books } from '@bookkeeping/books/books';
import { getItem } from '@bookkeeping/books/items';
import { DOCUMENTS, type OpenedDocument, openDocument } from '@bookkeeping/workflows/documents/documents';
import Share from 'lucide-react-native/icons/share';
import { type ReactElement, useState } from 'react';
import { Loaded } from '../../data/loaded';
import { useAction } from '../../data/use-action';
import { useBooksQuery } from '../../data/use-books-query';
import { shareFile } from '../../platform/share';
import { IconButton } from '../../ui/button';
import { Chip } from '../../ui/chip';
import { DocumentView } from '../../ui/document-view';
import { Inline } from '../../ui/layout';
import { Notice } from '../../ui/notice';
import { Section } from '../../ui/section';
import { useStrings } from './strings';

interface Original {
  readonly hash: string;
  readonly name?: string;
  readonly uncropped?: boolean;
}

/** Each attachment, followed by the photo that it was cropped from. */
async function listOriginals(books: Books, hashes: readonly string[]): Promise<Original[]> {
  const originals = new Map<string, Original>();
  for (const hash of hashes) {
    const document = (await getItem(books, DOCUMENTS, hash))?.value;
    if (!originals.has(hash)) originals.set(hash, { hash, name: document?.name });
    if (document?.uncropped)
      originals.set(document.uncropped, { hash: document.uncropped, name: document.name, uncropped: true });
  }
  return [...originals.values()];
}

function Shown({ original, opened }: { readonly original: Original; readonly opened: OpenedDocument }): ReactElement {
  const t = useStrings();
  const { file, document } = opened;
  const share = useAction(() =>
    shareFile({
      name: original.name ?? file.name,
      bytes: file.bytes,
      mime: document?.mime ?? 'application/octet-stream',
    }),
  );
  return (
    <DocumentView
      hash={original.hash}
      file={file}
      reading={document?.reading}
      actions={<IconButton icon={Share} label={t('saveOriginal')} onPress={share.run} />}
    />
  );
}

export function Documents({ hashes }: { readonly hashes: readonly [string, ...string[]] }): ReactElement {
  const t = useStrings();
  const [index, setIndex] = useState(0);
  const { data: originals = [] } = useBooksQuery(['verifications', 'originals', hashes], (books) =>
    listOriginals(books, hashes),
  );
  const original = originals[index] ?? { hash: hashes[0] };
  const opened = useBooksQuery(['verifications', 'original', original.hash], (books) =>
    openDocument(books, original.hash),
  );
  return (
    <Section title={t('documents')} spaced>
      {originals.length > 1 && (
        <Inline wrap>
          {originals.map(({ hash, name, uncropped }, at) => (
            <Chip
              key={hash}
              label={uncropped ? t('uncropped') : (name ?? t('attachment', { number: at + 1 }))}
              selected={at === index}
              onPress={() => setIndex(at)}
            />
          ))}
        </Inline>
      )}
      <Loaded query={opened}>
        {(found) => (found ? <Shown original={original} opened={found} /> : <Notice>{t('notArrived')}</Notice>)}
      </Loaded>
    </Section>
  );
}
