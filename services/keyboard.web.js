const PLAIN_KEYS = {
  arrowup: ['moveSelection', { rows: -1, columns: 0 }],
  arrowdown: ['moveSelection', { rows: 1, columns: 0 }],
  arrowleft: ['moveSelection', { rows: 0, columns: -1 }],
  arrowright: ['moveSelection', { rows: 0, columns: 1 }],
  backspace: ['erase'],
  delete: ['erase'],
  0: ['erase'],
  n: ['switchNoting'],
  escape: ['dismiss'],
};

/**
 * A key that types no Latin letter or Western digit is read by its position. That covers other
 * scripts, layouts whose top row types signs, and any digit with Shift.
 */
const nameOf = ({ key, code }) => {
  const position = code.match(/^(?:Key|Digit|Numpad)(\w)$/)?.[1];
  return (/^[a-z0-9]$/i.test(key) || !position ? key : position).toLowerCase();
};

const inputFor = (event) => {
  const name = nameOf(event);
  if (event.altKey) return undefined;
  if (event.ctrlKey || event.metaKey) {
    return { z: [event.shiftKey ? 'redo' : 'undo'], y: ['redo'] }[name];
  }
  const isDigit = /^[1-9]$/.test(name);
  // A key that is held down would flick a note, or notes mode, on and off.
  if (event.repeat && (isDigit || name === 'n')) return undefined;
  // With Shift, Windows reports a number pad's key as Home or an arrow, and Shift as not pressed.
  const asNote = event.shiftKey || event.key.length > 1;
  return isDigit ? ['pressDigit', { digit: Number(name), asNote }] : PLAIN_KEYS[name];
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

/** A ref for a button that replaces the one which had the focus. */
export const takeLostFocus = (element) => {
  if (document.activeElement === document.body) element?.focus({ preventScroll: true });
};

/** The grid is one stop for the Tab key, not 81. */
export const tabStopProps = (isStop) => ({ tabIndex: isStop ? 0 : -1 });
