// Joins two histories of saved progress: `ours`, on this device, and `theirs`, such as a backup's.
// A merge takes nothing away, and merging the same progress again changes nothing.
import { keyedBy } from '../../utils/collections.js';
import { isSameData } from '../../utils/json.js';
import { hasBadge } from '../daily/badges.js';
import { stageRef } from '../endless/stages.js';
import { MODE_RULES } from '../modes.js';
import { hasPremium } from '../premium/entitlement.js';
import { betterTime, logSolves, loggedSolves } from '../stats/log.js';
import { mergeTotals, solveCounts } from '../stats/totals.js';
import {
  dailyCount,
  keepUnchanged,
  profileAfter,
  recover,
  solvedLevels,
  withoutSolvedGames,
} from './recovery.js';
import { nextSerial } from './solves.js';
import { isInPlay, unfinishedGame } from './unfinishedGames.js';

/** Every key of either table. `choose` settles a key that both have. */
const mergeTables = (ours, theirs, choose) =>
  keepUnchanged(
    ours,
    keyedBy(Object.keys({ ...ours, ...theirs }), (key) =>
      ours[key] && theirs[key] ? choose(ours[key], theirs[key]) : (ours[key] ?? theirs[key]),
    ),
  );

const betterDaily = (ours, theirs) => {
  if (ours.countsForStreak !== theirs.countsForStreak) return ours.countsForStreak ? ours : theirs;
  if (!ours.hintsUsed !== !theirs.hintsUsed) return ours.hintsUsed ? theirs : ours;
  return theirs.timeMs < ours.timeMs ? theirs : ours;
};

const mergeMonth = (ours, theirs) => mergeTables(ours, theirs, betterDaily);

const mergeLevel = (ours, theirs) => ({
  ...ours,
  solved: ours.solved || theirs.solved,
  bestTimeMs: betterTime(ours.bestTimeMs, theirs.bestTimeMs),
  attempts: Math.max(ours.attempts, theirs.attempts),
});

const mergeBadges = (ours, theirs) => [
  ...ours,
  ...theirs.filter(({ month }) => !hasBadge(ours, month)),
];

/** Their run replaces ours if it is as deep, is not one that we have ended, and costs us no board. */
const mergeEndless = (ours, theirs, newSolves) => {
  const [ourRun, theirRun] = [ours.endless, theirs.endless];
  const isFurtherOn =
    (theirRun.runsStarted - ourRun.runsStarted || theirRun.currentDepth - ourRun.currentDepth) > 0;
  const isNew = isFurtherOn || newSolves.some(({ mode }) => mode === 'endless');
  const isOursWorthMore =
    ourRun.runActive &&
    (ourRun.currentDepth > theirRun.currentDepth || isInPlay(ours, stageRef(ourRun.currentDepth)));
  const takesTheirs = isNew && !isOursWorthMore && (theirRun.runActive || !ourRun.runActive);
  return {
    ...(takesTheirs ? theirRun : ourRun),
    bestDepth: Math.max(ourRun.bestDepth, theirRun.bestDepth),
  };
};

/** Their boards fill the gaps, except for a date that only we completed or a stage of another run. */
const mergeGames = (ours, theirs, endless) => {
  const isWanted = (ref) => {
    const { mode } = theirs.games[ref];
    const { finalRecord, isReached } = MODE_RULES[mode];
    const inMergedRun = { games: theirs.games, endless };
    if (finalRecord(ours, ref) && !finalRecord(theirs, ref)) return false;
    if (mode === 'endless' && !(isReached(ref, inMergedRun) && unfinishedGame(inMergedRun, ref)))
      return false;
    return !ours.games[ref] || (isInPlay(theirs, ref) && !isInPlay({ ...ours, endless }, ref));
  };
  const wanted = Object.keys(theirs.games).filter(isWanted);
  return { ...ours.games, ...keyedBy(wanted, (ref) => theirs.games[ref]) };
};

/** Their solves that we lack. A serial belongs to one device, so these are numbered after ours. */
const newSolvesOf = (ours, theirs) => {
  const known = new Set(loggedSolves(ours.log).map(({ id }) => id));
  const firstSerial = nextSerial(ours);
  return loggedSolves(theirs.log)
    .filter(({ id }) => !known.has(id))
    .map((solve, index) => ({ ...solve, serial: firstSerial + index }));
};

/** The scores weigh recent solves most, so the two histories are replayed in order of date. */
const mergeProfile = (ours, theirs, newSolves, at) => {
  if (newSolves.length === 0) return ours.profile;
  const solves = [...loggedSolves(ours.log), ...newSolves];
  solves.sort((a, b) => (a.date > b.date) - (a.date < b.date));
  const profile = ours.profile.lastSerial === 0 ? theirs.profile : profileAfter(solves, at);
  return { ...profile, lastSerial: newSolves.at(-1).serial };
};

/** Our settings and entitlement stay. `ours` must hold its whole log. */
export const mergeProgress = (ours, theirs, now) => {
  const at = new Date(now).toISOString();
  const newSolves = newSolvesOf(ours, theirs);
  // A game of ours that they went on to solve must not hold back what they played after it.
  const oursInPlay = { ...ours, games: withoutSolvedGames(ours, newSolves) };
  const endless = mergeEndless(oursInPlay, theirs, newSolves);
  const seenLessons = [...new Set([...ours.settings.seenLessons, ...theirs.settings.seenLessons])];
  const joined = {
    ...ours,
    settings: { ...ours.settings, seenLessons },
    games: mergeGames(oursInPlay, theirs, endless),
    dailies: mergeTables(ours.dailies, theirs.dailies, mergeMonth),
    streak: { ...ours.streak, best: Math.max(ours.streak.best, theirs.streak.best) },
    badges: mergeBadges(ours.badges, theirs.badges),
    levels: mergeTables(ours.levels, theirs.levels, mergeLevel),
    endless,
    log: logSolves(ours.log, newSolves),
    totals: mergeTotals(ours.totals, theirs.totals),
    profile: mergeProfile(ours, theirs, newSolves, at),
  };
  // Recovery works out the totals, streak and badges of the joined history.
  return keepUnchanged(ours, recover(joined, at));
};

/** How many of each thing a merge added. */
export const additions = (before, after) => ({
  dailies: dailyCount(after) - dailyCount(before),
  levels: solvedLevels(after).length - solvedLevels(before).length,
  badges: after.badges.length - before.badges.length,
  solves: solveCounts(after.totals).modes - solveCounts(before.totals).modes,
  games: Object.keys(after.games).filter(
    (ref) => after.games[ref] !== before.games[ref] && isInPlay(after, ref),
  ).length,
});

/** Makes in `table` the changes that turned `before` into `after`, where `isWanted` agrees. */
const redoChanges = (table, before, after, isWanted = () => true) => {
  const changed = Object.keys({ ...before, ...after }).filter(
    (key) => before[key] !== after[key] && isWanted(key),
  );
  const entries = Object.entries({ ...table, ...keyedBy(changed, (key) => after[key]) });
  return Object.fromEntries(entries.filter(([, value]) => value !== undefined));
};

/** Adds to freshly `loaded` progress the unsaved play that turned `before` into `after`. */
export const withUnsaved = (loaded, before, after, now) => {
  // A board that was only looked at, however long, is behind any that holds a move.
  const timeOn = (ref, saved) => (isInPlay(saved, ref) ? saved.games[ref].elapsedMs : -1);
  const isFurthestHere = (ref) =>
    timeOn(ref, loaded) <= Math.max(timeOn(ref, before), timeOn(ref, after));
  const unlessChangedElsewhere = (part) =>
    (isSameData(loaded[part], before[part]) ? after : loaded)[part];
  const isJustBought = hasPremium(after.entitlement, now) && !hasPremium(before.entitlement, now);
  const ours = {
    ...loaded,
    settings: {
      ...redoChanges(loaded.settings, before.settings, after.settings),
      seenLessons: loaded.settings.seenLessons,
    },
    games: redoChanges(loaded.games, before.games, after.games, isFurthestHere),
    endless: unlessChangedElsewhere('endless'),
    entitlement:
      isJustBought && !loaded.entitlement.lifetime
        ? after.entitlement
        : unlessChangedElsewhere('entitlement'),
  };
  return mergeProgress(ours, { ...after, games: {} }, now);
};
