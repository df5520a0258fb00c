// What can be read off a board, which is 81 characters with `0` for an empty cell.
import { digitAt } from '../../engine/candidates.js';
import { DIGITS, UNITS, UNITS_OF, columnOf, rowOf } from '../../engine/units.js';

export const withPlacement = (board, { cell, digit }) =>
  board.slice(0, cell) + digit + board.slice(cell + 1);

const countOf = (board, digit) => board.split(digit).length - 1;

export const emptyCount = (board) => countOf(board, 0);

/** As people count: from 1. */
export const positionOf = (cell) => ({ row: rowOf(cell) + 1, column: columnOf(cell) + 1 });

export const holdsGivens = (board, { givens }) =>
  [...givens].every((given, cell) => given === '0' || given === board[cell]);

export const correctDigits = (board, { solution }) =>
  [...board].map((digit, cell) => (digit === solution[cell] ? digit : 0)).join('');

export const cellsLeft = (board, puzzle) => emptyCount(correctDigits(board, puzzle));

/** How many of each digit, 1 to 9, are still to be placed. */
export const digitsLeft = (board, puzzle) => {
  const correct = correctDigits(board, puzzle);
  return DIGITS.map((digit) => DIGITS.length - countOf(correct, digit));
};

/** The unfinished unit with the fewest empty cells. A tie goes to the first: rows come first. */
export const guidedUnit = (board) => {
  const gaps = UNITS.map((cells) => cells.filter((cell) => !digitAt(board, cell)).length);
  const unit = gaps.indexOf(Math.min(...gaps.filter(Boolean)));
  return unit < 0 ? null : unit;
};

export const completeUnitsAt = (board, { solution }, cell) =>
  UNITS_OF[cell].filter((unit) => UNITS[unit].every((each) => board[each] === solution[each]));

/** The neighbouring cell, wrapping round at the edges. */
export const stepFrom = (cell, rows, columns) =>
  ((rowOf(cell) + rows + 9) % 9) * 9 + ((columnOf(cell) + columns + 9) % 9);

export const cellKind = (board, { givens, solution }, cell) => {
  if (!digitAt(board, cell)) return 'empty';
  if (digitAt(givens, cell)) return 'given';
  return board[cell] === solution[cell] ? 'entry' : 'wrong';
};
