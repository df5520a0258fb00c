// The only module that knows expo-audio. A sound is never waited for, and its failure is ignored.
import { createAudioPlayer, setAudioModeAsync } from 'expo-audio';
import { keyedBy } from '../utils/collections.js';
import { loadSoundSources } from './soundSources';

// The player's own music or podcast goes on playing, and the silent switch is obeyed.
// On Android, setting any mode also asks for the speakerphone. app.json blocks the permission for
// that, MODIFY_AUDIO_SETTINGS, so Android ignores the request and a call keeps its route.
const POLITE_AUDIO = { playsInSilentMode: false, interruptionMode: 'mixWithOthers' };

// Otherwise iOS ends the audio session after each sound, and the next move waits for it to start.
const PLAYER_OPTIONS = { keepAudioSessionActive: true };

const createPlayers = async () => {
  const [sources] = await Promise.all([loadSoundSources(), setAudioModeAsync(POLITE_AUDIO)]);
  return keyedBy(Object.keys(sources), (name) => createAudioPlayer(sources[name], PLAYER_OPTIONS));
};

let loading = null;

/** Resolves to a player for each sound, by name. After a failure, the next call tries again. */
export const prepareSounds = () => {
  loading ??= createPlayers().catch(() => {
    loading = null;
  });
  return loading;
};

export const playSound = (name) => {
  prepareSounds()
    .then(async (players) => {
      await players[name].seekTo(0);
      players[name].play();
    })
    .catch(() => {});
};
