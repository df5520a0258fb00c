// `log` holds the solves by month. Months too old for the charts stay in storage, marked UNREAD.
import { sum } from '../../utils/collections.js';
import { datesEndingOn, monthOf, shiftDate, shiftMonth } from '../../utils/dates.js';

export const UNREAD = null;

const TREND_DAYS = 30;

export const firstTrendMonth = (today) => monthOf(shiftDate(today, 1 - TREND_DAYS));

export const logSolve = (log, solve) => {
  // A clock set far back must not replace a month that was never read. A solve has its own date.
  let month = monthOf(solve.date);
  while (log[month] === UNREAD) month = shiftMonth(month, 1);
  return { ...log, [month]: [...(log[month] ?? []), solve] };
};

/** A hinted solve sets no best time. */
export const bestTimeAfter = (bestTimeMs, { timeMs, hintsUsed }) =>
  hintsUsed ? bestTimeMs : Math.min(bestTimeMs ?? Infinity, timeMs);

/** In the order of play. */
export const loggedSolves = (log) =>
  Object.values(log)
    .flatMap((solves) => solves ?? [])
    .sort((a, b) => a.serial - b.serial);

export const trendOf = (log, mode, today) => {
  const solves = loggedSolves(log).filter((solve) => solve.mode === mode);
  return datesEndingOn(today, TREND_DAYS).map((date) => {
    const times = solves.filter((solve) => solve.date === date).map(({ timeMs }) => timeMs);
    return { date, solved: times.length, averageMs: times.length && sum(times) / times.length };
  });
};
