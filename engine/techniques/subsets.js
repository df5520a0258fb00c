import { digitsOf, itemsIn } from '../candidates.js';
import { slotOf } from '../tables.js';
import { DIGITS, UNITS, UNITS_BOXES_FIRST } from '../units.js';
import { lockedSetTechnique } from './lockedSets.js';

function unitViews(indexesOf) {
  const views = UNITS_BOXES_FIRST.map((unit) => ({ subject: unit, indexes: indexesOf(unit) }));
  return {
    openCountsOf: (tables) => tables.emptyCounts,
    views,
    viewOf: ({ units }) => views.find(({ subject }) => subject === units[0]),
  };
}

/** N cells of a unit with N candidates between them take all N, so its other cells take none. */
const NAKED = {
  masksOf: (tables) => tables.candidates,
  ...unitViews((unit) => UNITS[unit]),
  describe: (_, { view: { subject: unit }, members, options, losses }) => ({
    cells: itemsIn(members, UNITS[unit]),
    digits: digitsOf(options),
    units: [unit],
    eliminations: losses.map(({ member, option }) => ({
      cell: UNITS[unit][member],
      digit: DIGITS[option],
    })),
  }),
};

/** N digits with N places in a unit fill all N, so those cells have no room for other digits. */
const HIDDEN = {
  masksOf: (tables) => tables.places,
  ...unitViews((unit) => DIGITS.map((digit) => slotOf(unit, digit))),
  describe: (_, { view: { subject: unit }, members, options, losses }) => ({
    cells: itemsIn(options, UNITS[unit]),
    digits: digitsOf(members),
    units: [unit],
    eliminations: losses.map(({ member, option }) => ({
      cell: UNITS[unit][option],
      digit: DIGITS[member],
    })),
  }),
};

export const nakedPairs = lockedSetTechnique('nakedPairs', 2, NAKED);
export const nakedTriples = lockedSetTechnique('nakedTriples', 3, NAKED);
export const hiddenPairs = lockedSetTechnique('hiddenPairs', 2, HIDDEN);
export const hiddenTriples = lockedSetTechnique('hiddenTriples', 3, HIDDEN);
