// The unfinished games, by ref.
import { puzzleOf } from '../modes.js';
import { holdsGivens } from '../sudoku/board.js';
import { isBegun } from '../sudoku/game.js';

export const BOARDS_WITH_UNDO = 8;

const hasHistory = ({ history, undone }) => history.length + undone.length > 0;

/** Makes room for one more board's undo history. Older boards keep their digits and notes. */
export const trimHistories = (games, openedRef) => {
  const stale = Object.values(games)
    .filter((game) => game.ref !== openedRef && hasHistory(game))
    .sort((a, b) => Date.parse(b.playedAt) - Date.parse(a.playedAt))
    .slice(BOARDS_WITH_UNDO - 1);
  if (!stale.length) return games;
  const trimmed = stale.map((game) => [game.ref, { ...game, history: [], undone: [] }]);
  return { ...games, ...Object.fromEntries(trimmed) };
};

/** The saved game, unless it is of another puzzle: an endless ref outlives its run. */
export const unfinishedGame = (saved, ref) => {
  const game = saved.games[ref];
  return game && holdsGivens(game.cells, puzzleOf(ref, saved)) ? game : undefined;
};

/** Whether the board has a saved game with a digit or note in it. */
export const isInPlay = (saved, ref) => {
  const game = unfinishedGame(saved, ref);
  return Boolean(game) && isBegun(game, puzzleOf(ref, saved));
};
