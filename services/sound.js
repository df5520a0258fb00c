// The only module that knows expo-av. A sound is never waited for, and its failure is ignored.
import { Audio, InterruptionModeAndroid, InterruptionModeIOS } from 'expo-av';
import erase from '../assets/sounds/erase.wav';
import mistake from '../assets/sounds/mistake.wav';
import note from '../assets/sounds/note.wav';
import place from '../assets/sounds/place.wav';
import solved from '../assets/sounds/solved.wav';
import unit from '../assets/sounds/unit.wav';
import { keyedBy } from '../utils/collections.js';

const FILES = { erase, mistake, note, place, solved, unit };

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
    () => keyedBy(Object.keys(FILES), (name) => Audio.Sound.createAsync(FILES[name]).catch(ignore)),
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
