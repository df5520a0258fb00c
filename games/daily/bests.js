// Boards get harder through the week, so a daily's time competes only with those of its weekday.
import { range, remembered } from '../../utils/collections.js';
import { weekdayOf } from '../../utils/dates.js';
import { scoreOf } from './records.js';

/** A month's completed dates, in a list for each weekday. */
const datesByWeekday = remembered((records) => {
  const lists = range(7).map(() => []);
  for (const date of Object.keys(records)) lists[weekdayOf(date)].push(date);
  return lists;
});

/** The best unhinted time among the other dates of this date's weekday, or null. */
export const weekdayBest = (saved, date) => {
  const weekday = weekdayOf(date);
  let best = null;
  for (const records of Object.values(saved.dailies)) {
    for (const other of datesByWeekday(records)[weekday]) {
      const isFaster = other !== date && records[other].timeMs < (best ?? Infinity);
      if (isFaster && !scoreOf(saved, other).hintsUsed) best = records[other].timeMs;
    }
  }
  return best;
};
