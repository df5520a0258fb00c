import { isBoss } from '../games/campaign/levels.js';
import { parseLevelRef } from '../games/campaign/packs.js';
import { depthOf } from '../games/endless/stages.js';
import { monthOf } from '../utils/dates.js';

/**
 * All that the screens show differently for each mode:
 *   title(ref, locale)  the Board's title
 *   opensLesson         whether a new technique's lesson opens over the board, or is only offered
 *   nextLabel           the words for going on to the next board
 *   exit(ref)           where a solve leads when there is no next board, and the words for that
 */
export const MODE_VIEWS = {
  daily: {
    title: (ref, { fullDate }) => fullDate(ref),
    opensLesson: false,
    exit: (ref) => ({
      label: 'result.toCalendar',
      screen: 'Calendar',
      params: { month: monthOf(ref) },
    }),
  },
  campaign: {
    title: (ref, { t }) => t(isBoss(ref) ? 'board.boss' : 'board.level', parseLevelRef(ref)),
    opensLesson: true,
    nextLabel: 'result.nextLevel',
    exit: () => ({ label: 'common.done', screen: 'Campaign' }),
  },
  endless: {
    title: (ref, { t }) => t('board.depth', { depth: depthOf(ref) }),
    opensLesson: true,
    nextLabel: 'result.nextStage',
  },
};
