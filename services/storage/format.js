// How saved progress maps to keys and text.
import * as v from 'valibot';
import { NOTHING_SAVED } from '../../games/progress/saved.js';
import { PARTS } from './schemas.js';

export const FORMAT_VERSION = 1;

export const KEY_PREFIX = 'sudoku/';
export const JOURNAL_KEY = `${KEY_PREFIX}journal`;
export const ASIDE_PREFIX = `${KEY_PREFIX}aside/`;

export const keyOf = (part, id) => (id ? `${KEY_PREFIX}${part}/${id}` : KEY_PREFIX + part);

export const asideKeyOf = (key, serial) => `${ASIDE_PREFIX}${serial}/${key}`;

/** The `{ part, id }` that a key holds, or null for a key that is not one of this format's. */
export const placeOf = (key) => {
  const [part, id] = key.slice(KEY_PREFIX.length).split('/');
  const isOurs = Object.hasOwn(PARTS, part) && keyOf(part, id) === key;
  return isOurs && Boolean(id) === Boolean(PARTS[part].isAt) ? { part, id } : null;
};

export const encode = ({ toStored }, value) =>
  JSON.stringify({ version: FORMAT_VERSION, data: toStored ? toStored(value) : value });

/** Undefined for text that is damaged or of another format. */
export const decode = ({ schema, isAt }, text, id) => {
  try {
    const { version, data } = JSON.parse(text);
    const value = v.parse(schema, data);
    return version === FORMAT_VERSION && (!isAt || isAt(id, value)) ? value : undefined;
  } catch {
    return undefined;
  }
};

const changesToPart = (part, before, after) => {
  if (before === after) return [];
  if (!PARTS[part].isAt) {
    return [[keyOf(part), after === NOTHING_SAVED[part] ? null : encode(PARTS[part], after)]];
  }
  return Object.keys({ ...before, ...after })
    .filter((id) => before[id] !== after[id])
    .map((id) => [keyOf(part, id), id in after ? encode(PARTS[part], after[id]) : null]);
};

/** The `[key, text or null]` writes that turn one saved state into the next. */
export const changesBetween = (before, after) =>
  Object.keys(PARTS).flatMap((part) => changesToPart(part, before[part], after[part]));
