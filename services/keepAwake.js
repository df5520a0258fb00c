import { activateKeepAwakeAsync, deactivateKeepAwake } from 'expo-keep-awake';

let holds = 0;

/** Keeps the screen on until the returned function is called. A device may refuse. */
export const keepScreenOn = () => {
  // A tag each, so that one board's late release cannot end the next board's hold.
  const tag = `board-${++holds}`;
  const held = activateKeepAwakeAsync(tag);
  held.catch(() => {});
  return () => {
    held.then(() => deactivateKeepAwake(tag)).catch(() => {});
  };
};
