// The only module that knows expo-av. A sound is never waited for, and its failure is ignored.
import { Audio, InterruptionModeAndroid, InterruptionModeIOS } from 'expo-av';
import { keyedBy } from '../utils/collections.js';
import SOURCES from './soundSources';

// The player's own music or podcast goes on playing, and the silent switch is obeyed.
const POLITE_AUDIO = {
  playsInSilentModeIOS: false,
  interruptionModeIOS: InterruptionModeIOS.MixWithOthers,
  interruptionModeAndroid: InterruptionModeAndroid.DuckOthers,
  shouldDuckAndroid: true,
};

const ignore = () => {};

let loading;

/** Resolves to a promise of each sound, by name. */
export const prepareSounds = () => {
  loading ??= Audio.setAudioModeAsync(POLITE_AUDIO).then(
    () =>
      keyedBy(Object.keys(SOURCES), (name) => Audio.Sound.createAsync(SOURCES[name]).catch(ignore)),
    ignore,
  );
  return loading;
};

export const playSound = (name) => {
  prepareSounds()
    .then((sounds) => sounds?.[name])
    .then((loaded) => loaded?.sound.replayAsync())
    .catch(ignore);
};
