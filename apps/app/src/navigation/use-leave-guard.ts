import { useNavigation, usePreventRemove } from '@react-navigation/native';
import { useRef } from 'react';
import { useWarningOnClose } from '../platform/page';
import { confirm } from '../ui/confirm';
import { useShellStrings } from './strings';

/** Asks before typed text is lost. Call the function that it returns once the text is saved, before leaving. */
export function useLeaveGuard(unsaved: boolean): () => void {
  const t = useShellStrings();
  const navigation = useNavigation();
  const saved = useRef(false);
  useWarningOnClose(unsaved);
  usePreventRemove(unsaved, async ({ data }) => {
    const question = {
      title: t('leaveTitle'),
      message: t('leaveMessage'),
      action: t('leave'),
      cancel: t('stay'),
      danger: true,
    };
    if (saved.current || (await confirm(question))) navigation.dispatch(data.action);
  });
  return () => {
    saved.current = true;
  };
}
