// `dailies` holds a DailyRecord for each completed date, grouped by month:
//   puzzleId         the date's board
//   status           always `completed`; a date in progress has a saved game instead
//   completedOn      the local date of the solve
//   timeMs           the time that it took
//   countsForStreak  whether it was solved on its own date
//   mistakes         the wrong digits entered; recovery adds it from the log where it is absent
//   hintsUsed        the hints taken; likewise
import { daysInMonth, monthOf } from '../../utils/dates.js';
import { isBegun } from '../sudoku/game.js';
import { dailyPuzzle, isPlayableDate } from './schedule.js';

export const recordOf = (dailies, date) => dailies[monthOf(date)]?.[date];

/** The first completion stands, whatever the clock does later. A solve adds only what it lacks. */
export const completeDate = (dailies, { ref, date, timeMs, mistakes, hintsUsed }) => {
  const record = {
    puzzleId: dailyPuzzle(ref).id,
    status: 'completed',
    completedOn: date,
    timeMs,
    countsForStreak: date === ref,
    mistakes,
    hintsUsed,
    ...recordOf(dailies, ref),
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
