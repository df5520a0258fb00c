import { lowestIndex, SIZES } from '../candidates.js';
import { cellsFor, slotOf } from '../grid.js';
import { UNIT_BITS, UNIT_COUNT, UNITS, UNITS_BOXES_FIRST } from '../units.js';

// A box and a line cross in three cells.
const CROSSING_SIZE = 3;

function lockedIn(grid, unit, digit) {
  const positions = grid.places[slotOf(unit, digit)];
  let shared = ~(1 << unit);
  for (let rest = positions; rest !== 0; rest &= rest - 1) {
    shared &= UNIT_BITS[UNITS[unit][lowestIndex(rest)]];
  }
  if (positions === 0 || shared === 0) return undefined;

  const crossing = lowestIndex(shared);
  if (SIZES[grid.places[slotOf(crossing, digit)]] === SIZES[positions]) return undefined;

  const cells = cellsFor(grid, unit, digit);
  return {
    technique: 'lockedCandidates',
    cells,
    digits: [digit],
    units: [unit, crossing],
    eliminations: cellsFor(grid, crossing, digit)
      .filter((cell) => !cells.includes(cell))
      .map((cell) => ({ cell, digit })),
    placement: null,
  };
}

/**
 * If all of a digit's places in one unit also lie in a second unit, the first supplies the digit
 * to the second, whose other cells lose it. Box then line is pointing; line then box is claiming.
 */
export const lockedCandidates = {
  find(grid) {
    const { places } = grid;
    const found = [];
    for (let index = 0; index < UNIT_COUNT; index++) {
      const unit = UNITS_BOXES_FIRST[index];
      const before = slotOf(unit, 0);
      for (let digit = 1; digit <= 9; digit++) {
        const placeCount = SIZES[places[before + digit]];
        if (placeCount < 2 || placeCount > CROSSING_SIZE) continue;
        const deduction = lockedIn(grid, unit, digit);
        if (deduction) found.push(deduction);
      }
    }
    return found;
  },
  recheck: (grid, { units, digits }) => lockedIn(grid, units[0], digits[0]),
};
