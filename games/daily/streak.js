import { remembered } from '../../utils/collections.js';
import { dayOfMonth, daysSinceEpoch } from '../../utils/dates.js';

export const NO_STREAK = { current: 0, best: 0, lastStreakDate: null };

/** Joins each run to the one before it where no day lies between them. */
const joined = (runs) => {
  const whole = [];
  for (const run of runs) {
    const follows = whole.at(-1)?.lastDay === run.firstDay - 1;
    whole.push(follows ? { ...run, firstDay: whole.pop().firstDay } : run);
  }
  return whole;
};

// A launch works this out for every month played, so it parses only the dates at each run's ends.
const runsInMonth = remembered((records) => {
  const dates = Object.keys(records)
    .filter((date) => records[date].countsForStreak)
    .sort();
  const days = dates.map(dayOfMonth);
  const firstDates = dates.filter((_, at) => days[at - 1] !== days[at] - 1);
  const lastDates = dates.filter((_, at) => days[at + 1] !== days[at] + 1);
  return lastDates.map((lastDate, run) => ({
    firstDay: daysSinceEpoch(firstDates[run]),
    lastDay: daysSinceEpoch(lastDate),
    lastDate,
  }));
});

/** The runs of consecutive counted dates, oldest first. */
const runsOf = remembered((dailies) =>
  joined(
    Object.keys(dailies)
      .sort()
      .flatMap((month) => runsInMonth(dailies[month])),
  ),
);

const lengthOf = (run) => (run ? run.lastDay - run.firstDay + 1 : 0);

const runThrough = (dailies, day) =>
  runsOf(dailies).find(({ firstDay, lastDay }) => firstDay <= day && day <= lastDay);

/** The run through today, else yesterday, else tomorrow: a player who flew west is ahead. */
export const currentStreak = (dailies, today) => {
  const day = daysSinceEpoch(today);
  return lengthOf(
    runThrough(dailies, day) ?? runThrough(dailies, day - 1) ?? runThrough(dailies, day + 1),
  );
};

/** The streak as it stood at the end of a date: 0 if that date did not count. */
export const streakOn = (dailies, date) => {
  const day = daysSinceEpoch(date);
  const run = runThrough(dailies, day);
  return lengthOf(run && { ...run, lastDay: day });
};

const nextMultiple = (step, count) => (Math.floor(count / step) + 1) * step;

/** The milestones are a week, a month, and every hundred days and every year. */
export const nextMilestone = (streak) =>
  [7, 30].find((days) => days > streak) ??
  Math.min(nextMultiple(100, streak), nextMultiple(365, streak));

export const isMilestone = (streak) => nextMilestone(streak - 1) === streak;

/** The Streak to store. It never depends on the clock, so show `currentStreak`, not its `current`. */
export const updateStreak = (streak, dailies) => {
  const runs = runsOf(dailies);
  return {
    current: lengthOf(runs.at(-1)),
    best: Math.max(streak.best, ...runs.map(lengthOf)),
    lastStreakDate: runs.at(-1)?.lastDate ?? null,
  };
};
