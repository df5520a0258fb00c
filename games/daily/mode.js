import { DATE_PATTERN, monthOf, shiftDate } from '../../utils/dates.js';
import { hasBadge } from './badges.js';
import { weekdayBest } from './bests.js';
import { completeDate, recordOf } from './records.js';
import { dailyPuzzle, isPlayableDate } from './schedule.js';
import { currentStreak, streakOn } from './streak.js';

/** Whether a daily game was opened on its own date, and that date has since ended. */
export const isOverdue = ({ ref, startedOn }, today) => startedOn === ref && ref < today;

const outcome = (before, after, game, today) => {
  const { dailies } = after;
  const month = monthOf(game.ref);
  const isLate = isOverdue(game, today);
  const hasEndedStreak =
    isLate && game.ref === shiftDate(today, -1) && !currentStreak(dailies, today);
  const uncounted = isLate ? 'late' : 'archive';
  return {
    verdict: game.ref === today ? 'counted' : uncounted,
    streak: game.ref === today ? currentStreak(dailies, today) : 0,
    endedStreak: hasEndedStreak ? streakOn(dailies, shiftDate(game.ref, -1)) : 0,
    badge: hasBadge(after.badges, month) && !hasBadge(before.badges, month) ? month : undefined,
  };
};

/** A Mode: see ../modes.js. */
export const DAILY = {
  refPattern: DATE_PATTERN,
  puzzle: (ref) => dailyPuzzle(ref),
  isReached: (ref, _, today) => isPlayableDate(ref, today),
  isSolved: (ref, { dailies }) => Boolean(recordOf(dailies, ref)),
  isAhead: (ref, today) => ref > today,
  finalRecord: ({ dailies }, ref) => recordOf(dailies, ref),
  bestTime: ({ dailies }, { ref }) => weekdayBest(dailies, ref),
  afterSolve: ({ dailies }, solve) => ({ dailies: completeDate(dailies, solve) }),
  hasCredited: ({ dailies }, { ref }) => recordOf(dailies, ref)?.hintsUsed !== undefined,
  outcome,
};
