// The kinds of value that schemas.js builds its records from.
import * as v from 'valibot';
import { TECHNIQUE_IDS } from '../../engine/ladder.js';
import { MODES } from '../../games/modes.js';
import { keyedBy } from '../../utils/collections.js';
import { DATE_PATTERN, isDate } from '../../utils/dates.js';

// Beyond any lifetime of play, and small enough that sums and products stay exact.
const MAX_COUNT = 2 ** 30;
const MAX_MS = 2 ** 42;

const isBetween = (value, low, high) => Number.isInteger(value) && value >= low && value <= high;
export const isCount = (value) => isBetween(value, 0, MAX_COUNT);
export const isDuration = (value) => isBetween(value, 0, MAX_MS);
export const isMonth = (text) => DATE_PATTERN.test(`${text}-01`);

// Unlike `v.object`, this keeps fields that it does not know, which a later release may have added.
export const fields = v.looseObject;
export const each = (keys, schema) => fields(keyedBy(keys, () => schema));
export const between = (low, high) => v.custom((value) => isBetween(value, low, high));
export const textThat = (isValid) =>
  v.custom((value) => typeof value === 'string' && isValid(value));

/** Checks each field against the others. A failure names its field, so that the rest can be kept. */
export const checkFields = (isPossible) =>
  v.rawCheck(({ dataset: { typed, value }, addIssue }) => {
    if (!typed) return;
    for (const key in value) if (!isPossible(value, key)) addIssue({ path: [{ key }] });
  });

export const flag = v.boolean();
export const count = v.custom(isCount);
export const ordinal = between(1, MAX_COUNT);
export const duration = v.custom(isDuration);
export const bestTime = v.nullable(duration);
export const date = v.custom(isDate);
export const instant = textThat(
  (text) => isDate(text.slice(0, 10)) && !Number.isNaN(Date.parse(text)),
);
export const technique = v.picklist(TECHNIQUE_IDS);
export const mode = v.picklist(MODES);
export const ref = textThat((text) => text.length < `depth-${MAX_COUNT}`.length);
