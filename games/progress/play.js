// The reducer's actions on the open board: opening it, playing on it and saving what that changed.
import { keyedBy } from '../../utils/collections.js';
import { MODE_RULES, canOpen, isAheadOf, mistakeLimitOf, modeOf, puzzleOf } from '../modes.js';
import { hasPremium, playsAsPremium } from '../premium/entitlement.js';
import { isBegun, newGame } from '../sudoku/game.js';
import { SESSION_INPUTS, newSession } from '../sudoku/session.js';
import { settleLoss, settleSolve } from './endings.js';
import { trimHistories, unfinishedGame } from './unfinishedGames.js';

// A board that is left at once is not worth a saved game.
const SHORTEST_SAVED_MS = 1000;

/** A completed date shows its solution, unless a replay is asked for or under way. */
const gameToOpen = (saved, { ref, isReplay, moment }, puzzle) => {
  const mode = modeOf(ref);
  const fresh = newGame({ mode, ref, puzzle }, moment);
  const game = unfinishedGame(saved, ref) ?? fresh;
  const record = !isReplay && !isBegun(game, puzzle) && MODE_RULES[mode].finalRecord(saved, ref);
  return record
    ? { ...fresh, cells: puzzle.solution, state: 'solved', elapsedMs: record.timeMs }
    : game;
};

const openBoard = ({ saved }, action) => {
  const { ref, moment } = action;
  if (!canOpen(ref, saved, moment.today, hasPremium(saved.entitlement, moment.now))) {
    return { saved, session: null };
  }
  const puzzle = puzzleOf(ref, saved);
  return {
    saved: { ...saved, games: trimHistories(saved.games, ref) },
    session: newSession(puzzle, gameToOpen(saved, action, puzzle)),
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
    digitFirst: saved.settings.digitFirst,
    mistakeLimit: mistakeLimitOf(session.game.mode, playsAsPremium(saved.entitlement, now)),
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

export const PLAY_ACTIONS = {
  ...keyedBy(Object.keys(SESSION_INPUTS), () => playInput),
  openBoard,
  saveTimePlayed,
};
