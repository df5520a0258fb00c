// Import this with no extension, or the bundler will not take its .web.js twin for the web.
import { AccessibilityInfo } from 'react-native';

/** Has a screen reader say this, once it has finished what it is saying. */
export const announce = (text) =>
  AccessibilityInfo.announceForAccessibilityWithOptions(text, { queue: true });
