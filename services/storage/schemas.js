// What each stored record may hold: its shape, and the values that could really come from play.
// games/progress/saved.js says what the parts mean. A game's schema is in gameSchema.js.
import * as v from 'valibot';
import { TECHNIQUE_IDS } from '../../engine/ladder.js';
import { CELL_COUNT } from '../../engine/units.js';
import { TIERS } from '../../games/campaign/packs.js';
import { LAUNCH_DATE, isPlayableDate } from '../../games/daily/schedule.js';
import { MODES, modeOf } from '../../games/modes.js';
import { SCORES } from '../../games/stats/profile.js';
import { TIME_BANDS, solveCounts } from '../../games/stats/totals.js';
import { keyedBy } from '../../utils/collections.js';
import { isDate, monthOf } from '../../utils/dates.js';
import { isTable } from '../../utils/json.js';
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
  isCount,
  isDuration,
  isMonth,
  mode,
  ordinal,
  ref,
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

// A launch checks thousands of these, and a plain function is much faster than an object schema.
const isDailyRecord = (record, day) =>
  record?.status === 'completed' &&
  typeof record.puzzleId === 'string' &&
  isDuration(record.timeMs) &&
  (record.mistakes === undefined || isCount(record.mistakes)) &&
  (record.hintsUsed === undefined || isCount(record.hintsUsed)) &&
  record.countsForStreak === (record.completedOn === day) &&
  (record.countsForStreak || (isDate(record.completedOn) && record.completedOn > day));

const isDailyMonth = (month) => isMonth(month) && month >= monthOf(LAUNCH_DATE);

export const dailiesOf = (month) =>
  v.pipe(
    v.custom((records) => isTable(records) && isDailyMonth(month)),
    checkFields(
      (records, day) => day.startsWith(month) && isDate(day) && isDailyRecord(records[day], day),
    ),
  );

export const streak = fields({ current: count, best: count, lastStreakDate: v.nullable(date) });

export const badges = v.pipe(
  v.array(fields({ month: textThat(isDailyMonth), earnedAt: instant })),
  v.checkItems(
    (badge, index, all) => all.findIndex(({ month }) => month === badge.month) === index,
  ),
);

export const levels = v.pipe(
  // Valibot's `record` alone would take an array for an empty table.
  v.custom(isTable),
  v.record(
    textThat((text) => modeOf(text) === 'campaign'),
    fields({ solved: flag, bestTimeMs: bestTime, attempts: count }),
  ),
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
