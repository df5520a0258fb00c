// One board in play. Each player action becomes a group of Moves, which undo reverts together.
import { bitOf, candidatesOf, digitAt, sizeOf } from '../../engine/candidates.js';
import { CELL_COUNT, PEERS } from '../../engine/units.js';
import { sum } from '../../utils/collections.js';
import { correctDigits } from './board.js';

/** Keeps a saved game far below the size that Android can read back. */
export const MAX_HISTORY_MOVES = 3000;

export const newGame = ({ mode, ref, puzzle }, { id, now, today }) => ({
  id,
  mode,
  ref,
  cells: puzzle.givens,
  notes: Array(CELL_COUNT).fill(0),
  struck: Array(CELL_COUNT).fill(0),
  isNoting: false,
  lastHint: null,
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
export const isBegun = (game, { givens }) =>
  game.cells !== givens || game.notes.some(Boolean) || game.struck.some(Boolean);

const applyMoves = (game, moves, side) => {
  const cells = [...game.cells];
  const notes = [...game.notes];
  for (const move of moves) (move.kind === 'note' ? notes : cells)[move.cell] = move[side];
  return { ...game, cells: cells.join(''), notes };
};

const newestThatFit = (history) => {
  let moves = sum(history.map((group) => group.length));
  let first = 0;
  while (moves > MAX_HISTORY_MOVES) moves -= history[first++].length;
  return history.slice(first);
};

const marksWritten = ({ kind, before, after }) => (kind === 'note' ? sizeOf(after & ~before) : 0);

/** Returns the same game when the moves would change nothing. */
const perform = (game, moves) => {
  const group = moves.filter(({ before, after }) => before !== after);
  if (!group.length) return game;
  return {
    ...applyMoves(game, group, 'after'),
    history: newestThatFit([...game.history, group]),
    undone: [],
    notesUsed: game.notesUsed + sum(group.map(marksWritten)),
  };
};

const noteMove = (game, cell, after) => ({ cell, kind: 'note', before: game.notes[cell], after });

export const placeDigit = (game, puzzle, cell, digit, autoRemoveNotes) => {
  const held = digitAt(game.cells, cell);
  const answer = digitAt(puzzle.solution, cell);
  if (held === digit || held === answer) return game;

  const move = { cell, kind: 'digit', before: held, after: digit };
  if (digit !== answer) return { ...perform(game, [move]), mistakes: game.mistakes + 1 };

  const peers = autoRemoveNotes ? PEERS[cell] : [];
  const placed = perform(game, [
    move,
    noteMove(game, cell, 0),
    ...peers.map((peer) => noteMove(game, peer, game.notes[peer] & ~bitOf(digit))),
  ]);
  return placed.cells === puzzle.solution ? { ...placed, state: 'solved' } : placed;
};

export const toggleNote = (game, cell, digit) =>
  digitAt(game.cells, cell)
    ? game
    : perform(game, [noteMove(game, cell, game.notes[cell] ^ bitOf(digit))]);

/** Takes the digit if there is one, which uncovers any notes beneath it, and else the notes. */
export const eraseCell = (game, puzzle, cell) => {
  if (digitAt(puzzle.givens, cell)) return game;
  const held = digitAt(game.cells, cell);
  return perform(game, [
    held ? { cell, kind: 'erase', before: held, after: 0 } : noteMove(game, cell, 0),
  ]);
};

/** A wrong digit rules nothing out, so it cannot cost the player a true candidate. */
export const fillNotes = (game, puzzle) =>
  perform(
    game,
    candidatesOf(correctDigits(game.cells, puzzle)).map((mask, cell) => noteMove(game, cell, mask)),
  );

const shiftGroup = (game, from, to, side) => {
  const group = game[from].at(-1);
  if (!group) return game;
  return {
    ...applyMoves(game, group, side),
    [from]: game[from].slice(0, -1),
    [to]: [...game[to], group],
  };
};

export const undo = (game) => shiftGroup(game, 'history', 'undone', 'before');

export const redo = (game) => shiftGroup(game, 'undone', 'history', 'after');
