import type { ReactElement } from 'react';
import { Text as NativeText, type TextProps as NativeTextProps } from 'react-native';
import { typeScale, useColors } from './theme';

export type TextVariant = keyof typeof typeScale;
export type Tone = 'ink' | 'muted' | 'link' | 'good' | 'doubt' | 'fault' | 'ground' | 'onSign' | 'onLink' | 'onGo';

export interface TextProps extends NativeTextProps {
  readonly variant?: TextVariant;
  readonly tone?: Tone;
  readonly align?: 'left' | 'center' | 'right';
  /** Digits of equal width. */
  readonly tabular?: boolean;
  /** Makes it a heading of this level for a screen reader. */
  readonly level?: 1 | 2 | 3;
}

/** Text that is large from the start grows less, so that a word still fits on a line. */
const MAX_GROWTH: Partial<Record<TextVariant, number>> = { display: 1.2, title: 1.5 };

export function Text({
  variant = 'body',
  tone = 'ink',
  align,
  tabular,
  level,
  style,
  ...rest
}: TextProps): ReactElement {
  const colors = useColors();
  return (
    <NativeText
      maxFontSizeMultiplier={MAX_GROWTH[variant] ?? 2}
      {...(level && { role: 'heading', 'aria-level': level })}
      style={[
        typeScale[variant],
        { color: colors[tone], textAlign: align, flexShrink: 1 },
        tabular && { fontVariant: ['tabular-nums'] },
        style,
      ]}
      {...rest}
    />
  );
}
