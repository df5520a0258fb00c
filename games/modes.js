// A ref names one board in any mode: `2027-01-06`, `p3-l7` or `depth-12`.
//
// A Mode holds every rule that differs between daily, campaign and endless play:
//   refPattern                           what its refs look like
//   puzzle(ref, saved)                   the board
//   isReached(ref, saved, today)         whether the player has got as far as this board
//   isSolved(ref, saved)                 whether the board that it now names was ever solved
//   isAhead(ref, today)                  whether an open board must close, as the clock went back
//   needsPremium(ref)                    whether the board is paid for
//   next(ref)                            the board that a solve leads on to, if any
//   freeMistakeLimit                     the mistakes that fail a board without Premium
//   hasHints                             whether the Board offers hints
//   canReplay                            whether a solved board can be played again
//   finalRecord(saved, ref)              a completion that no replay changes, if there is one
//   tier(solve)                          the tier under which Stats counts the solve
//   bestTime(saved, solve)               the best time that the solve has to beat, or null
//   afterSolve(saved, solve)             the saved parts that a solve changes
//   afterLoss(saved, ref)                those that a failed or abandoned game changes
//   hasCredited(saved, solve)            whether afterSolve's changes are there already
//   outcome(before, after, game, today)  what the result sheet tells in this mode alone
import { CAMPAIGN } from './campaign/mode.js';
import { PACKS } from './campaign/packs.js';
import { DAILY } from './daily/mode.js';
import { ENDLESS } from './endless/mode.js';

const USUAL = {
  isSolved: () => false,
  isAhead: () => false,
  needsPremium: () => false,
  next: () => undefined,
  freeMistakeLimit: Infinity,
  hasHints: true,
  canReplay: true,
  finalRecord: () => undefined,
  tier: (solve) => PACKS.find(({ techniqueId }) => techniqueId === solve.hardestTechnique).tier,
  afterLoss: () => ({}),
  outcome: () => ({}),
};

export const MODE_RULES = {
  daily: { ...USUAL, ...DAILY },
  campaign: { ...USUAL, ...CAMPAIGN },
  endless: { ...USUAL, ...ENDLESS },
};

export const MODES = Object.keys(MODE_RULES);

export const modeOf = (ref) => MODES.find((mode) => MODE_RULES[mode].refPattern.test(ref));

const rulesOf = (ref) => MODE_RULES[modeOf(ref)];

export const puzzleOf = (ref, saved) => rulesOf(ref).puzzle(ref, saved);

export const isPremiumLocked = (ref, isPremium) => !isPremium && rulesOf(ref).needsPremium(ref);

export const canOpen = (ref, saved, today, isPremium) =>
  rulesOf(ref).isReached(ref, saved, today) && !isPremiumLocked(ref, isPremium);

/** Solved, and not opened again since. */
export const isFinished = (ref, saved) => !saved.games[ref] && rulesOf(ref).isSolved(ref, saved);

export const refAfter = (ref) => rulesOf(ref).next(ref);

export const mistakeLimitOf = (mode, isPremium) =>
  isPremium ? Infinity : MODE_RULES[mode].freeMistakeLimit;

/** How many more mistakes fail the game without Premium. One begun with it can be past the limit. */
export const freeMistakesLeft = ({ mode, mistakes }) =>
  Math.max(1, MODE_RULES[mode].freeMistakeLimit - mistakes);

/** A daily finished before its date would be complete, and so could never count for the streak. */
export const isAheadOf = ({ mode, ref }, today) => MODE_RULES[mode].isAhead(ref, today);
