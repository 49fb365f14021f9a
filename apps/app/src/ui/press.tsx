import type { ReactElement, ReactNode } from 'react';
import { Platform, Pressable, type PressableProps, type StyleProp, type ViewStyle } from 'react-native';
import { useColors } from './theme';

interface PressProps extends Omit<PressableProps, 'style' | 'children' | 'onPress'> {
  readonly onPress: () => void;
  readonly style?: StyleProp<ViewStyle>;
  /** The ground under a finger or a pointer, where that is not the usual grey. */
  readonly activeColor?: string;
  readonly children?: ReactNode;
}

/** A browser gives the space bar to buttons alone, though people expect it of these too. */
const SPACE_BAR_ROLES = new Set(['radio', 'checkbox', 'switch', 'tab']);

function spaceBarHandler(onPress: () => void): object {
  return {
    onKeyDown(event: KeyboardEvent): void {
      if (event.key !== ' ') return;
      event.preventDefault();
      onPress();
    },
  };
}

/** The base of everything that can be tapped: it darkens under a finger or a pointer. */
export function Press({ role = 'button', style, activeColor, onPress, ...rest }: PressProps): ReactElement {
  const colors = useColors();
  return (
    <Pressable
      role={role}
      onPress={() => onPress()}
      {...(Platform.OS === 'web' && SPACE_BAR_ROLES.has(role) && !rest.disabled && spaceBarHandler(onPress))}
      style={({ pressed, hovered }: { pressed: boolean; hovered?: boolean }) => [
        style,
        hovered && { backgroundColor: activeColor ?? colors.panel },
        pressed && { backgroundColor: activeColor ?? colors.pressed },
      ]}
      {...rest}
    />
  );
}
