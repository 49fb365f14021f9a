import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';
import { Text } from './text';
import { makeStyles, size, space } from './theme';

interface SectionProps {
  readonly title: string;
  /** At the heading's right: a plain button or a figure. */
  readonly action?: ReactNode;
  /** Spaces the children, for fields and text. Rows need none. */
  readonly spaced?: boolean;
  readonly children?: ReactNode;
}

export function Section({ title, action, spaced, children }: SectionProps): ReactElement {
  const styles = useStyles();
  return (
    <View>
      <View style={styles.heading}>
        <Text variant="heading" level={2}>
          {title}
        </Text>
        {action ? <View style={styles.action}>{action}</View> : null}
      </View>
      <View style={spaced && styles.spaced}>{children}</View>
    </View>
  );
}

const useStyles = makeStyles((colors) => ({
  heading: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
    gap: space.m,
    paddingVertical: space.s,
    borderBottomWidth: size.rule,
    borderColor: colors.ink,
  },
  action: { marginVertical: -space.m },
  spaced: { gap: space.l, paddingTop: space.l },
}));
