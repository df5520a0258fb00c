import { Animated } from 'react-native';
import useAnimation from '../../hooks/useAnimation.js';
import useDelay from '../../hooks/useDelay.js';
import StreakCount from '../StreakCount.js';

const GROW_MS = 700;
const SWELL = { inputRange: [0, 0.3, 0.55, 1], outputRange: [1, 1, 1.4, 1] };

/** Swells, and turns over from the old count to the new on the way. */
const GrowingStreak = ({ from, to }) => {
  const scale = useAnimation(true, GROW_MS).interpolate(SWELL);
  const hasTurned = useDelay(GROW_MS * 0.45);

  return (
    <Animated.View style={{ alignSelf: 'center', transform: [{ scale }] }}>
      <StreakCount testID="result-streak" count={hasTurned ? to : from} />
    </Animated.View>
  );
};

export default GrowingStreak;
