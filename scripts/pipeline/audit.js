// Checks finished boards from scratch, trusting nothing that the search claimed about them.
import { isDeepStrictEqual } from 'node:util';
import { oppositeOf } from '../../engine/generation.js';
import { gradeBoard } from '../../engine/grading.js';
import { boardOf, gridOf } from '../../engine/grid.js';
import { rankOf } from '../../engine/ladder.js';
import { firstSolutions } from '../../engine/search.js';
import { easiestDeductions, solveInRounds } from '../../engine/solver.js';
import { CELLS } from '../../engine/units.js';
import { emptyAtFirst } from './climb.js';
import { isFair } from './fairness.js';
import { fingerprintOf } from './fingerprint.js';
import { faultOfHints } from './hintFaults.js';
import { PLAN } from './plan.js';
import { FEWEST_EMPTY_AT_HARDEST } from './puzzle.js';
import { changesToReleased } from './released.js';

function solutionsOf(board) {
  const grid = /^\d{81}$/.test(board) && gridOf(board);
  return grid ? firstSolutions(grid, 2).map(boardOf) : [];
}

/** The first thing that is wrong with a Puzzle made for this order, or null. */
export function faultOfPuzzle(puzzle, order) {
  const { id, givens, solution, hardestTechnique, rating } = puzzle;
  if (id !== order.id) return `stands where ${order.id} belongs`;

  const solutions = solutionsOf(givens);
  if (solutions.length !== 1) return solutions.length ? 'has a second solution' : 'has no solution';
  if (solutions[0] !== solution) return 'is stored with the wrong solution';

  const graded = gradeBoard(givens);
  const label = `${hardestTechnique} ${rating}`;
  if (graded.grade === 'beyondLadder') return 'needs guessing';
  if (graded.grade !== hardestTechnique || graded.rating !== rating) {
    return `is labelled ${label} but grades as ${graded.grade} ${graded.rating}`;
  }
  if (hardestTechnique !== order.technique || rating !== order.rating) {
    return `is ${label} where ${order.technique} ${order.rating} belongs`;
  }

  const given = CELLS.filter((cell) => givens[cell] !== '0');
  const [fewest, most] = order.givenRange;
  if (given.length < fewest || given.length > most) return `has ${given.length} givens`;
  if (given.some((cell) => givens[oppositeOf(cell)] === '0')) return 'is not symmetric';
  if (emptyAtFirst(hardestTechnique, solveInRounds(gridOf(givens))) < FEWEST_EMPTY_AT_HARDEST) {
    return 'keeps its hardest step until the end';
  }
  return faultOfHints(puzzle) ?? (isFair(puzzle) ? null : 'has too long a run or chain');
}

function faultOfLesson({ id, order, boardState, deduction }, { technique }) {
  if (id !== technique || order !== rankOf(id) + 1) return `stands where ${technique} belongs`;
  if (solutionsOf(boardState).length !== 1) return 'does not have exactly one solution';
  const isFound = easiestDeductions(gridOf(boardState)).some((found) =>
    isDeepStrictEqual(found, deduction),
  );
  return isFound && deduction.technique === id ? null : 'does not show the easiest step';
}

/** Names each entry whose solution grid is an earlier one's, even relabelled or shuffled. */
export function findCopies(entries) {
  const firstWith = new Map();
  return entries.flatMap(({ id, solution, boardState }) => {
    const fingerprint = fingerprintOf(solution ?? solutionsOf(boardState)[0]);
    if (firstWith.has(fingerprint)) return [`${id} is a copy of ${firstWith.get(fingerprint)}`];
    firstWith.set(fingerprint, id);
    return [];
  });
}

/** Everything that is wrong with { daily, campaign, endless, lessons }, a sentence each. */
export function audit(sets) {
  const faults = Object.entries(PLAN).flatMap(([set, orders]) => {
    const entries = sets[set];
    if (entries.length !== orders.length) {
      return [`${set} has ${entries.length} entries instead of ${orders.length}`];
    }
    const faultOf = set === 'lessons' ? faultOfLesson : faultOfPuzzle;
    return entries.flatMap((entry, index) => {
      const fault = faultOf(entry, orders[index]);
      return fault ? [`${entry.id} ${fault}`] : [];
    });
  });
  if (faults.length > 0) return faults;
  return [...findCopies(Object.values(sets).flat()), ...changesToReleased(sets)];
}
