// How long a board should take this player: a typical player's time, scaled by their own pace.
import { millisecondsInMinute, millisecondsInSecond } from 'date-fns/constants';
import { typicalSeconds } from '../../engine/estimate.js';
import { median } from '../../utils/collections.js';
import { MODE_RULES, puzzleOf } from '../modes.js';
import { loggedSolves } from './log.js';

// Three is the fewest whose median ignores one odd solve. Each solve costs a run of the solver.
const FEWEST_SOLVES = 3;
const MOST_SOLVES = 7;

const MONTHS_OF_RECORDS = 12;

const secondsByGivens = new Map();

const typicalMs = ({ givens }) => {
  if (!secondsByGivens.has(givens)) secondsByGivens.set(givens, typicalSeconds(givens));
  return secondsByGivens.get(givens) * millisecondsInSecond;
};

/**
 * The first solve of each board lately played, oldest first. The daily records reach further back
 * than the log in memory. An endless stage is left out, as its ref names another board in each run.
 */
const firstSolves = ({ log, dailies }) => {
  const logged = new Map();
  for (const solve of loggedSolves(log)) {
    if (MODE_RULES[solve.mode].canReplay && !logged.has(solve.ref)) logged.set(solve.ref, solve);
  }
  const older = Object.keys(dailies)
    .sort()
    .slice(-MONTHS_OF_RECORDS)
    .flatMap((month) =>
      Object.keys(dailies[month])
        .filter((ref) => !logged.has(ref))
        .sort()
        .map((ref) => ({ ...dailies[month][ref], ref })),
    );
  return [...older, ...logged.values()];
};

/** The latest unhinted solves. For a board that is solved already, those that came before it. */
const paceSetters = (saved, ref) => {
  const solves = firstSolves(saved);
  const own = solves.findIndex((solve) => solve.ref === ref);
  return (own < 0 ? solves : solves.slice(0, own))
    .filter(({ hintsUsed }) => hintsUsed === 0)
    .slice(-MOST_SOLVES);
};

/** A job for each solver run behind the pace. Run one at a time, they leave `estimateOf` quick. */
export const paceJobs = (saved, ref) =>
  paceSetters(saved, ref).map((solve) => () => typicalMs(puzzleOf(solve.ref, saved)));

/** `{ minutes, isOwnPace }` for the board `puzzle`, which `ref` names. */
export const estimateOf = (saved, ref, puzzle) => {
  const solves = paceSetters(saved, ref);
  const isOwnPace = solves.length >= FEWEST_SOLVES;
  const pace = isOwnPace
    ? median(solves.map((solve) => solve.timeMs / typicalMs(puzzleOf(solve.ref, saved))))
    : 1;
  const minutes = Math.max(1, Math.round((pace * typicalMs(puzzle)) / millisecondsInMinute));
  return { minutes, isOwnPace };
};

/** The whole minutes by which a solve beat its estimate: below 0 if it took longer. */
export const minutesSaved = (estimate, timeMs) =>
  Math.trunc(estimate.minutes - timeMs / millisecondsInMinute);
