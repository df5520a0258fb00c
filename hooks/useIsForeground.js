import { useEffect, useState, useSyncExternalStore } from 'react';
import { AppState, Platform } from 'react-native';

const subscribe = (onChange) => {
  const subscription = AppState.addEventListener('change', onChange);
  return () => subscription.remove();
};

// The state can be unknown just after launch, which is not the background.
const isActive = () => !['background', 'inactive'].includes(AppState.currentState);

/** Under its notification shade Android leaves an app active, and only takes its focus. */
const useHasFocus = () => {
  const [hasFocus, setHasFocus] = useState(true);

  useEffect(() => {
    if (Platform.OS !== 'android') return undefined;
    const subscriptions = [
      AppState.addEventListener('blur', () => setHasFocus(false)),
      AppState.addEventListener('focus', () => setHasFocus(true)),
    ];
    return () => subscriptions.forEach((subscription) => subscription.remove());
  }, []);

  return hasFocus;
};

/** Whether the app is in front of the player, with nothing of the system's over it. */
const useIsForeground = () => {
  const hasFocus = useHasFocus();
  return useSyncExternalStore(subscribe, isActive) && hasFocus;
};

export default useIsForeground;
