// Reads saved progress, and never writes.
import { isRebuiltFromLog } from '../../games/progress/recovery.js';
import { NOTHING_SAVED } from '../../games/progress/saved.js';
import { UNREAD, firstTrendMonth } from '../../games/stats/log.js';
import { ASIDE_PREFIX, JOURNAL_KEY, KEY_PREFIX, decode, placeOf } from './format.js';
import { withOneRetry } from './retry.js';
import { JOURNAL, PARTS } from './schemas.js';

const UNREADABLE = Symbol('unreadable');

/** The retry goes key by key, so that one bad key does not hide the rest. */
const readTexts = (disk, keys) =>
  disk
    .multiGet(keys)
    .catch(() =>
      Promise.all(keys.map(async (key) => [key, await disk.getItem(key).catch(() => UNREADABLE)])),
    );

/**
 * Rejects when the store cannot be read at all. Otherwise gives
 *   stored      the progress, with defaults for whatever is absent or lost
 *   unfinished  the writes of a save that was cut short, already counted in `stored`
 *   damaged     the text of each record that is damaged or of another format, by key
 *   unreadable  the keys whose read failed, or whose rebuilding needs such a key
 *   lostParts   the parts with a damaged or unreadable record
 *   asideKeys   the keys of records set aside before
 */
export const readStore = async (disk, today) => {
  const ourKeys = (await withOneRetry(() => disk.getAllKeys())).filter((key) =>
    key.startsWith(KEY_PREFIX),
  );
  const damaged = new Map();
  const unreadable = new Set();
  const lostParts = [];

  const journalText = await withOneRetry(() => disk.getItem(JOURNAL_KEY));
  const journal = journalText === null ? [] : decode(JOURNAL, journalText);
  if (!journal) damaged.set(JOURNAL_KEY, journalText);
  const unfinished = new Map(journal);

  const stored = { ...NOTHING_SAVED, games: {}, dailies: {}, log: {} };
  const keys = [...new Set([...ourKeys, ...unfinished.keys()])].filter(
    (key) => placeOf(key) && unfinished.get(key) !== null,
  );

  const accept = (key, text) => {
    const { part, id } = placeOf(key);
    const value = text === UNREADABLE ? undefined : decode(PARTS[part], text, id);
    if (value === undefined) {
      if (text === UNREADABLE) unreadable.add(key);
      else damaged.set(key, text);
      lostParts.push(part);
    } else if (id) stored[part][id] = value;
    else stored[part] = value;
  };
  const load = async (wanted) => {
    for (const [key, text] of await readTexts(disk, wanted)) {
      const newest = unfinished.get(key) ?? text;
      if (newest !== null) accept(key, newest);
    }
  };

  // The newest months are read however long ago they were: recovery checks the last solves.
  const logKeys = keys.filter((key) => placeOf(key).part === 'log').sort();
  const firstMonth = firstTrendMonth(today);
  const oldLogKeys = new Set(logKeys.slice(0, -2).filter((key) => placeOf(key).id < firstMonth));
  await load(keys.filter((key) => !oldLogKeys.has(key)));
  if (lostParts.some(isRebuiltFromLog)) await load([...oldLogKeys]);
  for (const key of logKeys) {
    if (!damaged.has(key)) stored.log[placeOf(key).id] ??= UNREAD;
  }

  // A record rebuilt from part of the log must not be saved as if it were whole.
  if (logKeys.some((key) => unreadable.has(key))) {
    for (const key of damaged.keys()) if (isRebuiltFromLog(placeOf(key)?.part)) unreadable.add(key);
  }

  const asideKeys = ourKeys.filter((key) => key.startsWith(ASIDE_PREFIX));
  return { stored, unfinished, damaged, unreadable, lostParts, asideKeys };
};
