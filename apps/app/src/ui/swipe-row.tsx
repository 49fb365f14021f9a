import Trash from 'lucide-react-native/icons/trash';
import { type ReactElement, useMemo, useRef, useState } from 'react';
import { Animated, PanResponder, Platform, View } from 'react-native';
import { IconButton } from './button';
import { Icon, type Pictogram } from './icon';
import { ListRow, type ListRowProps } from './list-row';
import { makeStyles, space } from './theme';

interface SwipeRowProps extends Omit<ListRowProps, 'action'> {
  /** What a swipe to the left does. The same is on a button. */
  readonly swipe: { readonly label: string; readonly icon?: Pictogram; readonly onPress: () => void };
}

const START_POINTS = 12;
const COMMIT_POINTS = 110;

export function SwipeRow({ swipe, onPress, ...row }: SwipeRowProps): ReactElement {
  const styles = useStyles();
  const [shift] = useState(() => new Animated.Value(0));
  const act = useRef(swipe.onPress);
  act.current = swipe.onPress;
  // A browser sends a click after a drag with the mouse, which must not open the row.
  const dragged = useRef(false);
  const responder = useMemo(() => {
    const settle = (): void =>
      Animated.timing(shift, { toValue: 0, duration: 150, useNativeDriver: Platform.OS !== 'web' }).start(() => {
        dragged.current = false;
      });
    return PanResponder.create({
      onMoveShouldSetPanResponderCapture: (_, { dx, dy }) => dx < -START_POINTS && Math.abs(dx) > 2 * Math.abs(dy),
      onPanResponderMove: (_, { dx }) => {
        dragged.current = true;
        shift.setValue(Math.min(0, dx));
      },
      onPanResponderTerminationRequest: () => false,
      onPanResponderTerminate: settle,
      onPanResponderRelease: (_, { dx }) => {
        if (dx < -COMMIT_POINTS) act.current();
        settle();
      },
    });
  }, [shift]);
  const icon = swipe.icon ?? Trash;
  return (
    <View style={styles.frame}>
      <View aria-hidden style={styles.behind}>
        <Icon icon={icon} tone="fault" />
      </View>
      <Animated.View style={[styles.front, { transform: [{ translateX: shift }] }]} {...responder.panHandlers}>
        <ListRow
          {...row}
          onPress={onPress && (() => !dragged.current && onPress())}
          action={<IconButton icon={icon} tone="muted" label={swipe.label} onPress={swipe.onPress} />}
        />
      </Animated.View>
    </View>
  );
}

const useStyles = makeStyles((colors) => ({
  frame: { overflow: 'hidden', marginHorizontal: -space.s },
  behind: {
    position: 'absolute',
    top: 1,
    right: 1,
    bottom: 1,
    left: 1,
    alignItems: 'flex-end',
    justifyContent: 'center',
    paddingRight: space.xl,
    backgroundColor: colors.faultGround,
  },
  front: { backgroundColor: colors.ground, paddingHorizontal: space.s },
}));
