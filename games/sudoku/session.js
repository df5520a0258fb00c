// A game together with what the player is doing on it: selection, notes mode, pause and hint.
// Every input returns the same session when it has no effect.
import { findHint } from '../../engine/hints.js';
import { MODE_RULES } from '../modes.js';
import { completeUnitsAt, stepFrom } from './board.js';
import { eraseCell, fillNotes, placeDigit, redo, toggleNote, undo } from './game.js';

export const newSession = (puzzle, game) => ({
  puzzle,
  game,
  selected: null,
  isNoting: false,
  isPaused: false,
  hint: null,
  // The last thing that happened, for sound and animation. Never saved, so a restore is silent.
  event: null,
  outcome: null,
});

const withGame = (session, game, kind, detail) =>
  game === session.game
    ? session
    : { ...session, game, event: { serial: (session.event?.serial ?? 0) + 1, kind, ...detail } };

const place = (session, cell, digit, { autoRemoveNotes, mistakeLimit }) => {
  const { puzzle } = session;
  const game = placeDigit(session.game, puzzle, cell, digit, autoRemoveNotes);
  if (game.mistakes > session.game.mistakes) {
    const state = game.mistakes >= mistakeLimit ? 'failed' : game.state;
    return withGame(session, { ...game, state }, 'mistake', { cell, digit });
  }
  if (game.state === 'solved') return withGame(session, game, 'solved', { cell, digit });
  const units = completeUnitsAt(game.cells, puzzle, cell);
  return withGame(session, game, units.length ? 'unit' : 'place', { cell, digit, units });
};

const erase = (session, cell) =>
  withGame(session, eraseCell(session.game, session.puzzle, cell), 'erase');

const openHint = (session) => {
  const { game, puzzle } = session;
  if (!MODE_RULES[game.mode].hasHints) return session;
  return {
    ...session,
    game: { ...game, hintsUsed: game.hintsUsed + 1 },
    // `shown` counts the steps revealed; none is the nudge.
    hint: { ...findHint(game.cells, puzzle), shown: 0 },
  };
};

const advanceHint = (session, _, rules) => {
  const { wrongCell, steps, shown } = session.hint;
  if (!steps) return erase({ ...session, hint: null, selected: wrongCell }, wrongCell);
  if (shown < steps.length) return { ...session, hint: { steps, shown: shown + 1 } };
  const { cell, digit } = steps.at(-1).placement;
  return place({ ...session, hint: null, selected: cell }, cell, digit, rules);
};

const when = (isAllowed) => (input) => (session, action, rules) =>
  session.game.state === 'active' && isAllowed(session) ? input(session, action, rules) : session;

const anyTime = when(() => true);
const unpaused = when(({ isPaused }) => !isPaused);
const onGrid = when(({ isPaused, hint }) => !isPaused && !hint);
const onCell = when(({ isPaused, hint, selected }) => !isPaused && !hint && selected !== null);
const inHint = when(({ isPaused, hint }) => !isPaused && hint);

/** Each takes the session, the action and `{ autoRemoveNotes, mistakeLimit }`. */
export const SESSION_INPUTS = {
  // Going back to the grid closes a hint: the nudge may have been enough.
  selectCell: unpaused((session, { cell }) => ({ ...session, hint: null, selected: cell })),
  moveSelection: unpaused((session, { rows, columns }) => ({
    ...session,
    hint: null,
    selected: session.selected === null ? 0 : stepFrom(session.selected, rows, columns),
  })),
  switchNoting: onGrid((session) => ({ ...session, isNoting: !session.isNoting })),
  pressDigit: onCell((session, { digit }, rules) =>
    session.isNoting
      ? withGame(session, toggleNote(session.game, session.selected, digit), 'note')
      : place(session, session.selected, digit, rules),
  ),
  erase: onCell((session) => erase(session, session.selected)),
  fillNotes: onGrid((session) =>
    withGame(session, fillNotes(session.game, session.puzzle), 'note'),
  ),
  undo: onGrid((session) => withGame(session, undo(session.game), 'erase')),
  redo: onGrid((session) => withGame(session, redo(session.game), 'note')),
  openHint: onGrid(openHint),
  advanceHint: inHint(advanceHint),
  closeHint: inHint((session) => ({ ...session, hint: null })),
  setPaused: anyTime((session, { isPaused }) => ({ ...session, isPaused })),
};
