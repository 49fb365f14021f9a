import Camera from 'lucide-react-native/icons/camera';
import FileUp from 'lucide-react-native/icons/file-up';
import Images from 'lucide-react-native/icons/images';
import { type ReactElement, useEffect } from 'react';
import { useAction } from '../../data/use-action';
import { Slot } from '../../navigation/registry';
import type { ScreenProps } from '../../navigation/routes';
import { pickDocuments } from '../../platform/pick';
import type { PickSource } from '../../platform/picked';
import { warmReader } from '../../platform/reader';
import { Stack } from '../../ui/layout';
import { ListRow } from '../../ui/list-row';
import { PermissionNotice } from '../../ui/permission-notice';
import { Screen } from '../../ui/screen';
import { useStrings } from './strings';
import { useTakeIn } from './use-take-in';

export function CaptureScreen({ route, navigation }: ScreenProps<'Capture'>): ReactElement {
  const [t, take] = [useStrings(), useTakeIn()];
  useEffect(() => void warmReader(), []);
  const pick = useAction(async (source: PickSource) => {
    const { files, denied } = await pickDocuments(source);
    navigation.setParams({ denied });
    await take(files, source);
  });
  return (
    <Screen title={t('capture')}>
      {route.params?.denied && <PermissionNotice denied={route.params.denied} />}
      <Stack gap="none">
        <ListRow icon={Camera} title={t('camera')} onPress={() => pick.run('camera')} />
        <ListRow icon={Images} title={t('photos')} onPress={() => pick.run('photos')} />
        <ListRow icon={FileUp} title={t('files')} onPress={() => pick.run('files')} />
        <Slot name="captureWays" />
      </Stack>
    </Screen>
  );
}
