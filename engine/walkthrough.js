// A whole solve by hints. A hint holds no needless step, so this shows what a board really needs.
import { NOTHING_STRUCK, findHint, struckAfter } from './hints.js';
import { TECHNIQUE_IDS } from './ladder.js';

/**
 * Each hint of the solve, as { board, struck, steps }. With `keepsStrikes` off, it follows a player
 * who takes only the digits. It throws if the hints do not lead to the puzzle's solution.
 */
export function* hintTrail(puzzle, { keepsStrikes = true } = {}) {
  const digits = [...puzzle.givens];
  let struck = NOTHING_STRUCK;
  for (let board = puzzle.givens; board !== puzzle.solution; board = digits.join('')) {
    const { steps } = findHint(board, puzzle, struck);
    if (!steps) throw new Error('The hints lead away from the solution.');
    yield { board, struck, steps };
    const { cell, digit } = steps.at(-1).placement;
    digits[cell] = digit;
    if (keepsStrikes) struck = struckAfter(struck, steps);
  }
}

/** The first use of each technique in the solve, easiest first: a hint's step with its `board`. */
export function neededSteps(puzzle) {
  const taken = [...hintTrail(puzzle)].flatMap(({ board, steps }) =>
    steps.map((step) => ({ ...step, board })),
  );
  return TECHNIQUE_IDS.flatMap((id) => taken.find(({ technique }) => technique === id) ?? []);
}
