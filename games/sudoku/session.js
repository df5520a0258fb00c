// A Session is the open board, with what the player is doing on it. Only its game is saved.
//   puzzle       the board's givens, solution and grade
//   game         the Game (game.js)
//   selected     a cell, or null
//   litDigit     the digit last selected or placed, or 0. It stays lit while empty cells are tried.
//   chosenDigit  the key that taps on cells write with digit first, or 0
//   tappedAtMs   the time played at the tap that selected or chose, or null once that was used
//   isPaused     whether the board is hidden and its timer stopped
//   hint         the open Hint (engine/hints.js) with the `page` shown, or null
//   event        the last move, for sound, touch, speech and animation; or null
//     serial       counts the events, so that each is answered once
//     kind         place, unit, solved, mistake, noteOn, noteOff, erase, fill, strike, undo or redo
//     cell, digit  where and what, if the move was about one cell
//     units        those that a digit completed
//     count        how many candidates a hint struck
//     struckCells  where it struck them
//   outcome      once solved, what the result sheet tells (../progress/endings.js); else null
import { bitOf, digitAt } from '../../engine/candidates.js';
import { findHint, struckAfter } from '../../engine/hints.js';
import { MODE_RULES } from '../modes.js';
import { completeUnitsAt, digitsLeft, stepFrom } from './board.js';
import {
  cellOfGroup,
  eraseCell,
  fillNotes,
  placeDigit,
  redo,
  strikeOut,
  toggleNote,
  undo,
} from './game.js';
import { lastPageOf, patternsShown, startReading, turnToPage } from './hintReading.js';

/** A second tap within this time is a thumb that bounced, not a change of mind. */
export const BOUNCE_MS = 400;

const NO_SELECTION = { selected: null, litDigit: 0, chosenDigit: 0, tappedAtMs: null };

export const newSession = (puzzle, game) => ({
  puzzle,
  game,
  ...NO_SELECTION,
  isPaused: false,
  hint: null,
  event: null,
  outcome: null,
});

const select = (session, cell) => ({
  ...session,
  hint: null,
  selected: cell,
  litDigit: digitAt(session.game.cells, cell) || session.litDigit,
  tappedAtMs: null,
});

/** The cell that a move was about becomes the selected one. */
const afterMove = (session, game, kind, detail = {}) => {
  if (game === session.game) return session;
  const event = { serial: (session.event?.serial ?? 0) + 1, kind, cell: null, ...detail };
  const moved = { ...session, game, event, hint: null, tappedAtMs: null };
  return event.cell === null ? moved : select(moved, event.cell);
};

const place = (session, placement, { autoRemoveNotes, mistakeLimit }) => {
  const { puzzle } = session;
  const { cell, digit } = placement;
  const game = placeDigit(session.game, puzzle, placement, autoRemoveNotes);
  if (game.mistakes > session.game.mistakes) {
    const state = game.mistakes >= mistakeLimit ? 'failed' : game.state;
    return afterMove(session, { ...game, state }, 'mistake', { cell, digit });
  }
  if (game.state === 'solved') return afterMove(session, game, 'solved', { cell, digit });
  const units = completeUnitsAt(game.cells, puzzle, cell);
  // A digit that is used up is let go, as one more tap with it could only be a mistake.
  const isUsedUp = session.chosenDigit > 0 && digitsLeft(game.cells, puzzle)[digit - 1] === 0;
  const next = isUsedUp ? { ...session, chosenDigit: 0 } : session;
  return afterMove(next, game, units.length ? 'unit' : 'place', { cell, digit, units });
};

const note = (session, cell, digit) => {
  const game = toggleNote(session.game, cell, digit);
  const kind = game.notes[cell] & bitOf(digit) ? 'noteOn' : 'noteOff';
  return afterMove(session, game, kind, { cell, digit });
};

const write = (session, { cell, digit, asNote }, rules) =>
  asNote || session.game.isNoting
    ? note(session, cell, digit)
    : place(session, { cell, digit }, rules);

const erase = (session, cell) =>
  afterMove(session, eraseCell(session.game, session.puzzle, cell), 'erase', { cell });

const retrace = (session, kind, shift, groups) =>
  groups.length
    ? afterMove(session, shift(session.game), kind, { cell: cellOfGroup(groups.at(-1)) })
    : session;

/** Tapping again what was selected, with no move in between, lets go of it. */
const isLettingGo = ({ tappedAtMs }, elapsedMs) =>
  tappedAtMs !== null && elapsedMs - tappedAtMs > BOUNCE_MS;

const selectCell = (session, { cell, asNote, elapsedMs }, rules) => {
  if (rules.digitFirst && session.chosenDigit) {
    if (digitAt(session.game.cells, cell)) return select(session, cell);
    return write(session, { cell, digit: session.chosenDigit, asNote }, rules);
  }
  return cell === session.selected && isLettingGo(session, elapsedMs)
    ? { ...session, ...NO_SELECTION }
    : { ...select(session, cell), tappedAtMs: elapsedMs };
};

const chooseDigit = (session, { digit, elapsedMs }) =>
  digit === session.chosenDigit && isLettingGo(session, elapsedMs)
    ? { ...session, ...NO_SELECTION }
    : { ...session, chosenDigit: digit, tappedAtMs: elapsedMs };

const pressDigit = (session, action, rules) => {
  if (rules.digitFirst && !action.asNote) return chooseDigit(session, action);
  if (session.selected === null) return { ...session, litDigit: action.digit, chosenDigit: 0 };
  return write(session, { ...action, cell: session.selected }, rules);
};

const openHint = (session) => {
  const { game, puzzle } = session;
  if (!MODE_RULES[game.mode].hasHints) return session;
  const reading = startReading(game, findHint(game.cells, puzzle, game.struck));
  // The hint hides the pad, so no digit stays chosen where the player cannot see it.
  return { ...session, ...reading, chosenDigit: 0, tappedAtMs: null };
};

/** What the last page offers: to mend a slip, or to place the digit. */
const applyHint = (session, rules) => {
  const { game, puzzle } = session;
  const { wrongCell, struckCell, steps } = session.hint;
  if (wrongCell !== undefined) return erase(session, wrongCell);
  if (!steps) return note(session, struckCell, digitAt(puzzle.solution, struckCell));
  return place(
    session,
    { ...steps.at(-1).placement, struck: struckAfter(game.struck, steps) },
    rules,
  );
};

const turnHint = (session, pages) => ({
  ...session,
  ...turnToPage(session.game, session.hint, session.hint.page + pages),
});

/** The old selection goes, so that the eye falls on what was struck. */
const keepHint = (session) => {
  const { game, puzzle, hint } = session;
  const patterns = patternsShown(hint);
  if (!patterns.length) return session;
  const eliminations = patterns.flatMap((pattern) => pattern.eliminations);
  const struck = strikeOut(game, puzzle, struckAfter(game.struck, patterns));
  return afterMove({ ...session, ...NO_SELECTION }, struck, 'strike', {
    count: eliminations.length,
    struckCells: [...new Set(eliminations.map(({ cell }) => cell))],
  });
};

const when = (isAllowed) => (input) => (session, action, rules) =>
  session.game.state === 'active' && isAllowed(session) ? input(session, action, rules) : session;

const anyTime = when(() => true);
const unpaused = when(({ isPaused }) => !isPaused);
const onGrid = when(({ isPaused, hint }) => !isPaused && !hint);
const onCell = when(({ isPaused, hint, selected }) => !isPaused && !hint && selected !== null);
const inHint = when(({ isPaused, hint }) => !isPaused && hint);

/**
 * Each takes the session, the action and `{ autoRemoveNotes, digitFirst, mistakeLimit }`, and gives
 * the same session when it has no effect.
 */
export const SESSION_INPUTS = {
  selectCell: unpaused(selectCell),
  moveSelection: unpaused((session, { rows, columns }) =>
    select(session, session.selected === null ? 0 : stepFrom(session.selected, rows, columns)),
  ),
  // Closes the hint if one is open, and else clears the selection.
  dismiss: unpaused((session) => ({
    ...session,
    ...(session.hint ? { hint: null } : NO_SELECTION),
  })),
  switchNoting: onGrid((session) => ({
    ...session,
    game: { ...session.game, isNoting: !session.game.isNoting },
    tappedAtMs: null,
  })),
  pressDigit: onGrid(pressDigit),
  erase: onCell((session) => erase(session, session.selected)),
  fillNotes: onGrid((session) =>
    afterMove(session, fillNotes(session.game, session.puzzle), 'fill'),
  ),
  undo: onGrid((session) => retrace(session, 'undo', undo, session.game.history)),
  redo: onGrid((session) => retrace(session, 'redo', redo, session.game.undone)),
  openHint: onGrid(openHint),
  advanceHint: inHint((session, _, rules) =>
    session.hint.page < lastPageOf(session.hint) ? turnHint(session, 1) : applyHint(session, rules),
  ),
  turnHintBack: inHint((session) => turnHint(session, -1)),
  keepHint: inHint(keepHint),
  setPaused: anyTime((session, { isPaused }) => ({ ...session, isPaused })),
};
