// The only module that knows expo-audio. A sound is never waited for, and its failure is ignored.
import { createAudioPlayer, setAudioModeAsync } from 'expo-audio';
import { keyedBy } from '../utils/collections.js';
import SOURCES from './soundSources';

// The player's own music or podcast goes on playing, and the silent switch is obeyed.
const POLITE_AUDIO = { playsInSilentMode: false, interruptionMode: 'mixWithOthers' };

const ignore = () => {};

let loading;

/** Resolves to a player for each sound, by name. */
export const prepareSounds = () => {
  loading ??= setAudioModeAsync(POLITE_AUDIO)
    .then(() => keyedBy(Object.keys(SOURCES), (name) => createAudioPlayer(SOURCES[name])))
    .catch(ignore);
  return loading;
};

export const playSound = (name) => {
  prepareSounds()
    .then(async (players) => {
      await players[name].seekTo(0);
      players[name].play();
    })
    .catch(ignore);
};
