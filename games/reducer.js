// The app's state:
//   saved    all that outlives a launch (progress/saved.js)
//   session  the board that is open (sudoku/session.js), or null
//
// Every action carries a `moment`, so that no rule reads the clock:
//   now      milliseconds since 1970
//   today    the player's local date
//   id       a new unique id, for a game that the action may start
//
// A move and all that follows from it (record, streak, log, profile) is one transition, so it is
// saved as one.
import { endRun, stageRef, startRun } from './endless/stages.js';
import { puzzleOf } from './modes.js';
import { withPurchases } from './premium/entitlement.js';
import { settleLoss } from './progress/endings.js';
import { PLAY_ACTIONS } from './progress/play.js';
import { WHOLE_SAVE_ACTIONS } from './progress/saved.js';

const withSaved = (state, changes) => ({ ...state, saved: { ...state.saved, ...changes } });

const withSettings = (state, changes) =>
  withSaved(state, { settings: { ...state.saved.settings, ...changes } });

const abandonStage = ({ saved, session }) => {
  const ref = stageRef(saved.endless.currentDepth);
  const game = saved.games[ref] ?? (session?.game.ref === ref && session.game);
  return {
    saved: game ? settleLoss(saved, { ...game, state: 'abandoned' }, puzzleOf(ref, saved)) : saved,
    session: null,
  };
};

const HANDLERS = {
  ...PLAY_ACTIONS,
  ...WHOLE_SAVE_ACTIONS,
  abandonStage,
  startRun: (state) => withSaved(state, { endless: startRun(state.saved.endless) }),
  endRun: (state) => withSaved(abandonStage(state), { endless: endRun(state.saved.endless) }),
  changeSettings: (state, { changes }) => withSettings(state, changes),
  markLessonSeen: (state, { technique }) => {
    const { seenLessons } = state.saved.settings;
    if (seenLessons.includes(technique)) return state;
    return withSettings(state, { seenLessons: [...seenLessons, technique] });
  },
  addPurchases: (state, { purchases, moment }) =>
    withSaved(state, {
      entitlement: withPurchases(state.saved.entitlement, purchases, moment.now),
    }),
};

export const ACTION_TYPES = Object.keys(HANDLERS);

export const reduce = (state, action) => HANDLERS[action.type](state, action);
