// Checks a board's hints for a player who follows them throughout, and for one who works ahead.
import { bitOf, digitAt } from '../../engine/candidates.js';
import { findHint } from '../../engine/hints.js';
import { rankOf } from '../../engine/ladder.js';
import { createRandom } from '../../engine/random.js';
import { hintTrail } from '../../engine/walkthrough.js';

/** More strikes at random, in about one cell of `rarity`. None is of an answer. */
function withTrueStrikes(struck, solution, random, rarity) {
  return struck.map((mask, cell) =>
    random(rarity) ? mask : mask | (random(512) & ~bitOf(digitAt(solution, cell))),
  );
}

/** The first thing that is wrong with a puzzle's hints, or null. */
export function faultOfHints(puzzle) {
  const { givens, solution, hardestTechnique } = puzzle;
  const random = createRandom(givens);
  const trail = [...hintTrail(puzzle)];
  const followed = trail.flatMap(({ steps }) => steps);
  const workedAhead = trail.flatMap(({ board, struck }) =>
    [2, 12].flatMap(
      (rarity) => findHint(board, puzzle, withTrueStrikes(struck, solution, random, rarity)).steps,
    ),
  );

  const told = followed.map(({ technique, cells, digits, units }) =>
    [technique, cells, digits, units].join(' '),
  );
  if (new Set(told).size < told.length) return 'repeats a step of a hint';

  const steps = [...followed, ...workedAhead];
  if (steps.some(({ technique }) => rankOf(technique) > rankOf(hardestTechnique))) {
    return 'has a hint above its grade';
  }
  const isAnswer = ({ cell, digit }) => digitAt(solution, cell) === digit;
  const isTrue = ({ placement, eliminations }) =>
    placement ? isAnswer(placement) : !eliminations.some(isAnswer);
  return steps.every(isTrue) ? null : 'has a false hint';
}
