// Boards get harder through the week, so a daily's time competes only with those of its weekday.
import { range, remembered } from '../../utils/collections.js';
import { weekdayOf } from '../../utils/dates.js';
import { recordOf } from './records.js';

/** A month's completed dates, in a list for each weekday. */
const datesByWeekday = remembered((records) => {
  const lists = range(7).map(() => []);
  for (const date of Object.keys(records)) lists[weekdayOf(date)].push(date);
  return lists;
});

/** The best unhinted time on this date's weekday from before it was completed, or null. */
export const weekdayBest = (dailies, date) => {
  const weekday = weekdayOf(date);
  const own = recordOf(dailies, date);
  let best = null;
  for (const records of Object.values(dailies)) {
    for (const other of datesByWeekday(records)[weekday]) {
      const { completedOn, hintsUsed, timeMs } = records[other];
      const competes = hintsUsed === 0 && (!own || completedOn < own.completedOn);
      if (competes && timeMs < (best ?? Infinity)) best = timeMs;
    }
  }
  return best;
};
