// Import this with no extension, or the bundler will not take its .web.js twin for the web.
import { AccessibilityInfo } from 'react-native';

export const announce = (text) => AccessibilityInfo.announceForAccessibility(text);
