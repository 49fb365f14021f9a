import type { LucideIcon } from 'lucide-react-native';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import type { Tone } from './text';
import { size as sizes, useColors } from './theme';

/** Import each by file, as `lucide-react-native/icons/camera`: the package's index holds them all. */
export type Pictogram = LucideIcon;

interface IconProps {
  readonly icon: Pictogram;
  readonly tone?: Tone;
  readonly size?: number;
}

/** Decoration only: the words beside it carry the meaning. */
export function Icon({ icon: Drawing, tone = 'ink', size = sizes.icon }: IconProps): ReactElement {
  return (
    <View aria-hidden>
      <Drawing color={useColors()[tone]} size={size} strokeWidth={sizes.stroke} />
    </View>
  );
}
