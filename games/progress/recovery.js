// The parts of the saved progress overlap: the log repeats what the daily records, levels and totals
// say, and the other way round. So what one part has lost can be worked out from the others.
import { keyedBy, sum } from '../../utils/collections.js';
import { isSameData } from '../../utils/json.js';
import { NO_STREAK } from '../daily/streak.js';
import { MODE_RULES, modeOf, puzzleOf } from '../modes.js';
import { bestTimeAfter, loggedSolves } from '../stats/log.js';
import { NO_PROFILE, targetTimeMs, updateProfile } from '../stats/profile.js';
import { NO_TOTALS, countSolve, mergeTotals, solveCounts } from '../stats/totals.js';
import { advanceMode, withAwards } from './solves.js';

export const dailyCount = ({ dailies }) =>
  sum(Object.values(dailies).map((records) => Object.keys(records).length));

export const solvedLevels = ({ levels }) => Object.keys(levels).filter((ref) => levels[ref].solved);

const isCredited = (saved, solve) => MODE_RULES[solve.mode].hasCredited(saved, solve);

/** A row that no other part confirms must at least describe the board that it names. */
const believedSolves = (saved) =>
  loggedSolves(saved.log).filter(
    (solve) => isCredited(saved, solve) || puzzleOf(solve.ref, saved).rating === solve.rating,
  );

/** Completes each date, level and stage that the log has and its own record lacks. */
const creditSolves = (saved, solves) =>
  solves.reduce(
    (next, solve) => (isCredited(next, solve) ? next : advanceMode(next, solve)),
    saved,
  );

/** A level has had at least as many attempts as solves. */
const recountLevels = ({ levels }, solves) => {
  const logged = keyedBy(Object.keys(levels), () => 0);
  for (const { ref } of solves) if (ref in logged) logged[ref] += 1;
  return keyedBy(Object.keys(levels), (ref) => ({
    ...levels[ref],
    attempts: Math.max(levels[ref].attempts, logged[ref]),
  }));
};

/** As much as the totals need of each completed date and solved level that the log has lost. */
const unloggedSolves = (saved, solves) => {
  const logged = new Set(solves.map(({ ref }) => ref));
  const dates = Object.values(saved.dailies).flatMap(Object.entries);
  const levels = solvedLevels(saved).map((ref) => {
    const timeMs = saved.levels[ref].bestTimeMs;
    return [ref, timeMs === null ? {} : { timeMs, hintsUsed: 0 }];
  });
  return [...dates, ...levels]
    .filter(([ref]) => !logged.has(ref))
    .map(([ref, known]) => {
      const { hardestTechnique, rating } = puzzleOf(ref, saved);
      // A solve that may have had a hint must set no best time.
      const { timeMs = targetTimeMs(rating), mistakes = 0, hintsUsed = 1 } = known;
      return { mode: modeOf(ref), ref, hardestTechnique, timeMs, mistakes, hintsUsed };
    });
};

/** Counts from nothing, so that no solve counts twice, and keeps any stored figure that is better. */
const recountTotals = (saved, solves) => {
  const counted = [...solves, ...unloggedSolves(saved, solves)].reduce(countSolve, NO_TOTALS);
  const totals = mergeTotals(saved.totals, counted);
  const serials = [totals.lastSerial, saved.profile.lastSerial, solves.at(-1)?.serial ?? 0];
  return { ...totals, lastSerial: Math.max(...serials, ...Object.values(solveCounts(totals))) };
};

export const profileAfter = (solves, at) =>
  solves.reduce((profile, solve) => updateProfile(profile, solve, at), NO_PROFILE);

const recountProfile = ({ profile }, solves, at) =>
  solves.at(-1)?.serial > profile.lastSerial ? profileAfter(solves, at) : profile;

export const withoutSolvedGames = ({ games }, solves) => {
  const solvedIds = new Set(solves.map(({ id }) => id));
  const unsolved = Object.keys(games).filter((ref) => !solvedIds.has(games[ref].id));
  return unsolved.length === Object.keys(games).length
    ? games
    : keyedBy(unsolved, (ref) => games[ref]);
};

/** A best streak that the daily records do not show stands only if enough of them are missing. */
const recountAwards = (saved, at) => {
  const { solved } = saved.totals.modes.daily;
  const isBestPossible = solved > dailyCount(saved) && solved >= saved.streak.best;
  const { streak, badges } = withAwards(
    isBestPossible ? saved : { ...saved, streak: NO_STREAK },
    at,
  );
  return { streak: { ...saved.streak, ...streak }, badges };
};

/** Gives back each part of `before` that `after` only copies, so that it is not stored again. */
export const keepUnchanged = (before, after) =>
  keyedBy(Object.keys(after), (part) =>
    isSameData(before[part], after[part]) ? before[part] : after[part],
  );

/** Whether the parts agree. It is quick, and needs only the recent months of the log. */
export const isConsistent = (saved) => {
  const { totals, profile } = saved;
  const solves = believedSolves(saved);
  const isCounted = (solve) => {
    const { bestTimeMs } = totals.techniques[solve.hardestTechnique];
    return solve.serial <= totals.lastSerial && bestTimeAfter(bestTimeMs, solve) === bestTimeMs;
  };
  const { streak, badges } = recountAwards(saved);
  return (
    solves.every((solve) => isCredited(saved, solve) && isCounted(solve)) &&
    profile.lastSerial === totals.lastSerial &&
    totals.modes.daily.solved >= dailyCount(saved) &&
    totals.modes.campaign.solved >= solvedLevels(saved).length &&
    withoutSolvedGames(saved, solves) === saved.games &&
    isSameData(streak, saved.streak) &&
    badges === saved.badges
  );
};

/** Makes the parts agree again. It needs the whole log. */
export const recover = (saved, at) => {
  const solves = believedSolves(saved);
  const credited = creditSolves(saved, solves);
  const totals = recountTotals(credited, solves);
  const counted = {
    ...credited,
    games: withoutSolvedGames(credited, solves),
    levels: recountLevels(credited, solves),
    totals,
    profile: { ...recountProfile(credited, solves, at), lastSerial: totals.lastSerial },
  };
  return keepUnchanged(saved, { ...counted, ...recountAwards(counted, at) });
};
