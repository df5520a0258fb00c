import { lowestDigit, lowestIndex, SIZES } from '../candidates.js';
import { slotOf } from '../grid.js';
import { CELL_COUNT, UNIT_COUNT, UNITS, UNITS_BOXES_FIRST } from '../units.js';

const single = (technique, cell, digit, units) => ({
  technique,
  cells: [cell],
  digits: [digit],
  units,
  eliminations: [],
  placement: { cell, digit },
});

/** Every cell holds a digit, so a cell with one candidate left holds that one. */
export const nakedSingle = {
  find({ candidates }) {
    const found = [];
    for (let cell = 0; cell < CELL_COUNT; cell++) {
      if (SIZES[candidates[cell]] !== 1) continue;
      found.push(single('nakedSingle', cell, lowestDigit(candidates[cell]), []));
    }
    return found;
  },
};

function placesCell(deductions, cell) {
  for (let index = 0; index < deductions.length; index++) {
    if (deductions[index].placement.cell === cell) return true;
  }
  return false;
}

/**
 * Every unit holds every digit, so a digit with one place left in a unit goes there.
 * A cell that several units force is reported once, by its box if possible.
 */
export const hiddenSingle = {
  find({ places }) {
    const found = [];
    for (let index = 0; index < UNIT_COUNT; index++) {
      const unit = UNITS_BOXES_FIRST[index];
      const before = slotOf(unit, 0);
      for (let digit = 1; digit <= 9; digit++) {
        if (SIZES[places[before + digit]] !== 1) continue;
        const cell = UNITS[unit][lowestIndex(places[before + digit])];
        if (!placesCell(found, cell)) found.push(single('hiddenSingle', cell, digit, [unit]));
      }
    }
    return found;
  },
};
