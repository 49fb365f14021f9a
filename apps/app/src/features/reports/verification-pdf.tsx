import type { Books } from '@bookkeeping/books/books';
import type { Verification } from '@bookkeeping/ledger/entry/posting';
import type { Language } from '@bookkeeping/ledger/phrase';
import { verificationFileName } from '@bookkeeping/workflows/papers/file-names';
import { verificationPdf } from '@bookkeeping/workflows/papers/verification-pdf';
import FileText from 'lucide-react-native/icons/file-text';
import Share from 'lucide-react-native/icons/share';
import { type ReactElement, useState } from 'react';
import { useBooks } from '../../data/books';
import { useAction } from '../../data/use-action';
import { useLanguage } from '../../language/language';
import { fontBytes } from '../../platform/fonts';
import { reader } from '../../platform/reader';
import { shareFile } from '../../platform/share';
import type { SharedFile } from '../../platform/shared-file';
import { Button, ButtonRow } from '../../ui/button';
import { DocumentView } from '../../ui/document-view';
import { Section } from '../../ui/section';
import { Text } from '../../ui/text';
import { useStrings } from './strings';

async function pdfFile(books: Books, verification: Verification, language: Language): Promise<SharedFile> {
  const bytes = await verificationPdf(books, verification, { fonts: await fontBytes(), renderer: reader, language });
  return { name: verificationFileName(verification), bytes, mime: 'application/pdf' };
}

export function VerificationPdfSection({ verification }: { readonly verification: Verification }): ReactElement {
  const t = useStrings();
  const books = useBooks();
  const language = useLanguage();
  const [shown, setShown] = useState<{ readonly key: string; readonly file: SharedFile }>();
  const make = (): Promise<SharedFile> => pdfFile(books, verification, language);
  const show = useAction(async () => setShown({ key: books.host.randomId(), file: await make() }));
  const share = useAction(async () => shareFile(await make()));
  return (
    <Section title={t('verificationPdf')} spaced>
      {shown && <DocumentView hash={shown.key} file={shown.file} />}
      {verification.preliminary ? (
        <Text tone="muted">{t('pdfWaits')}</Text>
      ) : (
        <ButtonRow>
          {!shown && <Button icon={FileText} label={t('showPdf')} busy={show.busy} onPress={show.run} />}
          <Button icon={Share} label={t('sharePdf')} busy={share.busy} onPress={share.run} />
        </ButtonRow>
      )}
    </Section>
  );
}
