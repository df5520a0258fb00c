import { range } from '../../utils/collections.js';
import { itemsIn } from '../candidates.js';
import { cellsFor, slotOf } from '../tables.js';
import { DIGITS, FIRST_COLUMN, FIRST_ROW, UNITS } from '../units.js';
import { lockedSetTechnique } from './lockedSets.js';

const ROWS = range(9, FIRST_ROW);
const COLUMNS = range(9, FIRST_COLUMN);

const lineViews = (bases, covers) =>
  DIGITS.map((digit) => ({
    subject: digit,
    bases,
    covers,
    indexes: bases.map((line) => slotOf(line, digit)),
  }));

const views = [...lineViews(ROWS, COLUMNS), ...lineViews(COLUMNS, ROWS)];

/**
 * If a digit's places in N base lines all lie in N crossing lines, the base lines supply the digit
 * to every one of those cover lines. So it goes nowhere else in them.
 */
const FISH = {
  masksOf: (tables) => tables.places,
  openCountsOf: (tables) => tables.unplacedCounts,
  views,
  viewOf: ({ digits, units }) =>
    views.find(({ subject, bases }) => subject === digits[0] && bases.includes(units[0])),
  describe: (tables, { view: { subject: digit, bases, covers }, members, options, losses }) => ({
    cells: itemsIn(members, bases)
      .flatMap((line) => cellsFor(tables, line, digit))
      .sort((a, b) => a - b),
    digits: [digit],
    units: [...itemsIn(members, bases), ...itemsIn(options, covers)],
    eliminations: losses.map(({ member, option }) => ({
      cell: UNITS[bases[member]][option],
      digit,
    })),
  }),
};

export const xWing = lockedSetTechnique('xWing', 2, FISH);
export const swordfish = lockedSetTechnique('swordfish', 3, FISH);
