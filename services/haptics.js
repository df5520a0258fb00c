import * as Haptics from 'expo-haptics';
import { Platform } from 'react-native';

const IOS_PULSES = {
  note: () => Haptics.selectionAsync(),
  erase: () => Haptics.selectionAsync(),
  place: () => Haptics.impactAsync(Haptics.ImpactFeedbackStyle.Light),
  unit: () => Haptics.impactAsync(Haptics.ImpactFeedbackStyle.Medium),
  mistake: () => Haptics.notificationAsync(Haptics.NotificationFeedbackType.Error),
  solved: () => Haptics.notificationAsync(Haptics.NotificationFeedbackType.Success),
};

// On Android the calls above buzz for 43 to 330 ms. These are the system's own clicks, which need
// no permission. Confirm and Reject would suit, but throw before Android 11.
const ANDROID_EFFECTS = {
  note: Haptics.AndroidHaptics.Clock_Tick,
  erase: Haptics.AndroidHaptics.Clock_Tick,
  place: Haptics.AndroidHaptics.Context_Click,
  unit: Haptics.AndroidHaptics.Virtual_Key,
  mistake: Haptics.AndroidHaptics.Long_Press,
  solved: Haptics.AndroidHaptics.Virtual_Key,
};

const startPulse = Platform.select({
  ios: (name) => IOS_PULSES[name](),
  android: (name) => Haptics.performAndroidHapticsAsync(ANDROID_EFFECTS[name]),
  // A browser's only pulse is a coarse buzz.
  web: async () => {},
});

/** A pulse is never waited for, and its failure is ignored. */
export const pulse = (name) => {
  startPulse(name).catch(() => {});
};
