import DAILY_POOL from '../../data/daily.json' with { type: 'json' };
import { daysSinceEpoch } from '../../utils/dates.js';

export const LAUNCH_DATE = '2025-01-01';

// Prime, and so coprime with the pool's size: every board comes up before any repeats.
const STRIDE = 7919;

export const dailyPuzzle = (date) =>
  DAILY_POOL[(daysSinceEpoch(date) * STRIDE) % DAILY_POOL.length];

export const isPlayableDate = (date, today) => date >= LAUNCH_DATE && date <= today;
