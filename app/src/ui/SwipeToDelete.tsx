import Trash from 'lucide-react-native/icons/trash';
import { useMemo, useState, type ReactNode } from 'react';
import { Animated, PanResponder, Platform, View } from 'react-native';
import { Icon } from './Icon';
import { space, themed } from './theme';

const DELETE_AFTER_PX = 110;
// Leaves vertical scrolling to the browser, and sideways movement to us.
const BROWSER_GESTURES = Platform.select({ web: { touchAction: 'pan-y' } });

/** Deletes its row when swiped to the left. The row also needs a button, for mouse, keyboard and screen readers. */
export function SwipeToDelete({ onDelete, children }: { onDelete: () => void; children: ReactNode }): ReactNode {
  const styles = useStyles();
  const [offset] = useState(() => new Animated.Value(0));
  const [isSwiping, setIsSwiping] = useState(false);

  const responder = useMemo(() => {
    const slideBack = (): void =>
      Animated.timing(offset, { toValue: 0, duration: 150, useNativeDriver: Platform.OS !== 'web' }).start(() =>
        setIsSwiping(false),
      );
    return PanResponder.create({
      onMoveShouldSetPanResponderCapture: (_, { dx, dy }) => dx < -10 && Math.abs(dx) > 2 * Math.abs(dy),
      onPanResponderGrant: () => setIsSwiping(true),
      onPanResponderMove: (_, { dx }) => offset.setValue(Math.min(0, dx)),
      onPanResponderTerminationRequest: () => false,
      onPanResponderTerminate: slideBack,
      onPanResponderRelease(_, { dx }) {
        if (dx < -DELETE_AFTER_PX) {
          offset.setValue(0);
          onDelete();
        }
        slideBack();
      },
    });
  }, [offset, onDelete]);

  return (
    <View style={BROWSER_GESTURES} {...responder.panHandlers}>
      {isSwiping && (
        <View style={styles.behind}>
          <Icon icon={Trash} color="onAccent" />
        </View>
      )}
      <Animated.View style={[styles.row, { transform: [{ translateX: offset }] }]}>{children}</Animated.View>
    </View>
  );
}

const useStyles = themed((colors) => ({
  row: { backgroundColor: colors.surface },
  behind: {
    position: 'absolute',
    inset: 0,
    backgroundColor: colors.danger,
    alignItems: 'flex-end',
    justifyContent: 'center',
    paddingRight: space.xl,
  },
}));
