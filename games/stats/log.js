// The log holds every Solve since the last Reset, in lists by month.
//
// A Solve:
//   serial            its place, from 1, in the order in which this device learned of its solves
//   id                the id of the game, which is the same on every device
//   mode              daily, campaign or endless
//   ref               the board
//   date              the player's local date when it was solved
//   timeMs            the time played
//   mistakes          wrong digits placed
//   notesUsed         pencil marks written
//   hintsUsed         hints opened
//   hardestTechnique  the board's grade
//   rating            the board's rating, 1 to 100
//   emptyCells        the cells that the player had to fill
import { sum } from '../../utils/collections.js';
import { datesEndingOn, monthOf, shiftDate, shiftMonth } from '../../utils/dates.js';

/** Stands for a month that is in storage but not in memory, as it is too old for the charts. */
export const UNREAD = null;

const TREND_DAYS = 30;

export const firstTrendMonth = (today) => monthOf(shiftDate(today, 1 - TREND_DAYS));

export const logSolves = (log, solves) => {
  const changed = {};
  for (const solve of solves) {
    // Saving an unread month would erase its rows, so the solve goes in the next month that is read.
    let month = monthOf(solve.date);
    while (log[month] === UNREAD) month = shiftMonth(month, 1);
    changed[month] ??= [...(log[month] ?? [])];
    changed[month].push(solve);
  }
  return solves.length ? { ...log, ...changed } : log;
};

export const logSolve = (log, solve) => logSolves(log, [solve]);

/** The shorter of two best times, where null means none yet. */
export const betterTime = (a, b) => (a === null || (b !== null && b < a) ? b : a);

/** A hinted solve sets no best time. */
export const bestTimeAfter = (bestTimeMs, { timeMs, hintsUsed }) =>
  hintsUsed ? bestTimeMs : betterTime(bestTimeMs, timeMs);

/** In order of serial, and each id once. */
export const loggedSolves = (log) => {
  const rows = Object.values(log).flatMap((solves) => solves ?? []);
  const byId = new Map(rows.map((solve) => [solve.id, solve]));
  return [...byId.values()].sort((a, b) => a.serial - b.serial);
};

export const trendOf = (log, mode, today) => {
  const firstMonth = firstTrendMonth(today);
  const solves = loggedSolves(log).filter(
    (solve) => solve.mode === mode && solve.date > firstMonth,
  );
  return datesEndingOn(today, TREND_DAYS).map((date) => {
    const times = solves.filter((solve) => solve.date === date).map(({ timeMs }) => timeMs);
    return { date, solved: times.length, averageMs: times.length && sum(times) / times.length };
  });
};
