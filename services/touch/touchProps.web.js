import { fingerDown, fingerMoved, fingerUp, forgetFinger } from './thumbs.js';

const MAIN_BUTTON = 0;
const LONGEST_CLICK_DELAY_MS = 400;

const fingerOf = ({ pointerId, pageX, pageY }) => ({ id: pointerId, pageX, pageY });

let lastLift = null;

export const touchProps = (onPress) => ({
  onPointerDown: (event) => {
    if (event.button !== MAIN_BUTTON) return;
    // So that a mouse, like a finger, is heard to lift wherever it has gone.
    if (event.pointerType === 'mouse') event.currentTarget.setPointerCapture(event.pointerId);
    fingerDown(onPress, fingerOf(event), event.isPrimary);
  },
  onPointerMove: (event) => fingerMoved(fingerOf(event)),
  onPointerUp: (event) => {
    lastLift = { onPress, at: event.timeStamp };
    fingerUp({ ...fingerOf(event), countsAsHeld: event.shiftKey });
  },
  onPointerCancel: forgetFinger,
  // Spares the browser the mouse events and the click that it would make of the touch.
  onTouchEnd: (event) => {
    if (event.cancelable) event.preventDefault();
  },
  // A long touch is a hold, not a call for the browser's menu.
  onContextMenu: (event) => event.preventDefault(),
  // A keyboard or a screen reader clicks with no touch. A mouse's click has been answered.
  onPress: ({ timeStamp, shiftKey }) => {
    const isAnswered =
      lastLift?.onPress === onPress && timeStamp - lastLift.at < LONGEST_CLICK_DELAY_MS;
    if (!isAnswered) onPress(shiftKey);
  },
});
