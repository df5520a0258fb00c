// A fair board never leaves a player far from the next digit, whether solving or asking for hints.
import { applyDeduction, gridOf } from '../../engine/grid.js';
import { rankOf } from '../../engine/ladder.js';
import { createRandom } from '../../engine/random.js';
import { easiestDeductions } from '../../engine/solver.js';
import { hintTrail } from '../../engine/walkthrough.js';

/** Deductions to reach a placement, counting the placement. */
const LONGEST_RUN = 8;
const LONGEST_CHAIN = 8;

// People take equally easy steps in different orders, and the length of a run depends on the order.
const SOLVES_TRIED = 12;

const isFairRun = (run) =>
  run.length <= LONGEST_RUN &&
  run.every(({ technique, cells }) => technique !== 'xyChain' || cells.length <= LONGEST_CHAIN);

/** Solves one step at a time, always with one of the easiest. */
function solvesFairly(givens, random) {
  const grid = gridOf(givens);
  let run = [];
  while (grid.emptyCount > 0) {
    const deductions = easiestDeductions(grid);
    if (deductions.length === 0) return false;
    const deduction = deductions[random(deductions.length)];
    run.push(deduction);
    if (!isFairRun(run)) return false;
    if (deduction.placement) run = [];
    applyDeduction(grid, deduction);
  }
  return true;
}

export function isFair(puzzle) {
  if (rankOf(puzzle.hardestTechnique) <= rankOf('hiddenSingle')) return true;
  const random = createRandom(puzzle.givens);
  for (let solve = 0; solve < SOLVES_TRIED; solve++) {
    if (!solvesFairly(puzzle.givens, random)) return false;
  }
  return [...hintTrail(puzzle, { keepsStrikes: false })].every(({ steps }) => isFairRun(steps));
}
