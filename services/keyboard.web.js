const PLAIN_KEYS = {
  arrowup: ['moveSelection', { rows: -1, columns: 0 }],
  arrowdown: ['moveSelection', { rows: 1, columns: 0 }],
  arrowleft: ['moveSelection', { rows: 0, columns: -1 }],
  arrowright: ['moveSelection', { rows: 0, columns: 1 }],
  backspace: ['erase'],
  delete: ['erase'],
  0: ['erase'],
  n: ['switchNoting'],
  escape: ['closeHint'],
};

/** A layout that types no Latin letter or Western digit there is read by the key's position. */
const nameOf = ({ key, code }) =>
  /^([a-z0-9]|\w{2,})$/i.test(key)
    ? key.toLowerCase()
    : code.replace(/^(Key|Digit)/, '').toLowerCase();

const inputFor = (event) => {
  const name = nameOf(event);
  if (event.altKey) return undefined;
  if (event.ctrlKey || event.metaKey) {
    return { z: [event.shiftKey ? 'redo' : 'undo'], y: ['redo'] }[name];
  }
  return /^[1-9]$/.test(name) ? ['pressDigit', { digit: Number(name) }] : PLAIN_KEYS[name];
};

let isArrowing = false;

/** Calls `listener(input, details)` with the session input that each key stands for. */
export const onBoardKey = (listener) => {
  const onKeyDown = (event) => {
    const input = inputFor(event);
    if (!input) return;
    event.preventDefault();
    isArrowing = input[0] === 'moveSelection';
    listener(...input);
  };
  window.addEventListener('keydown', onKeyDown);
  return () => window.removeEventListener('keydown', onKeyDown);
};

/** Focus goes where the arrows went, so that a screen reader speaks that cell. */
export const followWithFocus = (element) => {
  if (isArrowing) element.focus();
  isArrowing = false;
};

/** The grid is one stop for the Tab key, not 81. */
export const tabStopProps = (isStop) => ({ tabIndex: isStop ? 0 : -1 });
