// A Game is one board in play, as it is saved:
//   id            unique; its solve keeps it
//   mode, ref     which board it is (../modes.js)
//   cells         81 digits, givens included, with 0 for an empty cell
//   notes         for each cell, the mask of its pencil marks
//   struck        for each cell, the mask of digits ruled out by a removed note or by a hint.
//                 A note that was never written rules nothing out.
//   isNoting      whether the keys write notes
//   hintsRead     a { key, page } for each hint that was counted: which it was, and where it was left
//   mistakes      wrong digits entered, which undo does not refund
//   notesUsed     pencil marks written
//   hintsUsed     hints counted
//   elapsedMs     time played
//   history       a group of Moves for each action, which one undo reverts together
//   undone        the groups that redo can bring back
//   state         active, solved, failed or abandoned
//   startedAt     when it was opened first
//   startedOn     the local date of that
//   playedAt      when it changed last
//
// A Move is one change to one cell:
//   cell           0 to 80
//   kind           digit or erase (of `cells`), note (of `notes`) or strike (of `struck`)
//   before, after  the cell's digit or mask
import { bitOf, candidatesOf, digitAt, sizeOf } from '../../engine/candidates.js';
import { CELL_COUNT, CELLS, PEERS } from '../../engine/units.js';
import { sum } from '../../utils/collections.js';
import { correctDigits, withPlacement } from './board.js';

/** Keeps a saved game far below the size that Android can read back. */
export const MAX_HISTORY_MOVES = 3000;

const FIELD_OF_KIND = { digit: 'cells', erase: 'cells', note: 'notes', strike: 'struck' };

export const newGame = ({ mode, ref, puzzle }, { id, now, today }) => ({
  id,
  mode,
  ref,
  cells: puzzle.givens,
  notes: Array(CELL_COUNT).fill(0),
  struck: Array(CELL_COUNT).fill(0),
  isNoting: false,
  hintsRead: [],
  mistakes: 0,
  elapsedMs: 0,
  history: [],
  undone: [],
  state: 'active',
  startedAt: new Date(now).toISOString(),
  startedOn: today,
  playedAt: new Date(now).toISOString(),
  notesUsed: 0,
  hintsUsed: 0,
});

/** Whether it holds a digit or note of the player's. A board that was only looked at does not. */
export const isBegun = (game, { givens }) => game.cells !== givens || game.notes.some(Boolean);

const movesBetween = (game, next) => {
  const changed = (field) =>
    game[field] === next[field] ? [] : CELLS.filter((at) => game[field][at] !== next[field][at]);
  const digitMove = (cell) => {
    const [before, after] = [digitAt(game.cells, cell), digitAt(next.cells, cell)];
    return { cell, kind: after ? 'digit' : 'erase', before, after };
  };
  const maskMoves = (kind, field = FIELD_OF_KIND[kind]) =>
    changed(field).map((cell) => ({
      cell,
      kind,
      before: game[field][cell],
      after: next[field][cell],
    }));
  return [...changed('cells').map(digitMove), ...maskMoves('note'), ...maskMoves('strike')];
};

const newestThatFit = (history) => {
  let moves = sum(history.map((group) => group.length));
  let first = 0;
  while (moves > MAX_HISTORY_MOVES) moves -= history[first++].length;
  return history.slice(first);
};

const marksWritten = ({ kind, before, after }) => (kind === 'note' ? sizeOf(after & ~before) : 0);

/** Makes the change from `game` to `next` one undoable action. With no change, gives `game`. */
const recorded = (game, next) => {
  const group = movesBetween(game, next);
  if (!group.length) return game;
  return {
    ...next,
    history: newestThatFit([...game.history, group]),
    undone: [],
    notesUsed: game.notesUsed + sum(group.map(marksWritten)),
  };
};

const withMarks = (game, cell, notes, struck) => ({
  ...game,
  notes: game.notes.with(cell, notes),
  struck: game.struck.with(cell, struck),
});

const withDigit = (game, cell, digit) => ({
  ...game,
  cells: withPlacement(game.cells, { cell, digit }),
});

/** A wrong digit rules nothing out, so it cannot cost the player a true candidate. */
const candidatesLeft = ({ cells, struck }, puzzle) =>
  candidatesOf(correctDigits(cells, puzzle)).map((mask, cell) => mask & ~struck[cell]);

/** Where a newly struck digit had no note to remove, the cell shows what is left in it instead. */
const withStrikes = (game, puzzle, struck) => {
  const left = candidatesLeft({ cells: game.cells, struck }, puzzle);
  const notes = game.notes.map((written, cell) => {
    const newlyStruck = struck[cell] & ~game.struck[cell];
    return (newlyStruck & ~written ? written | left[cell] : written) & ~newlyStruck;
  });
  return { ...game, notes, struck };
};

/** Rules out what a hint has: `struck` is the game's own, with more in it. */
export const strikeOut = (game, puzzle, struck) =>
  recorded(game, withStrikes(game, puzzle, struck));

/** A hint's placement brings its `struck` along, so that one undo takes back both. */
export const placeDigit = (game, puzzle, { cell, digit, struck }, autoRemoveNotes) => {
  const held = digitAt(game.cells, cell);
  const answer = digitAt(puzzle.solution, cell);
  if (held === digit || held === answer) return game;
  if (digit !== answer) {
    return recorded(game, { ...withDigit(game, cell, digit), mistakes: game.mistakes + 1 });
  }

  const narrowed = struck ? withStrikes(game, puzzle, struck) : game;
  const placed = withMarks(withDigit(narrowed, cell, digit), cell, 0, 0);
  const notes = placed.notes.map((mask, each) =>
    autoRemoveNotes && PEERS[cell].includes(each) ? mask & ~bitOf(digit) : mask,
  );
  const state = placed.cells === puzzle.solution ? 'solved' : game.state;
  return recorded(game, { ...placed, notes, state });
};

/** Removing a note strikes its digit, and writing it again clears the strike. */
export const toggleNote = (game, cell, digit) => {
  if (digitAt(game.cells, cell)) return game;
  const bit = bitOf(digit);
  const struck = game.notes[cell] & bit ? game.struck[cell] | bit : game.struck[cell] & ~bit;
  return recorded(game, withMarks(game, cell, game.notes[cell] ^ bit, struck));
};

/** Takes the digit if there is one, which uncovers the notes; and else the notes and strikes. */
export const eraseCell = (game, puzzle, cell) => {
  if (digitAt(puzzle.givens, cell)) return game;
  const hasDigit = digitAt(game.cells, cell) > 0;
  return recorded(game, hasDigit ? withDigit(game, cell, 0) : withMarks(game, cell, 0, 0));
};

export const fillNotes = (game, puzzle) =>
  recorded(game, { ...game, notes: candidatesLeft(game, puzzle) });

/** The cell that a group of Moves is about, or null if it is about many, as Fill notes is. */
export const cellOfGroup = ([first, ...rest]) =>
  FIELD_OF_KIND[first.kind] === 'cells' || rest.every(({ cell }) => cell === first.cell)
    ? first.cell
    : null;

const shiftGroup = (game, from, to, side) => {
  const group = game[from].at(-1);
  if (!group) return game;
  const fields = { cells: [...game.cells], notes: [...game.notes], struck: [...game.struck] };
  for (const move of group) fields[FIELD_OF_KIND[move.kind]][move.cell] = move[side];
  return {
    ...game,
    ...fields,
    cells: fields.cells.join(''),
    [from]: game[from].slice(0, -1),
    [to]: [...game[to], group],
  };
};

export const undo = (game) => shiftGroup(game, 'history', 'undone', 'before');

export const redo = (game) => shiftGroup(game, 'undone', 'history', 'after');
