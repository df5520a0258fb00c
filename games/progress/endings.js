// Turns a finished game into saved progress, and into an Outcome, which the result sheet tells:
//   timeMs          the time that the solve took
//   mistakes        the wrong digits entered; unknown for an old date whose record lacks them
//   hintsUsed       the hints taken; unknown likewise
//   bestBeforeMs    the best time that it competed with, or null if it is the first of its kind
//   isBestTime      whether it beat that time, with no hint
//   profileChanges  how far it moved each score; absent from a replay and from a result shown again
// A daily's Outcome also has:
//   verdict         `counted` for the streak, `late` if the day ended first, `archive` or `replay`
//   streak          the streak that it made, or 0 if it did not count
//   endedStreak     the streak that ended because it was late, or 0
//   badge           the month whose badge it earned, if any
// A replay's has only the first three fields and the verdict.
import { keyedBy, without } from '../../utils/collections.js';
import { weekdayBest } from '../daily/bests.js';
import { recordOf } from '../daily/records.js';
import { streakOn } from '../daily/streak.js';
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

const ranked = (score, bestBeforeMs) => ({
  ...score,
  bestBeforeMs,
  isBestTime: score.hintsUsed === 0 && bestBeforeMs !== null && score.timeMs < bestBeforeMs,
});

export const settleSolve = (before, game, puzzle, { now, today }) => {
  const rules = MODE_RULES[game.mode];
  const cleared = withoutGame(before, game);
  const score = { timeMs: game.elapsedMs, mistakes: game.mistakes, hintsUsed: game.hintsUsed };
  if (rules.finalRecord(before, game.ref)) {
    return { saved: cleared, outcome: { ...score, verdict: 'replay' } };
  }

  const at = new Date(now).toISOString();
  const solve = { ...solveOf(game, puzzle, today), serial: nextSerial(before) };
  const logged = { ...cleared, log: logSolve(before.log, solve) };
  const counted = tallySolve(advanceMode(logged, solve), solve, at);
  const saved = counted.dailies === before.dailies ? counted : withAwards(counted, at);
  const outcome = {
    ...ranked(score, rules.bestTime(before, solve)),
    profileChanges: keyedBy(SCORES, (name) => saved.profile[name] - before.profile[name]),
    ...rules.outcome(before, saved, game, today),
  };
  return { saved, outcome };
};

/** The Outcome of a date that was completed earlier, to show its result again. */
export const recordedOutcome = ({ dailies }, date) => {
  const { timeMs, mistakes, hintsUsed } = recordOf(dailies, date);
  const streak = streakOn(dailies, date);
  return {
    ...ranked({ timeMs, mistakes, hintsUsed }, weekdayBest(dailies, date)),
    verdict: streak ? 'counted' : 'archive',
    streak,
    endedStreak: 0,
  };
};

/** For a game that was failed or abandoned. */
export const settleLoss = (saved, game, puzzle) => ({
  ...withoutGame(saved, game),
  totals: countEnding(saved.totals, puzzle.hardestTechnique, game.state),
  ...MODE_RULES[game.mode].afterLoss(saved, game.ref),
});
