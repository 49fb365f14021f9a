import type { ReactElement } from 'react';
import { Linking } from 'react-native';
import { Notice } from './notice';
import { useCommonStrings } from './strings';

/** Says why the app needs what it was denied, and leads to the system's settings. */
export function PermissionNotice({ denied }: { readonly denied: 'camera' | 'photos' }): ReactElement {
  const t = useCommonStrings();
  return (
    <Notice kind="doubt" action={{ label: t('openSettings'), onPress: () => void Linking.openSettings() }}>
      {t(denied === 'camera' ? 'deniedCamera' : 'deniedPhotos')}
    </Notice>
  );
}
