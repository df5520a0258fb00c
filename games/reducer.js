// The app's state is `{ saved, session }`: what outlives a launch, and the board that is open.
// A move and all that follows from it (record, streak, log, profile) is one transition, so it is
// saved as one. Every action carries a `moment`: `{ now, today, id }`.
import { keyedBy } from '../utils/collections.js';
import { recordOf } from './daily/records.js';
import { endRun, stageRef, startRun } from './endless/stages.js';
import { canOpen, isAheadOf, mistakeLimitOf, modeOf, puzzleOf } from './modes.js';
import { hasPremium, withPurchases } from './premium/entitlement.js';
import { settleLoss, settleSolve } from './progress/endings.js';
import { KEPT_ON_RESET, NOTHING_SAVED } from './progress/saved.js';
import { trimHistories, unfinishedGame } from './progress/unfinishedGames.js';
import { newGame } from './sudoku/game.js';
import { SESSION_INPUTS, newSession } from './sudoku/session.js';

// A glance at a board does not make it a game in progress.
const SHORTEST_SAVED_MS = 1000;

const withSaved = (state, changes) => ({ ...state, saved: { ...state.saved, ...changes } });

const withSettings = (state, changes) =>
  withSaved(state, { settings: { ...state.saved.settings, ...changes } });

const openBoard = (state, { ref, isReplay, moment }) => {
  const { saved } = state;
  if (!canOpen(ref, saved, moment.today, hasPremium(saved.entitlement, moment.now))) {
    return { saved, session: null };
  }
  const mode = modeOf(ref);
  const puzzle = puzzleOf(ref, saved);
  const fresh = newGame({ mode, ref, puzzle }, moment);
  const record = mode === 'daily' && !isReplay && recordOf(saved.dailies, ref);
  const game = record
    ? { ...fresh, cells: puzzle.solution, state: 'solved', elapsedMs: record.timeMs }
    : (unfinishedGame(saved, ref) ?? fresh);
  return {
    saved: { ...saved, games: trimHistories(saved.games, ref) },
    session: newSession(puzzle, game),
  };
};

/** Saves a session whose game has changed, and settles the game if that change ended it. */
const saveSession = (saved, changed, { elapsedMs, moment }) => {
  const game = { ...changed.game, elapsedMs, playedAt: new Date(moment.now).toISOString() };
  const session = { ...changed, game };
  if (game.state === 'active') {
    return { saved: { ...saved, games: { ...saved.games, [game.ref]: game } }, session };
  }
  if (game.state === 'failed') return { saved: settleLoss(saved, game, session.puzzle), session };
  const settled = settleSolve(saved, game, session.puzzle, moment);
  return { saved: settled.saved, session: { ...session, outcome: settled.outcome } };
};

const playInput = (state, action) => {
  const { saved, session } = state;
  if (!session) return state;
  const { now, today } = action.moment;
  if (isAheadOf(session.game, today)) return { saved, session: null };
  const next = SESSION_INPUTS[action.type](session, action, {
    autoRemoveNotes: saved.settings.autoRemoveNotes,
    mistakeLimit: mistakeLimitOf(session.game.mode, hasPremium(saved.entitlement, now)),
  });
  if (next === session) return state;
  return next.game === session.game ? { saved, session: next } : saveSession(saved, next, action);
};

const saveTimePlayed = (state, action) => {
  const game = state.session?.game;
  const isPlaying = game?.id === action.gameId && game.state === 'active';
  return isPlaying && action.elapsedMs >= SHORTEST_SAVED_MS
    ? saveSession(state.saved, state.session, action)
    : state;
};

const abandonStage = ({ saved, session }) => {
  const ref = stageRef(saved.endless.currentDepth);
  const game = saved.games[ref] ?? (session?.game.ref === ref && session.game);
  return {
    saved: game ? settleLoss(saved, { ...game, state: 'abandoned' }, puzzleOf(ref, saved)) : saved,
    session: null,
  };
};

export const SESSION_ACTIONS = Object.keys(SESSION_INPUTS);

const HANDLERS = {
  ...keyedBy(SESSION_ACTIONS, () => playInput),
  openBoard,
  saveTimePlayed,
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
  resetProgress: ({ saved }) => ({
    saved: { ...NOTHING_SAVED, ...keyedBy(KEPT_ON_RESET, (part) => saved[part]) },
    session: null,
  }),
};

export const ACTION_TYPES = Object.keys(HANDLERS);

export const reduce = (state, action) => HANDLERS[action.type](state, action);
