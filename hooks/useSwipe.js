import { useMemo, useState } from 'react';
import { Animated, PanResponder } from 'react-native';

const SLOP = 12;
const SWIPE_DISTANCE = 48;

/** Calls `onSwipe` with -1 for a swipe to the left and 1 to the right. `drag` follows the finger. */
const useSwipe = (onSwipe) => {
  const [drag] = useState(() => new Animated.Value(0));

  const { panHandlers } = useMemo(
    () =>
      PanResponder.create({
        onMoveShouldSetPanResponder: (_, { dx, dy }) => Math.abs(dx) > SLOP + Math.abs(dy),
        onPanResponderTerminationRequest: () => false,
        onPanResponderMove: (_, { dx }) => drag.setValue(dx),
        onPanResponderTerminate: () => drag.setValue(0),
        onPanResponderRelease: (_, { dx }) => {
          drag.setValue(0);
          if (Math.abs(dx) >= SWIPE_DISTANCE) onSwipe(Math.sign(dx));
        },
      }),
    [drag, onSwipe],
  );

  return { drag, panHandlers };
};

export default useSwipe;
