import { readdirSync } from 'node:fs';
import { join, parse } from 'node:path';
import { AccessibilityInfo, AppState } from 'react-native';
import { device as mockDevice, resetDevice } from './device.js';

resetDevice();

jest.mock('@react-native-async-storage/async-storage', () => ({
  __esModule: true,
  default: new Proxy({}, { get: (_, method) => mockDevice.disk[method] }),
}));

jest.mock(
  'react-native-safe-area-context',
  () => require('react-native-safe-area-context/jest/mock').default,
);

// Nothing slides here, so a screen has appeared as soon as it is mounted.
jest.mock('react-native-screens', () => {
  const { createElement, useEffect, useEffectEvent } = require('react');
  const screens = jest.requireActual('react-native-screens');
  const ScreenStackItem = (props) => {
    const appear = useEffectEvent(props.onAppear);
    useEffect(() => appear(), []);
    return createElement(screens.ScreenStackItem, props);
  };
  return { ...screens, ScreenStackItem };
});

jest.mock('expo-localization', () => ({
  getLocales: () => [{ languageTag: mockDevice.languageTag }],
  getCalendars: () => [{ timeZone: mockDevice.timeZone, firstWeekday: mockDevice.firstWeekday }],
}));

jest.mock('expo-font', () => ({
  useFonts: () => [true, null],
  isLoaded: () => true,
}));

// Jest gives every asset the same id, so each sound is known by its file's name instead.
const SOUNDS = join(__dirname, '../../assets/sounds');
for (const file of readdirSync(SOUNDS)) jest.doMock(join(SOUNDS, file), () => parse(file).name);

jest.mock('expo-audio', () => ({
  setAudioModeAsync: async () => {},
  createAudioPlayer: (name) => ({ seekTo: async () => {}, play: () => mockDevice.playSound(name) }),
}));

jest.mock('expo-haptics', () => ({
  ...jest.requireActual('expo-haptics/src/Haptics.types'),
  selectionAsync: () => mockDevice.vibrate('selection'),
  impactAsync: (style) => mockDevice.vibrate(style),
  notificationAsync: (type) => mockDevice.vibrate(type),
  performAndroidHapticsAsync: (effect) => mockDevice.vibrate(effect),
}));

jest.mock('expo-navigation-bar', () => ({ NavigationBar: () => null }));

jest.mock('expo-keep-awake', () => ({
  activateKeepAwakeAsync: async () => {},
  deactivateKeepAwake: async () => {},
}));

AccessibilityInfo.announceForAccessibilityWithOptions = (text) => {
  mockDevice.announcements.push(text);
};

AppState.addEventListener = (type, listener) => {
  const { appStateListeners } = mockDevice;
  if (type === 'change') appStateListeners.add(listener);
  return { remove: () => appStateListeners.delete(listener) };
};

beforeEach(() => {
  resetDevice();
  AppState.currentState = 'active';
  jest.useFakeTimers({ now: Date.parse('2027-01-06T12:00Z') });
});
