import { isBoss } from '../games/campaign/levels.js';
import { parseLevelRef } from '../games/campaign/packs.js';
import { isOverdue } from '../games/daily/mode.js';
import { depthOf } from '../games/endless/stages.js';
import { monthOf, yearOf } from '../utils/dates.js';

const WARNING_MINUTES = 15;

const dateTitle = (date, { fullDate, dayAndMonth }, { today, isBrief }) => {
  const withYear = yearOf(date) !== yearOf(today);
  return withYear || isBrief ? dayAndMonth(date, { withYear }) : fullDate(date);
};

const levelTitle = (ref, { t }) =>
  t(isBoss(ref) ? 'board.boss' : 'board.level', parseLevelRef(ref));

const midnightWarning = (game, { t, duration }, { today, minutesLeft }) => {
  if (isOverdue(game, today)) return t('board.dayEnded');
  const isDayEnding = game.ref === today && minutesLeft <= WARNING_MINUTES;
  return isDayEnding && t('board.lastMinutes', { time: duration(minutesLeft) });
};

/**
 * All that the screens show differently for each mode:
 *   title(ref, locale, options)   the Board's title, given `today` and whether it `isBrief`
 *   warning(game, locale, clock)  a line under that title while the board is unsolved, if any
 *   opensLesson                   whether a new technique's lesson opens by itself, or is offered
 *   bestKind(session, locale)     names the boards among which a time is the best
 *   canShare                      whether the result can be shared
 *   nextLabel                     the words for going on to the next board
 *   exit(ref)                     where a solve leads if there is no next board, and its words
 */
export const MODE_VIEWS = {
  daily: {
    title: dateTitle,
    warning: midnightWarning,
    opensLesson: false,
    bestKind: ({ game }, { weekdayName }) => weekdayName(game.ref),
    canShare: true,
    exit: (ref) => ({
      label: 'calendar.title',
      screen: 'Calendar',
      params: { month: monthOf(ref) },
    }),
  },
  campaign: {
    title: levelTitle,
    opensLesson: true,
    bestKind: ({ game }, locale) => levelTitle(game.ref, locale),
    nextLabel: 'result.nextLevel',
    exit: () => ({ label: 'common.done', screen: 'Campaign' }),
  },
  endless: {
    title: (ref, { t }) => t('board.depth', { depth: depthOf(ref) }),
    opensLesson: true,
    bestKind: ({ puzzle }, { t }) => t(`techniques.${puzzle.hardestTechnique}`),
    nextLabel: 'result.nextStage',
  },
};
