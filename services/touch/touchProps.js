// Import this with no extension, or the bundler will not take its .web.js twin for the web.
import { controls, fingerDown, fingerMoved, fingerUp, forgetFinger } from './thumbs.js';

const fingersOf = ({ nativeEvent }) =>
  nativeEvent.changedTouches.map(({ identifier, pageX, pageY }) => ({
    id: identifier,
    pageX,
    pageY,
  }));

const isUnder = ({ pageX, pageY }, view) => {
  let isHit = false;
  view.measure((x, y, width, height, left, top) => {
    isHit = pageX >= left && pageX < left + width && pageY >= top && pageY < top + height;
  });
  return isHit;
};

const controlUnder = (finger) => [...controls].find(([, view]) => isUnder(finger, view))?.[0];

/** The props with which a TapArea tells thumbs.js of its touches. */
export const touchProps = (onPress) => ({
  onTouchStart: (event) => {
    const isOnlyFinger = event.nativeEvent.touches.length === 1;
    for (const finger of fingersOf(event)) {
      // Android sends every finger to the view that the first one touched.
      const touched = isOnlyFinger ? onPress : controlUnder(finger);
      if (touched) fingerDown(touched, finger, isOnlyFinger);
    }
  },
  onTouchMove: (event) => fingersOf(event).forEach(fingerMoved),
  onTouchEnd: (event) => fingersOf(event).forEach(fingerUp),
  onTouchCancel: forgetFinger,
  // A keyboard or a screen reader presses with no touch.
  onPress: (event) => {
    if (!event?.nativeEvent.changedTouches) onPress(false);
  },
});
