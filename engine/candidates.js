// A mask is a set of up to nine things. For digits, bit `digit - 1` stands for the digit.
import { CELL_COUNT, CELLS, DIGITS, UNITS, UNITS_OF } from './units.js';

const ALL_DIGITS = 0b111111111;
const ZERO = '0'.charCodeAt(0);

const SIZES = new Uint8Array(ALL_DIGITS + 1);
for (let mask = 1; mask <= ALL_DIGITS; mask++) SIZES[mask] = SIZES[mask >> 1] + (mask & 1);

export const bitOf = (digit) => 1 << (digit - 1);
export const sizeOf = (mask) => SIZES[mask];
export const lowestIndex = (mask) => 31 - Math.clz32(mask & -mask);
export const lowestDigit = (mask) => lowestIndex(mask) + 1;

/** The items whose index is a bit of the mask. */
export function itemsIn(mask, items) {
  const chosen = [];
  for (let rest = mask; rest !== 0; rest &= rest - 1) chosen.push(items[lowestIndex(rest)]);
  return chosen;
}

export const digitsOf = (mask) => itemsIn(mask, DIGITS);

/** The digit in a cell of an 81-character board; 0 where it has a zero or a dot. */
export const digitAt = (board, cell) => Math.max(0, board.charCodeAt(cell) - ZERO);

const FULL_UNIT_MASKS = UNITS.map(() => ALL_DIGITS);
const NO_CELL_MASKS = CELLS.map(() => 0);

/** For each unit, the mask of the digits that it still lacks. */
export function missingDigitsOf(board) {
  const missing = FULL_UNIT_MASKS.slice();
  for (let cell = 0; cell < CELL_COUNT; cell++) {
    const digit = digitAt(board, cell);
    if (digit === 0) continue;
    const units = UNITS_OF[cell];
    const bit = bitOf(digit);
    missing[units[0]] &= ~bit;
    missing[units[1]] &= ~bit;
    missing[units[2]] &= ~bit;
  }
  return missing;
}

/** For each cell, the mask of the digits that none of its peers holds; 0 for a filled cell. */
export function candidatesOf(board) {
  const missing = missingDigitsOf(board);
  const candidates = NO_CELL_MASKS.slice();
  for (let cell = 0; cell < CELL_COUNT; cell++) {
    if (digitAt(board, cell) !== 0) continue;
    const units = UNITS_OF[cell];
    candidates[cell] = missing[units[0]] & missing[units[1]] & missing[units[2]];
  }
  return candidates;
}
