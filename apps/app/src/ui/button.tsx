import ArrowRight from 'lucide-react-native/icons/arrow-right';
import { createContext, type ReactElement, type ReactNode, useContext } from 'react';
import { ActivityIndicator, View } from 'react-native';
import { Icon, type Pictogram } from './icon';
import { Press } from './press';
import { Text, type Tone } from './text';
import { makeStyles, size, space, useColors } from './theme';

export type ButtonKind = 'go' | 'outline' | 'plain' | 'danger';

export interface ButtonProps {
  readonly label: string;
  readonly onPress: () => void;
  /** Only a screen's main action is `go`. */
  readonly kind?: ButtonKind;
  readonly icon?: Pictogram;
  /** A sentence disables the button and is shown with it. */
  readonly disabled?: boolean | string;
  readonly busy?: boolean;
  readonly testID?: string;
}

const TONES: Record<ButtonKind, Tone> = { go: 'onGo', outline: 'ink', plain: 'link', danger: 'fault' };

const InRow = createContext(false);

/** Buttons that share a line, and wrap when it is too short. */
export function ButtonRow({ children }: { readonly children: ReactNode }): ReactElement {
  return (
    <InRow value>
      <View style={useStyles().row}>{children}</View>
    </InRow>
  );
}

export function Button({ label, onPress, kind = 'outline', icon, disabled, busy, testID }: ButtonProps): ReactElement {
  const styles = useStyles();
  const colors = useColors();
  const tone = disabled ? 'muted' : TONES[kind];
  const inRow = useContext(InRow);
  const go = kind === 'go';
  const reason = typeof disabled === 'string' ? disabled : undefined;
  const spinner = <ActivityIndicator aria-hidden color={colors[tone]} />;
  return (
    <View style={[styles.frame, inRow && kind !== 'plain' && styles.growing]}>
      {reason ? (
        <Text variant="smallStrong" tone="muted" aria-live="polite">
          {reason}
        </Text>
      ) : null}
      <Press
        onPress={onPress}
        disabled={Boolean(disabled) || busy}
        aria-busy={busy}
        accessibilityHint={reason}
        testID={testID}
        activeColor={go ? colors.goPressed : undefined}
        style={[styles.button, styles[kind], Boolean(disabled) && kind !== 'plain' && styles.disabled]}
      >
        {busy && !go ? spinner : icon && <Icon icon={icon} tone={tone} size={go ? 26 : 20} />}
        <Text variant={go ? 'heading' : 'strong'} tone={tone} style={go && styles.goLabel}>
          {label}
        </Text>
        {go && (busy ? spinner : <Icon icon={ArrowRight} tone={tone} size={26} />)}
      </Press>
    </View>
  );
}

interface IconButtonProps {
  readonly icon: Pictogram;
  /** What a screen reader says. */
  readonly label: string;
  readonly onPress: () => void;
  readonly tone?: Tone;
  readonly disabled?: boolean;
}

export function IconButton({ icon, label, onPress, tone, disabled }: IconButtonProps): ReactElement {
  const styles = useStyles();
  return (
    <Press aria-label={label} onPress={onPress} disabled={disabled} style={[styles.icon, disabled && styles.faded]}>
      <Icon icon={icon} tone={tone} />
    </Press>
  );
}

const useStyles = makeStyles((colors) => ({
  frame: { gap: space.s, flexShrink: 1 },
  row: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'flex-end', gap: space.s },
  growing: { flexGrow: 1 },
  button: {
    minHeight: size.control,
    paddingHorizontal: space.l,
    paddingVertical: space.s,
    borderRadius: size.radius,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: space.s,
  },
  go: { minHeight: size.mainAction, backgroundColor: colors.go, gap: space.m },
  goLabel: { flexGrow: 1 },
  outline: { borderWidth: size.rule, borderColor: colors.ink, paddingHorizontal: space.m },
  danger: { borderWidth: size.rule, borderColor: colors.fault, paddingHorizontal: space.m },
  plain: { minHeight: size.target, alignSelf: 'flex-start', paddingHorizontal: space.s, marginHorizontal: -space.s },
  disabled: { backgroundColor: colors.panel, borderColor: colors.panel },
  icon: {
    width: size.target,
    height: size.target,
    borderRadius: size.radius,
    alignItems: 'center',
    justifyContent: 'center',
  },
  faded: { opacity: 0.35 },
}));
