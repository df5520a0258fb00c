// Tells when a page has done all that an input began, however slow the machine or the host.

/** Runs in the page, and counts what the app has asked of the browser and not yet been given. */
const countRequests = () => {
  window.unanswered = 0;
  const count = (answer) => {
    window.unanswered += 1;
    return answer.finally(() => (window.unanswered -= 1));
  };
  const eventOn = (target, ...types) =>
    new Promise((resolve) => types.forEach((type) => target.addEventListener(type, resolve)));

  const { appendChild } = Node.prototype;
  HTMLHeadElement.prototype.appendChild = function appendAndCount(child) {
    if (child.src) count(eventOn(child, 'load', 'error'));
    return appendChild.call(this, child);
  };

  const { go } = History.prototype;
  History.prototype.go = function goAndCount(steps) {
    count(eventOn(window, 'popstate'));
    go.call(this, steps);
  };

  // A blank page has no clipboard.
  const writeText = navigator.clipboard?.writeText.bind(navigator.clipboard);
  if (writeText) navigator.clipboard.writeText = (text) => count(writeText(text));
};

/** Runs in the page. It uses no timer, since a test may have stopped the page's clock. */
const untilIdle = async () => {
  const isBusy = () => window.unanswered > 0 || document.getAnimations().length > 0;
  // An answer leads to a render, that to a layout, and that to a scroll, each a frame later.
  for (let idleFrames = 0; idleFrames < 3;) {
    const wasBusy = isBusy();
    await document.body.animate(null, 1).finished;
    await scheduler.postTask(() => {}, { priority: 'background' });
    idleFrames = wasBusy || isBusy() ? 0 : idleFrames + 1;
  }
};

/** Call it before the app loads. */
export const watchRequests = (page) => page.addInitScript(countRequests);

export const settle = (page) => page.evaluate(untilIdle);
