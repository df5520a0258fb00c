import { monthTally } from './records.js';

/** Adds a MonthBadge for each newly complete month. A badge is never taken away. */
export const awardBadges = (badges, dailies, earnedAt) => {
  const held = new Set(badges.map(({ month }) => month));
  const earned = Object.keys(dailies).filter((month) => {
    if (held.has(month)) return false;
    const { completed, total } = monthTally(dailies, month);
    return completed === total;
  });
  return earned.length ? [...badges, ...earned.map((month) => ({ month, earnedAt }))] : badges;
};
