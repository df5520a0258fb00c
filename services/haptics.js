import * as Haptics from 'expo-haptics';
import { Platform } from 'react-native';

const PULSES = {
  note: () => Haptics.selectionAsync(),
  erase: () => Haptics.selectionAsync(),
  place: () => Haptics.impactAsync(Haptics.ImpactFeedbackStyle.Light),
  unit: () => Haptics.impactAsync(Haptics.ImpactFeedbackStyle.Medium),
  mistake: () => Haptics.notificationAsync(Haptics.NotificationFeedbackType.Error),
  solved: () => Haptics.notificationAsync(Haptics.NotificationFeedbackType.Success),
};

/** Does nothing in a browser, whose only pulse is a coarse buzz. */
export const pulse = (name) => {
  if (Platform.OS !== 'web') PULSES[name]().catch(() => {});
};
