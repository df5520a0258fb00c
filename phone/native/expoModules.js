// Stands in for the `expo` global, which holds the native half of each Expo library.
import { parse } from 'node:path';
import { fileModules } from './files.js';

class EventEmitter {
  addListener() {
    return { remove: () => {} };
  }
}

class SharedObject extends EventEmitter {}

const audio = ({ log }) => ({
  setAudioModeAsync: async (mode) => (log.audioMode = mode),
  AudioRecorder: SharedObject,
  AudioPlayer: class extends SharedObject {
    constructor({ uri }) {
      super();
      // iOS has the file assets/sounds/place.wav, and Android the resource assets_sounds_place.
      this.name = parse(uri).name.split('_').at(-1);
    }

    async seekTo() {
      this.hasEnded = false;
    }

    // A player that has reached its end stays silent until it is wound back.
    play() {
      if (!this.hasEnded) log.sounds.push(this.name);
      this.hasEnded = true;
    }
  },
});

const haptics = ({ log }) => ({
  selectionAsync: async () => log.pulses.push('selection'),
  impactAsync: async (style) => log.pulses.push(style),
  notificationAsync: async (type) => log.pulses.push(type),
  performHapticsAsync: async (effect) => log.pulses.push(effect),
});

const fontLoader = () => {
  const loaded = [];
  return { getLoadedFonts: () => loaded, loadAsync: async (name) => loaded.push(name) };
};

export const expoGlobal = (phone) => {
  const { settings, log } = phone;
  return {
    EventEmitter,
    NativeModule: EventEmitter,
    SharedObject,
    SharedRef: SharedObject,
    getViewConfig: () => ({ validAttributes: { colors: true }, directEventTypes: {} }),
    modules: {
      ...fileModules(phone),
      ExpoAsset: { downloadAsync: async (uri) => uri },
      ExpoAudio: audio(phone),
      ExpoFontLoader: fontLoader(),
      ExpoHaptics: haptics(phone),
      ExpoKeepAwake: {
        activate: async (tag) => log.wakeLocks.add(tag),
        deactivate: async (tag) => log.wakeLocks.delete(tag),
      },
      ExpoLocalization: {
        getLocales: () => [{ languageTag: settings.language }],
        getCalendars: () => [{ timeZone: settings.zone, firstWeekday: settings.firstWeekday }],
      },
      ExpoNavigationBar: {
        setStyle: async (style) => (log.navigationBar = style),
        setHidden: async () => {},
      },
      ExponentConstants: {},
      ExpoSplashScreen: {
        preventAutoHideAsync: async () => {},
        hide: () => {
          log.isSplashUp = false;
        },
      },
    },
  };
};
