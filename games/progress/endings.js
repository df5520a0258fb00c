// Turns a finished game into saved progress, and into what the result sheet tells.
import { keyedBy, without } from '../../utils/collections.js';
import { countAttempt, progressOf } from '../campaign/levels.js';
import { recordOf } from '../daily/records.js';
import { currentStreak } from '../daily/streak.js';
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

/** A campaign level has its own best time; the other modes have one each. */
const bestTimeOf = ({ levels, totals }, { mode, ref }) =>
  (mode === 'campaign' ? progressOf(levels, ref) : totals.modes[mode]).bestTimeMs;

const streakVerdict = ({ ref, startedOn }, today) => {
  if (ref === today) return 'counted';
  return startedOn === ref ? 'late' : 'archive';
};

const dailyOutcome = (before, after, game, today) => ({
  verdict: streakVerdict(game, today),
  streakBefore: currentStreak(before.dailies, today),
  streak: currentStreak(after.dailies, today),
  badge: after.badges[before.badges.length]?.month,
});

export const settleSolve = (before, game, puzzle, { now, today }) => {
  const isDaily = game.mode === 'daily';
  const cleared = withoutGame(before, game);
  if (isDaily && recordOf(before.dailies, game.ref)) {
    return { saved: cleared, outcome: { verdict: 'replay' } };
  }

  const at = new Date(now).toISOString();
  const solve = { ...solveOf(game, puzzle, today), serial: nextSerial(before) };
  const logged = { ...cleared, log: logSolve(before.log, solve) };
  const counted = tallySolve(advanceMode(logged, solve), solve, at);
  const saved = isDaily ? withAwards(counted, at) : counted;
  const outcome = {
    isBestTime: bestTimeOf(saved, game) !== bestTimeOf(before, game),
    profileChanges: keyedBy(SCORES, (score) => saved.profile[score] - before.profile[score]),
    ...(isDaily && dailyOutcome(before, saved, game, today)),
  };
  return { saved, outcome };
};

/** For a game that was failed or abandoned. */
export const settleLoss = (saved, game, puzzle) => ({
  ...withoutGame(saved, game),
  totals: countEnding(saved.totals, puzzle.hardestTechnique, game.state),
  levels: game.mode === 'campaign' ? countAttempt(saved.levels, game.ref) : saved.levels,
});
