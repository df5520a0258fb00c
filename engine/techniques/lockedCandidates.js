import { lowestIndex, sizeOf } from '../candidates.js';
import { cellsFor, slotOf, tablesOf } from '../tables.js';
import { FIRST_BOX, UNIT_BITS, UNIT_COUNT, UNITS, UNITS_BOXES_FIRST } from '../units.js';

// The positions in a unit that it shares with one other: in a line, each box; in a box, each row
// and then each column.
const THIRDS = [0b000000111, 0b000111000, 0b111000000];
const COLUMNS_OF_A_BOX = [0b001001001, 0b010010010, 0b100100100];

/** A table, by mask of positions: 1 for two or more that lie in one of these crossings. */
function confinementTable(crossings) {
  const table = new Uint8Array(512);
  for (const crossing of crossings) {
    for (let part = crossing; part !== 0; part = (part - 1) & crossing) {
      if (sizeOf(part) > 1) table[part] = 1;
    }
  }
  return table;
}

const CONFINED_IN_LINE = confinementTable(THIRDS);
const CONFINED_IN_BOX = confinementTable([...THIRDS, ...COLUMNS_OF_A_BOX]);
const confinementsOf = (unit) => (unit < FIRST_BOX ? CONFINED_IN_LINE : CONFINED_IN_BOX);

function lockedIn(tables, unit, digit) {
  const positions = tables.places[slotOf(unit, digit)];
  const first = UNITS[unit][lowestIndex(positions)];
  const second = UNITS[unit][lowestIndex(positions & (positions - 1))];
  const crossing = lowestIndex(UNIT_BITS[first] & UNIT_BITS[second] & ~(1 << unit));
  if (sizeOf(tables.places[slotOf(crossing, digit)]) === sizeOf(positions)) return undefined;

  const cells = cellsFor(tables, unit, digit);
  return {
    technique: 'lockedCandidates',
    cells,
    digits: [digit],
    units: [unit, crossing],
    eliminations: cellsFor(tables, crossing, digit)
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
    const tables = tablesOf(grid);
    const { places } = tables;
    const found = [];
    for (let index = 0; index < UNIT_COUNT; index++) {
      const unit = UNITS_BOXES_FIRST[index];
      const confined = confinementsOf(unit);
      const before = slotOf(unit, 0);
      for (let digit = 1; digit <= 9; digit++) {
        if (confined[places[before + digit]] === 0) continue;
        const deduction = lockedIn(tables, unit, digit);
        if (deduction) found.push(deduction);
      }
    }
    return found;
  },

  recheck(grid, { units: [unit], digits: [digit] }) {
    const tables = tablesOf(grid);
    const isConfined = confinementsOf(unit)[tables.places[slotOf(unit, digit)]] === 1;
    return isConfined ? lockedIn(tables, unit, digit) : undefined;
  },
};
