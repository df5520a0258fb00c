// `dailies` holds a DailyRecord for each completed date, grouped by month.
import { daysInMonth, monthOf } from '../../utils/dates.js';
import { dailyPuzzle, isPlayableDate } from './schedule.js';

export const recordOf = (dailies, date) => dailies[monthOf(date)]?.[date];

/** The first completion stands for good, whatever the clock does later. */
export const completeDate = (dailies, date, completedOn, timeMs) => {
  if (recordOf(dailies, date)) return dailies;
  const record = {
    puzzleId: dailyPuzzle(date).id,
    status: 'completed',
    completedOn,
    timeMs,
    countsForStreak: completedOn === date,
  };
  const month = monthOf(date);
  return { ...dailies, [month]: { ...dailies[month], [date]: record } };
};

export const monthTally = (dailies, month) => ({
  completed: Object.keys(dailies[month] ?? {}).length,
  total: daysInMonth(month),
});

export const dayStatus = ({ dailies, games }, date, today) => {
  const record = recordOf(dailies, date);
  if (record) return record.countsForStreak ? 'completed' : 'late';
  if (!isPlayableDate(date, today)) return 'future';
  if (games[date]) return 'inProgress';
  return date === today ? 'today' : 'missed';
};
