// The shape of each stored record. docs/storage.md says what the fields mean.
import * as v from 'valibot';
import { TECHNIQUE_IDS } from '../../engine/ladder.js';
import { CELL_COUNT } from '../../engine/units.js';
import { TIERS } from '../../games/campaign/packs.js';
import { MODES, modeOf } from '../../games/modes.js';
import { SCORES } from '../../games/stats/profile.js';
import { TIME_BANDS } from '../../games/stats/totals.js';
import { keyedBy } from '../../utils/collections.js';
import { DATE_PATTERN, monthOf } from '../../utils/dates.js';

const between = (low, high) =>
  v.custom((value) => Number.isInteger(value) && value >= low && value <= high);
const textThat = (isValid) => v.custom((value) => typeof value === 'string' && isValid(value));
const listOf = (item, length) => v.pipe(v.array(item), v.length(length));
const each = (keys, schema) => v.object(keyedBy(keys, () => schema));

// Valibot's own `record` would take an array for an empty record.
const tableOf = (key, value) =>
  v.pipe(
    v.custom((input) => !Array.isArray(input)),
    v.record(key, value),
  );

const count = between(0, Infinity);
const flag = v.boolean();
const mask = between(0, 0b111111111);
const date = textThat((text) => DATE_PATTERN.test(text));
const month = textThat((text) => DATE_PATTERN.test(`${text}-01`));
const instant = textThat((text) => !Number.isNaN(Date.parse(text)));
const technique = v.picklist(TECHNIQUE_IDS);
const mode = v.picklist(MODES);
const hasRefOfItsMode = v.check((record) => modeOf(record.ref) === record.mode);

const move = (kind, value) =>
  v.object({ cell: between(0, CELL_COUNT - 1), kind, before: value, after: value });
const moveGroups = v.array(
  v.array(
    v.variant('kind', [
      move(v.picklist(['note', 'strike']), mask),
      move(v.picklist(['digit', 'erase']), between(0, 9)),
    ]),
  ),
);

const game = v.pipe(
  v.object({
    id: v.string(),
    mode,
    ref: v.string(),
    cells: textThat((text) => /^\d{81}$/.test(text)),
    notes: listOf(mask, CELL_COUNT),
    struck: v.optional(listOf(mask, CELL_COUNT), () => Array(CELL_COUNT).fill(0)),
    isNoting: v.optional(flag, false),
    lastHint: v.optional(v.nullable(v.object({ key: v.string(), page: count })), null),
    mistakes: count,
    elapsedMs: count,
    history: moveGroups,
    undone: moveGroups,
    state: v.literal('active'),
    startedAt: instant,
    startedOn: date,
    playedAt: instant,
    notesUsed: count,
    hintsUsed: count,
  }),
  hasRefOfItsMode,
);

const dailyRecords = tableOf(
  date,
  v.object({
    puzzleId: v.string(),
    status: v.literal('completed'),
    completedOn: date,
    timeMs: count,
    countsForStreak: flag,
    mistakes: v.optional(count),
    hintsUsed: v.optional(count),
  }),
);

const SOLVE = {
  serial: between(1, Infinity),
  id: v.string(),
  mode,
  ref: v.string(),
  date,
  timeMs: count,
  mistakes: count,
  notesUsed: count,
  hintsUsed: count,
  hardestTechnique: technique,
  rating: between(1, 100),
  emptyCells: between(1, CELL_COUNT),
};
const SOLVE_COLUMNS = Object.keys(SOLVE);

const solveRows = v.array(
  v.pipe(
    v.tuple(Object.values(SOLVE)),
    v.transform((row) => Object.fromEntries(SOLVE_COLUMNS.map((name, at) => [name, row[at]]))),
    hasRefOfItsMode,
  ),
);

/**
 * One entry for each part of the saved progress. A part with `isAt` is split over many keys, and
 * that checks a record against the id in its key. `toStored` is the inverse of a schema's transform.
 */
export const PARTS = {
  settings: {
    schema: v.object({
      theme: v.nullable(v.string()),
      sound: flag,
      haptics: flag,
      autoRemoveNotes: flag,
      highlight: flag,
      guide: flag,
      digitFirst: v.optional(flag, false),
      language: v.nullable(v.string()),
      seenLessons: v.array(technique),
    }),
  },
  games: { schema: game, isAt: (id, { ref }) => ref === id },
  dailies: {
    schema: dailyRecords,
    isAt: (id, records) =>
      v.is(month, id) && Object.keys(records).every((at) => monthOf(at) === id),
  },
  streak: { schema: v.object({ current: count, best: count, lastStreakDate: v.nullable(date) }) },
  badges: { schema: v.array(v.object({ month, earnedAt: instant })) },
  levels: {
    schema: tableOf(
      textThat((ref) => modeOf(ref) === 'campaign'),
      v.object({ solved: flag, bestTimeMs: v.nullable(count), attempts: count }),
    ),
  },
  endless: {
    schema: v.object({
      currentDepth: between(1, Infinity),
      bestDepth: count,
      runActive: flag,
      runsStarted: count,
    }),
  },
  log: {
    schema: solveRows,
    isAt: (id) => v.is(month, id),
    // As rows, ten years of solves take half the room.
    toStored: (solves) => solves.map((solve) => SOLVE_COLUMNS.map((name) => solve[name])),
  },
  totals: {
    schema: v.object({
      modes: each(
        MODES,
        v.object({ solved: count, timeMs: count, bestTimeMs: v.nullable(count), mistakes: count }),
      ),
      techniques: each(
        TECHNIQUE_IDS,
        v.object({
          solved: count,
          failed: count,
          abandoned: count,
          bestTimeMs: v.optional(v.nullable(count), null),
        }),
      ),
      tiers: each(TIERS, listOf(count, TIME_BANDS.length)),
      lastSerial: count,
    }),
  },
  profile: {
    schema: v.object({
      ...each(SCORES, between(0, 100)).entries,
      updatedAt: v.nullable(instant),
      lastSerial: count,
    }),
  },
  entitlement: {
    schema: v.object({
      premium: flag,
      productId: v.nullable(v.string()),
      expiresAt: v.nullable(instant),
      lifetime: flag,
      lastVerifiedAt: v.nullable(instant),
      standing: v.optional(v.picklist(['held', 'ended', 'lapsed']), 'held'),
    }),
  },
};

/** Writes that belong together: a key, and its new text or null to remove it. */
export const JOURNAL = { schema: v.array(v.tuple([v.string(), v.nullable(v.string())])) };
