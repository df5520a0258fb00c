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

export const hasBadge = (badges, month) => badges.some((badge) => badge.month === month);

/**
 * `{ month, isNew }` for each badge, latest month first. One whose month was finished today is new,
 * and leads the rest. The records say which: a badge that was rebuilt has lost its `earnedAt`.
 */
export const badgesInOrder = ({ badges, dailies }, today) =>
  badges
    .map(({ month }) => ({
      month,
      isNew: Object.values(dailies[month] ?? {}).some(({ completedOn }) => completedOn === today),
    }))
    .sort((a, b) => b.isNew - a.isNew || (a.month < b.month ? 1 : -1));
