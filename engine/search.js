// Trial and error, for what logic cannot say: whether a board has no solution, one or several.
// A constraint is a cell that needs a digit (0-80), or a unit's digit that needs a cell (81 + slot).
import { lowestDigit, lowestIndex, SIZES } from './candidates.js';
import { copyGrid, place, SLOT_COUNT } from './grid.js';
import { CELL_COUNT, range, UNITS } from './units.js';

const CONSTRAINT_COUNT = CELL_COUNT + SLOT_COUNT;
const CONSTRAINTS_PER_CELL = 4;
const EVEN_WEIGHTS = range(CONSTRAINT_COUNT).fill(1);

const optionsOf = (grid, constraint) =>
  constraint < CELL_COUNT ? grid.candidates[constraint] : grid.places[constraint - CELL_COUNT];

/** Meets a constraint with the lowest of the options. */
function meet(grid, constraint, options) {
  if (constraint < CELL_COUNT) {
    place(grid, constraint, lowestDigit(options));
  } else {
    const slot = constraint - CELL_COUNT;
    place(grid, UNITS[Math.floor(slot / 9)][lowestIndex(options)], (slot % 9) + 1);
  }
}

/** Meets the constraints in `masks` that leave no choice, and says whether there were any. */
function meetForced(grid, masks, firstConstraint) {
  const before = grid.emptyCount;
  for (let index = 0; index < masks.length; index++) {
    if (SIZES[masks[index]] === 1) meet(grid, firstConstraint + index, masks[index]);
  }
  return grid.emptyCount < before;
}

/** The constraint with the fewest options for its weight, or -1 if some constraint has none. */
function tightestConstraint(grid, weights) {
  let tightest = -1;
  let bestSize = 10;
  let bestWeight = 1;
  let openCount = 0;
  for (let constraint = 0; constraint < CONSTRAINT_COUNT; constraint++) {
    const size = SIZES[optionsOf(grid, constraint)];
    if (size === 0) continue;
    openCount++;
    if (size * bestWeight < bestSize * weights[constraint]) {
      tightest = constraint;
      bestSize = size;
      bestWeight = weights[constraint];
    }
  }
  return openCount === grid.emptyCount * CONSTRAINTS_PER_CELL ? tightest : -1;
}

function explore(grid, limit, weights, solutions) {
  while (grid.emptyCount > 0) {
    if (!meetForced(grid, grid.candidates, 0) && !meetForced(grid, grid.places, CELL_COUNT)) break;
  }
  if (grid.emptyCount === 0) {
    solutions.push(grid);
    return;
  }
  const constraint = tightestConstraint(grid, weights);
  if (constraint < 0) return;

  for (let rest = optionsOf(grid, constraint); rest !== 0; rest &= rest - 1) {
    const trial = copyGrid(grid);
    meet(trial, constraint, rest);
    explore(trial, limit, weights, solutions);
    if (solutions.length === limit) return;
  }
  // A constraint that keeps failing is tried earlier from now on. Otherwise a sparse board with a
  // small contradiction would meet it again under every way of filling the rest.
  weights[constraint]++;
}

/** Up to `limit` solved grids that complete a grid with no repeated digit. It uses the grid up. */
export function findSolutions(grid, limit) {
  const solutions = [];
  explore(grid, limit, EVEN_WEIGHTS.slice(), solutions);
  return solutions;
}
