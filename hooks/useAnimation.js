import { useEffect, useState } from 'react';
import { Animated, Easing, Platform } from 'react-native';
import useReducedMotion from './useReducedMotion.js';

/**
 * An animated value that runs from 0 to 1 whenever `trigger` takes a new truthy value. It rests at
 * 1, so 1 must be the settled look: that is all a player who asked for reduced motion sees.
 */
const useAnimation = (trigger, duration) => {
  const isReduced = useReducedMotion();
  const [progress] = useState(() => new Animated.Value(trigger && !isReduced ? 0 : 1));

  useEffect(() => {
    if (!trigger || isReduced) return undefined;
    progress.setValue(0);
    Animated.timing(progress, {
      toValue: 1,
      duration,
      easing: Easing.linear,
      useNativeDriver: Platform.OS !== 'web',
    }).start();
    return () => progress.setValue(1);
  }, [trigger, duration, isReduced, progress]);

  return progress;
};

export default useAnimation;
