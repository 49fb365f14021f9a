import type { Period } from '@bookkeeping/ledger/dates';
import { yearName } from '@bookkeeping/ledger/fiscal-year';
import { sum } from '@bookkeeping/ledger/money';
import { writeYearArchive } from '@bookkeeping/workflows/reports/archive/write';
import FolderArchive from 'lucide-react-native/icons/folder-archive';
import { type ReactElement, useState } from 'react';
import { useBooks } from '../../data/books';
import { fontBytes } from '../../platform/fonts';
import { reader } from '../../platform/reader';
import { Stack } from '../../ui/layout';
import { ListRow } from '../../ui/list-row';
import { Notice } from '../../ui/notice';
import { useStrings } from './strings';
import { useLongShare } from './use-long-share';

function joined(chunks: readonly Uint8Array[]): Uint8Array {
  const bytes = new Uint8Array(sum(chunks.map(({ length }) => length)));
  let offset = 0;
  for (const chunk of chunks) {
    bytes.set(chunk, offset);
    offset += chunk.length;
  }
  return bytes;
}

export function ArchiveRow({ year }: { readonly year: Period }): ReactElement {
  const t = useStrings();
  const books = useBooks();
  const [missing, setMissing] = useState(0);
  const archive = useLongShare(t('archiving'), async (watching) => {
    const chunks: Uint8Array[] = [];
    const options = { fonts: await fontBytes(), renderer: reader, ...watching };
    const written = await writeYearArchive(books, year, (chunk) => void chunks.push(chunk), options);
    setMissing(written.missing.length);
    return { name: written.fileName, bytes: joined(chunks), mime: 'application/zip' };
  });
  return (
    <Stack gap="s">
      <ListRow
        icon={FolderArchive}
        title={t('archive', { year: yearName(year) })}
        subtitle={t('archiveHolds')}
        onPress={archive.run}
      />
      {archive.progress}
      {missing > 0 && <Notice kind="doubt">{t('archiveLacks', { count: missing })}</Notice>}
    </Stack>
  );
}
