// What each stored record may hold: its shape, and the values that could really come from play.
// games/progress/saved.js says what the parts mean.
import * as v from 'valibot';
import { TECHNIQUE_IDS } from '../../engine/ladder.js';
import { CELL_COUNT } from '../../engine/units.js';
import { TIERS } from '../../games/campaign/packs.js';
import { LAUNCH_DATE, isPlayableDate } from '../../games/daily/schedule.js';
import { MODES, modeOf, puzzleOf } from '../../games/modes.js';
import { SCORES } from '../../games/stats/profile.js';
import { TIME_BANDS, solveCounts } from '../../games/stats/totals.js';
import { keyedBy, range } from '../../utils/collections.js';
import { monthOf } from '../../utils/dates.js';
import {
  bestTime,
  between,
  checkFields,
  count,
  date,
  duration,
  each,
  fields,
  flag,
  instant,
  isDate,
  isMask,
  isMonth,
  mode,
  ordinal,
  ref,
  tableOf,
  technique,
  textThat,
} from './values.js';

export const settings = fields({
  theme: v.nullable(v.string()),
  sound: flag,
  haptics: flag,
  autoRemoveNotes: flag,
  highlight: flag,
  guide: flag,
  digitFirst: v.optional(flag, false),
  language: v.nullable(v.string()),
  seenLessons: v.array(technique),
});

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
  lastHint: v.optional(v.nullable(fields({ key: v.string(), page: count })), null),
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

const CELLS = range(CELL_COUNT);

const isUnfinishedPlayOf = ({ cells, history, undone }, puzzle) => {
  const isOpen = (cell) => puzzle.givens[cell] === '0';
  return (
    CELLS.every((cell) => isOpen(cell) || cells[cell] === puzzle.givens[cell]) &&
    [...history, ...undone].flat().every(({ cell }) => isOpen(cell)) &&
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

const dailyRecords = tableOf(
  date,
  fields({
    puzzleId: v.string(),
    status: v.literal('completed'),
    completedOn: date,
    timeMs: duration,
    countsForStreak: flag,
    mistakes: v.optional(count),
    hintsUsed: v.optional(count),
  }),
);

export const dailiesOf = (month) =>
  v.pipe(
    dailyRecords,
    v.check(() => isMonth(month)),
    checkFields((records, day) => {
      const { completedOn, countsForStreak } = records[day];
      return (
        monthOf(day) === month &&
        isPlayableDate(day, completedOn) &&
        countsForStreak === (completedOn === day)
      );
    }),
  );

export const streak = fields({ current: count, best: count, lastStreakDate: v.nullable(date) });

export const badges = v.pipe(
  v.array(
    fields({
      month: textThat((month) => isMonth(month) && month >= monthOf(LAUNCH_DATE)),
      earnedAt: instant,
    }),
  ),
  v.checkItems(
    (badge, index, all) => all.findIndex(({ month }) => month === badge.month) === index,
  ),
);

export const levels = tableOf(
  textThat((text) => modeOf(text) === 'campaign'),
  fields({ solved: flag, bestTimeMs: bestTime, attempts: count }),
);

export const endless = v.pipe(
  fields({
    currentDepth: ordinal,
    bestDepth: count,
    runActive: flag,
    runsStarted: count,
  }),
  v.forward(
    v.check(({ currentDepth, bestDepth }) => currentDepth <= Math.max(1, bestDepth)),
    ['currentDepth'],
  ),
);

// A Solve is stored as a row of these columns, which takes half the room of an object.
const SOLVE = {
  serial: ordinal,
  id: v.string(),
  mode,
  ref,
  date,
  timeMs: duration,
  mistakes: count,
  notesUsed: count,
  hintsUsed: count,
  hardestTechnique: technique,
  rating: between(1, 100),
  emptyCells: between(1, CELL_COUNT),
};
const COLUMNS = Object.keys(SOLVE);

export const toRows = (solves) => solves.map((solve) => COLUMNS.map((name) => solve[name]));

const solveRows = v.array(
  v.pipe(
    v.tuple(Object.values(SOLVE)),
    v.transform((row) => Object.fromEntries(COLUMNS.map((name, at) => [name, row[at]]))),
  ),
);

export const logOf = (month) =>
  v.pipe(
    solveRows,
    v.check(() => isMonth(month)),
    v.checkItems(
      (solve) =>
        monthOf(solve.date) <= month &&
        solve.mode === modeOf(solve.ref) &&
        (solve.mode !== 'daily' || (isDate(solve.ref) && isPlayableDate(solve.ref, solve.date))),
    ),
  );

export const totals = v.pipe(
  fields({
    modes: each(
      MODES,
      fields({ solved: count, timeMs: duration, bestTimeMs: bestTime, mistakes: count }),
    ),
    techniques: each(
      TECHNIQUE_IDS,
      fields({
        solved: count,
        failed: count,
        abandoned: count,
        bestTimeMs: v.optional(bestTime, null),
      }),
    ),
    tiers: each(TIERS, v.pipe(v.array(count), v.length(TIME_BANDS.length))),
    lastSerial: count,
  }),
  // Each solve has its own serial, so no table can count more solves than that.
  checkFields((found, table) => (solveCounts(found)[table] ?? 0) <= found.lastSerial),
);

export const profile = fields({
  ...keyedBy(SCORES, () => between(0, 100)),
  updatedAt: v.nullable(instant),
  lastSerial: count,
});

export const entitlement = fields({
  premium: flag,
  productId: v.nullable(v.string()),
  expiresAt: v.nullable(instant),
  lifetime: flag,
  lastVerifiedAt: v.nullable(instant),
  standing: v.optional(v.picklist(['held', 'ended', 'lapsed']), 'held'),
});

export const journal = v.array(v.tuple([v.string(), v.nullable(v.string())]));
