// A shipped board's givens in about 24 characters instead of 81. They are symmetric, so the cells
// are taken in pairs: the first with the last, and so on inwards. One character stands either for
// the two digits of a pair or for a run of empty pairs.
import { CELL_COUNT } from '../engine/units.js';

const LAST_CELL = CELL_COUNT - 1;
const MIDDLE_CELL = LAST_CELL / 2;

// Codes 0 to 80 are two digits, and 81 to 91 are runs. As characters they go from # to ~.
const FIRST_CHARACTER = '#'.charCodeAt(0);
const FIRST_RUN = 81;
const LONGEST_RUN = 91;

export const packGivens = (givens) => {
  const codes = [];
  for (let cell = 0; cell <= MIDDLE_CELL; cell++) {
    const [near, far] = [givens[cell], givens[LAST_CELL - cell]].map(Number);
    if (!near !== !far) throw new Error(`The givens are not symmetric: ${givens}`);
    if (near) codes.push((near - 1) * 9 + far - 1);
    else if (codes.at(-1) >= FIRST_RUN && codes.at(-1) < LONGEST_RUN) codes[codes.length - 1]++;
    else codes.push(FIRST_RUN);
  }
  return String.fromCharCode(...codes.map((code) => FIRST_CHARACTER + code));
};

export const unpackGivens = (packed) => {
  const digits = Array(CELL_COUNT).fill(0);
  let cell = 0;
  for (const character of packed) {
    const code = character.charCodeAt(0) - FIRST_CHARACTER;
    if (code >= FIRST_RUN) {
      cell += code - FIRST_RUN + 1;
    } else {
      digits[cell] = Math.floor(code / 9) + 1;
      digits[LAST_CELL - cell] = (code % 9) + 1;
      cell++;
    }
  }
  return digits.join('');
};
