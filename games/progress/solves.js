// What a solve changes in the saved progress. Live play and recovery from the log share it.
import { awardBadges } from '../daily/badges.js';
import { updateStreak } from '../daily/streak.js';
import { MODE_RULES } from '../modes.js';
import { updateProfile } from '../stats/profile.js';
import { countSolve } from '../stats/totals.js';

/** Completes the date, the level or the stage. */
export const advanceMode = (saved, solve) => ({
  ...saved,
  ...MODE_RULES[solve.mode].afterSolve(saved, solve),
});

/** Solves are numbered because their dates are out of order once a clock has been set back. */
export const nextSerial = ({ totals }) => totals.lastSerial + 1;

/** Counts the solve in the totals and the profile. */
export const tallySolve = (saved, solve, at) => ({
  ...saved,
  totals: { ...countSolve(saved.totals, solve), lastSerial: solve.serial },
  profile: {
    ...saved.profile,
    ...updateProfile(saved.profile, solve, at),
    lastSerial: solve.serial,
  },
});

/** Works out the streak and the badges from the daily records. */
export const withAwards = (saved, at) => ({
  ...saved,
  streak: updateStreak(saved.streak, saved.dailies),
  badges: awardBadges(saved.badges, saved.dailies, at),
});
