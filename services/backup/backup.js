// A backup is one JSON file:
//   app      tells it from any other JSON
//   version  of this wrapper; each record has its own version too
//   savedAt  when it was made, for a person who opens the file
//   records  the store's records by key, all but the entitlement
import { additions, mergeProgress } from '../../games/progress/merge.js';
import { NOTHING_SAVED } from '../../games/progress/saved.js';
import { keyedBy } from '../../utils/collections.js';
import { isTable, parseJson } from '../../utils/json.js';
import { changedKeys, fromRecords, keyOf, parseKey, recordAt } from '../storage/format.js';

const APP = 'sudoku-logic';
const VERSION = 1;

// More than any device's store can hold.
export const MAX_MEGABYTES = 8;

// Play never makes a record this long, and Android cannot read back a much longer one.
const MAX_RECORD_LENGTH = 500_000;

const isBackedUp = (key) => key !== keyOf('entitlement');

const toText = (saved, now) =>
  JSON.stringify({
    app: APP,
    version: VERSION,
    savedAt: new Date(now).toISOString(),
    records: keyedBy(changedKeys(NOTHING_SAVED, saved).filter(isBackedUp), (key) =>
      recordAt(saved, key),
    ),
  });

const fitsInStore = ([key, record]) =>
  parseKey(key) && JSON.stringify(record).length <= MAX_RECORD_LENGTH;

/** `{ saved }`, or `{ problem }` unless every record is good. */
const fromText = (text) => {
  const file = parseJson(text);
  if (file === undefined && text.includes(`"${APP}"`)) return { problem: 'damaged' };
  if (file?.app !== APP) return { problem: 'foreign' };
  if (file.version > VERSION) return { problem: 'newer' };
  if (file.version !== VERSION || !isTable(file.records)) return { problem: 'damaged' };

  const records = Object.entries(file.records).filter(([key]) => isBackedUp(key));
  if (!records.every(fitsInStore)) return { problem: 'damaged' };
  const { saved, damaged, newer } = fromRecords(records);
  if (newer.length > 0) return { problem: 'newer' };
  return damaged.length > 0 ? { problem: 'damaged' } : { saved };
};

/** Resolves to the file's `{ name, text }`, with any unsaved play in it, or to `{ problem }`. */
export const createBackup = async (store, { now, today }) => {
  const saved = await store.loadAll();
  if (!saved) return { problem: 'notRead' };
  return { name: `sudoku-backup-${today}.json`, text: toText(saved, now) };
};

/**
 * Merges a file, which has a `size` in bytes and `text()`, into the store. Resolves to
 *   { problem }  with nothing changed; the language files have a message for each
 *   { added }    how many of each thing were new, or null if the store had it all
 */
export const restoreBackup = async (store, file, { now }) => {
  if (file.size > MAX_MEGABYTES * 1e6) return { problem: 'tooLarge' };
  const backup = fromText(await file.text());
  if (backup.problem) return backup;
  const { before, after, problem } = await store.transact((ours) =>
    mergeProgress(ours, backup.saved, now),
  );
  if (problem) return { problem };
  return { added: changedKeys(before, after).length > 0 ? additions(before, after) : null };
};
