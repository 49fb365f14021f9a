import type { Verification } from '@bookkeeping/ledger/entry/posting';
import { countDrafts, type DraftStatus } from '@bookkeeping/workflows/drafts/drafts';
import Camera from 'lucide-react-native/icons/camera';
import FileUp from 'lucide-react-native/icons/file-up';
import Inbox from 'lucide-react-native/icons/inbox';
import type { ReactElement } from 'react';
import { useAction } from '../../data/use-action';
import { useBooksQuery } from '../../data/use-books-query';
import { openTab, useNavigate } from '../../navigation/routes';
import { pickDocuments } from '../../platform/pick';
import { warmReader } from '../../platform/reader';
import { Button } from '../../ui/button';
import { ListRow } from '../../ui/list-row';
import { useStrings } from './strings';
import { useTakeIn } from './use-take-in';

export const WAITING: readonly DraftStatus[] = ['reading', 'inbox', 'draft'];

export function useWaitingCount(): number {
  return useBooksQuery(['capture', 'count'], (scope) => countDrafts(scope, WAITING)).data ?? 0;
}

export function ScanButtons(): ReactElement {
  const [t, navigation, take] = [useStrings(), useNavigate(), useTakeIn()];
  const scan = useAction(async () => {
    warmReader();
    const { files, denied } = await pickDocuments('camera');
    if (denied) navigation.navigate('Capture', { denied });
    await take(files, 'camera');
  });
  return (
    <>
      <Button kind="go" icon={Camera} label={t('scan')} onPress={scan.run} />
      <Button icon={FileUp} label={t('import')} onPress={() => navigation.navigate('Capture')} />
    </>
  );
}

export function WaitingRow(): ReactElement | null {
  const [t, count] = [useStrings(), useWaitingCount()];
  return count > 0 ? <ListRow icon={Inbox} title={t('waiting', { count })} onPress={() => openTab('Inbox')} /> : null;
}

export function CorrectButton({ verification }: { readonly verification: Verification }): ReactElement | null {
  const [t, navigation] = [useStrings(), useNavigate()];
  if (verification.reverses || verification.reversedBy) return null;
  return (
    <Button label={t('correct')} onPress={() => navigation.navigate('Correct', { verificationId: verification.id })} />
  );
}
