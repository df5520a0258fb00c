import { DATE_PATTERN } from '../../utils/dates.js';
import { completeDate, recordOf } from './records.js';
import { dailyPuzzle, isPlayableDate } from './schedule.js';
import { currentStreak } from './streak.js';

const streakVerdict = ({ ref, startedOn }, today) => {
  if (ref === today) return 'counted';
  return startedOn === ref ? 'late' : 'archive';
};

/** A Mode: see ../modes.js. */
export const DAILY = {
  refPattern: DATE_PATTERN,
  puzzle: (ref) => dailyPuzzle(ref),
  isReached: (ref, _, today) => isPlayableDate(ref, today),
  isAhead: (ref, today) => ref > today,
  finalRecord: ({ dailies }, ref) => recordOf(dailies, ref),
  afterSolve: ({ dailies }, { ref, date, timeMs }) => ({
    dailies: completeDate(dailies, ref, date, timeMs),
  }),
  hasCredited: ({ dailies }, { ref }) => Boolean(recordOf(dailies, ref)),
  outcome: (before, after, game, today) => ({
    verdict: streakVerdict(game, today),
    streakBefore: currentStreak(before.dailies, today),
    streak: currentStreak(after.dailies, today),
    badge: after.badges[before.badges.length]?.month,
  }),
};
