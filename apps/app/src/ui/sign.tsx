import type { ReactElement, ReactNode } from 'react';
import { type StyleProp, View, type ViewProps, type ViewStyle } from 'react-native';
import { useLayout } from './layout';
import { Text } from './text';
import { Surface, size, space, useColors } from './theme';

function Ground({ style, ...rest }: ViewProps): ReactElement {
  return <View style={[{ backgroundColor: useColors().ground }, style]} {...rest} />;
}

/** A cobalt view. Every part inside it takes the colours for cobalt by itself. */
export function Cobalt(props: ViewProps): ReactElement {
  return (
    <Surface value="sign">
      <Ground {...props} />
    </Surface>
  );
}

interface SignProps {
  /** A short line above the answer. */
  readonly label?: string;
  readonly style?: StyleProp<ViewStyle>;
  readonly children?: ReactNode;
}

/** The block that carries a screen's answer. It runs edge to edge on a phone. */
export function Sign({ label, style, children }: SignProps): ReactElement {
  const { phone, gutter } = useLayout();
  const shape = phone
    ? { marginHorizontal: -gutter, paddingHorizontal: gutter, paddingTop: space.l, paddingBottom: space.xl }
    : { borderRadius: size.radius, padding: space.xl };
  return (
    <Cobalt style={[{ gap: space.s }, shape, style]}>
      {label ? (
        <Text variant="strong" tone="muted">
          {label}
        </Text>
      ) : null}
      {children}
    </Cobalt>
  );
}
