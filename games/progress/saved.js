import { keyedBy } from '../../utils/collections.js';
import { NO_STREAK } from '../daily/streak.js';
import { NO_RUN } from '../endless/stages.js';
import { NO_ENTITLEMENT } from '../premium/entitlement.js';
import { NO_PROFILE } from '../stats/profile.js';
import { NO_TOTALS } from '../stats/totals.js';

/** Everything that outlives a launch, as it is on a fresh install. */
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

/** The reducer's actions that replace all that is saved. */
export const WHOLE_SAVE_ACTIONS = {
  resetProgress: ({ saved }) => ({
    saved: { ...NOTHING_SAVED, ...keyedBy(KEPT_ON_RESET, (part) => saved[part]) },
    session: null,
  }),
};
