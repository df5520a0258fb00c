// Turns a finished game into saved progress, and into what the result sheet tells.
import { keyedBy, without } from '../../utils/collections.js';
import { MODE_RULES } from '../modes.js';
import { logSolve } from '../stats/log.js';
import { SCORES } from '../stats/profile.js';
import { countEnding } from '../stats/totals.js';
import { emptyCount } from '../sudoku/board.js';
import { advanceMode, nextSerial, tallySolve, withAwards } from './solves.js';

const withoutGame = (saved, { ref }) => ({ ...saved, games: without(saved.games, ref) });

const solveOf = (game, puzzle, date) => ({
  id: game.id,
  mode: game.mode,
  ref: game.ref,
  date,
  timeMs: game.elapsedMs,
  mistakes: game.mistakes,
  notesUsed: game.notesUsed,
  hintsUsed: game.hintsUsed,
  hardestTechnique: puzzle.hardestTechnique,
  rating: puzzle.rating,
  emptyCells: emptyCount(puzzle.givens),
});

export const settleSolve = (before, game, puzzle, { now, today }) => {
  const rules = MODE_RULES[game.mode];
  const cleared = withoutGame(before, game);
  if (rules.finalRecord(before, game.ref)) {
    return { saved: cleared, outcome: { verdict: 'replay' } };
  }

  const at = new Date(now).toISOString();
  const solve = { ...solveOf(game, puzzle, today), serial: nextSerial(before) };
  const logged = { ...cleared, log: logSolve(before.log, solve) };
  const counted = tallySolve(advanceMode(logged, solve), solve, at);
  const saved = counted.dailies === before.dailies ? counted : withAwards(counted, at);
  const outcome = {
    isBestTime: rules.bestTime(saved, solve) !== rules.bestTime(before, solve),
    profileChanges: keyedBy(SCORES, (score) => saved.profile[score] - before.profile[score]),
    ...rules.outcome(before, saved, game, today),
  };
  return { saved, outcome };
};

/** For a game that was failed or abandoned. */
export const settleLoss = (saved, game, puzzle) => ({
  ...withoutGame(saved, game),
  totals: countEnding(saved.totals, puzzle.hardestTechnique, game.state),
  ...MODE_RULES[game.mode].afterLoss(saved, game.ref),
});
