// Stands in for the touch screen. Nothing is laid out, so a test says both which view a finger
// lands on and where on the page, and the view counts as a small square around that point.
const VIEW_SIZE = 44;

export const createTouchScreen = (send) => {
  // The fingers that are down, by identifier.
  const touches = new Map();
  let lastFrame = { left: 0, top: 0 };

  const press = (view, start) => {
    let identifier = 0;
    while (touches.has(identifier)) identifier++;
    const frame = { left: start.x - VIEW_SIZE / 2, top: start.y - VIEW_SIZE / 2 };
    lastFrame = frame;
    let point = start;

    const report = (name, { isDown }) => {
      const touch = {
        identifier,
        target: view.tag,
        pageX: point.x,
        pageY: point.y,
        locationX: point.x - frame.left,
        locationY: point.y - frame.top,
        timestamp: performance.now(),
      };
      if (isDown) touches.set(identifier, touch);
      else touches.delete(identifier);
      const down = [...touches.values()];
      send(view, name, {
        ...touch,
        touches: down,
        changedTouches: [touch],
        targetTouches: down.filter(({ target }) => target === view.tag),
      });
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

  /** Answers a pressed view that asks where it is, to learn whether the finger has left it. */
  const measure = (view, answer) =>
    answer(0, 0, VIEW_SIZE, VIEW_SIZE, lastFrame.left, lastFrame.top);

  return { press, measure };
};
