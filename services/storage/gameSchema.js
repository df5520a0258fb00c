// What a stored Game may hold. games/sudoku/game.js says what its fields mean.
import * as v from 'valibot';
import { CELL_COUNT } from '../../engine/units.js';
import { modeOf, puzzleOf } from '../../games/modes.js';
import { holdsGivens } from '../../games/sudoku/board.js';
import { range } from '../../utils/collections.js';
import {
  between,
  count,
  date,
  duration,
  fields,
  flag,
  instant,
  mode,
  ref,
  textThat,
} from './values.js';

const isMask = (value) => typeof value === 'number' && (value & 0b111111111) === value;

const masks = v.custom(
  (list) => Array.isArray(list) && list.length === CELL_COUNT && list.every(isMask),
);
const move = (kinds, value) =>
  v.object({
    cell: between(0, CELL_COUNT - 1),
    kind: v.picklist(kinds),
    before: value,
    after: value,
  });
const moves = v.array(
  v.variant('kind', [
    move(['note', 'strike'], v.custom(isMask)),
    move(['digit', 'erase'], between(0, 9)),
  ]),
);
// With a default, a damaged history costs the player only their undo.
const moveGroups = v.optional(v.array(moves), () => []);

const game = fields({
  id: v.string(),
  mode,
  ref,
  cells: textThat((text) => /^\d{81}$/.test(text)),
  notes: masks,
  struck: v.optional(masks, () => Array(CELL_COUNT).fill(0)),
  isNoting: v.optional(flag, false),
  hintsRead: v.optional(v.array(fields({ key: v.string(), page: count })), () => []),
  mistakes: count,
  elapsedMs: duration,
  history: moveGroups,
  undone: moveGroups,
  state: v.literal('active'),
  startedAt: instant,
  startedOn: date,
  playedAt: instant,
  notesUsed: count,
  hintsUsed: count,
});

const isUnfinishedPlayOf = ({ cells, history, undone }, puzzle) => {
  const { givens } = puzzle;
  const leavesGivens = (group) => group.every(({ cell }) => givens[cell] === '0');
  return (
    holdsGivens(cells, puzzle) &&
    history.every(leavesGivens) &&
    undone.every(leavesGivens) &&
    // Reading `solution` runs the solver, so only a full board is compared with it.
    (cells.includes('0') || cells !== puzzle.solution)
  );
};

// An endless ref names another board in each run. These runs meet every board of any depth.
const RUNS = range(60).map((runsStarted) => ({ endless: { runsStarted } }));

export const gameAt = (id) =>
  v.pipe(
    game,
    v.check(
      (found) =>
        found.ref === id &&
        found.mode === modeOf(id) &&
        RUNS.some((run) => isUnfinishedPlayOf(found, puzzleOf(id, run))),
    ),
  );
