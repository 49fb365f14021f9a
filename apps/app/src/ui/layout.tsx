import type { ReactElement, ReactNode } from 'react';
import { type StyleProp, useWindowDimensions, View, type ViewStyle } from 'react-native';
import { space } from './theme';

export const COLUMN_WIDTH = { reading: 720, wide: 1200 } as const;

export interface Layout {
  /** Under 600 points: signs run edge to edge and sheets rise from the bottom. */
  readonly phone: boolean;
  /** From 800 points: two columns fit. */
  readonly twoColumns: boolean;
  /** From 1000 points: the tabs are a side rail. */
  readonly rail: boolean;
  /** Too little room for its text size to keep words and figures on one line. */
  readonly cramped: boolean;
  readonly gutter: number;
}

export function useLayout(): Layout {
  const { width, fontScale } = useWindowDimensions();
  const phone = width < 600;
  return {
    phone,
    twoColumns: width >= 800,
    rail: width >= 1000,
    cramped: width / fontScale < 300,
    gutter: phone ? space.l : space.xxl,
  };
}

interface GroupProps {
  readonly gap?: keyof typeof space | 'none';
  readonly style?: StyleProp<ViewStyle>;
  readonly children?: ReactNode;
}

function gapOf(gap: NonNullable<GroupProps['gap']>): number {
  return gap === 'none' ? 0 : space[gap];
}

export function Stack({ gap = 'l', style, children }: GroupProps): ReactElement {
  return <View style={[{ gap: gapOf(gap) }, style]}>{children}</View>;
}

interface InlineProps extends GroupProps {
  readonly wrap?: boolean;
  /** Pushes the first and the last child to the edges. */
  readonly spread?: boolean;
  readonly align?: ViewStyle['alignItems'];
}

export function Inline({ gap = 's', wrap, spread, align = 'center', style, children }: InlineProps): ReactElement {
  const row: ViewStyle = {
    flexDirection: 'row',
    alignItems: align,
    gap: gapOf(gap),
    flexWrap: wrap ? 'wrap' : 'nowrap',
    justifyContent: spread ? 'space-between' : 'flex-start',
  };
  return <View style={[row, style]}>{children}</View>;
}

/** Takes the room that is left in an `Inline`. With `min`, it wraps rather than get narrower. */
export function Fill({ min, children }: { readonly min?: number; readonly children?: ReactNode }): ReactElement {
  return <View style={{ flexGrow: 1, flexShrink: 1, flexBasis: min ?? 0, minWidth: 0 }}>{children}</View>;
}

interface ColumnsProps {
  readonly first: ReactNode;
  readonly second: ReactNode;
}

/** Side by side from 800 points, else one above the other. */
export function Columns({ first, second }: ColumnsProps): ReactElement {
  const { twoColumns } = useLayout();
  const column = twoColumns && { flex: 1, minWidth: 0 };
  return (
    <View style={twoColumns ? { flexDirection: 'row', alignItems: 'flex-start', gap: space.xxl } : { gap: space.xl }}>
      <Stack gap="xl" style={column}>
        {first}
      </Stack>
      <Stack gap="xl" style={column}>
        {second}
      </Stack>
    </View>
  );
}
