// Beyond singles, techniques ask about one cell or one unit at a time. These tables answer that.
// They are worked out on demand and shared until the grid changes, so never write to them.
import { range } from '../utils/collections.js';
import { bitOf, itemsIn } from './candidates.js';
import { BAND_COUNT, lowestCell, planeOf } from './grid.js';
import { CELL_COUNT, CELLS, UNIT_COUNT, UNITS, UNITS_OF } from './units.js';

// A slot is one digit of one unit.
export const SLOT_COUNT = UNIT_COUNT * 9;
export const slotOf = (unit, digit) => unit * 9 + digit - 1;

// Three entries a cell, for its row, column and box: the unit, and the cell's bit within it.
const UNIT_AT = new Uint8Array(CELL_COUNT * 3);
const BIT_AT = new Uint16Array(CELL_COUNT * 3);
for (const cell of CELLS) {
  UNITS_OF[cell].forEach((unit, side) => {
    UNIT_AT[cell * 3 + side] = unit;
    BIT_AT[cell * 3 + side] = 1 << UNITS[unit].indexOf(cell);
  });
}

const zeros = (length) => range(length).fill(0);
const BLANK = {
  candidates: zeros(CELL_COUNT),
  places: zeros(SLOT_COUNT),
  emptyCounts: zeros(UNIT_COUNT),
  unplacedCounts: range(10).fill(9),
};

function tabulate({ planes, digits }) {
  const candidates = BLANK.candidates.slice();
  const places = BLANK.places.slice();
  for (let digit = 1; digit <= 9; digit++) {
    for (let band = 0; band < BAND_COUNT; band++) {
      for (let rest = planes[planeOf(digit, band)]; rest !== 0; rest &= rest - 1) {
        const cell = lowestCell(rest, band);
        const at = cell * 3;
        candidates[cell] |= bitOf(digit);
        places[slotOf(UNIT_AT[at], digit)] |= BIT_AT[at];
        places[slotOf(UNIT_AT[at + 1], digit)] |= BIT_AT[at + 1];
        places[slotOf(UNIT_AT[at + 2], digit)] |= BIT_AT[at + 2];
      }
    }
  }

  const emptyCounts = BLANK.emptyCounts.slice();
  const unplacedCounts = BLANK.unplacedCounts.slice();
  for (let cell = 0; cell < CELL_COUNT; cell++) {
    if (digits[cell] !== 0) unplacedCounts[digits[cell]]--;
    else for (let at = cell * 3; at < cell * 3 + 3; at++) emptyCounts[UNIT_AT[at]]++;
  }
  return { candidates, places, emptyCounts, unplacedCounts };
}

/**
 *   candidates[cell]             the mask of digits that the cell can take; 0 once it is filled
 *   places[slotOf(unit, digit)]  the mask of positions in UNITS[unit] that the digit can take
 *   emptyCounts[unit]            how many of the unit's cells are empty
 *   unplacedCounts[digit]        how many of the digit are still to be placed
 */
export function tablesOf(grid) {
  grid.tables ??= tabulate(grid);
  return grid.tables;
}

/** The cells of a unit that can still take a digit, ascending. */
export const cellsFor = ({ places }, unit, digit) =>
  itemsIn(places[slotOf(unit, digit)], UNITS[unit]);
