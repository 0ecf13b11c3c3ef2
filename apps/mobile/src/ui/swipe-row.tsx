import { useEffect, useEffectEvent, useState, type ReactElement, type ReactNode } from 'react';
import { Animated, PanResponder, View } from 'react-native';
import { Text } from './text';
import { makeStyles, space } from './theme';

const START_DISTANCE = 12;
const TRIGGER_DISTANCE = 96;
// In a browser, selecting the row's text would end the drag.
const UNSELECTABLE: object = { userSelect: 'none' };

interface SwipeRowProps {
  label: string;
  disabled?: boolean;
  onSwipe: () => unknown;
  /** The row, which must also offer the action as a button. */
  children: ReactNode;
}

/** A row that runs a destructive action when it is pulled far enough to the left. */
export function SwipeRow({ label, disabled, onSwipe, children }: SwipeRowProps): ReactElement {
  const styles = useStyles();
  const [offset] = useState(() => new Animated.Value(0));
  const [isSwiping, setSwiping] = useState(false);
  const [swipes, setSwipes] = useState(0);
  const act = useEffectEvent(onSwipe);
  useEffect(() => {
    if (swipes > 0) act();
  }, [swipes]);
  // Made once: a responder holds the distance dragged so far.
  const [responder] = useState(() => {
    const settle = (): void =>
      Animated.timing(offset, { toValue: 0, duration: 160, useNativeDriver: false }).start(() =>
        setSwiping(false),
      );
    return PanResponder.create({
      onMoveShouldSetPanResponderCapture: (_, { dx, dy }) => dx < -START_DISTANCE && Math.abs(dy) < -dx / 2,
      onPanResponderTerminationRequest: () => false,
      onPanResponderGrant: () => setSwiping(true),
      onPanResponderMove: (_, { dx }) => offset.setValue(Math.min(0, dx)),
      onPanResponderTerminate: settle,
      onPanResponderRelease: (_, { dx }) => {
        settle();
        if (dx < -TRIGGER_DISTANCE) setSwipes((count) => count + 1);
      },
    });
  });
  return (
    <View {...(!disabled && responder.panHandlers)} style={UNSELECTABLE}>
      {isSwiping && (
        <View aria-hidden style={styles.behind}>
          <Text variant="label" tone="onAccent">
            {label}
          </Text>
        </View>
      )}
      <Animated.View
        style={[styles.front, isSwiping && styles.inert, { transform: [{ translateX: offset }] }]}
      >
        {children}
      </Animated.View>
    </View>
  );
}

const useStyles = makeStyles((colors) => ({
  behind: {
    position: 'absolute',
    inset: 0,
    alignItems: 'flex-end',
    justifyContent: 'center',
    paddingRight: space.xl,
    backgroundColor: colors.danger,
  },
  front: { backgroundColor: colors.ground },
  // A browser would otherwise take the end of the drag for a click on the row.
  inert: { pointerEvents: 'none' },
}));
