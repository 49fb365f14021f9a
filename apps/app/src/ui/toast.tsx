import Check from 'lucide-react-native/icons/check';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import X from 'lucide-react-native/icons/x';
import { type ReactElement, useEffect } from 'react';
import { AccessibilityInfo, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { systemToast } from '../platform/system-toast';
import { Icon } from './icon';
import { Fill } from './layout';
import { Press } from './press';
import { createStore, useStore } from './store';
import { useCommonStrings } from './strings';
import { Text } from './text';
import { makeStyles, size, space, useColors } from './theme';

interface ToastOptions {
  readonly kind?: 'done' | 'fault';
  readonly undo?: () => void;
}

const shown = createStore<(ToastOptions & { readonly message: string }) | undefined>(undefined);

/** The system's toast has one short line and no button. */
const LONGEST_SYSTEM_TOAST = 36;
const BRIEF_MS = 3500;
const LONG_MS = 10_000;
const ABOVE_FOOTER = 92;

export function toast(message: string, options: ToastOptions = {}): void {
  AccessibilityInfo.announceForAccessibility(message);
  if (systemToast && !options.undo && message.length <= LONGEST_SYSTEM_TOAST)
    systemToast(message, options.kind ?? 'done');
  else shown.set({ message, ...options });
}

export function dismissToast(): void {
  shown.set(undefined);
}

export function ToastBar(): ReactElement {
  const t = useCommonStrings();
  const styles = useStyles();
  const colors = useColors();
  const { bottom } = useSafeAreaInsets();
  const current = useStore(shown);
  useEffect(() => {
    if (!current) return undefined;
    const timer = setTimeout(dismissToast, current.undo || current.kind === 'fault' ? LONG_MS : BRIEF_MS);
    return () => clearTimeout(timer);
  }, [current]);
  const fault = current?.kind === 'fault';
  return (
    <View role="status" pointerEvents="box-none" style={[styles.stage, { bottom: bottom + ABOVE_FOOTER }]}>
      {current && (
        <View pointerEvents={current.undo || fault ? 'auto' : 'none'} style={[styles.bar, fault && styles.fault]}>
          <Icon icon={fault ? CircleAlert : Check} tone="ground" />
          <Fill>
            <Text variant="strong" tone="ground" style={styles.message}>
              {current.message}
            </Text>
          </Fill>
          {current.undo && (
            <Press
              activeColor={colors.muted}
              style={styles.button}
              onPress={() => {
                dismissToast();
                current.undo?.();
              }}
            >
              <Text variant="strong" tone="ground" style={styles.undo}>
                {t('undo')}
              </Text>
            </Press>
          )}
          {fault && (
            <Press aria-label={t('close')} activeColor={colors.muted} style={styles.button} onPress={dismissToast}>
              <Icon icon={X} tone="ground" />
            </Press>
          )}
        </View>
      )}
    </View>
  );
}

const useStyles = makeStyles((colors) => ({
  stage: { position: 'absolute', left: space.l, right: space.l, alignItems: 'center' },
  bar: {
    width: '100%',
    maxWidth: 520,
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.m,
    paddingLeft: space.l,
    paddingRight: space.xs,
    borderRadius: size.radius,
    backgroundColor: colors.ink,
  },
  fault: { backgroundColor: colors.fault },
  message: { paddingVertical: space.m + 2 },
  button: { minHeight: size.target, paddingHorizontal: space.m, justifyContent: 'center', borderRadius: size.radius },
  undo: { textDecorationLine: 'underline' },
}));
