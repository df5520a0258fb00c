// Import this with no extension, or the bundler will not take its .web.js twin for the web.
import { getCalendars, getLocales } from 'expo-localization';
import { I18nManager, useWindowDimensions } from 'react-native';

// Lets a right-to-left device mirror the parts that the system draws. The app's own chrome follows
// the language in use, which can change with no restart.
I18nManager.allowRTL(true);

export const deviceLanguageTags = () => getLocales().map(({ languageTag }) => languageTag);

/** 0 is Sunday; the library counts from 1. */
export const firstWeekday = () => (getCalendars()[0].firstWeekday ?? 2) - 1;

export const useDeviceTextScale = () => useWindowDimensions().fontScale;

export const directionProps = (direction) => ({ style: { direction } });

/** A phone has no page around the app. */
export const styleDocument = () => {};
