// Presses of cells and keys, told from raw touches. The platforms' own presses follow one finger,
// and would lose a key that one thumb presses while the other is still on its cell.
//
// A control is known by its `onPress(isHeld)`, and a finger is `{ id, pageX, pageY }`.
import { pressOnce, touchLanded } from './strayTaps.js';

const HOLD_MS = 450;

// A finger that has slid further than this is taken to have changed its mind.
const LONGEST_SLIDE = 36;

/** The view of each control that is on screen. */
export const controls = new Map();

// The newest finger that is down, until it has pressed its control.
let waiting = null;

export const forgetFinger = () => {
  clearTimeout(waiting?.holdTimer);
  waiting = null;
};

const answer = (isHeld) => {
  const { onPress, finger } = waiting;
  forgetFinger();
  if (controls.has(onPress)) pressOnce(() => onPress(isHeld), finger, true);
};

/** A finger that is still down presses now, so that presses keep the order of the touches. */
export const fingerDown = (onPress, finger, isOnlyFinger) => {
  if (isOnlyFinger) forgetFinger();
  if (waiting?.finger.id === finger.id) return;
  if (waiting) answer(false);
  touchLanded();
  waiting = { onPress, finger, holdTimer: setTimeout(() => answer(true), HOLD_MS) };
};

export const fingerMoved = ({ id, pageX, pageY }) => {
  const start = waiting?.finger;
  if (start?.id === id && Math.hypot(pageX - start.pageX, pageY - start.pageY) > LONGEST_SLIDE) {
    forgetFinger();
  }
};

export const fingerUp = ({ id, countsAsHeld = false }) => {
  if (waiting?.finger.id === id) answer(countsAsHeld);
};
