// When a tap changes what lies under the finger, a thumb that bounces would press the new thing.
// Every press in the app passes through here, so no screen, sheet or panel has to ask.
import { BOUNCE_MS } from '../../games/sudoku/session.js';

// Wider than a thumb wanders between two taps, and narrower than from one control to the next.
const BOUNCE_REACH = 32;

let lastPress = null;

/** A bounce is known by when it lands, however long it then rests on the glass. */
export const touchLanded = () => {
  if (lastPress) lastPress.nextTouchAt = performance.now();
};

const isBounce = ({ pageX, pageY }, repeats) =>
  lastPress !== null &&
  !(repeats && lastPress.repeats) &&
  (lastPress.nextTouchAt ?? performance.now()) < lastPress.guardedUntil &&
  Math.hypot(pageX - lastPress.pageX, pageY - lastPress.pageY) < BOUNCE_REACH;

/**
 * Calls `press`, unless this is the second half of a double tap. `repeats` marks a control that is
 * meant for quick taps, such as a key. With no `point` the press is a keyboard's or a screen reader's.
 */
export const pressOnce = (press, point, repeats) => {
  if (point) {
    if (isBounce(point, repeats)) return;
    const thisPress = { pageX: point.pageX, pageY: point.pageY, repeats, guardedUntil: Infinity };
    lastPress = thisPress;
    // Timed from when this press has been dealt with, as a slow phone hears the bounce only then.
    setTimeout(() => (thisPress.guardedUntil = performance.now() + BOUNCE_MS));
  }
  press();
};
