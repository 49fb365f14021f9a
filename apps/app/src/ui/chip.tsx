import Check from 'lucide-react-native/icons/check';
import type { ReactElement } from 'react';
import { Icon, type Pictogram } from './icon';
import { Press } from './press';
import { Text } from './text';
import { size, space, useColors } from './theme';

interface ChipProps {
  readonly label: string;
  readonly onPress: () => void;
  /** Given for a filter, left out for a suggestion. */
  readonly selected?: boolean;
  readonly icon?: Pictogram;
}

export function Chip({ label, onPress, selected, icon }: ChipProps): ReactElement {
  const colors = useColors();
  const tone = selected ? 'onLink' : 'ink';
  const shownIcon = selected ? Check : icon;
  return (
    <Press
      role={selected === undefined ? 'button' : 'checkbox'}
      aria-checked={selected}
      onPress={onPress}
      activeColor={selected ? colors.link : colors.pressed}
      style={{
        minHeight: size.target,
        minWidth: size.target,
        maxWidth: '100%',
        paddingHorizontal: space.m,
        flexDirection: 'row',
        alignItems: 'center',
        justifyContent: 'center',
        gap: space.xs,
        borderRadius: size.radius,
        backgroundColor: selected ? colors.link : colors.panel,
      }}
    >
      {shownIcon && <Icon icon={shownIcon} tone={tone} size={18} />}
      <Text variant="smallStrong" tone={tone}>
        {label}
      </Text>
    </Press>
  );
}
