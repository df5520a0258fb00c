// Stands in for the native modules of React Native and of the libraries that are not Expo's.
import { keyedBy } from '../../utils/collections.js';

const FRAME_MS = 1000 / 60;

// The app needs these to exist, but no answer from them.
const SILENT = [
  'BlobModule',
  'ExceptionsManager',
  'ImageLoader',
  'KeyboardObserver',
  'NativeReactNativeFeatureFlagsCxx',
  'Networking',
  'RNSModule',
  'RNSVGRenderableModule',
  'RNSVGSvgViewModule',
];

/** A module whose other methods do nothing. */
const moduleWith = (methods) =>
  new Proxy(
    { getConstants: () => ({}), ...methods },
    { get: (own, name) => own[name] ?? (() => {}) },
  );

export const dimensionsOf = ({ width, height, fontScale }) => {
  const size = { width, height, fontScale, scale: 3 };
  return { window: size, screen: size };
};

export const safeAreaOf = ({ width, height }) => ({
  frame: { x: 0, y: 0, width, height },
  insets:
    width > height
      ? { top: 0, bottom: 21, left: 47, right: 47 }
      : { top: 47, bottom: 34, left: 0, right: 0 },
});

const asyncStorage = (phone, timers) => {
  const { disk } = phone;
  // A call lands a moment after it is made, so a kill can come between the two.
  const read = (answer, look) => timers.setTimeout(() => answer(null, look()));
  const write = (answer, change) =>
    timers.setTimeout(() => {
      if (phone.isDiskFull) return answer([{ message: 'The disk is full.' }]);
      change();
      return answer(null);
    });

  return {
    getAllKeys: (answer) => read(answer, () => [...disk.keys()]),
    multiGet: (keys, answer) => read(answer, () => keys.map((key) => [key, disk.get(key) ?? null])),
    multiSet: (pairs, answer) => write(answer, () => pairs.forEach((pair) => disk.set(...pair))),
    multiRemove: (keys, answer) => write(answer, () => keys.forEach((key) => disk.delete(key))),
  };
};

const iosModules = ({ log, sharedTexts }) => ({
  AccessibilityManager: {
    getCurrentReduceMotionState: (answer) => answer(false),
    announceForAccessibility: (text) => log.speech.push({ text, interrupts: true }),
    announceForAccessibilityWithOptions: (text, { queue }) =>
      log.speech.push({ text, interrupts: !queue }),
  },
  ActionSheetManager: {
    showShareActionSheetWithOptions: ({ message }, onFailure, onSuccess) => {
      sharedTexts.push(message);
      onSuccess(true);
    },
  },
  LinkingManager: { getInitialURL: async () => null },
});

const androidModules = ({ log, sharedTexts }) => ({
  AccessibilityInfo: {
    isReduceMotionEnabled: (answer) => answer(false),
    announceForAccessibility: (text) => log.speech.push({ text }),
  },
  DeviceEventManager: { invokeDefaultBackPressHandler: () => (log.hasLeftApp = true) },
  IntentAndroid: { getInitialURL: async () => null },
  ShareModule: { share: async ({ message }) => sharedTexts.push(message) },
  SoundManager: { playTouchSound: () => log.sounds.push('system click') },
});

export const reactNativeModules = (phone, timers, touchScreen) => {
  const { platform, settings, log } = phone;
  const modules = {
    ...keyedBy(SILENT, () => ({})),
    ...(platform === 'ios' ? iosModules(phone) : androidModules(phone)),
    Appearance: { getColorScheme: () => settings.colorScheme },
    AppState: { getConstants: () => ({ initialAppState: 'active' }) },
    DeviceInfo: { getConstants: () => ({ Dimensions: dimensionsOf(settings) }) },
    I18nManager: {
      getConstants: () => ({
        isRTL: /^(ar|fa|he)/.test(settings.language),
        doLeftAndRightSwapInRTL: true,
      }),
    },
    [platform === 'ios' ? 'NativeAnimatedTurboModule' : 'NativeAnimatedModule']: {
      startAnimatingNode: (id, tag, { frames = [] }, onEnd) =>
        timers.setTimeout(() => onEnd({ finished: true }), frames.length * FRAME_MS),
    },
    NativeDOMCxx: { linkRootNode: () => ({}), measure: touchScreen.measure },
    NativeMicrotasksCxx: { queueMicrotask: (task) => Promise.resolve().then(task) },
    PlatformConstants: {
      getConstants: () => ({
        reactNativeVersion: { major: 0, minor: 86, patch: 0 },
        ...(platform === 'ios' ? { osVersion: '27.0', interfaceIdiom: 'phone' } : { Version: 36 }),
      }),
    },
    RNCAsyncStorage: asyncStorage(phone, timers),
    RNCSafeAreaContext: { getConstants: () => ({ initialWindowMetrics: safeAreaOf(settings) }) },
    SourceCode: { getConstants: () => ({ scriptURL: 'file:///app/main.jsbundle' }) },
    StatusBarManager: { setStyle: (style) => (log.statusBar = style) },
  };
  return keyedBy(Object.keys(modules), (name) => moduleWith(modules[name]));
};
