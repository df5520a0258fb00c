import { bestTimeAfter } from '../stats/log.js';
import { FREE_MISTAKE_LIMIT, countAttempt, isReached, progressOf } from './levels.js';
import { levelAfter, levelPuzzle, packOf } from './packs.js';

/** A Mode: see ../modes.js. */
export const CAMPAIGN = {
  refPattern: /^p([1-9]|1\d|20)-l([1-9]|1[0-5])$/,
  puzzle: (ref) => levelPuzzle(ref),
  isReached: (ref, { levels }) => isReached(levels, ref),
  isSolved: (ref, { levels }) => progressOf(levels, ref).solved,
  needsPremium: (ref) => packOf(ref).premium,
  next: (ref) => levelAfter(ref),
  freeMistakeLimit: FREE_MISTAKE_LIMIT,
  tier: ({ ref }) => packOf(ref).tier,
  bestTime: ({ levels }, { ref }) => progressOf(levels, ref).bestTimeMs,
  afterSolve: ({ levels }, solve) => ({
    levels: countAttempt(levels, solve.ref, {
      solved: true,
      bestTimeMs: bestTimeAfter(progressOf(levels, solve.ref).bestTimeMs, solve),
    }),
  }),
  afterLoss: ({ levels }, ref) => ({ levels: countAttempt(levels, ref) }),
  hasCredited: ({ levels }, solve) => {
    const { solved, bestTimeMs } = progressOf(levels, solve.ref);
    return solved && bestTimeAfter(bestTimeMs, solve) === bestTimeMs;
  },
};
