import { findHint } from '../../engine/hints.js';
import { withPlacement } from '../../games/sudoku/board.js';

/** Each { board, steps } of a solve by hints alone. It throws if they do not reach the solution. */
export function* hintTrail(puzzle) {
  let board = puzzle.givens;
  for (let hint = findHint(board, puzzle); hint !== null; hint = findHint(board, puzzle)) {
    if (!hint.steps) throw new Error(`Cell ${hint.wrongCell} differs from the solution.`);
    yield { board, steps: hint.steps };
    board = withPlacement(board, hint.steps.at(-1).placement);
  }
}
