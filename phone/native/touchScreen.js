// Stands in for the touch screen. Nothing is laid out, so a test says both which view a finger
// lands on and where on the page. The view then counts as a small square around that point.
import { allAround } from './views.js';

const VIEW_SIZE = 44;

const covers = ({ left, top }, { x, y }) =>
  x >= left && x < left + VIEW_SIZE && y >= top && y < top + VIEW_SIZE;

export const createTouchScreen = (platform, send) => {
  // The fingers that are down, by identifier.
  const touches = new Map();
  // `{ view, left, top }` for each view that has been touched.
  let squares = [];
  let firstFingersSquare;

  const press = (view, start) => {
    const touched = { view, left: start.x - VIEW_SIZE / 2, top: start.y - VIEW_SIZE / 2 };
    squares = [...squares.filter((square) => !covers(square, start)), touched];
    if (touches.size === 0) firstFingersSquare = touched;
    // Android sends every finger of a gesture to the view that the first one touched.
    const target = platform === 'android' ? firstFingersSquare : touched;

    let identifier = 0;
    while (touches.has(identifier)) identifier++;
    let point = start;

    const report = (name, { isDown }) => {
      const touch = {
        identifier,
        target: target.view.tag,
        pageX: point.x,
        pageY: point.y,
        locationX: point.x - target.left,
        locationY: point.y - target.top,
        timestamp: performance.now(),
      };
      if (isDown) touches.set(identifier, touch);
      else touches.delete(identifier);
      const down = [...touches.values()];
      send(target.view, name, { ...touch, touches: down, changedTouches: [touch] });
    };

    report('topTouchStart', { isDown: true });
    return {
      moveTo: (next) => {
        point = next;
        report('topTouchMove', { isDown: true });
      },
      lift: () => report('topTouchEnd', { isDown: false }),
      cancel: () => report('topTouchCancel', { isDown: false }),
    };
  };

  /** A view that has never been touched has no size. */
  const measure = ({ tag }, answer) => {
    const square = squares.findLast(({ view }) => allAround(view).some((each) => each.tag === tag));
    if (square) answer(0, 0, VIEW_SIZE, VIEW_SIZE, square.left, square.top);
    else answer(0, 0, 0, 0, 0, 0);
  };

  return { press, measure };
};
