import { useIsFocused } from '@react-navigation/native';
import { useEffect, useLayoutEffect, useMemo, useState } from 'react';
import { useActions } from '../contexts/ProgressContext.js';
import { SESSION_INPUTS } from '../games/sudoku/session.js';
import { createStopwatch } from '../services/clock.js';
import { keepScreenOn } from '../services/keepAwake.js';
import { onBoardKey } from '../services/keyboard';
import { keyedBy } from '../utils/collections.js';
import useIsForeground from './useIsForeground.js';

// The most thinking time that a crash or a flat battery can lose.
const SAVE_TIME_EVERY_MS = 10_000;

/**
 * Runs one game: its stopwatch, and the session's inputs, each stamped with the time played.
 * `isHeld` stops it for a reason of the screen's own, such as a sheet.
 */
const usePlay = ({ game, isPaused }, isHeld) => {
  const actions = useActions();
  const [stopwatch] = useState(() => createStopwatch(game.elapsedMs));
  const isFocused = useIsFocused();
  const isForeground = useIsForeground();
  const isRunning = game.state === 'active' && isFocused && isForeground && !isPaused && !isHeld;

  const play = useMemo(
    () =>
      keyedBy(
        Object.keys(SESSION_INPUTS),
        (type) => (details) => actions[type]({ ...details, elapsedMs: stopwatch.read() }),
      ),
    [actions, stopwatch],
  );

  // The same board may have been played on in another browser tab.
  useLayoutEffect(() => stopwatch.catchUp(game.elapsedMs), [stopwatch, game.elapsedMs]);

  useLayoutEffect(() => {
    if (!isRunning) return undefined;
    const saveTime = () => actions.saveTimePlayed({ gameId: game.id, elapsedMs: stopwatch.read() });
    const timer = setInterval(saveTime, SAVE_TIME_EVERY_MS);
    stopwatch.start();
    return () => {
      clearInterval(timer);
      stopwatch.stop();
      saveTime();
    };
  }, [isRunning, stopwatch, actions, game.id]);

  useEffect(() => (isRunning ? keepScreenOn() : undefined), [isRunning]);

  useEffect(
    () => (isRunning ? onBoardKey((input, details) => play[input](details)) : undefined),
    [isRunning, play],
  );

  return { play, stopwatch, isRunning };
};

export default usePlay;
