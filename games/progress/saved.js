// The saved progress, `saved`, is all that outlives a launch. Its parts:
//   settings     the theme and language (null follows the device), the switches, the lessons seen
//   games        each unfinished Game (../sudoku/game.js), by ref
//   dailies      a record of each completed date (../daily/records.js), by month and then by date
//   streak       the latest and the longest run of counted dates, and the last date that counted
//   badges       `{ month, earnedAt }` for each month with every date completed
//   levels       `{ solved, bestTimeMs, attempts }` for each campaign level tried, by ref
//   endless      the current and best depth, whether a run is active, and the runs started
//   log          each Solve (../stats/log.js), by month
//   totals       all-time sums by mode, technique and tier, and the serial of the last solve in them
//   profile      the focus, logic and memory scores, and the serial of the last solve in them
//   entitlement  the purchase that lasts longest (../premium/entitlement.js)
import { keyedBy } from '../../utils/collections.js';
import { NO_STREAK } from '../daily/streak.js';
import { NO_RUN } from '../endless/stages.js';
import { canOpen, puzzleOf } from '../modes.js';
import { NO_ENTITLEMENT } from '../premium/entitlement.js';
import { NO_PROFILE } from '../stats/profile.js';
import { NO_TOTALS } from '../stats/totals.js';
import { unfinishedGame } from './unfinishedGames.js';

/** A fresh install. */
export const NOTHING_SAVED = {
  settings: {
    theme: null,
    sound: true,
    haptics: true,
    autoRemoveNotes: true,
    highlight: true,
    guide: false,
    digitFirst: false,
    language: null,
    seenLessons: [],
  },
  games: {},
  dailies: {},
  streak: NO_STREAK,
  badges: [],
  levels: {},
  endless: NO_RUN,
  log: {},
  totals: NO_TOTALS,
  profile: NO_PROFILE,
  entitlement: NO_ENTITLEMENT,
};

export const KEPT_ON_RESET = ['endless', 'entitlement'];

export const afterReset = (saved) => ({
  ...NOTHING_SAVED,
  ...keyedBy(KEPT_ON_RESET, (part) => saved[part]),
});

/** An open board follows its saved game, and closes if that game was ended elsewhere. */
const sessionAfterReplacing = ({ saved: before, session }, saved, today) => {
  if (session?.game.state !== 'active') return session;
  const { ref, playedAt } = session.game;
  if (!canOpen(ref, saved, today, true) || puzzleOf(ref, saved).id !== session.puzzle.id)
    return null;
  const game = unfinishedGame(saved, ref);
  if (!game) return unfinishedGame(before, ref) ? null : session;
  return { ...session, game, hint: game.playedAt === playedAt ? session.hint : null };
};

/** The reducer's actions that replace all that is saved. */
export const WHOLE_SAVE_ACTIONS = {
  resetProgress: ({ saved }) => ({ saved: afterReset(saved), session: null }),
  // For progress from a restored backup or another browser tab.
  replaceSaved: (state, { saved, moment }) => ({
    saved,
    session: sessionAfterReplacing(state, saved, moment.today),
  }),
};
