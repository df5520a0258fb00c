import { bitOf, digitAt, digitsOf } from './candidates.js';
import { applyDeduction, copyGrid, eliminate, gridOf } from './grid.js';
import { easiestDeductions, recheck } from './solver.js';
import { tablesOf } from './tables.js';
import { CELLS, FIRST_BOX, UNITS, UNITS_OF } from './units.js';

export const NOTHING_STRUCK = CELLS.map(() => 0);

const singlesOn = (grid) => easiestDeductions(grid, 'hiddenSingle');

function lowestBy(items, costOf) {
  const costs = items.map(costOf);
  return items[costs.indexOf(Math.min(...costs))];
}

/** The single in the fullest unit. A hidden single in a box comes before any in a line. */
function plainestSingle(grid, singles) {
  const emptyIn = (unit) => tablesOf(grid).emptyCounts[unit];
  return lowestBy(singles, ({ cells, units: [unit] }) => {
    if (unit === undefined) return Math.min(...UNITS_OF[cells[0]].map(emptyIn));
    return emptyIn(unit) + (unit < FIRST_BOX ? UNITS[unit].length : 0);
  });
}

/** The smallest pattern, from among those that lead straight to a single if any do. */
function mostUseful(grid, deductions) {
  const decisive = deductions.filter((deduction) => {
    const after = copyGrid(grid);
    applyDeduction(after, deduction);
    return singlesOn(after).length > 0;
  });
  return lowestBy(decisive.length > 0 ? decisive : deductions, ({ cells }) => cells.length);
}

const stepOn = (grid, deduction) => ({ ...deduction, candidates: tablesOf(grid).candidates });

/** The steps from a grid to the next placement, each the easiest that there is at its turn. */
function runToPlacement(start, limit) {
  const grid = copyGrid(start);
  const steps = [];
  for (;;) {
    const deductions = easiestDeductions(grid, limit);
    if (deductions.length === 0) throw new Error(`The board needs more than ${limit}.`);
    if (deductions[0].placement) return [...steps, stepOn(grid, plainestSingle(grid, deductions))];
    const deduction = mostUseful(grid, deductions);
    steps.push(stepOn(grid, deduction));
    applyDeduction(grid, deduction);
  }
}

/** The patterns that still hold when taken in turn, then the single that they open; or null. */
function replay(start, patterns) {
  const grid = copyGrid(start);
  const steps = [];
  for (const pattern of patterns) {
    const deduction = recheck(grid, pattern);
    if (!deduction) continue;
    steps.push(stepOn(grid, deduction));
    applyDeduction(grid, deduction);
  }
  const singles = singlesOn(grid);
  return singles.length > 0 ? [...steps, stepOn(grid, plainestSingle(grid, singles))] : null;
}

/** Each way to say less: leave out a pattern, latest first, or one cell of a colouring cluster. */
function shorterVersions(patterns) {
  const allBut = (items, item) => items.filter((other) => other !== item);
  const withFewerSteps = patterns.map((pattern) => allBut(patterns, pattern)).reverse();
  const withFewerCells = patterns
    .filter(({ technique }) => technique === 'coloring')
    .flatMap((cluster) =>
      cluster.cells.map((cell) => {
        const smaller = { ...cluster, cells: allBut(cluster.cells, cell) };
        return patterns.map((pattern) => (pattern === cluster ? smaller : pattern));
      }),
    );
  return [...withFewerSteps, ...withFewerCells];
}

function prune(start, steps) {
  for (const patterns of shorterVersions(steps.slice(0, -1))) {
    const shorter = replay(start, patterns);
    if (shorter) return prune(start, shorter);
  }
  return steps;
}

/** `struck`, a mask of digits for each cell, with all that these steps eliminate added to it. */
export function struckAfter(struck, steps) {
  const masks = struck.slice();
  for (const { eliminations } of steps) {
    for (const { cell, digit } of eliminations) masks[cell] |= bitOf(digit);
  }
  return masks;
}

/**
 * The Hint for a player whose digits are `board` and who has ruled out `struck`. It is one of:
 *   { wrongCell }   the digit there is wrong
 *   { struckCell }  the answer there has been ruled out
 *   { steps }       the Deductions that lead to the next placement, which is the last of them.
 *                   Each also has `candidates`, the mask for each cell just before it.
 *   null            the board is solved
 */
export function findHint(board, { solution, hardestTechnique }, struck = NOTHING_STRUCK) {
  if (board === solution) return null;
  const wrongCell = CELLS.find((cell) => board[cell] !== '0' && board[cell] !== solution[cell]);
  if (wrongCell !== undefined) return { wrongCell };

  const narrowed = CELLS.filter((cell) => struck[cell] !== 0 && board[cell] === '0');
  const struckCell = narrowed.find((cell) => struck[cell] & bitOf(digitAt(solution, cell)));
  if (struckCell !== undefined) return { struckCell };

  const grid = gridOf(board);
  for (const cell of narrowed) {
    for (const digit of digitsOf(struck[cell])) eliminate(grid, cell, digit);
  }
  return { steps: prune(grid, runToPlacement(grid, hardestTechnique)) };
}
