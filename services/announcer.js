// Import this with no extension, or the bundler will not take its .web.js twin for the web.
import { AccessibilityInfo } from 'react-native';

/** Has a screen reader say this, once it has finished what it is saying. */
export const announce = (text) =>
  AccessibilityInfo.announceForAccessibilityWithOptions(text, { queue: true });

/**
 * Props for a view that holds several controls. Only a browser is given its label: iOS never reads
 * a container's, and on Android it makes the container one more stop.
 */
export const groupProps = (role) => ({ role });
