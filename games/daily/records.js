// `dailies` holds a DailyRecord for each completed date, grouped by month:
//   puzzleId         the date's board
//   status           always `completed`; a date in progress has a saved game instead
//   completedOn      the local date of the solve
//   timeMs           the time that it took
//   countsForStreak  whether it was solved on its own date
//   mistakes         the wrong digits entered; absent from records saved in format 1
//   hintsUsed        the hints taken; absent likewise
import { daysInMonth, monthOf } from '../../utils/dates.js';
import { isBegun } from '../sudoku/game.js';
import { dailyPuzzle, isPlayableDate } from './schedule.js';

export const recordOf = (dailies, date) => dailies[monthOf(date)]?.[date];

/** A completed date's time, mistakes and hints. What its record lacks comes from the log, if read. */
export const scoreOf = ({ dailies, log }, date) => {
  const record = recordOf(dailies, date);
  const { mistakes, hintsUsed } =
    record.hintsUsed === undefined
      ? (log[monthOf(record.completedOn)]?.find(({ ref }) => ref === date) ?? record)
      : record;
  return { timeMs: record.timeMs, mistakes, hintsUsed };
};

/** The first completion stands for good, whatever the clock does later. */
export const completeDate = (dailies, { ref, date, timeMs, mistakes, hintsUsed }) => {
  if (recordOf(dailies, ref)) return dailies;
  const record = {
    puzzleId: dailyPuzzle(ref).id,
    status: 'completed',
    completedOn: date,
    timeMs,
    countsForStreak: date === ref,
    mistakes,
    hintsUsed,
  };
  const month = monthOf(ref);
  return { ...dailies, [month]: { ...dailies[month], [ref]: record } };
};

export const monthTally = (dailies, month) => ({
  completed: Object.keys(dailies[month] ?? {}).length,
  total: daysInMonth(month),
});

/** The date's saved game, unless its board was only looked at. */
export const begunGame = (games, date) =>
  games[date] && isBegun(games[date], dailyPuzzle(date)) ? games[date] : undefined;

export const dayStatus = ({ dailies, games }, date, today) => {
  const record = recordOf(dailies, date);
  if (record) return record.countsForStreak ? 'completed' : 'late';
  if (!isPlayableDate(date, today)) return 'future';
  if (begunGame(games, date)) return 'inProgress';
  return date === today ? 'today' : 'missed';
};
