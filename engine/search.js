// Trial and error, for what logic cannot say: whether a board has no solution, one or several.
// A constraint is a cell in need of a digit (0-80), or a unit's digit in need of a cell
// (81 + its slot in tables.js).
import { range } from '../utils/collections.js';
import { sizeOf } from './candidates.js';
import { BAND_COUNT, canHold, copyGrid, lowestCell, place, planeOf } from './grid.js';
import { cellsFor, SLOT_COUNT, tablesOf } from './tables.js';
import { visitHiddenSingles, visitNakedSingles } from './techniques/singles.js';
import { CELL_COUNT, DIGITS } from './units.js';

const CONSTRAINT_COUNT = CELL_COUNT + SLOT_COUNT;
const CONSTRAINTS_PER_CELL = 4;
const NO_FAILURES = range(CONSTRAINT_COUNT).fill(0);
const DEAD_END = -1;
const NO_PAIR = -2;

// Choosing a guess well costs more than a few poor guesses, so it starts only after this many.
const QUICK_GUESSES = 100;

const cellCountOf = (plane) =>
  sizeOf(plane & 511) + sizeOf((plane >> 9) & 511) + sizeOf(plane >> 18);

/** Any cell with two candidates; or NO_PAIR; or DEAD_END if an empty cell has none. */
function quickConstraint({ planes, emptyCount }) {
  let choice = NO_PAIR;
  let openCount = 0;
  for (let band = 0; band < BAND_COUNT; band++) {
    let once = 0;
    let twice = 0;
    let thrice = 0;
    for (let digit = 1; digit <= 9; digit++) {
      const plane = planes[planeOf(digit, band)];
      thrice |= twice & plane;
      twice |= once & plane;
      once |= plane;
    }
    openCount += cellCountOf(once);
    if (twice !== thrice) choice = lowestCell(twice & ~thrice, band);
  }
  return openCount === emptyCount ? choice : DEAD_END;
}

/**
 * The constraint with few options that has failed most. Without that, a sparse board with a small
 * contradiction would meet it again under every way of filling the rest.
 */
function tightestConstraint(grid, failures) {
  const { candidates, places } = tablesOf(grid);
  let tightest = DEAD_END;
  let bestScore = 0;
  let openCount = 0;
  for (let constraint = 0; constraint < CONSTRAINT_COUNT; constraint++) {
    const options =
      constraint < CELL_COUNT ? candidates[constraint] : places[constraint - CELL_COUNT];
    if (options === 0) continue;
    openCount++;
    const score = (1 + failures[constraint]) / sizeOf(options);
    if (score <= bestScore) continue;
    tightest = constraint;
    bestScore = score;
  }
  return openCount === grid.emptyCount * CONSTRAINTS_PER_CELL ? tightest : DEAD_END;
}

/** The placements that would meet a constraint. */
function guessesFor(grid, constraint) {
  if (constraint < CELL_COUNT) {
    const digits = DIGITS.filter((digit) => canHold(grid, constraint, digit));
    return digits.map((digit) => ({ cell: constraint, digit }));
  }
  const slot = constraint - CELL_COUNT;
  const digit = (slot % 9) + 1;
  return cellsFor(tablesOf(grid), Math.floor(slot / 9), digit).map((cell) => ({ cell, digit }));
}

const isSolved = (grid) => grid.emptyCount === 0;

/** Places singles while there are any, or until `isEnough`. */
export function placeSingles(grid, isEnough = isSolved) {
  while (!isEnough(grid)) {
    const before = grid.emptyCount;
    visitNakedSingles(grid, place);
    if (grid.emptyCount === before) visitHiddenSingles(grid, place);
    if (grid.emptyCount === before) return;
  }
}

function explore(grid, search) {
  placeSingles(grid);
  if (isSolved(grid)) {
    search.solutions.push(grid);
    return;
  }
  const isQuick = search.guessCount++ < QUICK_GUESSES;
  let constraint = isQuick ? quickConstraint(grid) : NO_PAIR;
  if (constraint === NO_PAIR) constraint = tightestConstraint(grid, search.failures);
  if (constraint === DEAD_END) return;

  for (const { cell, digit } of guessesFor(grid, constraint)) {
    const trial = copyGrid(grid);
    place(trial, cell, digit);
    explore(trial, search);
    if (search.solutions.length === search.limit) return;
  }
  search.failures[constraint]++;
}

/** Up to `limit` solved grids that complete this one. It changes the grid that it is given. */
export function firstSolutions(grid, limit) {
  const search = { limit, solutions: [], guessCount: 0, failures: NO_FAILURES.slice() };
  explore(grid, search);
  return search.solutions;
}
