import { puzzleAt, ratingsOf } from '../../data/boards.js';
import { daysSinceEpoch } from '../../utils/dates.js';

export const LAUNCH_DATE = '2025-01-01';

// Prime, and so coprime with the pool's size: every board comes up before any repeats.
const STRIDE = 7919;

export const dailyPuzzle = (date) => {
  const index = (daysSinceEpoch(date) * STRIDE) % ratingsOf('daily').length;
  return puzzleAt('daily', index, `d${index}`);
};

export const isPlayableDate = (date, today) => date >= LAUNCH_DATE && date <= today;
