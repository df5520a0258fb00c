import { useSyncExternalStore } from 'react';
import { AccessibilityInfo } from 'react-native';

// Asked once for the whole app, so that a component knows the answer on its first render.
let isReduced = false;
const listeners = new Set();

const update = (value) => {
  isReduced = value;
  listeners.forEach((listener) => listener());
};
AccessibilityInfo.isReduceMotionEnabled().then(update, () => {});
AccessibilityInfo.addEventListener('reduceMotionChanged', update);

const subscribe = (listener) => {
  listeners.add(listener);
  return () => listeners.delete(listener);
};

const useReducedMotion = () => useSyncExternalStore(subscribe, () => isReduced);

export default useReducedMotion;
