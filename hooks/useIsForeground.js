import { useSyncExternalStore } from 'react';
import { AppState } from 'react-native';

const subscribe = (onChange) => {
  const subscription = AppState.addEventListener('change', onChange);
  return () => subscription.remove();
};

// The state can be unknown just after launch, which is not the background.
const isForeground = () => !['background', 'inactive'].includes(AppState.currentState);

const useIsForeground = () => useSyncExternalStore(subscribe, isForeground);

export default useIsForeground;
