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
import { without } from '../utils/collections.js';
import { endRun, stageRef, startRun } from './endless/stages.js';
import { puzzleOf } from './modes.js';
import {
  withLapseSettled,
  withLapseTold,
  withPurchases,
  withStoreList,
} from './premium/entitlement.js';
import { settleLoss } from './progress/endings.js';
import { PLAY_ACTIONS } from './progress/play.js';
import { WHOLE_SAVE_ACTIONS } from './progress/saved.js';
import { unfinishedGame } from './progress/unfinishedGames.js';
import { isBegun } from './sudoku/game.js';

const withSaved = (state, changes) => ({ ...state, saved: { ...state.saved, ...changes } });

const withSettings = (state, changes) =>
  withSaved(state, { settings: { ...state.saved.settings, ...changes } });

/** Makes an action of a rule that takes the entitlement, the time and the store's purchases. */
const onEntitlement =
  (rule) =>
  (state, { moment, purchases }) => {
    const entitlement = rule(state.saved.entitlement, moment.now, purchases);
    return entitlement === state.saved.entitlement ? state : withSaved(state, { entitlement });
  };

/** Clears the stage's board. One with no move in it was only looked at, and is not a loss. */
const abandonStage = ({ saved }) => {
  const ref = stageRef(saved.endless.currentDepth);
  const game = unfinishedGame(saved, ref);
  const puzzle = puzzleOf(ref, saved);
  const isLoss = game && (isBegun(game, puzzle) || game.mistakes > 0);
  return {
    saved: isLoss
      ? settleLoss(saved, { ...game, state: 'abandoned' }, puzzle)
      : { ...saved, games: without(saved.games, ref) },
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
  addPurchases: onEntitlement(withPurchases),
  takeStoreList: onEntitlement(withStoreList),
  settleLapse: onEntitlement(withLapseSettled),
  markLapseTold: onEntitlement(withLapseTold),
};

export const ACTION_TYPES = Object.keys(HANDLERS);

export const reduce = (state, action) => HANDLERS[action.type](state, action);
