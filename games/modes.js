// A ref names one board in any mode: `2027-01-06`, `p3-l7` or `depth-12`.
import { DATE_PATTERN } from '../utils/dates.js';
import { FREE_MISTAKE_LIMIT, isReached } from './campaign/levels.js';
import { levelAfter, levelPuzzle, packOf } from './campaign/packs.js';
import { dailyPuzzle, isPlayableDate } from './daily/schedule.js';
import { FREE_DEPTH, depthOf, stagePuzzle, stageRef } from './endless/stages.js';

const RULES = {
  daily: {
    refPattern: DATE_PATTERN,
    puzzle: dailyPuzzle,
    isReached: (ref, _, today) => isPlayableDate(ref, today),
    needsPremium: () => false,
    next: () => undefined,
  },
  campaign: {
    refPattern: /^p([1-9]|1\d|20)-l([1-9]|1[0-5])$/,
    puzzle: levelPuzzle,
    isReached: (ref, { levels }) => isReached(levels, ref),
    needsPremium: (ref) => packOf(ref).premium,
    next: levelAfter,
  },
  endless: {
    refPattern: /^depth-[1-9]\d*$/,
    puzzle: (ref, { endless }) => stagePuzzle(depthOf(ref), endless),
    isReached: (ref, { endless }) => endless.runActive && depthOf(ref) === endless.currentDepth,
    needsPremium: (ref) => depthOf(ref) > FREE_DEPTH,
    next: (ref) => stageRef(depthOf(ref) + 1),
  },
};

export const MODES = Object.keys(RULES);

export const modeOf = (ref) => MODES.find((mode) => RULES[mode].refPattern.test(ref));

const rulesOf = (ref) => RULES[modeOf(ref)];

export const puzzleOf = (ref, saved) => rulesOf(ref).puzzle(ref, saved);

export const needsPremium = (ref) => rulesOf(ref).needsPremium(ref);

export const canOpen = (ref, saved, today, isPremium) =>
  rulesOf(ref).isReached(ref, saved, today) && (isPremium || !needsPremium(ref));

/** The board that a solve leads on to, if there is one. */
export const refAfter = (ref) => rulesOf(ref).next(ref);

export const mistakeLimitOf = (mode, isPremium) =>
  mode === 'campaign' && !isPremium ? FREE_MISTAKE_LIMIT : Infinity;

/** The date can go back under an open daily. Finishing it early would spend its streak day. */
export const isAheadOf = ({ mode, ref }, today) => mode === 'daily' && ref > today;
