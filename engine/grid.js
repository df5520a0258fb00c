// A grid is a board being solved. It keeps what is still possible from two sides, in step:
//   candidates[cell]             the mask of digits that the cell can take
//   places[slotOf(unit, digit)]  the mask of positions in UNITS[unit] that the digit can take
// Both are 0 once settled. They are plain arrays because those copy faster than typed ones.
import { bitOf, candidatesOf, digitAt, itemsIn, lowestDigit, lowestIndex } from './candidates.js';
import { CELL_COUNT, CELLS, range, UNIT_COUNT, UNITS, UNITS_OF } from './units.js';

export const SLOT_COUNT = UNIT_COUNT * 9;
export const slotOf = (unit, digit) => unit * 9 + digit - 1;

const NO_PLACES = range(SLOT_COUNT).fill(0);

// Six numbers a cell: for its row, column and box, the slot before digit 1 and the cell's bit there.
const LISTINGS = [];
for (const cell of CELLS) {
  for (const unit of UNITS_OF[cell]) LISTINGS.push(slotOf(unit, 0), 1 << UNITS[unit].indexOf(cell));
}

function togglePlaces(places, cell, digit) {
  const at = cell * 6;
  places[LISTINGS[at] + digit] ^= LISTINGS[at + 1];
  places[LISTINGS[at + 2] + digit] ^= LISTINGS[at + 3];
  places[LISTINGS[at + 4] + digit] ^= LISTINGS[at + 5];
}

/** The grid of an 81-character board. It takes over the array of candidates. */
export function gridOf(board, candidates = candidatesOf(board)) {
  const digits = CELLS.slice();
  const places = NO_PLACES.slice();
  let emptyCount = 0;
  for (let cell = 0; cell < CELL_COUNT; cell++) {
    digits[cell] = digitAt(board, cell);
    if (digits[cell] === 0) emptyCount++;
    for (let rest = candidates[cell]; rest !== 0; rest &= rest - 1) {
      togglePlaces(places, cell, lowestDigit(rest));
    }
  }
  return { digits, candidates, places, emptyCount };
}

export const copyGrid = ({ digits, candidates, places, emptyCount }) => ({
  digits: digits.slice(),
  candidates: candidates.slice(),
  places: places.slice(),
  emptyCount,
});

export const boardOf = (grid) => grid.digits.join('');

export const canHold = (grid, cell, digit) => (grid.candidates[cell] & bitOf(digit)) !== 0;

/** The cells of a unit that can still take a digit, ascending. */
export const cellsFor = (grid, unit, digit) =>
  itemsIn(grid.places[slotOf(unit, digit)], UNITS[unit]);

export function eliminate(grid, cell, digit) {
  if (!canHold(grid, cell, digit)) return;
  grid.candidates[cell] ^= bitOf(digit);
  togglePlaces(grid.places, cell, digit);
}

/** Does nothing unless the digit is a candidate, so a grid never gains a repeated digit. */
export function place(grid, cell, digit) {
  if (!canHold(grid, cell, digit)) return;
  const { candidates, places } = grid;
  for (let rest = candidates[cell]; rest !== 0; rest &= rest - 1) {
    togglePlaces(places, cell, lowestDigit(rest));
  }
  candidates[cell] = 0;
  for (let side = 0; side < 3; side++) {
    const unit = UNITS_OF[cell][side];
    for (let rest = places[slotOf(unit, digit)]; rest !== 0; rest &= rest - 1) {
      const peer = UNITS[unit][lowestIndex(rest)];
      candidates[peer] ^= bitOf(digit);
      togglePlaces(places, peer, digit);
    }
  }
  grid.digits[cell] = digit;
  grid.emptyCount--;
}

export function applyDeduction(grid, { placement, eliminations }) {
  if (placement) place(grid, placement.cell, placement.digit);
  else for (const { cell, digit } of eliminations) eliminate(grid, cell, digit);
}
