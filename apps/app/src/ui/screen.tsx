import { useNavigation } from '@react-navigation/native';
import { type ReactElement, type ReactNode, useEffect } from 'react';
import { KeyboardAvoidingView, ScrollView, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { COLUMN_WIDTH, useLayout } from './layout';
import { type HeaderProps, ScreenHeader } from './screen-header';
import { makeStyles, space } from './theme';

interface ScreenProps extends HeaderProps {
  /** A `Sign` to lead with. On a phone the header turns cobalt and joins it. */
  readonly sign?: ReactNode;
  readonly width?: keyof typeof COLUMN_WIDTH;
  /** Stays in view under the content and above the keyboard: the main action. */
  readonly footer?: ReactNode;
  /** Off when a child scrolls by itself, as a `LongList` does. */
  readonly scroll?: boolean;
  readonly children?: ReactNode;
}

export function Screen({
  sign,
  width = 'reading',
  footer,
  scroll = true,
  children,
  ...header
}: ScreenProps): ReactElement {
  const styles = useStyles();
  const navigation = useNavigation();
  const insets = useSafeAreaInsets();
  const { phone, rail, gutter } = useLayout();
  const { title } = header;
  useEffect(() => navigation.setOptions({ title }), [navigation, title]);

  const aboveTabBar = navigation.getState()?.type === 'tab' && !rail;
  const bottom = aboveTabBar ? 0 : insets.bottom;
  const cobalt = phone && Boolean(sign);
  const maxWidth = COLUMN_WIDTH[width] + 2 * gutter;
  const column = [styles.column, { maxWidth, paddingHorizontal: gutter }];
  const content = [column, { paddingTop: cobalt ? 0 : space.s }];
  return (
    <KeyboardAvoidingView
      behavior="padding"
      role="main"
      style={[styles.screen, { paddingLeft: rail ? 0 : insets.left, paddingRight: insets.right }]}
    >
      <ScreenHeader {...header} cobalt={cobalt} maxWidth={maxWidth} />
      {scroll ? (
        <ScrollView keyboardShouldPersistTaps="handled" tabIndex={0}>
          <View style={[content, styles.flowing, { paddingBottom: space.xxl + (footer ? 0 : bottom) }]}>
            {sign}
            {children}
          </View>
        </ScrollView>
      ) : (
        <View style={[content, styles.fixed, { paddingBottom: footer ? 0 : bottom }]}>
          {sign}
          {children}
        </View>
      )}
      {footer ? (
        <View style={[styles.footer, { paddingBottom: space.m + bottom }]}>
          <View style={column}>
            <View style={[styles.actions, width === 'wide' && !phone && styles.actionsAtRight]}>{footer}</View>
          </View>
        </View>
      ) : null}
    </KeyboardAvoidingView>
  );
}

const useStyles = makeStyles((colors) => ({
  screen: { flex: 1, backgroundColor: colors.ground },
  column: { width: '100%', alignSelf: 'center' },
  flowing: { gap: space.xl },
  fixed: { flex: 1, gap: space.m },
  footer: { borderTopWidth: 1, borderColor: colors.hairline, paddingTop: space.m },
  actions: { gap: space.s },
  actionsAtRight: { width: '50%', minWidth: 360, alignSelf: 'flex-end', paddingLeft: space.l },
}));
