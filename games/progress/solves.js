// What a solve changes in the saved progress. Live play and recovery from the log share it.
import { countAttempt, progressOf } from '../campaign/levels.js';
import { awardBadges } from '../daily/badges.js';
import { completeDate } from '../daily/records.js';
import { updateStreak } from '../daily/streak.js';
import { depthOf, passStage } from '../endless/stages.js';
import { updateProfile } from '../stats/profile.js';
import { bestTimeAfter, countSolve } from '../stats/totals.js';
import { NOTHING_SAVED } from './saved.js';

const MODE_CHANGES = {
  daily: ({ dailies }, { ref, date, timeMs }) => ({
    dailies: completeDate(dailies, ref, date, timeMs),
  }),
  campaign: ({ levels }, solve) => ({
    levels: countAttempt(levels, solve.ref, {
      solved: true,
      bestTimeMs: bestTimeAfter(progressOf(levels, solve.ref).bestTimeMs, solve),
    }),
  }),
  endless: ({ endless }, { ref }) => ({ endless: passStage(endless, depthOf(ref)) }),
};

/** Completes the date, the level or the stage. */
export const advanceMode = (saved, solve) => ({
  ...saved,
  ...MODE_CHANGES[solve.mode](saved, solve),
});

export const applySolve = (saved, solve, at) => ({
  ...advanceMode(saved, solve),
  totals: countSolve(saved.totals, solve),
  profile: updateProfile(saved.profile, solve, at),
});

/** Brings the streak and the badges into step with the daily records. */
export const withAwards = (saved, at) => ({
  ...saved,
  streak: updateStreak(saved.streak, saved.dailies),
  badges: awardBadges(saved.badges, saved.dailies, at),
});

/** The progress that these solves alone would have made. */
export const replaySolves = (solves, at) =>
  solves.reduce((saved, solve) => applySolve(saved, solve, at), NOTHING_SAVED);
