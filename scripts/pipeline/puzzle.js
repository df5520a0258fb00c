import { gradeBoard } from '../../engine/grading.js';
import { createRandom } from '../../engine/random.js';
import { ratingOf } from '../../engine/rating.js';
import { climbTo, emptyAtFirst } from './climb.js';
import { isFair } from './fairness.js';

/** A board's hardest step comes while it is still this open, and not as a hitch at the very end. */
export const FEWEST_EMPTY_AT_HARDEST = 30;

/** Fills an order from plan.js with a Puzzle. The same order always gives the same one. */
export function makePuzzle({ id, seed, technique, rating, givenRange }) {
  function flawsOf({ givens, solution, rounds }) {
    const lateness = Math.max(0, FEWEST_EMPTY_AT_HARDEST - emptyAtFirst(technique, rounds));
    const flaws = lateness + Math.abs(ratingOf(technique, rounds) - rating);
    if (flaws > 0) return flaws;
    const board = { givens: givens.join(''), solution: solution.join('') };
    return isFair({ ...board, hardestTechnique: technique }) ? 0 : 1;
  }

  const { givens, solution } = climbTo({ technique, givenRange, flawsOf }, createRandom(seed));
  const graded = gradeBoard(givens);
  return { id, givens, solution, hardestTechnique: graded.grade, rating: graded.rating };
}
