// How saved progress becomes keys and text, and back. A record is the JSON `{ version, data }`.
// A Write is `[key, text]`, or `[key, null]` to remove the key.
import { safeParse } from 'valibot';
import { NOTHING_SAVED } from '../../games/progress/saved.js';
import { gameAt } from './gameSchema.js';
import * as schemas from './schemas.js';

// The Format of each part of the saved progress:
//   upgrades  pure functions: the first takes version 1's data to version 2's, and so on
//   schema    what the latest version may hold, for a part with one record
//   schemaAt  the same for a part with many records, as a function of the id in the key
//   toStored  turns a value into data, where the two differ
export const PARTS = {
  settings: { upgrades: [], schema: schemas.settings },
  games: { upgrades: [], schemaAt: gameAt },
  dailies: { upgrades: [], schemaAt: schemas.dailiesOf },
  streak: { upgrades: [], schema: schemas.streak },
  badges: { upgrades: [], schema: schemas.badges },
  levels: { upgrades: [], schema: schemas.levels },
  endless: { upgrades: [], schema: schemas.endless },
  log: { upgrades: [], schemaAt: schemas.logOf, toStored: schemas.toRows },
  totals: { upgrades: [], schema: schemas.totals },
  profile: { upgrades: [], schema: schemas.profile },
  entitlement: { upgrades: [], schema: schemas.entitlement },
};

/** The Format of a list of Writes that the next launch must make. */
export const JOURNAL = { upgrades: [], schema: schemas.journal };

export const KEY_PREFIX = 'sudoku/';
export const JOURNAL_KEY = `${KEY_PREFIX}journal`;
export const ASIDE_PREFIX = `${KEY_PREFIX}aside/`;

export const keyOf = (part, id) => (id ? `${KEY_PREFIX}${part}/${id}` : KEY_PREFIX + part);

const KEY_PATTERN = new RegExp(
  `^${KEY_PREFIX}(${Object.keys(PARTS).join('|')})(?:/([\\da-z-]+))?$`,
);

/** `{ part, id }`, or null for a key that holds no part of the saved progress. */
export const parseKey = (key) => {
  const [, part, id] = KEY_PATTERN.exec(key) ?? [];
  return part && Boolean(id) === Boolean(PARTS[part].schemaAt) ? { part, id } : null;
};

export const isLogKey = (key) => key.startsWith(`${KEY_PREFIX}log/`);

const versionOf = ({ upgrades }) => upgrades.length + 1;

export const toRecord = (format, value) => ({
  version: versionOf(format),
  data: format.toStored ? format.toStored(value) : value,
});

export const encode = (format, value) => JSON.stringify(toRecord(format, value));

/**
 * Drops the rows, dates or fields that `issues` name, and gives what is left if that is valid.
 * It can take two rounds, as a schema compares values only once their shapes are right.
 */
const salvage = (schema, data, issues, defaults, rounds = 2) => {
  const bad = new Set(issues.map(({ path }) => path?.[0].key));
  if (bad.has(undefined) || rounds === 0) return undefined;
  const rest = Array.isArray(data)
    ? data.filter((_, index) => !bad.has(index))
    : { ...defaults, ...Object.fromEntries(Object.entries(data).filter(([key]) => !bad.has(key))) };
  const result = safeParse(schema, rest);
  return result.success
    ? result.output
    : salvage(schema, rest, result.issues, defaults, rounds - 1);
};

/**
 * Upgrades a record and checks it. Gives
 *   outcome  `good`, `damaged`, or `newer` than this release can read
 *   value    all of a good record, and whatever is sound of a damaged one
 */
export const fromRecord = (format, record, { id, defaults } = {}) => {
  const version = record?.version;
  if (!Number.isInteger(version) || version < 1) return { outcome: 'damaged' };
  if (version > versionOf(format)) return { outcome: 'newer' };
  try {
    const data = format.upgrades
      .slice(version - 1)
      .reduce((old, upgrade) => upgrade(old), record.data);
    const schema = format.schema ?? format.schemaAt(id);
    const { success, output, issues } = safeParse(schema, data);
    if (success) return { outcome: 'good', value: output };
    return { outcome: 'damaged', value: salvage(schema, data, issues, defaults) };
  } catch {
    // An upgrade runs before the check, so damaged data can make it throw.
    return { outcome: 'damaged' };
  }
};

/** The progress that `[key, record]` pairs hold, and the keys of the `damaged` and `newer` ones. */
export const fromRecords = (records) => {
  const saved = { ...NOTHING_SAVED, games: {}, dailies: {}, log: {} };
  const keys = { good: [], damaged: [], newer: [] };
  for (const [key, record] of records) {
    const { part, id } = parseKey(key);
    const { outcome, value } = fromRecord(PARTS[part], record, {
      id,
      defaults: NOTHING_SAVED[part],
    });
    keys[outcome].push(key);
    if (value && id) saved[part][id] = value;
    else if (value) saved[part] = value;
  }
  return { saved, ...keys };
};

/** The record that belongs under a key, or null where there is nothing to store. */
export const recordAt = (saved, key) => {
  const { part, id } = parseKey(key);
  const value = id ? saved[part][id] : saved[part];
  const isAbsent = id ? !Object.hasOwn(saved[part], id) : value === NOTHING_SAVED[part];
  return isAbsent ? null : toRecord(PARTS[part], value);
};

export const writeOf = (saved, key) => {
  const record = recordAt(saved, key);
  return [key, record && JSON.stringify(record)];
};

/** Values never change in place, so comparing them by identity is enough. */
export const changedKeys = (before, after) =>
  Object.keys(PARTS).flatMap((part) => {
    const [old, next] = [before[part], after[part]];
    if (old === next) return [];
    if (!PARTS[part].schemaAt) return [keyOf(part)];
    const written = Object.keys(next).filter((id) => old[id] !== next[id]);
    const removed = Object.keys(old).filter((id) => !(id in next));
    return [...written, ...removed].map((id) => keyOf(part, id));
  });

/** The Writes that turn one saved state into the next. */
export const changesBetween = (before, after) =>
  changedKeys(before, after).map((key) => writeOf(after, key));
