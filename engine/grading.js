import { gridOf } from './grid.js';
import { ratingOf } from './rating.js';
import { firstSolutions } from './search.js';
import { hardestTechniqueOf, solveInRounds } from './solver.js';

const VERDICTS_BY_SOLUTION_COUNT = ['noSolution', 'beyondLadder', 'manySolutions'];

/**
 * Returns { grade, rating }. The grade is the hardest technique that the board needs. Where logic
 * does not finish it, the grade is `beyondLadder`, `noSolution` or `manySolutions`, with no rating.
 * A finished grid is `alreadySolved`, and has no rating either.
 */
export function gradeBoard(givens) {
  const grid = gridOf(givens);
  if (grid === null) return { grade: 'noSolution', rating: null };
  if (grid.emptyCount === 0) return { grade: 'alreadySolved', rating: null };

  // No technique assumes that the solution is unique, so each keeps every solution. Finishing the
  // board therefore proves it unique, and the search can start where logic stalled.
  const rounds = solveInRounds(grid);
  if (grid.emptyCount > 0) {
    return { grade: VERDICTS_BY_SOLUTION_COUNT[firstSolutions(grid, 2).length], rating: null };
  }
  const grade = hardestTechniqueOf(rounds);
  return { grade, rating: ratingOf(grade, rounds) };
}
