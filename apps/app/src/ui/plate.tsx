import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Icon, type Pictogram } from './icon';
import { Text, type Tone } from './text';
import { type Colors, size as sizes, space, useColors } from './theme';

const LOOKS = {
  quiet: ['panel', 'ink'],
  sign: ['sign', 'onSign'],
  ink: ['ink', 'ground'],
  go: ['go', 'onGo'],
  good: ['goodGround', 'good'],
  doubt: ['doubtGround', 'doubt'],
  fault: ['faultGround', 'fault'],
} as const satisfies Record<string, readonly [keyof Colors, Tone]>;

const SIZES = {
  small: { side: 24, icon: 16, variant: 'smallStrong' },
  medium: { side: 40, icon: 22, variant: 'strong' },
  large: { side: 64, icon: 32, variant: 'title' },
} as const;

export type PlateTone = keyof typeof LOOKS;

interface PlateProps {
  readonly icon?: Pictogram;
  readonly children?: string | number;
  readonly tone?: PlateTone;
  readonly size?: keyof typeof SIZES;
}

/** A square for a number, a short word or a pictogram, like a platform number. */
export function Plate({ icon, children, tone = 'quiet', size = 'medium' }: PlateProps): ReactElement {
  const colors = useColors();
  const [ground, ink] = LOOKS[tone];
  const { side, icon: iconSize, variant } = SIZES[size];
  return (
    <View
      style={{
        minWidth: side,
        minHeight: side,
        paddingHorizontal: children === undefined ? 0 : side / 8 + 3,
        borderRadius: sizes.radius,
        backgroundColor: colors[ground],
        flexDirection: 'row',
        gap: space.xs,
        alignItems: 'center',
        justifyContent: 'center',
      }}
    >
      {icon && <Icon icon={icon} tone={ink} size={iconSize} />}
      {children !== undefined && (
        <Text variant={variant} tone={ink} tabular>
          {children}
        </Text>
      )}
    </View>
  );
}
