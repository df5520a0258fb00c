// When a unit has two places for a digit (a conjugate pair), exactly one of them holds it. Paint a
// cluster of such pairs in alternating colours: all of one colour holds the digit, and none of
// the other.
//   wrap  Two cells of one colour share a unit. They cannot both hold it, so that colour is false.
//   trap  A cell outside the cluster sees both colours. One of them holds it, so that cell cannot.
import { bitOf, lowestIndex, SIZES } from '../candidates.js';
import { slotOf } from '../grid.js';
import { CELLS, DIGITS, UNIT_BITS, UNITS, UNITS_OF } from '../units.js';

// A smaller cluster shows nothing that locked candidates do not.
const SMALLEST_CLUSTER = 4;

const NO_COLOR = -1;
const OUT_OF_PLAY = -2;
const colorOf = CELLS.map(() => OUT_OF_PLAY);

/** The other place for the digit in a unit that has exactly two, or -1. */
function partnerIn({ places }, unit, digit, cell) {
  const positions = places[slotOf(unit, digit)];
  if (SIZES[positions] !== 2) return -1;
  const first = UNITS[unit][lowestIndex(positions)];
  return first === cell ? UNITS[unit][lowestIndex(positions & (positions - 1))] : first;
}

/** Paints the cluster around a cell. `reach` and `clashes` hold a mask of units for each colour. */
function paint(grid, digit, start) {
  const cells = [start];
  const reach = [0, 0];
  const clashes = [0, 0];
  colorOf[start] = 0;
  for (let next = 0; next < cells.length; next++) {
    const cell = cells[next];
    const color = colorOf[cell];
    clashes[color] |= reach[color] & UNIT_BITS[cell];
    reach[color] |= UNIT_BITS[cell];
    for (let side = 0; side < 3; side++) {
      const partner = partnerIn(grid, UNITS_OF[cell][side], digit, cell);
      if (partner < 0 || colorOf[partner] !== NO_COLOR) continue;
      colorOf[partner] = 1 - color;
      cells.push(partner);
    }
  }
  return { cells, reach, clashes };
}

function linksOf(grid, digit, cells) {
  return cells.flatMap((from) => {
    const partners = new Set(UNITS_OF[from].map((unit) => partnerIn(grid, unit, digit, from)));
    return cells.filter((to) => to > from && partners.has(to)).map((to) => ({ from, to, digit }));
  });
}

function conclude(grid, digit, holders, { cells, reach, clashes }) {
  const falseColor = clashes[1] !== 0 ? 1 : 0;
  const isWrap = clashes[falseColor] !== 0;
  const losers = isWrap
    ? cells.filter((cell) => colorOf[cell] === falseColor)
    : holders.filter(
        (cell) => UNIT_BITS[cell] & reach[0] && UNIT_BITS[cell] & reach[1] && !cells.includes(cell),
      );
  if (losers.length === 0) return undefined;

  cells.sort((a, b) => a - b);
  return {
    technique: 'coloring',
    cells,
    digits: [digit],
    units: isWrap ? [lowestIndex(clashes[falseColor])] : [],
    eliminations: losers.map((cell) => ({ cell, digit })),
    placement: null,
    variant: isWrap ? 'wrap' : 'trap',
    colors: [falseColor, 1 - falseColor].map((color) =>
      cells.filter((cell) => colorOf[cell] === color),
    ),
    links: linksOf(grid, digit, cells),
  };
}

/** The deductions about one digit, from clusters that keep to `scope` if it is given. */
function findFor(grid, digit, scope) {
  const bit = bitOf(digit);
  const holders = [];
  for (let cell = 0; cell < CELLS.length; cell++) {
    if ((grid.candidates[cell] & bit) === 0) continue;
    holders.push(cell);
    colorOf[cell] = !scope || scope.includes(cell) ? NO_COLOR : OUT_OF_PLAY;
  }
  const found = [];
  if (holders.length <= SMALLEST_CLUSTER) return found;
  for (const start of holders) {
    if (colorOf[start] !== NO_COLOR) continue;
    const cluster = paint(grid, digit, start);
    if (cluster.cells.length < SMALLEST_CLUSTER) continue;
    const deduction = conclude(grid, digit, holders, cluster);
    if (deduction) found.push(deduction);
  }
  return found;
}

export const coloring = {
  find(grid) {
    const found = [];
    for (const digit of DIGITS) found.push(...findFor(grid, digit));
    return found;
  },
  recheck: (grid, { cells, digits, variant }) =>
    findFor(grid, digits[0], cells).find((deduction) => deduction.variant === variant),
};
