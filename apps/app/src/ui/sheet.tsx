import X from 'lucide-react-native/icons/x';
import type { ReactElement, ReactNode } from 'react';
import { KeyboardAvoidingView, Modal, Platform, ScrollView, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { IconButton } from './button';
import { Fill, Inline, Stack, useLayout } from './layout';
import { OverlayOutlet } from './overlays';
import { useCommonStrings } from './strings';
import { Text } from './text';
import { makeStyles, Surface, size, space } from './theme';

interface SheetProps {
  readonly open: boolean;
  readonly title: string;
  readonly onClose: () => void;
  readonly footer?: ReactNode;
  /** Off gives a tall sheet for a child that scrolls by itself. */
  readonly scroll?: boolean;
  readonly children?: ReactNode;
}

function SheetBody({ title, onClose, footer, scroll = true, children }: SheetProps): ReactElement {
  const t = useCommonStrings();
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const { phone, gutter } = useLayout();
  const sides = { paddingHorizontal: gutter };
  return (
    <KeyboardAvoidingView behavior="padding" style={styles.fill}>
      <View style={[styles.stage, phone ? { paddingTop: insets.top + space.xl } : styles.centred]}>
        <View aria-hidden style={styles.scrim} onStartShouldSetResponder={() => true} onResponderRelease={onClose} />
        <View style={[styles.sheet, phone ? { paddingBottom: insets.bottom } : styles.dialog, !scroll && styles.fill]}>
          <Inline style={[styles.heading, { paddingLeft: gutter, paddingRight: gutter - space.m }]}>
            <Fill>
              <Text variant="heading" level={2}>
                {title}
              </Text>
            </Fill>
            <IconButton icon={X} label={t('close')} onPress={onClose} />
          </Inline>
          {scroll ? (
            <ScrollView keyboardShouldPersistTaps="handled" style={styles.scroller}>
              <Stack style={[sides, styles.content]}>{children}</Stack>
            </ScrollView>
          ) : (
            <Stack gap="s" style={[sides, styles.fill]}>
              {children}
            </Stack>
          )}
          {footer ? (
            <Stack gap="s" style={[sides, { paddingBottom: gutter }]}>
              {footer}
            </Stack>
          ) : null}
        </View>
      </View>
    </KeyboardAvoidingView>
  );
}

/** Rises from the bottom of a phone and is a centred dialog elsewhere. Its children exist only while it is open. */
export function Sheet(props: SheetProps & { readonly hostsOverlays?: boolean }): ReactElement | null {
  if (!props.open) return null;
  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      aria-label={props.title}
      animationType={Platform.OS === 'web' ? 'none' : 'fade'}
      supportedOrientations={['portrait', 'landscape']}
      onRequestClose={props.onClose}
    >
      <Surface value="ground">
        <SheetBody {...props} />
        {props.hostsOverlays !== false && <OverlayOutlet />}
      </Surface>
    </Modal>
  );
}

const useStyles = makeStyles((colors) => ({
  fill: { flex: 1 },
  stage: { flex: 1, justifyContent: 'flex-end' },
  centred: { justifyContent: 'center', alignItems: 'center', padding: space.xxl },
  scrim: { position: 'absolute', top: 0, right: 0, bottom: 0, left: 0, backgroundColor: colors.scrim },
  sheet: { flexShrink: 1, backgroundColor: colors.ground, borderTopWidth: 6, borderColor: colors.sign },
  dialog: { width: '100%', maxWidth: 560, maxHeight: 760, borderRadius: size.radius, overflow: 'hidden' },
  heading: { paddingTop: space.m, paddingBottom: space.s },
  scroller: { flexGrow: 0 },
  content: { paddingTop: space.xs, paddingBottom: space.xl },
}));
