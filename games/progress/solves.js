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

const TALLIES = { totals: countSolve, profile: updateProfile };

export const TALLIED_PARTS = Object.keys(TALLIES);

/** Solves are numbered in the order of play, which their dates lose when a clock is set back. */
export const nextSerial = (saved) =>
  Math.max(...TALLIED_PARTS.map((part) => saved[part].lastSerial)) + 1;

/** Counts the solve in each tally that has not counted it yet. */
export const tallySolve = (saved, solve, at) =>
  TALLIED_PARTS.filter((part) => saved[part].lastSerial < solve.serial).reduce(
    (tallied, part) => ({
      ...tallied,
      [part]: { ...TALLIES[part](saved[part], solve, at), lastSerial: solve.serial },
    }),
    saved,
  );

/** Brings the streak and the badges into step with the daily records. */
export const withAwards = (saved, at) => ({
  ...saved,
  streak: updateStreak(saved.streak, saved.dailies),
  badges: awardBadges(saved.badges, saved.dailies, at),
});
