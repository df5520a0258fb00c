import { daysSinceEpoch } from '../../utils/dates.js';

export const NO_STREAK = { current: 0, best: 0, lastStreakDate: null };

/** Records never change in place, so what is worked out from them once stays true. */
const remembered = (workOut) => {
  const known = new WeakMap();
  return (records) => {
    if (!known.has(records)) known.set(records, workOut(records));
    return known.get(records);
  };
};

/** Joins each run to the one before it where no day lies between them. */
const joined = (runs) => {
  const whole = [];
  for (const run of runs) {
    const follows = whole.at(-1)?.lastDay === run.firstDay - 1;
    whole.push(follows ? { ...run, firstDay: whole.pop().firstDay } : run);
  }
  return whole;
};

const runsInMonth = remembered((records) =>
  joined(
    Object.keys(records)
      .filter((date) => records[date].countsForStreak)
      .sort()
      .map((date) => {
        const day = daysSinceEpoch(date);
        return { firstDay: day, lastDay: day, lastDate: date };
      }),
  ),
);

/** The runs of consecutive counted dates, oldest first. */
const runsOf = remembered((dailies) =>
  joined(
    Object.keys(dailies)
      .sort()
      .flatMap((month) => runsInMonth(dailies[month])),
  ),
);

const lengthOf = (run) => (run ? run.lastDay - run.firstDay + 1 : 0);

/** The run through today, else yesterday, else tomorrow: a player who flew west is ahead. */
export const currentStreak = (dailies, today) => {
  const runThrough = (day) =>
    runsOf(dailies).find(({ firstDay, lastDay }) => firstDay <= day && day <= lastDay);
  const day = daysSinceEpoch(today);
  return lengthOf(runThrough(day) ?? runThrough(day - 1) ?? runThrough(day + 1));
};

/** The Streak to store. It never depends on the clock, so show `currentStreak`, not its `current`. */
export const updateStreak = (streak, dailies) => {
  const runs = runsOf(dailies);
  return {
    current: lengthOf(runs.at(-1)),
    best: Math.max(streak.best, ...runs.map(lengthOf)),
    lastStreakDate: runs.at(-1)?.lastDate ?? null,
  };
};
